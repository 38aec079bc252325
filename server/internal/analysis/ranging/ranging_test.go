package ranging_test

import (
	"math"
	"math/rand/v2"
	"testing"

	"pgregory.net/rapid"

	"hahlo/server/internal/analysis/detection"
	"hahlo/server/internal/analysis/numeric"
	"hahlo/server/internal/analysis/ranging"
)

const cameraHeightM = 1.4

type stand struct {
	trunks     []detection.Trunk
	distancesM []float64
	getHeightM func(eastM, northM float64) float64
}

func newStand(meanDiameterM float64, getHeightM func(eastM, northM float64) float64) *stand {
	random := rand.New(rand.NewPCG(1, 2)) //nolint:gosec // A seeded scene.
	result := &stand{getHeightM: getHeightM}
	for range 60 {
		diameterM := meanDiameterM * math.Exp(0.2*random.NormFloat64())
		result.addTree(360*random.Float64(), 1+80*diameterM*math.Sqrt(random.Float64()), diameterM)
	}
	return result
}

func (s *stand) addTree(azimuthDeg, distanceM, diameterM float64) {
	east, north := math.Sincos(numeric.ToRadians(azimuthDeg))
	s.distancesM = append(s.distancesM, distanceM)
	s.trunks = append(s.trunks, detection.Trunk{
		AzimuthDeg:       azimuthDeg,
		WidthDeg:         numeric.ToDegrees(2 * math.Asin(diameterM/2/distanceM)),
		BaseElevationDeg: numeric.ToDegrees(math.Atan2(s.getHeightM(east*distanceM, north*distanceM)-cameraHeightM, distanceM-ranging.CameraOffsetM)),
		BaseDeviationDeg: 0.2,
	})
}

// measureErrors returns each distance's relative error.
func (s *stand) measureErrors() []float64 {
	errors := ranging.EstimateDistances(s.trunks, cameraHeightM).DistancesM
	for index, expectedM := range s.distancesM {
		errors[index] = math.Abs(errors[index]/expectedM - 1)
	}
	return errors
}

func getLevelHeightM(_, _ float64) float64 { return 0 }

func getSlopeHeightM(eastM, northM float64) float64 { return 0.2*eastM - 0.15*northM }

func getHillHeightM(eastM, _ float64) float64 { return 0.6 * math.Sin(eastM/8) }

func TestDistancesFollowTheGround(t *testing.T) {
	for name, plot := range map[string]*stand{
		"young stand":  newStand(0.12, getLevelHeightM),
		"mature stand": newStand(0.35, getLevelHeightM),
		"14° slope":    newStand(0.25, getSlopeHeightM),
	} {
		if median := numeric.Median(plot.measureErrors()); median > 0.06 {
			t.Errorf("%s: median error = %.3f", name, median)
		}
	}
}

func TestDistancesAmongHillsAreWithinATenth(t *testing.T) {
	plot := newStand(0.25, getHillHeightM)
	if median := numeric.Median(plot.measureErrors()); median > 0.1 {
		t.Errorf("median error = %.3f", median)
	}
}

func TestSlopeIsMeasured(t *testing.T) {
	if slopeDeg := ranging.EstimateDistances(newStand(0.25, getSlopeHeightM).trunks, cameraHeightM).SlopeDeg; math.Abs(slopeDeg-14) > 1 {
		t.Errorf("slope = %.1f°, expected 14°", slopeDeg)
	}
}

func TestAThinTreeInAMatureStandKeepsItsDistance(t *testing.T) {
	plot := newStand(0.3, getLevelHeightM)
	plot.addTree(100, 3, 0.08)
	if relativeError := plot.measureErrors()[60]; relativeError > 0.1 {
		t.Errorf("error = %.2f", relativeError)
	}
}

func TestAHiddenBaseGivesTheStandsDiameter(t *testing.T) {
	plot := newStand(0.3, getLevelHeightM)
	plot.addTree(100, 10, 0.3)
	plot.trunks[60].BaseElevationDeg, plot.trunks[60].BaseDeviationDeg = -2, 10
	if relativeError := plot.measureErrors()[60]; relativeError > 0.1 {
		t.Errorf("error = %.2f", relativeError)
	}
}

func TestABushTakenForTheGroundDoesNotDoubleTheDiameter(t *testing.T) {
	plot := newStand(0.3, getLevelHeightM)
	plot.addTree(100, 10, 0.3)
	plot.trunks[60].BaseElevationDeg, plot.trunks[60].BaseDeviationDeg = -1, 1
	if relativeError := plot.measureErrors()[60]; relativeError > 0.25 {
		t.Errorf("error = %.2f", relativeError)
	}
}

func TestHillsMakeTheScaleLessCertain(t *testing.T) {
	level := ranging.EstimateDistances(newStand(0.25, getLevelHeightM).trunks, cameraHeightM)
	hilly := ranging.EstimateDistances(newStand(0.25, getHillHeightM).trunks, cameraHeightM)
	if hilly.ScaleDeviation < 1.2*level.ScaleDeviation {
		t.Errorf("deviation = %.3f among hills and %.3f on level ground", hilly.ScaleDeviation, level.ScaleDeviation)
	}
}

func TestAnyTrunksGetPlausibleDistances(t *testing.T) {
	generator := rapid.SliceOfN(rapid.Custom(func(t *rapid.T) detection.Trunk {
		return detection.Trunk{
			AzimuthDeg:       rapid.Float64Range(0, 360).Draw(t, "azimuthDeg"),
			WidthDeg:         rapid.Float64Range(0.5, 45).Draw(t, "widthDeg"),
			BaseElevationDeg: rapid.Float64Range(-70, 30).Draw(t, "baseElevationDeg"),
			BaseDeviationDeg: rapid.Float64Range(0, 10).Draw(t, "baseDeviationDeg"),
		}
	}), 1, 30)
	for seed := range 100 {
		for _, distanceM := range ranging.EstimateDistances(generator.Example(seed), cameraHeightM).DistancesM {
			if isPlausible := distanceM > 0.4 && distanceM < 150; !isPlausible {
				t.Fatalf("seed %d: distance = %g m", seed, distanceM)
			}
		}
	}
}
