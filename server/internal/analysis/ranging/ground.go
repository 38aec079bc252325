package ranging

import (
	"math"
	"slices"
	"sync"

	"gonum.org/v1/gonum/mat"
	"gonum.org/v1/gonum/spatial/r2"

	"hahlo/server/internal/analysis/numeric"
)

const (
	slopeDeviation    = 0.1
	hummockDeviationM = 0.04
	// footingDeviationM covers a hummock under the user, and the error of the stated camera height.
	footingDeviationM = 0.07
	// Height differences over hillSizeM typically have a standard deviation of typicalHillM.
	hillSizeM    = 10
	typicalHillM = 0.3
	// hillExponent is that of distance in the variance of a small height difference.
	hillExponent = 1.6

	// The hills' nodes lie on rings around the turning axis, out to 36 m.
	ringCount     = 9
	ringNodeCount = 16
	firstRingM    = 1.5
	ringRatio     = 1.49
)

// ground is a plane through the user's feet, with hills on it.
type ground struct {
	eastGradient, northGradient form
	hills                       *field
}

func (s *system) addGround() ground {
	return ground{s.addUnknown(0, slopeDeviation), s.addUnknown(0, slopeDeviation), s.addField(getHillPrecision(), typicalHillM)}
}

// getRise returns the ground's height above the user's feet, divided by its distance.
func (g ground) getRise(azimuthDeg, inverseDistance float64) form {
	east, north := math.Sincos(numeric.ToRadians(azimuthDeg))
	position := numeric.Clamp(-math.Log(inverseDistance*firstRingM)/math.Log(ringRatio), 0, ringCount-1)
	ring := min(int(position), ringCount-2)
	innerIndex, fraction := g.hills.firstIndex+ring*ringNodeCount, position-float64(ring)
	return slices.Concat(g.eastGradient.scale(east), g.northGradient.scale(north),
		interpolateRing(innerIndex, ringNodeCount, azimuthDeg).scale(1-fraction),
		interpolateRing(innerIndex+ringNodeCount, ringNodeCount, azimuthDeg).scale(fraction))
}

// getHillPrecision returns the precision of the nodes' rises.
var getHillPrecision = sync.OnceValue(func() *mat.SymDense {
	positions := make([]r2.Vec, ringCount*ringNodeCount)
	for index := range positions {
		east, north := math.Sincos(2 * math.Pi * float64(index) / ringNodeCount)
		positions[index] = r2.Scale(firstRingM*math.Pow(ringRatio, float64(index/ringNodeCount)), r2.Vec{X: east, Y: north})
	}
	return invertKernel(len(positions), func(i, j int) float64 {
		a, b := positions[i], positions[j]
		return (getHillVariance(a) + getHillVariance(b) - getHillVariance(r2.Sub(a, b))) / (2 * r2.Norm(a) * r2.Norm(b))
	})
})

// getHillVariance returns the variance of a height difference over offset, at a scale of 1.
func getHillVariance(offset r2.Vec) float64 {
	unbounded := math.Pow(r2.Norm(offset)/hillSizeM, hillExponent)
	return 4 * unbounded / (3 + unbounded)
}
