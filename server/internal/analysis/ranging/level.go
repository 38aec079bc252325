package ranging

import (
	"math"

	"hahlo/server/internal/analysis/detection"
	"hahlo/server/internal/analysis/numeric"
	"hahlo/server/internal/analysis/stereo"
)

const (
	// risePerTilt is one minus the cosine of a side slit's angle.
	risePerTilt = slitSine * slitSine / 2

	maxTiltElevationDeg = 14
	// Fewer details cover too little of the circle to cancel the hand's rise and fall.
	minTiltDetailCount = 200
)

// measureTiltErrorDeg returns by how much the camera pointed higher than its sensors said, or 0 if too
// few details are near the horizon. That error moves the centre view's horizon by as much, and the side
// views' by a little less. 1° is 13% of a distance of 10 m.
func measureTiltErrorDeg(details []stereo.Detail) float64 {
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

// levelViews returns copies of trunks and details as a level camera with a true tilt sensor would give them.
func levelViews(trunks []detection.Trunk, details []stereo.Detail, viewpoint Viewpoint) ([]detection.Trunk, []stereo.Detail) {
	errorDeg := measureTiltErrorDeg(details)
	levelParallax := func(parallaxDeg, azimuthDeg, elevationDeg float64) float64 {
		drop, pitch := toDrop(elevationDeg), numeric.ToRadians(viewpoint.GetPitchDeg(azimuthDeg)+errorDeg)
		// The side slits of a camera that points upwards converge towards the ground.
		baselineShare := 1 - drop*math.Tan(pitch)
		return (parallaxDeg - baselinePerOffset*errorDeg*drop) / baselineShare
	}
	levelledTrunks := numeric.Map(trunks, func(trunk detection.Trunk) detection.Trunk {
		trunk.ParallaxDeg = levelParallax(trunk.ParallaxDeg, trunk.AzimuthDeg, trunk.ElevationDeg)
		trunk.ElevationDeg += errorDeg
		trunk.BaseElevationDeg += errorDeg
		return trunk
	})
	return levelledTrunks, numeric.Map(details, func(detail stereo.Detail) stereo.Detail {
		detail.ParallaxDeg = levelParallax(detail.ParallaxDeg, detail.AzimuthDeg, detail.ElevationDeg)
		detail.ElevationDeg += errorDeg
		detail.SideRiseDeg -= risePerTilt * errorDeg
		return detail
	})
}
