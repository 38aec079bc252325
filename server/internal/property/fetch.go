package property

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/peterstace/simplefeatures/geom"
	"golang.org/x/sync/errgroup"

	"hahlo/server/internal/api"
	"hahlo/server/internal/apperror"
	"hahlo/server/internal/geometry"
	"hahlo/server/internal/provider"
	"hahlo/server/internal/provider/forestcentre"
	"hahlo/server/internal/provider/landsurvey"
)

const (
	fetchTimeout               = 90 * time.Second
	maxConcurrentStandRequests = 4
)

// ParcelSource provides parcels. Both methods return landsurvey.ErrNoParcel when none matches.
type ParcelSource interface {
	FetchParcels(ctx context.Context, reference string) ([]landsurvey.Parcel, error)
	FetchParcelAt(ctx context.Context, point geom.XY) (landsurvey.Parcel, error)
}

// StandSource provides the stands that intersect a box.
type StandSource interface {
	FetchStands(ctx context.Context, box geom.Envelope) ([]forestcentre.Stand, error)
}

type fetchFunc func(ctx context.Context) (Lookup, error)

func (s *Service) fetchProperty(ctx context.Context, id ID) (Lookup, error) {
	return s.fetchOnce(ctx, id.String(), func(ctx context.Context) (Lookup, error) {
		// Another fetch can have finished since the caller read the cache.
		if cached, isCached, err := s.cache.findByID(ctx, id.String()); err != nil || (isCached && s.isFresh(cached)) {
			return cached, err
		}
		return s.updateCache(ctx, id)
	})
}

func (s *Service) fetchPropertyAt(ctx context.Context, position api.Position) (Lookup, error) {
	return s.fetchOnce(ctx, fmt.Sprint(position), func(ctx context.Context) (Lookup, error) {
		parcel, err := s.parcels.FetchParcelAt(ctx, geometry.Project(position))
		if errors.Is(err, landsurvey.ErrNoParcel) {
			return Lookup{}, err
		}
		if err != nil {
			return Lookup{}, wrapOutage(err, "the Land Survey")
		}
		id, err := ParseID(parcel.Reference)
		if err != nil {
			return Lookup{}, wrapOutage(err, "the Land Survey")
		}
		return s.fetchProperty(ctx, id)
	})
}

// fetchOnce shares one fetch between concurrent callers with the same key. The fetch outlives a
// caller that stops waiting, so that the caller's next attempt finds the result in the cache.
func (s *Service) fetchOnce(ctx context.Context, key string, fetch fetchFunc) (Lookup, error) {
	results := s.flights.DoChan(key, func() (lookup any, err error) {
		// DoChan would rethrow a panic where the HTTP server cannot recover it.
		defer func() {
			if recovered := recover(); recovered != nil {
				lookup, err = Lookup{}, fmt.Errorf("property fetch panicked: %v", recovered)
			}
		}()
		fetchContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), fetchTimeout)
		defer cancel()
		return fetch(fetchContext)
	})
	select {
	case result := <-results:
		return result.Val.(Lookup), result.Err
	case <-ctx.Done():
		return Lookup{}, wrapOutage(ctx.Err(), "a provider")
	}
}

// updateCache replaces the cached copy, or removes it when the property no longer exists.
func (s *Service) updateCache(ctx context.Context, id ID) (Lookup, error) {
	parcels, err := s.parcels.FetchParcels(ctx, id.Reference())
	if errors.Is(err, landsurvey.ErrNoParcel) {
		return Lookup{}, cmp.Or(s.cache.deleteRows(ctx, "property_id = ?", id.String()), err)
	}
	if err != nil {
		return Lookup{}, wrapOutage(err, "the Land Survey")
	}
	stands, err := s.fetchStands(ctx, parcels)
	if err != nil {
		return Lookup{}, wrapOutage(err, "the Forest Centre")
	}
	overlaid, err := overlayStands(id, parcels, stands)
	if err != nil {
		return Lookup{}, err
	}
	lookup, err := encodeLookup(overlaid, s.now())
	if err != nil {
		return Lookup{}, err
	}
	return lookup, s.cache.save(ctx, lookup, overlaid.outlines)
}

// fetchStands queries each parcel's own box, because a property's parcels can lie far apart.
func (s *Service) fetchStands(ctx context.Context, parcels []landsurvey.Parcel) ([]forestcentre.Stand, error) {
	standsByParcel := make([][]forestcentre.Stand, len(parcels))
	group, groupContext := errgroup.WithContext(ctx)
	group.SetLimit(maxConcurrentStandRequests)
	for index, parcel := range parcels {
		group.Go(func() (err error) {
			standsByParcel[index], err = s.stands.FetchStands(groupContext, parcel.Geometry.Envelope())
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}
	return provider.RemoveDuplicates(slices.Concat(standsByParcel...)), nil
}

func wrapOutage(cause error, providerName string) error {
	return apperror.Wrap(cause, api.ErrorCodeProviderUnavailable, "%s gave no usable response", providerName)
}
