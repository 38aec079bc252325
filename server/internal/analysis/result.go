package analysis

import (
	"image"
	"image/jpeg"
	"io"

	"hahlo/server/internal/analysis/panorama"
	"hahlo/server/internal/api"
	"hahlo/server/internal/standresult"
)

const (
	jpegQuality = 72
	// minShownElevationDeg is kept on both sides of the horizon, however much the phone was tilted.
	minShownElevationDeg = 16
)

// Result is what the analysis finds in a recording, with the panorama that Analysis.Panorama describes.
type Result struct {
	standresult.Analysis
	Image *image.RGBA
}

// newResult crops the uneven edges that the hand's sway leaves on the panorama.
func newResult(tally standresult.Analysis, whole *image.RGBA) *Result {
	const horizon = panorama.Height / 2
	aboveDeg, belowDeg := panorama.MaxElevationDeg, panorama.MaxElevationDeg
	for aboveDeg > minShownElevationDeg && !isRowCovered(whole, horizon-aboveDeg*panorama.PixelsPerDeg) {
		aboveDeg--
	}
	for belowDeg > minShownElevationDeg && !isRowCovered(whole, horizon+belowDeg*panorama.PixelsPerDeg-1) {
		belowDeg--
	}
	tally.Panorama = api.PanoramaExtent{TopElevationDeg: float64(aboveDeg), BottomElevationDeg: float64(-belowDeg)}
	bounds := image.Rect(0, horizon-aboveDeg*panorama.PixelsPerDeg, panorama.Width, horizon+belowDeg*panorama.PixelsPerDeg)
	return &Result{Analysis: tally, Image: whole.SubImage(bounds).(*image.RGBA)}
}

func isRowCovered(whole *image.RGBA, row int) bool {
	return whole.SubImage(image.Rect(0, row, panorama.Width, row+1)).(*image.RGBA).Opaque()
}

// EncodePanorama writes the panorama as a JPEG of about 1 MB.
func (r *Result) EncodePanorama(writer io.Writer) error { return encodeJPEG(writer, r.Image) }

func encodeJPEG(writer io.Writer, source image.Image) error {
	return jpeg.Encode(writer, source, &jpeg.Options{Quality: jpegQuality})
}
