package api_test

import (
	"net/http"
	"testing"
	"time"

	"hahlo/server/dev/servertest"
	"hahlo/server/internal/api"
)

func TestSignInMovesMeasurementsAndUsedCount(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	first, second := server.NewDevice(), server.NewDevice()
	first.CompleteMeasurement()
	measurement := second.CompleteMeasurement()

	first.SignIn(email)
	second.SignIn(email)

	servertest.AssertEqual(t, "freeUsed", first.GetUser().FreeUsed, 2)
	servertest.AssertEqual(t, "measurement", first.GetMeasurement(measurement.ID), measurement)
}

func TestSignInMovesSubscription(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewDevice()
	device.SubscribeUntil(time.Now().Add(time.Hour))

	device.SignIn(email)

	servertest.AssertEqual(t, "plan", device.GetUser().Plan, api.PlanPro)
}

func TestSignInDuringAnalysisCountsItForAccount(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewDevice()
	block := servertest.NewFlag(t)
	id := device.StartBlockedAnalysis(block)

	device.SignIn(email)
	block.Clear(t)

	device.WaitForStatus(id, api.MeasurementStatusDone)
	servertest.AssertEqual(t, "freeUsed", device.GetUser().FreeUsed, 1)
}

func TestSignInEndsAnonymousToken(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewDevice()

	device.AddDevice().SignIn(email)

	device.Send("GET", "/me", nil).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestSignInCanBeRepeatedAfterLostResponse(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewDevice()
	device.CompleteMeasurement()
	device.VerifyCode(email, device.RequestCode(email)).RequireStatus(http.StatusOK)

	device.SignIn(email)

	servertest.AssertEqual(t, "freeUsed", device.GetUser().FreeUsed, 1)
}

func TestSignInMovesNothingBetweenAccounts(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewProDevice()
	id := device.RegisterMeasurement()

	device.SignIn(email)

	servertest.AssertEqual(t, "plan", device.GetUser().Plan, api.PlanFree)
	device.Send("GET", servertest.FormatMeasurementPath(id), nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestSignInKeepsAccountsMeasurementWithSameID(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	signedIn, anonymous := server.NewClient(), server.NewDevice()
	signedIn.SignIn(email)
	measurement := signedIn.CompleteMeasurement()
	path := servertest.FormatMeasurementPath(measurement.ID)
	anonymous.Send("PUT", path, servertest.BuildMeasurementInput(time.Now())).RequireStatus(http.StatusOK)

	anonymous.SignIn(email)

	servertest.AssertEqual(t, "measurement", anonymous.GetMeasurement(measurement.ID), measurement)
}
