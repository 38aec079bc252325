package fault_test

import (
	"net/http"
	"testing"
	"time"

	"hahlo/server/dev/servertest"
	"hahlo/server/internal/api"
)

func TestMeasurementSentTwiceCountsOnce(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewDevice()
	block := servertest.NewFlag(t)
	id := device.StartBlockedAnalysis(block)
	path := servertest.FormatMeasurementPath(id)
	sendAgain := func() {
		device.Send("PUT", path, servertest.BuildMeasurementInput(time.Now())).RequireStatus(http.StatusOK)
		device.SendRequest(servertest.BuildUploadRequest(id, 100)).RequireError(http.StatusConflict, api.ErrorCodeConflict)
	}

	sendAgain()
	block.Clear(t)
	device.WaitForStatus(id, api.MeasurementStatusDone)
	sendAgain()
	device.Send("PUT", path+"/acknowledgement", nil).RequireStatus(http.StatusNoContent)
	sendAgain()

	servertest.AssertEqual(t, "freeUsed", device.GetUser().FreeUsed, 1)
}

func TestLastChunkRepeatedAfterLostResponseCountsOnce(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, "WORKER_CONCURRENCY=2")
	device := server.NewDevice()
	script := servertest.Script{BlockWhile: servertest.NewFlag(t)}
	id, video := device.RegisterMeasurement(), script.EncodeVideo()
	videoID := device.CreateUpload(id, len(video))
	device.AppendChunk(videoID, 0, video)

	device.SendRequest(servertest.BuildChunkRequest(videoID, 0, video)).RequireError(http.StatusConflict, api.ErrorCodeConflict)
	device.AppendChunk(videoID, device.GetUploadOffset(videoID), []byte{})
	script.BlockWhile.Clear(t)

	assertCountedOnce(t, device, id)
	servertest.AssertEqual(t, "analysis count", server.Instance.ReadMetric(`hahlo_analysis_duration_seconds_count{outcome="done"}`), 1)
}

func TestChunkSentTwiceAtOnceIsStoredOnce(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewProDevice()
	id, video := device.RegisterMeasurement(), servertest.Script{}.EncodeVideo()
	videoID := device.CreateUpload(id, len(video))
	device.StartStalledChunk(videoID, video[:10])

	device.SendRequest(servertest.BuildChunkRequest(videoID, 0, video)).RequireError(http.StatusConflict, api.ErrorCodeConflict)
	offset := device.GetUploadOffset(videoID)
	device.AppendChunk(videoID, offset, video[offset:])

	device.WaitForStatus(id, api.MeasurementStatusDone)
	servertest.AssertEqual(t, "video", device.Send("GET", servertest.FormatMeasurementPath(id)+"/video", nil).Body, video)
}
