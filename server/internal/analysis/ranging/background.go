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
	details []stereo.Detail
	// parallax is the mean of the sectors' far details, without the bias.
	parallax form
}

func (s *system) addBackground(details []stereo.Detail) background {
	return background{details, s.addUnknown(0, 1)}
}

// measureSectors returns the far parallax of each sector that has enough details, without the lens's
// distortion, and by how much the nearer details typically exceed it.
func (b background) measureSectors(distortion float64) (sectors []stereo.Detail, difference float64) {
	var sectorParallaxesDeg [360 / backgroundSectorDeg][]float64
	for _, detail := range b.details {
		if index := int(detail.AzimuthDeg) / backgroundSectorDeg; math.Abs(detail.ElevationDeg) < maxBackgroundElevationDeg {
			distortionDeg := numeric.ToDegrees(distortion * numeric.Square(toDrop(detail.ElevationDeg)))
			sectorParallaxesDeg[index] = append(sectorParallaxesDeg[index], detail.ParallaxDeg-distortionDeg)
		}
	}
	var differencesDeg []float64
	for index, parallaxesDeg := range sectorParallaxesDeg {
		if len(parallaxesDeg) >= minSectorDetailCount {
			farDeg := numeric.Quantile(parallaxesDeg, farQuantile)
			sectors = append(sectors, stereo.Detail{AzimuthDeg: (float64(index) + 0.5) * backgroundSectorDeg, ParallaxDeg: farDeg})
			differencesDeg = append(differencesDeg, numeric.Quantile(parallaxesDeg, nearQuantile)-farDeg)
		}
	}
	if len(sectors) == 0 {
		return nil, 0
	}
	return sectors, numeric.ToRadians(numeric.Median(differencesDeg))
}

func (p *plotModel) observeBackground(tolerance float64) {
	sectors, expectedParallax := p.background.measureSectors(p.evaluate(p.camera.distortion))
	standVariance := numeric.Square(standBackgroundShare*expectedParallax) + numeric.Square(trunkParallaxDeviation)
	p.observe(expectedParallax-p.evaluate(p.background.parallax), 1/standVariance, p.background.parallax)

	variance := numeric.Square(surfaceParallaxDeviation) + numeric.Square(sectorBackgroundShare*expectedParallax)
	for _, sector := range sectors {
		bias := p.camera.getBias(sector.AzimuthDeg, 0)
		residual := numeric.ToRadians(sector.ParallaxDeg) - p.evaluate(p.background.parallax) - p.evaluate(bias)
		p.observe(residual, getRobustPrecision(residual*residual, tolerance*variance, outlierTailDegrees), p.background.parallax, bias)
	}
}
