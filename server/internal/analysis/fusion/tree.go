package fusion

import (
	"math"

	"gonum.org/v1/gonum/stat"

	"hahlo/server/internal/analysis/detection"
	"hahlo/server/internal/analysis/numeric"
	"hahlo/server/internal/analysis/panorama"
)

// tree holds one tree's sighting in each view, moved to the centre view's azimuth, or nil.
type tree [panorama.ViewCount]*detection.Trunk

// average weights each measurement by its precision. The centre view gives the position, because
// its panorama is the one that users see.
func (t tree) average() detection.Trunk {
	var sightings []detection.Trunk
	var confidences, widthWeights, baseWeights []float64
	for _, sighting := range t {
		if sighting != nil {
			sightings = append(sightings, *sighting)
			confidences = append(confidences, sighting.Confidence)
			widthWeights = append(widthWeights, sighting.Confidence/numeric.Square(sighting.WidthDeviation))
			baseWeights = append(baseWeights, sighting.Confidence/numeric.Square(sighting.BaseDeviationDeg))
		}
	}
	getMean := func(weights []float64, getValue func(detection.Trunk) float64) float64 {
		return stat.Mean(numeric.Map(sightings, getValue), weights)
	}
	merged := sightings[0]
	merged.Confidence = stat.Mean(confidences, nil)
	merged.WidthDeg = getMean(widthWeights, func(trunk detection.Trunk) float64 { return trunk.WidthDeg })
	merged.BaseElevationDeg = getMean(baseWeights, func(trunk detection.Trunk) float64 { return trunk.BaseElevationDeg })
	for index := range merged.SpeciesProbabilities {
		merged.SpeciesProbabilities[index] = getMean(widthWeights, func(trunk detection.Trunk) float64 { return trunk.SpeciesProbabilities[index] })
	}
	// The views share most of their errors, so the result is only as certain as the best of them.
	for _, sighting := range sightings {
		merged.WidthDeviation = math.Min(merged.WidthDeviation, sighting.WidthDeviation)
		merged.BaseDeviationDeg = math.Min(merged.BaseDeviationDeg, sighting.BaseDeviationDeg)
		merged.BaseVisibility = math.Max(merged.BaseVisibility, sighting.BaseVisibility)
	}
	return merged
}

// measureParallaxDeg restores the stand's parallax, and returns the offset between the side views.
func (t tree) measureParallaxDeg(parallax float64) (parallaxDeg float64, ok bool) {
	left, right := t[panorama.LeftView], t[panorama.RightView]
	if left == nil || right == nil {
		return 0, false
	}
	return shiftTrunk(*right, parallax).MeasureOffset(shiftTrunk(*left, -parallax)), true
}
