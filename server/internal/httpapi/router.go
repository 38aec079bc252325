// Package httpapi serves the routes of api/openapi.yaml. Handlers decode, call a feature and respond.
package httpapi

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"

	"hahlo/server/internal/account"
	"hahlo/server/internal/api"
	"hahlo/server/internal/apperror"
	"hahlo/server/internal/auth"
	"hahlo/server/internal/billing"
	"hahlo/server/internal/events"
	"hahlo/server/internal/measurement"
	"hahlo/server/internal/prices"
	"hahlo/server/internal/property"
	"hahlo/server/internal/recordsync"
	"hahlo/server/internal/upload"
)

// Services are the features that the handlers call.
type Services struct {
	Accounts       *account.Service
	Auth           *auth.Service
	Billing        *billing.Service
	Events         *events.Bus
	Measurements   *measurement.Service
	Prices         *prices.Service
	Properties     *property.Service
	Sync           *recordsync.Service
	Uploads        *upload.Handler
	CheckReadiness func(ctx context.Context) error
}

// Options configure the middleware.
type Options struct {
	Logger  *slog.Logger
	Metrics prometheus.Registerer
	// TrustedProxies are the addresses or CIDR ranges whose X-Forwarded-For is believed.
	TrustedProxies []string
}

// handlers implements api.StrictServerInterface.
type handlers struct{ Services }

// NewRouter returns the API's HTTP handler.
func NewRouter(services Services, options Options) (*gin.Engine, error) {
	h := &handlers{services}
	validateRequest, err := newRequestValidator()
	if err != nil {
		return nil, err
	}

	router := gin.New()
	router.ContextWithFallback = true
	router.HandleMethodNotAllowed = true
	if err := router.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse trusted proxies: %w", err)
	}
	router.Use(observeRequests(options.Logger, options.Metrics), gin.CustomRecoveryWithWriter(nil, respondToPanic))
	router.NoRoute(func(c *gin.Context) {
		respondWithError(c, apperror.New(api.ErrorCodeNotFound, "no route has this path"))
	})
	router.NoMethod(func(c *gin.Context) {
		respondWithError(c, apperror.New(api.ErrorCodeMethodNotAllowed, "this path does not take %s", c.Request.Method))
	})

	routes := router.Group("", h.authorizeRequest)
	routes.POST("/videos", handleErrors(h.createUpload))
	routes.HEAD("/videos/:id", handleErrors(h.resumeUpload))
	routes.PATCH("/videos/:id", handleErrors(h.resumeUpload))
	routes.GET("/measurements/:id/video", handleErrors(h.getVideo))
	routes.GET("/events", h.streamEvents)

	strict := api.NewStrictHandlerWithOptions(h, []api.StrictMiddlewareFunc{copyContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  respondToInvalidRequest,
		HandlerErrorFunc:         respondWithError,
		ResponseErrorHandlerFunc: respondWithError,
	})
	api.RegisterHandlersWithOptions(routes.Group("", limitBody, validateRequest), strict, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { respondToInvalidRequest(c, err) },
	})
	return router, nil
}

// copyContext prevents a data race: database/sql may read a context after Gin has reused it.
func copyContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) { return next(c.Copy(), request) }
}
