package ranging

import (
	"math"
	"slices"

	"hahlo/server/internal/analysis/detection"
	"hahlo/server/internal/analysis/numeric"
	"hahlo/server/internal/analysis/stereo"
)

const (
	// Farther ground is too foreshortened to fill a detail.
	maxSurfaceDistanceM = 18.0
	// A surface point errs by an angle in radians and by a height.
	surfaceParallaxDeviation = 0.003
	surfaceRoughnessM        = 0.14
	// Nearer the turning axis than minUsefulOffsetM, the parallax is mostly the hand's sway. It then
	// cannot tell saplings from the ground, and errs alike in a whole column of details.
	minUsefulOffsetM = 0.1
	// Saplings and rocks put many outliers above the ground, and nothing lies below it.
	aboveTailDegrees = 0.35
	belowTailDegrees = 4.0
)

// surfacePoint is a detail that may lie on the ground.
type surfacePoint struct {
	azimuthDeg, drop, parallax float64
	// inverseDistance is that of the ray's intersection with the ground.
	inverseDistance float64
}

// selectSurface returns the details that touch no trunk.
func selectSurface(details []stereo.Detail, trunks []detection.Trunk, cameraHeightM float64) []surfacePoint {
	var points []surfacePoint
	for _, detail := range details {
		isOnTrunk := slices.ContainsFunc(trunks, func(trunk detection.Trunk) bool {
			offsetDeg := numeric.WrapDifference(detail.AzimuthDeg - trunk.GetAzimuthAt(detail.ElevationDeg))
			return math.Abs(offsetDeg) < trunk.WidthDeg/2+stereo.DetailRadiusDeg && detail.ElevationDeg > trunk.BaseElevationDeg-stereo.DetailRadiusDeg
		})
		if drop := toDrop(detail.ElevationDeg); !isOnTrunk {
			points = append(points, surfacePoint{detail.AzimuthDeg, drop, numeric.ToRadians(detail.ParallaxDeg), limitRay(drop / cameraHeightM)})
		}
	}
	return points
}

// limitRay ends a ray that misses the ground.
func limitRay(inverseDistance float64) float64 { return max(inverseDistance, 0.5/maxSurfaceDistanceM) }

func (p *plotModel) observeSurface(tolerance float64) {
	tolerance *= math.Hypot(1, minUsefulOffsetM/max(p.getCameraOffsetM(), minUsefulOffsetM/5))
	for index := range p.surface {
		p.observeSurfacePoint(&p.surface[index], tolerance)
	}
}

// observeSurfacePoint compares the point's parallax with that of the ground behind it.
func (p *plotModel) observeSurfacePoint(point *surfacePoint, tolerance float64) {
	const searchStepCount = 2
	axisHeightM := p.getAxisHeightM(point.drop) - (1-p.getClearanceShare())*p.cameraHeightM
	var rise form
	var inverseDistance float64
	for range searchStepCount {
		rise = p.ground.getRise(point.azimuthDeg, point.inverseDistance)
		inverseDistance = (point.drop + p.evaluate(rise)) / axisHeightM
		point.inverseDistance = math.Sqrt(point.inverseDistance * limitRay(inverseDistance))
	}
	if inverseDistance < 1/maxSurfaceDistanceM {
		return
	}

	baseline, bias := p.camera.getBaselineM(point.azimuthDeg).scale(p.getClearanceShare()), p.camera.getBias(point.azimuthDeg, point.drop)
	baselineM := p.evaluate(baseline)
	residual, gain := point.parallax-baselineM*inverseDistance-p.evaluate(bias), baselineM/axisHeightM
	deviation := tolerance * math.Hypot(surfaceParallaxDeviation, gain*surfaceRoughnessM*inverseDistance)
	tailDegrees := belowTailDegrees
	if residual*baselineM > 0 {
		tailDegrees = aboveTailDegrees
	}
	p.observe(residual, 1/(deviation*deviation+residual*residual/tailDegrees), rise.scale(gain), baseline.scale(inverseDistance), bias)
}
