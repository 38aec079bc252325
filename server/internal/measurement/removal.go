package measurement

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hahlo/server/internal/account"
	"hahlo/server/internal/api"
	"hahlo/server/internal/apperror"
	"hahlo/server/internal/media"
	"hahlo/server/internal/record"
)

// Acknowledge records that the app has stored the result. Without a Pro backup, the server then
// keeps only the status, which stops a repeated upload from being counted again.
func (s *Service) Acknowledge(ctx context.Context, userID, clientID uuid.UUID) error {
	_, err := s.update(ctx, userID, byClientID(clientID), func(_ *gorm.DB, user *account.User, measurement *Measurement) error {
		if measurement.Status != api.MeasurementStatusDone {
			return apperror.New(api.ErrorCodeConflict, "the measurement's status is %s, expected done", measurement.Status)
		}
		if measurement.IsBackedUp || user.IsPro(time.Now()) {
			measurement.IsBackedUp = true
			return nil
		}
		measurement.Result, measurement.Lat, measurement.PriceRegion = nil, nil, nil
		measurement.HasPanorama = false
		return nil
	})
	return err
}

// Delete removes a measurement and its files, and turns its sync record into a tombstone. A running
// analysis stops at its next lease renewal. Nothing is refunded.
func (s *Service) Delete(ctx context.Context, userID, clientID uuid.UUID) error {
	var synced *record.Record
	err := account.Update(ctx, s.DB, userID, func(tx *gorm.DB, user *account.User) error {
		removedCount, err := removeMeasurements(tx, "user_id = ? AND client_id = ?", userID, clientID)
		if err != nil {
			return err
		}
		if synced, err = findSyncRecord(tx, userID, clientID); err != nil {
			return err
		}
		if synced == nil && removedCount == 0 {
			return apperror.New(api.ErrorCodeNotFound, "the user has no measurement %s", clientID)
		}
		if synced == nil || synced.IsDeleted {
			return nil
		}
		return writeTombstone(tx, user, synced)
	})
	if err != nil {
		return err
	}
	s.RemoveObsoleteFiles(ctx)
	if synced != nil {
		s.Events.Publish(ctx, userID, api.Event{Type: api.EventTypeSync})
	}
	return nil
}

// RemoveAll removes a user's measurements and marks their files obsolete.
func (s *Service) RemoveAll(tx *gorm.DB, userID uuid.UUID) error {
	_, err := removeMeasurements(tx, "user_id = ?", userID)
	return err
}

// MoveAll gives the source user's measurements to the target. Both users must be locked. Where
// both have the same client ID, the target's measurement stays.
func (s *Service) MoveAll(tx *gorm.DB, sourceID, targetID uuid.UUID) error {
	targetClientIDs := tx.Model(&Measurement{}).Select("client_id").Where("user_id = ?", targetID)
	moved := tx.Model(&Measurement{}).Where("user_id = ? AND client_id NOT IN (?)", sourceID, targetClientIDs)
	if err := moved.Update("user_id", targetID).Error; err != nil {
		return fmt.Errorf("move measurements: %w", err)
	}
	return s.RemoveAll(tx, sourceID)
}

func removeMeasurements(tx *gorm.DB, condition string, args ...any) (int, error) {
	var removed []Measurement
	returning := clause.Returning{Columns: []clause.Column{{Name: "id"}, {Name: "video_id"}}}
	if err := tx.Clauses(returning).Where(condition, args...).Delete(&removed).Error; err != nil {
		return 0, fmt.Errorf("delete measurements: %w", err)
	}
	var files []media.Name
	for _, measurement := range removed {
		// A transaction that was rolled back may have left images that no column records.
		measurement.HasPanorama = true
		files = append(files, measurement.listFiles()...)
	}
	return len(removed), media.MarkObsolete(tx, files)
}

func writeTombstone(tx *gorm.DB, user *account.User, synced *record.Record) error {
	documents, err := record.DecodeDocuments(*synced)
	if err != nil {
		return err
	}
	documents.Measurements[0].Deleted = true
	documents.Measurements[0].UpdatedAt = synced.NextEditTime(time.Now())
	edits, err := record.EncodeEdits(documents)
	if err != nil {
		return err
	}
	_, err = record.ApplyEdits(tx, user, record.KindMeasurement, edits[record.KindMeasurement])
	return err
}
