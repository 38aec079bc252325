package mensuration

// weightedMean accumulates a weighted mean, which is 0 while the total weight is 0.
type weightedMean struct{ weightedSum, totalWeight float64 }

func (mean *weightedMean) add(value, weight float64) {
	mean.weightedSum += value * weight
	mean.totalWeight += weight
}

func (mean *weightedMean) value() float64 {
	if mean.totalWeight == 0 {
		return 0
	}
	return mean.weightedSum / mean.totalWeight
}
