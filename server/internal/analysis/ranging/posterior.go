package ranging

import (
	"math"

	"gonum.org/v1/gonum/floats"
	"gonum.org/v1/gonum/stat"

	"hahlo/server/internal/analysis/numeric"
)

const (
	minDistanceM      = 0.75
	diameterStepCount = 200
)

// measurement says that gain times a trunk's inverse distance is value, with a Student error.
type measurement struct {
	gain, value, variance float64
}

func (m measurement) getLikelihood(inverseDistance float64) float64 {
	return getStudentLikelihood(numeric.Square(m.gain*inverseDistance-m.value)/m.variance, outlierTailDegrees)
}

func getStudentLikelihood(squaredScore, degreesOfFreedom float64) float64 {
	return math.Pow(1+squaredScore/degreesOfFreedom, -(degreesOfFreedom+1)/2)
}

// getDistanceM takes the median of the tree's possible diameters. Where its measurements contradict
// each other, the fit has settled on one of them, and not always on the likeliest.
func (p *plotModel) getDistanceM(tree sighting) float64 {
	diametersM := floats.LogSpan(make([]float64, diameterStepCount), minDiameterM, min(maxDiameterRatio/p.getInverseDiameter(), maxDiameterM))
	weights := numeric.Map(diametersM, func(diameterM float64) float64 {
		weight := getStudentLikelihood(numeric.Square(math.Log(diameterM*p.getInverseDiameter())/p.spread), diameterTailDegrees)
		for _, measured := range tree.measurements {
			weight *= measured.getLikelihood(tree.width / diameterM)
		}
		return weight
	})
	// Quantile takes each step's weight to lie below it, and it lies on both sides.
	medianM := stat.Quantile(0.5, stat.LinInterp, diametersM, weights) * math.Sqrt(diametersM[1]/diametersM[0])
	// A focal length that reads long also flattens every depression, which lengthens all distances alike.
	focalCorrection := 1 + p.evaluate(p.camera.focalError)/baselinePerOffset
	return max(focalCorrection*medianM/tree.width, minDistanceM)
}
