package httpapi_test

import (
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zonebell/server/internal/apitest"
	"zonebell/server/internal/database/databasetest"
)

func (c testClient) dialEvents() *websocket.Conn {
	c.t.Helper()
	connection, err := c.DialEvents()
	require.NoError(c.t, err)
	c.t.Cleanup(func() { connection.Close() })
	require.NoError(c.t, connection.SetReadDeadline(time.Now().Add(apitest.WaitTimeout)))
	return connection
}

// subscribe returns a WebSocket whose event after authentication has been read.
func (c testClient) subscribe() *websocket.Conn {
	c.t.Helper()
	connection := c.dialEvents()
	assertChangedEvent(c.t, connection)
	return connection
}

func assertChangedEvent(t *testing.T, connection *websocket.Conn) {
	t.Helper()
	_, message, err := connection.ReadMessage()
	require.NoError(t, err)
	assert.JSONEq(t, `{"type":"changed"}`, string(message))
}

// assertNoEvent fails if connection has an unread event. Notifications arrive in order, so the
// event of a later push proves that the server has handled every earlier one.
func (s *testServer) assertNoEvent(connection *websocket.Conn) {
	s.t.Helper()
	sentinel := s.newDevice()
	sentinelConnection := sentinel.subscribe()
	sentinel.pushReminders(apitest.NewReminder())
	assertChangedEvent(s.t, sentinelConnection)

	require.NoError(s.t, s.shutDown())
	assert.Equal(s.t, websocket.CloseGoingAway, readCloseCode(s.t, connection))
}

func readCloseCode(t *testing.T, connection *websocket.Conn) int {
	t.Helper()
	_, _, err := connection.ReadMessage()
	var closeError *websocket.CloseError
	require.ErrorAs(t, err, &closeError)
	return closeError.Code
}

func TestPushNotifiesEveryConnectionOfAccount(t *testing.T) {
	device := startServer(t).newDevice()
	firstConnection, secondConnection := device.subscribe(), device.subscribe()

	device.pushReminders(apitest.NewReminder())

	assertChangedEvent(t, firstConnection)
	assertChangedEvent(t, secondConnection)
}

func TestPushReachesDeviceOnAnotherInstance(t *testing.T) {
	server := startServer(t)
	otherInstance := startInstance(t, databasetest.Open(t, server.databaseURL), server.databaseURL)
	phone := server.newDevice()
	tablet := otherInstance.withToken(phone.Token)
	connection := tablet.subscribe()
	reminder := apitest.NewReminder()

	phone.pushReminders(reminder)

	assertChangedEvent(t, connection)
	assert.Equal(t, []apitest.Record{reminder}, tablet.pull("").Reminders)
}

func TestPushDoesNotNotifyAnotherAccount(t *testing.T) {
	server := startServer(t)
	connection := server.newDevice().subscribe()

	server.newDevice().pushReminders(apitest.NewReminder())

	server.assertNoEvent(connection)
}

func TestPushThatStoresNothingSendsNoEvent(t *testing.T) {
	server := startServer(t)
	device := server.newDevice()
	reminder := apitest.NewReminder()
	connection := device.subscribe()
	device.pushReminders(reminder)
	assertChangedEvent(t, connection)

	device.pushReminders(reminder)

	server.assertNoEvent(connection)
}

func TestAccountDeletionNotifiesConnectedDevice(t *testing.T) {
	device := startServer(t).newDevice()
	connection := device.subscribe()

	device.deleteAccount()

	assertChangedEvent(t, connection)
}

func TestWebSocketClosesWith4401ForInvalidToken(t *testing.T) {
	server := startServer(t)

	for name, token := range buildInvalidTokens(t, server) {
		assert.Equal(t, 4401, readCloseCode(t, server.withToken(token).dialEvents()), name)
	}
}

func TestWebSocketClosesWith4401WithoutToken(t *testing.T) {
	connection := startServer(t).dialEvents()

	assert.Equal(t, 4401, readCloseCode(t, connection))
}

func TestWebSocketClosesWith4401WhenTokenExpires(t *testing.T) {
	connection := startServer(t, "TOKEN_LIFETIME=3s").newDevice().dialEvents()
	// This skips the event after authentication. If the token expired before it, the next read
	// repeats the close error.
	_, _, _ = connection.ReadMessage()

	assert.Equal(t, 4401, readCloseCode(t, connection))
}

func TestWebSocketClosesWith4410ForDeletedAccount(t *testing.T) {
	device := startServer(t).newDevice()
	device.deleteAccount()

	assert.Equal(t, 4410, readCloseCode(t, device.dialEvents()))
}

func TestWebSocketRejectsOversizedMessage(t *testing.T) {
	connection := startServer(t).withToken(strings.Repeat("a", 2000)).dialEvents()

	assert.Equal(t, websocket.CloseMessageTooBig, readCloseCode(t, connection))
}

func TestWebSocketClosesWith1001OnShutdown(t *testing.T) {
	server := startServer(t)
	connection := server.newDevice().subscribe()

	require.NoError(t, server.shutDown())

	assert.Equal(t, websocket.CloseGoingAway, readCloseCode(t, connection))
}

func TestWebSocketReceivesPings(t *testing.T) {
	connection := startServer(t, "WEBSOCKET_PING_INTERVAL=20ms").newDevice().subscribe()
	pingCount := 0
	connection.SetPingHandler(func(string) error {
		if pingCount++; pingCount == 3 {
			return net.ErrClosed
		}
		return nil
	})

	_, _, _ = connection.ReadMessage()

	assert.Equal(t, 3, pingCount)
}

func TestWebSocketAcceptsAnyOrigin(t *testing.T) {
	server := startServer(t)
	header := http.Header{"Origin": {"http://localhost:8081"}}

	connection, _, err := new(websocket.Dialer).Dial("ws://"+server.Address+"/sync/events", header)

	require.NoError(t, err)
	assert.NoError(t, connection.Close())
}

func TestEventsRequestWithoutUpgradeAnswers400(t *testing.T) {
	response := startServer(t).send(http.MethodGet, "/sync/events", nil)

	assertErrorResponse(t, response, http.StatusBadRequest, "invalid_request")
}
