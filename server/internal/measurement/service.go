package measurement

import (
	"context"
	"fmt"
	"log/slog"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hahlo/server/internal/account"
	"hahlo/server/internal/api"
	"hahlo/server/internal/events"
	"hahlo/server/internal/media"
	"hahlo/server/internal/record"
)

// Queue hands jobs to the workers.
type Queue interface {
	// EnqueueAnalysis does nothing if the queue already has the job.
	EnqueueAnalysis(ctx context.Context, jobID uuid.UUID, processAt time.Time) error
}

// Service changes measurements. PostgreSQL holds their whole state: the queue, the files and the
// events follow each commit, and the methods in recovery.go repeat what a crash skipped.
type Service struct {
	DB     *gorm.DB
	Media  *media.Store
	Queue  Queue
	Events *events.Bus
	Logger *slog.Logger
}

type changeFunc func(tx *gorm.DB, user *account.User, measurement *Measurement) error

// Get returns the user's measurement, or not_found.
func (s *Service) Get(ctx context.Context, userID, clientID uuid.UUID) (*Measurement, error) {
	return findMeasurement(s.DB.WithContext(ctx), userID, byClientID(clientID))
}

// update applies change under the user's lock. It derives the side effects from the difference:
// it removes dropped files, queues a new job and announces a new status.
func (s *Service) update(ctx context.Context, userID uuid.UUID, by selector, change changeFunc) (*Measurement, error) {
	var before, after Measurement
	var droppedFiles []media.Name
	var isSynced bool
	err := account.Update(ctx, s.DB, userID, func(tx *gorm.DB, user *account.User) error {
		found, err := lockMeasurement(tx, userID, by)
		if err != nil {
			return err
		}
		before, after = *found, *found
		if err := change(tx, user, &after); err != nil || after == before {
			return err
		}
		if err := tx.Save(&after).Error; err != nil {
			return fmt.Errorf("save measurement: %w", err)
		}
		if after.Status != before.Status {
			if isSynced, err = record.MarkChanged(tx, user, record.KindMeasurement, after.ClientID.String()); err != nil {
				return err
			}
		}
		droppedFiles = slices.DeleteFunc(before.listFiles(), func(name media.Name) bool {
			return slices.Contains(after.listFiles(), name)
		})
		return media.MarkObsolete(tx, droppedFiles)
	})
	if err != nil {
		return nil, err
	}

	ctx = context.WithoutCancel(ctx)
	if len(droppedFiles) > 0 {
		s.RemoveObsoleteFiles(ctx)
	}
	if after.Status != before.Status || after.Step != before.Step {
		s.publishState(ctx, &after)
	}
	if after.IsCounted != before.IsCounted {
		s.Events.Publish(ctx, userID, api.Event{Type: api.EventTypeUser})
	}
	if isSynced {
		s.Events.Publish(ctx, userID, api.Event{Type: api.EventTypeSync})
	}
	if after.JobID != nil && after.JobID != before.JobID {
		if err := s.Queue.EnqueueAnalysis(ctx, *after.JobID, after.NextAttemptAt); err != nil {
			s.Logger.Warn("job is left for the next sweep to queue", "job_id", *after.JobID, "error", err)
		}
	}
	return &after, nil
}

// RemoveObsoleteFiles removes the files that committed changes have dropped.
func (s *Service) RemoveObsoleteFiles(ctx context.Context) {
	if err := s.Media.RemoveObsolete(ctx); err != nil {
		s.Logger.Warn("files are left for the next sweep to remove", "error", err)
	}
}

func (s *Service) publishState(ctx context.Context, measurement *Measurement) {
	s.Events.Publish(ctx, measurement.UserID, api.Event{
		Type:          api.EventTypeMeasurement,
		MeasurementID: &measurement.ClientID,
		Status:        &measurement.Status,
		Step:          measurement.Step,
	})
}

// lockMeasurement excludes the worker's lease updates, which do not take the user's lock.
func lockMeasurement(tx *gorm.DB, userID uuid.UUID, by selector) (*Measurement, error) {
	return findMeasurement(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), userID, by)
}
