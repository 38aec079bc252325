package recordsync

import (
	"testing"
	"time"
)

var syncClock = time.Date(2027, 6, 1, 12, 0, 0, 0, time.UTC)

func TestCursorAheadOfSyncClockRestartsSync(t *testing.T) {
	since, err := parseCursor(new(formatCursor(syncClock.Add(time.Microsecond))), syncClock)

	if err != nil || !since.IsZero() {
		t.Errorf("parseCursor is %v, %v, expected the zero time", since, err)
	}
}

func FuzzCursorRoundTrip(f *testing.F) {
	for _, seed := range []string{"2027-01-09T12:00:00.000001Z", "0000-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", ""} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, cursor string) {
		since, err := parseCursor(&cursor, syncClock)
		if err != nil {
			return
		}
		if reparsed, err := parseCursor(new(formatCursor(since)), syncClock); err != nil || !reparsed.Equal(since) {
			t.Errorf("%v came back as %v, %v", since, reparsed, err)
		}
	})
}
