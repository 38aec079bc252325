package api_test

import (
	"slices"
	"testing"
	"time"

	"github.com/gorilla/websocket"

	"hahlo/server/dev/servertest"
	"hahlo/server/internal/api"
)

func TestSocketReportsEachStatusAndStep(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewDevice()
	socket := device.OpenSocket()

	device.SubmitMeasurement(servertest.Script{})

	var progress []string
	for range 4 {
		event := socket.WaitForEvent(api.EventTypeMeasurement)
		if event.Step != nil {
			progress = append(progress, string(*event.Step))
		} else {
			progress = append(progress, string(*event.Status))
		}
	}
	// The API and the worker publish independently, so the order can vary.
	slices.Sort(progress)
	servertest.AssertEqual(t, "progress", progress, []string{"detecting", "done", "uploading", "waiting"})
}

func TestSocketAnnouncesNewCount(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewDevice()
	socket := device.OpenSocket()

	device.SubmitMeasurement(servertest.Script{})
	socket.WaitForEvent(api.EventTypeUser)

	servertest.AssertEqual(t, "freeUsed", device.GetUser().FreeUsed, 1)
}

func TestSocketAnnouncesAnotherDevicesRecord(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewProDevice()
	socket := device.OpenSocket()
	point := servertest.BuildPoint("Point", time.Now())

	device.AddDevice().Sync(point)
	socket.WaitForEvent(api.EventTypeSync)

	servertest.AssertEqual(t, "points", device.Sync().Records.Points, []api.MeasurementPoint{point})
}

func TestSocketCarriesOnlyItsUsersEvents(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	device := server.NewDevice()
	socket := device.OpenSocket()

	server.NewDevice().CompleteMeasurement()
	ownID := device.SubmitMeasurement(servertest.Script{})

	servertest.AssertEqual(t, "first event's measurementId", *socket.WaitForEvent(api.EventTypeMeasurement).MeasurementID, ownID)
}

func TestSocketWithoutTokenIsClosed(t *testing.T) {
	t.Parallel()
	socket := servertest.Start(t).NewClient().DialSocket()

	servertest.AssertEqual(t, "close frame", socket.WaitForClose(), websocket.CloseError{Code: 4401, Text: "unauthorized"})
}
