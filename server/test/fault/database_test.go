package fault_test

import (
	"net/http"
	"strings"
	"testing"

	"hahlo/server/dev/servertest"
	"hahlo/server/internal/api"
)

func waitForReadinessStatus(t *testing.T, device *servertest.Device, status int) {
	t.Helper()
	servertest.WaitUntil(t, "/ready answers "+http.StatusText(status), func() bool { return device.Send("GET", "/ready", nil).Status == status })
}

func TestAnalysisThatFinishesDuringDatabaseRestartIsRepeated(t *testing.T) {
	t.Parallel()
	server := servertest.Prepare(t, shortLease)
	proxy := startDatabaseProxy(t, server)
	instance := server.StartInstance(servertest.RoleAPI, servertest.RoleWorker)
	device := server.NewDevice()
	block := servertest.NewFlag(t)
	earlierID := device.CompleteMeasurement().ID
	runningID, waitingID := device.StartBlockedAnalysis(block), device.SubmitMeasurement(servertest.Script{})

	proxy.beginOutage()
	waitForReadinessStatus(t, device, http.StatusServiceUnavailable)
	block.Clear(t)
	servertest.WaitUntil(t, "storing the result has failed", func() bool { return strings.Contains(instance.ReadLog(), "analysis attempt failed") })
	proxy.endOutage()

	waitForReadinessStatus(t, device, http.StatusOK)
	assertCountedOnce(t, device, earlierID, runningID, waitingID)
}

func TestDatabaseOutageDoesNotSignUsersOut(t *testing.T) {
	t.Parallel()
	server := servertest.Prepare(t)
	proxy := startDatabaseProxy(t, server)
	server.StartInstance(servertest.RoleAPI)
	device := server.NewDevice()

	proxy.beginOutage()
	waitForReadinessStatus(t, device, http.StatusServiceUnavailable)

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
