package api_test

import (
	"net/http"
	"testing"
	"time"

	"hahlo/server/dev/servertest"
	"hahlo/server/internal/account"
	"hahlo/server/internal/api"
)

// startAnonymousSession does what the app does after a sign-out or a deletion.
func startAnonymousSession(device *servertest.Device, freeUsed int) {
	response := device.Send("POST", "/auth/device", api.DeviceRegistration{FreeUsed: freeUsed})
	device.Token = servertest.DecodeBody[api.Session](response).Token
}

func TestAnonymousUserInheritsCountUpToLimit(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewClient()

	for sent, expected := range map[int]int{0: 0, 7: 7, 1000: account.FreeLimit} {
		startAnonymousSession(device, sent)
		servertest.AssertEqual(t, "freeUsed", device.GetUser().FreeUsed, expected)
	}
}

func TestNegativeInheritedCountIsRefused(t *testing.T) {
	t.Parallel()
	response := servertest.Start(t).NewClient().Send("POST", "/auth/device", api.DeviceRegistration{FreeUsed: -1})

	response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestInheritedCountEndsQuota(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewClient()

	startAnonymousSession(device, account.FreeLimit)

	registerRecording(device, time.Now()).RequireError(http.StatusPaymentRequired, api.ErrorCodeQuotaExceeded)
}

func TestSigningOutAndInCountsEachMeasurementOnce(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewClient()
	device.SignIn(email)
	device.CompleteMeasurement()
	startAnonymousSession(device, 1)
	device.CompleteMeasurement()

	device.SignIn(email)

	servertest.AssertEqual(t, "freeUsed", device.GetUser().FreeUsed, 2)
}

func TestAccountCreatedAfterDeletionKeepsCount(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewClient()
	device.SignIn(email)
	device.CompleteMeasurement()
	deleteUser(device)
	startAnonymousSession(device, 1)

	device.SignIn(email)

	servertest.AssertEqual(t, "freeUsed", device.GetUser().FreeUsed, 1)
}

func TestExistingAccountDoesNotInheritAnotherUsersCount(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	server.NewClient().SignIn(email)
	device := server.NewClient()
	startAnonymousSession(device, account.FreeLimit)

	device.SignIn(email)

	servertest.AssertEqual(t, "freeUsed", device.GetUser().FreeUsed, 0)
	registerRecording(device, time.Now()).RequireStatus(http.StatusOK)
}
