package property

import (
	"encoding/json"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"hahlo/server/dev/providerfake"
	"hahlo/server/internal/api"
	"hahlo/server/internal/apperror"
	"hahlo/server/internal/database/databasetest"
	"hahlo/server/internal/provider/forestcentre"
	"hahlo/server/internal/provider/landsurvey"
)

var (
	smallPropertyID = ID{182, 403, 2, 15}
	largePropertyID = ID{182, 410, 5, 7}
	sampleProviders = providerfake.NewHandler(time.Now)
	startTime       = time.Date(2027, 1, 9, 12, 0, 0, 0, time.UTC)
)

// fixture is a Service with the real clients, fake providers, its own database and a manual clock.
type fixture struct {
	*Service
	providers    atomic.Pointer[http.HandlerFunc]
	requestCount atomic.Int32
	elapsed      atomic.Int64
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	f := &fixture{}
	f.setProviders(sampleProviders.ServeHTTP)
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		f.requestCount.Add(1)
		f.providers.Load().ServeHTTP(w, r)
	}))
	t.Cleanup(server.Close)
	config := providerfake.NewConfig(server.URL)
	now := func() time.Time { return startTime.Add(time.Duration(f.elapsed.Load())) }
	parcels, stands := landsurvey.NewClient(config.LandSurveyURL), forestcentre.NewClient(config.ForestCentreURL)
	f.Service = NewService(databasetest.Open(t), parcels, stands, now, slog.New(slog.DiscardHandler))
	return f
}

func (f *fixture) setProviders(handler http.HandlerFunc) { f.providers.Store(&handler) }

func (f *fixture) advanceClock(duration time.Duration) { f.elapsed.Add(int64(duration)) }

func (f *fixture) failProvider(pathPrefix string) {
	f.setProviders(func(w http.ResponseWriter, r *http.Request) {
		if strings.HasPrefix(r.URL.Path, pathPrefix) {
			w.WriteHeader(http.StatusServiceUnavailable)
			return
		}
		sampleProviders.ServeHTTP(w, r)
	})
}

// blockProviders holds every response until the returned function is called.
func (f *fixture) blockProviders() (unblock func()) {
	unblocked := make(chan struct{})
	f.setProviders(func(w http.ResponseWriter, r *http.Request) {
		<-unblocked
		sampleProviders.ServeHTTP(w, r)
	})
	return func() { close(unblocked) }
}

func (f *fixture) mustFindByID(t *testing.T, id ID) api.CompartmentLookup {
	t.Helper()
	lookup, err := f.FindByID(t.Context(), id)
	if err != nil {
		t.Fatal(err)
	}
	return decodeLookup(t, lookup)
}

func (f *fixture) mustFindByPosition(t *testing.T, position api.Position) api.CompartmentLookup {
	t.Helper()
	lookup, err := f.FindByPosition(t.Context(), position)
	if err != nil {
		t.Fatal(err)
	}
	return decodeLookup(t, lookup)
}

func (f *fixture) assertRequestCount(t *testing.T, expected int32) {
	t.Helper()
	if actual := f.requestCount.Load(); actual != expected {
		t.Errorf("the providers got %d requests, expected %d", actual, expected)
	}
}

func assertErrorCode(t *testing.T, err error, expected api.ErrorCode) {
	t.Helper()
	if !apperror.HasCode(err, expected) {
		t.Errorf("error = %v, expected %s", err, expected)
	}
}

func decodeLookup(t *testing.T, lookup Lookup) (decoded api.CompartmentLookup) {
	t.Helper()
	encoded, err := json.Marshal(lookup)
	if err != nil {
		t.Fatal(err)
	}
	if err := json.Unmarshal(encoded, &decoded); err != nil {
		t.Fatal(err)
	}
	return decoded
}
