package orientation

import (
	"math"

	"gonum.org/v1/gonum/spatial/r3"

	"hahlo/server/internal/analysis/alignment"
	"hahlo/server/internal/analysis/numeric"
)

const (
	stepIterationCount = 3
	// backgroundQuantile picks the distant details, which parallax moves least.
	backgroundQuantile = 0.1
)

// step is the pose of a frame relative to the previous one.
type step struct {
	Pose
	// excessCurvatureDeg is the yaw that the curved paths of high and low details show beyond YawDeg.
	// It is zero for an ideal lens of the assumed focal length.
	excessCurvatureDeg float64
}

// fitStep finds the rotation that explains flow.
//
// The camera travels sideways as it turns, so near details move farther than the rotation alone
// would take them. Yaw therefore comes from the slowest details, and pitch and roll from vertical
// motion only.
func fitStep(flow *alignment.Flow, focalLength float64) *step {
	pose := Pose{
		YawDeg:   -numeric.ToDegrees(2 * math.Atan(flow.Shift.X/2/focalLength)),
		PitchDeg: -numeric.ToDegrees(2 * math.Atan(flow.Shift.Y/2/focalLength)),
	}
	direction := math.Copysign(1, pose.YawDeg)
	count := len(flow.Matches)
	verticalErrors, weights := make([]float64, count), make([]float64, count)
	// A video encoder lets faint details lag behind the motion, as if they were beyond the background.
	minContrast := numeric.Median(numeric.Map(flow.Matches, func(match alignment.Match) float64 { return match.Contrast }))
	var yawErrors, terms []float64
	var correction []float64
	for range stepIterationCount {
		rotation := pose.ToRotation()
		yawErrors, terms = yawErrors[:0], terms[:0]
		for index, match := range flow.Matches {
			expected := rotation.ToCamera(r3.Vec{X: match.From.X, Y: match.From.Y, Z: focalLength})
			x, y := match.To.X/focalLength, match.To.Y/focalLength
			if match.Contrast >= minContrast {
				yawErrors = append(yawErrors, direction*(expected.X/expected.Z-x)/(1+x*x))
			}
			verticalErrors[index] = expected.Y/expected.Z - y
			// The last two terms absorb lens distortion and motion along the camera axis.
			terms = append(terms, 1+y*y, -x, x*y, y)
		}
		outlierScale := 2*numeric.RobustDeviation(verticalErrors) + 1e-6
		for index, match := range flow.Matches {
			weights[index] = match.VerticalWeight / (1 + numeric.Square(verticalErrors[index]/outlierScale))
		}
		correction = numeric.FitLinear(terms, verticalErrors, weights)
		pose = pose.rotate(Pose{
			YawDeg:   numeric.ToDegrees(direction * numeric.Quantile(yawErrors, backgroundQuantile)),
			PitchDeg: numeric.ToDegrees(correction[0]),
			RollDeg:  numeric.ToDegrees(correction[1]),
		})
	}
	return &step{Pose: pose, excessCurvatureDeg: numeric.ToDegrees(correction[2])}
}
