package measurement

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hahlo/server/internal/api"
	"hahlo/server/internal/apperror"
)

// BackUp stores the result in a synced document if the server lacks it, and reports whether the
// server has the result without its panorama. It uses no quota. The user must be locked.
func BackUp(tx *gorm.DB, userID uuid.UUID, document api.Measurement) (isPanoramaMissing bool, err error) {
	if document.Status != api.MeasurementStatusDone {
		return false, nil
	}
	stored, err := lockMeasurement(tx, userID, byClientID(document.ID))
	if apperror.HasCode(err, api.ErrorCodeNotFound) {
		stored = &Measurement{
			ID:         uuid.New(),
			UserID:     userID,
			ClientID:   document.ID,
			RecordedAt: document.RecordedAt,
			Status:     api.MeasurementStatusDone,
			IsCounted:  document.Counted,
		}
	} else if err != nil {
		return false, err
	}

	original := *stored
	if stored.Result == nil {
		stored.Result = document.Result
	}
	if stored.Status != api.MeasurementStatusDone || stored.Result == nil {
		return false, nil
	}
	stored.IsBackedUp = true
	if *stored != original {
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(stored).Error; err != nil {
			return false, fmt.Errorf("back up measurement: %w", err)
		}
	}
	return !stored.HasPanorama, nil
}

// Remove removes a measurement whose tombstone has been synced. The user must be locked.
func Remove(tx *gorm.DB, userID, clientID uuid.UUID) error {
	_, err := removeMeasurements(tx, "user_id = ? AND client_id = ?", userID, clientID)
	return err
}

// FillDocuments sets the fields that the server owns. Until the server has the whole video, the
// status is the one that the uploading device reported.
func FillDocuments(db *gorm.DB, userID uuid.UUID, documents []api.Measurement) error {
	if len(documents) == 0 {
		return nil
	}
	documentsByID := make(map[uuid.UUID]*api.Measurement, len(documents))
	clientIDs := make([]uuid.UUID, len(documents))
	for index, document := range documents {
		documentsByID[document.ID] = &documents[index]
		clientIDs[index] = document.ID
	}
	var measurements []Measurement
	if err := db.Find(&measurements, "user_id = ? AND client_id IN ?", userID, clientIDs).Error; err != nil {
		return fmt.Errorf("find synced measurements: %w", err)
	}
	for _, stored := range measurements {
		if stored.isAwaitingUpload() {
			continue
		}
		document := documentsByID[stored.ClientID]
		document.Status, document.ErrorCode = stored.Status, stored.ErrorCode
		document.Counted, document.Result = stored.IsCounted, stored.Result
		document.VideoRemoteID = stored.FormatVideoID()
	}
	return nil
}
