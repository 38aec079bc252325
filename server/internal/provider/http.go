package provider

import (
	"context"
	"errors"
	"fmt"
	"io"
	"maps"
	"net/http"
	"net/url"
	"time"

	"github.com/hashicorp/go-retryablehttp"
)

const (
	attemptTimeout   = 30 * time.Second
	maxRetryCount    = 2
	maxResponseBytes = 32 << 20
)

// Endpoint sends requests to one URL, with a timeout, limited retries and a response size cap.
type Endpoint struct {
	url    string
	client *retryablehttp.Client
}

// NewEndpoint returns an Endpoint for endpointURL.
func NewEndpoint(endpointURL string) *Endpoint {
	client := retryablehttp.NewClient()
	client.HTTPClient.Timeout = attemptTimeout
	client.RetryMax = maxRetryCount
	client.RetryWaitMin = 250 * time.Millisecond
	// The default logger and error handler print the query, which can hold a user's position.
	client.Logger = nil
	client.ErrorHandler = retryablehttp.PassthroughErrorHandler
	return &Endpoint{url: endpointURL, client: client}
}

// Get returns the response body for a query, which is added to any query in the endpoint's URL.
func (e *Endpoint) Get(ctx context.Context, query url.Values) ([]byte, error) {
	request, err := retryablehttp.NewRequestWithContext(ctx, http.MethodGet, e.url, nil)
	if err != nil {
		return nil, fmt.Errorf("create request: %w", err)
	}
	mergedQuery := request.URL.Query()
	maps.Copy(mergedQuery, query)
	request.URL.RawQuery = mergedQuery.Encode()
	return e.sendRequest(request)
}

// PostJSON returns the response body for a JSON request body.
func (e *Endpoint) PostJSON(ctx context.Context, body []byte) ([]byte, error) {
	request, err := retryablehttp.NewRequestWithContext(ctx, http.MethodPost, e.url, body)
	if err != nil {
		return nil, fmt.Errorf("create request: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")
	return e.sendRequest(request)
}

func (e *Endpoint) sendRequest(request *retryablehttp.Request) ([]byte, error) {
	request.Header.Set("User-Agent", "Hahlo")
	response, err := e.client.Do(request)
	if err != nil {
		// url.Error also prints the query.
		if urlError, ok := errors.AsType[*url.Error](err); ok {
			err = urlError.Err
		}
		return nil, fmt.Errorf("%s %s: %w", request.Method, e.url, err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return nil, fmt.Errorf("%s %s: status %s", request.Method, e.url, response.Status)
	}
	body, err := io.ReadAll(http.MaxBytesReader(nil, response.Body, maxResponseBytes))
	if err != nil {
		return nil, fmt.Errorf("%s %s: read response of at most %d bytes: %w", request.Method, e.url, maxResponseBytes, err)
	}
	return body, nil
}
