package detection

import (
	"image"
	"math"

	"hahlo/server/internal/analysis/numeric"
)

const channelCount = 3

// tensorImage is one RGB image of a network's input, channel by channel, with values from 0 to 1.
// Its rows span the panorama's whole height.
type tensorImage struct {
	values        []float32
	width, height int
}

// fill resamples source. Row y begins at the panorama column getLeft(y), which may be outside
// [0°, 360°), and each pixel is step columns wide. Averaging over a box of at least one pixel is
// area averaging when shrinking and bilinear interpolation when enlarging.
func (t tensorImage) fill(source *image.RGBA, getLeft func(y int) float64, step float64) {
	boxWidth, boxHeight := max(step, 1), float64(source.Rect.Dy())/float64(t.height)
	scale := float32(1 / (255 * boxWidth * boxHeight))
	columns := make([][channelCount]float32, int(float64(t.width)*step+boxWidth)+2)
	for y := range t.height {
		left := getLeft(y) + (step-boxWidth)/2
		firstColumn := math.Floor(left)
		sumRows(columns, source, int(firstColumn), float64(y)*boxHeight, min(float64(y+1)*boxHeight, float64(source.Rect.Dy())))
		for x := range t.width {
			start := left - firstColumn + float64(x)*step
			var red, green, blue float32
			for column := int(start); float64(column) < start+boxWidth; column++ {
				weight, sums := getOverlap(column, start, start+boxWidth), &columns[column]
				red, green, blue = red+weight*sums[0], green+weight*sums[1], blue+weight*sums[2]
			}
			offset, area := y*t.width+x, t.width*t.height
			t.values[offset], t.values[area+offset], t.values[2*area+offset] = red*scale, green*scale, blue*scale
		}
	}
}

// sumRows integrates each of source's columns, from firstColumn on, between top and bottom.
func sumRows(columns [][channelCount]float32, source *image.RGBA, firstColumn int, top, bottom float64) {
	clear(columns)
	for row := int(top); float64(row) < bottom; row++ {
		weight, pixels := getOverlap(row, top, bottom), source.Pix[row*source.Stride:][:source.Stride]
		offset := 4 * numeric.WrapIndex(firstColumn, source.Rect.Dx())
		for index := range columns {
			sums, pixel := &columns[index], pixels[offset:offset+channelCount]
			sums[0] += weight * float32(pixel[0])
			sums[1] += weight * float32(pixel[1])
			sums[2] += weight * float32(pixel[2])
			if offset += 4; offset == len(pixels) {
				offset = 0
			}
		}
	}
}

// getOverlap returns the length of pixel index that lies between start and end.
func getOverlap(index int, start, end float64) float32 {
	return float32(min(float64(index+1), end) - max(float64(index), start))
}
