package fusion

import (
	"math"

	"gonum.org/v1/gonum/floats"

	"hahlo/server/internal/analysis/detection"
)

const (
	speciesIterationCount = 3
	// minSpeciesShare keeps a species that the rest of the stand lacks possible.
	minSpeciesShare = 0.1
	// standPriorStrength is under 1 because the networks' errors repeat within a stand.
	standPriorStrength = 0.6
)

// finnishOdds undoes part of the training's even mix: conifers are most of Finland's growing stock.
var finnishOdds = [detection.SpeciesCount]float64{1, 1, 0.8, 0.7}

// applyStandPrior tips a doubtful tree towards the species that are common around it.
func applyStandPrior(trunks []detection.Trunk) {
	original := make([][detection.SpeciesCount]float64, len(trunks))
	for index, trunk := range trunks {
		floats.MulTo(original[index][:], trunk.SpeciesProbabilities[:], finnishOdds[:])
	}
	for range speciesIterationCount {
		var shares [detection.SpeciesCount]float64
		for _, trunk := range trunks {
			floats.AddScaled(shares[:], trunk.Confidence, trunk.SpeciesProbabilities[:])
		}
		floats.Scale(1/floats.Sum(shares[:]), shares[:])
		for index := range trunks {
			probabilities := trunks[index].SpeciesProbabilities[:]
			for species, share := range shares {
				probabilities[species] = original[index][species] * math.Pow(share+minSpeciesShare, standPriorStrength)
			}
			floats.Scale(1/floats.Sum(probabilities), probabilities)
		}
	}
}
