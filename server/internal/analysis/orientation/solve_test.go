package orientation_test

import (
	"math"
	"math/rand/v2"
	"testing"

	"gonum.org/v1/gonum/spatial/r2"
	"gonum.org/v1/gonum/spatial/r3"

	"hahlo/server/internal/analysis/alignment"
	"hahlo/server/internal/analysis/analysistest"
	"hahlo/server/internal/analysis/motion"
	"hahlo/server/internal/analysis/numeric"
	"hahlo/server/internal/analysis/orientation"
	"hahlo/server/internal/api"
)

const (
	durationS     = 20.0
	keyframeCount = 200
)

// simulation is a swaying turn among details that are 4–100 m away.
type simulation struct {
	turnDeg, fieldOfViewDeg, cameraOffsetM float64
	// tiltBiasDeg is added to the sensed tilt, and stays in the solution.
	tiltBiasDeg float64
	// foliageShare of the details are only 3 m away in the first quarter of the turn.
	foliageShare float64
	// alterSample adds sensor errors.
	alterSample func(*motion.Sample)
}

func (s simulation) getPose(timeS float64) orientation.Pose {
	return orientation.Pose{
		YawDeg:   40 + s.turnDeg*timeS/durationS + 3*math.Sin(math.Pi*timeS/2),
		PitchDeg: 4 + 3*math.Sin(1.7*timeS),
		RollDeg:  -2 + 2*math.Sin(2.3*timeS),
	}
}

func (s simulation) buildFlow(fromS, toS float64) *alignment.Flow {
	random := rand.New(rand.NewPCG(1, math.Float64bits(fromS))) //nolint:gosec // A seeded scene.
	focalLength := 0.5 / math.Tan(numeric.ToRadians(s.fieldOfViewDeg/2))
	from, to := s.getPose(fromS).ToRotation(), s.getPose(toS).ToRotation()
	travel := r3.Sub(to.ToWorld(r3.Vec{Z: s.cameraOffsetM}), from.ToWorld(r3.Vec{Z: s.cameraOffsetM}))
	travel.Y = 0
	project := func(point alignment.Point, depthM float64) alignment.Point {
		ray := to.ToCamera(r3.Sub(from.ToWorld(r3.Scale(depthM/focalLength, r3.Vec{X: point.X, Y: point.Y, Z: focalLength})), travel))
		return r2.Scale(focalLength/ray.Z, alignment.Point{X: ray.X, Y: ray.Y})
	}
	flow := &alignment.Flow{Shift: project(alignment.Point{}, 20)}
	const detailCount = 40
	for index := range detailCount {
		point := alignment.Point{X: random.Float64() - 0.5, Y: random.Float64() - 0.5}
		depthM := 4 + 96*random.Float64()
		if fromS < durationS/4 && float64(index) < s.foliageShare*detailCount {
			depthM = 3
		}
		flow.Matches = append(flow.Matches, alignment.Match{From: point, To: project(point, depthM), VerticalWeight: 1})
	}
	return flow
}

func (s simulation) build() (orientation.Sequence, motion.Turn) {
	sequence := orientation.Sequence{TimesS: []float64{0}, Closure: s.buildFlow(durationS, 0)}
	for index := range keyframeCount {
		timeS := durationS * float64(index+1) / keyframeCount
		sequence.Flows = append(sequence.Flows, s.buildFlow(sequence.TimesS[index], timeS))
		sequence.TimesS = append(sequence.TimesS, timeS)
	}
	var track motion.Track
	for timeS := 0.0; timeS < durationS+0.01; timeS += 0.02 {
		pose := s.getPose(timeS)
		sample := motion.Sample{TimeS: timeS, HeadingDeg: pose.YawDeg, TiltDeg: 90 + pose.PitchDeg + s.tiltBiasDeg, RollDeg: pose.RollDeg}
		if s.alterSample != nil {
			s.alterSample(&sample)
		}
		track.Samples = append(track.Samples, sample)
	}
	return sequence, motion.NewTurn(track)
}

