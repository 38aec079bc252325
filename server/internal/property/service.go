// Package property finds a property's boundary and forest compartments, by ID or by position.
package property

import (
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"time"

	"golang.org/x/sync/singleflight"
	"gorm.io/gorm"

	"hahlo/server/internal/api"
	"hahlo/server/internal/apperror"
	"hahlo/server/internal/geometry"
	"hahlo/server/internal/provider/landsurvey"
)

const (
	// maxCacheAge is how long a cached property is served without asking the providers.
	maxCacheAge = 7 * 24 * time.Hour
	// retentionPeriod is how long an expired copy is kept for outages.
	retentionPeriod = 365 * 24 * time.Hour
	// refreshWaitTimeout is how long a request that has an expired copy waits for a new one.
	refreshWaitTimeout = 5 * time.Second
)

// Service serves properties from its cache and from the providers.
type Service struct {
	cache   cache
	parcels ParcelSource
	stands  StandSource
	now     func() time.Time
	logger  *slog.Logger
	flights singleflight.Group
}

// NewService returns a Service that caches in db.
func NewService(db *gorm.DB, parcels ParcelSource, stands StandSource, now func() time.Time, logger *slog.Logger) *Service {
	return &Service{cache: cache{db: db}, parcels: parcels, stands: stands, now: now, logger: logger}
}

// FindByID fails with property_not_found, or with provider_unavailable when there is no cached copy.
func (s *Service) FindByID(ctx context.Context, id ID) (Lookup, error) {
	lookup, err := s.loadProperty(ctx, id)
	if errors.Is(err, landsurvey.ErrNoParcel) {
		return lookup, apperror.New(api.ErrorCodePropertyNotFound, "no property has the ID %s", id)
	}
	return lookup, err
}

// FindByPosition returns the property and the compartment under position. Either can be absent. It
// fails with provider_unavailable when there is no cached copy.
func (s *Service) FindByPosition(ctx context.Context, position api.Position) (Lookup, error) {
	lookup, err := s.loadPropertyAt(ctx, position)
	if errors.Is(err, landsurvey.ErrNoParcel) {
		return Lookup{Compartments: json.RawMessage("[]"), FetchedAt: s.now().UTC()}, nil
	}
	if err != nil {
		return Lookup{}, err
	}
	lookup.CompartmentID, err = s.cache.findCompartmentID(ctx, lookup.PropertyID, geometry.Project(position))
	return lookup, err
}

// DeleteExpired removes the cached properties that are too old to serve during an outage.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return s.cache.deleteRows(ctx, "fetched_at < ?", s.now().Add(-retentionPeriod))
}

func (s *Service) loadProperty(ctx context.Context, id ID) (Lookup, error) {
	cached, isCached, err := s.cache.findByID(ctx, id.String())
	if err != nil {
		return cached, err
	}
	fetch := func(ctx context.Context) (Lookup, error) { return s.fetchProperty(ctx, id) }
	if !isCached {
		return fetch(ctx)
	}
	return s.refreshIfExpired(ctx, cached, fetch)
}

func (s *Service) loadPropertyAt(ctx context.Context, position api.Position) (Lookup, error) {
	if !geometry.IsNearFinland(position) {
		return Lookup{}, landsurvey.ErrNoParcel
	}
	cached, isCached, err := s.cache.findByPoint(ctx, geometry.Project(position))
	if err != nil {
		return cached, err
	}
	fetch := func(ctx context.Context) (Lookup, error) { return s.fetchPropertyAt(ctx, position) }
	if !isCached {
		return fetch(ctx)
	}
	return s.refreshIfExpired(ctx, cached, fetch)
}

func (s *Service) refreshIfExpired(ctx context.Context, cached Lookup, fetch fetchFunc) (Lookup, error) {
	if s.isFresh(cached) {
		return cached, nil
	}
	waitContext, cancel := context.WithTimeout(ctx, refreshWaitTimeout)
	defer cancel()
	refreshed, err := fetch(waitContext)
	if !apperror.HasCode(err, api.ErrorCodeProviderUnavailable) {
		return refreshed, err
	}
	s.logger.WarnContext(ctx, "serving an expired property", "error", err)
	cached.IsStale = true
	return cached, nil
}

func (s *Service) isFresh(cached Lookup) bool {
	return s.now().Sub(cached.FetchedAt) < maxCacheAge
}
