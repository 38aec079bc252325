package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"

	"hahlo/server/internal/measurement"
)

// outageRetryDelay applies when a task failed without reaching PostgreSQL, or its worker died.
const outageRetryDelay = 2 * time.Second

// Worker runs the tasks of a Queue.
type Worker struct {
	Queue        *Queue
	Runner       *measurement.Runner
	Logger       *slog.Logger
	Concurrency  int
	PollInterval time.Duration
	// ShutdownTimeout is how long a running analysis may continue before it goes back to the queue.
	ShutdownTimeout time.Duration

	// Running tasks hold a read lock, so that Run can wait for them.
	running sync.RWMutex
}

// Run processes tasks until ctx is canceled.
func (w *Worker) Run(ctx context.Context) error {
	server := asynq.NewServerFromRedisClient(w.Queue.redis, asynq.Config{
		Queues:                   map[string]int{w.Queue.name: 1},
		Concurrency:              w.Concurrency,
		TaskCheckInterval:        w.PollInterval,
		DelayedTaskCheckInterval: w.PollInterval,
		ShutdownTimeout:          w.ShutdownTimeout,
		RetryDelayFunc:           getRetryDelay,
		// PostgreSQL counts the retries. asynq counts none, so it never archives a task, whose ID
		// would then block the job from being queued again.
		IsFailure: func(error) bool { return false },
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, _ *asynq.Task, err error) {
			jobID, _ := asynq.GetTaskID(ctx)
			w.Logger.Warn("analysis attempt failed", "job_id", jobID, "error", err)
		}),
		Logger:   asynqLogger{w.Logger},
		LogLevel: asynq.WarnLevel,
	})
	if err := server.Start(asynq.HandlerFunc(w.processTask)); err != nil {
		return fmt.Errorf("start asynq server: %w", err)
	}
	<-ctx.Done()
	server.Shutdown()
	// Shutdown cancels unfinished tasks without waiting for them to release their jobs.
	w.running.Lock()
	defer w.running.Unlock()
	return nil
}

func (w *Worker) processTask(ctx context.Context, _ *asynq.Task) error {
	w.running.RLock()
	defer w.running.RUnlock()
	taskID, _ := asynq.GetTaskID(ctx)
	jobID, err := uuid.Parse(taskID)
	if err != nil {
		return fmt.Errorf("task ID %q is not a job ID: %w", taskID, asynq.SkipRetry)
	}
	return w.Runner.RunJob(ctx, jobID)
}

func getRetryDelay(_ int, err error, _ *asynq.Task) time.Duration {
	if retry, ok := errors.AsType[*measurement.RetryError](err); ok {
		return retry.Delay
	}
	return outageRetryDelay
}
