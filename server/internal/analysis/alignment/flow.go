package alignment

import (
	"slices"

	"gonum.org/v1/gonum/spatial/r2"

	"hahlo/server/internal/analysis/numeric"
)

// minTravelShare is the least that a detail of the forest moves, as a share of the upper quartile.
const minTravelShare = 0.6

// Point is a position or a shift.
type Point = r2.Vec

// Match is one detail's position in two frames.
type Match struct {
	From, To Point
	// Contrast is the energy of the horizontal gradients.
	Contrast float64
	// VerticalWeight is small on a bare trunk, whose edges do not show vertical motion.
	VerticalWeight float64
}

func (m Match) getTravel() float64 { return r2.Norm(r2.Sub(m.To, m.From)) }

// Flow is the motion of the picture from one frame to another.
type Flow struct {
	Matches []Match
	// Shift is the median displacement of Matches.
	Shift Point
}

// newFlow drops the details that stand still while the picture moves: drops on the lens, and
// compression blocks on snow or sky. They would pass for the distant background.
func newFlow(matches []Match) Flow {
	minTravel := minTravelShare * numeric.Quantile(numeric.Map(matches, Match.getTravel), 0.75)
	matches = slices.DeleteFunc(matches, func(match Match) bool { return match.getTravel() < minTravel })
	return Flow{Matches: matches, Shift: Point{
		X: numeric.Median(numeric.Map(matches, func(match Match) float64 { return match.To.X - match.From.X })),
		Y: numeric.Median(numeric.Map(matches, func(match Match) float64 { return match.To.Y - match.From.Y })),
	}}
}
