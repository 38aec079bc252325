package api_test

import (
	"bytes"
	"math/rand/v2"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"

	"hahlo/server/dev/servertest"
	"hahlo/server/internal/api"
	"hahlo/server/internal/upload"
)

func TestUploadResumesFromReportedOffset(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewProDevice()
	id, video := device.RegisterMeasurement(), servertest.Script{}.EncodeVideo()
	device.AppendChunk(device.CreateUpload(id, len(video)), 0, video[:10])

	path := servertest.FormatMeasurementPath(id)
	state := servertest.DecodeBody[api.MeasurementState](device.Send("PUT", path, servertest.BuildMeasurementInput(time.Now())))
	offset := device.GetUploadOffset(*state.VideoRemoteID)
	device.AppendChunk(*state.VideoRemoteID, offset, video[offset:])

	device.WaitForStatus(id, api.MeasurementStatusDone)
	servertest.AssertEqual(t, "offset", offset, 10)
	servertest.AssertEqual(t, "video", device.Send("GET", path+"/video", nil).Body, video)
}

func TestLargeVideoIsStoredUnchangedWithAnyChunkSize(t *testing.T) {
	t.Parallel()
	const mebibyte = 1 << 20
	device := servertest.Start(t).NewProDevice()
	video := make([]byte, 12*mebibyte)
	_, _ = rand.NewChaCha8([32]byte{}).Read(video)

	for _, chunkBytes := range []int{mebibyte, 5*mebibyte + 1, len(video)} {
		id := device.RegisterMeasurement()
		videoID := device.CreateUpload(id, len(video))
		for chunk := range slices.Chunk(video, chunkBytes) {
			device.AppendChunk(videoID, device.GetUploadOffset(videoID), chunk)
		}

		if !bytes.Equal(device.Send("GET", servertest.FormatMeasurementPath(id)+"/video", nil).Body, video) {
			t.Errorf("the video differs after an upload in chunks of %d bytes", chunkBytes)
		}
	}
}

func TestStalledChunkIsInterruptedWithRetryableStatus(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewDevice()
	videoID := device.CreateUpload(device.RegisterMeasurement(), 100)
	endStalledRequest := device.StartStalledChunk(videoID, make([]byte, 10))

	servertest.AssertEqual(t, "offset", device.GetUploadOffset(videoID), 10)

	servertest.AssertEqual(t, "status of the stalled request", endStalledRequest(), http.StatusConflict)
}

func TestLastChunkSucceedsWhenAnalysisFinishesBeforeItsRequest(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewDevice()
	id, video := device.RegisterMeasurement(), servertest.Script{}.EncodeVideo()
	endRequest := device.StartStalledChunk(device.CreateUpload(id, len(video)), video)

	device.WaitForStatus(id, api.MeasurementStatusDone)

	servertest.AssertEqual(t, "status", endRequest(), http.StatusNoContent)
}

func TestConnectionIsNotReusedAfterChunk(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewDevice()
	videoID := device.CreateUpload(device.RegisterMeasurement(), 100)

	response := device.SendRequest(servertest.BuildChunkRequest(videoID, 0, make([]byte, 10)))

	servertest.AssertEqual(t, "IsConnectionClosed", response.IsConnectionClosed, true)
}

func TestChunkAtWrongOffsetIsConflict(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewDevice()
	videoID := device.CreateUpload(device.RegisterMeasurement(), 100)

	response := device.SendRequest(servertest.BuildChunkRequest(videoID, 50, make([]byte, 10)))

	response.RequireError(http.StatusConflict, api.ErrorCodeConflict)
}

func TestChunkBeyondDeclaredLengthIsRefused(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewDevice()
	videoID := device.CreateUpload(device.RegisterMeasurement(), 100)

	response := device.SendRequest(servertest.BuildChunkRequest(videoID, 0, make([]byte, 101)))

	response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	servertest.AssertEqual(t, "offset", device.GetUploadOffset(videoID), 0)
}

func TestInvalidUploadIsRefusedBeforeAnyFileExists(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	device := server.NewDevice()
	id := device.RegisterMeasurement()
	withoutMetadata, withDeferredLength := servertest.BuildUploadRequest(id, 100), servertest.BuildUploadRequest(id, 100)
	delete(withoutMetadata.Header, "Upload-Metadata")
	delete(withDeferredLength.Header, "Upload-Length")
	withDeferredLength.Header["Upload-Defer-Length"] = "1"

	device.SendRequest(servertest.BuildUploadRequest(id, upload.MaxVideoBytes+1)).RequireError(413, api.ErrorCodeVideoTooLarge)
	device.SendRequest(servertest.BuildUploadRequest(id, 0)).RequireError(400, api.ErrorCodeVideoUnreadable)
	device.SendRequest(servertest.BuildUploadRequest(uuid.New(), 100)).RequireError(404, api.ErrorCodeNotFound)
	device.SendRequest(withoutMetadata).RequireError(400, api.ErrorCodeInvalidRequest)
	device.SendRequest(withDeferredLength).RequireError(400, api.ErrorCodeInvalidRequest)

	servertest.AssertEqual(t, "files", server.ListFiles(), nil)
}

func TestNewUploadReplacesPartialOne(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	device := server.NewDevice()
	id := device.RegisterMeasurement()
	device.AppendChunk(device.CreateUpload(id, 100), 0, make([]byte, 10))

	path := server.GetVideoPath(device.CreateUpload(id, 100))

	server.WaitForFileCount(2)
	servertest.AssertEqual(t, "files", server.ListFiles(), []string{path, path + ".info"})
}

func TestUploadIsRemovedOnlyWhenAbandonedForAWeek(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	device := server.NewDevice()
	abandonedID, recentID := device.RegisterMeasurement(), device.RegisterMeasurement()
	device.CreateUpload(abandonedID, 100)

	server.ExecuteSQL("UPDATE measurements SET updated_at = now() - interval '6 days'")
	server.ExecuteSQL("UPDATE measurements SET updated_at = now() - interval '8 days' WHERE client_id = ?", abandonedID)

	server.WaitForFileCount(0)
	device.Send("GET", servertest.FormatMeasurementPath(abandonedID), nil).RequireStatus(http.StatusNotFound)
	device.Send("GET", servertest.FormatMeasurementPath(recentID), nil).RequireStatus(http.StatusOK)
}
