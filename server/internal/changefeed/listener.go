// Package changefeed tells every server instance that an account changed, through PostgreSQL's
// LISTEN and NOTIFY.
package changefeed

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// Channel is the NOTIFY channel. The payload of a notification is the id of the changed account.
const Channel = "account_changed"

const (
	connectionTimeout = 10 * time.Second
	idlePingInterval  = 30 * time.Second
	minReconnectDelay = 100 * time.Millisecond
	maxReconnectDelay = 5 * time.Second
)

// Listener forwards notifications to a Hub. It has its own connection, because LISTEN on a pooled
// one would end silently when the pool retires it.
type Listener struct {
	databaseURL string
	hub         *Hub
	logger      *slog.Logger
	connection  *pgx.Conn
}

// Listen connects to databaseURL and starts listening. The caller must call Run.
func Listen(ctx context.Context, databaseURL string, hub *Hub, logger *slog.Logger) (*Listener, error) {
	listener := &Listener{databaseURL: databaseURL, hub: hub, logger: logger}
	if err := listener.connect(ctx); err != nil {
		return nil, fmt.Errorf("listen on channel %s: %w", Channel, err)
	}
	return listener, nil
}

// Run forwards notifications until ctx ends, and reconnects whenever the connection fails.
func (l *Listener) Run(ctx context.Context) {
	for {
		err := l.forwardNotification(ctx)
		if err == nil {
			continue
		}
		_ = l.connection.Close(ctx)
		if !l.reconnect(ctx, err) {
			return
		}
		// PostgreSQL keeps no notifications for a disconnected listener.
		l.hub.signalAllAccounts()
	}
}

func (l *Listener) connect(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, connectionTimeout)
	defer cancel()
	connection, err := pgx.Connect(ctx, l.databaseURL)
	if err != nil {
		return err
	}
	if _, err := connection.Exec(ctx, "LISTEN "+Channel); err != nil {
		_ = connection.Close(ctx)
		return err
	}
	l.connection = connection
	return nil
}

// reconnect retries with exponential backoff after err. It returns false if ctx ends first.
func (l *Listener) reconnect(ctx context.Context, err error) bool {
	for delay := minReconnectDelay; err != nil; delay = min(2*delay, maxReconnectDelay) {
		select {
		case <-ctx.Done():
			return false
		case <-time.After(delay):
		}
		l.logger.Warn("reconnecting the change listener", "error", err)
		err = l.connect(ctx)
	}
	return true
}

// forwardNotification waits for one notification. After idlePingInterval without one it pings the
// database instead, which detects a connection that was dropped without a TCP reset.
func (l *Listener) forwardNotification(ctx context.Context) error {
	waitCtx, cancel := context.WithTimeout(ctx, idlePingInterval)
	defer cancel()
	notification, err := l.connection.WaitForNotification(waitCtx)
	if errors.Is(err, context.DeadlineExceeded) {
		return l.pingDatabase(ctx)
	}
	if err != nil {
		return err
	}
	if accountID, err := uuid.Parse(notification.Payload); err == nil {
		l.hub.signalAccount(accountID)
	}
	return nil
}

func (l *Listener) pingDatabase(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, connectionTimeout)
	defer cancel()
	return l.connection.Ping(ctx)
}
