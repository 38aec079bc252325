package motion_test

import (
	"bytes"
	"encoding/json"
	"math"
	"slices"
	"testing"

	"hahlo/server/internal/analysis/analysistest"
	"hahlo/server/internal/analysis/motion"
	"hahlo/server/internal/analysis/numeric"
	"hahlo/server/internal/api"
)

func assertConsistentTurn(t *testing.T, track motion.Track) {
	turn := motion.NewTurn(track)
	firstS, lastS := track.Samples[0].TimeS, track.Samples[len(track.Samples)-1].TimeS
	if !slices.IsSorted([]float64{firstS, turn.StartS, turn.EndS, lastS + motion.MaxClockOffsetS}) {
		t.Errorf("the turn is %g to %g s, and the track %g to %g s", turn.StartS, turn.EndS, firstS, lastS)
	}
	// The sample that passes the 366° limit adds at most 180°.
	if math.Abs(turn.Direction) != 1 || !slices.IsSorted([]float64{0, turn.CoverageDeg, 366 + 180}) {
		t.Errorf("Direction is %g and CoverageDeg is %g", turn.Direction, turn.CoverageDeg)
	}
	if speed := turn.EstimatePeakSpeed(); !slices.IsSorted([]float64{0, speed, math.MaxFloat64}) {
		t.Errorf("EstimatePeakSpeed is %g", speed)
	}
	for index, sample := range track.Samples {
		isLastOfItsTime := index+1 == len(track.Samples) || track.Samples[index+1].TimeS > sample.TimeS
		errorDeg := numeric.WrapDifference(turn.Interpolate(sample.TimeS).HeadingDeg - sample.HeadingDeg)
		if isLastOfItsTime && !slices.IsSorted([]float64{-1e-6, errorDeg, 1e-6}) {
			t.Errorf("the heading at samples[%d] is off by %g°", index, errorDeg)
		}
		if between := turn.Interpolate(sample.TimeS - 0.01); !slices.IsSorted([]float64{-1e-6, between.TiltDeg, 180 + 1e-6}) {
			t.Errorf("the tilt before samples[%d] is %g°", index, between.TiltDeg)
		}
	}
}

func FuzzParseTrack(f *testing.F) {
	seed, err := json.Marshal(buildTrack(355, 365))
	if err != nil {
		f.Fatal(err)
	}
	f.Add(seed)
	f.Fuzz(func(t *testing.T, data []byte) {
		track, err := motion.ParseTrack(data)
		if err != nil {
			analysistest.ExpectCode(t, err, api.ErrorCodeMotionInvalid)
			return
		}
		assertConsistentTurn(t, track)
	})
}

// FuzzNewTurn reads a time step and a heading step from each pair of bytes, because few mutations
// of JSON give a valid track.
func FuzzNewTurn(f *testing.F) {
	f.Add(bytes.Repeat([]byte{3, 148}, 14))
	f.Add(bytes.Repeat([]byte{0, 0, 90, 128}, 6))
	f.Fuzz(func(t *testing.T, steps []byte) {
		track := motion.Track{Version: 1, CameraHeightM: 1.3}
		sample := motion.Sample{TiltDeg: 90}
		for step := range slices.Chunk(steps[:len(steps)/2*2], 2) {
			sample.TimeS += float64(step[0]) / 100
			sample.HeadingDeg = numeric.WrapAzimuth(sample.HeadingDeg + float64(step[1])*360/256 - 180)
			track.Samples = append(track.Samples, sample)
		}
		if track.Validate() == nil {
			assertConsistentTurn(t, track)
		}
	})
}
