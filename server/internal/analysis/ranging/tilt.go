package ranging

import (
	"math"

	"hahlo/server/internal/analysis/detection"
	"hahlo/server/internal/analysis/numeric"
	"hahlo/server/internal/analysis/stereo"
)

// An error of the sensed tilt moves the centre view's horizon by as much, and the side views' by a
// little less. 1° is 13% of a distance of 10 m.
const (
	// risePerTilt is one minus the cosine of a side slit's angle.
	risePerTilt = slitSine * slitSine / 2

	maxTiltElevationDeg = 14
	minTiltDetailCount  = 50
)

// measureTiltDeg returns by how much the camera pointed higher than the views assume, or 0 if too few
// details are near the horizon.
func measureTiltDeg(details []stereo.Detail) float64 {
	stretch, _ := measureStretch(details)
	var risesDeg []float64
	for _, detail := range details {
		if math.Abs(detail.ElevationDeg) <= maxTiltElevationDeg {
			ownStretch := stretch + stretchPerParallax*numeric.ToRadians(detail.ParallaxDeg)
			risesDeg = append(risesDeg, detail.SideRiseDeg-ownStretch*getRisePerStretchDeg(detail.ElevationDeg))
		}
	}
	if len(risesDeg) < minTiltDetailCount {
		return 0
	}
	return numeric.Median(risesDeg) / risePerTilt
}

// removeTilt returns copies of trunks and details as a camera with a true tilt would have given them.
func removeTilt(trunks []detection.Trunk, details []stereo.Detail) ([]detection.Trunk, []stereo.Detail) {
	tiltDeg := measureTiltDeg(details)
	getParallaxErrorDeg := func(elevationDeg float64) float64 { return baselinePerOffset * tiltDeg * toDrop(elevationDeg) }
	return numeric.Map(trunks, func(trunk detection.Trunk) detection.Trunk {
			trunk.ParallaxDeg -= getParallaxErrorDeg(trunk.ElevationDeg)
			trunk.ElevationDeg += tiltDeg
			trunk.BaseElevationDeg += tiltDeg
			return trunk
		}), numeric.Map(details, func(detail stereo.Detail) stereo.Detail {
			detail.ParallaxDeg -= getParallaxErrorDeg(detail.ElevationDeg)
			detail.ElevationDeg += tiltDeg
			detail.SideRiseDeg -= risePerTilt * tiltDeg
			return detail
		})
}
