// Package detection finds the trunks in panoramas with two networks: a detector that proposes
// candidates, and a measurer that looks closely at each one.
package detection

import (
	"context"
	"crypto/sha256"
	_ "embed"
	"errors"
	"fmt"
	"image"
	"slices"
)

const (
	batchSize       = 4
	minConfidence   = 0.15
	trunkWidthRatio = 1.4
)

var (
	//go:embed models/detector.onnx
	detectorModel []byte
	//go:embed models/measurer.onnx
	measurerModel []byte
)

// Detector holds the loaded networks. It is safe for concurrent use.
type Detector struct {
	// ModelVersion changes with any network's file.
	ModelVersion string

	detector, measurer *network
}

// NewDetector loads the networks into the ONNX Runtime at libraryPath, or the system's if it is empty.
func NewDetector(libraryPath string) (*Detector, error) {
	if err := initializeRuntime(libraryPath); err != nil {
		return nil, err
	}
	detector, err := loadNetwork(detectorModel, "panorama", "candidates")
	if err != nil {
		return nil, err
	}
	measurer, err := loadNetwork(measurerModel, "strips", "trunks")
	if err != nil {
		destroy(detector.session)
		return nil, err
	}
	version := fmt.Sprintf("%.4x-%.4x", sha256.Sum256(detectorModel), sha256.Sum256(measurerModel))
	return &Detector{ModelVersion: version, detector: detector, measurer: measurer}, nil
}

// Close frees the networks.
func (d *Detector) Close() error {
	return errors.Join(d.detector.session.Destroy(), d.measurer.session.Destroy())
}

// FindTrunks returns the trunks in one view's panorama, doubtful ones included, and at evenly spaced
// azimuths the share of tally trees that nearer trunks or foliage would hide. It uses one core.
func (d *Detector) FindTrunks(ctx context.Context, source *image.RGBA) (trunks []Trunk, hiddenShares []float64, err error) {
	grid, err := d.computeGrid(source)
	if err != nil {
		return nil, nil, err
	}
	for batch := range slices.Chunk(grid.findCandidates(), batchSize) {
		if err := ctx.Err(); err != nil {
			return nil, nil, err
		}
		measured, err := d.measureCandidates(source, batch)
		if err != nil {
			return nil, nil, err
		}
		trunks = append(trunks, measured...)
	}
	trunks = slices.DeleteFunc(trunks, func(trunk Trunk) bool { return trunk.Confidence < minConfidence })
	return removeDuplicates(trunks, trunkWidthRatio), grid.getHiddenShares(), nil
}
