package deblur_test

import (
	"image"
	"image/color"
	"image/draw"
	"math"
	"math/rand/v2"
	"testing"

	"hahlo/server/internal/analysis/analysistest"
	"hahlo/server/internal/analysis/deblur"
	"hahlo/server/internal/analysis/panorama"
)

var bounds = image.Rect(0, 0, panorama.Width, panorama.Height)

func fillGray(target *image.RGBA, area image.Rectangle, level int) {
	draw.Draw(target, area, image.NewUniform(color.Gray{Y: uint8(level)}), image.Point{}, draw.Src) //nolint:gosec // A level is a byte.
}

// buildFoliage returns overlapping rectangles of random sizes and shades.
func buildFoliage() *image.RGBA {
	random := rand.New(rand.NewPCG(1, 1)) //nolint:gosec // A seeded test.
	foliage := image.NewRGBA(bounds)
	for range 100_000 {
		corner := image.Pt(random.IntN(panorama.Width), random.IntN(panorama.Height))
		fillGray(foliage, image.Rect(0, 0, 1+random.IntN(40), 1+random.IntN(20)).Add(corner), 30+random.IntN(190))
	}
	return foliage
}

func TestASharpPanoramaIsLeftAsItIs(t *testing.T) {
	foliage := buildFoliage()
	if smears := deblur.MeasureSmears(foliage); smears.Remove(foliage) != foliage {
		t.Errorf("smears = %v", smears)
	}
}

func TestABlankPanoramaHasNoSmear(t *testing.T) {
	if smears := deblur.MeasureSmears(image.NewRGBA(bounds)); smears != (deblur.Smears{}) {
		t.Errorf("smears = %v", smears)
	}
}

func TestEachSectorHasItsOwnSmear(t *testing.T) {
	foliage := buildFoliage()
	smeared := analysistest.SmearImage(foliage, 7)
	draw.Draw(smeared, image.Rect(0, 0, panorama.Width/2, panorama.Height), analysistest.SmearImage(foliage, 17), image.Point{}, draw.Src)
	smears := deblur.MeasureSmears(smeared)
	for sector, columnCount := range map[int]float64{0: 17, 9: 17, 27: 7, 35: 7} {
		if actual := smears[sector] * panorama.PixelsPerDeg; math.Abs(actual-columnCount) > 0.5 {
			t.Errorf("smear of sector %d = %.1f columns, expected %g", sector, actual, columnCount)
		}
	}
}

// measurePartialSmear returns the smears of a panorama whose first widthDeg are smeared by 7 columns.
func measurePartialSmear(widthDeg int) deblur.Smears {
	foliage := buildFoliage()
	draw.Draw(foliage, image.Rect(0, 0, widthDeg*panorama.PixelsPerDeg, panorama.Height), analysistest.SmearImage(foliage, 7), image.Point{}, draw.Src)
	return deblur.MeasureSmears(foliage)
}

func TestASmearInHalfOfTheCircleIsAssumedInTheRest(t *testing.T) {
	if actual := measurePartialSmear(180)[27] * panorama.PixelsPerDeg; math.Abs(actual-7) > 0.5 {
		t.Errorf("smear = %.1f columns, expected 7", actual)
	}
}

func TestASmearInOneDirectionIsNotAssumedInTheRest(t *testing.T) {
	if smears := measurePartialSmear(40); smears[2] == 0 || smears[27] != 0 {
		t.Errorf("smears = %v", smears)
	}
}

func TestABrightTrunkAcrossNorthRegainsItsWidth(t *testing.T) {
	const trunkWidth, smearWidth, darkLevel, brightLevel = 12, 15, 60, 200
	sharp := image.NewRGBA(bounds)
	fillGray(sharp, bounds, brightLevel)
	fillGray(sharp, image.Rect(trunkWidth/2, 0, panorama.Width-trunkWidth/2, panorama.Height), darkLevel)
	var smears deblur.Smears
	for sector := range smears {
		smears[sector] = float64(smearWidth) / panorama.PixelsPerDeg
	}

	restored, width := smears.Remove(analysistest.SmearImage(sharp, smearWidth)), 0
	for x := range panorama.Width {
		if restored.RGBAAt(x, 0).G > (darkLevel+brightLevel)/2 {
			width++
		}
	}
	if width < trunkWidth || width > trunkWidth+2 {
		t.Errorf("width = %d columns, expected %d", width, trunkWidth)
	}
}
