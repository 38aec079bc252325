package measurement

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hahlo/server/internal/account"
	"hahlo/server/internal/api"
	"hahlo/server/internal/apperror"
	"hahlo/server/internal/record"
)

// Register admits a recording for analysis, or returns quota_exceeded. A measurement that is
// already registered is returned unchanged.
func (s *Service) Register(ctx context.Context, userID, clientID uuid.UUID, input api.MeasurementInput) (*Measurement, error) {
	track, err := json.Marshal(input.Motion)
	if err != nil {
		return nil, fmt.Errorf("encode motion track: %w", err)
	}
	var registered *Measurement
	err = account.Update(ctx, s.DB, userID, func(tx *gorm.DB, user *account.User) error {
		registered, err = findMeasurement(tx, userID, byClientID(clientID))
		if !apperror.HasCode(err, api.ErrorCodeNotFound) {
			return err
		}
		if err := checkNotDeleted(tx, userID, clientID); err != nil {
			return err
		}
		if err := checkQuota(tx, user, input.RecordedAt); err != nil {
			return err
		}
		registered = &Measurement{
			ID:          uuid.New(),
			UserID:      userID,
			ClientID:    clientID,
			RecordedAt:  input.RecordedAt,
			Lat:         &input.Lat,
			PriceRegion: input.PriceRegion,
			Status:      api.MeasurementStatusQueued,
		}
		if err := tx.Create(registered).Error; err != nil {
			return fmt.Errorf("create measurement: %w", err)
		}
		return tx.Create(&motionTrack{MeasurementID: registered.ID, Track: track}).Error
	})
	return registered, err
}

// Retry restarts a failed measurement with a full set of retries, and leaves any other unchanged.
func (s *Service) Retry(ctx context.Context, userID, clientID uuid.UUID) (*Measurement, error) {
	return s.update(ctx, userID, byClientID(clientID), func(tx *gorm.DB, user *account.User, measurement *Measurement) error {
		if measurement.Status != api.MeasurementStatusFailed {
			return nil
		}
		if err := checkQuota(tx, user, measurement.RecordedAt); err != nil {
			return err
		}
		measurement.RetryCount, measurement.InterruptionCount = 0, 0
		if s.hasCompleteVideo(measurement) {
			measurement.startJob()
		} else {
			measurement.setStatus(api.MeasurementStatusQueued)
			measurement.VideoID = nil
		}
		return nil
	})
}

func checkQuota(tx *gorm.DB, user *account.User, recordedAt time.Time) error {
	var pendingCount int64
	if err := tx.Model(&Measurement{}).Where("user_id = ?", user.ID).Where(isPending).Count(&pendingCount).Error; err != nil {
		return fmt.Errorf("count pending measurements: %w", err)
	}
	if !user.CanAnalyze(recordedAt, int(pendingCount), time.Now()) {
		return apperror.New(api.ErrorCodeQuotaExceeded, "the %d free measurements are used", account.FreeLimit)
	}
	return nil
}

// checkNotDeleted stops the upload of a measurement that another device has deleted.
func checkNotDeleted(tx *gorm.DB, userID, clientID uuid.UUID) error {
	synced, err := findSyncRecord(tx, userID, clientID)
	if synced != nil && synced.IsDeleted {
		return apperror.New(api.ErrorCodeNotFound, "measurement %s has been deleted", clientID)
	}
	return err
}

// findSyncRecord returns nil for a measurement that has not been synced.
func findSyncRecord(tx *gorm.DB, userID, clientID uuid.UUID) (*record.Record, error) {
	records, err := record.Find(tx, userID, record.KindMeasurement, clientID.String())
	return records[clientID.String()], err
}
