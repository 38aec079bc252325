package mensuration

import (
	"cmp"
	"math"
	"slices"
)

// rankPriorRatio is the assumed abundance of a confirmed species relative to the one before it.
const rankPriorRatio = 1.0 / 3

// ReassignSpecies returns a copy of trees that agrees with the species present, most common first.
// A tree of an absent species gets the most probable present one. Then the least certain trees move
// to present[0] until it has the largest basal area. A species that the user set never changes,
// even where that prevents either outcome.
func ReassignSpecies(trees []Observation, present []Species) ([]Observation, error) {
	if err := validateSpeciesList(present); err != nil {
		return nil, err
	}
	reassigned := slices.Clone(trees)
	for index, tree := range reassigned {
		if !tree.IsSpeciesUserSet && !slices.Contains(present, tree.Species) {
			reassigned[index].Species = findMostProbableSpecies(tree, present)
		}
	}
	promoteMainSpecies(reassigned, present[0])
	return reassigned, nil
}

func findMostProbableSpecies(tree Observation, present []Species) Species {
	bestSpecies, bestScore := present[0], 0.0
	for rank, species := range present {
		if score := tree.Probabilities[species] * math.Pow(rankPriorRatio, float64(rank)); score > bestScore {
			bestSpecies, bestScore = species, score
		}
	}
	return bestSpecies
}

// promoteMainSpecies moves trees, in place, from every species whose basal area is not yet smaller.
func promoteMainSpecies(trees []Observation, mainSpecies Species) {
	basalAreas := map[Species]float64{}
	var candidates []*Observation
	for index, tree := range trees {
		basalAreas[tree.Species] += tree.TallyWeight
		if tree.Species != mainSpecies && tree.TallyWeight > 0 && !tree.IsSpeciesUserSet {
			candidates = append(candidates, &trees[index])
		}
	}
	slices.SortStableFunc(candidates, func(a, b *Observation) int {
		return cmp.Or(
			cmp.Compare(computeCertainty(*a, mainSpecies), computeCertainty(*b, mainSpecies)),
			cmp.Compare(a.Probabilities[a.Species], b.Probabilities[b.Species]),
		)
	})
	for _, tree := range candidates {
		if basalAreas[tree.Species] >= basalAreas[mainSpecies] {
			basalAreas[tree.Species] -= tree.TallyWeight
			basalAreas[mainSpecies] += tree.TallyWeight
			tree.Species = mainSpecies
		}
	}
}

// computeCertainty returns the probability of the tree's species, given that it is either that or
// the alternative.
func computeCertainty(tree Observation, alternative Species) float64 {
	probability := tree.Probabilities[tree.Species]
	if probability == 0 {
		return 0
	}
	return probability / (probability + tree.Probabilities[alternative])
}
