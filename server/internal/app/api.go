package app

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"

	"hahlo/server/internal/auth"
	"hahlo/server/internal/billing"
	"hahlo/server/internal/config"
	"hahlo/server/internal/httpapi"
	"hahlo/server/internal/mail"
	"hahlo/server/internal/media"
	"hahlo/server/internal/ratelimit"
	"hahlo/server/internal/recordsync"
	"hahlo/server/internal/upload"
)

// Gin's debug mode writes unstructured lines to standard output.
func init() { gin.SetMode(gin.ReleaseMode) }

func (s *services) serveAPI(ctx context.Context, options APIOptions) error {
	handler, err := s.newAPIHandler(options)
	if err != nil {
		return err
	}
	if options.WrapHandler != nil {
		handler = options.WrapHandler(handler)
	}
	stopEvents, err := s.events.Listen(ctx)
	if err != nil {
		return err
	}
	// Stopping the bus closes the WebSockets, which http.Server.Shutdown leaves open.
	context.AfterFunc(ctx, stopEvents)

	return s.serveHTTP(ctx, httpEndpoint{
		name: "api", address: options.Config.HTTPAddress, handler: handler, onListen: options.OnListen,
	})
}

func (s *services) newAPIHandler(options APIOptions) (http.Handler, error) {
	authService, err := s.newAuthService(options.Config)
	if err != nil {
		return nil, err
	}
	uploads, err := upload.NewHandler(s.media.Path(media.VideoDirectory), s.measurements)
	if err != nil {
		return nil, err
	}
	s.metrics.MustRegister(uploads.NewCollector())

	return httpapi.NewRouter(httpapi.Services{
		Accounts:       s.accounts,
		Auth:           authService,
		Billing:        &billing.Service{Accounts: s.accounts, Verifier: options.Receipts},
		Events:         s.events,
		Measurements:   s.measurements,
		Prices:         s.prices,
		Properties:     s.properties,
		Sync:           &recordsync.Service{DB: s.db, Events: s.events, Measurements: s.measurements},
		Uploads:        uploads,
		CheckReadiness: s.checkReadiness,
	}, httpapi.Options{Logger: s.logger, Metrics: s.metrics, TrustedProxies: options.Config.ListTrustedProxies()})
}

func (s *services) newAuthService(settings config.API) (*auth.Service, error) {
	sender, err := mail.NewSender(settings.SMTP)
	if err != nil {
		return nil, err
	}
	prefix := s.config.RedisPrefix
	return &auth.Service{
		DB:     s.db,
		Secret: []byte(settings.TokenSecret),
		Sender: sender,
		Limits: auth.Limits{
			CodesByEmail: ratelimit.NewLimiter(s.redis, prefix+":codes-by-email", settings.CodesPerEmail),
			CodesByIP:    ratelimit.NewLimiter(s.redis, prefix+":codes-by-ip", settings.CodesPerIP),
			DevicesByIP:  ratelimit.NewLimiter(s.redis, prefix+":devices-by-ip", settings.DevicesPerIP),
		},
		Measurements: s.measurements,
		Events:       s.events,
	}, nil
}
