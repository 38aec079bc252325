package video

import (
	"fmt"
	"math"
	"slices"
)

// maxGapRatio is the longest gap between reference frames, in steps, at which the others are skipped.
const maxGapRatio = 1.6

// measureReferenceGapS takes the frames' times in decoding order, and returns the longest time between
// reference frames. A B-frame that is shown as soon as it is decoded is taken not to be one.
func measureReferenceGapS(timesS []float64) (gapS float64) {
	earliestRemainingS := slices.Clone(timesS)
	for index := len(timesS) - 2; index >= 0; index-- {
		earliestRemainingS[index] = min(timesS[index], earliestRemainingS[index+1])
	}
	var referencesS []float64
	latestS := math.Inf(-1)
	for index, timeS := range timesS {
		if timeS > latestS || timeS > earliestRemainingS[index] {
			referencesS, latestS = append(referencesS, timeS), max(latestS, timeS)
		}
	}
	slices.Sort(referencesS)
	for index, timeS := range referencesS[1:] {
		gapS = max(gapS, timeS-referencesS[index])
	}
	return gapS
}

// planSkipping returns the decoder's -skip_frame value and the filter that together leave one frame
// in frameStride. Decoding only the reference frames can halve the cost.
func (f *File) planSkipping(frameStride int) (skipFrame, filter string) {
	if frameStride == 1 {
		return "default", "null"
	}
	frameS := f.getDurationS() / float64(len(f.frameTimesS)-1)
	stepS := float64(frameStride) * frameS
	getInterval := func(variable string) string {
		return fmt.Sprintf("floor((%s+%f)/%f)", variable, frameS/2, stepS)
	}
	filter = fmt.Sprintf("select='not(eq(%s,%s))'", getInterval("t"), getInterval("prev_selected_t"))
	if measureReferenceGapS(f.frameTimesS) > maxGapRatio*stepS {
		return "default", filter
	}
	return "noref", filter
}
