// Package ranging finds the distance to each trunk.
//
// On level ground, the tangent of a base's depression is the camera's height divided by the
// distance. Ground that rises or falls adds to it, and one trunk cannot tell which is which. The
// whole circle can: the ground is smooth, and a stand's diameters do not depend on direction. Both
// statements are linear in inverse distance, so the estimate is that of a Gaussian process.
package ranging

import (
	"math"

	"gonum.org/v1/gonum/mat"
	"gonum.org/v1/gonum/spatial/r2"

	"hahlo/server/internal/analysis/detection"
	"hahlo/server/internal/analysis/numeric"
)

const (
	iterationCount = 12
	minDiameterM   = 0.03
	maxDiameterM   = 1.2
	minDistanceM   = 0.5

	// The iteration starts from an ordinary stand, and then measures both figures.
	initialDiameterM = 0.22
	initialSpread    = 0.25
	minSpread        = 0.12
	// tailDegrees is the degrees of freedom of the Student distribution of inverse diameters. Its
	// heavy tails let a thin tree under a mature stand keep its own distance.
	tailDegrees = 4
)

// Estimate is the geometry of a plot.
type Estimate struct {
	// DistancesM holds each trunk's horizontal distance from the turning axis.
	DistancesM []float64
	SlopeDeg   float64
}

// sighting is one trunk in the terms of the model.
type sighting struct {
	bearing r2.Vec
	// width is the diameter divided by the distance.
	width float64
	// drop is the tangent of the base's depression.
	drop, dropVariance float64

	// inverseDistance is the current estimate, and varianceScale how atypical its diameter is.
	inverseDistance, varianceScale float64
}

// EstimateDistances ranges at least one trunk.
func EstimateDistances(trunks []detection.Trunk, cameraHeightM float64) Estimate {
	plot := plot{cameraHeightM: cameraHeightM, inverseDiameter: 1 / initialDiameterM, spread: initialSpread, sightings: numeric.Map(trunks, newSighting)}
	for range iterationCount {
		plot.update()
	}
	return Estimate{
		DistancesM: numeric.Map(plot.sightings, func(tree sighting) float64 { return 1 / tree.inverseDistance }),
		SlopeDeg:   numeric.ToDegrees(math.Atan(r2.Norm(plot.gradient))),
	}
}

func newSighting(trunk detection.Trunk) sighting {
	east, north := math.Sincos(numeric.ToRadians(trunk.AzimuthDeg))
	width, drop := 2*math.Sin(numeric.ToRadians(trunk.WidthDeg)/2), -math.Tan(numeric.ToRadians(trunk.BaseElevationDeg))
	return sighting{
		bearing: r2.Vec{X: east, Y: north}, width: width, drop: drop,
		dropVariance:    numeric.Square(numeric.ToRadians(trunk.BaseDeviationDeg) * (1 + drop*drop)),
		inverseDistance: width / initialDiameterM, varianceScale: 1,
	}
}

type plot struct {
	cameraHeightM float64
	sightings     []sighting
	// inverseDiameter is the stand's typical value, and spread its relative standard deviation.
	inverseDiameter, spread float64
	gradient                r2.Vec
}

// update is one step of expectation-maximization.
func (p *plot) update() {
	count := len(p.sightings)
	var covariance mat.Cholesky
	var precision mat.SymDense
	if !covariance.Factorize(p.buildCovariance()) || covariance.InverseTo(&precision) != nil {
		return
	}
	// On level ground with equal diameters, drops = inverseDiameter · levelDrops.
	drops := mat.NewVecDense(count, numeric.Map(p.sightings, func(tree sighting) float64 { return tree.drop }))
	levelDrops := mat.NewVecDense(count, numeric.Map(p.sightings, func(tree sighting) float64 { return p.cameraHeightM * tree.width }))
	// The weak prior matters only with a handful of trees.
	priorPrecision := numeric.Square(initialDiameterM / 0.5)
	inverseDiameter := (mat.Inner(levelDrops, &precision, drops) + priorPrecision/initialDiameterM) /
		(mat.Inner(levelDrops, &precision, levelDrops) + priorPrecision)
	inverseDiameter = numeric.Clamp(inverseDiameter, 1/maxDiameterM, 1/minDiameterM)
	var residuals, weights mat.VecDense
	residuals.AddScaledVec(drops, -inverseDiameter, levelDrops)
	weights.MulVec(&precision, &residuals)

	p.gradient = r2.Vec{}
	spreadSum := 0.0
	for index := range p.sightings {
		tree := &p.sightings[index]
		typical, priorVariance := inverseDiameter*tree.width, p.getPriorVariance(*tree)
		estimate := typical + priorVariance*p.cameraHeightM*weights.AtVec(index)
		variance := priorVariance - numeric.Square(priorVariance*p.cameraHeightM)*precision.At(index, index)
		squaredDeviation := (numeric.Square(estimate-typical) + variance) / numeric.Square(typical)
		tree.varianceScale = (tailDegrees + squaredDeviation/numeric.Square(p.spread)) / (tailDegrees + 1)
		tree.inverseDistance = min(numeric.Clamp(estimate, tree.width/maxDiameterM, tree.width/minDiameterM), 1/minDistanceM)
		spreadSum += squaredDeviation / tree.varianceScale
		p.gradient = r2.Sub(p.gradient, r2.Scale(numeric.Square(slopeDeviation)*weights.AtVec(index), tree.bearing))
	}
	p.inverseDiameter, p.spread = inverseDiameter, max(math.Sqrt(spreadSum/float64(count)), minSpread)
}

// getPriorVariance returns the variance of the inverse distance, given only the tree's width.
func (p *plot) getPriorVariance(tree sighting) float64 {
	return tree.varianceScale * numeric.Square(p.spread*p.inverseDiameter*tree.width)
}

// buildCovariance returns the covariance of the drops.
func (p *plot) buildCovariance() *mat.SymDense {
	covariance := mat.NewSymDense(len(p.sightings), nil)
	for i, a := range p.sightings {
		for j, b := range p.sightings[:i+1] {
			ground := getGroundCovariance(r2.Scale(1/a.inverseDistance, a.bearing), r2.Scale(1/b.inverseDistance, b.bearing))
			covariance.SetSym(i, j, ground*a.inverseDistance*b.inverseDistance)
		}
		independent := a.dropVariance + numeric.Square(hummockDeviationM*a.inverseDistance) + numeric.Square(p.cameraHeightM)*p.getPriorVariance(a)
		covariance.SetSym(i, i, covariance.At(i, i)+independent)
	}
	return covariance
}
