package ranging

import (
	"math"

	"hahlo/server/internal/analysis/detection"
	"hahlo/server/internal/analysis/numeric"
)

const (
	// maxDiameterRatio limits a tree to this many typical diameters. Beyond it, the likelier cause is
	// a rock or a bush that hides the lower trunk.
	maxDiameterRatio = 2.0

	// These degrees of freedom let a thin tree under a mature stand keep its own distance, and let a
	// bush that was taken for the ground, or a trunk that was taken for another, be ignored.
	diameterTailDegrees = 4.0
	outlierTailDegrees  = 3.0

	// A trunk's parallax errs by as much as its width, and by an angle in radians and a share of itself.
	trunkParallaxDeviation = 0.0005
	relativeParallaxShare  = 0.07
	// baseDeviationFactor allows for the errors that the bases of one stand share.
	baseDeviationFactor = 1.4
)

// sighting is one trunk in the terms of the model.
type sighting struct {
	detection.Trunk
	// width is the diameter divided by the distance.
	width           float64
	inverseDistance form
	// measurements are those of the latest iteration.
	measurements []measurement
}

func (p *plotModel) addSighting(trunk detection.Trunk) sighting {
	width := trunk.GetDiameterAt(1)
	return sighting{Trunk: trunk, width: width, inverseDistance: p.addUnknown(width/priorDiameterM, math.Inf(1))}
}

// observeTrunks places each tree on the ground by its width and parallax. Placed by their bases, the
// trees would let a sunken ground explain those same bases at any distance.
func (p *plotModel) observeTrunks(tolerance float64, usesParallax bool) {
	for index, tree := range p.sightings {
		typical := tree.width * p.getInverseDiameter()
		precision := p.observeDiameter(tree, typical)
		measurements, inverseDistance := []measurement{}, typical
		if usesParallax && tree.HasParallax {
			parallax, weight := p.observeParallax(tree, typical, tolerance)
			measurements = append(measurements, parallax)
			inverseDistance = (precision*typical + weight*parallax.gain*parallax.value) / (precision + weight*numeric.Square(parallax.gain))
		}
		p.sightings[index].measurements = append(measurements, p.observeBase(tree, max(inverseDistance, typical/maxDiameterRatio), tolerance))
	}
}

// observeDiameter ties the inverse distance to typical, which a typical diameter would give, and
// returns the precision of that tie.
func (p *plotModel) observeDiameter(tree sighting, typical float64) float64 {
	inverseDistance := p.evaluate(tree.inverseDistance)
	// Inverse diameters crowd together towards zero, so a thick tree has less room to deviate.
	varianceScale := numeric.Square(typical) * numeric.Clamp(inverseDistance/typical, 1/maxDiameterRatio, 1)
	precision := getRobustPrecision(p.getSquaredDiameterDeviation(tree), numeric.Square(p.spread), diameterTailDegrees) / varianceScale
	p.observe(tree.width*p.evaluate(p.inverseDiameter)-inverseDistance, precision, tree.inverseDistance, p.inverseDiameter.scale(-tree.width))
	return precision
}

// getSquaredDiameterDeviation returns the expected square of the inverse diameter's relative deviation.
func (p *plotModel) getSquaredDiameterDeviation(tree sighting) float64 {
	typical := tree.width * p.getInverseDiameter()
	variance := p.getVariance(tree.inverseDistance, p.inverseDiameter.scale(-tree.width))
	return (numeric.Square(p.evaluate(tree.inverseDistance)-typical) + variance) / numeric.Square(typical)
}

func (p *plotModel) observeParallax(tree sighting, typical, tolerance float64) (measured measurement, precision float64) {
	apparentBaseline := p.camera.getBaselineM(tree.AzimuthDeg)
	baseline, bias := apparentBaseline.scale(p.getClearanceShare()), p.camera.getBias(tree.AzimuthDeg, toDrop(tree.ElevationDeg))
	baselineM, parallax := p.evaluate(baseline), numeric.ToRadians(tree.ParallaxDeg)-p.evaluate(bias)
	residual := parallax - baselineM*p.evaluate(tree.inverseDistance)
	variance := numeric.Square(trunkParallaxDeviation) + numeric.Square(tree.WidthDeviation*tree.width) + numeric.Square(relativeParallaxShare*baselineM*typical)
	precision = getRobustPrecision(residual*residual, tolerance*variance, outlierTailDegrees)
	p.observe(residual, precision, tree.inverseDistance.scale(baselineM), baseline.scale(typical), bias,
		p.shrubHeightM.scale(-p.evaluate(apparentBaseline)*typical/p.cameraHeightM))
	return measurement{baselineM, parallax, variance}, precision
}

// observeBase compares the base with the ground at inverseDistance.
func (p *plotModel) observeBase(tree sighting, inverseDistance, tolerance float64) measurement {
	drop, rise := toDrop(tree.BaseElevationDeg), p.ground.getRise(tree.AzimuthDeg, inverseDistance)
	axisHeightM := p.getAxisHeightM(drop)
	residual := drop - axisHeightM*p.evaluate(tree.inverseDistance) + p.evaluate(rise)
	variance := numeric.Square(baseDeviationFactor*numeric.ToRadians(tree.BaseDeviationDeg)*(1+drop*drop)) + numeric.Square(hummockDeviationM*inverseDistance)
	p.observe(residual, getRobustPrecision(residual*residual, variance, tolerance*outlierTailDegrees), tree.inverseDistance.scale(axisHeightM), rise.scale(-1))
	return measurement{axisHeightM, drop + p.evaluate(rise), variance}
}
