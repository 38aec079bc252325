// Package deblur undoes the horizontal smear of a camera that turns during its exposure. In a dim
// forest the smear is nearly as wide as the relascope's slot, and would make thin trunks count.
package deblur

import (
	"cmp"
	"image"
	"slices"

	"gonum.org/v1/gonum/blas/blas32"

	"hahlo/server/internal/analysis/numeric"
	"hahlo/server/internal/analysis/panorama"
)

const (
	sectorWidth = 10 * panorama.PixelsPerDeg
	sectorCount = panorama.Width / sectorWidth

	// Smears are searched between these lengths in columns. A shorter one looks like a soft lens.
	minLag = 6
	maxLag = 40
	// minAnticorrelation is three times the strongest one in sharp renders and photographs.
	minAnticorrelation    = 0.06
	minSmearedSectorCount = sectorCount / 3

	// Rows are summed in bands, which averages out the encoder's noise. The margins may be empty.
	bandHeight   = 4
	marginHeight = 8 * panorama.PixelsPerDeg
)

// Smears holds the smear's length in degrees for each 10° sector from north, or 0 where none shows.
// It varies with the turning speed and the exposure.
type Smears [sectorCount]float64

// correlations holds a sector's products of curvatures, by the number of columns between them.
type correlations [maxLag + 2]float64

// MeasureSmears finds the smears of a panorama. A smear turns every edge into a ramp, whose ends curve
// in opposite directions, so the curvature correlates negatively with itself at the ramp's length.
func MeasureSmears(source *image.RGBA) (smears Smears) {
	var sectors [sectorCount]correlations
	for top := marginHeight; top < panorama.Height-marginHeight; top += bandHeight {
		signs := getCurvatureSigns(source, top)
		for index := range sectors {
			sector := signs[index*sectorWidth:]
			for lag := range sectors[index] {
				sectors[index][lag] += float64(blas32.Dot(toVector(sector[:sectorWidth]), toVector(sector[lag:][:sectorWidth])))
			}
		}
	}
	for index, sums := range sectors {
		for lag := range sums {
			sums[lag] += (sectors[numeric.WrapIndex(index-1, sectorCount)][lag] + sectors[numeric.WrapIndex(index+1, sectorCount)][lag]) / 2
		}
		smears[index] = sums.findMinimumLag() / panorama.PixelsPerDeg
	}
	smears.fillGaps()
	return smears
}

// fillGaps gives the shortest smear to the sectors that show none, if many others do. The exposure is
// much the same all round, so theirs is only a little under minLag, and still widens trunks.
func (s *Smears) fillGaps() {
	measuredDeg := slices.DeleteFunc(slices.Clone(s[:]), func(smearDeg float64) bool { return smearDeg == 0 })
	if len(measuredDeg) < minSmearedSectorCount {
		return
	}
	minSmearDeg := slices.Min(measuredDeg)
	for index := range s {
		s[index] = max(s[index], minSmearDeg)
	}
}

// getCurvatureSigns returns -1, 0 or 1 for each column of a band, and continues across north. Unlike
// the curvatures themselves, their signs are not dominated by a few edges against the sky.
func getCurvatureSigns(source *image.RGBA, top int) []float32 {
	const radius = 2
	greens := make([]int, panorama.Width+len(correlations{})+2*radius)
	for y := top; y < top+bandHeight; y++ {
		row := source.Pix[y*source.Stride:]
		for x := range greens {
			greens[x] += int(row[4*(x%panorama.Width)+1])
		}
	}
	signs := make([]float32, 0, len(greens))
	for x := radius; x+radius < len(greens); x++ {
		signs = append(signs, float32(cmp.Compare(greens[x-radius]+greens[x+radius], 2*greens[x])))
	}
	return signs
}

// findMinimumLag returns the lag of the deepest local minimum, to a fraction of a column, or 0 without one.
func (c *correlations) findMinimumLag() (minimumLag float64) {
	deepest := -minAnticorrelation * c[0]
	for lag := minLag; lag <= maxLag; lag++ {
		if before, value, after := c[lag-1], c[lag], c[lag+1]; value < deepest && value < before && value <= after {
			deepest, minimumLag = value, float64(lag)+(before-after)/(2*(before+after-2*value))
		}
	}
	return minimumLag
}

func toVector(values []float32) blas32.Vector {
	return blas32.Vector{N: len(values), Inc: 1, Data: values}
}
