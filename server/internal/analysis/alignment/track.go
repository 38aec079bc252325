package alignment

import (
	"image"

	"gonum.org/v1/gonum/spatial/r2"
)

const (
	// A patch matches when it reaches minCorrelation, and it or its surroundings, which are less
	// noisy, reach goodCorrelation.
	minCorrelation  = 0.5
	goodCorrelation = 0.8

	// Tracking tolerances, in pixels.
	coarseTolerance = 0.3
	fineTolerance   = 0.03
)

// TrackDetail returns the offset of the detail at center, if it is found near initial. Unlike Align,
// it accepts only a detail that matches by itself. All values are in pixels of the finest level.
func TrackDetail(from, to *Pyramid, center, initial image.Point) (Point, bool) {
	var detail patch
	if !detail.load(&from.levels[0], center.X, center.Y) {
		return Point{}, false
	}
	coarse, _ := trackSurroundings(from, to, center, initial)
	offset, correlation := detail.track(&to.levels[0], coarse, fineTolerance)
	return offset, correlation >= goodCorrelation
}

// trackSurroundings follows the area around center through the middle levels. Its arguments and
// offset are in pixels of the finest level.
func trackSurroundings(from, to *Pyramid, center, initial image.Point) (offset Point, correlation float64) {
	offset = Point{X: float64(initial.X), Y: float64(initial.Y)}
	var surroundings patch
	for level := levelCount - 2; level > 0; level-- {
		if !surroundings.load(&from.levels[level], center.X>>level, center.Y>>level) {
			continue
		}
		scale := float64(int(1) << level)
		var refined Point
		refined, correlation = surroundings.track(&to.levels[level], r2.Scale(1/scale, offset), coarseTolerance)
		if correlation >= minCorrelation {
			offset = r2.Scale(scale, refined)
		}
	}
	return offset, correlation
}
