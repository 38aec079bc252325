// Package standresult builds the API's StandResult with the mensuration formulas. The command, the
// worker and recalculations share it, and all rounding happens here.
package standresult

import (
	"cmp"
	"slices"

	"hahlo/server/internal/api"
	"hahlo/server/internal/mensuration"
)

// Analysis is what the analysis finds in a recording.
type Analysis struct {
	// Trees need unique IDs and may be in any order.
	Trees []api.TreeObservation
	// HeightScale is the estimated factor on the height curve, or 0 without an estimate.
	HeightScale  float64
	ModelVersion string
	Warnings     []api.ResultWarning
	Panorama     api.PanoramaExtent
}

// Build returns the unpriced result of an analysis. latitudeDeg may be nil. Diameters are clamped
// to the range that a later correction accepts.
func Build(analysis Analysis, latitudeDeg *float64) (api.StandResult, error) {
	analysis.Trees = sortByAzimuth(analysis.Trees)
	for index, tree := range analysis.Trees {
		analysis.Trees[index].DbhCm = min(max(tree.DbhCm, mensuration.MinDBHCm), mensuration.MaxDBHCm)
	}
	return computeResult(analysis, mensuration.Plot{
		Trees:       convertObservations(analysis.Trees),
		LatitudeDeg: latitudeDeg,
		Height:      mensuration.HeightInput{AnalysisScale: analysis.HeightScale},
	})
}

// Correct returns the unpriced result of applying a correction to the analysis's original result.
// Every error describes an invalid correction.
func Correct(original api.StandResult, correction api.Correction, latitudeDeg *float64) (api.StandResult, error) {
	analysis := Analysis{
		Trees:        sortByAzimuth(correction.Trees),
		ModelVersion: original.ModelVersion,
		Warnings:     original.Warnings,
		Panorama:     original.Panorama,
	}
	plot := mensuration.Plot{
		Trees:       convertObservations(analysis.Trees),
		LatitudeDeg: latitudeDeg,
		Height:      convertHeightInput(original, correction),
	}
	var err error
	if correction.ConfirmedSpecies != nil {
		present := convertSpecies[mensuration.Species](*correction.ConfirmedSpecies)
		if plot.Trees, err = mensuration.ReassignSpecies(plot.Trees, present); err != nil {
			return api.StandResult{}, err
		}
	}
	result, err := computeResult(analysis, plot)
	result.MeasurementID = original.MeasurementID
	return result, err
}

// ConfirmSpecies is Correct with only the species present, most common first, as the correction.
func ConfirmSpecies(original api.StandResult, present []mensuration.Species, latitudeDeg *float64) (api.StandResult, error) {
	confirmedSpecies := convertSpecies[api.Species](present)
	correction := api.Correction{Trees: ExtractObservations(original), ConfirmedSpecies: &confirmedSpecies}
	return Correct(original, correction, latitudeDeg)
}

// ApplyPrices sets the value and price date from the prices of all standing sales. Both are null
// when an assortment of the result has no price.
func ApplyPrices(result api.StandResult, priceSet api.PriceSet) api.StandResult {
	result.ValueEurHa, result.PriceDate = nil, nil
	if valueEurHa, isPriced := mensuration.ComputeValueEur(convertVolumes(result.Species), convertPrices(priceSet.Prices)); isPriced {
		result.ValueEurHa = new(10 * roundToDecimals(valueEurHa/10, 0))
		result.PriceDate = &priceSet.Date
	}
	return result
}

func computeResult(analysis Analysis, plot mensuration.Plot) (api.StandResult, error) {
	stand, err := mensuration.ComputeStand(plot)
	if err != nil {
		return api.StandResult{}, err
	}
	return convertStand(stand, analysis), nil
}

func sortByAzimuth(trees []api.TreeObservation) []api.TreeObservation {
	return slices.SortedStableFunc(slices.Values(trees), func(a, b api.TreeObservation) int {
		return cmp.Compare(a.AzimuthDeg, b.AzimuthDeg)
	})
}
