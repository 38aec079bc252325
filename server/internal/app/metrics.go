package app

import (
	"context"
	"errors"
	"fmt"
	"math"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"hahlo/server/internal/analysis/unusable"
	"hahlo/server/internal/api"
	"hahlo/server/internal/measurement"
	"hahlo/server/internal/pipeline"
)

const jobCountTimeout = 3 * time.Second

func (s *services) serveMetrics(ctx context.Context) error {
	pool, err := s.db.DB()
	if err != nil {
		return fmt.Errorf("get connection pool: %w", err)
	}
	s.metrics.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool, "hahlo"),
		prometheus.NewGaugeFunc(
			prometheus.GaugeOpts{Name: "hahlo_analysis_jobs", Help: "Analyses waiting or running on all workers."},
			func() float64 { return s.countJobs(ctx) }),
	)
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(s.metrics, promhttp.HandlerOpts{}))
	return s.serveHTTP(ctx, httpEndpoint{name: "metrics", address: s.config.MetricsAddress, handler: mux})
}

// countJobs returns NaN when PostgreSQL is unreachable.
func (s *services) countJobs(ctx context.Context) float64 {
	ctx, cancel := context.WithTimeout(ctx, jobCountTimeout)
	defer cancel()
	jobCount, err := s.measurements.CountJobs(ctx)
	if err != nil {
		return math.NaN()
	}
	return float64(jobCount)
}

// measuredAnalyzer records the duration and outcome of each analysis.
type measuredAnalyzer struct {
	analyzer  measurement.Analyzer
	durations *prometheus.HistogramVec
}

func newMeasuredAnalyzer(analyzer measurement.Analyzer, metrics prometheus.Registerer) measuredAnalyzer {
	return measuredAnalyzer{analyzer, promauto.With(metrics).NewHistogramVec(prometheus.HistogramOpts{
		Name:    "hahlo_analysis_duration_seconds",
		Help:    "Duration of analysis attempts.",
		Buckets: prometheus.ExponentialBuckets(1, 2, 10),
	}, []string{"outcome"})}
}

func (m measuredAnalyzer) Analyze(ctx context.Context, recording pipeline.Recording, onStep func(api.AnalysisStep)) (pipeline.Output, error) {
	startedAt := time.Now()
	output, err := m.analyzer.Analyze(ctx, recording, onStep)
	outcome := "done"
	if unusableErr, isUnusable := errors.AsType[*unusable.Error](err); isUnusable {
		outcome = string(unusableErr.Code)
	} else if err != nil {
		outcome = "error"
	}
	m.durations.WithLabelValues(outcome).Observe(time.Since(startedAt).Seconds())
	return output, err
}
