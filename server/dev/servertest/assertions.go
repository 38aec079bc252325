package servertest

import (
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"
)

const (
	waitTimeout  = 3 * time.Minute
	pollInterval = 20 * time.Millisecond
)

// RequireNoError stops the test if err is not nil.
func RequireNoError(t testing.TB, err error) {
	t.Helper()
	if err != nil {
		t.Fatal(err)
	}
}

// AssertEqual fails the test if the named value differs from expected.
func AssertEqual[T any](t testing.TB, name string, actual, expected T) {
	t.Helper()
	if difference := cmp.Diff(expected, actual); difference != "" {
		t.Errorf("%s (-expected +actual):\n%s", name, difference)
	}
}

// WaitUntil polls isMet and stops the test on timeout.
func WaitUntil(t testing.TB, condition string, isMet func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !isMet(); time.Sleep(pollInterval) {
		if time.Now().After(deadline) {
			t.Fatalf("timed out after %v waiting until %s", waitTimeout, condition)
		}
	}
}
