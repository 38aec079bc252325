package property

import (
	"context"
	"sync"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"

	"hahlo/server/dev/providerfake"
	"hahlo/server/internal/api"
)

func TestCachedCopyEqualsTheFetchedProperty(t *testing.T) {
	f := newFixture(t)
	fetched := f.mustFindByID(t, largePropertyID)
	f.failProvider("/")

	if difference := cmp.Diff(fetched, f.mustFindByID(t, largePropertyID)); difference != "" {
		t.Error(difference)
	}
}

func TestPositionInACachedPropertyNeedsNoRequest(t *testing.T) {
	f := newFixture(t)
	f.mustFindByID(t, smallPropertyID)
	f.requestCount.Store(0)

	f.mustFindByPosition(t, providerfake.SimulatedPosition)

	f.assertRequestCount(t, 0)
}

func TestConcurrentLookupsMakeOneRequestToEachProvider(t *testing.T) {
	f := newFixture(t)

	var group sync.WaitGroup
	for range 20 {
		group.Go(func() {
			if _, err := f.FindByID(t.Context(), smallPropertyID); err != nil {
				t.Error(err)
			}
		})
	}
	group.Wait()

	f.assertRequestCount(t, 2)
}

func TestFetchContinuesAfterItsCallerTimesOut(t *testing.T) {
	f := newFixture(t)
	unblock := f.blockProviders()
	ctx, cancel := context.WithTimeout(t.Context(), 200*time.Millisecond)
	defer cancel()
	if _, err := f.FindByID(ctx, smallPropertyID); err == nil {
		t.Error("expected a timeout")
	}
	unblock()

	f.mustFindByID(t, smallPropertyID)

	f.assertRequestCount(t, 2)
}

func TestExpiredCopyIsRefreshed(t *testing.T) {
	f := newFixture(t)
	f.mustFindByID(t, smallPropertyID)
	f.advanceClock(maxCacheAge)

	if lookup := f.mustFindByID(t, smallPropertyID); lookup.IsStale || !lookup.FetchedAt.Equal(f.now()) {
		t.Errorf("got IsStale %v and FetchedAt %v, expected a copy from %v", lookup.IsStale, lookup.FetchedAt, f.now())
	}
}

func TestExpiredCopyIsServedWithItsDateDuringAnOutage(t *testing.T) {
	f := newFixture(t)
	f.mustFindByID(t, smallPropertyID)
	f.advanceClock(maxCacheAge)
	f.failProvider("/forestcentre")

	for _, lookup := range []api.CompartmentLookup{f.mustFindByID(t, smallPropertyID), f.mustFindByPosition(t, providerfake.SimulatedPosition)} {
		if !lookup.IsStale || !lookup.FetchedAt.Equal(startTime) || len(lookup.Compartments) != 7 {
			t.Errorf("got IsStale %v and FetchedAt %v, expected the copy from %v", lookup.IsStale, lookup.FetchedAt, startTime)
		}
	}
}

func TestExpiredCopyIsServedWhileAProviderHangs(t *testing.T) {
	f := newFixture(t)
	f.mustFindByID(t, smallPropertyID)
	f.advanceClock(maxCacheAge)
	unblock := f.blockProviders()
	defer unblock()

	if !f.mustFindByID(t, smallPropertyID).IsStale {
		t.Error("expected the expired copy")
	}
}

func TestPropertyThatCeasedToExistLeavesTheCache(t *testing.T) {
	f := newFixture(t)
	f.mustFindByID(t, smallPropertyID)
	f.advanceClock(maxCacheAge)
	f.setProviders(providerfake.NewGridHandler(time.Now, 1).ServeHTTP)

	_, err := f.FindByID(t.Context(), smallPropertyID)

	assertErrorCode(t, err, api.ErrorCodePropertyNotFound)
	if _, isCached, _ := f.cache.findByID(t.Context(), smallPropertyID.String()); isCached {
		t.Error("the property is still cached")
	}
}

func TestDeleteExpiredRemovesOnlyCopiesPastRetention(t *testing.T) {
	f := newFixture(t)
	f.mustFindByID(t, smallPropertyID)
	f.advanceClock(time.Hour)
	f.mustFindByID(t, largePropertyID)
	f.advanceClock(retentionPeriod)

	if err := f.DeleteExpired(t.Context()); err != nil {
		t.Fatal(err)
	}

	for id, expected := range map[ID]bool{smallPropertyID: false, largePropertyID: true} {
		if _, isCached, _ := f.cache.findByID(t.Context(), id.String()); isCached != expected {
			t.Errorf("%s: isCached = %v, expected %v", id, isCached, expected)
		}
	}
}
