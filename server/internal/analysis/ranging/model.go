package ranging

import (
	"math"

	"gonum.org/v1/gonum/mat"
	"gonum.org/v1/gonum/spatial/r2"

	"hahlo/server/internal/analysis/numeric"
)

const (
	minDiameterM = 0.03
	maxDiameterM = 1.2
	minDistanceM = 0.5
	minSpread    = 0.12
	// maxDiameterRatio limits a tree to this many typical diameters. Beyond it, the likelier cause is
	// a rock or a bush that hides the lower trunk.
	maxDiameterRatio = 2.0
)

type plotModel struct {
	cameraHeightM, hillDeviationM float64
	sightings                     []sighting
	// inverseDiameter is the stand's typical value, and spread its relative standard deviation.
	inverseDiameter, spread float64
	// scaleDeviation is the relative standard error of inverseDiameter.
	scaleDeviation float64
	gradient       r2.Vec
	logLikelihood  float64
}

// update is one step of expectation-maximization.
func (p *plotModel) update() {
	for index := range p.sightings {
		tree := &p.sightings[index]
		// Even the nearest trunk is at least as far from the camera as the turning axis is.
		tree.width = tree.axisWidth / max(1-CameraOffsetM*p.inverseDiameter*tree.axisWidth, 0.5)
		tree.priorVariance = tree.diameterTailScale * tree.diameterSkewScale * numeric.Square(p.spread*p.inverseDiameter*tree.width*p.cameraHeightM)
	}
	var covariance mat.Cholesky
	var precision mat.SymDense
	if !covariance.Factorize(p.buildCovariance()) || covariance.InverseTo(&precision) != nil {
		return
	}
	residuals := p.fitInverseDiameter(&precision)
	var weights mat.VecDense
	weights.MulVec(&precision, residuals)
	p.logLikelihood = -(covariance.LogDet() + mat.Dot(&weights, residuals)) / 2

	p.gradient = r2.Vec{}
	spreadSum := 0.0
	for index := range p.sightings {
		tree := &p.sightings[index]
		p.logLikelihood += tree.getLogTailPrior()
		spreadSum += p.updateSighting(tree, weights.AtVec(index), precision.At(index, index))
		p.gradient = r2.Sub(p.gradient, r2.Scale(numeric.Square(slopeDeviation)*weights.AtVec(index), tree.bearing))
	}
	p.spread = max(math.Sqrt(spreadSum/float64(len(p.sightings))), minSpread)
}

// updateSighting divides a tree's residual between its diameter and its base. weight and precision are
// the tree's entries in the solved system. It returns the tree's contribution to spread².
func (p *plotModel) updateSighting(tree *sighting, weight, precision float64) float64 {
	getMeanSquare := func(variance float64) float64 { return variance + variance*variance*(weight*weight-precision) }
	typical := p.inverseDiameter * tree.width
	ratio := max(1+tree.priorVariance*weight/(p.cameraHeightM*typical), 1/maxDiameterRatio)
	tree.inverseDistance = min(numeric.Clamp(ratio*typical, tree.width/maxDiameterM, tree.width/minDiameterM), 1/minDistanceM)

	squaredDeviation := getMeanSquare(tree.priorVariance) / numeric.Square(p.cameraHeightM*typical)
	tree.diameterTailScale = getTailScale(diameterTailDegrees, squaredDeviation/numeric.Square(p.spread))
	// Inverse diameters crowd together towards zero, so a thick tree has less room to deviate.
	tree.diameterSkewScale = min(ratio, 1)
	tree.dropTailScale = getTailScale(dropTailDegrees, getMeanSquare(tree.dropTailScale*tree.dropVariance)/tree.dropVariance)
	return squaredDeviation / tree.diameterTailScale
}

// fitInverseDiameter updates the typical value, and returns the part of each drop that it leaves unexplained.
func (p *plotModel) fitInverseDiameter(precision mat.Symmetric) mat.Vector {
	// The log-normal prior is linearized at the current estimate.
	priorPrecision := 1 / numeric.Square(priorDiameterSpread*p.inverseDiameter)
	priorMean := p.inverseDiameter * (1 - math.Log(p.inverseDiameter*priorDiameterM))
	count := len(p.sightings)
	// On level ground with equal diameters, drops = inverseDiameter · levelDrops.
	drops := mat.NewVecDense(count, numeric.Map(p.sightings, func(tree sighting) float64 { return tree.drop }))
	levelDrops := mat.NewVecDense(count, numeric.Map(p.sightings, func(tree sighting) float64 { return p.cameraHeightM * tree.width }))
	information := mat.Inner(levelDrops, precision, levelDrops) + priorPrecision
	inverseDiameter := (mat.Inner(levelDrops, precision, drops) + priorPrecision*priorMean) / information
	p.inverseDiameter = numeric.Clamp(inverseDiameter, 1/maxDiameterM, 1/minDiameterM)
	p.scaleDeviation = 1 / (p.inverseDiameter * math.Sqrt(information))
	drops.AddScaledVec(drops, -p.inverseDiameter, levelDrops)
	return drops
}

// buildCovariance returns the covariance of the drops. It places each tree by its width alone: placed
// by their drops, the trees would let a sunken ground explain those same drops at any distance.
func (p *plotModel) buildCovariance() *mat.SymDense {
	covariance := mat.NewSymDense(len(p.sightings), nil)
	positions := numeric.Map(p.sightings, func(tree sighting) r2.Vec { return r2.Scale(1/(p.inverseDiameter*tree.width), tree.bearing) })
	for i, tree := range p.sightings {
		for j := range i + 1 {
			covariance.SetSym(i, j, getGroundCovariance(positions[i], positions[j], p.hillDeviationM)/(r2.Norm(positions[i])*r2.Norm(positions[j])))
		}
		independent := tree.dropTailScale*tree.dropVariance + numeric.Square(hummockDeviationM)/r2.Norm2(positions[i]) + tree.priorVariance
		covariance.SetSym(i, i, covariance.At(i, i)+independent)
	}
	return covariance
}
