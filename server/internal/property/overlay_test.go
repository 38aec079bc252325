package property

import (
	"slices"
	"testing"

	"github.com/peterstace/simplefeatures/geom"

	"hahlo/server/internal/api"
	"hahlo/server/internal/geometry"
	"hahlo/server/internal/provider/forestcentre"
	"hahlo/server/internal/provider/landsurvey"
)

func buildPolygon(coordinates ...float64) geom.MultiPolygon {
	return geom.NewSingleRingPolygonXY(coordinates...).TransformXY(geom.XY{X: 400_000, Y: 6_900_000}.Add).AsMultiPolygon()
}

func buildStand(number string, west, east float64) forestcentre.Stand {
	return forestcentre.Stand{
		Geometry:   buildPolygon(west, 0, east, 0, east, 100, west, 100, west, 0),
		Attributes: api.Compartment{ID: number, Number: number},
	}
}

// mustOverlay cuts stands to a parcel of 100 × 100 m.
func mustOverlay(t *testing.T, id ID, stands ...forestcentre.Stand) overlay {
	t.Helper()
	overlaid, err := overlayStands(id, []landsurvey.Parcel{{Geometry: buildPolygon(0, 0, 100, 0, 100, 100, 0, 100, 0, 0)}}, stands)
	if err != nil {
		t.Fatal(err)
	}
	return overlaid
}

func assertNumbers(t *testing.T, compartments []api.Compartment, expected ...string) {
	t.Helper()
	var numbers []string
	for _, compartment := range compartments {
		numbers = append(numbers, compartment.Number)
	}
	if !slices.Equal(numbers, expected) {
		t.Errorf("compartment numbers = %v, expected %v", numbers, expected)
	}
}

func TestCompartmentHasOnlyTheAreaInsideTheProperty(t *testing.T) {
	if areaHa := mustOverlay(t, ID{}, buildStand("1", 60, 300)).compartments[0].AreaHa; areaHa != 0.4 {
		t.Errorf("AreaHa = %v, expected 0.4", areaHa)
	}
}

func TestSliversAndTouchingStandsAreDropped(t *testing.T) {
	overlaid := mustOverlay(t, ID{}, buildStand("1", 0, 98), buildStand("2", 98, 200), buildStand("3", -100, 0), forestcentre.Stand{})

	assertNumbers(t, overlaid.compartments, "1")
}

func TestNarrowStandInsideThePropertyIsKept(t *testing.T) {
	assertNumbers(t, mustOverlay(t, ID{}, buildStand("1", 50, 52)).compartments, "1")
}

func TestCompartmentsAreInNumericOrder(t *testing.T) {
	overlaid := mustOverlay(t, ID{}, buildStand("11", 0, 25), buildStand("10.1", 25, 50), buildStand("9", 50, 75), buildStand("10", 75, 100))

	assertNumbers(t, overlaid.compartments, "9", "10", "10.1", "11")
}

func TestLabelIsInsideAConcaveCompartment(t *testing.T) {
	shape := buildPolygon(0, 0, 100, 0, 100, 10, 10, 10, 10, 100, 0, 100, 0, 0)

	if point := findLabelPoint(shape); !geometry.ContainsPoint(shape, point) {
		t.Errorf("label point %v is outside the compartment", point)
	}
}

func TestPriceRegion(t *testing.T) {
	const helsinki, kuusamo, mariehamn = 91, 305, 478
	for name, test := range map[string]struct {
		standMunicipality, idMunicipality int
		expected                          api.PriceRegion
	}{
		"follows the stand's municipality": {kuusamo, helsinki, api.PriceRegionMPKH07},
		"falls back to the ID's":           {0, helsinki, api.PriceRegionMPKH01},
		"is the whole country in Åland":    {mariehamn, mariehamn, api.PriceRegionFI},
	} {
		t.Run(name, func(t *testing.T) {
			stand := buildStand("1", 0, 100)
			stand.MunicipalityCode = test.standMunicipality

			if region := mustOverlay(t, ID{test.idMunicipality}, stand).property.PriceRegion; region != test.expected {
				t.Errorf("PriceRegion = %s, expected %s", region, test.expected)
			}
		})
	}
}
