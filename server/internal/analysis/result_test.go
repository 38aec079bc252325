package analysis

import (
	"bytes"
	"image"
	"image/draw"
	"image/jpeg"
	"testing"

	"hahlo/server/internal/analysis/panorama"
	"hahlo/server/internal/api"
	"hahlo/server/internal/standresult"
)

func TestThePanoramaIsCroppedToItsCoveredRows(t *testing.T) {
	whole := image.NewRGBA(image.Rect(0, 0, panorama.Width, panorama.Height))
	draw.Draw(whole, whole.Rect, image.White, image.Point{}, draw.Src)
	draw.Draw(whole, image.Rect(100, 0, 200, 5*panorama.PixelsPerDeg-3), image.Transparent, image.Point{}, draw.Src)
	result := newResult(standresult.Analysis{}, whole)
	if result.Panorama != (api.PanoramaExtent{TopElevationDeg: 27, BottomElevationDeg: -32}) || result.Image.Rect.Dy() != 59*panorama.PixelsPerDeg {
		t.Errorf("extent = %+v, bounds = %v", result.Panorama, result.Image.Rect)
	}
}

func TestTheThumbnailShowsTheWidestTree(t *testing.T) {
	source := image.NewRGBA(image.Rect(0, 10, 360, 60))
	draw.Draw(source, image.Rect(300, 10, 360, 60), image.White, image.Point{}, draw.Src)
	var encoded bytes.Buffer
	if err := EncodeThumbnail(&encoded, source, []api.Tree{{AzimuthDeg: 20, AngularWidthDeg: 2}, {AzimuthDeg: 358, AngularWidthDeg: 3}}); err != nil {
		t.Fatal(err)
	}
	thumbnail, err := jpeg.Decode(&encoded)
	if err != nil {
		t.Fatal(err)
	}
	if red, _, _, _ := thumbnail.At(thumbnailSize-1, thumbnailSize-1).RGBA(); red < 0xf000 {
		t.Errorf("the corner's red = %#x, expected white", red)
	}
}
