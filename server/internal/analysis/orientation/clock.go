package orientation

import (
	"math"
	"slices"

	"hahlo/server/internal/analysis/motion"
)

const (
	clockStepS = 0.01
	// comparisonSpan is the number of keyframes over which the picture's and the sensors' changes
	// are compared: enough to rise above sensor noise, and too few for drift.
	comparisonSpan = 8
)

// synchronizeSensors returns the sensed pose of each keyframe. The camera reports neither when it
// starts nor when it resumes, so each stretch between pauses has a clock offset of its own.
func synchronizeSensors(chained []Pose, timesS []float64, turn motion.Turn) []Pose {
	var sensed []Pose
	offsetS := 0.0
	for end := 1; end <= len(timesS); end++ {
		if end == len(timesS) || turn.HasPauseBetween(timesS[end-1], timesS[end]) {
			start := len(sensed)
			offsetS = findClockOffset(chained[start:end], timesS[start:end], turn, offsetS)
			sensed = append(sensed, readStretch(chained[start:end], timesS[start:end], turn, offsetS)...)
		}
	}
	return sensed
}

// readStretch reads the sensors. The offset can move a stretch's ends beyond the samples, and there
// the picture continues from the nearest keyframe that has them.
func readStretch(chained []Pose, timesS []float64, turn motion.Turn, offsetS float64) []Pose {
	sensed := readSensors(turn, timesS, offsetS)
	isSampled := func(timeS float64) bool { return turn.IsSampled(timeS + offsetS) }
	nearest := max(slices.IndexFunc(timesS, isSampled), 0)
	for index, timeS := range timesS {
		if isSampled(timeS) {
			nearest = index
		}
		sensed[index] = sensed[nearest].add(chained[index].subtract(chained[nearest]))
	}
	return sensed
}

// findClockOffset returns the track time less the video time at which the hand's sway in the
// sensors best matches that in the picture.
func findClockOffset(chained []Pose, timesS []float64, turn motion.Turn, expectedS float64) float64 {
	const limitS = 2 * motion.MaxClockOffsetS
	bestOffsetS, bestCost := expectedS, math.Inf(1)
	for offsetS := expectedS - limitS; offsetS <= expectedS+limitS; offsetS += clockStepS {
		differences := getResiduals(chained, readSensors(turn, timesS, offsetS))
		// Without any sway every offset fits equally, and then the expected one wins.
		cost := math.Abs(offsetS - expectedS)
		for _, series := range [][]float64{differences.yaw, differences.pitch, differences.roll} {
			for index := comparisonSpan; index < len(series); index++ {
				cost += math.Abs(series[index] - series[index-comparisonSpan])
			}
		}
		if cost < bestCost {
			bestOffsetS, bestCost = offsetS, cost
		}
	}
	return bestOffsetS
}
