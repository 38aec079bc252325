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
	"hahlo/server/internal/apperror"
	"hahlo/server/internal/pipeline"
)

// completeJob stores the result and counts it in one transaction. That transaction also clears the
// job's ID, so a second run of the job cannot count it again.
func (s *Service) completeJob(ctx context.Context, jobID uuid.UUID, output pipeline.Output) error {
	return s.updateJob(ctx, jobID, func(tx *gorm.DB, user *account.User, measurement *Measurement) error {
		now := time.Now()
		measurement.setStatus(api.MeasurementStatusDone)
		measurement.Result = &output.Result
		measurement.IsCounted = user.CountAnalysis(now)
		measurement.IsBackedUp = user.IsPro(now)
		if !measurement.IsBackedUp {
			measurement.VideoID = nil
			if err := tx.Delete(&motionTrack{MeasurementID: measurement.ID}).Error; err != nil {
				return fmt.Errorf("delete motion track: %w", err)
			}
		}
		return s.storeImages(tx, measurement, output.Images)
	})
}

func (s *Service) failJob(ctx context.Context, jobID uuid.UUID, code api.ErrorCode) error {
	return s.updateJob(ctx, jobID, func(_ *gorm.DB, user *account.User, measurement *Measurement) error {
		measurement.setFailed(code, user)
		return nil
	})
}

// retryJob returns a *RetryError with the next of delays, or fails the job when they are all used.
func (s *Service) retryJob(ctx context.Context, jobID uuid.UUID, delays []time.Duration, cause error) error {
	var retry error
	err := s.updateJob(ctx, jobID, func(_ *gorm.DB, user *account.User, measurement *Measurement) error {
		if measurement.RetryCount >= len(delays) {
			s.Logger.Error("analysis failed on every retry", "job_id", jobID, "error", cause)
			measurement.setFailed(api.ErrorCodeAnalysisFailed, user)
			return nil
		}
		delay := delays[measurement.RetryCount]
		measurement.RetryCount++
		measurement.scheduleAttempt(delay)
		retry = &RetryError{Delay: delay, Cause: cause}
		return nil
	})
	if err != nil {
		return err
	}
	return retry
}

// updateJob applies change to the job's measurement, or returns errJobEnded.
func (s *Service) updateJob(ctx context.Context, jobID uuid.UUID, change changeFunc) error {
	var lastOwnerID uuid.UUID
	var lastErr error
	// A failed update is repeated if a sign-in gave the measurement a new owner in the meantime.
	for {
		var found Measurement
		err := s.DB.WithContext(ctx).Select("user_id").Take(&found, "job_id = ?", jobID).Error
		switch {
		case errors.Is(err, gorm.ErrRecordNotFound), apperror.HasCode(lastErr, api.ErrorCodeAccountDeleted):
			return errJobEnded
		case err != nil:
			return fmt.Errorf("find owner of job %s: %w", jobID, err)
		case found.UserID == lastOwnerID:
			return lastErr
		}
		lastOwnerID = found.UserID
		if _, lastErr = s.update(ctx, lastOwnerID, byJobID(jobID), change); lastErr == nil {
			return nil
		}
	}
}

func (m *Measurement) setFailed(code api.ErrorCode, owner *account.User) {
	m.setStatus(api.MeasurementStatusFailed)
	m.ErrorCode = &code
	if !owner.IsPro(time.Now()) {
		m.VideoID = nil
	}
}
