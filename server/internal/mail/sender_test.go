package mail

import (
	"strings"
	"testing"

	"hahlo/server/internal/api"
	"hahlo/server/internal/apperror"
	"hahlo/server/internal/config"
)

var encryptedModes = []string{"starttls", "tls"}

func sendCode(t *testing.T, settings config.SMTP, recipient string) error {
	t.Helper()
	sender, err := NewSender(settings)
	if err != nil {
		t.Fatal(err)
	}
	return sender.SendCode(t.Context(), recipient, "123456", api.LocaleFi)
}

func assertUnavailable(t *testing.T, err error, expectedCause string) {
	t.Helper()
	if !apperror.HasCode(err, api.ErrorCodeMailUnavailable) || !strings.Contains(err.Error(), expectedCause) {
		t.Fatalf("error is %v, expected mail_unavailable with %q", err, expectedCause)
	}
}

func TestCodeIsSentWithEncryptionAndPassword(t *testing.T) {
	for _, security := range encryptedModes {
		server := startServer(t, security)

		if err := sendCode(t, server.settings, knownRecipient); err != nil || server.messageCount.Load() != 1 {
			t.Errorf("%s: the server got %d messages, and the error is %v", security, server.messageCount.Load(), err)
		}
	}
}

func TestWrongPasswordIsReported(t *testing.T) {
	settings := startServer(t, "starttls").settings
	settings.Password = "wrong"

	assertUnavailable(t, sendCode(t, settings, knownRecipient), "Authentication failed")
}

func TestCertificateOfAnotherHostIsRefused(t *testing.T) {
	for _, security := range encryptedModes {
		settings := startServer(t, security).settings
		settings.Host = "localhost"

		assertUnavailable(t, sendCode(t, settings, knownRecipient), "certificate")
	}
}

func TestPasswordIsNotSentToServerWithoutEncryption(t *testing.T) {
	server := startServer(t, "none")
	for _, security := range []string{"starttls", "tls", "none"} {
		settings := server.settings
		settings.Security = security

		if err := sendCode(t, settings, knownRecipient); err == nil || server.passwordCount.Load() != 0 {
			t.Errorf("%s: the server got %d passwords, and the error is %v", security, server.passwordCount.Load(), err)
		}
	}
}

func TestRejectionOmitsRecipient(t *testing.T) {
	err := sendCode(t, startServer(t, "starttls").settings, "eino@example.com")

	assertUnavailable(t, err, "user unknown")
	if strings.Contains(err.Error(), "eino") {
		t.Errorf("the error contains the recipient: %v", err)
	}
}
