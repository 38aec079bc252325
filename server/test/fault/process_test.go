package fault_test

import (
	"testing"

	"hahlo/server/dev/servertest"
	"hahlo/server/internal/api"
)

func TestUploadResumesAfterAPIIsKilled(t *testing.T) {
	t.Parallel()
	server := servertest.Prepare(t)
	server.StartInstance(servertest.RoleWorker)
	process := server.StartProcess(servertest.RoleAPI)
	device := server.NewDevice()
	earlierID := device.CompleteMeasurement().ID
	id, video := device.RegisterMeasurement(), servertest.Script{}.EncodeVideo()
	videoID := device.CreateUpload(id, len(video))
	device.StartStalledChunk(videoID, video[:10])

	process.Kill()
	server.StartInstance(servertest.RoleAPI)

	servertest.AssertEqual(t, "offset", device.GetUploadOffset(videoID), 10)
	device.AppendChunk(videoID, 10, video[10:])
	assertCountedOnce(t, device, earlierID, id)
}

func TestAnalysisRestartsAfterWorkerIsKilled(t *testing.T) {
	t.Parallel()
	server := servertest.Prepare(t, shortLease)
	server.StartInstance(servertest.RoleAPI)
	process := server.StartProcess(servertest.RoleWorker)
	device := server.NewDevice()
	block := servertest.NewFlag(t)
	earlierID := device.CompleteMeasurement().ID
	runningID, waitingID := device.StartBlockedAnalysis(block), device.SubmitMeasurement(servertest.Script{})

	process.Kill()
	block.Clear(t)
	server.StartInstance(servertest.RoleWorker)

	assertCountedOnce(t, device, earlierID, runningID, waitingID)
	servertest.AssertEqual(t, "retryCount", device.GetMeasurement(runningID).RetryCount, 0)
}

func TestAnalysisFailsWhenItsFifthWorkerIsKilled(t *testing.T) {
	t.Parallel()
	server := servertest.Prepare(t, shortLease)
	server.StartInstance(servertest.RoleAPI)
	process := server.StartProcess(servertest.RoleWorker)
	device := server.NewDevice()
	id := device.StartBlockedAnalysis(servertest.NewFlag(t))
	server.ExecuteSQL("UPDATE measurements SET interruption_count = 4")

	process.Kill()
	server.StartInstance(servertest.RoleWorker)

	servertest.AssertEqual(t, "errorCode", *device.WaitForStatus(id, api.MeasurementStatusFailed).ErrorCode, api.ErrorCodeAnalysisFailed)
	servertest.AssertEqual(t, "freeUsed", device.GetUser().FreeUsed, 0)
}

func TestWorkerWithExpiredLeaseCountsNothing(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, "ANALYSIS_LEASE=1h", "WORKER_CONCURRENCY=2", "SHUTDOWN_TIMEOUT=1m")
	device := server.NewDevice()
	block := servertest.NewFlag(t)
	id := device.StartBlockedAnalysis(block)

	server.ExecuteSQL("UPDATE measurements SET lease_expires_at = now() - interval '1 second'")
	servertest.WaitUntil(t, "a second attempt is running", func() bool {
		return server.CountMeasurements("interruption_count = 1 AND step = 'detecting'") == 1
	})
	block.Clear(t)
	server.Instance.Stop()

	server.StartInstance(servertest.RoleAPI)
	assertCountedOnce(t, device, id)
}
