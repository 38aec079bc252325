package upload

import (
	"bytes"
	"fmt"
	"net/http"
	"strings"

	tusd "github.com/tus/tusd/v2/pkg/handler"

	"hahlo/server/internal/api"
	"hahlo/server/internal/apperror"
)

// errorInterceptor withholds tusd's plain-text error responses.
type errorInterceptor struct {
	http.ResponseWriter
	connection  http.ResponseWriter
	errorStatus int
	errorBody   bytes.Buffer
}

// newErrorInterceptor unwraps w at once, because tusd can set a deadline from another goroutine
// after Gin has reused w for another request.
func newErrorInterceptor(w http.ResponseWriter) *errorInterceptor {
	interceptor := &errorInterceptor{ResponseWriter: w, connection: w}
	if wrapper, isWrapper := w.(interface{ Unwrap() http.ResponseWriter }); isWrapper {
		interceptor.connection = wrapper.Unwrap()
	}
	return interceptor
}

// Unwrap lets tusd set the connection's deadlines.
func (w *errorInterceptor) Unwrap() http.ResponseWriter { return w.connection }

func (w *errorInterceptor) WriteHeader(status int) {
	if status < http.StatusBadRequest {
		w.ResponseWriter.WriteHeader(status)
		return
	}
	w.errorStatus = status
	w.Header().Del("Content-Type")
	w.Header().Del("Content-Length")
}

func (w *errorInterceptor) Write(data []byte) (int, error) {
	if w.errorStatus != 0 {
		return w.errorBody.Write(data)
	}
	return w.ResponseWriter.Write(data)
}

func (w *errorInterceptor) convertError() error {
	tusCode, message, _ := strings.Cut(strings.TrimSpace(w.errorBody.String()), ": ")
	switch {
	case w.errorStatus == http.StatusNotFound:
		return apperror.New(api.ErrorCodeNotFound, "the upload's file is not on the server")
	case tusCode == tusd.ErrMaxSizeExceeded.ErrorCode:
		return apperror.New(api.ErrorCodeVideoTooLarge, "Upload-Length exceeds %d bytes", MaxVideoBytes)
	case w.errorStatus == http.StatusLocked, tusCode == tusd.ErrLockTimeout.ErrorCode:
		return apperror.New(api.ErrorCodeUploadLocked, "another request is writing to the upload")
	// tusd answers an interrupted chunk with 400, which would make the app give up instead of resuming.
	case w.errorStatus == http.StatusConflict,
		tusCode == tusd.ErrUploadInterrupted.ErrorCode,
		tusCode == tusd.ErrUnexpectedEOF.ErrorCode,
		tusCode == tusd.ErrReadTimeout.ErrorCode,
		tusCode == tusd.ErrConnectionReset.ErrorCode:
		return apperror.New(api.ErrorCodeConflict, "%s; resume from the offset that HEAD returns", message)
	case w.errorStatus < http.StatusInternalServerError, w.errorStatus == http.StatusNotImplemented:
		return apperror.New(api.ErrorCodeInvalidRequest, "%s", message)
	default:
		return fmt.Errorf("tusd responded with status %d: %s", w.errorStatus, message)
	}
}
