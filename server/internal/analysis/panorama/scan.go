package panorama

import (
	"errors"
	"io"
	"math"

	"gonum.org/v1/gonum/spatial/r2"

	"hahlo/server/internal/analysis/alignment"
	"hahlo/server/internal/analysis/motion"
	"hahlo/server/internal/analysis/numeric"
	"hahlo/server/internal/analysis/orientation"
	"hahlo/server/internal/analysis/video"
)

const (
	// widthsPerDeg converts a turn to a shift of the picture, before the focal length is known.
	widthsPerDeg = orientation.NominalFocalLength * math.Pi / 180
	minStepDeg   = 0.6
	// blindStepDeg is how far the compass must turn before a frame is kept without an alignment.
	blindStepDeg = 3
	// maxRetryDeg is the compass step beyond which a still picture is taken as frozen.
	maxRetryDeg = 25
	// wholeFrameReach keeps all of an end frame, whose outer parts close a short turn.
	wholeFrameReach = 1
)

// loadedFrame is a whole frame with its pyramid.
type loadedFrame struct {
	*video.Frame
	pyramid *alignment.Pyramid
}

// scan collects keyframes from a stream of frames. A frame is kept only when it has turned past the
// previous keyframe, so standing still or turning back adds nothing, and memory depends on the
// angle turned but not on the video's length.
type scan struct {
	turn      motion.Turn
	keyframes []keyframe
	sequence  orientation.Sequence
	quality   quality

	// latest is the newest keyframe. It stays whole until the next one decides its slits' width.
	latest      loadedFrame
	latestReach float64
	totalTravel float64
	// shift is the previous frame's, from latest, and shiftPerFrame is its last change.
	shift, shiftPerFrame alignment.Point
}

// scanVideo reads the frames of a turn. It stops early when they cannot give a result.
func scanVideo(decoder *video.Decoder, turn motion.Turn) (*scan, error) {
	newFrame := func() loadedFrame {
		return loadedFrame{video.NewFrame(decoder.Width, decoder.Height), alignment.NewPyramid(decoder.Width, decoder.Height)}
	}
	s := &scan{turn: turn, latest: newFrame(), latestReach: wholeFrameReach}
	current, first := newFrame(), alignment.NewPyramid(decoder.Width, decoder.Height)
	for !s.quality.isAlignmentLost() && !s.isPastFullTurn() {
		err := decoder.ReadFrame(current.Frame)
		if errors.Is(err, io.EOF) || current.TimeS > turn.EndS {
			break
		}
		if err != nil {
			return nil, err
		}
		if current.TimeS < turn.StartS || turn.HasPauseBetween(current.TimeS, current.TimeS) {
			continue
		}
		current.pyramid.Load(current.Frame)
		s.quality.addFrame(current.pyramid)
		if len(s.sequence.TimesS) == 0 {
			first.Load(current.Frame)
		} else if !s.advanceTo(current) {
			continue
		}
		s.sequence.TimesS = append(s.sequence.TimesS, current.TimeS)
		s.latest, current = current, s.latest
	}
	s.keyframes = append(s.keyframes, cutKeyframe(s.latest.Frame, wholeFrameReach))
	if closure, ok := alignment.AlignAnywhere(s.latest.pyramid, first); ok {
		s.sequence.Closure = &closure
	}
	return s, nil
}

// advanceTo reports whether current is the next keyframe, and if so finishes the latest one.
func (s *scan) advanceTo(current loadedFrame) bool {
	sensedDeg := s.turn.Direction * (s.turn.Interpolate(current.TimeS).HeadingDeg - s.turn.Interpolate(s.latest.TimeS).HeadingDeg)
	flow, ok := alignment.Align(s.latest.pyramid, current.pyramid, r2.Add(s.shift, s.shiftPerFrame))
	if ok && !s.isStep(flow) && sensedDeg >= blindStepDeg && sensedDeg <= maxRetryDeg {
		// Something on the lens can match itself better than the forest does.
		flow, ok = alignment.Align(s.latest.pyramid, current.pyramid, alignment.Point{X: -s.turn.Direction * sensedDeg * widthsPerDeg})
	}
	if !ok {
		return s.advanceByCompass(current, sensedDeg)
	}
	s.shift, s.shiftPerFrame = flow.Shift, r2.Sub(flow.Shift, s.shift)
	if !s.isStep(flow) {
		return false
	}
	travels := numeric.Map(flow.Matches, func(match alignment.Match) float64 { return math.Abs(match.To.X - match.From.X) })
	s.finishLatest(&flow, numeric.Quantile(travels, 0.95))
	return true
}

func (s *scan) isStep(flow alignment.Flow) bool {
	return -s.turn.Direction*flow.Shift.X >= minStepDeg*widthsPerDeg
}

func (s *scan) advanceByCompass(current loadedFrame, stepDeg float64) bool {
	// The clock offset lets in some frames of a pause, in which the camera may point anywhere.
	if stepDeg < blindStepDeg || s.turn.HasPauseBetween(current.TimeS-motion.MaxClockOffsetS, current.TimeS+motion.MaxClockOffsetS) {
		return false
	}
	s.quality.unalignedDeg += stepDeg
	s.finishLatest(nil, 2*stepDeg*widthsPerDeg)
	return true
}

// finishLatest cuts slits that reach those of both neighbours. travel is how far the picture moves
// on the way to the next keyframe, in frame widths.
func (s *scan) finishLatest(flow *alignment.Flow, travel float64) {
	const margin = 0.006
	reach := travel + margin
	s.keyframes = append(s.keyframes, cutKeyframe(s.latest.Frame, max(s.latestReach, reach)))
	s.sequence.Flows = append(s.sequence.Flows, flow)
	s.latestReach, s.shift = reach, alignment.Point{}
	s.totalTravel += travel
}

// isPastFullTurn bounds memory when a video keeps turning long after its track has closed the circle.
func (s *scan) isPastFullTurn() bool { return s.totalTravel > 2*360*widthsPerDeg }
