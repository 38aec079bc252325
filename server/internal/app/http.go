package app

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"
)

type httpEndpoint struct {
	name     string
	address  string
	handler  http.Handler
	onListen func(net.Addr)
}

// serveHTTP serves until ctx is canceled, and then lets requests finish within ShutdownTimeout.
func (s *services) serveHTTP(ctx context.Context, endpoint httpEndpoint) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", endpoint.address)
	if err != nil {
		return fmt.Errorf("start %s listener: %w", endpoint.name, err)
	}
	s.logger.Info("listening", "listener", endpoint.name, "address", listener.Addr().String())
	if endpoint.onListen != nil {
		endpoint.onListen(listener.Addr())
	}

	server := &http.Server{
		Handler:           endpoint.handler,
		ReadHeaderTimeout: 10 * time.Second,
		// Uploads, video downloads and sockets set their own deadlines.
		ReadTimeout:  2 * time.Minute,
		WriteTimeout: 3 * time.Minute,
		ErrorLog:     slog.NewLogLogger(s.logger.Handler(), slog.LevelWarn),
	}
	serveErr := make(chan error, 1)
	go func() { serveErr <- server.Serve(listener) }()
	select {
	case err := <-serveErr:
		return fmt.Errorf("serve %s: %w", endpoint.name, err)
	case <-ctx.Done():
	}

	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), s.config.ShutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		s.logger.Warn("closing unfinished requests", "listener", endpoint.name)
		return server.Close()
	}
	return nil
}
