package ranging

import (
	"math"

	"hahlo/server/internal/analysis/numeric"
	"hahlo/server/internal/analysis/stereo"
)

const (
	backgroundSectorDeg       = 20
	minSectorDetailCount      = 10
	maxBackgroundElevationDeg = 24
	// The details at farQuantile of parallax are taken to be twice as far as those at nearQuantile.
	farQuantile  = 0.03
	nearQuantile = 0.2
	// These are relative deviations of the far details' parallax, among stands and among sectors.
	standBackgroundShare  = 0.2
	sectorBackgroundShare = 0.6
)

// background holds the farthest details. An error in the focal length shifts every parallax alike,
// and they tell where infinity is.
type background struct {
	sectors []stereo.Detail
	// parallax is the sectors' mean without the bias, and expectedParallax its prior.
	parallax         form
	expectedParallax float64
}

func (s *system) addBackground(details []stereo.Detail) (added background) {
	var sectors [360 / backgroundSectorDeg][]float64
	for _, detail := range details {
		if index := int(detail.AzimuthDeg) / backgroundSectorDeg; math.Abs(detail.ElevationDeg) < maxBackgroundElevationDeg {
			sectors[index] = append(sectors[index], detail.ParallaxDeg)
		}
	}
	var differencesDeg []float64
	for index, parallaxesDeg := range sectors {
		if len(parallaxesDeg) >= minSectorDetailCount {
			farDeg := numeric.Quantile(parallaxesDeg, farQuantile)
			added.sectors = append(added.sectors, stereo.Detail{AzimuthDeg: (float64(index) + 0.5) * backgroundSectorDeg, ParallaxDeg: farDeg})
			differencesDeg = append(differencesDeg, numeric.Quantile(parallaxesDeg, nearQuantile)-farDeg)
		}
	}
	if len(differencesDeg) > 0 {
		added.expectedParallax = numeric.ToRadians(numeric.Median(differencesDeg))
	}
	added.parallax = s.addUnknown(added.expectedParallax, math.Hypot(standBackgroundShare*added.expectedParallax, trunkParallaxDeviation))
	return added
}

func (p *plotModel) observeBackground(tolerance float64) {
	variance := numeric.Square(surfaceParallaxDeviation) + numeric.Square(sectorBackgroundShare*p.background.expectedParallax)
	for _, sector := range p.background.sectors {
		bias := p.camera.getBias(sector.AzimuthDeg, 0)
		residual := numeric.ToRadians(sector.ParallaxDeg) - p.evaluate(p.background.parallax) - p.evaluate(bias)
		p.observe(residual, getRobustPrecision(residual*residual, tolerance*variance, outlierTailDegrees), p.background.parallax, bias)
	}
}
