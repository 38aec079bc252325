// Package motion reads the orientation samples that the phone records beside the video.
package motion

import (
	"encoding/json"

	"hahlo/server/internal/analysis/numeric"
	"hahlo/server/internal/analysis/unusable"
	"hahlo/server/internal/api"
)

const (
	trackVersion     = 1
	minSampleCount   = 10
	minCameraHeightM = 0.5
	maxCameraHeightM = 2.5
	// maxPitchDeg keeps the horizon in the picture.
	maxPitchDeg = 30
	maxTimeS    = 3600
)

// Track is the motion track of one recording.
type Track struct {
	Version       int      `json:"version"`
	CameraHeightM float64  `json:"cameraHeightM"`
	Samples       []Sample `json:"samples"`
}

// Sample is the phone's orientation at one instant.
type Sample struct {
	// TimeS is video time, give or take MaxClockOffsetS.
	TimeS float64 `json:"timeS"`
	// HeadingDeg is the bearing of the camera axis, clockwise from north.
	HeadingDeg float64 `json:"headingDeg"`
	// TiltDeg is 0 with the screen up and 90 upright.
	TiltDeg float64 `json:"tiltDeg"`
	// RollDeg is clockwise as the user sees it.
	RollDeg float64 `json:"rollDeg"`
}

// ParseTrack decodes and validates a track in JSON.
func ParseTrack(data []byte) (Track, error) {
	var track Track
	if err := json.Unmarshal(data, &track); err != nil {
		return Track{}, unusable.Errorf(api.ErrorCodeMotionInvalid, "decode motion track: %v", err)
	}
	return track, track.Validate()
}

// Validate returns an *unusable.Error that names the first invalid field.
func (t Track) Validate() error {
	switch {
	case t.Version != trackVersion:
		return unusable.Errorf(api.ErrorCodeMotionInvalid, "version is %d, expected %d", t.Version, trackVersion)
	case !isInRange(t.CameraHeightM, minCameraHeightM, maxCameraHeightM):
		return unusable.Errorf(api.ErrorCodeMotionInvalid, "cameraHeightM is %g, expected %g to %g",
			t.CameraHeightM, minCameraHeightM, maxCameraHeightM)
	case len(t.Samples) < minSampleCount:
		return unusable.Errorf(api.ErrorCodeMotionInvalid, "samples has %d items, expected at least %d",
			len(t.Samples), minSampleCount)
	}
	previousTimeS := -MaxClockOffsetS
	for index, sample := range t.Samples {
		for _, field := range []struct {
			name                string
			value, lower, upper float64
		}{
			{"timeS", sample.TimeS, previousTimeS, maxTimeS},
			{"headingDeg", sample.HeadingDeg, -720, 720},
			{"tiltDeg", sample.TiltDeg, 0, 180},
			{"rollDeg", sample.RollDeg, -180, 180},
		} {
			if !isInRange(field.value, field.lower, field.upper) {
				return unusable.Errorf(api.ErrorCodeMotionInvalid, "samples[%d].%s is %g, expected %g to %g",
					index, field.name, field.value, field.lower, field.upper)
			}
		}
		previousTimeS = sample.TimeS
	}
	if previousTimeS == t.Samples[0].TimeS {
		return unusable.Errorf(api.ErrorCodeMotionInvalid, "timeS is %g in every sample", previousTimeS)
	}
	tiltDeg := numeric.Median(numeric.Map(t.Samples, func(sample Sample) float64 { return sample.TiltDeg }))
	if !isInRange(tiltDeg, 90-maxPitchDeg, 90+maxPitchDeg) {
		return unusable.Errorf(api.ErrorCodeMotionInvalid, "the median tiltDeg is %g, expected 90 ± %d", tiltDeg, maxPitchDeg)
	}
	return nil
}

// isInRange is false for NaN.
func isInRange(value, lower, upper float64) bool { return value >= lower && value <= upper }
