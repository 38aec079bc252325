package main

import (
	"context"
	"io"

	"hahlo/server/internal/app"
	"hahlo/server/internal/billing"
	"hahlo/server/internal/config"
	"hahlo/server/internal/database"
	"hahlo/server/internal/pipeline"
)

func runServe(ctx context.Context, logOutput io.Writer) error {
	options := app.Options{Logger: newLogger(logOutput), API: &app.APIOptions{Receipts: billing.NoStore{}}}
	if err := config.Load(config.GetEnvironment(), &options.Config, &options.API.Config); err != nil {
		return err
	}
	return app.Run(ctx, options)
}

func runWorker(ctx context.Context, logOutput io.Writer) error {
	options := app.Options{Logger: newLogger(logOutput), Worker: &app.WorkerOptions{}}
	if err := config.Load(config.GetEnvironment(), &options.Config, &options.Worker.Config); err != nil {
		return err
	}
	analyzer, err := pipeline.Open(options.Worker.Config.ONNXRuntimePath)
	if err != nil {
		return err
	}
	defer analyzer.Close()
	options.Worker.Analyzer = analyzer
	return app.Run(ctx, options)
}

func runMigrate(ctx context.Context, logOutput io.Writer) error {
	var settings config.Database
	if err := config.Load(config.GetEnvironment(), &settings); err != nil {
		return err
	}
	if err := database.Migrate(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	newLogger(logOutput).Info("database schema is current")
	return nil
}
