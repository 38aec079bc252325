package ranging

import (
	"math"
	"slices"

	"gonum.org/v1/gonum/mat"

	"hahlo/server/internal/analysis/numeric"
)

const (
	// The camera is 0–0.5 m in front of the turning axis.
	maxCameraOffsetM = 0.5
	// baselinePerOffset is twice the sine of a side slit's angle, for a typical lens.
	baselinePerOffset  = 0.545
	baselineDeviationM = 0.08
	typicalSwayM       = 0.03
	swayNodeCount      = 36
	swayLengthDeg      = 10.0

	// These are parallaxes in radians, which errors of the orientation and the lens give at any distance.
	focalErrorDeviation = 0.02
	typicalYawError     = 0.003
	yawErrorNodeCount   = 24
	yawErrorLengthDeg   = 20.0
	tiltErrorDeviation  = 0.0015
	distortionDeviation = 0.015
)

// camera describes the parallax between the side views, which is baseline / distance + bias.
// Its baselines are apparent ones, which the surface gives if it has no shrubs. A true baseline is
// shorter by plotModel.getClearanceShare. This keeps the shrubs' height apart from the sway's prior.
type camera struct {
	meanBaselineM, focalError, tiltError, distortion form
	sway, yawError                                   *field
}

func (s *system) addCamera() camera {
	return camera{
		meanBaselineM: s.addUnknown(baselinePerOffset*maxCameraOffsetM/2, baselineDeviationM),
		focalError:    s.addUnknown(0, focalErrorDeviation),
		tiltError:     s.addUnknown(0, tiltErrorDeviation),
		distortion:    s.addUnknown(0, distortionDeviation),
		sway:          s.addField(buildRingPrecision(swayNodeCount, swayLengthDeg), typicalSwayM),
		yawError:      s.addField(buildRingPrecision(yawErrorNodeCount, yawErrorLengthDeg), typicalYawError),
	}
}

// getBaselineM returns the distance between the positions from which the side views see azimuthDeg.
func (c camera) getBaselineM(azimuthDeg float64) form {
	return slices.Concat(c.meanBaselineM, interpolateRing(c.sway.firstIndex, swayNodeCount, azimuthDeg))
}

// getBias returns the parallax of an infinitely distant point. drop is the tangent of its depression.
func (c camera) getBias(azimuthDeg, drop float64) form {
	return slices.Concat(c.focalError, c.tiltError.scale(drop), c.distortion.scale(drop*drop),
		interpolateRing(c.yawError.firstIndex, yawErrorNodeCount, azimuthDeg))
}

// cancelScaleShrinkage removes the gradient of the sway's prior along the scale of the whole plot. Shorter
// baselines and distances give the same parallaxes with less sway, so that prior would bias the scale low.
func (s *system) cancelScaleShrinkage(c camera) {
	// Baselines under minBaselineM keep most of the shrinkage. Without it, their noise would inflate the plot.
	const minBaselineM = 0.08
	squareSum := swayNodeCount * numeric.Square(minBaselineM)
	baselines := make([]form, swayNodeCount)
	for index := range baselines {
		baselines[index] = c.getBaselineM(360 * float64(index) / swayNodeCount)
		squareSum += numeric.Square(s.evaluate(baselines[index]))
	}
	priorGradient := s.measureRoughness(c.sway) / numeric.Square(c.sway.scale)
	for _, baseline := range baselines {
		s.addGradient(priorGradient*s.evaluate(baseline)/squareSum, baseline)
	}
}

// buildRingPrecision returns the precision of a function of azimuth that is smooth over lengthDeg.
func buildRingPrecision(count int, lengthDeg float64) *mat.SymDense {
	const jitterVariance = 0.05
	return invertKernel(count, func(i, j int) float64 {
		if i == j {
			return 1 + jitterVariance
		}
		return math.Exp(-numeric.Square(numeric.WrapDifference(360*float64(i-j)/float64(count))/lengthDeg) / 2)
	})
}
