package auth

import (
	"net/mail"
	"strings"

	"hahlo/server/internal/api"
	"hahlo/server/internal/apperror"
)

// maxEmailBytes is the longest address that SMTP can carry (RFC 5321, section 4.5.3.1.3).
const maxEmailBytes = 254

// parseEmail returns input in lower case without surrounding spaces, or invalid_email.
func parseEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(input))
	_, domain, _ := strings.Cut(email, "@")
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email || !strings.Contains(domain, ".") || len(email) > maxEmailBytes {
		return "", apperror.New(api.ErrorCodeInvalidEmail, "email must be one address of the form name@example.com")
	}
	return email, nil
}
