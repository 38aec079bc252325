package ranging

import (
	"math"

	"gonum.org/v1/gonum/spatial/r2"

	"hahlo/server/internal/analysis/numeric"
)

// The ground is a plane through the user's feet, with hills and hummocks on it. The height of
// the hills is estimated for each plot.
const (
	slopeDeviation    = 0.1
	hummockDeviationM = 0.05
	// hillSizeM is the distance over which the hills' heights are correlated.
	hillSizeM = 10
)

// getGroundCovariance returns the covariance of the ground's heights at two positions, in m².
// Positions and heights are relative to the user's feet.
func getGroundCovariance(a, b r2.Vec, hillDeviationM float64) float64 {
	correlate := func(offset r2.Vec) float64 { return math.Exp(-r2.Norm2(offset) / (2 * hillSizeM * hillSizeM)) }
	hills := correlate(r2.Sub(a, b)) - correlate(a) - correlate(b) + 1
	return numeric.Square(slopeDeviation)*r2.Dot(a, b) + numeric.Square(hillDeviationM)*hills
}
