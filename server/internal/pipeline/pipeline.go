// Package pipeline turns a stored recording into the result and images that the server keeps.
package pipeline

import (
	"bytes"
	"context"
	"errors"
	"fmt"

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
	Analyzer *analysis.Analyzer
}

// Analyze returns an *unusable.Error for a recording that cannot give a result.
func (p Pipeline) Analyze(ctx context.Context, recording Recording, onStep func(api.AnalysisStep)) (Output, error) {
	track, err := motion.ParseTrack(recording.MotionJSON)
	if err != nil {
		return Output{}, err
	}
	found, err := p.Analyzer.Analyze(ctx, recording.VideoPath, track, onStep)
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
