package api_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"

	"hahlo/server/dev/servertest"
	"hahlo/server/internal/api"
)

func TestEveryRejectionHasErrorCode(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewProDevice()
	path := servertest.FormatMeasurementPath(uuid.New())
	standWithNullByte := api.Stand{ID: "group:\x00", PointIds: []uuid.UUID{}, LogShares: []api.LogShare{}}

	device.Send("GET", "/unknown", nil).RequireError(404, api.ErrorCodeNotFound)
	device.Send("POST", "/me", nil).RequireError(405, api.ErrorCodeMethodNotAllowed)
	device.Send("GET", "/measurements/1", nil).RequireError(400, api.ErrorCodeInvalidRequest)
	device.Send("PATCH", "/videos/name.info", nil).RequireError(400, api.ErrorCodeInvalidRequest)
	device.Send("GET", "/events", nil).RequireError(400, api.ErrorCodeInvalidRequest)
	device.Send("PUT", path, nil).RequireError(400, api.ErrorCodeInvalidRequest)
	device.Send("PUT", path, []byte("{")).RequireError(400, api.ErrorCodeInvalidRequest)
	device.Send("POST", "/auth/code", make([]byte, 5000)).RequireError(413, api.ErrorCodeRequestTooLarge)
	device.Send("POST", "/auth/code", api.CodeRequest{Email: "aino"}).RequireError(400, api.ErrorCodeInvalidEmail)
	device.SendRequest(servertest.BuildSyncRequest(new("yesterday"))).RequireError(400, api.ErrorCodeInvalidRequest)
	device.SendRequest(servertest.BuildSyncRequest(nil, standWithNullByte)).RequireError(400, api.ErrorCodeInvalidRequest)
}

func TestValidationErrorNamesField(t *testing.T) {
	t.Parallel()
	input := servertest.BuildMeasurementInput(time.Now())
	input.Lat = 91

	response := servertest.Start(t).NewDevice().Send("PUT", servertest.FormatMeasurementPath(uuid.New()), input)

	if body := response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest); !strings.Contains(body.Message, "/lat") {
		t.Errorf("message does not name lat: %s", body.Message)
	}
}

func TestInternalErrorIsLoggedButNotSent(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	server.ExecuteSQL("DROP TABLE motion_tracks")

	body := registerRecording(server.NewDevice(), time.Now()).RequireError(http.StatusInternalServerError, api.ErrorCodeInternalError)

	servertest.AssertEqual(t, "message", body.Message, "the server could not process the request")
	servertest.WaitUntil(t, "the cause is logged", func() bool { return strings.Contains(server.Instance.ReadLog(), "motion_tracks") })
}
