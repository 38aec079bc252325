// Command dev runs the API and a worker in one process, with stand-ins for the open data
// providers, the mail server and the store.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"maps"
	"net"
	"net/http/httptest"
	"os"
	"os/signal"
	"syscall"
	"time"

	"hahlo/server/dev/mailcatcher"
	"hahlo/server/dev/providerfake"
	"hahlo/server/dev/teststore"
	"hahlo/server/internal/app"
	"hahlo/server/internal/config"
	"hahlo/server/internal/database"
	"hahlo/server/internal/pipeline"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	context.AfterFunc(ctx, stop)
	if err := runDevServer(ctx); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runDevServer(ctx context.Context) error {
	mail, err := mailcatcher.Start(ctx, func(message mailcatcher.Message) {
		fmt.Printf("Sign-in code for %s: %s\n", message.Recipient, message.Code)
	})
	if err != nil {
		return err
	}
	defer mail.Close()
	providers := httptest.NewServer(providerfake.NewHandler(time.Now))
	defer providers.Close()

	options, err := loadOptions(mail)
	if err != nil {
		return err
	}
	settings := &options.Config
	settings.Providers = providerfake.NewConfig(providers.URL)
	// With the database's name as the prefix, several dev servers can share one Redis.
	if settings.DatabaseURL, settings.RedisPrefix, err = prepareDatabase(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	if err := checkRedis(ctx, settings.RedisURL); err != nil {
		return err
	}
	analyzer, err := pipeline.Open(options.Worker.Config.ONNXRuntimePath)
	if err != nil {
		return err
	}
	defer analyzer.Close()
	options.Worker.Analyzer = analyzer

	db, err := database.Open(settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer func() { _ = database.Close(db) }()
	options.API.WrapHandler = devRoutes{db: db, mail: mail, tokenSecret: options.API.Config.TokenSecret}.wrapHandler
	return app.Run(ctx, options)
}

func loadOptions(mail *mailcatcher.Catcher) (app.Options, error) {
	environment := map[string]string{ //nolint:gosec // These credentials are only for development.
		"DATABASE_URL":           "postgres://hahlo:hahlo@localhost:5432/" + defaultDatabaseName + "?sslmode=disable",
		"REDIS_URL":              "redis://localhost:6379/0",
		"DATA_DIRECTORY":         ".data",
		"HTTP_ADDRESS":           ":8080",
		"TOKEN_SECRET":           "the-development-secret-is-not-a-secret",
		"HOURLY_CODES_PER_EMAIL": "1000",
		"HOURLY_CODES_PER_IP":    "100000",
		"HOURLY_DEVICES_PER_IP":  "100000",
		"SHUTDOWN_TIMEOUT":       "1s",
		"SWEEP_INTERVAL":         "2s",
	}
	maps.Copy(environment, config.GetEnvironment())
	maps.Copy(environment, mail.GetEnvironment())

	options := app.Options{
		// Request lines would bury the sign-in codes.
		Logger: slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		API: &app.APIOptions{
			Receipts: teststore.Verifier{},
			OnListen: func(address net.Addr) { fmt.Printf("Hahlo's dev server is listening on %s\n", address) },
		},
		Worker: &app.WorkerOptions{},
	}
	err := config.Load(environment, &options.Config, &options.API.Config, &options.Worker.Config)
	return options, err
}
