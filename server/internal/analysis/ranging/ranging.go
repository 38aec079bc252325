// Package ranging finds the distance to each trunk.
//
// On level ground, the tangent of a base's depression is the camera's height divided by the
// distance. Ground that rises or falls adds to it, and one trunk cannot tell which is which. The
// whole circle can: the ground is smooth, a stand's diameters do not depend on direction, and the
// views' parallax gives the relative distances of trunks and ground. All of these are nearly linear
// in inverse distance, so iteratively reweighted least squares fits them together.
package ranging

import (
	"math"

	"hahlo/server/internal/analysis/detection"
	"hahlo/server/internal/analysis/numeric"
	"hahlo/server/internal/analysis/stereo"
)

const (
	// The first iterations fit the bases alone, which tells the ground from what stands on it.
	baseIterationCount     = 2
	parallaxIterationCount = 10
	// initialTolerance widens the outlier limits. It halves with each parallax iteration.
	initialTolerance = 32.0
)

// Viewpoint says how the camera was held.
type Viewpoint struct {
	HeightM float64
	// GetPitchDeg returns the sensed angle above the horizon while azimuthDeg was in view.
	GetPitchDeg func(azimuthDeg float64) float64
}

// Estimate is the geometry of a plot.
type Estimate struct {
	// DistancesM holds each trunk's horizontal distance from the turning axis.
	DistancesM []float64
	// ScaleDeviation is the relative standard deviation of the error that all distances share.
	ScaleDeviation float64
	SlopeDeg       float64
}

// EstimateDistances fits the ground, the camera's path and the trunks' distances. Without parallax,
// the result rests on the bases alone.
func EstimateDistances(trunks []detection.Trunk, details []stereo.Detail, viewpoint Viewpoint) Estimate {
	if len(trunks) == 0 {
		return Estimate{}
	}
	trunks, details = levelViews(trunks, details, viewpoint)
	plot := newPlotModel(trunks, details, viewpoint.HeightM)
	for range baseIterationCount {
		plot.observeTrunks(initialTolerance, false)
		plot.update()
	}
	stretch, hasStretch := measureStretch(details)
	for iteration := range parallaxIterationCount {
		tolerance := max(math.Ldexp(initialTolerance, -iteration), 1)
		plot.observeTrunks(tolerance, true)
		plot.observeBackground(tolerance)
		plot.observeSurface(tolerance)
		if hasStretch {
			plot.observeStretch(stretch)
		}
		plot.update()
	}
	return Estimate{
		DistancesM:     numeric.Map(plot.sightings, plot.getDistanceM),
		ScaleDeviation: math.Hypot(math.Sqrt(plot.getVariance(plot.inverseDiameter))/plot.getInverseDiameter(), footingDeviationM/viewpoint.HeightM),
		SlopeDeg:       numeric.ToDegrees(math.Atan(math.Hypot(plot.evaluate(plot.ground.eastGradient), plot.evaluate(plot.ground.northGradient)))),
	}
}
