// Package apperror defines the errors that clients may see. Any other error reaches them as
// internal_error, without its text.
package apperror

import (
	"errors"
	"fmt"
	"time"

	"hahlo/server/internal/api"
)

// Error has a stable code and a message that is safe to send to the client.
type Error struct {
	Code    api.ErrorCode
	Message string
	// RetryAfter is set for rate_limited.
	RetryAfter time.Duration

	cause error
}

// New returns an Error with a formatted message.
func New(code api.ErrorCode, format string, args ...any) error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// Wrap is like New, and keeps cause for logs and errors.Is. The client does not see cause.
func Wrap(cause error, code api.ErrorCode, format string, args ...any) error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...), cause: cause}
}

// HasCode reports whether the first Error in the chain of err has the given code.
func HasCode(err error, code api.ErrorCode) bool {
	coded, ok := errors.AsType[*Error](err)
	return ok && coded.Code == code
}

func (e *Error) Error() string {
	if e.cause == nil {
		return fmt.Sprintf("%s: %s", e.Code, e.Message)
	}
	return fmt.Sprintf("%s: %s: %v", e.Code, e.Message, e.cause)
}

func (e *Error) Unwrap() error { return e.cause }
