package api_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"
	"unicode"

	"github.com/google/uuid"

	"hahlo/server/dev/servertest"
	"hahlo/server/internal/api"
)

// The harness also checks each response of these tests against the OpenAPI document.

var extremeTimestamps = []string{
	"2027-01-09T12:00:00.123Z", "0000-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2027-01-09T12:00:00+24:00", "2027-02-30T23:59:60Z",
}

func requireNoServerError(t *testing.T, response servertest.Response) {
	t.Helper()
	if response.Status >= http.StatusInternalServerError {
		t.Fatalf("status is %d: %s", response.Status, response.Body)
	}
}

// requireReadableAfterSync fails if body makes the server fail, or stores a record that it cannot deliver.
func requireReadableAfterSync(t *testing.T, server *servertest.Server, device *servertest.Device, body []byte) {
	t.Helper()
	servertest.RequireNoError(t, server.DB.Exec("DELETE FROM sync_records").Error)
	requireNoServerError(t, device.Send("PUT", "/sync", body))
	device.Sync()
}

func FuzzSyncBody(f *testing.F) {
	server := servertest.Start(f)
	device := server.NewProDevice()
	for _, document := range []any{
		servertest.BuildPoint("Mäki", time.Now()),
		servertest.BuildDocument(api.MeasurementState{ID: uuid.New(), Status: api.MeasurementStatusDone}),
		api.Stand{ID: "group:1", PointIds: []uuid.UUID{{}}, LogShares: []api.LogShare{{Species: api.SpeciesPine, SharePct: 60}}},
		api.Offer{StandID: "group:1", BuyerName: "Saha", Prices: []api.UnitPrice{}, Deleted: true},
	} {
		body, err := json.Marshal(servertest.BuildSyncRequest(nil, document).Body)
		servertest.RequireNoError(f, err)
		f.Add(body)
	}
	f.Fuzz(func(t *testing.T, body []byte) { requireReadableAfterSync(t, server, device.BindTest(t), body) })
}

// FuzzSyncedPointFields inserts its values unescaped, so that they can hold any JSON escape sequence.
func FuzzSyncedPointFields(f *testing.F) {
	const template = `{"records": {"measurements": [], "stands": [], "offers": [], "points": [
		{"id": "%s", "name": "%s", "lat": 61, "lon": 25, "createdAt": "%[3]s", "updatedAt": "%[3]s", "deleted": false}]}}`
	server := servertest.Start(f)
	device := server.NewProDevice()
	for _, timestamp := range extremeTimestamps {
		f.Add(`Mäki\u0000\ud800`, timestamp)
	}
	f.Fuzz(func(t *testing.T, name, timestamp string) {
		requireReadableAfterSync(t, server, device.BindTest(t), fmt.Appendf(nil, template, uuid.New(), name, timestamp))
	})
}

func FuzzRegistrationBody(f *testing.F) {
	device := servertest.Start(f).NewProDevice()
	for _, timestamp := range extremeTimestamps {
		f.Add(fmt.Appendf(nil, `{"pointId": "%s", "recordedAt": "%s", "lat": 61, "lon": 25, "gpsAccuracyM": null, "durationS": 20,
			"coverageDeg": 360, "motion": {"version": 1, "cameraHeightM": 1.3, "samples": []}}`, uuid.Nil, timestamp))
	}
	f.Fuzz(func(t *testing.T, body []byte) {
		device, id := device.BindTest(t), uuid.New()

		response := device.Send("PUT", servertest.FormatMeasurementPath(id), body)

		if response.Status == http.StatusOK {
			servertest.AssertEqual(t, "status", device.GetMeasurement(id).Status, api.MeasurementStatusQueued)
		} else {
			response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
		}
	})
}

func FuzzQueryParameters(f *testing.F) {
	device := servertest.Start(f).NewDevice()
	device.WaitForPrices()
	for _, seed := range []string{" mpkh08", "182 403 2 15", "61.86412", "NaN", "\x00"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, value string) {
		for _, prefix := range []string{"/prices?region=", "/compartments?propertyId=", "/compartments?lon=25.19&lat="} {
			requireNoServerError(t, device.BindTest(t).Send("GET", prefix+url.QueryEscape(value), nil))
		}
	})
}

func FuzzUploadHeaders(f *testing.F) {
	device := servertest.Start(f).NewProDevice()
	id := device.RegisterMeasurement()
	f.Add("100", ",filename YS5tcDQ=", "0")
	f.Add("100", ",", "9223372036854775807")
	f.Add("-1", "=", "-1")
	f.Fuzz(func(t *testing.T, length, metadataSuffix, offset string) {
		if strings.ContainsFunc(length+metadataSuffix+offset, unicode.IsControl) {
			t.Skip("net/http sends no control characters in a header")
		}
		device, creation := device.BindTest(t), servertest.BuildUploadRequest(id, 0)
		creation.Header["Upload-Length"] = length
		creation.Header["Upload-Metadata"] += metadataSuffix
		requireNoServerError(t, device.SendRequest(creation))

		chunk := servertest.BuildChunkRequest(device.CreateUpload(id, 100), 0, []byte("chunk"))
		chunk.Header["Upload-Offset"] = offset
		requireNoServerError(t, device.SendRequest(chunk))
	})
}
