// Package ranging finds the distance to each trunk.
//
// On level ground, the tangent of a base's depression is the camera's height divided by the
// distance. Ground that rises or falls adds to it, and one trunk cannot tell which is which. The
// whole circle can: the ground is smooth, and a stand's diameters do not depend on direction. Both
// statements are linear in inverse distance, so the estimate is that of a Gaussian process.
package ranging

import (
	"math"

	"gonum.org/v1/gonum/floats"
	"gonum.org/v1/gonum/spatial/r2"

	"hahlo/server/internal/analysis/detection"
	"hahlo/server/internal/analysis/numeric"
)

const (
	iterationCount = 12
	// The iteration starts from an ordinary stand, and then measures both figures.
	initialDiameterM = 0.22
	initialSpread    = 0.25

	// CameraOffsetM is how far the camera is in front of the turning axis: the middle of the range from
	// 0 to 0.5 m. The hand sways too much for the views' parallax to measure it any better.
	CameraOffsetM = 0.25
)

// Estimate is the geometry of a plot.
type Estimate struct {
	// DistancesM holds each trunk's horizontal distance from the turning axis.
	DistancesM []float64
	SlopeDeg   float64
}

// sighting is one trunk in the terms of the model.
type sighting struct {
	bearing r2.Vec
	// width is the diameter divided by the distance.
	width float64
	// drop is the tangent of the base's depression.
	drop, dropVariance float64

	// inverseDistance is the current estimate, and varianceScale how atypical its diameter is.
	inverseDistance, varianceScale float64
}

// EstimateDistances ranges at least one trunk. It fits ground from smooth to hilly, and weights the
// fits by their likelihood.
func EstimateDistances(trunks []detection.Trunk, cameraHeightM float64) Estimate {
	models := numeric.Map([]float64{0.04, 0.08, 0.16, 0.32, 0.64}, func(hillDeviationM float64) plotModel {
		model := plotModel{
			cameraHeightM: cameraHeightM, hillDeviationM: hillDeviationM, sightings: numeric.Map(trunks, newSighting),
			inverseDiameter: 1 / initialDiameterM, spread: initialSpread,
		}
		for range iterationCount {
			model.update()
		}
		return model
	})
	logTotal := floats.LogSumExp(numeric.Map(models, func(model plotModel) float64 { return model.logLikelihood }))
	estimate := Estimate{DistancesM: make([]float64, len(trunks))}
	for _, model := range models {
		weight := math.Exp(model.logLikelihood - logTotal)
		floats.AddScaled(estimate.DistancesM, weight, numeric.Map(model.sightings, func(tree sighting) float64 { return 1 / tree.inverseDistance }))
		estimate.SlopeDeg += weight * numeric.ToDegrees(math.Atan(r2.Norm(model.gradient)))
	}
	floats.AddConst(CameraOffsetM, estimate.DistancesM)
	return estimate
}

func newSighting(trunk detection.Trunk) sighting {
	east, north := math.Sincos(numeric.ToRadians(trunk.AzimuthDeg))
	drop := -math.Tan(numeric.ToRadians(trunk.BaseElevationDeg))
	return sighting{
		bearing: r2.Vec{X: east, Y: north}, width: trunk.GetDiameterAt(1), varianceScale: 1,
		drop: drop, dropVariance: numeric.Square(numeric.ToRadians(trunk.BaseDeviationDeg) * (1 + drop*drop)),
	}
}
