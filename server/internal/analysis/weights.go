package analysis

import (
	"math"

	"gonum.org/v1/gonum/floats"
	"gonum.org/v1/gonum/stat/distuv"

	"hahlo/server/internal/analysis/detection"
	"hahlo/server/internal/analysis/fusion"
	"hahlo/server/internal/analysis/numeric"
)

const (
	// criticalAngleDeg is the 1:50 slot of a relascope with a basal area factor of 1.
	criticalAngleDeg = 1.146
	borderlineWeight = 0.5
	// The probability that a trunk is a tree rises from 0 at fusion.MinSupport to 1 at certainConfidence.
	certainConfidence = 0.55
	// sharedWidthDeviation is the part of a width's relative error that the measurer cannot see,
	// such as that of the focal length.
	sharedWidthDeviation = 0.02
	// missedToHiddenRatio is the share of tally trees that are not found, divided by survey.hiddenShare, in
	// rendered validation stands. Partly occluded trees are missed too.
	missedToHiddenRatio = 3.0
)

func getTreeProbability(trunk detection.Trunk) float64 {
	return numeric.Clamp((trunk.Confidence-fusion.MinSupport)/(certainConfidence-fusion.MinSupport), 0, 1)
}

// getTallyProbability returns the probability that trunk is a tree and wider than the slot. Where
// hiddenShare of the trees are occluded, the critical angle is lowered, by at most the width's deviation.
func getTallyProbability(trunk detection.Trunk, hiddenShare float64) float64 {
	logWidth := distuv.Normal{Mu: math.Log(trunk.WidthDeg), Sigma: math.Hypot(trunk.WidthDeviation, sharedWidthDeviation)}
	// The number of trees is inversely proportional to the square of the slot.
	margin := min(missedToHiddenRatio*hiddenShare/2, logWidth.Sigma)
	return getTreeProbability(trunk) * logWidth.Survival(math.Log(criticalAngleDeg)-margin)
}

// assignWeights rounds each trunk's probability to 0, 0.5 or 1, and keeps their sum to the nearest 0.5.
// Rounded one by one, they would let a small change of the picture move many trees the same way.
func assignWeights(trunks []detection.Trunk, hiddenShare float64) []float64 {
	weights, priorities := make([]float64, len(trunks)), make([]float64, len(trunks))
	remainderSum := 0.0
	for index, trunk := range trunks {
		probability := getTallyProbability(trunk, hiddenShare)
		remainder := math.Mod(probability, borderlineWeight)
		// A trunk that may not be a tree is the last to be rounded up.
		weights[index], priorities[index] = probability-remainder, remainder*numeric.Square(trunk.Confidence)
		remainderSum += remainder
	}
	for range int(math.Round(remainderSum / borderlineWeight)) {
		index := floats.MaxIdx(priorities)
		weights[index] += borderlineWeight
		priorities[index] = 0
	}
	return weights
}
