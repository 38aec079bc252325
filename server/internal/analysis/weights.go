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
)

func getTreeProbability(trunk detection.Trunk) float64 {
	return numeric.Clamp((trunk.Confidence-fusion.MinSupport)/(certainConfidence-fusion.MinSupport), 0, 1)
}

// getTallyProbability returns the probability that trunk is a tree and wider than the slot.
func getTallyProbability(trunk detection.Trunk) float64 {
	logWidth := distuv.Normal{Mu: math.Log(trunk.WidthDeg), Sigma: math.Hypot(trunk.WidthDeviation, sharedWidthDeviation)}
	return getTreeProbability(trunk) * logWidth.Survival(math.Log(criticalAngleDeg))
}

// roundToWeights rounds each probability to 0, 0.5 or 1, and keeps their sum to the nearest 0.5.
// Rounded one by one, they would let a small change of the picture move many trees the same way.
func roundToWeights(probabilities []float64) []float64 {
	weights := numeric.Map(probabilities, func(probability float64) float64 { return probability - math.Mod(probability, borderlineWeight) })
	remainders := floats.SubTo(make([]float64, len(weights)), probabilities, weights)
	for range int(math.Round(floats.Sum(remainders) / borderlineWeight)) {
		index := floats.MaxIdx(remainders)
		weights[index] += borderlineWeight
		remainders[index] -= borderlineWeight
	}
	return weights
}
