package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"hahlo/server/dev/servertest"
	"hahlo/server/internal/api"
)

func buildPanoramaRequest(id uuid.UUID, panorama []byte) servertest.Request {
	header := map[string]string{"Content-Type": "image/jpeg"}
	return servertest.Request{Method: "PUT", Path: servertest.FormatMeasurementPath(id) + "/panorama", Header: header, Body: panorama}
}

// upgradeAfterMeasuring returns a Pro device with a result and panorama that the server has removed.
func upgradeAfterMeasuring(t *testing.T) (device *servertest.Device, document api.Measurement, panorama []byte) {
	device = servertest.Start(t).NewDevice()
	document = servertest.BuildDocument(device.CompleteMeasurement())
	panorama = device.Send("GET", servertest.FormatMeasurementPath(document.ID)+"/panorama", nil).Body
	acknowledgeMeasurement(device, document.ID).RequireStatus(http.StatusNoContent)
	device.SignIn(email)
	device.SubscribeUntil(time.Now().Add(time.Hour))
	return device, document, panorama
}

func TestUpgradeBacksUpEarlierResult(t *testing.T) {
	t.Parallel()
	device, document, _ := upgradeAfterMeasuring(t)

	device.Sync(document)

	servertest.AssertEqual(t, "measurements", device.AddDevice().Sync().Records.Measurements, []api.Measurement{document})
	servertest.AssertEqual(t, "freeUsed", device.GetUser().FreeUsed, 1)
}

func TestUpgradeBacksUpEarlierPanorama(t *testing.T) {
	t.Parallel()
	device, document, panorama := upgradeAfterMeasuring(t)
	servertest.AssertEqual(t, "missingPanoramaIds", device.Sync(document).MissingPanoramaIds, []uuid.UUID{document.ID})

	device.SendRequest(buildPanoramaRequest(document.ID, panorama)).RequireStatus(http.StatusNoContent)

	path := servertest.FormatMeasurementPath(document.ID)
	servertest.AssertEqual(t, "panorama", device.Send("GET", path+"/panorama", nil).Body, panorama)
	device.Send("GET", path+"/thumbnail", nil).RequireStatus(http.StatusOK)
	servertest.AssertEqual(t, "missingPanoramaIds", device.Sync(document).MissingPanoramaIds, []uuid.UUID{})
}

func TestTruncatedPanoramaIsRefused(t *testing.T) {
	t.Parallel()
	device, document, panorama := upgradeAfterMeasuring(t)
	device.Sync(document)

	response := device.SendRequest(buildPanoramaRequest(document.ID, panorama[:len(panorama)-40]))

	response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestDeviceCannotOverwriteStatusOrResult(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewProDevice()
	expected := servertest.BuildDocument(device.CompleteMeasurement())
	withOtherResult, withOtherStatus := expected, expected
	withOtherResult.Result = new(*expected.Result)
	withOtherResult.Result.VolumeM3Ha = 999
	withOtherStatus.Status, withOtherStatus.ErrorCode = api.MeasurementStatusFailed, new(api.ErrorCodeTooDark)

	for _, sent := range []api.Measurement{withOtherStatus, withOtherResult} {
		servertest.AssertEqual(t, "measurements", device.Sync(sent).Records.Measurements, []api.Measurement{expected})
	}
}

func TestCorrectionSyncsBesideOriginalResult(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewProDevice()
	document := servertest.BuildDocument(device.CompleteMeasurement())
	document.Correction = &api.Correction{Trees: []api.TreeObservation{}, MeanHeightM: new(21.5)}
	document.CorrectedResult = new(*document.Result)
	document.CorrectedResult.MeanHeightM = 21.5

	device.Sync(document)

	servertest.AssertEqual(t, "measurements", device.AddDevice().Sync().Records.Measurements, []api.Measurement{document})
}

func TestFinishedAnalysisIsDeliveredWithUnchangedUpdatedAt(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewProDevice()
	document := servertest.BuildDocument(device.GetMeasurement(device.RegisterMeasurement()))
	device.Sync(document)

	device.UploadVideo(document.ID, servertest.Script{}.EncodeVideo())
	done := device.WaitForStatus(document.ID, api.MeasurementStatusDone)

	document.Status, document.Result, document.VideoRemoteID = done.Status, done.Result, done.VideoRemoteID
	servertest.AssertEqual(t, "measurements", device.Sync().Records.Measurements, []api.Measurement{document})
}

func TestSyncedTombstoneRemovesResultAndFiles(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	device := server.NewProDevice()
	document := servertest.BuildDocument(device.CompleteMeasurement())
	document.Deleted = true

	response := device.Sync(document)

	servertest.AssertEqual(t, "result", response.Records.Measurements[0].Result, nil)
	server.WaitForFileCount(0)
}

func TestLosingTombstoneRemovesNothing(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewProDevice()
	done := device.CompleteMeasurement()
	document := servertest.BuildDocument(done)
	device.Sync(document)

	document.Deleted, document.UpdatedAt = true, document.UpdatedAt.Add(-time.Minute)
	device.Sync(document)

	servertest.AssertEqual(t, "state", device.GetMeasurement(done.ID), done)
}

func TestStaleDeviceDoesNotRestoreDeletedMeasurement(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewProDevice()
	document := servertest.BuildDocument(device.CompleteMeasurement())
	path := servertest.FormatMeasurementPath(document.ID)
	device.Sync(document)
	device.Send("DELETE", path, nil).RequireStatus(http.StatusNoContent)

	response := device.AddDevice().Sync(document)

	servertest.AssertEqual(t, "deleted", response.Records.Measurements[0].Deleted, true)
	device.Send("PUT", path, servertest.BuildMeasurementInput(time.Now())).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}
