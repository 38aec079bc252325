package orientation

import (
	"hahlo/server/internal/analysis/numeric"
	"hahlo/server/internal/analysis/unusable"
	"hahlo/server/internal/api"
)

const (
	maxYawDeviationDeg   = 20
	maxPitchDeviationDeg = 2
)

// checkAgreement refuses a track that describes some other motion than the video's.
func checkAgreement(chained, sensed []Pose) error {
	differences := getResiduals(chained, sensed)
	yawDeg, pitchDeg := measureSpread(differences.yaw), measureSpread(differences.pitch)
	if yawDeg > maxYawDeviationDeg || pitchDeg > maxPitchDeviationDeg {
		return unusable.Errorf(api.ErrorCodeMotionMismatch, "the track deviates from the video by %.1f° in heading and %.1f° in tilt", yawDeg, pitchDeg)
	}
	return nil
}

func measureSpread(values []float64) float64 {
	median := numeric.Median(values)
	return numeric.RobustDeviation(numeric.Map(values, func(value float64) float64 { return value - median }))
}
