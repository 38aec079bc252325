package alignment

import (
	"image"
	"math"
)

// searchOffset returns the whole-pixel offset in window at which target looks most like source.
func searchOffset(source, target *plane, window image.Rectangle) image.Point {
	best, bestScore := image.Point{}, math.Inf(-1)
	for x := window.Min.X; x < window.Max.X; x++ {
		for y := window.Min.Y; y < window.Max.Y; y++ {
			if score := scoreOffset(source, target, image.Pt(x, y)); score > bestScore {
				best, bestScore = image.Pt(x, y), score
			}
		}
	}
	return best
}

// scoreOffset correlates diagonal gradients, because the luma itself is dominated by the sky and
// the ground, which match at any heading. A larger overlap scores higher at the same correlation.
func scoreOffset(source, target *plane, offset image.Point) float64 {
	bounds := image.Rect(0, 0, source.width-1, source.height-1)
	overlap := bounds.Intersect(bounds.Sub(offset))
	height := overlap.Dy()
	var product, sourceEnergy, targetEnergy float32
	for x := overlap.Min.X; x < overlap.Max.X; x++ {
		sourceLeft := source.getColumn(x)[overlap.Min.Y:][:height]
		sourceRight := source.getColumn(x + 1)[overlap.Min.Y+1:][:height]
		targetLeft := target.getColumn(x + offset.X)[overlap.Min.Y+offset.Y:][:height]
		targetRight := target.getColumn(x + offset.X + 1)[overlap.Min.Y+offset.Y+1:][:height]
		for y := range height {
			sourceGradient, targetGradient := sourceRight[y]-sourceLeft[y], targetRight[y]-targetLeft[y]
			product += sourceGradient * targetGradient
			sourceEnergy += sourceGradient * sourceGradient
			targetEnergy += targetGradient * targetGradient
		}
	}
	area := float64(overlap.Dx() * height)
	return float64(product) * math.Sqrt(area/(float64(sourceEnergy)*float64(targetEnergy)+1))
}
