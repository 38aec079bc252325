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
			first, last := int(start), int(start+boxWidth)
			skipped, added := float32(start-float64(first)), float32(start+boxWidth-float64(last))
			for channel := range channelCount {
				sum := added*columns[last][channel] - skipped*columns[first][channel]
				for column := first; column < last; column++ {
					sum += columns[column][channel]
				}
				t.values[(channel*t.height+y)*t.width+x] = sum * scale
			}
		}
	}
}

// sumRows integrates each of source's columns, from firstColumn on, between top and bottom.
func sumRows(columns [][channelCount]float32, source *image.RGBA, firstColumn int, top, bottom float64) {
	clear(columns)
	for row := int(top); float64(row) < bottom; row++ {
		weight := float32(min(float64(row+1), bottom) - max(float64(row), top))
		pixels := source.Pix[row*source.Stride:][:source.Stride]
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
