// Package panorama builds levelled slit-scan panoramas from a video of one turn.
package panorama

import (
	"context"
	"image"
	"math"
	"slices"

	"hahlo/server/internal/analysis/motion"
	"hahlo/server/internal/analysis/orientation"
	"hahlo/server/internal/analysis/unusable"
	"hahlo/server/internal/analysis/video"
	"hahlo/server/internal/api"
)

// A panorama is equirectangular. Its left edge is azimuth 0°, and the horizon is in the middle.
const (
	PixelsPerDeg    = 16
	MaxElevationDeg = 32
	Width           = 360 * PixelsPerDeg
	Height          = 2 * MaxElevationDeg * PixelsPerDeg
)

const (
	// minCoverageDeg refuses, before decoding, a turn that no phone's lens could close.
	minCoverageDeg = 310
	// maxFrameStepDeg and minFrameRate decide how many frames of a slow turn are skipped.
	maxFrameStepDeg = 2
	minFrameRate    = 5
	minOverlapDeg   = 4
)

// Sweep is a turn's keyframes with their poses, in clockwise order.
type Sweep struct {
	orientation.Solution
	// IsSoft says that the frames are too blurred to measure as they are.
	IsSoft bool

	keyframes []keyframe
	colors    video.ColorMatrix
}

// ReadSweep decodes the video at path once. It returns an *unusable.Error for a recording that
// cannot give a whole panorama.
func ReadSweep(ctx context.Context, path string, turn motion.Turn) (*Sweep, error) {
	file, err := video.Probe(ctx, path)
	if err != nil {
		return nil, err
	}
	if turn.CoverageDeg < minCoverageDeg {
		return nil, unusable.Errorf(api.ErrorCodeTurnIncomplete, "the track covers %.0f°", turn.CoverageDeg)
	}
	decoder, err := file.NewDecoder(ctx, max(turn.EstimatePeakSpeed()/maxFrameStepDeg, minFrameRate))
	if err != nil {
		return nil, err
	}
	defer decoder.Close()
	scan, err := scanVideo(decoder, turn)
	if err != nil {
		return nil, err
	}
	if err := scan.quality.check(); err != nil {
		return nil, err
	}
	solution, err := orientation.Solve(scan.sequence, turn)
	if err != nil {
		return nil, err
	}
	sweep := &Sweep{Solution: solution, IsSoft: scan.quality.isSoft(), keyframes: scan.keyframes, colors: file.Colors}
	if turn.Direction < 0 {
		slices.Reverse(sweep.Poses)
		slices.Reverse(sweep.keyframes)
	}
	if gapDeg := sweep.measureWidestGap(); gapDeg > sweep.GetFieldOfViewDeg()-minOverlapDeg {
		return nil, unusable.Errorf(api.ErrorCodeTurnIncomplete,
			"frames that are %.0f° wide cannot close a gap of %.0f°", sweep.GetFieldOfViewDeg(), gapDeg)
	}
	return sweep, nil
}

func (s *Sweep) measureWidestGap() float64 {
	gapDeg, previousDeg := math.Inf(-1), s.Poses[len(s.Poses)-1].YawDeg-360
	for _, pose := range s.Poses {
		gapDeg, previousDeg = max(gapDeg, pose.YawDeg-previousDeg), pose.YawDeg
	}
	return gapDeg
}

// Render returns a view's panorama. Pixels that no frame covers are transparent black.
func (s *Sweep) Render(view View) *image.RGBA {
	projector := newProjector(s, view)
	target := image.NewRGBA(image.Rect(0, 0, Width, Height))
	projector.renderColumns(target, projector.findSeam())
	return target
}
