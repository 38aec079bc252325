// Package mensuration derives stand figures from a relascope tally with a basal area factor of 1.
// Every function is pure, and no result is rounded.
package mensuration

import (
	"cmp"
	"slices"
)

// minLogMeanDiameterCm is 18 cm, less a tolerance for the floating-point error of a mean.
const minLogMeanDiameterCm = 18 - 1e-9

// Plot is the tally of one full turn.
type Plot struct {
	Trees []Observation
	// LatitudeDeg selects the climate of the height curve. It may be nil.
	LatitudeDeg *float64
	Height      HeightInput
}

// Tree is an observation with its derived figures. Those per hectare include the tally weight.
type Tree struct {
	Observation
	HeightM       float64
	TrunksPerHa   float64
	TaperLogM3Ha  float64
	TaperPulpM3Ha float64
}

// Summary describes a set of trees. Means are weighted by basal area.
type Summary struct {
	BasalAreaM2Ha  float64
	TrunksPerHa    float64
	MeanDiameterCm float64
	MeanHeightM    float64
	VolumeM3Ha     float64
}

// Stratum is the part of a stand that one species forms. Its volume is split by a fixed log share.
type Stratum struct {
	Summary
	Species  Species
	LogM3Ha  float64
	PulpM3Ha float64
}

// Stand is the result of one plot.
type Stand struct {
	Summary
	HeightSource HeightSource
	// HeightScale multiplies the curve's stem length above breast height.
	HeightScale float64
	// Strata holds the species with counted trees, largest basal area first.
	Strata []Stratum
	// Trees is in the order of Plot.Trees.
	Trees []Tree
}

// ComputeStand applies the formulas to a plot. The error names the first invalid input.
func ComputeStand(plot Plot) (Stand, error) {
	if err := validateObservations(plot.Trees); err != nil {
		return Stand{}, err
	}
	heightScale, heightSource, err := plot.fitHeightScale()
	if err != nil {
		return Stand{}, err
	}
	trees := make([]Tree, len(plot.Trees))
	for index, observation := range plot.Trees {
		trees[index] = computeTree(observation, breastHeightM+heightScale*plot.estimateUpperLengthM(observation))
	}
	return Stand{
		Summary:      summarizeTrees(trees),
		HeightSource: heightSource,
		HeightScale:  heightScale,
		Strata:       computeStrata(trees),
		Trees:        trees,
	}, nil
}

func computeTree(observation Observation, heightM float64) Tree {
	trunksPerHa := observation.TallyWeight / computeCircleAreaM2(observation.DBHCm)
	logM3, pulpM3 := computeAssortmentVolumes(observation.Species, observation.DBHCm, heightM)
	return Tree{
		Observation:   observation,
		HeightM:       heightM,
		TrunksPerHa:   trunksPerHa,
		TaperLogM3Ha:  logM3 * trunksPerHa,
		TaperPulpM3Ha: pulpM3 * trunksPerHa,
	}
}

func summarizeTrees(trees []Tree) Summary {
	var summary Summary
	var diameter, height weightedMean
	for _, tree := range trees {
		summary.BasalAreaM2Ha += tree.TallyWeight
		summary.TrunksPerHa += tree.TrunksPerHa
		// The sum over a species is G·H·f, because H is weighted by basal area.
		summary.VolumeM3Ha += tree.TallyWeight * tree.HeightM * speciesModels[tree.Species].formFactor
		diameter.add(tree.DBHCm, tree.TallyWeight)
		height.add(tree.HeightM, tree.TallyWeight)
	}
	summary.MeanDiameterCm, summary.MeanHeightM = diameter.value(), height.value()
	return summary
}

func computeStrata(trees []Tree) []Stratum {
	treesBySpecies := map[Species][]Tree{}
	for _, tree := range trees {
		treesBySpecies[tree.Species] = append(treesBySpecies[tree.Species], tree)
	}
	var strata []Stratum
	for _, species := range allSpecies {
		stratum := Stratum{Summary: summarizeTrees(treesBySpecies[species]), Species: species}
		if stratum.BasalAreaM2Ha == 0 {
			continue
		}
		if stratum.MeanDiameterCm >= minLogMeanDiameterCm {
			stratum.LogM3Ha = stratum.VolumeM3Ha * speciesModels[species].fixedLogShare
		}
		stratum.PulpM3Ha = stratum.VolumeM3Ha - stratum.LogM3Ha
		strata = append(strata, stratum)
	}
	slices.SortStableFunc(strata, func(a, b Stratum) int { return cmp.Compare(b.BasalAreaM2Ha, a.BasalAreaM2Ha) })
	return strata
}
