// Package providerfake serves invented prices, parcels and stands in each provider's own format, so
// that development and tests run the real clients.
package providerfake

import (
	"encoding/json"
	"net/http"
	"sync"
	"time"

	"hahlo/server/internal/provider"
)

const (
	lukePath         = "/luke/0100_teokau.px"
	forestCentrePath = "/forestcentre/ows"
	landSurveyPath   = "/landsurvey/ows"
)

// NewHandler serves all three providers, with the two sample properties. Luke's months and
// publication date follow now.
func NewHandler(now func() time.Time) http.Handler {
	return newHandler(now, sync.OnceValue(buildSampleLandscape))
}

// NewGridHandler is like NewHandler, with one property, GridPropertyID, of standCount stands.
func NewGridHandler(now func() time.Time, standCount int) http.Handler {
	return newHandler(now, sync.OnceValue(func() landscape { return buildGridLandscape(standCount) }))
}

// NewConfig returns the addresses of a handler that is served at baseURL.
func NewConfig(baseURL string) provider.Config {
	return provider.Config{
		LukeURL:         baseURL + lukePath,
		ForestCentreURL: baseURL + forestCentrePath,
		LandSurveyURL:   baseURL + landSurveyPath,
	}
}

func newHandler(now func() time.Time, getLandscape func() landscape) http.Handler {
	mux := http.NewServeMux()
	mux.HandleFunc("POST "+lukePath, func(w http.ResponseWriter, r *http.Request) {
		servePrices(w, r, now())
	})
	mux.HandleFunc("GET "+forestCentrePath, func(w http.ResponseWriter, r *http.Request) {
		serveStands(w, r, getLandscape().stands)
	})
	mux.HandleFunc("GET "+landSurveyPath, func(w http.ResponseWriter, r *http.Request) {
		serveParcels(w, r, getLandscape().parcels)
	})
	return mux
}

func writeJSON(w http.ResponseWriter, body any) {
	w.Header().Set("Content-Type", "application/json; charset=utf-8")
	if err := json.NewEncoder(w).Encode(body); err != nil {
		http.Error(w, err.Error(), http.StatusInternalServerError)
	}
}
