package analysis

import (
	"flag"
	"log"
	"math"
	"slices"
	"testing"

	"gonum.org/v1/gonum/floats"
	"pgregory.net/rapid"

	"hahlo/server/internal/analysis/detection"
	"hahlo/server/internal/analysis/numeric"
)

// TestMain fixes the property tests' seed. The -rapid.seed flag overrides it.
func TestMain(m *testing.M) {
	if err := flag.Set("rapid.seed", "1"); err != nil {
		log.Fatal(err)
	}
	m.Run()
}

func getWeights(trunks ...detection.Trunk) []float64 {
	return roundToWeights(numeric.Map(trunks, getTallyProbability))
}

func TestAPreciseTrunkFollowsTheSlot(t *testing.T) {
	for widthDeg, expected := range map[float64]float64{1.08: 0, 1.14: 0.5, 1.15: 0.5, 1.22: 1, 20: 1} {
		if weight := getWeights(detection.Trunk{WidthDeg: widthDeg, WidthDeviation: 0.03, Confidence: 0.9})[0]; weight != expected {
			t.Errorf("weight at %g° = %g, expected %g", widthDeg, weight, expected)
		}
	}
}

func TestAnImpreciseTrunkIsBorderlineOverAWiderRange(t *testing.T) {
	for _, widthDeg := range []float64{1.08, 1.22} {
		if weight := getWeights(detection.Trunk{WidthDeg: widthDeg, WidthDeviation: 0.15, Confidence: 0.9})[0]; weight != 0.5 {
			t.Errorf("weight at %g° = %g, expected 0.5", widthDeg, weight)
		}
	}
}

func TestADoubtfulTrunkIsBorderlineAtAnyWidth(t *testing.T) {
	if weight := getWeights(detection.Trunk{WidthDeg: 3, WidthDeviation: 0.03, Confidence: 0.37})[0]; weight != 0.5 {
		t.Errorf("weight = %g, expected 0.5", weight)
	}
}

func TestSimilarProbabilitiesDoNotAllRoundTheSameWay(t *testing.T) {
	expected := []float64{0.5, 1, 0.5, 1}
	if weights := roundToWeights([]float64{0.76, 0.79, 0.77, 0.78}); !slices.Equal(weights, expected) {
		t.Errorf("weights = %v, expected %v", weights, expected)
	}
}

// probabilityLists include exact zeros and ones, as most trunks have.
var probabilityLists = rapid.SliceOfN(rapid.OneOf(rapid.Float64Range(0, 1), rapid.Just(0.0), rapid.Just(1.0)), 0, 60)

func TestRoundingKeepsTheSum(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		probabilities := probabilityLists.Draw(t, "probabilities")
		if difference := floats.Sum(roundToWeights(probabilities)) - floats.Sum(probabilities); math.Abs(difference) > 0.25+1e-9 {
			t.Errorf("the sums differ by %g", difference)
		}
	})
}

func TestEachWeightIsAHalfStepNextToItsProbability(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		probabilities := probabilityLists.Draw(t, "probabilities")
		for index, weight := range roundToWeights(probabilities) {
			if !slices.Contains([]float64{0, 0.5, 1}, weight) || math.Abs(weight-probabilities[index]) >= 0.5 {
				t.Errorf("probability %g has weight %g", probabilities[index], weight)
			}
		}
	})
}
