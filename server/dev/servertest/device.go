package servertest

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"hahlo/server/internal/api"
)

// Device calls the API as the app does.
type Device struct {
	Token string
	// Since is the sync cursor.
	Since *string

	server *Server
	t      testing.TB
}

// NewClient returns a Device without a token.
func (s *Server) NewClient() *Device {
	return &Device{server: s, t: s.t}
}

// NewDevice returns a Device of a new anonymous user.
func (s *Server) NewDevice() *Device {
	s.t.Helper()
	device := s.NewClient()
	device.Token = DecodeBody[api.Session](device.Send("POST", "/auth/device", nil)).Token
	return device
}

// NewProDevice returns a Device of a new account with Pro.
func (s *Server) NewProDevice() *Device {
	s.t.Helper()
	device := s.NewClient()
	device.SignIn(uuid.NewString() + "@example.com")
	device.SubscribeUntil(time.Now().Add(time.Hour))
	return device
}

// AddDevice returns another Device with the same token, which has never synced.
func (d *Device) AddDevice() *Device {
	return &Device{Token: d.Token, server: d.server, t: d.t}
}

// BindTest returns a copy of the Device that reports failures to t, which a fuzz target requires.
func (d *Device) BindTest(t testing.TB) *Device {
	return &Device{Token: d.Token, Since: d.Since, server: d.server, t: t}
}

// TryRequest sends request with the device's token. Unlike the other methods, it does not stop the
// test, so any goroutine may call it.
func (d *Device) TryRequest(request Request) (Response, error) {
	request.Token = d.Token
	return sendRequest(d.t, d.server.URL, request)
}

// SendRequest sends request with the device's token.
func (d *Device) SendRequest(request Request) Response {
	d.t.Helper()
	response, err := d.TryRequest(request)
	RequireNoError(d.t, err)
	return response
}

// Send is SendRequest without extra headers.
func (d *Device) Send(method, path string, body any) Response {
	d.t.Helper()
	return d.SendRequest(Request{Method: method, Path: path, Body: body})
}

// GetUser returns the device's user.
func (d *Device) GetUser() api.User {
	d.t.Helper()
	return DecodeBody[api.User](d.Send("GET", "/me", nil))
}

// RequestCode requests a sign-in code and reads it from the mail.
func (d *Device) RequestCode(email string) string {
	d.t.Helper()
	d.Send("POST", "/auth/code", api.CodeRequest{Email: email}).RequireStatus(http.StatusNoContent)
	message, _ := d.server.Mail.FindMessage(email)
	return message.Code
}

// VerifyCode submits a code, and keeps the device's token.
func (d *Device) VerifyCode(email, code string) Response {
	d.t.Helper()
	return d.Send("POST", "/auth/verify", api.CodeVerification{Email: email, Code: code})
}

// SignIn replaces the device's token with one for the account of email.
func (d *Device) SignIn(email string) {
	d.t.Helper()
	d.Token = DecodeBody[api.Session](d.VerifyCode(email, d.RequestCode(email))).Token
}

// SubscribeUntil redeems a test receipt. A time in the past makes the subscription lapse.
func (d *Device) SubscribeUntil(expiresAt time.Time) {
	d.t.Helper()
	receipt := api.Receipt{Receipt: "test:pro_monthly:" + expiresAt.Format(time.RFC3339)}
	d.Send("PUT", "/me/subscription", receipt).RequireStatus(http.StatusOK)
}

// WaitForPrices waits for the worker's first price refresh.
func (d *Device) WaitForPrices() {
	d.t.Helper()
	WaitUntil(d.t, "prices are available", func() bool { return d.Send("GET", "/prices", nil).Status == http.StatusOK })
}
