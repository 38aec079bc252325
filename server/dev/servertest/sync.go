package servertest

import (
	"time"

	"github.com/google/uuid"

	"hahlo/server/internal/api"
)

// BuildPoint returns a new point that was last edited at updatedAt.
func BuildPoint(name string, updatedAt time.Time) api.MeasurementPoint {
	updatedAt = updatedAt.UTC().Truncate(time.Millisecond)
	return api.MeasurementPoint{ID: uuid.New(), Name: name, Lat: 61.8451, Lon: 24.2873, CreatedAt: updatedAt, UpdatedAt: updatedAt}
}

// BuildDocument returns the record that the app syncs for a measurement, last edited an hour ago.
func BuildDocument(state api.MeasurementState) api.Measurement {
	point := BuildPoint("Point", time.Now().Add(-time.Hour))
	return api.Measurement{
		ID: state.ID, PointID: point.ID, RecordedAt: point.CreatedAt, Lat: point.Lat, Lon: point.Lon, DurationS: 20,
		CoverageDeg: 360, Status: state.Status, ErrorCode: state.ErrorCode, Counted: state.Counted, Result: state.Result,
		VideoRemoteID: state.VideoRemoteID, UpdatedAt: point.UpdatedAt,
	}
}

// BuildSyncRequest returns a PUT /sync with the given points, measurements, stands and offers.
func BuildSyncRequest(since *string, documents ...any) Request {
	records := api.SyncRecords{
		Points:       filterByType[api.MeasurementPoint](documents),
		Measurements: filterByType[api.Measurement](documents),
		Stands:       filterByType[api.Stand](documents),
		Offers:       filterByType[api.Offer](documents),
	}
	return Request{Method: "PUT", Path: "/sync", Body: api.SyncRequest{Since: since, Records: records}}
}

// Sync sends documents, receives one page and advances the cursor.
func (d *Device) Sync(documents ...any) api.SyncResponse {
	d.t.Helper()
	response := DecodeBody[api.SyncResponse](d.SendRequest(BuildSyncRequest(d.Since, documents...)))
	d.Since = &response.Since
	return response
}

func filterByType[T any](documents []any) []T {
	matches := []T{}
	for _, document := range documents {
		if match, isMatch := document.(T); isMatch {
			matches = append(matches, match)
		}
	}
	return matches
}
