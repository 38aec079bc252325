package detection

import (
	"image"
	"image/color"
	"math"
	"testing"

	"hahlo/server/internal/analysis/numeric"
	"hahlo/server/internal/analysis/panorama"
)

func TestAStripStraightensAndCentresItsTrunk(t *testing.T) {
	for name, trunk := range map[string]Trunk{
		"narrow":       {AzimuthDeg: 100, WidthDeg: 0.75},
		"wide":         {AzimuthDeg: 200, WidthDeg: 5},
		"leaning":      {AzimuthDeg: 300, ElevationDeg: 3, WidthDeg: 3, Lean: 0.1},
		"across north": {AzimuthDeg: 359.5, WidthDeg: 2},
	} {
		source := image.NewRGBA(image.Rect(0, 0, panorama.Width, panorama.Height))
		for y := range panorama.Height {
			leftDeg := trunk.GetAzimuthAt(toElevationDeg(float64(y)+0.5, panorama.Height)) - trunk.WidthDeg/2
			for x := range int(trunk.WidthDeg * panorama.PixelsPerDeg) {
				source.SetRGBA(numeric.WrapIndex(int(math.Round(leftDeg*panorama.PixelsPerDeg))+x, panorama.Width), y, color.RGBA{R: 255})
			}
		}
		strip := make([]float32, stripValueCount)
		cutStrip(strip, source, trunk)
		for y := range stripHeight {
			var width, moment float64
			for x, red := range strip[y*stripWidth:][:stripWidth] {
				width, moment = width+float64(red), moment+float64(red)*(float64(x)+0.5)
			}
			if math.Abs(width-stripColumnsPerTrunk) > 0.1 || math.Abs(moment/width-stripWidth/2) > 0.2 {
				t.Fatalf("%s: row %d has width %.2f and centre %.2f", name, y, width, moment/width)
			}
		}
	}
}

func TestDuplicatesKeepTheMostConfident(t *testing.T) {
	kept := removeDuplicates([]Trunk{{AzimuthDeg: 359.9, WidthDeg: 2, Confidence: 0.5}, {AzimuthDeg: 0.1, WidthDeg: 2.2, Confidence: 0.9}}, trunkWidthRatio)
	if len(kept) != 1 || kept[0].Confidence != 0.9 {
		t.Errorf("kept = %+v", kept)
	}
}

func TestTouchingTrunksAreNotDuplicates(t *testing.T) {
	if kept := removeDuplicates([]Trunk{{AzimuthDeg: 10, WidthDeg: 2}, {AzimuthDeg: 11.2, WidthDeg: 2}}, trunkWidthRatio); len(kept) != 2 {
		t.Errorf("kept = %+v", kept)
	}
}

func TestAnImpreciseTrunkOverAConfidentOneIsADuplicate(t *testing.T) {
	trunks := []Trunk{{AzimuthDeg: 10, WidthDeg: 2, Confidence: 0.9}, {AzimuthDeg: 10.8, WidthDeg: 1.2, WidthDeviation: 0.25, Confidence: 0.7}}
	if kept := removeDuplicates(trunks, trunkWidthRatio); len(kept) != 1 {
		t.Errorf("kept = %+v", kept)
	}
}
