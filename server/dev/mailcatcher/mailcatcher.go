// Package mailcatcher is an SMTP server on loopback that keeps each recipient's latest message.
package mailcatcher

import (
	"context"
	"fmt"
	"io"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"regexp"
	"strconv"
	"strings"
	"sync"

	"github.com/emersion/go-smtp"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// Message is a received sign-in mail.
type Message struct {
	Recipient string
	Body      string
	Code      string
}

// Catcher is a running SMTP server.
type Catcher struct {
	listener  net.Listener
	onMessage func(Message)

	mutex    sync.Mutex
	messages map[string]Message
}

// Start listens on a free port and calls onMessage for each message.
func Start(ctx context.Context, onMessage func(Message)) (*Catcher, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("start SMTP listener: %w", err)
	}
	catcher := &Catcher{listener: listener, onMessage: onMessage, messages: map[string]Message{}}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{catcher: catcher}, nil
	}))
	go func() { _ = server.Serve(listener) }()
	return catcher, nil
}

// Close stops accepting connections.
func (c *Catcher) Close() error { return c.listener.Close() }

// GetEnvironment returns the variables that direct the server's mail to the catcher.
func (c *Catcher) GetEnvironment() map[string]string {
	return map[string]string{
		"SMTP_HOST":     "127.0.0.1",
		"SMTP_PORT":     strconv.Itoa(c.listener.Addr().(*net.TCPAddr).Port),
		"SMTP_SECURITY": "none",
		"SMTP_USERNAME": "",
		"SMTP_FROM":     "Hahlo <sign-in@hahlo.test>",
	}
}

// FindMessage returns the latest message to recipient.
func (c *Catcher) FindMessage(recipient string) (Message, bool) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	message, isFound := c.messages[strings.ToLower(strings.TrimSpace(recipient))]
	return message, isFound
}

type session struct {
	catcher   *Catcher
	recipient string
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }
func (s *session) Logout() error                        { return nil }
func (s *session) Reset()                               { s.recipient = "" }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	parsed, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(parsed.Body))
	if err != nil {
		return err
	}
	message := Message{Recipient: s.recipient, Body: string(body), Code: string(codePattern.Find(body))}
	s.catcher.mutex.Lock()
	s.catcher.messages[s.recipient] = message
	s.catcher.mutex.Unlock()
	s.catcher.onMessage(message)
	return nil
}
