package standresult

import (
	"hahlo/server/internal/api"
	"hahlo/server/internal/mensuration"
)

// ExtractObservations returns a result's trees without their derived figures.
func ExtractObservations(result api.StandResult) []api.TreeObservation {
	observations := make([]api.TreeObservation, len(result.Trees))
	for index, tree := range result.Trees {
		observations[index] = api.TreeObservation{
			ID:                   tree.ID,
			AzimuthDeg:           tree.AzimuthDeg,
			ElevationDeg:         tree.ElevationDeg,
			AngularWidthDeg:      tree.AngularWidthDeg,
			DistanceM:            tree.DistanceM,
			DbhCm:                tree.DbhCm,
			Species:              tree.Species,
			SpeciesProbabilities: tree.SpeciesProbabilities,
			TallyWeight:          tree.TallyWeight,
			IsSpeciesUserSet:     tree.IsSpeciesUserSet,
			IsUserAdded:          tree.IsUserAdded,
		}
	}
	return observations
}

func convertObservations(trees []api.TreeObservation) []mensuration.Observation {
	observations := make([]mensuration.Observation, len(trees))
	for index, tree := range trees {
		observations[index] = mensuration.Observation{
			ID:      tree.ID,
			DBHCm:   tree.DbhCm,
			Species: mensuration.Species(tree.Species),
			Probabilities: map[mensuration.Species]float64{
				mensuration.Pine:           tree.SpeciesProbabilities.Pine,
				mensuration.Spruce:         tree.SpeciesProbabilities.Spruce,
				mensuration.Birch:          tree.SpeciesProbabilities.Birch,
				mensuration.OtherBroadleaf: tree.SpeciesProbabilities.OtherBroadleaf,
			},
			TallyWeight:      tree.TallyWeight,
			IsSpeciesUserSet: tree.IsSpeciesUserSet != nil && *tree.IsSpeciesUserSet,
		}
	}
	return observations
}

func convertHeightInput(original api.StandResult, correction api.Correction) mensuration.HeightInput {
	input := mensuration.HeightInput{MeanHeightM: correction.MeanHeightM}
	if measured := correction.MeasuredTree; measured != nil {
		input.MeasuredTree = &mensuration.MeasuredTree{TreeID: measured.TreeID, HeightM: measured.HeightM}
	}
	if mensuration.HeightSource(original.HeightSource) == mensuration.HeightFromAnalysis {
		input.AnalysisScale = original.HeightScale
	}
	return input
}

func convertSpecies[To, From ~string](list []From) []To {
	converted := make([]To, len(list))
	for index, species := range list {
		converted[index] = To(species)
	}
	return converted
}

func convertVolumes(shares []api.SpeciesShare) []mensuration.ProductVolume {
	var volumes []mensuration.ProductVolume
	for _, share := range shares {
		species := mensuration.Species(share.Species)
		logs := mensuration.Product{Species: species, Assortment: mensuration.Log}
		pulpwood := mensuration.Product{Species: species, Assortment: mensuration.Pulp}
		volumes = append(volumes,
			mensuration.ProductVolume{Product: logs, VolumeM3: share.UnroundedLogM3Ha},
			mensuration.ProductVolume{Product: pulpwood, VolumeM3: share.UnroundedPulpM3Ha},
		)
	}
	return volumes
}

func convertPrices(prices []api.MarketPrice) map[mensuration.Product]float64 {
	pricesEurM3 := make(map[mensuration.Product]float64, len(prices))
	for _, price := range prices {
		product := mensuration.Product{
			Species:    mensuration.Species(price.Species),
			Assortment: mensuration.Assortment(price.Assortment),
		}
		pricesEurM3[product] = price.EurPerM3
	}
	return pricesEurM3
}
