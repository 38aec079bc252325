package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"hahlo/server/internal/api"
)

const (
	closeCodeUnauthorized = 4401

	maxClientMessageBytes = 2048
	tokenMessageTimeout   = 10 * time.Second
	socketWriteTimeout    = 10 * time.Second
	pingInterval          = 25 * time.Second
	pongTimeout           = 60 * time.Second
)

func (h *handlers) streamEvents(c *gin.Context) {
	upgrader := websocket.Upgrader{
		// The token comes in a message and not in a cookie, so another origin gains nothing.
		CheckOrigin: func(*http.Request) bool { return true },
		Error:       func(_ http.ResponseWriter, _ *http.Request, _ int, err error) { respondToInvalidRequest(c, err) },
	}
	// Gin does not see the status that Upgrade writes, and would log 200.
	c.Status(http.StatusSwitchingProtocols)
	socket, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return
	}
	defer socket.Close()

	closeMessage := websocket.FormatCloseMessage(websocket.CloseGoingAway, "")
	if err := h.forwardEvents(c.Request.Context(), socket); isTokenRejection(err) {
		closeMessage = websocket.FormatCloseMessage(closeCodeUnauthorized, string(convertError(err).Code))
	}
	_ = socket.WriteControl(websocket.CloseMessage, closeMessage, time.Now().Add(socketWriteTimeout))
}

// forwardEvents returns when the connection, the token or the event bus ends.
func (h *handlers) forwardEvents(ctx context.Context, socket *websocket.Conn) error {
	token, err := readToken(socket)
	if err != nil {
		return err
	}
	user, err := h.Auth.Authenticate(ctx, token)
	if err != nil {
		return err
	}
	events, unsubscribe := h.Events.Subscribe(user.ID)
	defer unsubscribe()

	readErr := make(chan error, 1)
	go func() { readErr <- readUntilClosed(socket) }()
	pings := time.Tick(pingInterval)
	err = writeEvent(socket, api.Event{Type: api.EventTypeReady})
	// Deleting a user publishes a user event. The check at each ping covers a lost one.
	for err == nil {
		select {
		case err = <-readErr:
		case <-h.Events.Stopped():
			return nil
		case <-pings:
			if _, err = h.Auth.Authenticate(ctx, token); err == nil {
				err = socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketWriteTimeout))
			}
		case event := <-events:
			if event.Type == api.EventTypeUser {
				_, err = h.Auth.Authenticate(ctx, token)
			}
			if err == nil {
				err = writeEvent(socket, event)
			}
		}
	}
	return err
}

func readToken(socket *websocket.Conn) (string, error) {
	socket.SetReadLimit(maxClientMessageBytes)
	if err := socket.SetReadDeadline(time.Now().Add(tokenMessageTimeout)); err != nil {
		return "", err
	}
	var message struct {
		Token string `json:"token"`
	}
	err := socket.ReadJSON(&message)
	return message.Token, err
}

// readUntilClosed processes pongs and discards messages.
func readUntilClosed(socket *websocket.Conn) error {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	socket.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = socket.ReadMessage()
	}
	return err
}

func writeEvent(socket *websocket.Conn, event api.Event) error {
	if err := socket.SetWriteDeadline(time.Now().Add(socketWriteTimeout)); err != nil {
		return err
	}
	return socket.WriteJSON(event)
}
