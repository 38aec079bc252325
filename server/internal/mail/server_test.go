//go:debug x509usefallbackroots=1

package mail

import (
	"crypto/tls"
	"crypto/x509"
	"io"
	"log"
	"net"
	"net/http/httptest"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"

	"hahlo/server/internal/config"
)

const (
	serverUsername = "hahlo"
	serverPassword = "sala sana:ä" //nolint:gosec // The test server's password.
	knownRecipient = "aino@example.com"
)

// loadServerTLS makes net/http's test certificate for 127.0.0.1 the process's only trusted root.
var loadServerTLS = sync.OnceValue(func() *tls.Config {
	source := httptest.NewTLSServer(nil)
	defer source.Close()
	roots := x509.NewCertPool()
	roots.AddCert(source.Certificate())
	x509.SetFallbackRoots(roots)
	return &tls.Config{Certificates: source.TLS.Certificates}
})

// submissionServer is an SMTP server on loopback that accepts mail only after authentication.
type submissionServer struct {
	settings      config.SMTP
	passwordCount atomic.Int32
	messageCount  atomic.Int32
}

// startServer offers the given SMTP_SECURITY, and returns the settings that match it.
func startServer(t *testing.T, security string) *submissionServer {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	if err != nil {
		t.Fatal(err)
	}
	submission := &submissionServer{settings: config.SMTP{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, Security: security,
		Username: serverUsername, Password: serverPassword, From: "Hahlo <sign-in@hahlo.test>",
	}}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &submissionSession{server: submission}, nil
	}))
	server.AllowInsecureAuth, server.ErrorLog = true, log.New(io.Discard, "", 0)
	switch security {
	case "starttls":
		server.TLSConfig = loadServerTLS()
	case "tls":
		listener = tls.NewListener(listener, loadServerTLS())
	}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return submission
}

type submissionSession struct {
	server          *submissionServer
	isAuthenticated bool
}

func (s *submissionSession) AuthMechanisms() []string { return []string{sasl.Plain} }
func (s *submissionSession) Reset()                   {}
func (s *submissionSession) Logout() error            { return nil }

func (s *submissionSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		s.server.passwordCount.Add(1)
		if username != serverUsername || password != serverPassword {
			return smtp.ErrAuthFailed
		}
		s.isAuthenticated = true
		return nil
	}), nil
}

func (s *submissionSession) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *submissionSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient != knownRecipient {
		return &smtp.SMTPError{Code: 550, Message: "<" + recipient + ">: user unknown"}
	}
	return nil
}

func (s *submissionSession) Data(io.Reader) error {
	s.server.messageCount.Add(1)
	return nil
}
