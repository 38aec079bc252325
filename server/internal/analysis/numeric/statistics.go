package numeric

import (
	"math"
	"slices"
)

// Quantile interpolates between the order statistics of values, which must not be empty. Unlike
// gonum's, it takes unsorted input, and its median of two values is their mean.
func Quantile(values []float64, fraction float64) float64 {
	sorted := slices.Clone(values)
	slices.Sort(sorted)
	position := fraction * float64(len(sorted)-1)
	lower := int(position)
	return Interpolate(sorted[lower], sorted[min(lower+1, len(sorted)-1)], position-float64(lower))
}

// Median returns the middle of values, which must not be empty.
func Median(values []float64) float64 { return Quantile(values, 0.5) }

// RobustDeviation estimates the standard deviation of zero-mean residuals from their median size.
func RobustDeviation(residuals []float64) float64 {
	return 1.4826 * Median(Map(residuals, math.Abs))
}

// Interpolate returns from at fraction 0 and to at fraction 1.
func Interpolate(from, to, fraction float64) float64 { return from + (to-from)*fraction }

// Clamp limits value to [lower, upper].
func Clamp[T int | float64](value, lower, upper T) T { return min(max(value, lower), upper) }

// Square returns value².
func Square(value float64) float64 { return value * value }
