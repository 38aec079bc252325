package ranging

import (
	"math"

	"gonum.org/v1/gonum/mat"

	"hahlo/server/internal/analysis/numeric"
)

// typicalScaleWeight is the number of observations that a field's typical scale is worth.
const typicalScaleWeight = 0.3

// field is a smooth function on a grid: a Gaussian process whose scale is estimated for each plot.
type field struct {
	firstIndex int
	// precision is that of the nodes at a scale of 1.
	precision           *mat.SymDense
	scale, typicalScale float64
}

func (s *system) addField(precision *mat.SymDense, typicalScale float64) *field {
	added := &field{firstIndex: len(s.values), precision: precision, scale: typicalScale, typicalScale: typicalScale}
	for range precision.SymmetricDim() {
		s.addUnknown(0, math.Inf(1))
	}
	return added
}

func (s *system) getNodes(f *field) *mat.VecDense {
	count := f.precision.SymmetricDim()
	return mat.NewVecDense(count, s.values[f.firstIndex:][:count])
}

// observeSmoothness adds the field's prior.
func (s *system) observeSmoothness(f *field) {
	nodes := s.getNodes(f)
	for i := range nodes.Len() {
		row := s.information.RawSymmetric().Data[(f.firstIndex+i)*len(s.values)+f.firstIndex:]
		for j := range nodes.Len() {
			precision := f.precision.At(i, j) / numeric.Square(f.scale)
			row[j] += precision
			s.gradient[f.firstIndex+i] -= precision * nodes.AtVec(j)
		}
	}
}

// measureRoughness returns the nodes' sum of squared standard scores at a scale of 1.
func (s *system) measureRoughness(f *field) float64 {
	nodes := s.getNodes(f)
	return mat.Inner(nodes, f.precision, nodes)
}

// updateScale divides the field's roughness among the nodes that the observations determine.
func (s *system) updateScale(f *field) {
	nodes := s.getNodes(f)
	determinedCount := float64(nodes.Len())
	for i := range nodes.Len() {
		for j := range nodes.Len() {
			determinedCount -= f.precision.At(i, j) * s.covariance.At(f.firstIndex+i, f.firstIndex+j) / numeric.Square(f.scale)
		}
	}
	roughness := s.measureRoughness(f) + typicalScaleWeight*numeric.Square(f.typicalScale)
	f.scale = math.Sqrt(roughness / (determinedCount + typicalScaleWeight))
}

// interpolateRing returns the value at azimuthDeg of count nodes that are evenly spaced from north.
func interpolateRing(firstIndex, count int, azimuthDeg float64) form {
	whole, fraction := math.Modf(numeric.WrapAzimuth(azimuthDeg) / 360 * float64(count))
	return form{{firstIndex + int(whole)%count, 1 - fraction}, {firstIndex + (int(whole)+1)%count, fraction}}
}

// invertKernel returns the precision of count nodes. getCovariance must be positive definite.
func invertKernel(count int, getCovariance func(i, j int) float64) *mat.SymDense {
	matrix := mat.NewSymDense(count, nil)
	for i := range count {
		for j := range i + 1 {
			matrix.SetSym(i, j, getCovariance(i, j))
		}
	}
	var factor mat.Cholesky
	if !factor.Factorize(matrix) || factor.InverseTo(matrix) != nil {
		panic("ranging: getCovariance is not positive definite")
	}
	return matrix
}
