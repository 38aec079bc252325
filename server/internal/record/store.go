package record

import (
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hahlo/server/internal/account"
)

// Edit is a version that a device has sent.
type Edit struct {
	ID      string
	Version Version
}

// Find returns those of the given records that exist, by ID.
func Find(db *gorm.DB, userID uuid.UUID, kind Kind, ids ...string) (map[string]*Record, error) {
	var records []*Record
	if err := db.Find(&records, "user_id = ? AND kind = ? AND id IN ?", userID, kind, ids).Error; err != nil {
		return nil, fmt.Errorf("find %s records: %w", kind, err)
	}
	recordsByID := make(map[string]*Record, len(records))
	for _, stored := range records {
		recordsByID[stored.ID] = stored
	}
	return recordsByID, nil
}

// ListChanges returns the first limit records changed after since, oldest first.
func ListChanges(db *gorm.DB, userID uuid.UUID, since time.Time, limit int) ([]Record, error) {
	var records []Record
	err := db.Order("changed_at").Limit(limit).Find(&records, "user_id = ? AND changed_at > ?", userID, since).Error
	if err != nil {
		return nil, fmt.Errorf("list changed records: %w", err)
	}
	return records, nil
}

// ApplyEdits applies edits to the records of the locked user and returns those records by ID. A
// record is listed as changed also when its edit lost, so that the sender receives the winner.
func ApplyEdits(tx *gorm.DB, user *account.User, kind Kind, edits []Edit) (map[string]*Record, error) {
	if len(edits) == 0 {
		return nil, nil
	}
	ids := make([]string, len(edits))
	for index, edit := range edits {
		ids[index] = edit.ID
	}
	recordsByID, err := Find(tx, user.ID, kind, ids...)
	if err != nil {
		return nil, err
	}
	for _, edit := range edits {
		if recordsByID[edit.ID] == nil {
			recordsByID[edit.ID] = &Record{UserID: user.ID, Kind: kind, ID: edit.ID}
		}
		recordsByID[edit.ID].Apply(edit.Version, time.Now())
		recordsByID[edit.ID].ChangedAt = user.AdvanceSyncClock()
	}
	records := slices.Collect(maps.Values(recordsByID))
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(records).Error; err != nil {
		return nil, fmt.Errorf("save %s records: %w", kind, err)
	}
	return recordsByID, nil
}

// MarkChanged makes the locked user's devices download a record again, and reports whether it exists.
func MarkChanged(tx *gorm.DB, user *account.User, kind Kind, id string) (bool, error) {
	result := tx.Model(&Record{UserID: user.ID, Kind: kind, ID: id}).Update("changed_at", user.AdvanceSyncClock())
	if result.Error != nil {
		return false, fmt.Errorf("mark %s record changed: %w", kind, result.Error)
	}
	return result.RowsAffected > 0, nil
}
