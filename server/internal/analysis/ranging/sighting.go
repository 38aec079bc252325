package ranging

import (
	"math"

	"gonum.org/v1/gonum/spatial/r2"

	"hahlo/server/internal/analysis/detection"
	"hahlo/server/internal/analysis/numeric"
)

// Degrees of freedom of Student distributions. Their heavy tails let a thin tree under a mature stand
// keep its own distance, and let a rock or a bush that was taken for the ground be ignored.
const (
	diameterTailDegrees = 4
	dropTailDegrees     = 3
)

// minDropVariance keeps an exact base from dividing by zero.
const minDropVariance = 1e-10

// sighting is one trunk in the terms of the model.
type sighting struct {
	bearing r2.Vec
	// width and axisWidth are the diameter divided by the distance from the camera and the turning axis.
	width, axisWidth float64
	// drop is the tangent of the base's depression.
	drop, dropVariance float64

	// inverseDistance is the current estimate.
	inverseDistance float64
	// priorVariance is what the unknown diameter adds to the variance of drop.
	priorVariance float64
	// These multiply the variances of a Gaussian model, so that it acts like the true distributions.
	diameterTailScale, diameterSkewScale, dropTailScale float64
}

func newSighting(trunk detection.Trunk) sighting {
	east, north := math.Sincos(numeric.ToRadians(trunk.AzimuthDeg))
	drop := -math.Tan(numeric.ToRadians(trunk.BaseElevationDeg))
	return sighting{
		bearing: r2.Vec{X: east, Y: north}, axisWidth: trunk.GetDiameterAt(1),
		drop: drop, dropVariance: max(numeric.Square(numeric.ToRadians(trunk.BaseDeviationDeg)*(1+drop*drop)), minDropVariance),
		diameterTailScale: 1, diameterSkewScale: 1, dropTailScale: 1,
	}
}

// getTailScale returns the variance scale of a Student distribution at squaredScore variances from its mean.
func getTailScale(degrees, squaredScore float64) float64 {
	return (degrees + squaredScore) / (degrees + 1)
}

// getLogTailPrior returns the log probability of the tail scales, without its constant.
func (s sighting) getLogTailPrior() float64 {
	getCost := func(scale float64) float64 { return (math.Log(scale) + 1/scale) / 2 }
	return -diameterTailDegrees*getCost(s.diameterTailScale) - dropTailDegrees*getCost(s.dropTailScale)
}
