package alignment

import (
	"image"
	"math"
)

const (
	gridColumnCount = 10
	gridRowCount    = 14
	minMatchCount   = 12
	// minMatchShare is of the textured patches that lie in both frames.
	minMatchShare = 0.25

	// nearSearchRadius is in pixels of the coarsest level, which are about 1° wide.
	nearSearchRadius = 2
	// The largest shifts that AlignAnywhere finds, in frame widths.
	maxShiftX = 0.72
	maxShiftY = 0.4
)

// Align measures the flow, looking first near expectedShift. It reports false when the frames show
// nothing in common.
func Align(from, to *Pyramid, expectedShift Point) (Flow, bool) {
	width := float64(from.levels[levelCount-1].width)
	center := image.Pt(int(math.Round(expectedShift.X*width)), int(math.Round(-expectedShift.Y*width)))
	if flow, ok := alignInWindow(from, to, image.Rect(0, 0, 1, 1).Inset(-nearSearchRadius).Add(center)); ok {
		return flow, true
	}
	return AlignAnywhere(from, to)
}

// AlignAnywhere is Align for frames whose shift is unknown.
func AlignAnywhere(from, to *Pyramid) (Flow, bool) {
	width := float64(from.levels[levelCount-1].width)
	radiusX, radiusY := int(maxShiftX*width), int(maxShiftY*width)
	return alignInWindow(from, to, image.Rect(-radiusX, -radiusY, radiusX+1, radiusY+1))
}

func alignInWindow(from, to *Pyramid, window image.Rectangle) (Flow, bool) {
	const coarsest = levelCount - 1
	offset := searchOffset(&from.levels[coarsest], &to.levels[coarsest], window).Mul(1 << coarsest)
	bounds := image.Rect(0, 0, from.levels[0].width, from.levels[0].height).Inset(patchSize)
	overlap := bounds.Intersect(bounds.Sub(offset))
	columnCount := min(gridColumnCount, overlap.Dx()/patchSize)

	var matches []Match
	texturedCount := 0
	for column := range columnCount {
		for row := range gridRowCount {
			center := overlap.Min.Add(image.Pt(
				(2*column+1)*overlap.Dx()/(2*columnCount), (2*row+1)*overlap.Dy()/(2*gridRowCount)))
			var detail patch
			if !detail.load(&from.levels[0], center.X, center.Y) {
				continue
			}
			texturedCount++
			coarse, coarseCorrelation := trackSurroundings(from, to, center, offset)
			refined, correlation := detail.track(&to.levels[0], coarse, fineTolerance)
			if correlation >= minCorrelation && max(correlation, coarseCorrelation) >= goodCorrelation {
				x, y := float64(center.X), float64(center.Y)
				matches = append(matches, Match{
					From:           from.toPoint(x, y),
					To:             to.toPoint(x+refined.X, y+refined.Y),
					Contrast:       detail.xx,
					VerticalWeight: detail.getDeterminant() / detail.xx / (detail.vv*(1.01-correlation) + patchArea),
				})
			}
		}
	}
	if len(matches) < minMatchCount || float64(len(matches)) < minMatchShare*float64(texturedCount) {
		return Flow{}, false
	}
	return newFlow(matches), true
}
