package record

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"hahlo/server/internal/api"
	"hahlo/server/internal/apperror"
)

// erasedText replaces text that the API's schema does not allow to be empty.
const erasedText = "-"

// EncodeEdits converts a device's documents to edits. Tombstones lose the user's content. A
// measurement's result is left out, because the measurement package stores it. A document that
// could not be delivered again gives invalid_request.
func EncodeEdits(documents api.SyncRecords) (map[Kind][]Edit, error) {
	edits := map[Kind][]Edit{}
	var errs []error
	addEdit := func(kind Kind, id string, editedAt time.Time, isDeleted bool, document any) {
		body, bodyErr := json.Marshal(document)
		// updatedAt is delivered in UTC, where its year can leave the range of RFC 3339.
		_, timeErr := editedAt.UTC().MarshalText()
		if err := cmp.Or(bodyErr, timeErr); err != nil {
			errs = append(errs, apperror.New(api.ErrorCodeInvalidRequest, "%s %s: %v", kind, id, err))
		}
		version := Version{Body: body, IsDeleted: isDeleted, EditedAt: editedAt.Truncate(time.Microsecond)}
		edits[kind] = append(edits[kind], Edit{ID: id, Version: version})
	}

	for _, point := range documents.Points {
		if point.Deleted {
			point = api.MeasurementPoint{
				ID: point.ID, Name: erasedText, CreatedAt: point.CreatedAt, UpdatedAt: point.UpdatedAt, Deleted: true,
			}
		}
		addEdit(KindPoint, point.ID.String(), point.UpdatedAt, point.Deleted, point)
	}
	for _, measurement := range documents.Measurements {
		measurement.Result, measurement.VideoRemoteID = nil, nil
		if measurement.Deleted {
			measurement = api.Measurement{
				ID: measurement.ID, PointID: measurement.PointID, RecordedAt: measurement.RecordedAt,
				Status: measurement.Status, UpdatedAt: measurement.UpdatedAt, Deleted: true,
			}
		}
		addEdit(KindMeasurement, measurement.ID.String(), measurement.UpdatedAt, measurement.Deleted, measurement)
	}
	for _, stand := range documents.Stands {
		if stand.Deleted {
			stand = api.Stand{
				ID: stand.ID, PointIds: []uuid.UUID{}, LogShares: []api.LogShare{}, UpdatedAt: stand.UpdatedAt, Deleted: true,
			}
		}
		addEdit(KindStand, stand.ID, stand.UpdatedAt, stand.Deleted, stand)
	}
	for _, offer := range documents.Offers {
		if offer.Deleted {
			offer = api.Offer{
				ID: offer.ID, StandID: erasedText, BuyerName: erasedText, Prices: []api.UnitPrice{},
				UpdatedAt: offer.UpdatedAt, Deleted: true,
			}
		}
		addEdit(KindOffer, offer.ID.String(), offer.UpdatedAt, offer.Deleted, offer)
	}
	return edits, errors.Join(errs...)
}

// DecodeDocuments converts records to the documents that devices receive.
func DecodeDocuments(records ...Record) (api.SyncRecords, error) {
	documents := api.SyncRecords{
		Points: []api.MeasurementPoint{}, Measurements: []api.Measurement{}, Stands: []api.Stand{}, Offers: []api.Offer{},
	}
	for _, stored := range records {
		var err error
		editedAt := stored.EditedAt.UTC()
		switch stored.Kind {
		case KindPoint:
			err = appendDocument(&documents.Points, stored, func(point *api.MeasurementPoint) { point.UpdatedAt = editedAt })
		case KindMeasurement:
			err = appendDocument(&documents.Measurements, stored, func(measurement *api.Measurement) { measurement.UpdatedAt = editedAt })
		case KindStand:
			err = appendDocument(&documents.Stands, stored, func(stand *api.Stand) { stand.UpdatedAt = editedAt })
		case KindOffer:
			err = appendDocument(&documents.Offers, stored, func(offer *api.Offer) { offer.UpdatedAt = editedAt })
		}
		if err != nil {
			return api.SyncRecords{}, fmt.Errorf("decode %s record %s: %w", stored.Kind, stored.ID, err)
		}
	}
	return documents, nil
}

func appendDocument[T any](documents *[]T, stored Record, setUpdatedAt func(*T)) error {
	var document T
	if err := json.Unmarshal(stored.Body, &document); err != nil {
		return err
	}
	setUpdatedAt(&document)
	*documents = append(*documents, document)
	return nil
}
