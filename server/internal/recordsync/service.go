// Package recordsync exchanges changed records with a device.
package recordsync

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hahlo/server/internal/account"
	"hahlo/server/internal/api"
	"hahlo/server/internal/events"
	"hahlo/server/internal/measurement"
	"hahlo/server/internal/record"
)

// PageSize is the largest number of records in one response.
const PageSize = 100

// Service implements PUT /sync.
type Service struct {
	DB           *gorm.DB
	Events       *events.Bus
	Measurements *measurement.Service
}

// Exchange stores the request's records and returns the next page of changes. The page includes
// the request's own records, as the server has stored them.
func (s *Service) Exchange(ctx context.Context, user *account.User, request api.SyncRequest) (api.SyncResponse, error) {
	since, err := parseCursor(request.Since, user.SyncClock)
	if err != nil {
		return api.SyncResponse{}, err
	}
	missingPanoramaIDs, err := s.storeDocuments(ctx, user.ID, request.Records)
	if err != nil {
		return api.SyncResponse{}, err
	}
	response, err := s.readPage(ctx, user.ID, since)
	response.MissingPanoramaIds = missingPanoramaIDs
	return response, err
}

func (s *Service) storeDocuments(ctx context.Context, userID uuid.UUID, documents api.SyncRecords) ([]uuid.UUID, error) {
	missingPanoramaIDs := []uuid.UUID{}
	editsByKind, err := record.EncodeEdits(documents)
	if err != nil || len(editsByKind) == 0 {
		return missingPanoramaIDs, err
	}
	err = account.Update(ctx, s.DB, userID, func(tx *gorm.DB, user *account.User) error {
		stored := map[record.Kind]map[string]*record.Record{}
		for kind, edits := range editsByKind {
			if stored[kind], err = record.ApplyEdits(tx, user, kind, edits); err != nil {
				return err
			}
		}
		for _, document := range documents.Measurements {
			isPanoramaMissing := false
			if stored[record.KindMeasurement][document.ID.String()].IsDeleted {
				err = measurement.Remove(tx, userID, document.ID)
			} else {
				isPanoramaMissing, err = measurement.BackUp(tx, userID, document)
			}
			if err != nil {
				return err
			}
			if isPanoramaMissing {
				missingPanoramaIDs = append(missingPanoramaIDs, document.ID)
			}
		}
		return nil
	})
	if err != nil {
		return nil, err
	}
	if len(documents.Measurements) > 0 {
		s.Measurements.RemoveObsoleteFiles(ctx)
	}
	s.Events.Publish(ctx, userID, api.Event{Type: api.EventTypeSync})
	return missingPanoramaIDs, nil
}

func (s *Service) readPage(ctx context.Context, userID uuid.UUID, since time.Time) (api.SyncResponse, error) {
	db := s.DB.WithContext(ctx)
	changes, err := record.ListChanges(db, userID, since, PageSize+1)
	if err != nil {
		return api.SyncResponse{}, err
	}
	page := changes[:min(len(changes), PageSize)]
	if len(page) > 0 {
		since = page[len(page)-1].ChangedAt
	}
	documents, err := record.DecodeDocuments(page...)
	if err != nil {
		return api.SyncResponse{}, err
	}
	if err := measurement.FillDocuments(db, userID, documents.Measurements); err != nil {
		return api.SyncResponse{}, err
	}
	return api.SyncResponse{Since: formatCursor(since), HasMore: len(changes) > PageSize, Records: documents}, nil
}
