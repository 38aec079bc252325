package motion_test

import (
	"math"
	"strings"
	"testing"

	"hahlo/server/internal/analysis/analysistest"
	"hahlo/server/internal/analysis/motion"
	"hahlo/server/internal/api"
)

func TestParseTrackRefusesMalformedJSON(t *testing.T) {
	for _, text := range []string{"", "{", "null", "[]", `{"version": "1"}`, `{"version": 1, "cameraHeightM": 1.3}`} {
		_, err := motion.ParseTrack([]byte(text))
		analysistest.ExpectCode(t, err, api.ErrorCodeMotionInvalid)
	}
}

func TestValidateAcceptsATurn(t *testing.T) {
	if err := buildTrack(0, 360).Validate(); err != nil {
		t.Fatal(err)
	}
}

func TestValidateNamesTheInvalidField(t *testing.T) {
	for field, corrupt := range map[string]func(*motion.Track){
		"version":               func(track *motion.Track) { track.Version = 2 },
		"cameraHeightM":         func(track *motion.Track) { track.CameraHeightM = 130 },
		"samples has 3":         func(track *motion.Track) { track.Samples = track.Samples[:3] },
		"samples[5].timeS":      func(track *motion.Track) { track.Samples[5].TimeS = 0 },
		"samples[6].headingDeg": func(track *motion.Track) { track.Samples[6].HeadingDeg = math.NaN() },
		"samples[7].tiltDeg":    func(track *motion.Track) { track.Samples[7].TiltDeg = 200 },
		"samples[8].rollDeg":    func(track *motion.Track) { track.Samples[8].RollDeg = math.Inf(1) },
		"median tiltDeg": func(track *motion.Track) {
			for index := range track.Samples {
				track.Samples[index].TiltDeg = 0
			}
		},
	} {
		t.Run(field, func(t *testing.T) {
			track := buildTrack(0, 360)
			corrupt(&track)
			err := track.Validate()
			analysistest.ExpectCode(t, err, api.ErrorCodeMotionInvalid)
			if !strings.Contains(err.Error(), field) {
				t.Errorf("error = %v", err)
			}
		})
	}
}
