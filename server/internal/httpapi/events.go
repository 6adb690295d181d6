package httpapi

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"sync"
	"time"

	"github.com/gorilla/websocket"
	"github.com/labstack/echo/v5"
	"github.com/prometheus/client_golang/prometheus"

	"zonebell/server/internal/account"
	"zonebell/server/internal/changefeed"
)

const (
	authenticationTimeout = 5 * time.Second
	frameWriteTimeout     = 10 * time.Second
	closeHandshakeTimeout = time.Second
	maxMessageByteCount   = 1 << 10
	// Frames are tiny, and the buffers are most of an idle connection's memory.
	frameBufferByteCount = 512

	closeUnauthorized   = 4000 + http.StatusUnauthorized
	closeAccountDeleted = 4000 + http.StatusGone
)

var changedEvent = []byte(`{"type":"changed"}`)

var upgrader = websocket.Upgrader{
	ReadBufferSize:  frameBufferByteCount,
	WriteBufferSize: frameBufferByteCount,
	// The token authenticates and there are no cookies, so another origin gains nothing.
	CheckOrigin: func(*http.Request) bool { return true },
	// handleError writes the response to a failed handshake.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

// eventStreams serves the WebSockets of GET /sync/events.
type eventStreams struct {
	accounts        *account.Store
	tokens          *account.TokenSigner
	hub             *changefeed.Hub
	logger          *slog.Logger
	pingInterval    time.Duration
	connectionCount prometheus.Gauge
	connections     sync.WaitGroup
	shutdown        chan struct{}
}

func newEventStreams(options Options, handlers *handlers, hub *changefeed.Hub) *eventStreams {
	return &eventStreams{
		accounts:        handlers.accounts,
		tokens:          handlers.tokens,
		hub:             hub,
		logger:          options.Logger,
		pingInterval:    options.Config.WebSocketPingInterval,
		connectionCount: newConnectionGauge(),
		shutdown:        make(chan struct{}),
	}
}

// acceptConnection returns right after the upgrade, which frees the HTTP request's stack and buffers.
func (s *eventStreams) acceptConnection(c *echo.Context) error {
	// http.Server.Shutdown stops waiting for a connection at the upgrade, so it is counted before.
	s.connections.Add(1)
	defer s.connections.Done()
	connection, err := upgrader.Upgrade(c.Response(), c.Request(), nil)
	if err != nil {
		return echo.NewHTTPError(http.StatusBadRequest, err.Error())
	}
	if response, err := echo.UnwrapResponse(c.Response()); err == nil {
		response.Status = http.StatusSwitchingProtocols // For the request log and metrics.
	}
	s.connections.Go(func() { s.serveConnection(connection) })
	return nil
}

// closeAll sends close code 1001 on every connection and waits until they are closed.
func (s *eventStreams) closeAll() {
	close(s.shutdown)
	s.connections.Wait()
}

func (s *eventStreams) serveConnection(connection *websocket.Conn) {
	s.connectionCount.Inc()
	defer s.connectionCount.Dec()
	defer connection.Close()

	firstMessage := make(chan []byte, 1)
	disconnected := make(chan struct{})
	go func() {
		defer close(disconnected)
		s.readMessages(connection, firstMessage)
	}()

	var closeCode int
	select {
	case token := <-firstMessage:
		closeCode = s.serveAccount(connection, string(token), disconnected)
	case <-time.After(authenticationTimeout):
		closeCode = closeUnauthorized
	case <-s.shutdown:
		closeCode = websocket.CloseGoingAway
	case <-disconnected:
		return
	}

	if writeFrame(connection, websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, "")) == nil {
		select {
		case <-disconnected:
		case <-time.After(closeHandshakeTimeout):
		}
	}
}

// readMessages passes on the first message and discards the others. It returns when the connection
// closes or the client misses two pings.
func (s *eventStreams) readMessages(connection *websocket.Conn, firstMessage chan<- []byte) {
	extendDeadline := func(string) error {
		return connection.SetReadDeadline(time.Now().Add(2*s.pingInterval + frameWriteTimeout))
	}
	connection.SetReadLimit(maxMessageByteCount)
	connection.SetPongHandler(extendDeadline)
	_ = extendDeadline("") // It fails only on a closed connection, as the read then does.

	_, message, err := connection.ReadMessage()
	if err != nil {
		return
	}
	firstMessage <- message
	for err == nil {
		_, _, err = connection.NextReader()
	}
}

// serveAccount authenticates token, streams the account's events, and returns the close code.
func (s *eventStreams) serveAccount(connection *websocket.Conn, token string, disconnected <-chan struct{}) int {
	claims, err := s.authenticateToken(token)
	switch {
	case errors.Is(err, account.ErrInvalidToken), errors.Is(err, account.ErrNotFound):
		return closeUnauthorized
	case errors.Is(err, account.ErrDeleted):
		return closeAccountDeleted
	case err != nil:
		s.logger.Error("WebSocket authentication failed", "error", err)
		return websocket.CloseInternalServerErr
	}

	changes, unsubscribe := s.hub.Subscribe(claims.AccountID)
	defer unsubscribe()
	pings := time.Tick(s.pingInterval)
	tokenExpiry := time.After(time.Until(claims.ExpiresAt))
	for err == nil {
		select {
		case <-changes:
			err = writeFrame(connection, websocket.TextMessage, changedEvent)
		case <-pings:
			err = writeFrame(connection, websocket.PingMessage, nil)
		case <-tokenExpiry:
			return closeUnauthorized
		case <-s.shutdown:
			return websocket.CloseGoingAway
		case <-disconnected:
			return websocket.CloseNormalClosure
		}
	}
	return websocket.CloseInternalServerErr
}

func (s *eventStreams) authenticateToken(token string) (account.Claims, error) {
	claims, err := s.tokens.Verify(token)
	if err != nil {
		return account.Claims{}, err
	}
	ctx, cancel := context.WithTimeout(context.Background(), authenticationTimeout)
	defer cancel()
	return claims, s.accounts.CheckActive(ctx, claims.AccountID)
}

func writeFrame(connection *websocket.Conn, messageType int, data []byte) error {
	if err := connection.SetWriteDeadline(time.Now().Add(frameWriteTimeout)); err != nil {
		return err
	}
	return connection.WriteMessage(messageType, data)
}
