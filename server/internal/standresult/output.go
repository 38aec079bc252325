package standresult

import (
	"math"

	"hahlo/server/internal/api"
	"hahlo/server/internal/mensuration"
)

// convertStand expects stand.Trees and analysis.Trees in the same order.
func convertStand(stand mensuration.Stand, analysis Analysis) api.StandResult {
	shares := make([]api.SpeciesShare, len(stand.Strata))
	for index, stratum := range stand.Strata {
		shares[index] = convertStratum(stratum, stand.BasalAreaM2Ha)
	}
	trees := make([]api.Tree, len(stand.Trees))
	for index, tree := range stand.Trees {
		trees[index] = convertTree(tree, analysis.Trees[index])
	}
	return api.StandResult{
		TrunksPerHa:    int(math.Round(stand.TrunksPerHa)),
		MeanDiameterCm: roundToDecimals(stand.MeanDiameterCm, 1),
		BasalAreaM2Ha:  stand.BasalAreaM2Ha,
		MeanHeightM:    roundToDecimals(stand.MeanHeightM, 1),
		HeightSource:   api.HeightSource(stand.HeightSource),
		HeightScale:    stand.HeightScale,
		VolumeM3Ha:     math.Round(stand.VolumeM3Ha),
		Species:        shares,
		ModelVersion:   analysis.ModelVersion,
		Warnings:       append([]api.ResultWarning{}, analysis.Warnings...),
		Panorama:       analysis.Panorama,
		Trees:          trees,
	}
}

func convertStratum(stratum mensuration.Stratum, standBasalAreaM2Ha float64) api.SpeciesShare {
	return api.SpeciesShare{
		Species:           api.Species(stratum.Species),
		ShareBasalPct:     roundToDecimals(100*stratum.BasalAreaM2Ha/standBasalAreaM2Ha, 1),
		MeanDiameterCm:    roundToDecimals(stratum.MeanDiameterCm, 1),
		VolumeM3Ha:        math.Round(stratum.VolumeM3Ha),
		LogM3Ha:           math.Round(stratum.LogM3Ha),
		PulpM3Ha:          math.Round(stratum.PulpM3Ha),
		UnroundedLogM3Ha:  stratum.LogM3Ha,
		UnroundedPulpM3Ha: stratum.PulpM3Ha,
	}
}

func convertTree(tree mensuration.Tree, observation api.TreeObservation) api.Tree {
	return api.Tree{
		ID:                   observation.ID,
		AzimuthDeg:           observation.AzimuthDeg,
		ElevationDeg:         observation.ElevationDeg,
		AngularWidthDeg:      observation.AngularWidthDeg,
		DistanceM:            observation.DistanceM,
		DbhCm:                observation.DbhCm,
		SpeciesProbabilities: observation.SpeciesProbabilities,
		TallyWeight:          observation.TallyWeight,
		IsSpeciesUserSet:     observation.IsSpeciesUserSet,
		IsUserAdded:          observation.IsUserAdded,
		Species:              api.Species(tree.Species),
		HeightM:              roundToDecimals(tree.HeightM, 1),
		TrunksPerHa:          roundToDecimals(tree.TrunksPerHa, 2),
		TaperLogM3Ha:         roundToDecimals(tree.TaperLogM3Ha, 4),
		TaperPulpM3Ha:        roundToDecimals(tree.TaperPulpM3Ha, 4),
	}
}

func roundToDecimals(value float64, decimalCount int) float64 {
	factor := math.Pow10(decimalCount)
	return math.Round(value*factor) / factor
}
