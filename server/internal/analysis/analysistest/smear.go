package analysistest

import (
	"image"
	"math"

	"hahlo/server/internal/analysis/numeric"
)

// SmearImage returns source with each pixel averaged in linear light over an odd columnCount.
func SmearImage(source *image.RGBA, columnCount int) *image.RGBA {
	const gamma = 2.2
	var luminances [256]float64
	for level := range luminances {
		luminances[level] = math.Pow(float64(level), gamma)
	}
	target := image.NewRGBA(source.Rect)
	numeric.RunParallel(source.Rect.Dy(), func(y int) {
		row := source.Pix[y*source.Stride:][:source.Stride]
		for index := range row {
			sum := 0.0
			for offset := -columnCount / 2; offset <= columnCount/2; offset++ {
				sum += luminances[row[numeric.WrapIndex(index+4*offset, len(row))]]
			}
			target.Pix[y*target.Stride+index] = byte(math.Round(math.Pow(sum/float64(columnCount), 1/gamma)))
		}
	})
	return target
}
