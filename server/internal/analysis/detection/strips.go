package detection

import (
	"image"
	"math"

	"gonum.org/v1/gonum/floats"

	"hahlo/server/internal/analysis/numeric"
	"hahlo/server/internal/analysis/panorama"
)

// A strip follows a candidate's centre line through the panorama's whole height.
const (
	stripWidth           = 64
	stripHeight          = 384
	stripColumnsPerTrunk = 16
	stripRowsPerDeg      = stripHeight / (2 * panorama.MaxElevationDeg)
	stripValueCount      = channelCount * stripWidth * stripHeight
)

// detectorScoreExponent is small because the measurer, which has seen the detector's errors, judges better.
const detectorScoreExponent = 0.3

// The fields of the measurer's output. Positions and sizes are in strip pixels.
const (
	treeProbabilityField = iota
	centerField
	widthField
	widthDeviationField
	baseRowField
	baseDeviationField
	breastHeightRowField
	baseVisibilityField
	firstSpeciesField
	fieldCount = firstSpeciesField + SpeciesCount
)

// measureCandidates runs the measurer on one batch.
func (d *Detector) measureCandidates(source *image.RGBA, candidates []Trunk) ([]Trunk, error) {
	strips := make([]float32, len(candidates)*stripValueCount)
	for index, candidate := range candidates {
		cutStrip(strips[index*stripValueCount:][:stripValueCount], source, candidate)
	}
	fields, err := d.measurer.run(strips, int64(len(candidates)), channelCount, stripHeight, stripWidth)
	if err != nil {
		return nil, err
	}
	trunks := make([]Trunk, len(candidates))
	for index, candidate := range candidates {
		trunks[index] = refineCandidate(candidate, fields[index*fieldCount:])
	}
	return trunks, nil
}

func cutStrip(values []float32, source *image.RGBA, candidate Trunk) {
	step := candidate.WidthDeg * panorama.PixelsPerDeg / stripColumnsPerTrunk
	tensorImage{values, stripWidth, stripHeight}.fill(source, func(y int) float64 {
		return candidate.GetAzimuthAt(toElevationDeg(float64(y)+0.5, stripHeight))*panorama.PixelsPerDeg - stripWidth/2*step
	}, step)
}

func refineCandidate(candidate Trunk, fields []float32) Trunk {
	get := func(field int) float64 { return float64(fields[field]) }
	columnDeg := candidate.WidthDeg / stripColumnsPerTrunk
	elevationDeg := toElevationDeg(get(breastHeightRowField), stripHeight)
	trunk := Trunk{
		AzimuthDeg:       numeric.WrapAzimuth(candidate.GetAzimuthAt(elevationDeg) + (get(centerField)-stripWidth/2)*columnDeg),
		ElevationDeg:     elevationDeg,
		WidthDeg:         get(widthField) * columnDeg,
		WidthDeviation:   get(widthDeviationField),
		Lean:             candidate.Lean,
		BaseElevationDeg: toElevationDeg(get(baseRowField), stripHeight),
		BaseDeviationDeg: get(baseDeviationField) / stripRowsPerDeg,
		BaseVisibility:   get(baseVisibilityField),
		Confidence:       math.Pow(candidate.Confidence, detectorScoreExponent) * get(treeProbabilityField),
	}
	// The detector sees the crown and the measurer the bark. The floor keeps the sum above zero.
	for index, probability := range candidate.SpeciesProbabilities {
		trunk.SpeciesProbabilities[index] = max(math.Sqrt(probability*get(firstSpeciesField+index)), 1e-6)
	}
	floats.Scale(1/floats.Sum(trunk.SpeciesProbabilities[:]), trunk.SpeciesProbabilities[:])
	return trunk
}
