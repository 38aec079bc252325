package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"hahlo/server/dev/servertest"
	"hahlo/server/internal/account"
	"hahlo/server/internal/api"
)

func newDeviceWithoutQuota(t *testing.T) *servertest.Device {
	server := servertest.Start(t)
	device := server.NewDevice()
	server.ExecuteSQL("UPDATE users SET free_used = ?", account.FreeLimit-1)
	device.CompleteMeasurement()
	return device
}

func registerRecording(device *servertest.Device, recordedAt time.Time) servertest.Response {
	return device.Send("PUT", servertest.FormatMeasurementPath(uuid.New()), servertest.BuildMeasurementInput(recordedAt))
}

func TestMeasurementCountsOnlyWhenDone(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewDevice()
	block := servertest.NewFlag(t)
	id := device.StartBlockedAnalysis(block)
	servertest.AssertEqual(t, "freeUsed while analysing", device.GetUser().FreeUsed, 0)

	block.Clear(t)

	servertest.AssertEqual(t, "counted", device.WaitForStatus(id, api.MeasurementStatusDone).Counted, true)
	servertest.AssertEqual(t, "freeUsed", device.GetUser().FreeUsed, 1)
}

func TestTwoAnalysesThatFinishTogetherCountTwice(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, "WORKER_CONCURRENCY=2")
	device := server.NewDevice()
	block := servertest.NewFlag(t)
	firstID, secondID := device.StartBlockedAnalysis(block), device.StartBlockedAnalysis(block)

	// Holding the user's row makes both final transactions start before either can commit.
	tx := server.DB.Begin()
	servertest.RequireNoError(t, tx.Exec("SELECT FROM users FOR UPDATE").Error)
	block.Clear(t)
	servertest.WaitUntil(t, "both transactions wait for the row", func() bool {
		return server.CountRows("(SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock') AS waiting") >= 2
	})
	servertest.RequireNoError(t, tx.Commit().Error)

	device.WaitForStatus(firstID, api.MeasurementStatusDone)
	device.WaitForStatus(secondID, api.MeasurementStatusDone)
	servertest.AssertEqual(t, "freeUsed", device.GetUser().FreeUsed, 2)
}

func TestDeletingMeasurementRefundsNothing(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewDevice()

	device.Send("DELETE", servertest.FormatMeasurementPath(device.CompleteMeasurement().ID), nil).RequireStatus(http.StatusNoContent)

	servertest.AssertEqual(t, "freeUsed", device.GetUser().FreeUsed, 1)
}

func TestRecordingMadeAfterQuotaEndedIsRefused(t *testing.T) {
	t.Parallel()
	device := newDeviceWithoutQuota(t)

	registerRecording(device, time.Now()).RequireError(http.StatusPaymentRequired, api.ErrorCodeQuotaExceeded)
}

func TestTwentyRecordingsMadeBeforeQuotaEndedAreAccepted(t *testing.T) {
	t.Parallel()
	device := newDeviceWithoutQuota(t)
	recordedAt := time.Now().Add(-time.Hour)

	for range 20 {
		registerRecording(device, recordedAt).RequireStatus(http.StatusOK)
	}

	registerRecording(device, recordedAt).RequireError(http.StatusPaymentRequired, api.ErrorCodeQuotaExceeded)
}

func TestManualRetryNeedsQuota(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	device := server.NewDevice()
	id := device.SubmitMeasurement(servertest.Script{UnusableCode: api.ErrorCodeTooDark})
	device.WaitForStatus(id, api.MeasurementStatusFailed)
	server.ExecuteSQL("UPDATE users SET free_used = ?, grace_used = ?", account.FreeLimit, account.GraceLimit)

	retryMeasurement(device, id).RequireError(http.StatusPaymentRequired, api.ErrorCodeQuotaExceeded)
}

func TestProRemovesLimit(t *testing.T) {
	t.Parallel()
	device := newDeviceWithoutQuota(t)

	device.SubscribeUntil(time.Now().Add(time.Hour))

	servertest.AssertEqual(t, "counted", device.CompleteMeasurement().Counted, false)
}

func TestRejectedReceiptGrantsNothing(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewDevice()

	device.Send("PUT", "/me/subscription", api.Receipt{Receipt: "pro"}).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidReceipt)

	servertest.AssertEqual(t, "plan", device.GetUser().Plan, api.PlanFree)
}

func TestUserUpdateChangesOnlyLanguage(t *testing.T) {
	t.Parallel()
	device := newDeviceWithoutQuota(t)
	expected := device.GetUser()
	expected.Locale = api.LocaleEn

	device.Send("PATCH", "/me", map[string]any{"locale": "en", "plan": "pro", "freeUsed": 0}).RequireStatus(http.StatusOK)

	servertest.AssertEqual(t, "user", device.GetUser(), expected)
}
