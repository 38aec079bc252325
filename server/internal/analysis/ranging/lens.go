package ranging

import (
	"math"

	"hahlo/server/internal/analysis/numeric"
	"hahlo/server/internal/analysis/stereo"
)

// A lens's radial distortion makes the side views taller than the centre one, and so does an error of
// the focal length. The same distortion would otherwise pass for the parallax of nearer ground.
const (
	// slitSine is that of a side slit's angle, for a typical lens.
	slitSine = baselinePerOffset / 2
	// These are the side views' relative stretch for a unit of camera.distortion, of camera.focalError
	// and of measured parallax. A side slit sees a point from farther back than the centre one.
	stretchPerDistortion = slitSine / 2
	stretchPerFocalError = -slitSine / 4
	stretchPerParallax   = -slitSine / 4
	stretchDeviation     = 0.0005

	minStretchElevationDeg = 14
	minStretchDetailCount  = 50
)

// measureStretch returns the side views' relative stretch without the part that parallax explains.
// The sky and the ground count equally, which cancels a shift of a whole view.
func measureStretch(details []stereo.Detail) (stretch float64, ok bool) {
	for _, side := range []float64{-1, 1} {
		var stretches []float64
		for _, detail := range details {
			if side*detail.ElevationDeg >= minStretchElevationDeg {
				relativeRise := detail.SideRiseDeg / getRisePerStretchDeg(detail.ElevationDeg)
				stretches = append(stretches, relativeRise-stretchPerParallax*numeric.ToRadians(detail.ParallaxDeg))
			}
		}
		if len(stretches) < minStretchDetailCount {
			return 0, false
		}
		stretch += numeric.Median(stretches) / 2
	}
	return stretch, true
}

// getRisePerStretchDeg returns the change of elevationDeg for a unit of relative stretch.
func getRisePerStretchDeg(elevationDeg float64) float64 {
	return numeric.ToDegrees(math.Sin(2*numeric.ToRadians(elevationDeg)) / 2)
}

func (p *plotModel) observeStretch(stretch float64) {
	distortion, focalError := p.camera.distortion.scale(stretchPerDistortion), p.camera.focalError.scale(stretchPerFocalError)
	p.observe(stretch-p.evaluate(distortion)-p.evaluate(focalError), 1/numeric.Square(stretchDeviation), distortion, focalError)
}
