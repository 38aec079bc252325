// Package config declares the environment variables. docs/operations.md describes them.
package config

import (
	"strings"
	"time"

	"hahlo/server/internal/provider"
)

// Database is all that "hahlo migrate" needs.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Shared is what both the API and a worker need.
type Shared struct {
	Database
	RedisURL       string `env:"REDIS_URL,notEmpty"`
	RedisPrefix    string `env:"REDIS_PREFIX" envDefault:"hahlo"`
	DataDirectory  string `env:"DATA_DIRECTORY,notEmpty"`
	MetricsAddress string `env:"METRICS_ADDRESS"`
	// ShutdownTimeout is how long requests and analyses may continue after SIGTERM.
	ShutdownTimeout time.Duration `env:"SHUTDOWN_TIMEOUT" envDefault:"8s"`
	Providers       provider.Config
}

// API configures "hahlo serve".
type API struct {
	HTTPAddress    string `env:"HTTP_ADDRESS" envDefault:"127.0.0.1:8080"`
	TokenSecret    string `env:"TOKEN_SECRET,notEmpty"`
	TrustedProxies string `env:"TRUSTED_PROXIES" envDefault:"127.0.0.1,::1"`
	CodesPerEmail  int    `env:"HOURLY_CODES_PER_EMAIL" envDefault:"5"`
	CodesPerIP     int    `env:"HOURLY_CODES_PER_IP" envDefault:"30"`
	DevicesPerIP   int    `env:"HOURLY_DEVICES_PER_IP" envDefault:"30"`
	SMTP           SMTP   `envPrefix:"SMTP_"`
}

// ListTrustedProxies splits TrustedProxies at commas and spaces.
func (a API) ListTrustedProxies() []string {
	return strings.Fields(strings.ReplaceAll(a.TrustedProxies, ",", " "))
}

// SMTP configures the delivery of sign-in codes.
type SMTP struct {
	Host     string `env:"HOST,notEmpty"`
	Port     int    `env:"PORT" envDefault:"587"`
	Security string `env:"SECURITY" envDefault:"starttls"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM,notEmpty"`
}

// Worker configures "hahlo worker".
type Worker struct {
	ONNXRuntimePath string          `env:"ONNXRUNTIME_LIBRARY_PATH"`
	Concurrency     int             `env:"WORKER_CONCURRENCY" envDefault:"1"`
	RetryDelays     []time.Duration `env:"ANALYSIS_RETRY_DELAYS" envDefault:"1m,5m,30m,30m,30m"`
	LeaseDuration   time.Duration   `env:"ANALYSIS_LEASE" envDefault:"30s"`
	PollInterval    time.Duration   `env:"QUEUE_POLL_INTERVAL" envDefault:"200ms"`
	SweepInterval   time.Duration   `env:"SWEEP_INTERVAL" envDefault:"10s"`
}
