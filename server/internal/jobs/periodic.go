package jobs

import (
	"context"
	"log/slog"
	"time"
)

const maxFailureDelay = 10 * time.Minute

// Periodic is an idempotent maintenance task that every worker runs. It bypasses the queue because
// it must also run when Redis has lost its data or every analysis slot is in use.
type Periodic struct {
	Name     string
	Interval time.Duration
	Task     func(ctx context.Context) error
}

// Run runs the task at once, and then repeats it until ctx is canceled.
func (p Periodic) Run(ctx context.Context, logger *slog.Logger) {
	for {
		delay := p.Interval
		if err := p.Task(ctx); err != nil && ctx.Err() == nil {
			logger.Error("periodic task failed", "task", p.Name, "error", err)
			delay = min(delay, maxFailureDelay)
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(delay):
		}
	}
}
