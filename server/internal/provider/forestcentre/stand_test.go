package forestcentre

import (
	"encoding/json"
	"fmt"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"
	"github.com/oapi-codegen/runtime/types"

	"hahlo/server/internal/api"
)

const (
	squareWithHole = `{"type": "Polygon", "coordinates": [
	  [[400000, 6900000], [400100, 6900000], [400100, 6900100], [400000, 6900100], [400000, 6900000]],
	  [[400010, 6900010], [400010, 6900020], [400020, 6900020], [400020, 6900010], [400010, 6900010]]]}`
	allAttributes = `{
	  "standid": 501, "municipalitynumber": "091", "standnumber": 12, "standnumberextension": "1",
	  "developmentclass": "03", "maintreespecies": "29", "meanage": 44, "basalarea": 21.5, "stemcount": 810,
	  "proportionpine": 0.07, "proportionspruce": 0.285, "proportionother": 0.645,
	  "meandiameter": 19.4, "meanheight": 18.2, "volume": 180.5, "sawlogvolume": 52, "pulpwoodvolume": 124.1,
	  "cuttingtype": "3", "cuttingproposalyear": 2030, "cuttingrestriction": "2", "futureattribute": [],
	  "measurementdate": "2023-08-02T00:00:00+03:00", "treestanddatadate": "2026-01-01T00:00:00+02:00"}`
)

func buildResponse(geometry, properties string) []byte {
	return fmt.Appendf(nil, `{"totalFeatures": "unknown", "features": [{"geometry": %s, "properties": %s}]}`, geometry, properties)
}

func mustParseStand(t *testing.T, geometry, properties string) Stand {
	t.Helper()
	stands, err := parseStands(buildResponse(geometry, properties))
	if err != nil {
		t.Fatal(err)
	}
	return stands[0]
}

func TestParseStandsConvertsEveryAttribute(t *testing.T) {
	expected := api.Compartment{
		ID: "501", Number: "12.1",
		DevelopmentClass: new(api.DevelopmentClassAdvancedThinning),
		MainSpecies:      new(api.OfficialSpeciesBroadleaf),
		SpeciesShares:    &api.OfficialSpeciesShares{PinePct: 7, SprucePct: 28.5, OtherPct: 64.5},
		AgeYears:         new(44), BasalAreaM2Ha: new(21.5), TrunksPerHa: new(810),
		MeanDiameterCm: new(19.4), MeanHeightM: new(18.2),
		VolumeM3Ha: new(180.5), LogM3Ha: new(52.0), PulpM3Ha: new(124.1),
		ProposedFelling: new(api.ProposedFellingTypeThinning), ProposedFellingYear: new(2030), HasFellingRestriction: true,
		InventoryDate: &types.Date{Time: time.Date(2023, 8, 2, 0, 0, 0, 0, time.UTC)},
		DataDate:      &types.Date{Time: time.Date(2026, 1, 1, 0, 0, 0, 0, time.UTC)},
	}

	if difference := cmp.Diff(expected, mustParseStand(t, squareWithHole, allAttributes).Attributes); difference != "" {
		t.Error(difference)
	}
}

func TestParseStandsLeavesNullAndUnknownValuesAbsent(t *testing.T) {
	stand := mustParseStand(t, "null", `{"standid": 501, "standnumber": 12, "volume": null, "cuttingrestriction": null,
	  "maintreespecies": "99", "developmentclass": "XX", "cuttingtype": "0", "cuttingproposalyear": 2030}`)

	if difference := cmp.Diff(api.Compartment{ID: "501", Number: "12"}, stand.Attributes); difference != "" {
		t.Error(difference)
	}
}

func TestParseStandsKeepsHoles(t *testing.T) {
	if areaM2 := mustParseStand(t, squareWithHole, allAttributes).Geometry.Area(); areaM2 != 9900 {
		t.Errorf("area = %v m², expected 9900", areaM2)
	}
}

func TestParseStandsAcceptsAnEmptyCollection(t *testing.T) {
	if stands, err := parseStands([]byte(`{"features": [], "crs": null}`)); err != nil || len(stands) != 0 {
		t.Errorf("got %v, %v, expected no stands", stands, err)
	}
}

func TestParseStandsRejectsAMalformedResponse(t *testing.T) {
	for name, body := range map[string][]byte{
		"XML exception":    []byte(`<ows:ExceptionReport/>`),
		"JSON exception":   []byte(`{"exceptions": []}`),
		"no stand ID":      buildResponse(squareWithHole, `{}`),
		"unknown geometry": buildResponse(`{"type": "Circle"}`, allAttributes),
	} {
		if _, err := parseStands(body); err == nil {
			t.Errorf("%s: expected an error", name)
		}
	}
}

func FuzzParseStands(f *testing.F) {
	f.Add(buildResponse(squareWithHole, allAttributes))
	f.Add(buildResponse(`{"type": "MultiPolygon", "coordinates": [[[[400000, 6900000]], []], []]}`, `{"standid": 1}`))
	f.Fuzz(func(t *testing.T, body []byte) {
		stands, _ := parseStands(body)
		for _, stand := range stands {
			if err := stand.Geometry.Validate(); err != nil {
				t.Error(err)
			}
			var decoded api.Compartment
			encoded, _ := json.Marshal(stand.Attributes)
			if err := json.Unmarshal(encoded, &decoded); err != nil || stand.Key() == "" {
				t.Errorf("the attributes %s are not a valid compartment: %v", encoded, err)
			}
		}
	})
}
