package analysis

import (
	"math"
	"slices"
	"testing"

	"hahlo/server/internal/analysis/analysistest"
	"hahlo/server/internal/analysis/detection"
	"hahlo/server/internal/analysis/numeric"
	"hahlo/server/internal/analysis/ranging"
	"hahlo/server/internal/api"
	"hahlo/server/internal/standresult"
)

const (
	cameraHeightM = 1.3
	cameraOffsetM = 0.25
)

var levelViewpoint = ranging.Viewpoint{HeightM: cameraHeightM, GetPitchDeg: func(float64) float64 { return 0 }}

// buildRing returns spruces of 30 cm, 10 m away on ground that rises to the north.
func buildRing(count int, gradient, baseVisibility float64) []detection.Trunk {
	trunks := make([]detection.Trunk, count)
	for index := range trunks {
		azimuthDeg := 360 * float64(index) / float64(count)
		trunks[index] = detection.Trunk{
			AzimuthDeg: azimuthDeg, WidthDeg: 1.719, BaseDeviationDeg: 0.2, BaseVisibility: baseVisibility, Confidence: 0.9,
			BaseElevationDeg:     numeric.ToDegrees(math.Atan(gradient*math.Cos(numeric.ToRadians(azimuthDeg)) - cameraHeightM/(10-cameraOffsetM))),
			SpeciesProbabilities: [detection.SpeciesCount]float64{0.1, 0.7, 0.15, 0.05},
		}
	}
	return trunks
}

func getTally(t *testing.T, trunks []detection.Trunk) standresult.Analysis {
	t.Helper()
	tally, err := tallyTrunks(survey{trunks: trunks}, nil, levelViewpoint)
	if err != nil {
		t.Fatal(err)
	}
	return tally
}

func TestATrunkBecomesATree(t *testing.T) {
	tree := getTally(t, buildRing(20, 0, 1)).Trees[0]
	if math.Abs(tree.DbhCm-30) > 1 || math.Abs(tree.DistanceM-10) > 0.3 || tree.Species != api.SpeciesSpruce || tree.TallyWeight != 1 {
		t.Errorf("tree = %+v", tree)
	}
}

func TestCalibrationWidensThickTrunksAndNarrowsThinOnes(t *testing.T) {
	trunk := detection.Trunk{WidthDeg: 1.2}
	if thinDeg, thickDeg := calibrateWidth(trunk, 5), calibrateWidth(trunk, 25); thinDeg >= 1.2 || thickDeg <= 1.2 {
		t.Errorf("widths = %.3f° at 5 m and %.3f° at 25 m", thinDeg, thickDeg)
	}
}

func TestCalibrationNarrowsAnImpreciseWidth(t *testing.T) {
	preciseDeg := calibrateWidth(detection.Trunk{WidthDeg: 1.2, WidthDeviation: 0.02}, 15)
	if impreciseDeg := calibrateWidth(detection.Trunk{WidthDeg: 1.2, WidthDeviation: 0.15}, 15); impreciseDeg > 0.97*preciseDeg {
		t.Errorf("width = %.3f°, and %.3f° when precise", impreciseDeg, preciseDeg)
	}
}

func TestAnEmptyPlotIsUnusable(t *testing.T) {
	_, err := tallyTrunks(survey{}, nil, levelViewpoint)
	analysistest.ExpectCode(t, err, api.ErrorCodeNoTrees)
}

func TestATreeJustUnderTheSlotIsListedWithoutWeight(t *testing.T) {
	trunks := buildRing(20, 0, 1)
	trunks[0].WidthDeg = 1
	if tree := getTally(t, trunks).Trees[0]; tree.AzimuthDeg != 0 || tree.TallyWeight != 0 {
		t.Errorf("tree = %+v", tree)
	}
}

func TestAnUnlikelyTrunkIsNotListed(t *testing.T) {
	trunks := buildRing(20, 0, 1)
	trunks[0].Confidence = 0.2
	if count := len(getTally(t, trunks).Trees); count != 19 {
		t.Errorf("%d trees, expected 19", count)
	}
}

func TestWeakerResultsHaveWarnings(t *testing.T) {
	for _, test := range []struct {
		trunks   []detection.Trunk
		expected []api.ResultWarning
	}{
		{buildRing(20, 0.05, 0.9), nil},
		{buildRing(20, 0.3, 0.9), []api.ResultWarning{api.ResultWarningSteepGround}},
		{buildRing(20, 0, 0.1), []api.ResultWarning{api.ResultWarningHiddenBases}},
		{buildRing(5, 0, 0.9), []api.ResultWarning{api.ResultWarningFewTrees}},
	} {
		if warnings := getTally(t, test.trunks).Warnings; !slices.Equal(warnings, test.expected) {
			t.Errorf("warnings = %v, expected %v", warnings, test.expected)
		}
	}
}

func TestUnevenGroundWithoutASlopeHasTheGroundWarning(t *testing.T) {
	trunks := buildRing(20, 0, 0.9)
	for index, trunk := range trunks {
		trunks[index].BaseElevationDeg += 4 * math.Sin(3*numeric.ToRadians(trunk.AzimuthDeg))
	}
	if warnings := getTally(t, trunks).Warnings; !slices.Equal(warnings, []api.ResultWarning{api.ResultWarningSteepGround}) {
		t.Errorf("warnings = %v", warnings)
	}
}

func TestAPoorViewHasItsWarning(t *testing.T) {
	for expected, found := range map[api.ResultWarning]survey{
		api.ResultWarningBlockedView: {trunks: buildRing(20, 0, 0.9), hiddenShare: 0.2},
		api.ResultWarningMotionBlur:  {trunks: buildRing(20, 0, 0.9), smearDeg: 0.9},
	} {
		if tally, err := tallyTrunks(found, nil, levelViewpoint); !slices.Equal(tally.Warnings, []api.ResultWarning{expected}) {
			t.Errorf("warnings = %v, expected %v; error = %v", tally.Warnings, expected, err)
		}
	}
}

func TestDoubtfulTrunksAloneAreNotAForest(t *testing.T) {
	_, err := tallyTrunks(survey{trunks: []detection.Trunk{{WidthDeg: 2, Confidence: 0.45}}}, nil, levelViewpoint)
	analysistest.ExpectCode(t, err, api.ErrorCodeNoTrees)
}

func TestAPlotWithoutACountedTreeIsUnusable(t *testing.T) {
	_, err := tallyTrunks(survey{trunks: []detection.Trunk{{WidthDeg: 1, Confidence: 0.9}}}, nil, levelViewpoint)
	analysistest.ExpectCode(t, err, api.ErrorCodeNoTrees)
}
