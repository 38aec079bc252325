// Package stereo measures the parallax between the views all over the panorama.
package stereo

import (
	"image"
	"math"
	"slices"

	"hahlo/server/internal/analysis/alignment"
	"hahlo/server/internal/analysis/numeric"
	"hahlo/server/internal/analysis/panorama"
)

const (
	// DetailRadiusDeg is half the side of a detail.
	DetailRadiusDeg = 0.75
	// Details are tracked at half of the panorama's resolution.
	pixelsPerDeg = panorama.PixelsPerDeg / 2
	// paddingDeg repeats at each end, across north.
	paddingDeg    = 12
	columnStepDeg = 3
	rowStepDeg    = 2
	// Beyond maxElevationDeg, the uneven edges of the views would be taken for details.
	maxElevationDeg = 28
	rowCount        = 2*maxElevationDeg/rowStepDeg + 1
	// Each sector is searched by itself, from left to right.
	sectorDeg = 90
)

// Detail is a small patch that all views show. Its direction is that in the centre view.
type Detail struct {
	AzimuthDeg, ElevationDeg float64
	// ParallaxDeg is its azimuth in the right view less that in the left one.
	ParallaxDeg float64
	// SideRiseDeg is its mean elevation in the side views less that in the centre one.
	SideRiseDeg float64
}

type pyramids [panorama.ViewCount]*alignment.Pyramid

// offsets holds a detail's offset from the centre view to the left and the right one, in pixels.
type offsets [2]alignment.Point

// MatchDetails tracks a grid of details from the centre view to the side views.
func MatchDetails(images [panorama.ViewCount]*image.RGBA) []Detail {
	var views pyramids
	numeric.RunParallel(len(views), func(view int) { views[view] = buildPyramid(images[view]) })
	sectors := make([][]Detail, 360/sectorDeg)
	numeric.RunParallel(len(sectors), func(index int) { sectors[index] = views.matchSector(index * sectorDeg) })
	return slices.Concat(sectors...)
}

func buildPyramid(source *image.RGBA) *alignment.Pyramid {
	return alignment.BuildPyramid((360+2*paddingDeg)*pixelsPerDeg, panorama.Height/2, func(x, y int) float32 {
		column := numeric.WrapIndex(2*x-paddingDeg*panorama.PixelsPerDeg, panorama.Width)
		green := source.Pix[source.PixOffset(column, 2*y)+1:]
		return float32(int(green[0])+int(green[4])+int(green[source.Stride])+int(green[source.Stride+4])) / 4
	})
}

// matchSector looks for each detail where its upper neighbour, its left neighbour or the distant
// background has moved.
func (p pyramids) matchSector(startDeg int) []Detail {
	var details []Detail
	var leftNeighbours [rowCount]offsets
	for azimuthDeg := startDeg; azimuthDeg < startDeg+sectorDeg; azimuthDeg += columnStepDeg {
		var upperNeighbour offsets
		for row := range rowCount {
			elevationDeg := maxElevationDeg - row*rowStepDeg
			center := image.Pt(azimuthDeg+paddingDeg, panorama.MaxElevationDeg-elevationDeg).Mul(pixelsPerDeg)
			for _, initial := range []offsets{upperNeighbour, leftNeighbours[row], {}} {
				if found, ok := p.trackDetail(center, initial); ok {
					upperNeighbour, leftNeighbours[row] = found, found
					details = append(details, Detail{
						AzimuthDeg:   float64(azimuthDeg),
						ElevationDeg: float64(elevationDeg),
						ParallaxDeg:  (found[1].X - found[0].X) / pixelsPerDeg,
						SideRiseDeg:  -(found[0].Y + found[1].Y) / 2 / pixelsPerDeg,
					})
					break
				}
			}
		}
	}
	return details
}

func (p pyramids) trackDetail(center image.Point, initial offsets) (found offsets, ok bool) {
	for index, view := range []panorama.View{panorama.LeftView, panorama.RightView} {
		start := image.Pt(int(math.Round(initial[index].X)), int(math.Round(initial[index].Y)))
		if found[index], ok = alignment.TrackDetail(p[panorama.CenterView], p[view], center, start); !ok {
			break
		}
	}
	return found, ok
}
