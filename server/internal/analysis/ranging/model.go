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
	// tailDegrees is the degrees of freedom of the Student distribution of inverse diameters. Its
	// heavy tails let a thin tree under a mature stand keep its own distance.
	tailDegrees = 4
)

type plotModel struct {
	cameraHeightM, hillDeviationM float64
	sightings                     []sighting
	// inverseDiameter is the stand's typical value, and spread its relative standard deviation.
	inverseDiameter, spread float64
	gradient                r2.Vec
	logLikelihood           float64
}

// update is one step of expectation-maximization.
func (p *plotModel) update() {
	var covariance mat.Cholesky
	var precision mat.SymDense
	if !covariance.Factorize(p.buildCovariance()) || covariance.InverseTo(&precision) != nil {
		return
	}
	inverseDiameter, residuals := p.fitInverseDiameter(&precision)
	var weights mat.VecDense
	weights.MulVec(&precision, residuals)
	p.logLikelihood = -(covariance.LogDet() + mat.Dot(&weights, residuals)) / 2

	p.gradient = r2.Vec{}
	spreadSum := 0.0
	for index := range p.sightings {
		tree := &p.sightings[index]
		p.logLikelihood -= tailDegrees / 2 * (math.Log(tree.varianceScale) + 1/tree.varianceScale)
		typical, priorVariance := inverseDiameter*tree.width, p.getPriorVariance(*tree)
		estimate := typical + priorVariance*p.cameraHeightM*weights.AtVec(index)
		variance := priorVariance - numeric.Square(priorVariance*p.cameraHeightM)*precision.At(index, index)
		squaredDeviation := (numeric.Square(estimate-typical) + variance) / numeric.Square(typical)
		tree.varianceScale = (tailDegrees + squaredDeviation/numeric.Square(p.spread)) / (tailDegrees + 1)
		estimate = max(estimate, typical/maxDiameterRatio)
		tree.inverseDistance = min(numeric.Clamp(estimate, tree.width/maxDiameterM, tree.width/minDiameterM), 1/minDistanceM)
		spreadSum += squaredDeviation / tree.varianceScale
		p.gradient = r2.Sub(p.gradient, r2.Scale(numeric.Square(slopeDeviation)*weights.AtVec(index), tree.bearing))
	}
	p.inverseDiameter, p.spread = inverseDiameter, max(math.Sqrt(spreadSum/float64(len(p.sightings))), minSpread)
}

// fitInverseDiameter returns the typical value, and the part of each drop that it leaves unexplained.
func (p *plotModel) fitInverseDiameter(precision mat.Symmetric) (float64, mat.Vector) {
	// The prior is weak, and matters only with a handful of trees.
	const priorPrecision = 4 * initialDiameterM * initialDiameterM
	count := len(p.sightings)
	// On level ground with equal diameters, drops = inverseDiameter · levelDrops.
	drops := mat.NewVecDense(count, numeric.Map(p.sightings, func(tree sighting) float64 { return tree.drop }))
	levelDrops := mat.NewVecDense(count, numeric.Map(p.sightings, func(tree sighting) float64 { return p.cameraHeightM * tree.width }))
	inverseDiameter := (mat.Inner(levelDrops, precision, drops) + priorPrecision/initialDiameterM) /
		(mat.Inner(levelDrops, precision, levelDrops) + priorPrecision)
	inverseDiameter = numeric.Clamp(inverseDiameter, 1/maxDiameterM, 1/minDiameterM)
	drops.AddScaledVec(drops, -inverseDiameter, levelDrops)
	return inverseDiameter, drops
}

// getPriorVariance returns the variance of the inverse distance, given only the tree's width.
func (p *plotModel) getPriorVariance(tree sighting) float64 {
	return tree.varianceScale * numeric.Square(p.spread*p.inverseDiameter*tree.width)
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
		independent := tree.dropVariance + numeric.Square(hummockDeviationM)/r2.Norm2(positions[i]) +
			numeric.Square(p.cameraHeightM)*p.getPriorVariance(tree)
		covariance.SetSym(i, i, covariance.At(i, i)+independent)
	}
	return covariance
}
