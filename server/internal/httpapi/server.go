// Package httpapi serves the operations of api/openapi.yaml.
package httpapi

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/labstack/echo/v5"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"zonebell/server/api"
	"zonebell/server/internal/backup"
	"zonebell/server/internal/changefeed"
	"zonebell/server/internal/config"
)

const (
	readHeaderTimeout  = 10 * time.Second
	readTimeout        = 30 * time.Second
	writeTimeout       = 60 * time.Second
	idleTimeout        = 120 * time.Second
	shutdownTimeout    = 20 * time.Second
	maxHeaderByteCount = 16 << 10
)

// Options contains what an entry point passes to Run.
type Options struct {
	Config config.Config
	DB     *gorm.DB
	Logger *slog.Logger
	// BackupObjects holds the backup files. If it is nil, the backup operations answer 501.
	BackupObjects backup.ObjectStore
	// IsFeedbackEnabled states that a worker delivers feedback. Otherwise the operation answers 501.
	IsFeedbackEnabled bool
	// Middlewares run for every request, before those of its operation.
	Middlewares []echo.MiddlewareFunc
	// OnListening is called once, when the server accepts connections.
	OnListening func(Addresses)
}

// Addresses contains the bound addresses, which differ from the configured ones for port 0.
type Addresses struct {
	API string
	// Metrics is empty when no metrics address is configured.
	Metrics string
}

// Run serves the API until ctx ends. It then finishes the requests in progress and closes the
// WebSockets.
func Run(ctx context.Context, options Options) error {
	document, err := api.LoadDocument()
	if err != nil {
		return err
	}
	hub := changefeed.NewHub()
	handlers := newHandlers(options, document)
	streams := newEventStreams(options, handlers, hub)
	registry, err := newMetricsRegistry(options.DB, streams.connectionCount, handlers.rejectionCount, newJobLagGauge(options.DB))
	if err != nil {
		return err
	}
	router := newRouter(options, document, handlers, streams, registry)

	apiListener, err := net.Listen("tcp", options.Config.HTTPAddress)
	if err != nil {
		return fmt.Errorf("bind HTTP_ADDRESS: %w", err)
	}
	defer apiListener.Close()
	addresses := Addresses{API: apiListener.Addr().String()}
	handlersByListener := map[net.Listener]http.Handler{apiListener: router}

	if options.Config.MetricsAddress != "" {
		metricsListener, err := net.Listen("tcp", options.Config.MetricsAddress)
		if err != nil {
			return fmt.Errorf("bind METRICS_ADDRESS: %w", err)
		}
		defer metricsListener.Close()
		addresses.Metrics = metricsListener.Addr().String()
		handlersByListener[metricsListener] = newMetricsHandler(registry)
	}

	changeListener, err := changefeed.Listen(ctx, options.Config.DatabaseURL, hub, options.Logger)
	if err != nil {
		return err
	}
	defer streams.closeAll()

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		changeListener.Run(ctx)
		return nil
	})
	for listener, handler := range handlersByListener {
		group.Go(func() error { return serveHTTP(ctx, listener, handler, options.Logger) })
	}
	options.OnListening(addresses)
	return group.Wait()
}

// serveHTTP serves handler on listener until ctx ends, then waits for the requests in progress.
func serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler, logger *slog.Logger) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderByteCount,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve on %s: %w", listener.Addr(), err)
	case <-ctx.Done():
	}

	shutdownCtx, cancel := context.WithTimeout(context.Background(), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return errors.Join(fmt.Errorf("shut down %s: %w", listener.Addr(), err), server.Close())
	}
	return nil
}
