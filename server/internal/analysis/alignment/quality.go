package alignment

import (
	"image"
	"math"

	"hahlo/server/internal/analysis/video"
)

// MeasureBrightness returns the band's mean luma, from 0 for black to 1 for white.
func (p *Pyramid) MeasureBrightness() float64 {
	pixels := p.levels[levelCount-1].pixels
	var sum float32
	for _, value := range pixels {
		sum += value
	}
	return (float64(sum)/float64(len(pixels)) - video.BlackLuma) / (video.WhiteLuma - video.BlackLuma)
}

// MeasureContrast returns the RMS luma difference between points that are distance frame widths
// apart along axis, which is (1, 0) or (0, 1). The distance is rounded to whole pixels, and the result
// is scaled back to it.
func (p *Pyramid) MeasureContrast(distance float64, axis image.Point) float64 {
	const columnStride = 8
	base := &p.levels[0]
	exactLength := distance * float64(base.width)
	length := max(1, int(math.Round(exactLength)))
	offset := axis.Mul(length)
	var sum float32
	count := 0
	for x := 0; x+offset.X < base.width; x += columnStride {
		column, shifted := base.getColumn(x), base.getColumn(x + offset.X)[offset.Y:]
		for y, value := range shifted {
			sum += (value - column[y]) * (value - column[y])
		}
		count += len(shifted)
	}
	return math.Sqrt(float64(sum)/float64(count)) * exactLength / float64(length)
}
