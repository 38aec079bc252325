package httpapi

import (
	"errors"
	"fmt"
	"math"
	"net/http"
	"runtime/debug"
	"strconv"

	"github.com/gin-gonic/gin"

	"hahlo/server/internal/api"
	"hahlo/server/internal/apperror"
)

// respondWithError writes the API's Error body, and attaches err for the request log.
func respondWithError(c *gin.Context, err error) {
	_ = c.Error(err)
	c.Abort()
	if c.Writer.Written() {
		return
	}
	coded := convertError(err)
	if coded.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(coded.RetryAfter.Seconds()))))
	}
	c.JSON(getStatus(coded.Code), api.Error{ErrorCode: coded.Code, Message: coded.Message})
}

// respondToInvalidRequest is for decoding errors, whose text describes only the client's input.
func respondToInvalidRequest(c *gin.Context, err error) {
	respondWithError(c, apperror.New(api.ErrorCodeInvalidRequest, "%.500s", err))
}

func respondToPanic(c *gin.Context, recovered any) {
	respondWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}

func handleErrors(handler func(c *gin.Context) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		if err := handler(c); err != nil {
			respondWithError(c, err)
		}
	}
}

func convertError(err error) *apperror.Error {
	if coded, ok := errors.AsType[*apperror.Error](err); ok {
		return coded
	}
	return &apperror.Error{Code: api.ErrorCodeInternalError, Message: "the server could not process the request"}
}

func isTokenRejection(err error) bool {
	return getStatus(convertError(err).Code) == http.StatusUnauthorized
}

func getStatus(code api.ErrorCode) int {
	switch code {
	case api.ErrorCodeUnauthorized, api.ErrorCodeAccountDeleted:
		return http.StatusUnauthorized
	case api.ErrorCodeQuotaExceeded:
		return http.StatusPaymentRequired
	case api.ErrorCodeProRequired:
		return http.StatusForbidden
	case api.ErrorCodeNotFound, api.ErrorCodePropertyNotFound:
		return http.StatusNotFound
	case api.ErrorCodeMethodNotAllowed:
		return http.StatusMethodNotAllowed
	case api.ErrorCodeConflict:
		return http.StatusConflict
	case api.ErrorCodeRequestTooLarge, api.ErrorCodeVideoTooLarge:
		return http.StatusRequestEntityTooLarge
	case api.ErrorCodeUploadLocked:
		return http.StatusLocked
	case api.ErrorCodeRateLimited:
		return http.StatusTooManyRequests
	case api.ErrorCodeInternalError:
		return http.StatusInternalServerError
	case api.ErrorCodeProviderUnavailable:
		return http.StatusBadGateway
	case api.ErrorCodeUnavailable, api.ErrorCodeMailUnavailable, api.ErrorCodePricesUnavailable:
		return http.StatusServiceUnavailable
	case api.ErrorCodeStorageFull:
		return http.StatusInsufficientStorage
	default:
		return http.StatusBadRequest
	}
}
