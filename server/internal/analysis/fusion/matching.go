package fusion

import (
	"cmp"
	"math"
	"slices"

	"hahlo/server/internal/analysis/detection"
	"hahlo/server/internal/analysis/numeric"
	"hahlo/server/internal/analysis/panorama"
)

const (
	// maxParallax is that of a 9 cm trunk filmed at arm's length.
	maxParallax  = 1.5
	parallaxStep = 0.02
	// maxMatchCost is a sum of squared standard deviations.
	maxMatchCost = 16
)

// estimateParallax returns how far a side view moves a trunk, in trunk widths. Parallax and width
// are both inversely proportional to distance, so one ratio serves a whole stand.
func estimateParallax(views Views) float64 {
	bestParallax, bestScore := 0.0, 0.0
	for parallax := 0.0; parallax <= maxParallax; parallax += parallaxStep {
		score := 0.0
		for _, view := range []panorama.View{panorama.LeftView, panorama.RightView} {
			for _, trunk := range views[view] {
				trunk = shiftTrunk(trunk, -view.GetSide()*parallax)
				for _, center := range views[panorama.CenterView] {
					if cost := getMatchCost(trunk, center, 0); cost < maxMatchCost {
						score += trunk.Confidence * center.Confidence * math.Exp(-cost/2)
					}
				}
			}
		}
		if score > bestScore {
			bestParallax, bestScore = parallax, score
		}
	}
	return bestParallax
}

func shiftTrunk(trunk detection.Trunk, widthCount float64) detection.Trunk {
	trunk.AzimuthDeg = numeric.WrapAzimuth(trunk.AzimuthDeg + widthCount*trunk.WidthDeg)
	return trunk
}

// getMatchCost measures how unlike two sightings are after the stand's parallax has been removed.
// The hand's sway and the tree's own diameter leave about half of it.
func getMatchCost(a, b detection.Trunk, parallax float64) float64 {
	widthDeg := (a.WidthDeg + b.WidthDeg) / 2
	cost := numeric.Square(a.MeasureOffset(b) / (0.1 + (0.1+0.5*parallax)*widthDeg))
	if cost > maxMatchCost {
		return cost
	}
	baseDeviationDeg := 0.5 + 2*math.Hypot(a.BaseDeviationDeg, b.BaseDeviationDeg)
	return cost + numeric.Square(math.Log(a.WidthDeg/b.WidthDeg)/0.15) + numeric.Square((a.BaseElevationDeg-b.BaseElevationDeg)/baseDeviationDeg)
}

// addView gives each of a view's trunks to the tree that it matches best, or to a new tree.
func addView(trees []tree, view panorama.View, trunks []detection.Trunk, parallax float64) []tree {
	type pair struct {
		treeIndex, trunkIndex int
		cost                  float64
	}
	trunks = numeric.Map(trunks, func(trunk detection.Trunk) detection.Trunk { return shiftTrunk(trunk, -view.GetSide()*parallax) })
	var pairs []pair
	for treeIndex, known := range numeric.Map(trees, tree.average) {
		for trunkIndex, trunk := range trunks {
			if cost := getMatchCost(trunk, known, parallax); cost < maxMatchCost {
				// A doubtful sighting must not take the partner of a confident one.
				pairs = append(pairs, pair{treeIndex, trunkIndex, cost - 2*math.Log(trunk.Confidence*known.Confidence)})
			}
		}
	}
	slices.SortStableFunc(pairs, func(a, b pair) int { return cmp.Compare(a.cost, b.cost) })
	isMatched := make([]bool, len(trunks))
	for _, pair := range pairs {
		if !isMatched[pair.trunkIndex] && trees[pair.treeIndex][view] == nil {
			trees[pair.treeIndex][view], isMatched[pair.trunkIndex] = &trunks[pair.trunkIndex], true
		}
	}
	for index := range trunks {
		if !isMatched[index] {
			var added tree
			added[view] = &trunks[index]
			trees = append(trees, added)
		}
	}
	return trees
}
