package orientation

import (
	"math"

	"gonum.org/v1/gonum/stat"

	"hahlo/server/internal/analysis/motion"
	"hahlo/server/internal/analysis/numeric"
)

const (
	// maxRollBiasDeg bounds the angle between the camera's axes and the sensors'.
	maxRollBiasDeg = 3.0
	// driftWindowDeg is the standard deviation, in yaw, of the window that averages sensor noise.
	driftWindowDeg = 20
)

func readSensors(turn motion.Turn, timesS []float64, clockOffsetS float64) []Pose {
	return numeric.Map(timesS, func(timeS float64) Pose {
		sample := turn.Interpolate(timeS + clockOffsetS)
		return Pose{YawDeg: sample.HeadingDeg, PitchDeg: sample.TiltDeg - 90, RollDeg: sample.RollDeg}
	})
}

// residuals holds the sensed angles less the chained ones, in degrees.
type residuals struct {
	yaw, pitch, roll []float64
}

func getResiduals(chained, sensed []Pose) residuals {
	count := len(chained)
	result := residuals{make([]float64, count), make([]float64, count), make([]float64, count)}
	for index := range chained {
		difference := sensed[index].subtract(chained[index])
		result.yaw[index], result.pitch[index], result.roll[index] = difference.YawDeg, difference.PitchDeg, difference.RollDeg
	}
	return result
}

func getYaws(poses []Pose) []float64 {
	return numeric.Map(poses, func(pose Pose) float64 { return pose.YawDeg })
}

// removeRollBias corrects a constant error of the sensed roll. A rolled camera also pitches as it turns,
// so that error makes the chained pitch drift in proportion to yaw. The same holds for an error of tilt
// and the chained roll, but video compression also causes that drift, so package ranging finds that error.
func removeRollBias(steps []*step, sensed []Pose) []Pose {
	chained := chainSteps(steps, sensed)
	_, pitchDrift := stat.LinearRegression(getYaws(chained), getResiduals(chained, sensed).pitch, nil, false)
	return numeric.Map(sensed, Pose{RollDeg: numeric.Clamp(numeric.ToDegrees(-pitchDrift), -maxRollBiasDeg, maxRollBiasDeg)}.add)
}

// anchorToSensors removes the slow drift of the chained pitch and roll, and turns the whole chain
// to the compass's mean bearing.
func anchorToSensors(chained, sensed []Pose) []Pose {
	differences, yaws := getResiduals(chained, sensed), getYaws(chained)
	yawOffsetDeg := stat.Mean(differences.yaw, nil)
	return numeric.Map(chained, func(pose Pose) Pose {
		weights := numeric.Map(yaws, func(yawDeg float64) float64 {
			return math.Exp(-numeric.Square((yawDeg-pose.YawDeg)/driftWindowDeg) / 2)
		})
		// Unlike a mean, a line follows a steady drift to the turn's ends.
		fitLine := func(series []float64) float64 {
			intercept, slope := stat.LinearRegression(yaws, series, weights, false)
			return intercept + slope*pose.YawDeg
		}
		return pose.add(Pose{yawOffsetDeg, fitLine(differences.pitch), fitLine(differences.roll)})
	})
}
