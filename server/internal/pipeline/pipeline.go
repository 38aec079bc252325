// Package pipeline turns a stored recording into the result and images that the server keeps.
package pipeline

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"os/exec"

	"hahlo/server/internal/analysis"
	"hahlo/server/internal/analysis/motion"
	"hahlo/server/internal/api"
	"hahlo/server/internal/standresult"
)

// Recording is the input of an analysis.
type Recording struct {
	VideoPath   string
	MotionJSON  []byte
	LatitudeDeg *float64
}

// Images are JPEG files.
type Images struct {
	Panorama  []byte
	Thumbnail []byte
}

// Output is an unpriced result and its images.
type Output struct {
	Result api.StandResult
	Images Images
}

// Pipeline runs the analysis and then the mensuration formulas.
type Pipeline struct {
	analyzer *analysis.Analyzer
}

// Open fails unless ffmpeg and ONNX Runtime are installed, because a worker without them would use
// up the retries of every job that it takes.
func Open(onnxRuntimePath string) (Pipeline, error) {
	for _, program := range []string{"ffmpeg", "ffprobe"} {
		if _, err := exec.LookPath(program); err != nil {
			return Pipeline{}, fmt.Errorf("ffmpeg is missing: install it and put it on PATH (%w)", err)
		}
	}
	analyzer, err := analysis.NewAnalyzer(onnxRuntimePath)
	return Pipeline{analyzer: analyzer}, err
}

// Close frees the networks.
func (p Pipeline) Close() error { return p.analyzer.Close() }

// Analyze returns an *unusable.Error for a recording that cannot give a result.
func (p Pipeline) Analyze(ctx context.Context, recording Recording, onStep func(api.AnalysisStep)) (Output, error) {
	track, err := motion.ParseTrack(recording.MotionJSON)
	if err != nil {
		return Output{}, err
	}
	found, err := p.analyzer.Analyze(ctx, recording.VideoPath, track, onStep)
	if err != nil {
		return Output{}, err
	}
	result, err := standresult.Build(found.Analysis, recording.LatitudeDeg)
	if err != nil {
		return Output{}, fmt.Errorf("compute stand result: %w", err)
	}
	var panorama, thumbnail bytes.Buffer
	if err := errors.Join(found.EncodePanorama(&panorama), analysis.EncodeThumbnail(&thumbnail, found.Image, result.Trees)); err != nil {
		return Output{}, fmt.Errorf("encode images: %w", err)
	}
	return Output{Result: result, Images: Images{Panorama: panorama.Bytes(), Thumbnail: thumbnail.Bytes()}}, nil
}
