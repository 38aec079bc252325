// Package mail sends sign-in codes over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"

	"hahlo/server/internal/api"
	"hahlo/server/internal/apperror"
	"hahlo/server/internal/config"
)

const sendTimeout = 10 * time.Second

// Sender opens one SMTP connection for each message.
type Sender struct {
	client *gomail.Client
	from   string
}

// NewSender checks settings without connecting.
func NewSender(settings config.SMTP) (*Sender, error) {
	options := []gomail.Option{gomail.WithPort(settings.Port), gomail.WithTimeout(sendTimeout)}
	switch settings.Security {
	case "starttls":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_SECURITY is %q, expected starttls, tls or none", settings.Security)
	}
	if settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username),
			gomail.WithPassword(settings.Password))
	}
	if err := gomail.NewMsg().From(settings.From); err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &Sender{client: client, from: settings.From}, nil
}

// SendCode sends code to email in the given language.
func (s *Sender) SendCode(ctx context.Context, email, code string, locale api.Locale) error {
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := message.From(s.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := message.To(email); err != nil {
		return apperror.New(api.ErrorCodeInvalidEmail, "email is not a valid recipient")
	}
	subject, body := composeCodeMessage(code, locale)
	message.Subject(subject)
	message.SetBodyString(gomail.TypeTextPlain, body)

	if err := s.client.DialAndSendWithContext(ctx, message); err != nil {
		// SMTP errors quote the recipient, and the cause is logged.
		cause := errors.New(strings.ReplaceAll(err.Error(), email, "recipient"))
		return apperror.Wrap(cause, api.ErrorCodeMailUnavailable, "the SMTP server did not accept the message")
	}
	return nil
}
