package fusion

import "hahlo/server/internal/analysis/panorama"

// HiddenShares holds the share of tally trees that each view would hide, at the same evenly spaced azimuths.
type HiddenShares [panorama.ViewCount][]float64

// MergeHiddenShares returns the share of the whole circle's tally trees that every view would hide.
func MergeHiddenShares(views HiddenShares) float64 {
	sum := 0.0
	for index, center := range views[panorama.CenterView] {
		sum += min(views[panorama.LeftView][index], center, views[panorama.RightView][index])
	}
	return sum / float64(len(views[panorama.CenterView]))
}
