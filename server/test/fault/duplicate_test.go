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
