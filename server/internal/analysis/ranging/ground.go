package ranging

import (
	"gonum.org/v1/gonum/spatial/r2"

	"hahlo/server/internal/analysis/numeric"
)

// The ground is a plane through the user's feet, with hills and hummocks on it. The height of
// the hills is estimated for each plot.
const (
	slopeDeviation    = 0.1
	hummockDeviationM = 0.05
	// originDeviationM covers a hummock under the user, and the error of the stated camera height.
	originDeviationM = 0.07
	// Height differences have a standard deviation of hillDeviationM over hillSizeM.
	hillSizeM = 10
)

// getGroundCovariance returns the covariance of the ground's heights at two positions, in m².
// Positions and heights are relative to the user's feet.
func getGroundCovariance(a, b r2.Vec, hillDeviationM float64) float64 {
	hills := (getHillVariance(a) + getHillVariance(b) - getHillVariance(r2.Sub(a, b))) / 2
	return numeric.Square(originDeviationM) + numeric.Square(slopeDeviation)*r2.Dot(a, b) + numeric.Square(hillDeviationM)*hills
}

// getHillVariance returns the variance of a height difference over offset, in units of hillDeviationM².
func getHillVariance(offset r2.Vec) float64 {
	squaredDistance := r2.Norm2(offset) / (hillSizeM * hillSizeM)
	return 4 * squaredDistance / (3 + squaredDistance)
}
