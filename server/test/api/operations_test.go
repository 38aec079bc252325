package api_test

import (
	"encoding/json"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/gorilla/websocket"

	"hahlo/server/dev/providerfake"
	"hahlo/server/dev/servertest"
	"hahlo/server/internal/api"
)

func TestMissingVideoDirectoryFailsReadinessButNotHealth(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	client := server.NewClient()
	client.Send("GET", "/ready", nil).RequireStatus(http.StatusOK)

	servertest.RequireNoError(t, os.Remove(filepath.Join(server.Environment["DATA_DIRECTORY"], "videos")))

	client.Send("GET", "/ready", nil).RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	client.Send("GET", "/health", nil).RequireStatus(http.StatusOK)
}

func TestMetricsCountRequestsByRoutePattern(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	device := server.NewDevice()

	device.RegisterMeasurement()
	device.RegisterMeasurement()

	series := `hahlo_http_request_duration_seconds_count{route="PUT /measurements/:id",status="200"}`
	servertest.AssertEqual(t, series, server.Instance.ReadMetric(series), 2)
}

func TestMetricsShowUnfinishedJobs(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	server.NewDevice().StartBlockedAnalysis(servertest.NewFlag(t))

	servertest.AssertEqual(t, "hahlo_analysis_jobs", server.Instance.ReadMetric("hahlo_analysis_jobs"), 1)
}

func TestMetricsAreNotOnPublicListener(t *testing.T) {
	t.Parallel()
	servertest.Start(t).NewDevice().Send("GET", "/metrics", nil).RequireStatus(http.StatusNotFound)
}

func TestLogsHoldNoTokenCodeAddressOrPosition(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	device := server.NewClient()
	code := device.RequestCode(email)
	device.Token = servertest.DecodeBody[api.Session](device.VerifyCode(email, code)).Token
	device.Send("POST", "/auth/code", map[string]any{"email": email, "locale": email})
	device.Send("GET", "/compartments?lat=61.8451&lon=24.2873", nil)
	device.OpenSocket()
	device.CompleteMeasurement()
	createDeviceFrom(device, "192.0.2.1")
	server.Instance.Stop()

	for line := range strings.Lines(server.Instance.ReadLog()) {
		var fields map[string]json.RawMessage
		servertest.RequireNoError(t, json.Unmarshal([]byte(line), &fields))
		delete(fields, "time")
		for name, value := range fields {
			for _, private := range []string{device.Token, code, email, "192.0.2.1", "61.8451"} {
				if strings.Contains(string(value), private) {
					t.Errorf("%s contains %q: %s", name, private, line)
				}
			}
		}
	}
}

func TestServingAnExpiredPropertyIsLogged(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	device, path := server.NewDevice(), "/compartments?propertyId="+providerfake.SmallPropertyID
	device.Send("GET", path, nil).RequireStatus(http.StatusOK)
	server.ExecuteSQL("UPDATE cached_properties SET fetched_at = now() - interval '30 days'")
	server.Environment["LAND_SURVEY_URL"] += "/moved"
	instance := server.StartInstance(servertest.RoleAPI)

	device.Send("GET", path, nil).RequireStatus(http.StatusOK)

	if log := instance.ReadLog(); !strings.Contains(log, `"msg":"serving an expired property"`) {
		t.Errorf("the log has no warning: %s", log)
	}
}

func TestShutdownLetsRunningUploadFinish(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, "SHUTDOWN_TIMEOUT=1m")
	device := server.NewDevice()
	endRequest := device.StartStalledChunk(device.CreateUpload(device.RegisterMeasurement(), 100), make([]byte, 10))

	go server.Instance.Stop()
	servertest.WaitUntil(t, "the listener is closed", func() bool {
		_, err := device.TryRequest(servertest.Request{Method: "GET", Path: "/health"})
		return err != nil
	})

	servertest.AssertEqual(t, "status", endRequest(), http.StatusNoContent)
}

func TestShutdownClosesSockets(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	socket := server.NewDevice().OpenSocket()

	server.Instance.Stop()

	servertest.AssertEqual(t, "close code", socket.WaitForClose().Code, websocket.CloseGoingAway)
}

func TestShutdownRequeuesUnfinishedAnalysis(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, "ANALYSIS_LEASE=1h")
	device := server.NewDevice()
	block := servertest.NewFlag(t)
	id := device.StartBlockedAnalysis(block)

	server.Instance.Stop()
	block.Clear(t)
	server.StartInstance(servertest.RoleAPI, servertest.RoleWorker)

	servertest.AssertEqual(t, "retryCount", device.WaitForStatus(id, api.MeasurementStatusDone).RetryCount, 0)
}
