package provider

import (
	"bytes"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strconv"
	"strings"
	"sync/atomic"
	"testing"
	"time"
)

type numberedFeature int

func (f numberedFeature) Key() string { return strconv.Itoa(int(f)) }

func parseNumbers(body []byte) (features []numberedFeature, err error) {
	err = json.Unmarshal(body, &features)
	return features, err
}

func startEndpoint(t *testing.T, handler http.HandlerFunc) *Endpoint {
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return NewEndpoint(server.URL)
}

// startPagedEndpoint serves 0 to featureCount-1. Each page repeats the last feature of the one before.
func startPagedEndpoint(t *testing.T, featureCount int) *Endpoint {
	return startEndpoint(t, func(w http.ResponseWriter, r *http.Request) {
		startIndex, _ := strconv.Atoi(r.URL.Query().Get("startIndex"))
		page := []int{}
		for number := startIndex - startIndex/pageSize; number < featureCount && len(page) < pageSize; number++ {
			page = append(page, number)
		}
		_ = json.NewEncoder(w).Encode(page)
	})
}

func TestEndpointRetriesAServerError(t *testing.T) {
	var requestCount atomic.Int32
	endpoint := startEndpoint(t, func(w http.ResponseWriter, _ *http.Request) {
		if requestCount.Add(1) == 1 {
			w.WriteHeader(http.StatusBadGateway)
		}
	})

	if _, err := endpoint.PostJSON(t.Context(), []byte("{}")); err != nil {
		t.Error(err)
	}
}

func TestEndpointStopsAfterThreeAttempts(t *testing.T) {
	var requestCount atomic.Int32
	endpoint := startEndpoint(t, func(w http.ResponseWriter, _ *http.Request) {
		requestCount.Add(1)
		w.WriteHeader(http.StatusServiceUnavailable)
	})

	_, err := endpoint.Get(t.Context(), nil)

	if err == nil || !strings.Contains(err.Error(), "503") || requestCount.Load() != 3 {
		t.Errorf("got %v after %d requests, expected status 503 after 3", err, requestCount.Load())
	}
}

func TestEndpointRejectsAnOversizedResponse(t *testing.T) {
	endpoint := startEndpoint(t, func(w http.ResponseWriter, _ *http.Request) {
		_, _ = w.Write(bytes.Repeat([]byte(" "), maxResponseBytes+1))
	})

	if _, err := endpoint.Get(t.Context(), nil); err == nil {
		t.Error("expected an error")
	}
}

func TestEndpointErrorOmitsTheQuery(t *testing.T) {
	endpoint := startEndpoint(t, func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })

	_, err := endpoint.Get(t.Context(), url.Values{"bbox": {"1,2,3,4"}})

	if err == nil || strings.Contains(err.Error(), "bbox") {
		t.Errorf("error = %v, expected one without the query", err)
	}
}

func TestFetchFeaturesReadsEveryPageWithoutDuplicates(t *testing.T) {
	features, err := FetchFeatures(t.Context(), startPagedEndpoint(t, 2500), nil, parseNumbers)

	if err != nil || len(features) != 2500 {
		t.Errorf("got %d features, %v, expected 2500", len(features), err)
	}
}

func TestFetchFeaturesFailsInsteadOfTruncating(t *testing.T) {
	if _, err := FetchFeatures(t.Context(), startPagedEndpoint(t, 2*maxFeatureCount), nil, parseNumbers); err == nil {
		t.Error("expected an error")
	}
}

func TestToFinnishDateKeepsTheDateOfLocalMidnight(t *testing.T) {
	for text, expected := range map[string]string{
		"2026-01-01T00:00:00+02:00": "2026-01-01",
		"2025-12-31T22:00:00Z":      "2026-01-01",
		"2024-07-01T00:00:00+03:00": "2024-07-01",
	} {
		timestamp, _ := time.Parse(time.RFC3339, text)
		if actual := ToFinnishDate(timestamp).String(); actual != expected {
			t.Errorf("ToFinnishDate(%s) = %s, expected %s", text, actual, expected)
		}
	}
}
