package httpapi

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

// statusClientClosedRequest keeps dropped mobile connections out of the 5xx figures, as in nginx.
const statusClientClosedRequest = 499

// observeRequests logs and measures each request by its route pattern. URLs, headers and the
// messages of client errors are left out, because they hold tokens, positions and addresses.
func observeRequests(logger *slog.Logger, metrics prometheus.Registerer) gin.HandlerFunc {
	durations := promauto.With(metrics).NewHistogramVec(prometheus.HistogramOpts{
		Name: "hahlo_http_request_duration_seconds",
		Help: "Duration of HTTP requests.",
	}, []string{"route", "status"})

	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()
		duration := time.Since(startedAt)

		route := "unmatched"
		if c.FullPath() != "" {
			route = c.Request.Method + " " + c.FullPath()
		}
		status, level := c.Writer.Status(), slog.LevelInfo
		attributes := []any{"route", route, "duration_ms", duration.Milliseconds()}
		if err := c.Errors.Last(); err != nil {
			attributes = append(attributes, "error_code", convertError(err).Code)
			if errors.Is(err, context.Canceled) && c.Request.Context().Err() != nil {
				status = statusClientClosedRequest
			} else if status >= http.StatusInternalServerError {
				level, attributes = slog.LevelError, append(attributes, "error", err.Err)
			}
		}
		durations.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())
		logger.Log(c.Request.Context(), level, "request", append(attributes, "status", status)...)
	}
}
