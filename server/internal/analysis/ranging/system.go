package ranging

import (
	"slices"

	"gonum.org/v1/gonum/floats"
	"gonum.org/v1/gonum/mat"

	"hahlo/server/internal/analysis/numeric"
)

// term is a multiple of the unknown at index.
type term struct {
	index       int
	coefficient float64
}

// form is a linear combination of unknowns.
type form []term

func (f form) scale(factor float64) form {
	return numeric.Map(f, func(t term) term { return term{t.index, t.coefficient * factor} })
}

// system is a least-squares problem that is solved in Gauss–Newton steps.
type system struct {
	values                      []float64
	priorMeans, priorPrecisions []float64
	// information and gradient collect the observations for the next step.
	information *mat.SymDense
	gradient    []float64
	// covariance is empty before the first step.
	covariance mat.SymDense
}

// addUnknown adds an unknown with a normal prior.
func (s *system) addUnknown(mean, deviation float64) form {
	s.values = append(s.values, mean)
	s.priorMeans = append(s.priorMeans, mean)
	s.priorPrecisions = append(s.priorPrecisions, 1/numeric.Square(deviation))
	return form{{len(s.values) - 1, 1}}
}

// clearObservations leaves only the priors of addUnknown.
func (s *system) clearObservations() {
	s.information, s.gradient = mat.NewSymDense(len(s.values), nil), make([]float64, len(s.values))
	for index, value := range s.values {
		s.observe(s.priorMeans[index]-value, s.priorPrecisions[index], form{{index, 1}})
	}
}

// observe adds a measurement that exceeds its prediction by residual. The prediction changes by
// the sum of derivatives.
func (s *system) observe(residual, precision float64, derivatives ...form) {
	terms, information := slices.Concat(derivatives...), s.information.RawSymmetric()
	for _, first := range terms {
		weight, row := precision*first.coefficient, information.Data[first.index*information.Stride:]
		s.gradient[first.index] += weight * residual
		for _, second := range terms {
			row[second.index] += weight * second.coefficient
		}
	}
}

// addGradient adds slope times combination to the log probability that takeStep maximizes.
func (s *system) addGradient(slope float64, combination form) {
	for _, t := range combination {
		s.gradient[t.index] += slope * t.coefficient
	}
}

// takeStep moves values to the solution of the linearized problem. It reports false if there is none.
func (s *system) takeStep() bool {
	var factor mat.Cholesky
	if !factor.Factorize(s.information) || factor.InverseTo(&s.covariance) != nil {
		return false
	}
	var step mat.VecDense
	step.MulVec(&s.covariance, mat.NewVecDense(len(s.gradient), s.gradient))
	floats.Add(s.values, step.RawVector().Data)
	return true
}

func (s *system) evaluate(combination form) (value float64) {
	for _, t := range combination {
		value += t.coefficient * s.values[t.index]
	}
	return value
}

// getVariance returns the posterior variance of a sum, or 0 before the first step.
func (s *system) getVariance(addends ...form) (variance float64) {
	if s.covariance.IsEmpty() {
		return 0
	}
	terms := slices.Concat(addends...)
	for _, first := range terms {
		for _, second := range terms {
			variance += first.coefficient * second.coefficient * s.covariance.At(first.index, second.index)
		}
	}
	return variance
}

// getRobustPrecision returns the precision that makes a normal error act like one from a Student
// distribution, whose heavy tails discount outliers.
func getRobustPrecision(squaredResidual, variance, degreesOfFreedom float64) float64 {
	return (degreesOfFreedom + 1) / (degreesOfFreedom*variance + squaredResidual)
}
