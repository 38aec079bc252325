package mensuration

import (
	"slices"
	"testing"

	"pgregory.net/rapid"
)

func buildPines(probabilities ...map[Species]float64) []Observation {
	trees := make([]Observation, len(probabilities))
	for index := range trees {
		trees[index] = buildTree(index, Pine, 25)
		trees[index].Probabilities = probabilities[index]
	}
	return trees
}

func mustReassign(t rapid.TB, trees []Observation, present []Species) []Observation {
	t.Helper()
	reassigned, err := ReassignSpecies(trees, present)
	if err != nil {
		t.Fatal(err)
	}
	return reassigned
}

func listSpecies(trees []Observation) []Species {
	var list []Species
	for _, tree := range trees {
		list = append(list, tree.Species)
	}
	return list
}

func assertSpecies(t rapid.TB, trees []Observation, expected ...Species) {
	t.Helper()
	if actual := listSpecies(trees); !slices.Equal(actual, expected) {
		t.Errorf("species = %v, expected %v", actual, expected)
	}
}

func TestTreesOfAnAbsentSpeciesGetTheMostProbablePresentOne(t *testing.T) {
	trees := buildPines(
		map[Species]float64{Pine: 0.6, Spruce: 0.3, Birch: 0.1},
		map[Species]float64{Pine: 0.6, Spruce: 0.02, Birch: 0.38},
		nil,
	)

	assertSpecies(t, mustReassign(t, trees, []Species{Spruce, Birch}), Spruce, Birch, Spruce)
}

func TestLeastCertainTreesMoveToTheMainSpeciesFirst(t *testing.T) {
	trees := buildPines(
		map[Species]float64{Pine: 0.7, Spruce: 0.3},
		map[Species]float64{Pine: 0.9, Spruce: 0.1},
		map[Species]float64{Pine: 0.6, Spruce: 0.4},
	)

	assertSpecies(t, mustReassign(t, trees, []Species{Spruce, Pine}), Spruce, Pine, Spruce)
}

func TestConfirmingTheAnalysedSpeciesChangesNothing(t *testing.T) {
	trees := []Observation{buildTree(1, Pine, 25), buildTree(2, Birch, 25), buildTree(3, Pine, 25)}

	assertSpecies(t, mustReassign(t, trees, []Species{Pine, Birch}), Pine, Birch, Pine)
}

func TestReassignmentLeavesItsInputUnchanged(t *testing.T) {
	trees := []Observation{buildTree(1, Pine, 25)}

	mustReassign(t, trees, []Species{Spruce})

	assertSpecies(t, trees, Pine)
}

func TestReassignmentNeverChangesTotalBasalArea(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		trees := drawTrees(t)

		reassigned := mustComputeStand(t, Plot{Trees: mustReassign(t, trees, drawSpeciesList(t))})

		assertClose(t, "BasalAreaM2Ha", reassigned.BasalAreaM2Ha, mustComputeStand(t, Plot{Trees: trees}).BasalAreaM2Ha, 0)
	})
}

func TestFirstSpeciesEndsWithTheLargestBasalArea(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		present := drawSpeciesList(t)

		strata := mustComputeStand(t, Plot{Trees: mustReassign(t, drawTrees(t), present)}).Strata

		if strata[0].Species != present[0] || (len(strata) > 1 && strata[0].BasalAreaM2Ha == strata[1].BasalAreaM2Ha) {
			t.Errorf("strata = %+v, expected %s strictly first", strata, present[0])
		}
	})
}

func TestNoTreeKeepsAnAbsentSpecies(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		present := drawSpeciesList(t)

		for _, tree := range mustReassign(t, drawTrees(t), present) {
			if !slices.Contains(present, tree.Species) {
				t.Errorf("tree %d is %s, expected one of %v", tree.ID, tree.Species, present)
			}
		}
	})
}

func TestSpeciesSetByTheUserStays(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		trees := drawTrees(t)
		userSetCount := rapid.IntRange(1, len(trees)).Draw(t, "userSetCount")
		for index := range userSetCount {
			trees[index].IsSpeciesUserSet = true
		}

		reassigned := mustReassign(t, trees, drawSpeciesList(t))

		assertSpecies(t, reassigned[:userSetCount], listSpecies(trees[:userSetCount])...)
	})
}

func TestReassignmentIsIdempotent(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		present := drawSpeciesList(t)
		once := mustReassign(t, drawTrees(t), present)

		assertSpecies(t, mustReassign(t, once, present), listSpecies(once)...)
	})
}
