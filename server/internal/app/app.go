// Package app wires the server. The production and dev entry points both call Run.
package app

import (
	"context"
	"log/slog"
	"net"
	"net/http"

	"golang.org/x/sync/errgroup"

	"hahlo/server/internal/billing"
	"hahlo/server/internal/config"
	"hahlo/server/internal/measurement"
)

// Options select the roles of a process and hand in what differs between entry points.
type Options struct {
	Config config.Shared
	Logger *slog.Logger
	// API is nil in a process that serves no requests.
	API *APIOptions
	// Worker is nil in a process that runs no jobs.
	Worker *WorkerOptions
}

// APIOptions configure the HTTP API.
type APIOptions struct {
	Config   config.API
	Receipts billing.ReceiptVerifier
	// WrapHandler, if set, adds routes or middleware around the API.
	WrapHandler func(http.Handler) http.Handler
	// OnListen, if set, receives the address on which the API accepts connections.
	OnListen func(net.Addr)
}

// WorkerOptions configure the analysis and maintenance jobs.
type WorkerOptions struct {
	Config   config.Worker
	Analyzer measurement.Analyzer
}

// Run serves until ctx is canceled or a role fails, and then shuts down gracefully.
func Run(ctx context.Context, options Options) error {
	shared, err := openServices(ctx, options.Config, options.Logger)
	if err != nil {
		return err
	}
	defer shared.closeConnections()

	group, ctx := errgroup.WithContext(ctx)
	if options.API != nil {
		group.Go(func() error { return shared.serveAPI(ctx, *options.API) })
	}
	if options.Worker != nil {
		group.Go(func() error { return shared.runWorker(ctx, *options.Worker) })
	}
	if options.Config.MetricsAddress != "" {
		group.Go(func() error { return shared.serveMetrics(ctx) })
	}
	return group.Wait()
}
