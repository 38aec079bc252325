package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/gorilla/websocket"

	"hahlo/server/dev/servertest"
	"hahlo/server/internal/api"
)

func deleteUser(device *servertest.Device) {
	device.Send("DELETE", "/me", nil).RequireStatus(http.StatusNoContent)
}

func waitForNoUserData(t *testing.T, server *servertest.Server) {
	t.Helper()
	servertest.WaitUntil(t, "no user data is left", func() bool {
		return server.CountRows("users", "measurements", "motion_tracks", "sync_records", "sign_in_codes", "obsolete_files") == 0
	})
	servertest.AssertEqual(t, "files", server.ListFiles(), nil)
}

func TestDeletionEndsTokensBeforeAndAfterPurge(t *testing.T) {
	t.Parallel()
	server := servertest.Prepare(t)
	server.StartInstance(servertest.RoleAPI)
	device := server.NewProDevice()

	deleteUser(device)
	device.SendRequest(servertest.BuildSyncRequest(nil)).RequireError(http.StatusUnauthorized, api.ErrorCodeAccountDeleted)

	server.StartInstance(servertest.RoleWorker)
	waitForNoUserData(t, server)
	device.SendRequest(servertest.BuildSyncRequest(nil)).RequireError(http.StatusUnauthorized, api.ErrorCodeAccountDeleted)
}

func TestDeletionClosesSockets(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewDevice()
	socket := device.OpenSocket()

	deleteUser(device)

	servertest.AssertEqual(t, "close frame", socket.WaitForClose(), websocket.CloseError{Code: 4401, Text: "account_deleted"})
}

func TestDeletionRemovesEveryRowAndFileDuringAnalysis(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	device := server.NewProDevice()
	device.Sync(servertest.BuildPoint("Point", time.Now()), servertest.BuildDocument(device.CompleteMeasurement()))
	device.AppendChunk(device.CreateUpload(device.RegisterMeasurement(), 100), 0, make([]byte, 10))
	device.StartBlockedAnalysis(servertest.NewFlag(t))
	device.RequestCode(*device.GetUser().Email)

	deleteUser(device)

	waitForNoUserData(t, server)
}

func TestAnalysisThatFinishesAfterDeletionStoresNothing(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, "ANALYSIS_LEASE=1h", "SHUTDOWN_TIMEOUT=1m")
	device := server.NewDevice()
	block := servertest.NewFlag(t)
	device.StartBlockedAnalysis(block)
	deleteUser(device)
	waitForNoUserData(t, server)

	block.Clear(t)
	server.Instance.Stop()

	waitForNoUserData(t, server)
}

func TestDeletionLeavesOtherUsersData(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	remaining, deleted := server.NewProDevice(), server.NewProDevice()
	measurement := remaining.CompleteMeasurement()
	files := server.ListFiles()
	deleted.CompleteMeasurement()

	deleteUser(deleted)

	server.WaitForFileCount(len(files))
	servertest.AssertEqual(t, "files", server.ListFiles(), files)
	servertest.AssertEqual(t, "measurement", remaining.GetMeasurement(measurement.ID), measurement)
}

func TestDeletedAddressStartsNewAccount(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewProDevice()
	deleted := device.GetUser()
	deleteUser(device)

	device.SignIn(*deleted.Email)

	if created := device.GetUser(); created.ID == deleted.ID || created.Plan != api.PlanFree {
		t.Errorf("user is %+v, expected a new free one", created)
	}
}

func TestUserMissingFromRestoredBackupIsNotReportedAsDeleted(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	device := server.NewDevice()

	server.ExecuteSQL("DELETE FROM users")

	device.Send("GET", "/me", nil).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}
