package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/blake2b"
	"golang.org/x/sync/errgroup"

	"zonebell/server/api"
	"zonebell/server/internal/apitest"
)

const syncKey = "0123456789ABCDEFGHJKMNPQRS"

func (c testClient) sendKey(path, syncKey string) apitest.Response {
	c.t.Helper()
	return c.send(http.MethodPost, path, api.Credentials{SyncKey: syncKey})
}

func (c testClient) requestSession(path, syncKey string) api.Session {
	c.t.Helper()
	response := c.sendKey(path, syncKey)
	require.Equal(c.t, http.StatusOK, response.Status)
	return decodeBody[api.Session](c.t, response)
}

func (c testClient) deleteAccount() {
	c.t.Helper()
	require.Equal(c.t, http.StatusNoContent, c.send(http.MethodDelete, "/account", nil).Status)
}

func TestCreateAccountReturnsExistingAccountOfKey(t *testing.T) {
	server := startServer(t)

	first := server.requestSession("/accounts", syncKey)
	second := server.requestSession("/accounts", syncKey)

	assert.Equal(t, first.AccountID, second.AccountID)
}

func TestConcurrentCreationsYieldOneAccount(t *testing.T) {
	server := startServer(t)

	var creations errgroup.Group
	for range 4 {
		creations.Go(func() error {
			_, err := server.CreateAccount(syncKey)
			return err
		})
	}

	require.NoError(t, creations.Wait())
	assert.Equal(t, 1, server.countRows("accounts"))
}

func TestAccountStoresHashOfKey(t *testing.T) {
	server := startServer(t)
	expectedHash := blake2b.Sum256([]byte(syncKey))

	server.linkDevice(syncKey)

	var storedHash []byte
	require.NoError(t, server.db.Raw("SELECT key_hash FROM accounts").Row().Scan(&storedHash))
	assert.Equal(t, expectedHash[:], storedHash)
}

func TestSessionExpiresAfterTokenLifetime(t *testing.T) {
	server := startServer(t, "TOKEN_LIFETIME=10m")

	session := decodeBody[map[string]string](t, server.sendKey("/accounts", syncKey))

	expiresAt, err := time.Parse("2006-01-02T15:04:05.000Z", session["expiresAt"])
	require.NoError(t, err)
	assert.WithinDuration(t, time.Now().Add(10*time.Minute), expiresAt, time.Minute)
}

func TestCreateTokenAcceptsTypedFormsOfKey(t *testing.T) {
	server := startServer(t)
	expectedID := server.requestSession("/accounts", syncKey).AccountID

	for _, typedKey := range []string{
		"0123456789abcdefghjkmnpqrs",
		"0123-4567-89AB-CDEF-GHJK-MNPQ-RS",
		" 0123 4567 89AB CDEF GHJK MNPQ RS ",
		"Ol23456789ABCDEFGHJKMNPQRS",
	} {
		assert.Equal(t, expectedID, server.requestSession("/tokens", typedKey).AccountID, typedKey)
	}
}

func TestCreateTokenRejectsUnknownKeyWithoutCreatingAccount(t *testing.T) {
	server := startServer(t)

	response := server.sendKey("/tokens", syncKey)

	assertErrorResponse(t, response, http.StatusUnauthorized, "unauthorized")
	assert.Zero(t, server.countRows("accounts"))
}

func TestCreateAccountRejectsMalformedBody(t *testing.T) {
	server := startServer(t)

	for _, body := range []string{
		``,
		`{`,
		`{}`,
		`{"syncKey":7}`,
		`{"syncKey":"0123"}`,
		`{"syncKey":"0123456789ABCDEFGHJKMNPQRU"}`,
		`{"syncKey":"0123456789ABCDEFGHJKMNPQRST"}`,
	} {
		response := server.send(http.MethodPost, "/accounts", strings.NewReader(body))

		assertErrorResponse(t, response, http.StatusBadRequest, "invalid_request")
	}
}

func TestCreateAccountRejectsOversizedBody(t *testing.T) {
	server := startServer(t)

	response := server.sendKey("/accounts", strings.Repeat("A", 2000))

	assertErrorResponse(t, response, http.StatusRequestEntityTooLarge, "payload_too_large")
}

func TestDeleteAccountErasesRecordsAndTombstones(t *testing.T) {
	server := startServer(t)
	device := server.newDevice()
	device.pushReminders(apitest.NewReminder(), newTombstone())

	device.deleteAccount()

	assert.Zero(t, server.countRows("records"))
}

func TestDeletedAccountAnswers410(t *testing.T) {
	server := startServer(t)
	device := server.linkDevice(syncKey)

	device.deleteAccount()

	for _, response := range []apitest.Response{
		server.sendKey("/accounts", syncKey),
		server.sendKey("/tokens", syncKey),
		device.send(http.MethodGet, "/sync/pull", nil),
		device.send(http.MethodPost, "/sync/push", apitest.Batch{}),
		device.send(http.MethodDelete, "/account", nil),
	} {
		assertErrorResponse(t, response, http.StatusGone, "account_deleted")
	}
}

func TestDeleteAccountKeepsOtherAccounts(t *testing.T) {
	server := startServer(t)
	deletedDevice, otherDevice := server.newDevice(), server.newDevice()
	reminder := apitest.NewReminder()
	deletedDevice.pushReminders(reminder)
	otherDevice.pushReminders(reminder)

	deletedDevice.deleteAccount()

	assert.Equal(t, []apitest.Record{reminder}, otherDevice.pull("").Reminders)
}
