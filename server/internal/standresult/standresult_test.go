package standresult

import (
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"
	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"hahlo/server/internal/api"
	"hahlo/server/internal/mensuration"
)

var latitudeDeg = new(62.0)

func buildAnalysis() Analysis {
	return Analysis{
		ModelVersion: "test",
		Warnings:     []api.ResultWarning{api.ResultWarningFewTrees},
		Panorama:     api.PanoramaExtent{TopElevationDeg: 30, BottomElevationDeg: -30},
		Trees: []api.TreeObservation{
			{ID: 1, AzimuthDeg: 200, DistanceM: 4, DbhCm: 30, Species: api.SpeciesPine, TallyWeight: 1},
			{ID: 2, AzimuthDeg: 10, AngularWidthDeg: 2, DbhCm: 24, Species: api.SpeciesPine, TallyWeight: 1},
			{ID: 3, AzimuthDeg: 90, ElevationDeg: 1, DbhCm: 26, Species: api.SpeciesPine, TallyWeight: 1},
		},
	}
}

func mustBuild(t *testing.T, analysis Analysis) api.StandResult {
	t.Helper()
	result, err := Build(analysis, latitudeDeg)
	if err != nil {
		t.Fatal(err)
	}
	return result
}

func mustCorrect(t *testing.T, original api.StandResult, meanHeightM *float64) api.StandResult {
	t.Helper()
	result, err := Correct(original, api.Correction{Trees: ExtractObservations(original), MeanHeightM: meanHeightM}, latitudeDeg)
	if err != nil {
		t.Fatal(err)
	}
	return result
}

func TestBuildOrdersTreesByAzimuth(t *testing.T) {
	trees := mustBuild(t, buildAnalysis()).Trees

	if ids := [3]int{trees[0].ID, trees[1].ID, trees[2].ID}; ids != [3]int{2, 3, 1} {
		t.Errorf("tree IDs = %v, expected [2 3 1]", ids)
	}
}

func TestBuildClampsAnImplausibleDiameter(t *testing.T) {
	analysis := buildAnalysis()
	analysis.Trees[1].DbhCm = 900

	if dbhCm := mustBuild(t, analysis).Trees[0].DbhCm; dbhCm != mensuration.MaxDBHCm {
		t.Errorf("DbhCm = %v, expected %v", dbhCm, mensuration.MaxDBHCm)
	}
}

func TestBuildHasNoNullArrays(t *testing.T) {
	result := mustBuild(t, Analysis{})

	if result.Species == nil || result.Trees == nil || result.Warnings == nil {
		t.Errorf("result = %#v, expected empty slices", result)
	}
}

func TestCorrectionWithoutChangesReproducesTheResult(t *testing.T) {
	analysis := buildAnalysis()
	analysis.HeightScale = 1.1
	original := mustBuild(t, analysis)
	original.MeasurementID = new(uuid.New())

	if difference := cmp.Diff(original, mustCorrect(t, original, nil)); difference != "" {
		t.Error(difference)
	}
}

func TestConfirmSpeciesUpdatesHeights(t *testing.T) {
	original := mustBuild(t, buildAnalysis())

	confirmed, err := ConfirmSpecies(original, []mensuration.Species{mensuration.Spruce}, latitudeDeg)

	if err != nil || confirmed.Trees[0].Species != api.SpeciesSpruce || confirmed.MeanHeightM <= original.MeanHeightM {
		t.Errorf("got %+v, %v, expected spruces taller than %v m", confirmed, err, original.MeanHeightM)
	}
}

func TestValueIsRoundedOnceFromUnroundedVolumes(t *testing.T) {
	// 3 m²/ha × 21.5 m × 0.5 = 32.25 m³/ha: 14.5125 × 80 € + 17.7375 × 25 € = 1,604.44 €.
	// The rounded volumes, 15 and 18, would give 1,650 €.
	result := mustCorrect(t, mustBuild(t, buildAnalysis()), new(21.5))
	priceSet := api.PriceSet{Date: types.Date{Time: time.Date(2026, 12, 17, 0, 0, 0, 0, time.UTC)}, Prices: []api.MarketPrice{
		{Species: api.SpeciesPine, Assortment: api.AssortmentLog, EurPerM3: 80},
		{Species: api.SpeciesPine, Assortment: api.AssortmentPulp, EurPerM3: 25},
	}}

	priced := ApplyPrices(result, priceSet)

	if *priced.ValueEurHa != 1600 || *priced.PriceDate != priceSet.Date {
		t.Errorf("got %v € on %v, expected 1600 € on %v", *priced.ValueEurHa, priced.PriceDate, priceSet.Date)
	}
}

func TestValueIsNullWhenAPriceIsMissing(t *testing.T) {
	priced := ApplyPrices(mustBuild(t, buildAnalysis()), api.PriceSet{})

	if priced.ValueEurHa != nil || priced.PriceDate != nil {
		t.Errorf("got %v on %v, expected nulls", priced.ValueEurHa, priced.PriceDate)
	}
}
