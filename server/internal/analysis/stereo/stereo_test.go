package stereo_test

import (
	"image"
	"image/color"
	"math"
	"math/rand/v2"
	"testing"

	"hahlo/server/internal/analysis/numeric"
	"hahlo/server/internal/analysis/panorama"
	"hahlo/server/internal/analysis/stereo"
)

// buildViews draws squares of random shades in two sizes, and shifts each row by its parallax.
func buildViews(getParallaxDeg func(elevationDeg float64) float64) (views [panorama.ViewCount]*image.RGBA) {
	shades := make([]byte, panorama.Width*panorama.Height)
	_, _ = rand.NewChaCha8([32]byte{}).Read(shades)
	for view := range panorama.ViewCount {
		views[view] = image.NewRGBA(image.Rect(0, 0, panorama.Width, panorama.Height))
		for y := range panorama.Height {
			shiftDeg := view.GetSide() * getParallaxDeg(panorama.MaxElevationDeg-float64(y)/panorama.PixelsPerDeg) / 2
			shift := int(math.Round(shiftDeg * panorama.PixelsPerDeg))
			for x := range panorama.Width {
				shade := shades[y/4*panorama.Width+x/4]/2 + shades[y/16*panorama.Width+x/16]/2
				views[view].SetRGBA(numeric.WrapIndex(x+shift, panorama.Width), y, color.RGBA{G: shade})
			}
		}
	}
	return views
}

func TestParallaxGrowsTowardsTheFeet(t *testing.T) {
	getParallaxDeg := func(elevationDeg float64) float64 { return max(-0.2*elevationDeg, 0) }
	details := stereo.MatchDetails(buildViews(getParallaxDeg))
	var errorsDeg []float64
	for _, detail := range details {
		if detail.ElevationDeg < 0 {
			errorsDeg = append(errorsDeg, math.Abs(detail.ParallaxDeg-getParallaxDeg(detail.ElevationDeg)))
		}
	}
	if len(errorsDeg) < 1000 {
		t.Fatalf("%d details on the ground, expected over 1000", len(errorsDeg))
	}
	if errorDeg := numeric.Quantile(errorsDeg, 0.95); errorDeg > 0.1 {
		t.Errorf("95th percentile of the error = %.2f°", errorDeg)
	}
}

func TestARiseInTheSideViewsIsPositive(t *testing.T) {
	const riseRowCount = 4
	views := buildViews(func(float64) float64 { return 0 })
	for _, side := range views[panorama.LeftView:] {
		copy(side.Pix, side.Pix[riseRowCount*side.Stride:])
	}
	risesDeg := numeric.Map(stereo.MatchDetails(views), func(detail stereo.Detail) float64 { return detail.SideRiseDeg })
	if riseDeg := numeric.Median(risesDeg); math.Abs(riseDeg*panorama.PixelsPerDeg-riseRowCount) > 0.1 {
		t.Errorf("rise = %.3f°, expected 0.25°", riseDeg)
	}
}

func TestAFeaturelessPanoramaHasNoDetails(t *testing.T) {
	blank := image.NewRGBA(image.Rect(0, 0, panorama.Width, panorama.Height))
	if details := stereo.MatchDetails([...]*image.RGBA{blank, blank, blank}); len(details) > 0 {
		t.Errorf("%d details", len(details))
	}
}
