package alignment

import "math"

const (
	patchSize         = 12
	patchArea         = patchSize * patchSize
	maxIterationCount = 8
	// minGradientEnergy is about what rounding and compression leave in a featureless patch.
	minGradientEnergy = 0.15 * patchArea
)

// patch is a square of a plane, prepared for Lucas–Kanade tracking.
type patch struct {
	// values, gradientsX and gradientsY have a mean of zero.
	values, gradientsX, gradientsY [patchArea]float32
	left, top                      int
	// Each of these is the sum of a product: v for values, x and y for the gradients.
	vv, vx, vy, xx, xy, yy float64
}

// load cuts the patch that is nearest to the given centre, and reports whether it has texture.
func (p *patch) load(source *plane, centerX, centerY int) bool {
	p.left = min(max(centerX-patchSize/2, 1), source.width-patchSize-1)
	p.top = min(max(centerY-patchSize/2, 1), source.height-patchSize-1)
	var sum, sumX, sumY float32
	for x := range patchSize {
		left := source.getColumn(p.left + x - 1)[p.top:][:patchSize]
		middle := source.getColumn(p.left + x)[p.top-1:][:patchSize+2]
		right := source.getColumn(p.left + x + 1)[p.top:][:patchSize]
		for y := range patchSize {
			value, gradientX, gradientY := middle[y+1], (right[y]-left[y])/2, (middle[y+2]-middle[y])/2
			index := x*patchSize + y
			p.values[index], p.gradientsX[index], p.gradientsY[index] = value, gradientX, gradientY
			sum, sumX, sumY = sum+value, sumX+gradientX, sumY+gradientY
		}
	}
	mean, meanX, meanY := sum/patchArea, sumX/patchArea, sumY/patchArea
	var vv, vx, vy, xx, xy, yy float32
	for index := range patchArea {
		v, x, y := p.values[index]-mean, p.gradientsX[index]-meanX, p.gradientsY[index]-meanY
		p.values[index], p.gradientsX[index], p.gradientsY[index] = v, x, y
		vv, vx, vy, xx, xy, yy = vv+v*v, vx+v*x, vy+v*y, xx+x*x, xy+x*y, yy+y*y
	}
	p.vv, p.vx, p.vy, p.xx, p.xy, p.yy = float64(vv), float64(vx), float64(vy), float64(xx), float64(xy), float64(yy)
	return p.getDeterminant() > minGradientEnergy*(p.xx+p.yy)
}

func (p *patch) getDeterminant() float64 { return p.xx*p.yy - p.xy*p.xy }

// track refines the patch's offset in target, in pixels, until a step is under tolerance. It
// ignores changes of exposure. The correlation is 0 when the patch leaves target.
func (p *patch) track(target *plane, offset Point, tolerance float64) (refined Point, correlation float64) {
	for range maxIterationCount {
		left, top := float64(p.left)+offset.X, float64(p.top)+offset.Y
		isInside := left >= 0 && top >= 0 && left < float64(target.width-patchSize) && top < float64(target.height-patchSize)
		if !isInside {
			return offset, 0
		}
		tt, tv, tx, ty := p.multiplyWindow(target, left, top)
		gain := math.Sqrt(p.vv / max(tt, 1))
		errorX, errorY := p.vx-gain*tx, p.vy-gain*ty
		stepX := (p.yy*errorX - p.xy*errorY) / p.getDeterminant()
		stepY := (p.xx*errorY - p.xy*errorX) / p.getDeterminant()
		offset, correlation = Point{X: offset.X + stepX, Y: offset.Y + stepY}, gain*tv/p.vv
		if stepX*stepX+stepY*stepY < tolerance*tolerance {
			break
		}
	}
	return offset, correlation
}

// multiplyWindow interpolates the window t of target at (left, top), less its mean, and returns the
// sums of its products with itself, the patch's values and the patch's gradients.
func (p *patch) multiplyWindow(target *plane, left, top float64) (tt, tv, tx, ty float64) {
	column, row := int(left), int(top)
	fractionX, fractionY := float32(left-float64(column)), float32(top-float64(row))
	var sum, sumT, sumV, sumX, sumY float32
	for x := range patchSize {
		near := target.getColumn(column + x)[row:][:patchSize+1]
		far := target.getColumn(column + x + 1)[row:][:patchSize+1]
		upper := near[0] + (far[0]-near[0])*fractionX
		for y := range patchSize {
			lower := near[y+1] + (far[y+1]-near[y+1])*fractionX
			value, index := upper+(lower-upper)*fractionY, x*patchSize+y
			sum += value
			sumT += value * value
			sumV += value * p.values[index]
			sumX += value * p.gradientsX[index]
			sumY += value * p.gradientsY[index]
			upper = lower
		}
	}
	return float64(sumT) - float64(sum)*float64(sum)/patchArea, float64(sumV), float64(sumX), float64(sumY)
}
