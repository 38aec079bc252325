package orientation

import (
	"math"

	"hahlo/server/internal/analysis/numeric"
	"hahlo/server/internal/analysis/unusable"
	"hahlo/server/internal/api"
)

// These limits are well above what a phone's own errors reach.
const (
	minFieldOfViewDeg    = 28
	maxFieldOfViewDeg    = 58
	maxYawDeviationDeg   = 20
	maxPitchDeviationDeg = 1.25
	maxTotalTurnErrorDeg = 25
	maxPerspectiveError  = 0.2
)

func checkFieldOfView(angleDeg float64) error {
	if angleDeg >= minFieldOfViewDeg && angleDeg <= maxFieldOfViewDeg {
		return nil
	}
	return unusable.Errorf(api.ErrorCodeMotionMismatch,
		"the video and the track imply a field of view of %.0f°, expected %d° to %d°", angleDeg, minFieldOfViewDeg, maxFieldOfViewDeg)
}

// checkAgreement refuses a track that describes some other motion than the video's.
func checkAgreement(chained, sensed []Pose) error {
	differences := getResiduals(chained, sensed)
	yawDeg, pitchDeg := measureSpread(differences.yaw), measureSpread(differences.pitch)
	totalDeg := math.Abs(differences.yaw[len(chained)-1] - differences.yaw[0])
	if yawDeg > maxYawDeviationDeg || pitchDeg > maxPitchDeviationDeg || totalDeg > maxTotalTurnErrorDeg {
		return unusable.Errorf(api.ErrorCodeMotionMismatch,
			"the track deviates from the video by %.1f° in heading, %.1f° in tilt and %.0f° over the turn", yawDeg, pitchDeg, totalDeg)
	}
	return nil
}

// checkPerspective tests a focal length that rests on the compass alone. A track that overstates
// the turn would otherwise widen every trunk.
func checkPerspective(steps []*step) error {
	var curvatureDeg, yawDeg float64
	for _, step := range steps {
		if step != nil {
			curvatureDeg, yawDeg = curvatureDeg+step.excessCurvatureDeg, yawDeg+step.YawDeg
		}
	}
	if relativeError := curvatureDeg / yawDeg; math.Abs(relativeError) > maxPerspectiveError {
		return unusable.Errorf(api.ErrorCodeMotionMismatch,
			"the end frames do not overlap, and the perspective differs by %.0f%% from the track's turn", 100*relativeError)
	}
	return nil
}

func measureSpread(values []float64) float64 {
	median := numeric.Median(values)
	return numeric.RobustDeviation(numeric.Map(values, func(value float64) float64 { return value - median }))
}
