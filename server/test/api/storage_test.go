package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"hahlo/server/dev/servertest"
	"hahlo/server/internal/api"
)

func acknowledgeMeasurement(device *servertest.Device, id uuid.UUID) servertest.Response {
	return device.Send("PUT", servertest.FormatMeasurementPath(id)+"/acknowledgement", nil)
}

func TestFreeUsersVideoIsRemovedWhenAnalysisIsDone(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	device := server.NewDevice()

	path := servertest.FormatMeasurementPath(device.CompleteMeasurement().ID)

	server.WaitForFileCount(2)
	device.Send("GET", path+"/panorama", nil).RequireStatus(http.StatusOK)
	device.Send("GET", path+"/thumbnail", nil).RequireStatus(http.StatusOK)
	device.Send("GET", path+"/video", nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestFreeUsersVideoIsRemovedWhenAnalysisFails(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	server.NewDevice().SubmitMeasurement(servertest.Script{UnusableCode: api.ErrorCodeNoTrees})

	server.WaitForFileCount(0)
}

func TestAcknowledgementRemovesFreeUsersResultPanoramaAndPosition(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	device := server.NewDevice()
	id := device.CompleteMeasurement().ID

	acknowledgeMeasurement(device, id).RequireStatus(http.StatusNoContent)

	server.WaitForFileCount(0)
	servertest.AssertEqual(t, "state", device.GetMeasurement(id), api.MeasurementState{ID: id, Status: api.MeasurementStatusDone, Counted: true})
	servertest.AssertEqual(t, "rows", server.CountRows("motion_tracks")+server.CountMeasurements("lat IS NOT NULL"), 0)
}

func TestAcknowledgementBeforeResultIsRefused(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewDevice()

	acknowledgeMeasurement(device, device.RegisterMeasurement()).RequireError(http.StatusConflict, api.ErrorCodeConflict)
}

func TestProBackupStaysReadableAfterLapse(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewProDevice()
	measurement := device.CompleteMeasurement()

	device.SubscribeUntil(time.Now().Add(-time.Second))
	acknowledgeMeasurement(device, measurement.ID).RequireStatus(http.StatusNoContent)

	servertest.AssertEqual(t, "state", device.GetMeasurement(measurement.ID), measurement)
	for _, file := range []string{"/panorama", "/thumbnail", "/video"} {
		device.Send("GET", servertest.FormatMeasurementPath(measurement.ID)+file, nil).RequireStatus(http.StatusOK)
	}
}

func TestVideoSupportsRangeRequests(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewProDevice()
	path := servertest.FormatMeasurementPath(device.CompleteMeasurement().ID) + "/video"

	response := device.SendRequest(servertest.Request{Method: "GET", Path: path, Header: map[string]string{"Range": "bytes=2-9"}})

	servertest.AssertEqual(t, "body", response.RequireStatus(http.StatusPartialContent).Body, servertest.Script{}.EncodeVideo()[2:10])
}

func TestDeletingMeasurementRemovesItsRowsAndFiles(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	device := server.NewProDevice()

	device.Send("DELETE", servertest.FormatMeasurementPath(device.CompleteMeasurement().ID), nil).RequireStatus(http.StatusNoContent)

	server.WaitForFileCount(0)
	servertest.AssertEqual(t, "rows", server.CountRows("measurements", "motion_tracks"), 0)
}
