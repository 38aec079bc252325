package orientation

import (
	"math"

	"gonum.org/v1/gonum/stat"

	"hahlo/server/internal/analysis/motion"
	"hahlo/server/internal/analysis/numeric"
)

const (
	// maxSensorBiasDeg bounds the angle between the camera's axes and the sensors'.
	maxSensorBiasDeg = 3.0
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

// removeSensorBias corrects a constant error in tilt and roll; 1° of tilt is 13% of a distance of
// 10 m. A camera that points above the horizon also spins about its own axis as it turns, so a
// wrong pitch makes the chained roll drift in proportion to yaw, and a wrong roll the chained pitch.
func removeSensorBias(steps []*step, sensed []Pose) []Pose {
	chained := chainSteps(steps, sensed)
	differences, yaws := getResiduals(chained, sensed), getYaws(chained)
	_, pitchDrift := stat.LinearRegression(yaws, differences.pitch, nil, false)
	_, rollDrift := stat.LinearRegression(yaws, differences.roll, nil, false)
	correction := Pose{
		PitchDeg: numeric.Clamp(numeric.ToDegrees(rollDrift), -maxSensorBiasDeg, maxSensorBiasDeg),
		RollDeg:  numeric.Clamp(numeric.ToDegrees(-pitchDrift), -maxSensorBiasDeg, maxSensorBiasDeg),
	}
	return numeric.Map(sensed, correction.add)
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
		return pose.add(Pose{yawOffsetDeg, stat.Mean(differences.pitch, weights), stat.Mean(differences.roll, weights)})
	})
}
