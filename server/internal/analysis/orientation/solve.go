package orientation

import (
	"math"

	"gonum.org/v1/gonum/stat"

	"hahlo/server/internal/analysis/alignment"
	"hahlo/server/internal/analysis/motion"
	"hahlo/server/internal/analysis/numeric"
	"hahlo/server/internal/analysis/unusable"
	"hahlo/server/internal/api"
)

const (
	// NominalFocalLength, in frame widths, is that of a 41° field of view.
	NominalFocalLength = 1.34

	minKeyframeCount    = 20
	focalIterationCount = 3
)

// Sequence is what the picture says about a turn.
type Sequence struct {
	// TimesS holds each keyframe's video time.
	TimesS []float64
	// Flows[i] leads from keyframe i to the next. It is nil where they could not be aligned.
	Flows []*alignment.Flow
	// Closure leads from the last keyframe to the first. It is nil if they could not be aligned.
	Closure *alignment.Flow
}

// Solution is the camera's path through a turn.
type Solution struct {
	// FocalLength is in frame widths.
	FocalLength float64
	Poses       []Pose
}

// GetFieldOfViewDeg returns the angle across the frame.
func (s Solution) GetFieldOfViewDeg() float64 {
	return numeric.ToDegrees(2 * math.Atan(0.5/s.FocalLength))
}

// GetPitchDeg returns the mean pitch of the poses that have azimuthDeg in view.
func (s Solution) GetPitchDeg(azimuthDeg float64) float64 {
	halfFieldDeg := s.GetFieldOfViewDeg() / 2
	weights := numeric.Map(s.Poses, func(pose Pose) float64 {
		return math.Exp(-numeric.Square(numeric.WrapDifference(pose.YawDeg-azimuthDeg) / halfFieldDeg))
	})
	return stat.Mean(numeric.Map(s.Poses, func(pose Pose) float64 { return pose.PitchDeg }), weights)
}

// Solve combines a sequence with the sensors. It returns an *unusable.Error when they disagree.
func Solve(sequence Sequence, turn motion.Turn) (Solution, error) {
	if len(sequence.TimesS) < minKeyframeCount {
		return Solution{}, unusable.Errorf(api.ErrorCodeMotionMismatch, "the video does not turn in the track's direction")
	}
	solution := Solution{FocalLength: NominalFocalLength}
	sensed := readSensors(turn, sequence.TimesS, 0)
	steps := make([]*step, len(sequence.Flows))
	var chained []Pose
	for iteration := range focalIterationCount {
		numeric.RunParallel(len(steps), func(index int) {
			if flow := sequence.Flows[index]; flow != nil {
				steps[index] = fitStep(flow, solution.FocalLength)
			}
		})
		if iteration > 0 {
			sensed = removeRollBias(steps, synchronizeSensors(chained, sequence.TimesS, turn))
		}
		chained = chainSteps(steps, sensed)
		scale := measureYawScale(chained, sensed, sequence.Closure, solution.FocalLength)
		solution.FocalLength /= scale
		if err := checkFieldOfView(solution.GetFieldOfViewDeg()); err != nil {
			return Solution{}, err
		}
		for index := range chained {
			chained[index].YawDeg = numeric.Interpolate(sensed[0].YawDeg, chained[index].YawDeg, scale)
		}
	}
	err := checkAgreement(chained, sensed)
	if err == nil && sequence.Closure == nil {
		err = checkPerspective(steps)
	}
	solution.Poses = anchorToSensors(chained, sensed)
	return solution, err
}

// chainSteps adds up the steps from the first sensed pose. The sensors stand in for a nil step.
func chainSteps(steps []*step, sensed []Pose) []Pose {
	chained := []Pose{sensed[0]}
	for index, step := range steps {
		next := sensed[index+1]
		if step != nil {
			next = sensed[index].rotate(step.Pose)
		}
		chained = append(chained, chained[index].add(next.subtract(sensed[index])))
	}
	return chained
}

// measureYawScale returns the factor that makes the chained yaw close the circle. Without a closure
// it matches the compass, whose error cancels over a turn.
func measureYawScale(chained, sensed []Pose, closure *alignment.Flow, focalLength float64) float64 {
	last := len(chained) - 1
	chainedDeg, sensedDeg := chained[last].YawDeg-chained[0].YawDeg, sensed[last].YawDeg-sensed[0].YawDeg
	if closure == nil {
		return sensedDeg / chainedDeg
	}
	gapDeg := sensed[last].rotate(fitStep(closure, focalLength).Pose).YawDeg - sensed[last].YawDeg
	return math.Copysign(360, sensedDeg) / (chainedDeg + gapDeg)
}
