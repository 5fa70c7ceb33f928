// Package metrics keeps one server's Prometheus metrics. No label holds an organization, a member or a URL.
package metrics

import (
	"context"
	"database/sql"
	"math"
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// outboxQueryTimeout keeps a scrape within Prometheus's default timeout when the database does not answer.
const outboxQueryTimeout = 2 * time.Second

// Registry holds the metrics. Its gauges are computed only during a scrape.
type Registry struct {
	registry         *prometheus.Registry
	requestCounts    *prometheus.CounterVec
	requestDurations *prometheus.HistogramVec
}

// NewRegistry returns a registry with the metrics of requests, the connection pool, the Go runtime and the process.
func NewRegistry(pool *sql.DB) *Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewDBStatsCollector(pool, "turnout"),
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
	)
	return &Registry{
		registry: registry,
		requestCounts: promauto.With(registry).NewCounterVec(prometheus.CounterOpts{
			Name: "turnout_http_requests_total",
			Help: "Number of finished requests.",
		}, []string{"method", "route", "status"}),
		requestDurations: promauto.With(registry).NewHistogramVec(prometheus.HistogramOpts{
			Name: "turnout_http_request_duration_seconds",
			Help: "Time from a request's headers to the end of its handler.",
		}, []string{"method", "route"}),
	}
}

// ObserveRequest records a finished request. route is its pattern, or empty when no operation matched.
func (r *Registry) ObserveRequest(method, route string, status int, duration time.Duration) {
	if route == "" {
		// A client can send any method name, and each would become a time series.
		method, route = "other", "unmatched"
	}
	r.requestCounts.WithLabelValues(method, route, strconv.Itoa(status)).Inc()
	r.requestDurations.WithLabelValues(method, route).Observe(duration.Seconds())
}

// RegisterSocketGauge reports the result of countSockets at each scrape.
func (r *Registry) RegisterSocketGauge(countSockets func() int) {
	promauto.With(r.registry).NewGaugeFunc(prometheus.GaugeOpts{
		Name: "turnout_open_sockets",
		Help: "Number of authenticated WebSockets on this server.",
	}, func() float64 { return float64(countSockets()) })
}

// RegisterOutboxGauge reports the result of countRows at each scrape.
func (r *Registry) RegisterOutboxGauge(outboxName string, countRows func(context.Context) (int, error)) {
	promauto.With(r.registry).NewGaugeFunc(prometheus.GaugeOpts{
		Name:        "turnout_outbox_rows",
		Help:        "Number of rows that wait to be sent by any server, or NaN when the query fails.",
		ConstLabels: prometheus.Labels{"outbox": outboxName},
	}, func() float64 {
		ctx, cancel := context.WithTimeout(context.Background(), outboxQueryTimeout)
		defer cancel()
		rowCount, err := countRows(ctx)
		if err != nil {
			return math.NaN()
		}
		return float64(rowCount)
	})
}

// NewHandler returns the handler of GET /metrics.
func (r *Registry) NewHandler() http.Handler {
	router := http.NewServeMux()
	router.Handle("GET /metrics", promhttp.HandlerFor(r.registry, promhttp.HandlerOpts{}))
	return router
}
