package httpapi

import (
	"context"
	"fmt"
	"math"
	"net/http"

	echoprometheus "github.com/labstack/echo-prometheus"
	"github.com/labstack/echo/v5"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"gorm.io/gorm"

	"zonebell/server/internal/job"
)

const metricsNamespace = "zonebell"

// newMetricsRegistry returns a registry of the runtime, the process, the pool of db and ownCollectors.
func newMetricsRegistry(db *gorm.DB, ownCollectors ...prometheus.Collector) (*prometheus.Registry, error) {
	pool, err := db.DB()
	if err != nil {
		return nil, fmt.Errorf("get connection pool: %w", err)
	}
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool, metricsNamespace),
	)
	registry.MustRegister(ownCollectors...)
	return registry, nil
}

func newMetricsHandler(registry prometheus.Gatherer) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(registry, promhttp.HandlerOpts{}))
	return mux
}

func newRejectionCounter() *prometheus.CounterVec {
	return prometheus.NewCounterVec(prometheus.CounterOpts{
		Namespace: metricsNamespace,
		Name:      "rejected_records_total",
		Help:      "Pushed records that were rejected, by rejection code.",
	}, []string{"code"})
}

func newConnectionGauge() prometheus.Gauge {
	return prometheus.NewGauge(prometheus.GaugeOpts{
		Namespace: metricsNamespace,
		Name:      "websocket_connections",
		Help:      "Open WebSocket connections.",
	})
}

// newJobLagGauge is part of the API's metrics, so that it also shows a worker that is not running.
func newJobLagGauge(db *gorm.DB) prometheus.GaugeFunc {
	return prometheus.NewGaugeFunc(prometheus.GaugeOpts{
		Namespace: metricsNamespace,
		Name:      "job_lag_seconds",
		Help:      "Time for which the oldest unfinished job has been due. NaN without the database.",
	}, func() float64 {
		ctx, cancel := context.WithTimeout(context.Background(), readinessTimeout)
		defer cancel()
		lagSeconds, err := job.MeasureLagSeconds(ctx, db)
		if err != nil {
			return math.NaN()
		}
		return lagSeconds
	})
}

// measureRequests records request metrics. No label takes its value from the client, so the number
// of series is bounded.
func measureRequests(registry prometheus.Registerer) echo.MiddlewareFunc {
	return echoprometheus.NewMiddlewareWithConfig(echoprometheus.MiddlewareConfig{
		Namespace:                 metricsNamespace,
		Subsystem:                 "http",
		Registerer:                registry,
		DoNotUseRequestPathFor404: true,
		LabelFuncs: map[string]echoprometheus.LabelValueFunc{
			"host":   func(*echo.Context, error) string { return "" },
			"method": getMethodLabel,
		},
	})
}

func getMethodLabel(c *echo.Context, _ error) string {
	switch method := c.Request().Method; method {
	case http.MethodGet, http.MethodPost, http.MethodDelete:
		return method
	default:
		return "OTHER"
	}
}
