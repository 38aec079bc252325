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

func getWeights(trunks ...detection.Trunk) []float64 { return assignWeights(trunks, 0) }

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

func TestSimilarTrunksDoNotAllRoundTheSameWay(t *testing.T) {
	trunks := numeric.Map([]float64{1.177, 1.18, 1.178, 1.179}, func(widthDeg float64) detection.Trunk {
		return detection.Trunk{WidthDeg: widthDeg, WidthDeviation: 0.03, Confidence: 0.9}
	})
	if weights, expected := getWeights(trunks...), []float64{0.5, 1, 0.5, 1}; !slices.Equal(weights, expected) {
		t.Errorf("weights = %v, expected %v", weights, expected)
	}
}

func TestAClearTreeIsRoundedUpBeforeADoubtfulOne(t *testing.T) {
	doubtful := detection.Trunk{WidthDeg: 3, WidthDeviation: 0.03, Confidence: 0.31}
	narrow := detection.Trunk{WidthDeg: 1.11, WidthDeviation: 0.03, Confidence: 0.9}
	if weights, expected := getWeights(doubtful, narrow), []float64{0, 0.5}; !slices.Equal(weights, expected) {
		t.Errorf("weights = %v, expected %v", weights, expected)
	}
}

func TestABlockedViewCountsABorderlineTree(t *testing.T) {
	trunks := []detection.Trunk{{WidthDeg: criticalAngleDeg, WidthDeviation: 0.03, Confidence: 0.9}}
	if weight := assignWeights(trunks, 0.1)[0]; weight != 1 {
		t.Errorf("weight = %g, expected 1", weight)
	}
}

func TestABlockedViewDoesNotCountAClearlyNarrowTree(t *testing.T) {
	trunks := []detection.Trunk{{WidthDeg: 1.05, WidthDeviation: 0.03, Confidence: 0.9}}
	if weight := assignWeights(trunks, 0.5)[0]; weight != 0 {
		t.Errorf("weight = %g, expected 0", weight)
	}
}

// drawTally includes probabilities of exactly 0 and 1, as most trunks have.
func drawTally(t *rapid.T) (probabilities, weights []float64) {
	trunks := rapid.SliceOfN(rapid.Custom(func(t *rapid.T) detection.Trunk {
		return detection.Trunk{
			WidthDeg:       rapid.Float64Range(0.7, 3).Draw(t, "widthDeg"),
			WidthDeviation: rapid.Float64Range(0, 0.3).Draw(t, "widthDeviation"),
			Confidence:     rapid.Float64Range(0, 1).Draw(t, "confidence"),
		}
	}), 0, 60).Draw(t, "trunks")
	hiddenShare := rapid.Float64Range(0, 1).Draw(t, "hiddenShare")
	probabilities = numeric.Map(trunks, func(trunk detection.Trunk) float64 { return getTallyProbability(trunk, hiddenShare) })
	return probabilities, assignWeights(trunks, hiddenShare)
}

func TestRoundingKeepsTheSum(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		probabilities, weights := drawTally(t)
		if difference := floats.Sum(weights) - floats.Sum(probabilities); math.Abs(difference) > 0.25+1e-9 {
			t.Errorf("the sums differ by %g", difference)
		}
	})
}

func TestEachWeightIsAHalfStepNextToItsProbability(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		probabilities, weights := drawTally(t)
		for index, weight := range weights {
			if !slices.Contains([]float64{0, 0.5, 1}, weight) || math.Abs(weight-probabilities[index]) >= 0.5 {
				t.Errorf("probability %g has weight %g", probabilities[index], weight)
			}
		}
	})
}
