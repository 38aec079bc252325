// Package analysis turns the video and motion track of one full turn into a relascope tally.
package analysis

import (
	"context"
	"image"
	"runtime/debug"

	"golang.org/x/sync/errgroup"

	"hahlo/server/internal/analysis/detection"
	"hahlo/server/internal/analysis/fusion"
	"hahlo/server/internal/analysis/motion"
	"hahlo/server/internal/analysis/panorama"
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
	images, err := stitchViews(ctx, videoPath, track)
	if err != nil {
		return nil, err
	}
	// ONNX Runtime allocates outside Go's heap, so it cannot reuse the keyframes' memory otherwise.
	debug.FreeOSMemory()

	onStep(api.AnalysisStepDetecting)
	trunks, err := a.findTrunks(ctx, images)
	if err != nil {
		return nil, err
	}

	onStep(api.AnalysisStepMeasuring)
	tally, err := tallyTrunks(trunks, stereo.MatchDetails(images), track.CameraHeightM)
	if err != nil {
		return nil, err
	}
	tally.ModelVersion = a.detector.ModelVersion
	return newResult(tally, images[panorama.CenterView]), nil
}

func stitchViews(ctx context.Context, videoPath string, track motion.Track) (images [panorama.ViewCount]*image.RGBA, err error) {
	sweep, err := panorama.ReadSweep(ctx, videoPath, motion.NewTurn(track))
	if err != nil {
		return images, err
	}
	for view := range panorama.ViewCount {
		images[view] = sweep.Render(view)
	}
	return images, nil
}

func (a *Analyzer) findTrunks(ctx context.Context, images [panorama.ViewCount]*image.RGBA) ([]detection.Trunk, error) {
	var views fusion.Views
	var group errgroup.Group
	for view, source := range images {
		group.Go(func() (err error) {
			views[view], err = a.detector.FindTrunks(ctx, source)
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}
	return fusion.MergeViews(views), nil
}
