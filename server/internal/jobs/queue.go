// Package jobs runs analyses as asynq tasks, and maintenance on timers.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const analysisTaskType = "measurement:analyze"

// Queue is the asynq queue of analysis jobs. A task's ID is its job's ID, and it has no payload.
type Queue struct {
	redis  *redis.Client
	client *asynq.Client
	name   string
}

// NewQueue returns the queue named "<prefix>-analysis".
func NewQueue(client *redis.Client, prefix string) *Queue {
	return &Queue{redis: client, client: asynq.NewClientFromRedisClient(client), name: prefix + "-analysis"}
}

// EnqueueAnalysis adds a task for the job, unless the queue already has one.
func (q *Queue) EnqueueAnalysis(ctx context.Context, jobID uuid.UUID, processAt time.Time) error {
	task := asynq.NewTask(analysisTaskType, nil)
	_, err := q.client.EnqueueContext(ctx, task, asynq.Queue(q.name), asynq.TaskID(jobID.String()), asynq.ProcessAt(processAt))
	if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
		return fmt.Errorf("enqueue job %s: %w", jobID, err)
	}
	return nil
}
