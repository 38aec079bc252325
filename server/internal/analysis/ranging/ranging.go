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
	// The log-normal prior of a stand's typical diameter is wide enough for any stand.
	priorDiameterM      = 0.24
	priorDiameterSpread = 0.5
	initialSpread       = 0.25

	// CameraOffsetM is how far the camera is in front of the turning axis: the middle of the range from
	// 0 to 0.5 m. The hand sways too much for the views' parallax to measure it any better.
	CameraOffsetM = 0.25
)

// Estimate is the geometry of a plot.
type Estimate struct {
	// DistancesM holds each trunk's horizontal distance from the turning axis.
	DistancesM []float64
	// ScaleDeviation is the relative standard deviation of the error that all distances share.
	ScaleDeviation float64
	SlopeDeg       float64
}

// EstimateDistances fits ground from smooth to hilly, and weights the fits by their likelihood.
func EstimateDistances(trunks []detection.Trunk, cameraHeightM float64) Estimate {
	if len(trunks) == 0 {
		return Estimate{}
	}
	models := numeric.Map([]float64{0.06, 0.12, 0.24, 0.48, 0.96}, func(hillDeviationM float64) plotModel {
		model := plotModel{
			cameraHeightM: cameraHeightM, hillDeviationM: hillDeviationM, sightings: numeric.Map(trunks, newSighting),
			inverseDiameter: 1 / priorDiameterM, spread: initialSpread,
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
		estimate.ScaleDeviation += weight * model.scaleDeviation
		estimate.SlopeDeg += weight * numeric.ToDegrees(math.Atan(r2.Norm(model.gradient)))
	}
	floats.AddConst(CameraOffsetM, estimate.DistancesM)
	return estimate
}
