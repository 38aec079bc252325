package servertest

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"image"
	"image/jpeg"
	"os"
	"path/filepath"
	"testing"
	"time"

	"hahlo/server/internal/analysis/unusable"
	"hahlo/server/internal/api"
	"hahlo/server/internal/pipeline"
	"hahlo/server/internal/standresult"
)

// ScriptedTreeCount is the number of counted pines in every scripted result.
const ScriptedTreeCount = 20

// Script tells a RoleWorker what to do. It travels in the video, so it works in any process. The
// zero Script succeeds at once.
type Script struct {
	// BlockWhile keeps the analysis at the detecting step.
	BlockWhile Flag
	// FailWhile makes the analysis return an error that is retried.
	FailWhile Flag
	// UnusableCode makes the analysis reject the recording.
	UnusableCode api.ErrorCode
}

// EncodeVideo returns the script as a file of a little over 1 KiB.
func (s Script) EncodeVideo() []byte {
	script, _ := json.Marshal(s)
	return append(script, make([]byte, 1024)...)
}

// Flag is a boolean that processes share: the path of a file that exists while it is set.
type Flag string

// NewFlag returns a Flag that is set.
func NewFlag(t testing.TB) Flag {
	path := filepath.Join(t.TempDir(), "flag")
	RequireNoError(t, os.WriteFile(path, nil, 0o600))
	return Flag(path)
}

// Clear unsets the flag.
func (f Flag) Clear(t testing.TB) { RequireNoError(t, os.Remove(string(f))) }

func (f Flag) isSet() bool {
	_, err := os.Stat(string(f))
	return err == nil
}

type scriptedAnalyzer struct{}

func (scriptedAnalyzer) Analyze(ctx context.Context, recording pipeline.Recording, onStep func(api.AnalysisStep)) (pipeline.Output, error) {
	video, err := os.Open(recording.VideoPath)
	if err != nil {
		return pipeline.Output{}, err
	}
	defer video.Close()
	var script Script
	if err := json.NewDecoder(video).Decode(&script); err != nil {
		return pipeline.Output{}, &unusable.Error{Code: api.ErrorCodeVideoUnreadable, Reason: err.Error()}
	}

	onStep(api.AnalysisStepDetecting)
	for script.BlockWhile.isSet() && ctx.Err() == nil {
		time.Sleep(pollInterval)
	}
	switch {
	case ctx.Err() != nil:
		return pipeline.Output{}, ctx.Err()
	case script.FailWhile.isSet():
		return pipeline.Output{}, errors.New("scripted failure")
	case script.UnusableCode != "":
		return pipeline.Output{}, &unusable.Error{Code: script.UnusableCode, Reason: "scripted rejection"}
	}
	return buildOutput(recording.LatitudeDeg)
}

func buildOutput(latitudeDeg *float64) (pipeline.Output, error) {
	trees := make([]api.TreeObservation, ScriptedTreeCount)
	for index := range trees {
		trees[index] = api.TreeObservation{
			ID: index + 1, AzimuthDeg: float64(index * 18), AngularWidthDeg: 2.9, DistanceM: 5, DbhCm: 25,
			Species: api.SpeciesPine, SpeciesProbabilities: api.SpeciesProbabilities{Pine: 1}, TallyWeight: 1,
		}
	}
	extent := api.PanoramaExtent{TopElevationDeg: 16, BottomElevationDeg: -16}
	result, err := standresult.Build(standresult.Analysis{Trees: trees, ModelVersion: "scripted", Panorama: extent}, latitudeDeg)
	if err != nil {
		return pipeline.Output{}, err
	}
	var panorama, thumbnail bytes.Buffer
	err = errors.Join(
		jpeg.Encode(&panorama, image.NewGray(image.Rect(0, 0, 360, 32)), nil),
		jpeg.Encode(&thumbnail, image.NewGray(image.Rect(0, 0, 32, 32)), nil))
	return pipeline.Output{Result: result, Images: pipeline.Images{Panorama: panorama.Bytes(), Thumbnail: thumbnail.Bytes()}}, err
}
