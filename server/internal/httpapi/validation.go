package httpapi

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	middleware "github.com/oapi-codegen/gin-middleware"

	contract "hahlo/server/api"
	"hahlo/server/internal/api"
	"hahlo/server/internal/apperror"
)

func newRequestValidator() (gin.HandlerFunc, error) {
	document, err := openapi3.NewLoader().LoadFromData(contract.Document)
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	return middleware.OapiRequestValidatorWithOptions(document, &middleware.Options{
		// authorizeRequest has already checked the token.
		Options: openapi3filter.Options{AuthenticationFunc: openapi3filter.NoopAuthenticationFunc},
		ErrorHandler: func(c *gin.Context, message string, _ int) {
			respondToInvalidRequest(c, errors.New(strings.TrimPrefix(message, "error in openapi3filter.RequestError: ")))
		},
	}), nil
}

// limitBody reads the body ahead of the validator, which reports every read error as a 400.
func limitBody(c *gin.Context) {
	maxBytes := getRoutePolicy(c).maxBodyBytes
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		respondWithError(c, apperror.New(api.ErrorCodeRequestTooLarge, "the request body exceeds %d bytes", maxBytes))
		return
	}
	if err != nil {
		// The app repeats a request after a conflict, but not after invalid_request.
		respondWithError(c, apperror.Wrap(err, api.ErrorCodeConflict, "the request body was interrupted"))
		return
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
}
