package mensuration

import (
	"flag"
	"log"
	"math"
	"strings"
	"testing"

	"pgregory.net/rapid"
)

// TestMain fixes the property tests' seed. The -rapid.seed flag overrides it.
func TestMain(m *testing.M) {
	if err := flag.Set("rapid.seed", "1"); err != nil {
		log.Fatal(err)
	}
	m.Run()
}

func buildTree(id int, species Species, dbhCm float64) Observation {
	return Observation{ID: id, Species: species, DBHCm: dbhCm, TallyWeight: 1}
}

func mustComputeStand(t rapid.TB, plot Plot) Stand {
	t.Helper()
	stand, err := ComputeStand(plot)
	if err != nil {
		t.Fatal(err)
	}
	return stand
}

func assertClose(t rapid.TB, name string, actual, expected, tolerance float64) {
	t.Helper()
	if math.IsNaN(actual) || math.Abs(actual-expected) > tolerance {
		t.Errorf("%s = %v, expected %v ± %v", name, actual, expected, tolerance)
	}
}

func assertErrorContains(t *testing.T, err error, expected string) {
	t.Helper()
	if err == nil || !strings.Contains(err.Error(), expected) {
		t.Errorf("error = %v, expected it to contain %q", err, expected)
	}
}

func drawTrees(t *rapid.T) []Observation {
	trees := rapid.SliceOfN(rapid.Custom(func(t *rapid.T) Observation {
		probabilities := map[Species]float64{}
		for _, species := range allSpecies {
			probabilities[species] = rapid.Float64Range(0, 1).Draw(t, "probability")
		}
		return Observation{
			DBHCm:         rapid.Float64Range(MinDBHCm, MaxDBHCm).Draw(t, "dbhCm"),
			Species:       rapid.SampledFrom(allSpecies).Draw(t, "species"),
			TallyWeight:   rapid.SampledFrom([]float64{1, 0.5, 0}).Draw(t, "tallyWeight"),
			Probabilities: probabilities,
		}
	}), 1, 40).Draw(t, "trees")
	for index := range trees {
		trees[index].ID = index
	}
	trees[0].TallyWeight = 1
	return trees
}

func drawSpeciesList(t *rapid.T) []Species {
	return rapid.Permutation(allSpecies).Draw(t, "order")[:rapid.IntRange(1, 4).Draw(t, "speciesCount")]
}
