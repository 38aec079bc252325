package panorama

import (
	"image"
	"math"

	"gonum.org/v1/gonum/floats"

	"hahlo/server/internal/analysis/numeric"
)

const (
	seamSearchDeg = 6
	// seamWindow is the number of columns around a seam that should look alike from both ends.
	seamWindow = 2 * PixelsPerDeg
)

// findSeam returns the column at which the turn's start takes over from its end. The two see the
// forest from different places, so a seam through a near trunk would cut or double it. The seam
// goes where they differ least.
func (p *projector) findSeam() int {
	last := len(p.Poses) - 1
	// Both ends cover this range of yaw, counted at the start of the turn.
	halfFieldDeg := p.GetFieldOfViewDeg() / 2
	lowerDeg, upperDeg := p.Poses[0].YawDeg-halfFieldDeg, p.Poses[last].YawDeg+halfFieldDeg-360
	slitYawsDeg := p.getSlitYaws(0)
	middleDeg := numeric.Clamp((slitYawsDeg[0]+slitYawsDeg[last]-360)/2, lowerDeg, upperDeg)
	firstColumn := int(math.Floor(max(lowerDeg, middleDeg-seamSearchDeg) * PixelsPerDeg))
	width := int(math.Floor(min(upperDeg, middleDeg+seamSearchDeg)*PixelsPerDeg)) - firstColumn

	start, end := image.NewRGBA(image.Rect(0, 0, width, Height)), image.NewRGBA(image.Rect(0, 0, width, Height))
	p.renderColumns(start, firstColumn)
	p.renderColumns(end, firstColumn+Width)
	differences := make([]float64, width)
	for index := range differences {
		startX, endX := numeric.WrapIndex(firstColumn+index, width), numeric.WrapIndex(firstColumn+Width+index, width)
		for y := Height / 4; y < 3*Height/4; y++ {
			differences[index] += math.Abs(float64(start.RGBAAt(startX, y).G) - float64(end.RGBAAt(endX, y).G))
		}
	}
	costs := make([]float64, width-seamWindow)
	for index := range costs {
		costs[index] = floats.Sum(differences[index:][:seamWindow])
	}
	return firstColumn + floats.MinIdx(costs) + seamWindow/2
}
