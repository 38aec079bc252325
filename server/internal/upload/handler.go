// Package upload receives videos with the tus protocol.
package upload

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"

	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/tus/tusd/v2/pkg/filestore"
	tusd "github.com/tus/tusd/v2/pkg/handler"
	"github.com/tus/tusd/v2/pkg/memorylocker"
	"github.com/tus/tusd/v2/pkg/prometheuscollector"
	"golang.org/x/exp/slog"

	"hahlo/server/internal/api"
	"hahlo/server/internal/measurement"
)

const (
	// MaxVideoBytes is the largest Upload-Length that is accepted.
	MaxVideoBytes = 300_000_000

	basePath = "/videos"
)

// Handler adds owners and the API's errors to tusd. Its locks are in memory, so all requests for
// one upload must reach the same process.
type Handler struct {
	tus          *tusd.Handler
	measurements *measurement.Service
}

// requestState carries the user into tusd's calls to the store, and the store's error out of them.
type requestState struct {
	userID uuid.UUID
	err    error
}

type requestStateKey struct{}

func getRequestState(ctx context.Context) *requestState {
	return ctx.Value(requestStateKey{}).(*requestState)
}

// NewHandler returns a Handler that stores uploads in directory.
func NewHandler(directory string, measurements *measurement.Service) (*Handler, error) {
	composer := tusd.NewStoreComposer()
	composer.UseCore(videoStore{files: filestore.New(directory), measurements: measurements})
	memorylocker.New().UseIn(composer)

	tus, err := tusd.NewHandler(tusd.Config{
		StoreComposer:           composer,
		BasePath:                basePath,
		MaxSize:                 MaxVideoBytes,
		DisableDownload:         true,
		DisableConcatenation:    true,
		RespectForwardedHeaders: true,
		Cors:                    &tusd.CorsConfig{Disable: true},
		PreUploadCreateCallback: assignVideoID,
		// The caller logs the errors that Create and Resume return.
		Logger: slog.New(slog.NewTextHandler(io.Discard, &slog.HandlerOptions{Level: slog.LevelError})),
	})
	if err != nil {
		return nil, fmt.Errorf("create tus handler: %w", err)
	}
	return &Handler{tus: tus, measurements: measurements}, nil
}

// NewCollector returns tusd's Prometheus metrics.
func (h *Handler) NewCollector() prometheus.Collector {
	return prometheuscollector.New(h.tus.Metrics)
}

// Create serves POST /videos. On error, the caller writes the response.
func (h *Handler) Create(w http.ResponseWriter, r *http.Request, userID uuid.UUID) error {
	return h.serveRequest(w, r, userID, "")
}

// Resume serves HEAD and PATCH /videos/{id}. On error, the caller writes the response.
func (h *Handler) Resume(w http.ResponseWriter, r *http.Request, userID, videoID uuid.UUID) error {
	if err := h.measurements.CheckUploadOwner(r.Context(), userID, videoID); err != nil {
		return err
	}
	return h.serveRequest(w, r, userID, videoID.String())
}

// serveRequest replaces the client's path with tusPath, because tusd uses it as a file name.
func (h *Handler) serveRequest(w http.ResponseWriter, r *http.Request, userID uuid.UUID, tusPath string) error {
	state := &requestState{userID: userID}
	request := r.Clone(context.WithValue(r.Context(), requestStateKey{}, state))
	request.URL.Path = tusPath
	if r.ContentLength != 0 {
		// tusd interrupts a chunk by expiring the read deadline. After a fully read body, that makes
		// net/http cancel the context of every later request on the connection.
		w.Header().Set("Connection", "close")
	}
	writer := newErrorInterceptor(w)
	h.tus.ServeHTTP(writer, request)
	if writer.errorStatus == 0 {
		return nil
	}
	return cmp.Or(state.err, writer.convertError())
}

func assignVideoID(tusd.HookEvent) (tusd.HTTPResponse, tusd.FileInfoChanges, error) {
	videoID := uuid.NewString()
	body, err := json.Marshal(api.Upload{VideoRemoteID: videoID})
	response := tusd.HTTPResponse{Body: string(body), Header: tusd.HTTPHeader{"Content-Type": "application/json"}}
	return response, tusd.FileInfoChanges{ID: videoID}, err
}
