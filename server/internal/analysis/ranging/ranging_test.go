package ranging_test

import (
	"math"
	"testing"

	"pgregory.net/rapid"

	"hahlo/server/internal/analysis/detection"
	"hahlo/server/internal/analysis/numeric"
)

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

func TestParallaxGivesDistancesOnUnevenGround(t *testing.T) {
	for name, plot := range map[string]*stand{"hills": newStand(0.25, getHillHeightM), "hollow": newStand(0.25, getHollowHeightM)} {
		if median := numeric.Median(plot.addParallax(0.14).measureErrors()); median > 0.06 {
			t.Errorf("%s: median error = %.3f", name, median)
		}
	}
}

func TestLensDistortionIsNotTakenForParallax(t *testing.T) {
	getMedianDistanceM := func(coefficient float64) float64 {
		return newStand(0.25, getHollowHeightM).addParallax(0.1).addDistortion(coefficient).estimateMedianDistanceM()
	}
	if barrelM, pincushionM := getMedianDistanceM(-0.06), getMedianDistanceM(0.06); math.Abs(barrelM/pincushionM-1) > 0.025 {
		t.Errorf("median distance = %.2f m with barrel and %.2f m with pincushion distortion", barrelM, pincushionM)
	}
}

func TestATiltErrorDoesNotChangeTheDistances(t *testing.T) {
	expectedM := newStand(0.25, getHillHeightM).addParallax(0.14).estimateMedianDistanceM()
	for _, errorDeg := range []float64{-2, 2} {
		if medianM := newStand(0.25, getHillHeightM).addParallax(0.14).addTiltError(errorDeg).estimateMedianDistanceM(); math.Abs(medianM/expectedM-1) > 0.02 {
			t.Errorf("median distance = %.2f m with an error of %g°, expected %.2f m", medianM, errorDeg, expectedM)
		}
	}
}

func TestAPitchedCameraGivesTheSameDistances(t *testing.T) {
	expectedM := newStand(0.25, getHillHeightM).addParallax(0.14).estimateMedianDistanceM()
	for _, pitchDeg := range []float64{-9, 9} {
		if medianM := newStand(0.25, getHillHeightM).addParallax(0.14).addPitch(pitchDeg).estimateMedianDistanceM(); math.Abs(medianM/expectedM-1) > 0.02 {
			t.Errorf("median distance = %.2f m at a pitch of %g°, expected %.2f m", medianM, pitchDeg, expectedM)
		}
	}
}

func TestSwayDoesNotShortenTheDistances(t *testing.T) {
	steadyM := newStand(0.25, getHillHeightM).addSwayingParallax(0.2, 0).estimateMedianDistanceM()
	if swayingM := newStand(0.25, getHillHeightM).addSwayingParallax(0.2, 0.08).estimateMedianDistanceM(); math.Abs(swayingM/steadyM-1) > 0.02 {
		t.Errorf("median distance = %.2f m with sway and %.2f m without", swayingM, steadyM)
	}
}

func TestUndergrowthBarelyMovesTheTrunksOfATurnNearTheAxis(t *testing.T) {
	plot := newStand(0.4, getLevelHeightM).addParallax(0.03)
	bareM := plot.estimateMedianDistanceM()
	for index, detail := range plot.details {
		if detail.ElevationDeg < 0 {
			plot.details[index].ParallaxDeg += 0.1
		}
	}
	if coveredM := plot.estimateMedianDistanceM(); math.Abs(coveredM/bareM-1) > 0.04 {
		t.Errorf("median distance = %.2f m with undergrowth and %.2f m without", coveredM, bareM)
	}
}

func TestParallaxPlacesAThinTreeWithAHiddenBase(t *testing.T) {
	plot := newStand(0.3, getLevelHeightM)
	plot.addTree(100, 5, 0.15)
	plot.trunks[60].BaseElevationDeg, plot.trunks[60].BaseDeviationDeg = -7, 10
	baseError := plot.measureErrors()[60]
	if parallaxError := plot.addParallax(0.14).measureErrors()[60]; parallaxError > baseError/3 {
		t.Errorf("error = %.2f with parallax and %.2f without", parallaxError, baseError)
	}
}

func TestSaplingsAreNotTakenForTheGround(t *testing.T) {
	plot := newStand(0.25, getLevelHeightM).addParallax(0.14)
	for index, detail := range plot.details {
		if int(detail.AzimuthDeg)%30 == 0 {
			plot.details[index].ParallaxDeg = max(detail.ParallaxDeg, 2)
		}
	}
	if median := numeric.Median(plot.measureErrors()); median > 0.06 {
		t.Errorf("median error = %.3f", median)
	}
}

func TestATurnWithoutABaselineRestsOnTheBases(t *testing.T) {
	plot := newStand(0.25, getSlopeHeightM)
	expectedM := plot.estimateMedianDistanceM()
	if medianM := plot.addParallax(0).estimateMedianDistanceM(); math.Abs(medianM/expectedM-1) > 0.05 {
		t.Errorf("median distance = %.2f m, expected %.2f m", medianM, expectedM)
	}
}

func TestSlopeIsMeasured(t *testing.T) {
	if slopeDeg := newStand(0.25, getSlopeHeightM).estimateDistances().SlopeDeg; math.Abs(slopeDeg-14) > 1 {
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
	level := newStand(0.25, getLevelHeightM).estimateDistances()
	hilly := newStand(0.25, getHillHeightM).estimateDistances()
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
			ParallaxDeg:      rapid.Float64Range(-5, 20).Draw(t, "parallaxDeg"),
			HasParallax:      rapid.Bool().Draw(t, "hasParallax"),
		}
	}), 1, 30)
	numeric.RunParallel(100, func(seed int) {
		for _, distanceM := range (&stand{trunks: generator.Example(seed)}).estimateDistances().DistancesM {
			if isPlausible := distanceM > 0.4 && distanceM < 150; !isPlausible {
				t.Errorf("seed %d: distance = %g m", seed, distanceM)
			}
		}
	})
}

func TestMismatchedDetailsBarelyMoveTheTrunks(t *testing.T) {
	plot := newStand(0.25, getSlopeHeightM).addParallax(0.14)
	for index := 0; index < len(plot.details); index += 50 {
		plot.details[index].ParallaxDeg = rapid.Float64Range(-10, 10).Example(index)
	}
	if median := numeric.Median(plot.measureErrors()); median > 0.06 {
		t.Errorf("median error = %.3f", median)
	}
}
