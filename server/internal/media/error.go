package media

import (
	"errors"
	"io/fs"
	"syscall"

	"hahlo/server/internal/api"
	"hahlo/server/internal/apperror"
)

// ConvertError gives a missing file and a full disk their error codes, and returns any other
// value unchanged.
func ConvertError(err error) error {
	switch {
	case errors.Is(err, fs.ErrNotExist):
		return apperror.Wrap(err, api.ErrorCodeNotFound, "the file is not on the server")
	case errors.Is(err, syscall.ENOSPC), errors.Is(err, syscall.EDQUOT):
		return apperror.Wrap(err, api.ErrorCodeStorageFull, "the server's disk is full")
	default:
		return err
	}
}
