package servertest

import (
	"errors"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"

	"hahlo/server/internal/api"
)

// Socket is a connection to GET /events.
type Socket struct {
	connection *websocket.Conn
	t          testing.TB
}

// DialSocket connects and sends the device's token.
func (d *Device) DialSocket() *Socket {
	d.t.Helper()
	url := "ws" + strings.TrimPrefix(d.server.URL, "http") + "/events"
	connection, response, err := new(websocket.Dialer).DialContext(d.t.Context(), url, nil)
	RequireNoError(d.t, err)
	_ = response.Body.Close()
	d.t.Cleanup(func() { _ = connection.Close() })
	RequireNoError(d.t, connection.WriteJSON(map[string]string{"token": d.Token}))
	return &Socket{connection: connection, t: d.t}
}

// OpenSocket is like DialSocket, and waits for the ready event.
func (d *Device) OpenSocket() *Socket {
	d.t.Helper()
	socket := d.DialSocket()
	socket.WaitForEvent(api.EventTypeReady)
	return socket
}

// WaitForEvent skips events until one has the given type.
func (s *Socket) WaitForEvent(eventType api.EventType) api.Event {
	s.t.Helper()
	for {
		event, err := s.readEvent()
		RequireNoError(s.t, err)
		if event.Type == eventType {
			return event
		}
	}
}

// WaitForClose skips events until the server closes the socket.
func (s *Socket) WaitForClose() websocket.CloseError {
	s.t.Helper()
	for {
		_, err := s.readEvent()
		if closeErr, isClosed := errors.AsType[*websocket.CloseError](err); isClosed {
			return *closeErr
		}
		RequireNoError(s.t, err)
	}
}

func (s *Socket) readEvent() (event api.Event, err error) {
	if err = s.connection.SetReadDeadline(time.Now().Add(waitTimeout)); err == nil {
		err = s.connection.ReadJSON(&event)
	}
	return event, err
}
