package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"hahlo/server/internal/account"
	"hahlo/server/internal/api"
	"hahlo/server/internal/apperror"
	"hahlo/server/internal/config"
	"hahlo/server/internal/database"
	"hahlo/server/internal/events"
	"hahlo/server/internal/jobs"
	"hahlo/server/internal/measurement"
	"hahlo/server/internal/media"
	"hahlo/server/internal/prices"
	"hahlo/server/internal/property"
	"hahlo/server/internal/provider/forestcentre"
	"hahlo/server/internal/provider/landsurvey"
	"hahlo/server/internal/provider/luke"
)

const readinessTimeout = 3 * time.Second

// services are the connections and features that both roles use.
type services struct {
	config  config.Shared
	logger  *slog.Logger
	metrics *prometheus.Registry

	db    *gorm.DB
	redis *redis.Client
	media *media.Store

	events       *events.Bus
	queue        *jobs.Queue
	accounts     *account.Service
	measurements *measurement.Service
	prices       *prices.Service
	properties   *property.Service
}

func openServices(ctx context.Context, settings config.Shared, logger *slog.Logger) (*services, error) {
	s := &services{config: settings, logger: logger, metrics: prometheus.NewRegistry()}
	if err := s.openConnections(ctx); err != nil {
		s.closeConnections()
		return nil, err
	}
	s.events = events.NewBus(s.redis, settings.RedisPrefix, logger)
	s.queue = jobs.NewQueue(s.redis, settings.RedisPrefix)
	s.measurements = &measurement.Service{DB: s.db, Media: s.media, Queue: s.queue, Events: s.events, Logger: logger}
	s.accounts = &account.Service{DB: s.db, Events: s.events, Measurements: s.measurements}

	providers := settings.Providers
	s.prices = prices.NewService(s.db, luke.NewClient(providers.LukeURL), time.Now)
	s.properties = property.NewService(
		s.db, landsurvey.NewClient(providers.LandSurveyURL), forestcentre.NewClient(providers.ForestCentreURL), time.Now, logger)
	return s, nil
}

func (s *services) openConnections(ctx context.Context) error {
	redisOptions, err := redis.ParseURL(s.config.RedisURL)
	if err != nil {
		// The parser's error quotes the URL, with its password.
		return errors.New("REDIS_URL must have the form redis://[user:password@]host:port/database")
	}
	redisOptions.ContextTimeoutEnabled = true
	s.redis = redis.NewClient(redisOptions)
	if err := s.redis.Ping(ctx).Err(); err != nil {
		return fmt.Errorf("connect to Redis: %w", err)
	}
	if s.db, err = database.Open(s.config.DatabaseURL); err != nil {
		return err
	}
	if err := database.CheckSchema(ctx, s.db); err != nil {
		return err
	}
	s.media, err = media.NewStore(s.config.DataDirectory, s.db)
	return err
}

func (s *services) closeConnections() {
	if s.redis != nil {
		_ = s.redis.Close()
	}
	if s.db != nil {
		_ = database.Close(s.db)
	}
}

func (s *services) checkReadiness(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := s.db.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return apperror.Wrap(err, api.ErrorCodeUnavailable, "PostgreSQL is unreachable")
	}
	if err := s.redis.Ping(ctx).Err(); err != nil {
		return apperror.Wrap(err, api.ErrorCodeUnavailable, "Redis is unreachable")
	}
	if err := s.media.CheckWritable(); err != nil {
		return apperror.Wrap(err, api.ErrorCodeUnavailable, "the video directory is not writable")
	}
	return nil
}
