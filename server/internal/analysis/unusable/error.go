// Package unusable defines the error for a recording that no retry can turn into a result.
package unusable

import (
	"fmt"

	"hahlo/server/internal/api"
)

// Error reports an unusable recording. Reason is for developers.
type Error struct {
	Code   api.ErrorCode
	Reason string
}

// Errorf returns an *Error with a formatted reason.
func Errorf(code api.ErrorCode, format string, args ...any) error {
	return &Error{Code: code, Reason: fmt.Sprintf(format, args...)}
}

func (e *Error) Error() string {
	return string(e.Code) + ": " + e.Reason
}
