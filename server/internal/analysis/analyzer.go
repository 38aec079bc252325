// Package analysis turns the video and motion track of one full turn into a relascope tally.
package analysis

import (
	"context"
	"runtime/debug"

	"hahlo/server/internal/analysis/detection"
	"hahlo/server/internal/analysis/motion"
	"hahlo/server/internal/analysis/panorama"
	"hahlo/server/internal/analysis/ranging"
	"hahlo/server/internal/analysis/stereo"
	"hahlo/server/internal/api"
)

// Analyzer holds the loaded networks. It is safe for concurrent use.
type Analyzer struct {
	detector *detection.Detector
}

// NewAnalyzer loads the ONNX Runtime library at libraryPath, or the system's if it is empty.
func NewAnalyzer(libraryPath string) (*Analyzer, error) {
	detector, err := detection.NewDetector(libraryPath)
	if err != nil {
		return nil, err
	}
	return &Analyzer{detector: detector}, nil
}

// Close frees the networks.
func (a *Analyzer) Close() error { return a.detector.Close() }

// Analyze calls onStep as each step begins. It returns an *unusable.Error for a recording that
// cannot give a result; any other error is worth a retry.
func (a *Analyzer) Analyze(ctx context.Context, videoPath string, track motion.Track, onStep func(api.AnalysisStep)) (*Result, error) {
	if err := track.Validate(); err != nil {
		return nil, err
	}
	onStep(api.AnalysisStepStitching)
	stitched, err := stitchViews(ctx, videoPath, track)
	if err != nil {
		return nil, err
	}
	// ONNX Runtime allocates outside Go's heap, so it cannot reuse the keyframes' memory otherwise.
	debug.FreeOSMemory()

	onStep(api.AnalysisStepDetecting)
	found, err := a.surveyViews(ctx, stitched)
	if err != nil {
		return nil, err
	}

	onStep(api.AnalysisStepMeasuring)
	viewpoint := ranging.Viewpoint{HeightM: track.CameraHeightM, GetPitchDeg: stitched.solution.GetPitchDeg}
	tally, err := tallyTrunks(found, stereo.MatchDetails(stitched.images), viewpoint)
	if err != nil {
		return nil, err
	}
	tally.ModelVersion = a.detector.ModelVersion
	return newResult(tally, stitched.images[panorama.CenterView]), nil
}

func stitchViews(ctx context.Context, videoPath string, track motion.Track) (views, error) {
	sweep, err := panorama.ReadSweep(ctx, videoPath, motion.NewTurn(track))
	if err != nil {
		return views{}, err
	}
	stitched := views{solution: sweep.Solution, isSoft: sweep.IsSoft}
	for view := range panorama.ViewCount {
		stitched.images[view] = sweep.Render(view)
	}
	return stitched, nil
}
