package recordsync

import (
	"time"

	"hahlo/server/internal/api"
	"hahlo/server/internal/apperror"
)

// parseCursor returns the time after which a device needs changes. A cursor later than the user's
// syncClock was not issued from this data, so that device gets everything again.
func parseCursor(cursor *string, syncClock time.Time) (time.Time, error) {
	if cursor == nil {
		return time.Time{}, nil
	}
	since, err := time.Parse(time.RFC3339Nano, *cursor)
	if err != nil {
		return time.Time{}, apperror.New(api.ErrorCodeInvalidRequest, "since must be the timestamp of a previous response")
	}
	if since.After(syncClock) || since.Before(time.Time{}) {
		return time.Time{}, nil
	}
	return since, nil
}

func formatCursor(since time.Time) string {
	return since.UTC().Format(time.RFC3339Nano)
}
