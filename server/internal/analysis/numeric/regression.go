package numeric

import "gonum.org/v1/gonum/mat"

// FitLinear returns the weighted least-squares coefficients. terms holds one row for each target.
// A coefficient that the data does not determine is zero.
func FitLinear(terms, targets, weights []float64) []float64 {
	const ridge = 1e-9
	size := len(terms) / len(targets)
	normal, moments := make([]float64, size*size), make([]float64, size)
	for index, target := range targets {
		row := terms[index*size:][:size]
		for i, term := range row {
			weighted := weights[index] * term
			moments[i] += weighted * target
			for j := i; j < size; j++ {
				normal[i*size+j] += weighted * row[j]
			}
		}
	}
	for i := range size {
		normal[i*size+i] += ridge
	}
	var factor mat.Cholesky
	var solution mat.VecDense
	if !factor.Factorize(mat.NewSymDense(size, normal)) || factor.SolveVecTo(&solution, mat.NewVecDense(size, moments)) != nil {
		return make([]float64, size)
	}
	return solution.RawVector().Data
}
