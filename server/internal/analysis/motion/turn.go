package motion

import (
	"math"
	"slices"
	"sort"

	"hahlo/server/internal/analysis/numeric"
)

const (
	// MaxClockOffsetS bounds the difference between track time and video time.
	MaxClockOffsetS = 0.5

	minPauseS = 0.5
	// maxUsedTurnDeg ends a longer turn while its last frame still overlaps the first.
	maxUsedTurnDeg = 366
	speedWindowS   = 0.5
)

// Turn is the part of a track between its two extreme headings.
type Turn struct {
	// Direction is 1 for clockwise and -1 for counterclockwise.
	Direction float64
	// StartS and EndS bound the frames to use.
	StartS, EndS float64
	CoverageDeg  float64

	// samples have continuous headings, which do not wrap at 360°.
	samples []Sample
}

// NewTurn finds the turn in a valid track.
func NewTurn(track Track) Turn {
	samples := slices.Clone(track.Samples)
	lowest, highest := 0, 0
	for index := 1; index < len(samples); index++ {
		previousDeg := samples[index-1].HeadingDeg
		samples[index].HeadingDeg = previousDeg + numeric.WrapDifference(samples[index].HeadingDeg-previousDeg)
		if samples[index].HeadingDeg < samples[lowest].HeadingDeg {
			lowest = index
		}
		if samples[index].HeadingDeg > samples[highest].HeadingDeg {
			highest = index
		}
	}
	first := samples[min(lowest, highest)]
	turn := Turn{Direction: math.Copysign(1, float64(highest-lowest)), StartS: first.TimeS, samples: samples}
	for _, sample := range samples[min(lowest, highest) : max(lowest, highest)+1] {
		turn.EndS, turn.CoverageDeg = sample.TimeS, math.Abs(sample.HeadingDeg-first.HeadingDeg)
		if turn.CoverageDeg >= maxUsedTurnDeg {
			break
		}
	}
	if turn.CoverageDeg < 360 {
		// A short turn cannot spare the frames that the clock offset moves past its end.
		turn.EndS += MaxClockOffsetS
	}
	return turn
}

// Interpolate returns the orientation at timeS, with a heading that does not wrap at 360°.
func (t Turn) Interpolate(timeS float64) Sample {
	index := t.findNextIndex(timeS)
	before, after := t.samples[max(index-1, 0)], t.samples[min(index, len(t.samples)-1)]
	fraction := 0.0
	if after.TimeS > before.TimeS {
		fraction = (timeS - before.TimeS) / (after.TimeS - before.TimeS)
	}
	return Sample{
		TimeS:      timeS,
		HeadingDeg: numeric.Interpolate(before.HeadingDeg, after.HeadingDeg, fraction),
		TiltDeg:    numeric.Interpolate(before.TiltDeg, after.TiltDeg, fraction),
		RollDeg:    numeric.Interpolate(before.RollDeg, after.RollDeg, fraction),
	}
}

// HasPauseBetween reports whether a gap in the samples overlaps [startS, endS].
func (t Turn) HasPauseBetween(startS, endS float64) bool {
	for index := max(t.findNextIndex(startS), 1); index <= min(t.findNextIndex(endS), len(t.samples)-1); index++ {
		if t.samples[index].TimeS-t.samples[index-1].TimeS > minPauseS {
			return true
		}
	}
	return false
}

// IsSampled reports whether timeS is within the track and outside its pauses.
func (t Turn) IsSampled(timeS float64) bool {
	return timeS >= t.samples[0].TimeS && timeS <= t.samples[len(t.samples)-1].TimeS && !t.HasPauseBetween(timeS, timeS)
}

// EstimatePeakSpeed returns the speed, in degrees a second, that a tenth of the turning exceeds.
func (t Turn) EstimatePeakSpeed() float64 {
	meanSpeed := t.CoverageDeg / max(t.EndS-t.StartS, speedWindowS)
	speeds := []float64{meanSpeed}
	for timeS := t.StartS; timeS < t.EndS; timeS += speedWindowS {
		speed := math.Abs(t.Interpolate(timeS+speedWindowS).HeadingDeg-t.Interpolate(timeS).HeadingDeg) / speedWindowS
		if speed > meanSpeed/2 {
			speeds = append(speeds, speed)
		}
	}
	return numeric.Quantile(speeds, 0.9)
}

// findNextIndex returns the index of the first sample after timeS.
func (t Turn) findNextIndex(timeS float64) int {
	return sort.Search(len(t.samples), func(index int) bool { return t.samples[index].TimeS > timeS })
}
