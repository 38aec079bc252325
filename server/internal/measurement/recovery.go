package measurement

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hahlo/server/internal/account"
	"hahlo/server/internal/api"
)

const (
	// maxInterruptions stops a recording that crashes every worker from running forever.
	maxInterruptions = 5
	// The app still has the video of an abandoned upload, and registers it again when it returns.
	abandonedUploadAge = 7 * 24 * time.Hour
)

// RecoverUploads queues the analysis of uploads whose completion was not recorded, and removes
// abandoned ones.
func (s *Service) RecoverUploads(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	var measurements []Measurement
	if err := db.Find(&measurements, isAwaitingUpload).Error; err != nil {
		return fmt.Errorf("list uploads: %w", err)
	}
	var errs []error
	for _, measurement := range measurements {
		if s.hasCompleteVideo(&measurement) {
			errs = append(errs, s.CompleteUpload(ctx, measurement.UserID, *measurement.VideoID))
		}
	}
	errs = append(errs, db.Transaction(func(tx *gorm.DB) error {
		_, err := removeMeasurements(tx, isAwaitingUpload+" AND updated_at < ?", time.Now().Add(-abandonedUploadAge))
		return err
	}))
	return errors.Join(errs...)
}

// RecoverJobs queues the jobs that Redis has lost, and restarts those whose worker has died. Neither
// uses a retry.
func (s *Service) RecoverJobs(ctx context.Context) error {
	var measurements []Measurement
	if err := s.DB.WithContext(ctx).Order("next_attempt_at").Find(&measurements, isAnalyzing).Error; err != nil {
		return fmt.Errorf("list jobs: %w", err)
	}
	for _, measurement := range measurements {
		var err error
		if measurement.LeaseExpiresAt == nil {
			err = s.Queue.EnqueueAnalysis(ctx, *measurement.JobID, measurement.NextAttemptAt)
		} else if measurement.hasExpiredLease() {
			err = s.restartJob(ctx, *measurement.JobID)
		}
		if err != nil && !errors.Is(err, errJobEnded) {
			return err
		}
	}
	return nil
}

// CountJobs returns the number of analyses that are waiting or running.
func (s *Service) CountJobs(ctx context.Context) (int64, error) {
	var jobCount int64
	err := s.DB.WithContext(ctx).Model(&Measurement{}).Where(isAnalyzing).Count(&jobCount).Error
	return jobCount, err
}

// restartJob gives the job a new ID, so its previous worker can store nothing if it is still alive.
func (s *Service) restartJob(ctx context.Context, jobID uuid.UUID) error {
	return s.updateJob(ctx, jobID, func(_ *gorm.DB, user *account.User, measurement *Measurement) error {
		if !measurement.hasExpiredLease() {
			return nil
		}
		measurement.InterruptionCount++
		s.Logger.Warn("job's lease expired", "job_id", jobID, "interruption_count", measurement.InterruptionCount)
		if measurement.InterruptionCount >= maxInterruptions {
			measurement.setFailed(api.ErrorCodeAnalysisFailed, user)
		} else {
			measurement.startJob()
		}
		return nil
	})
}

func (m *Measurement) hasExpiredLease() bool {
	return m.LeaseExpiresAt != nil && m.LeaseExpiresAt.Before(time.Now())
}
