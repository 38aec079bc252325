package detection

import (
	"image"

	"hahlo/server/internal/analysis/panorama"
)

const (
	detectorColumnsPerDeg = 12
	detectorHeight        = 256
	// detectorPadding is the number of columns that repeat at each end, across north.
	detectorPadding = 96
	detectorWidth   = 360*detectorColumnsPerDeg + 2*detectorPadding
	cellSize        = 4
	gridWidth       = detectorWidth / cellSize
	gridPadding     = detectorPadding / cellSize
	gridHeight      = detectorHeight / cellSize

	minCandidateScore    = 0.25
	minCandidateWidthDeg = 0.7
	maxCandidateWidthDeg = 45
	maxCandidateCount    = 160
	candidateWidthRatio  = 1.6
)

// The channels of the detector's output.
const (
	scoreChannel = iota
	azimuthOffsetChannel
	widthChannel
	leanChannel
	hiddenShareChannel // The same in every row.
	firstSpeciesChannel
)

// candidateGrid is the detector's output, whose score peaks at each tree's breast height.
type candidateGrid []float32

func (g candidateGrid) get(channel, row, column int) float64 {
	return float64(g[(channel*gridHeight+row)*gridWidth+column])
}

func (d *Detector) computeGrid(source *image.RGBA) (candidateGrid, error) {
	const step = float64(panorama.PixelsPerDeg) / detectorColumnsPerDeg
	input := tensorImage{make([]float32, channelCount*detectorWidth*detectorHeight), detectorWidth, detectorHeight}
	input.fill(source, func(int) float64 { return -detectorPadding * step }, step)
	return d.detector.run(input.values, 1, channelCount, detectorHeight, detectorWidth)
}

// findCandidates returns rough trunks, without a base.
func (g candidateGrid) findCandidates() []Trunk {
	candidates := removeDuplicates(g.findPeaks(), candidateWidthRatio)
	return candidates[:min(len(candidates), maxCandidateCount)]
}

func (g candidateGrid) getHiddenShares() []float64 {
	shares := make([]float64, gridWidth-2*gridPadding)
	for index := range shares {
		shares[index] = g.get(hiddenShareChannel, 0, gridPadding+index)
	}
	return shares
}

func (g candidateGrid) findPeaks() []Trunk {
	var peaks []Trunk
	for row := range gridHeight {
		for column := gridPadding; column < gridWidth-gridPadding; column++ {
			score, widthDeg := g.get(scoreChannel, row, column), g.get(widthChannel, row, column)
			if score >= minCandidateScore && widthDeg >= minCandidateWidthDeg && g.isPeak(row, column) {
				peaks = append(peaks, g.getTrunk(row, column))
			}
		}
	}
	return peaks
}

func (g candidateGrid) getTrunk(row, column int) Trunk {
	trunk := Trunk{
		AzimuthDeg:   (float64(column-gridPadding)+0.5)*cellSize/detectorColumnsPerDeg + g.get(azimuthOffsetChannel, row, column),
		ElevationDeg: toElevationDeg(float64(row)+0.5, gridHeight),
		WidthDeg:     min(g.get(widthChannel, row, column), maxCandidateWidthDeg),
		Lean:         g.get(leanChannel, row, column),
		Confidence:   g.get(scoreChannel, row, column),
	}
	for index := range SpeciesCount {
		trunk.SpeciesProbabilities[index] = g.get(firstSpeciesChannel+index, row, column)
	}
	return trunk
}

func (g candidateGrid) isPeak(row, column int) bool {
	for otherRow := max(row-1, 0); otherRow <= min(row+1, gridHeight-1); otherRow++ {
		for otherColumn := column - 1; otherColumn <= column+1; otherColumn++ {
			if g.get(scoreChannel, otherRow, otherColumn) > g.get(scoreChannel, row, column) {
				return false
			}
		}
	}
	return true
}

// toElevationDeg converts a row of an image whose height spans the panorama's.
func toElevationDeg(row float64, height int) float64 {
	return panorama.MaxElevationDeg * (1 - 2*row/float64(height))
}
