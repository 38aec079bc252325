package servertest

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"

	contract "hahlo/server/api"
	"hahlo/server/internal/api"
)

var (
	// httpClient keeps a connection for each simulated device, as phones do.
	httpClient = &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: 256}}

	loadContract = sync.OnceValues(func() (routers.Router, error) {
		document, err := openapi3.NewLoader().LoadFromData(contract.Document)
		if err != nil {
			return nil, err
		}
		return gorillamux.NewRouter(document)
	})
)

// Request is an HTTP request. A Body of type []byte is sent as it is, and any other as JSON.
type Request struct {
	Method, Path string
	Token        string
	Header       map[string]string
	Body         any
}

// Response is a fully read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	// IsConnectionClosed is true when the server declined to reuse the connection.
	IsConnectionClosed bool

	t testing.TB
}

// RequireStatus stops the test unless the response has the expected status.
func (r Response) RequireStatus(expected int) Response {
	r.t.Helper()
	if r.Status != expected {
		r.t.Fatalf("status is %d, expected %d: %s", r.Status, expected, r.Body)
	}
	return r
}

// RequireError stops the test unless the response is the expected error.
func (r Response) RequireError(expectedStatus int, expectedCode api.ErrorCode) api.Error {
	r.t.Helper()
	var body api.Error
	RequireNoError(r.t, json.Unmarshal(r.RequireStatus(expectedStatus).Body, &body))
	if body.ErrorCode != expectedCode {
		r.t.Fatalf("errorCode is %s, expected %s: %s", body.ErrorCode, expectedCode, body.Message)
	}
	return body
}

// DecodeBody returns the JSON body of a 200 response.
func DecodeBody[T any](response Response) T {
	response.t.Helper()
	var body T
	RequireNoError(response.t, json.Unmarshal(response.RequireStatus(http.StatusOK).Body, &body))
	return body
}

// sendRequest also checks the response against the OpenAPI document, except in benchmarks.
func sendRequest(t testing.TB, baseURL string, request Request) (Response, error) {
	body, isRaw := request.Body.([]byte)
	if !isRaw && request.Body != nil {
		var err error
		if body, err = json.Marshal(request.Body); err != nil {
			return Response{}, err
		}
	}
	sent, err := http.NewRequestWithContext(t.Context(), request.Method, baseURL+request.Path, bytes.NewReader(body))
	if err != nil {
		return Response{}, err
	}
	if request.Body != nil {
		sent.Header.Set("Content-Type", "application/json")
	}
	if request.Token != "" {
		sent.Header.Set("Authorization", "Bearer "+request.Token)
	}
	for name, value := range request.Header {
		sent.Header.Set(name, value)
	}
	received, err := httpClient.Do(sent)
	if err != nil {
		return Response{}, err
	}
	defer received.Body.Close()
	response := Response{Status: received.StatusCode, Header: received.Header, IsConnectionClosed: received.Close, t: t}
	response.Body, err = io.ReadAll(received.Body)
	if _, isBenchmark := t.(*testing.B); err != nil || isBenchmark {
		return response, err
	}
	return response, validateResponse(sent, response)
}

func validateResponse(request *http.Request, response Response) error {
	router, err := loadContract()
	if err != nil {
		return err
	}
	route, _, _ := router.FindRoute(request)
	if route == nil || response.Status == http.StatusPartialContent {
		return nil
	}
	err = openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
	})
	if err != nil {
		return fmt.Errorf("the response to %s %s violates openapi.yaml: %w", request.Method, route.Path, err)
	}
	return nil
}
