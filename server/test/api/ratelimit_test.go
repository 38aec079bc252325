package api_test

import (
	"net/http"
	"strconv"
	"testing"

	"hahlo/server/dev/servertest"
	"hahlo/server/internal/api"
)

func requireRateLimited(t *testing.T, response servertest.Response) {
	t.Helper()
	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	if seconds, _ := strconv.Atoi(response.Header.Get("Retry-After")); seconds < 1 || seconds > 3600 {
		t.Errorf("Retry-After is %q, expected 1 to 3600", response.Header.Get("Retry-After"))
	}
}

func createDeviceFrom(client *servertest.Device, forwardedFor string) servertest.Response {
	header := map[string]string{"X-Forwarded-For": forwardedFor}
	return client.SendRequest(servertest.Request{Method: "POST", Path: "/auth/device", Header: header})
}

func TestCodeRequestsAreLimitedByAddress(t *testing.T) {
	t.Parallel()
	client := servertest.Start(t, "HOURLY_CODES_PER_EMAIL=1").NewClient()
	client.RequestCode(email)
	client.RequestCode("eino@example.com")

	requireRateLimited(t, client.Send("POST", "/auth/code", api.CodeRequest{Email: " AINO@example.com"}))
}

func TestCodeRequestsAreLimitedByIP(t *testing.T) {
	t.Parallel()
	client := servertest.Start(t, "HOURLY_CODES_PER_IP=1").NewClient()
	client.RequestCode(email)

	requireRateLimited(t, client.Send("POST", "/auth/code", api.CodeRequest{Email: "eino@example.com"}))
}

func TestDeviceTokensAreLimitedByClientBehindTrustedProxy(t *testing.T) {
	t.Parallel()
	client := servertest.Start(t, "HOURLY_DEVICES_PER_IP=1").NewClient()
	createDeviceFrom(client, "192.0.2.1").RequireStatus(http.StatusOK)
	createDeviceFrom(client, "192.0.2.2").RequireStatus(http.StatusOK)

	requireRateLimited(t, createDeviceFrom(client, "192.0.2.1"))
}

func TestForwardedAddressFromUntrustedPeerIsIgnored(t *testing.T) {
	t.Parallel()
	client := servertest.Start(t, "HOURLY_DEVICES_PER_IP=1", "TRUSTED_PROXIES=192.0.2.100").NewClient()
	createDeviceFrom(client, "192.0.2.1").RequireStatus(http.StatusOK)

	requireRateLimited(t, createDeviceFrom(client, "192.0.2.2"))
}

func TestIPv6NetworkSharesOneLimit(t *testing.T) {
	t.Parallel()
	client := servertest.Start(t, "HOURLY_DEVICES_PER_IP=1").NewClient()
	createDeviceFrom(client, "2001:db8::1").RequireStatus(http.StatusOK)

	requireRateLimited(t, createDeviceFrom(client, "2001:db8::2"))
}
