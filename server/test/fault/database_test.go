//go:build unix

package fault_test

import (
	"net/http"
	"os"
	"strings"
	"testing"
	"time"

	"hahlo/server/dev/servertest"
	"hahlo/server/internal/api"
)

func waitUntilReady(t *testing.T, device *servertest.Device) {
	t.Helper()
	servertest.WaitUntil(t, "the API is ready", func() bool { return device.Send("GET", "/ready", nil).Status == http.StatusOK })
}

func TestAnalysisThatFinishesDuringDatabaseRestartIsRepeated(t *testing.T) {
	t.Parallel()
	for name, shutdownSignal := range map[string]os.Signal{"shutdown": fastShutdown, "crash": immediateShutdown} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			cluster := createCluster(t)
			server := servertest.Start(t, "DATABASE_URL="+cluster.url, shortLease)
			device := server.NewDevice()
			block := servertest.NewFlag(t)
			earlierID := device.CompleteMeasurement().ID
			runningID, waitingID := device.StartBlockedAnalysis(block), device.SubmitMeasurement(servertest.Script{})

			cluster.stop(shutdownSignal)
			block.Clear(t)
			servertest.WaitUntil(t, "storing the result has failed", func() bool {
				return strings.Contains(server.Instance.ReadLog(), "analysis attempt failed")
			})
			cluster.start()

			waitUntilReady(t, device)
			assertCountedOnce(t, device, earlierID, runningID, waitingID)
		})
	}
}

func TestUploadThatFinishesDuringDatabaseRestartIsAnalyzed(t *testing.T) {
	t.Parallel()
	cluster := createCluster(t)
	server := servertest.Prepare(t, "DATABASE_URL="+cluster.url)
	server.StartInstance(servertest.RoleAPI)
	device := server.NewDevice()
	id, video := device.RegisterMeasurement(), servertest.Script{}.EncodeVideo()
	endRequest := device.StartStalledChunk(device.CreateUpload(id, len(video)), video)

	cluster.stop(immediateShutdown)
	servertest.AssertEqual(t, "status of the last chunk", endRequest(), http.StatusInternalServerError)
	cluster.start()
	server.StartInstance(servertest.RoleWorker)

	waitUntilReady(t, device)
	assertCountedOnce(t, device, id)
}

func TestSyncedRecordIsKeptAfterDatabaseCrash(t *testing.T) {
	t.Parallel()
	cluster := createCluster(t)
	device := servertest.Start(t, "DATABASE_URL="+cluster.url).NewProDevice()
	point := servertest.BuildPoint("Point", time.Now())
	device.Sync(point)

	cluster.stop(immediateShutdown)
	cluster.start()

	waitUntilReady(t, device)
	servertest.AssertEqual(t, "points", device.AddDevice().Sync().Records.Points, []api.MeasurementPoint{point})
}

func TestDatabaseOutageDoesNotSignUsersOut(t *testing.T) {
	t.Parallel()
	cluster := createCluster(t)
	device := servertest.Start(t, "DATABASE_URL="+cluster.url).NewDevice()

	cluster.stop(fastShutdown)

	device.Send("GET", "/ready", nil).RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	device.Send("GET", "/me", nil).RequireError(http.StatusInternalServerError, api.ErrorCodeInternalError)
}

func TestUploadWhoseCompletionWasNotStoredIsAnalyzed(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	device := server.NewDevice()
	id, video := device.RegisterMeasurement(), servertest.Script{}.EncodeVideo()
	videoID := device.CreateUpload(id, len(video))

	server.ExecuteSQL("ALTER TABLE measurements ADD CONSTRAINT fault CHECK (job_id IS NULL)")
	device.SendRequest(servertest.BuildChunkRequest(videoID, 0, video)).RequireError(http.StatusInternalServerError, api.ErrorCodeInternalError)
	server.ExecuteSQL("ALTER TABLE measurements DROP CONSTRAINT fault")

	assertCountedOnce(t, device, id)
}