func (s simulation) expectSolution(t *testing.T, sequence orientation.Sequence, turn motion.Turn) {
	t.Helper()
	solution, err := orientation.Solve(sequence, turn)
	if err != nil {
		t.Fatal(err)
	}
	if angleDeg := solution.GetFieldOfViewDeg(); math.Abs(angleDeg-s.fieldOfViewDeg) > 0.4 {
		t.Errorf("field of view = %.2f°, expected %g°", angleDeg, s.fieldOfViewDeg)
	}
	for index, pose := range solution.Poses {
		expected := s.getPose(sequence.TimesS[index])
		expected.PitchDeg += s.tiltBiasDeg
		if math.Abs(pose.YawDeg-expected.YawDeg) > 0.5 || math.Hypot(pose.PitchDeg-expected.PitchDeg, pose.RollDeg-expected.RollDeg) > 0.15 {
			t.Fatalf("pose %d = %.2f, expected %.2f", index, pose, expected)
		}
	}
}

func TestSolveRecoversTheCameraPath(t *testing.T) {
	for name, test := range map[string]simulation{
		"narrow lens":            {turnDeg: 365, fieldOfViewDeg: 35},
		"wide lens":              {turnDeg: 365, fieldOfViewDeg: 48},
		"counterclockwise":       {turnDeg: -365, fieldOfViewDeg: 41},
		"short turn":             {turnDeg: 340, fieldOfViewDeg: 41},
		"camera at arm's length": {turnDeg: 365, fieldOfViewDeg: 41, cameraOffsetM: 0.5},
		"near foliage":           {turnDeg: 365, fieldOfViewDeg: 41, cameraOffsetM: 0.3, foliageShare: 0.75},
		"clock offset":           {turnDeg: 365, fieldOfViewDeg: 41, alterSample: func(sample *motion.Sample) { sample.TimeS += 0.5 }},
		"biased roll":            {turnDeg: 365, fieldOfViewDeg: 41, alterSample: func(sample *motion.Sample) { sample.RollDeg -= 1.5 }},
		"biased tilt":            {turnDeg: 365, fieldOfViewDeg: 41, tiltBiasDeg: 2},
		"compass error": {turnDeg: 360, fieldOfViewDeg: 41, alterSample: func(sample *motion.Sample) {
			sample.HeadingDeg += 10 * math.Sin(numeric.ToRadians(sample.HeadingDeg))
		}},
	} {
		t.Run(name, func(t *testing.T) {
			sequence, turn := test.build()
			test.expectSolution(t, sequence, turn)
		})
	}
}

func TestThePitchAtAnAzimuthComesFromThePosesThatSeeIt(t *testing.T) {
	solution := orientation.Solution{FocalLength: orientation.NominalFocalLength, Poses: []orientation.Pose{
		{YawDeg: 350, PitchDeg: 4}, {YawDeg: 370, PitchDeg: 8}, {YawDeg: 540, PitchDeg: -10},
	}}
	if pitchDeg := solution.GetPitchDeg(0); math.Abs(pitchDeg-6) > 0.01 {
		t.Errorf("pitch = %.2f°, expected 6°", pitchDeg)
	}
}

func TestSolveUsesTheSensorsWhereFramesDidNotAlign(t *testing.T) {
	test := simulation{turnDeg: 360, fieldOfViewDeg: 44}
	sequence, turn := test.build()
	sequence.Closure = nil
	clear(sequence.Flows[50:55])
	test.expectSolution(t, sequence, turn)
}

func TestSolveRefusesTheSwayOfAnotherRecording(t *testing.T) {
	_, err := orientation.Solve(simulation{turnDeg: 360, fieldOfViewDeg: 41, alterSample: func(sample *motion.Sample) {
		sample.TiltDeg = 94 + 3*math.Sin(sample.TimeS)
	}}.build())
	analysistest.ExpectCode(t, err, api.ErrorCodeMotionMismatch)
}

func TestSolveRefusesATrackThatOverstatesTheTurn(t *testing.T) {
	sequence, turn := simulation{turnDeg: 300, fieldOfViewDeg: 38, alterSample: func(sample *motion.Sample) { sample.HeadingDeg *= 1.2 }}.build()
	sequence.Closure = nil
	_, err := orientation.Solve(sequence, turn)
	analysistest.ExpectCode(t, err, api.ErrorCodeMotionMismatch)
}
