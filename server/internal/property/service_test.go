package property

import (
	"math"
	"testing"

	"github.com/peterstace/simplefeatures/geom"

	"hahlo/server/dev/providerfake"
	"hahlo/server/internal/api"
	"hahlo/server/internal/geometry"
)

func TestFindByIDReturnsOnlyThePropertysOwnCompartments(t *testing.T) {
	assertNumbers(t, newFixture(t).mustFindByID(t, smallPropertyID).Compartments, "18", "19", "20", "21", "22", "23", "24")
}

func TestCompartmentsCoverEveryParcelOnce(t *testing.T) {
	lookup := newFixture(t).mustFindByID(t, largePropertyID)

	totalAreaHa := 0.0
	for _, compartment := range lookup.Compartments {
		totalAreaHa += compartment.AreaHa
	}
	if len(lookup.Compartments) != 25 || math.Abs(totalAreaHa-lookup.Property.AreaHa) > 0.05 {
		t.Errorf("got %d compartments of %v ha, expected 25 of %v ha", len(lookup.Compartments), totalAreaHa, lookup.Property.AreaHa)
	}
}

func TestUnknownPropertyIsNotFound(t *testing.T) {
	_, err := newFixture(t).FindByID(t.Context(), ID{182, 403, 2, 16})

	assertErrorCode(t, err, api.ErrorCodePropertyNotFound)
}

func TestFindByPositionFindsTheCompartmentFarFromAnyBoundary(t *testing.T) {
	lookup := newFixture(t).mustFindByPosition(t, providerfake.SimulatedPosition)

	if lookup.Property.ID != providerfake.SmallPropertyID || *lookup.CompartmentID != "31000021" {
		t.Errorf("got compartment %s of %s, expected 31000021", *lookup.CompartmentID, lookup.Property.ID)
	}
}

func TestPositionInAHoleOfACachedPropertyHasNoProperty(t *testing.T) {
	f := newFixture(t)
	f.mustFindByID(t, largePropertyID)
	holeCenter := geometry.Project(api.Position{Lat: 61.879, Lon: 25.235}).Add(geom.XY{X: 142, Y: -83})

	if lookup := f.mustFindByPosition(t, geometry.Unproject(holeCenter)); lookup.Property != nil {
		t.Errorf("got property %s, expected none", lookup.Property.ID)
	}
}

func TestPositionOutsideFinlandIsNotSentToTheProviders(t *testing.T) {
	f := newFixture(t)

	f.mustFindByPosition(t, api.Position{Lat: 0, Lon: 117})

	f.assertRequestCount(t, 0)
}

func TestOutageWithoutACachedCopyIsReported(t *testing.T) {
	for _, pathPrefix := range []string{"/landsurvey", "/forestcentre"} {
		t.Run(pathPrefix, func(t *testing.T) {
			f := newFixture(t)
			f.failProvider(pathPrefix)

			_, err := f.FindByPosition(t.Context(), providerfake.SimulatedPosition)

			assertErrorCode(t, err, api.ErrorCodeProviderUnavailable)
		})
	}
}
