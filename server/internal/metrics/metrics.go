// Package metrics declares the Prometheus metrics of one server instance.
package metrics

import (
	"context"
	"log/slog"
	"math"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

const queryTimeout = 2 * time.Second

// Metrics holds the collectors that the other packages update.
type Metrics struct {
	// RequestDuration has the labels method, route and status.
	RequestDuration *prometheus.HistogramVec
	// Confirmations has the label outcome.
	Confirmations *prometheus.CounterVec
	// OpenSockets counts authenticated live sockets.
	OpenSockets prometheus.Gauge
	// JobLag has the label job.
	JobLag *prometheus.HistogramVec
	// JobRuns has the labels job and result.
	JobRuns *prometheus.CounterVec

	registry *prometheus.Registry
}

// New returns the metrics on a registry of their own.
func New() *Metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	factory := promauto.With(registry)
	return &Metrics{
		registry: registry,
		RequestDuration: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name: "bohni_http_request_duration_seconds",
			Help: "Time taken to answer an HTTP request.",
		}, []string{"method", "route", "status"}),
		Confirmations: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "bohni_confirmations_total",
			Help: "Payment confirmations by outcome.",
		}, []string{"outcome"}),
		OpenSockets: factory.NewGauge(prometheus.GaugeOpts{
			Name: "bohni_live_sockets",
			Help: "Authenticated live sockets on this instance.",
		}),
		JobLag: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name:    "bohni_job_lag_seconds",
			Help:    "Time from a job becoming due to a worker receiving it.",
			Buckets: []float64{0.25, 0.5, 1, 2, 5, 15, 60, 300},
		}, []string{"job"}),
		JobRuns: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "bohni_job_runs_total",
			Help: "Finished job runs by result.",
		}, []string{"job", "result"}),
	}
}

// RegisterQueryGauge adds a gauge whose value query computes at each scrape. A
// failed query is logged and reported as NaN.
func (m *Metrics) RegisterQueryGauge(logger *slog.Logger, name, help string, query func(context.Context) (float64, error)) {
	m.registry.MustRegister(prometheus.NewGaugeFunc(prometheus.GaugeOpts{Name: name, Help: help}, func() float64 {
		ctx, cancel := context.WithTimeout(context.Background(), queryTimeout)
		defer cancel()
		value, err := query(ctx)
		if err != nil {
			logger.Warn("metric query failed", "metric", name, "error", err)
			return math.NaN()
		}
		return value
	}))
}

// NewHandler returns the handler of the metrics listener.
func (m *Metrics) NewHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{}))
	return mux
}
