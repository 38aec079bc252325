package motion_test

import (
	"math"
	"slices"
	"testing"

	"hahlo/server/internal/analysis/motion"
	"hahlo/server/internal/analysis/numeric"
)

// buildTrack turns through the waypoints at 10° and 10 samples a second.
func buildTrack(waypointsDeg ...float64) motion.Track {
	track := motion.Track{Version: 1, CameraHeightM: 1.3}
	headingsDeg := waypointsDeg[:1:1]
	for _, waypointDeg := range waypointsDeg[1:] {
		for headingDeg := headingsDeg[len(headingsDeg)-1]; headingDeg != waypointDeg; {
			headingDeg += math.Copysign(1, waypointDeg-headingDeg)
			headingsDeg = append(headingsDeg, headingDeg)
		}
	}
	for index, headingDeg := range headingsDeg {
		track.Samples = append(track.Samples, motion.Sample{TimeS: float64(index) / 10, HeadingDeg: numeric.WrapAzimuth(headingDeg), TiltDeg: 90})
	}
	return track
}

func TestNewTurnFindsTheUsablePart(t *testing.T) {
	type summary struct{ direction, startS, endS, coverageDeg float64 }
	for name, test := range map[string]struct {
		waypointsDeg []float64
		expected     summary
	}{
		"clockwise across north":  {[]float64{200, 550}, summary{1, 0, 35.5, 350}},
		"counterclockwise":        {[]float64{20, -330}, summary{-1, 0, 35.5, 350}},
		"a turn back":             {[]float64{0, 100, 80, 350}, summary{1, 0, 39.5, 350}},
		"a start the other way":   {[]float64{0, -20, 330}, summary{1, 2, 37.5, 350}},
		"more than one full turn": {[]float64{0, 500}, summary{1, 0, 36.6, 366}},
	} {
		turn := motion.NewTurn(buildTrack(test.waypointsDeg...))
		if actual := (summary{turn.Direction, turn.StartS, turn.EndS, turn.CoverageDeg}); actual != test.expected {
			t.Errorf("%s: turn = %+v, expected %+v", name, actual, test.expected)
		}
	}
}

func TestInterpolateIsContinuousAcrossNorth(t *testing.T) {
	if headingDeg := motion.NewTurn(buildTrack(350, 400)).Interpolate(0.95).HeadingDeg; math.Abs(headingDeg-359.5) > 1e-9 {
		t.Errorf("heading = %g, expected 359.5", headingDeg)
	}
}

func TestHasPauseBetweenFindsAGapInTheSamples(t *testing.T) {
	track := buildTrack(0, 360)
	track.Samples = slices.Delete(track.Samples, 101, 120)
	turn := motion.NewTurn(track)
	for interval, expected := range map[[2]float64]bool{
		{11, 11}: true, {9, 10.1}: true, {5, 20}: true, {-1, 9.9}: false, {12.1, 100}: false,
	} {
		if turn.HasPauseBetween(interval[0], interval[1]) != expected {
			t.Errorf("HasPauseBetween(%v) is not %t", interval, expected)
		}
	}
}
