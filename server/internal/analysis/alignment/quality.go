package alignment

import (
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
// apart horizontally, rounded to whole pixels and scaled back to distance.
func (p *Pyramid) MeasureContrast(distance float64) float64 {
	const columnStride = 8
	base := &p.levels[0]
	exactOffset := distance * float64(base.width)
	offset := max(1, int(math.Round(exactOffset)))
	var sum float32
	count := 0
	for x := 0; x+offset < base.width; x += columnStride {
		right := base.getColumn(x + offset)
		for y, value := range base.getColumn(x) {
			sum += (value - right[y]) * (value - right[y])
		}
		count += base.height
	}
	return math.Sqrt(float64(sum)/float64(count)) * exactOffset / float64(offset)
}
