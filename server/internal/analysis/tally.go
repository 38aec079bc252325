package analysis

import (
	"cmp"
	"math"
	"slices"

	"gonum.org/v1/gonum/floats"
	"gonum.org/v1/gonum/floats/scalar"

	"hahlo/server/internal/analysis/detection"
	"hahlo/server/internal/analysis/numeric"
	"hahlo/server/internal/analysis/ranging"
	"hahlo/server/internal/analysis/stereo"
	"hahlo/server/internal/analysis/unusable"
	"hahlo/server/internal/api"
	"hahlo/server/internal/standresult"
)

const (
	// minForestConfidence must be reached by one counted trunk. Doubtful ones occur in any scene.
	minForestConfidence = 0.78
	// These leave out the uncounted trunks that no user would want to count.
	minListedWidthDeg    = 0.9
	minListedProbability = 0.4
)

// tallyTrunks ranges the trunks and counts those that are wider than the slot. It sorts and
// calibrates found.trunks in place.
func tallyTrunks(found survey, details []stereo.Detail, viewpoint ranging.Viewpoint) (standresult.Analysis, error) {
	trunks := found.trunks
	slices.SortStableFunc(trunks, func(a, b detection.Trunk) int { return cmp.Compare(a.AzimuthDeg, b.AzimuthDeg) })
	estimate := ranging.EstimateDistances(trunks, details, viewpoint)
	for index, distanceM := range estimate.DistancesM {
		trunks[index].WidthDeg = calibrateWidth(trunks[index], distanceM)
	}
	weights := assignWeights(trunks, found.hiddenShare)

	tally, isForest := standresult.Analysis{Warnings: listWarnings(found, weights, estimate)}, false
	for index, trunk := range trunks {
		isCounted := weights[index] > 0
		if isCounted || trunk.WidthDeg >= minListedWidthDeg && getTreeProbability(trunk) >= minListedProbability {
			tally.Trees = append(tally.Trees, newObservation(len(tally.Trees)+1, trunk, estimate.DistancesM[index], weights[index]))
		}
		isForest = isForest || isCounted && trunk.Confidence >= minForestConfidence
	}
	if !isForest {
		return standresult.Analysis{}, unusable.Errorf(api.ErrorCodeNoTrees, "none of %d candidates is clearly a tree and %g° wide", len(trunks), criticalAngleDeg)
	}
	return tally, nil
}

// calibrateWidth undoes the networks' pull towards the typical diameter of their training trees, and
// allows for narrow trunks outnumbering wide ones.
func calibrateWidth(trunk detection.Trunk, distanceM float64) float64 {
	// In rendered validation stands, log width error has the slope -shrinkage against log diameter, and
	// is zero at unbiasedDiameterM.
	const (
		unbiasedDiameterM = 0.35
		shrinkage         = 0.03
	)
	// The density of log width falls as width⁻², which moves the mean of a normal error by this much.
	priorShift := -2 * numeric.Square(trunk.WidthDeviation)
	return trunk.WidthDeg * math.Pow(trunk.GetDiameterAt(distanceM)/unbiasedDiameterM, shrinkage) * math.Exp(priorShift)
}

func newObservation(id int, trunk detection.Trunk, distanceM, tallyWeight float64) api.TreeObservation {
	species := [detection.SpeciesCount]api.Species{api.SpeciesPine, api.SpeciesSpruce, api.SpeciesBirch, api.SpeciesOtherBroadleaf}
	probabilities := numeric.Map(trunk.SpeciesProbabilities[:], func(probability float64) float64 { return scalar.Round(probability, 4) })
	return api.TreeObservation{
		ID:              id,
		AzimuthDeg:      math.Mod(scalar.Round(trunk.AzimuthDeg, 2), 360),
		ElevationDeg:    scalar.Round(trunk.ElevationDeg, 2),
		AngularWidthDeg: scalar.Round(trunk.WidthDeg, 3),
		DistanceM:       scalar.Round(distanceM, 2),
		DbhCm:           scalar.Round(100*trunk.GetDiameterAt(distanceM), 1),
		TallyWeight:     tallyWeight,
		Species:         species[floats.MaxIdx(probabilities)],
		SpeciesProbabilities: api.SpeciesProbabilities{
			Pine: probabilities[0], Spruce: probabilities[1], Birch: probabilities[2], OtherBroadleaf: probabilities[3],
		},
	}
}
