package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"

	"hahlo/server/dev/servertest"
	"hahlo/server/internal/api"
)

const immediateRetries = "ANALYSIS_RETRY_DELAYS=0s,0s,0s,0s,0s"

func retryMeasurement(device *servertest.Device, id uuid.UUID) servertest.Response {
	return device.Send("POST", servertest.FormatMeasurementPath(id)+"/retry", nil)
}

func TestResultIsPricedAndNamesItsMeasurement(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewDevice()
	device.WaitForPrices()

	state := device.CompleteMeasurement()

	prices := servertest.DecodeBody[api.PriceSet](device.Send("GET", "/prices", nil))
	servertest.AssertEqual(t, "measurementId", state.Result.MeasurementID, &state.ID)
	servertest.AssertEqual(t, "priceDate", state.Result.PriceDate, &prices.Date)
}

func TestUnusableRecordingFailsWithoutRetryOrCount(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t, immediateRetries).NewDevice()

	id := device.SubmitMeasurement(servertest.Script{UnusableCode: api.ErrorCodeTooDark})

	expected := api.MeasurementState{ID: id, Status: api.MeasurementStatusFailed, ErrorCode: new(api.ErrorCodeTooDark)}
	servertest.AssertEqual(t, "state", device.WaitForStatus(id, api.MeasurementStatusFailed), expected)
	servertest.AssertEqual(t, "freeUsed", device.GetUser().FreeUsed, 0)
}

func TestRetriesFollowSchedule(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	connection, err := asynq.ParseRedisURI(server.Environment["REDIS_URL"])
	servertest.RequireNoError(t, err)
	inspector, queue := asynq.NewInspector(connection), server.Environment["REDIS_PREFIX"]+"-analysis"
	defer inspector.Close()

	server.NewDevice().SubmitMeasurement(servertest.Script{FailWhile: servertest.NewFlag(t)})

	var delayMinutes []float64
	for range 5 {
		var tasks []*asynq.TaskInfo
		servertest.WaitUntil(t, "a retry is scheduled", func() bool {
			tasks, _ = inspector.ListRetryTasks(queue)
			return len(tasks) > 0
		})
		delayMinutes = append(delayMinutes, tasks[0].NextProcessAt.Sub(tasks[0].LastFailedAt).Round(time.Minute).Minutes())
		servertest.RequireNoError(t, inspector.RunTask(queue, tasks[0].ID))
	}
	servertest.AssertEqual(t, "delays in minutes", delayMinutes, []float64{1, 5, 30, 30, 30})
}

func TestAnalysisSucceedsOnRetry(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t, "ANALYSIS_RETRY_DELAYS=1s,1s,5s,5s,5s").NewDevice()
	failure := servertest.NewFlag(t)
	id := device.SubmitMeasurement(servertest.Script{FailWhile: failure})
	servertest.WaitUntil(t, "an attempt has failed", func() bool { return device.GetMeasurement(id).RetryCount > 0 })

	failure.Clear(t)

	device.WaitForStatus(id, api.MeasurementStatusDone)
	servertest.AssertEqual(t, "freeUsed", device.GetUser().FreeUsed, 1)
}

func TestAnalysisFailsAfterFiveRetries(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, immediateRetries)
	device := server.NewDevice()

	id := device.SubmitMeasurement(servertest.Script{FailWhile: servertest.NewFlag(t)})

	expected := api.MeasurementState{ID: id, Status: api.MeasurementStatusFailed, ErrorCode: new(api.ErrorCodeAnalysisFailed), RetryCount: 5}
	servertest.AssertEqual(t, "state", device.WaitForStatus(id, api.MeasurementStatusFailed), expected)
	servertest.AssertEqual(t, "attempt count", server.Instance.ReadMetric(`hahlo_analysis_duration_seconds_count{outcome="error"}`), 6)
}

func TestManualRetryUsesProUsersStoredVideo(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t, immediateRetries).NewProDevice()
	failure := servertest.NewFlag(t)
	id := device.SubmitMeasurement(servertest.Script{FailWhile: failure})
	device.WaitForStatus(id, api.MeasurementStatusFailed)
	failure.Clear(t)

	retryMeasurement(device, id).RequireStatus(http.StatusOK)

	servertest.AssertEqual(t, "retryCount", device.WaitForStatus(id, api.MeasurementStatusDone).RetryCount, 0)
}

func TestManualRetryAsksFreeUserForVideoAgain(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewDevice()
	id := device.SubmitMeasurement(servertest.Script{UnusableCode: api.ErrorCodeVideoUnreadable})
	device.WaitForStatus(id, api.MeasurementStatusFailed)

	state := servertest.DecodeBody[api.MeasurementState](retryMeasurement(device, id))
	device.UploadVideo(id, servertest.Script{}.EncodeVideo())

	servertest.AssertEqual(t, "state", state, api.MeasurementState{ID: id, Status: api.MeasurementStatusQueued})
	device.WaitForStatus(id, api.MeasurementStatusDone)
}

func TestManualRetryLeavesDoneMeasurementUnchanged(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewProDevice()
	done := device.CompleteMeasurement()

	servertest.AssertEqual(t, "state", servertest.DecodeBody[api.MeasurementState](retryMeasurement(device, done.ID)), done)
}

func TestDeletingMeasurementCancelsItsAnalysis(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t, "ANALYSIS_LEASE=5s").NewDevice()
	id := device.StartBlockedAnalysis(servertest.NewFlag(t))

	device.Send("DELETE", servertest.FormatMeasurementPath(id), nil).RequireStatus(http.StatusNoContent)

	// The only worker slot must become free, although the flag stays set.
	device.CompleteMeasurement()
	servertest.AssertEqual(t, "freeUsed", device.GetUser().FreeUsed, 1)
}
