package app

import (
	"context"
	"time"

	"golang.org/x/sync/errgroup"

	"hahlo/server/internal/auth"
	"hahlo/server/internal/jobs"
	"hahlo/server/internal/measurement"
)

const day = 24 * time.Hour

func (s *services) runWorker(ctx context.Context, options WorkerOptions) error {
	settings := options.Config
	worker := &jobs.Worker{
		Queue: s.queue,
		Runner: &measurement.Runner{
			Service:       s.measurements,
			Analyzer:      newMeasuredAnalyzer(options.Analyzer, s.metrics),
			Pricer:        s.prices,
			RetryDelays:   settings.RetryDelays,
			LeaseDuration: settings.LeaseDuration,
		},
		Logger:          s.logger,
		Concurrency:     settings.Concurrency,
		PollInterval:    settings.PollInterval,
		ShutdownTimeout: s.config.ShutdownTimeout,
	}
	s.logger.Info("worker is starting", "concurrency", settings.Concurrency)

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return worker.Run(ctx) })
	for _, task := range s.listPeriodicTasks(settings.SweepInterval) {
		group.Go(func() error {
			task.Run(ctx, s.logger)
			return nil
		})
	}
	return group.Wait()
}

func (s *services) listPeriodicTasks(sweepInterval time.Duration) []jobs.Periodic {
	purgeExpiredCodes := func(ctx context.Context) error { return auth.PurgeExpiredCodes(ctx, s.db) }
	return []jobs.Periodic{
		{Name: "recover uploads", Interval: sweepInterval, Task: s.measurements.RecoverUploads},
		{Name: "recover jobs", Interval: sweepInterval, Task: s.measurements.RecoverJobs},
		{Name: "purge deleted users", Interval: sweepInterval, Task: s.accounts.PurgeDeleted},
		{Name: "remove obsolete files", Interval: sweepInterval, Task: s.media.RemoveObsolete},
		{Name: "purge expired codes", Interval: time.Hour, Task: purgeExpiredCodes},
		{Name: "refresh prices", Interval: day, Task: s.prices.Refresh},
		{Name: "delete expired properties", Interval: day, Task: s.properties.DeleteExpired},
	}
}
