// Package alignment measures how the picture moves between two frames.
//
// Positions and shifts are in frame widths, from the frame's centre, with x to the right and y up.
package alignment

import "hahlo/server/internal/analysis/video"

const (
	levelCount = 4
	// baseWidth is the approximate width of the finest level: about 9 pixels a degree.
	baseWidth = 360
	// bandAspect is the height of the aligned band around the horizon, in frame widths.
	bandAspect = 1.25
)

// plane is a column-major luma image.
type plane struct {
	width, height int
	pixels        []float32
}

func (p *plane) getColumn(x int) []float32 { return p.pixels[x*p.height : (x+1)*p.height] }

// Pyramid is the middle band of a frame at levelCount resolutions, finest first.
type Pyramid struct {
	levels [levelCount]plane
	// factor is the number of frame pixels across a pixel of the finest level.
	factor int
	// top is the frame row at which the band begins.
	top int
}

// NewPyramid allocates a pyramid for frames of the given size.
func NewPyramid(frameWidth, frameHeight int) *Pyramid {
	factor := max(1, (frameWidth+baseWidth/2)/baseWidth)
	width := frameWidth / factor
	height := min(int(bandAspect*float64(width)), frameHeight/factor) &^ (1<<levelCount - 1)
	return &Pyramid{levels: allocateLevels(width, height), factor: factor, top: (frameHeight - height*factor) / 2}
}

// BuildPyramid returns the pyramid of a whole image, whose finest level has the given size.
func BuildPyramid(width, height int, getLuma func(x, y int) float32) *Pyramid {
	pyramid := &Pyramid{levels: allocateLevels(width, height), factor: 1}
	for x := range width {
		column := pyramid.levels[0].getColumn(x)
		for y := range column {
			column[y] = getLuma(x, y)
		}
	}
	pyramid.fillCoarseLevels()
	return pyramid
}

func allocateLevels(width, height int) (levels [levelCount]plane) {
	for index := range levels {
		levels[index] = plane{width: width, height: height, pixels: make([]float32, width*height)}
		width, height = width/2, height/2
	}
	return levels
}

// Load replaces the pyramid's contents with a whole frame.
func (p *Pyramid) Load(frame *video.Frame) {
	base := &p.levels[0]
	// Each pixel is the mean of its block's four corners, at under half the cost of a whole 3×3 block.
	last := p.factor - 1
	for x := range base.width {
		left := frame.Y[x*p.factor*frame.Height+p.top:]
		right, column := left[last*frame.Height:], base.getColumn(x)
		for y := range column {
			row := y * p.factor
			column[y] = float32(int(left[row])+int(left[row+last])+int(right[row])+int(right[row+last])) / 4
		}
	}
	p.fillCoarseLevels()
}

func (p *Pyramid) fillCoarseLevels() {
	for index := 1; index < levelCount; index++ {
		halvePlane(&p.levels[index-1], &p.levels[index])
	}
}

func halvePlane(source, target *plane) {
	for x := range target.width {
		left, right, column := source.getColumn(2*x), source.getColumn(2*x+1), target.getColumn(x)
		for y := range column {
			column[y] = (left[2*y] + left[2*y+1] + right[2*y] + right[2*y+1]) / 4
		}
	}
}

// toPoint converts pixel coordinates of the finest level.
func (p *Pyramid) toPoint(x, y float64) Point {
	width, height := float64(p.levels[0].width), float64(p.levels[0].height)
	return Point{X: (x - width/2) / width, Y: (height/2 - y) / width}
}
