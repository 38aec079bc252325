package mensuration

import (
	"math"
	"testing"

	"pgregory.net/rapid"
)

func TestBorderlineTreeCountsHalfAndUncountedTreeNothing(t *testing.T) {
	trees := []Observation{buildTree(1, Pine, 20), buildTree(2, Pine, 32), buildTree(3, Pine, 50)}
	trees[1].TallyWeight, trees[2].TallyWeight = 0.5, 0

	stand := mustComputeStand(t, Plot{Trees: trees})

	assertClose(t, "BasalAreaM2Ha", stand.BasalAreaM2Ha, 1.5, 0)
	assertClose(t, "MeanDiameterCm", stand.MeanDiameterCm, 24, 1e-9)
	assertClose(t, "TrunksPerHa", stand.TrunksPerHa, 31.831+6.217, 0.001)
}

func TestVolumeAndLogShareFollowTheSpecies(t *testing.T) {
	for species, expected := range map[Species]struct{ volumeM3Ha, logM3Ha float64 }{
		Pine: {20, 9}, Spruce: {20, 10}, Birch: {18, 5.4}, OtherBroadleaf: {18, 0},
	} {
		t.Run(string(species), func(t *testing.T) {
			trees := []Observation{buildTree(1, species, 22), buildTree(2, species, 30)}

			stratum := mustComputeStand(t, Plot{Trees: trees, Height: HeightInput{MeanHeightM: new(20.0)}}).Strata[0]

			assertClose(t, "VolumeM3Ha", stratum.VolumeM3Ha, expected.volumeM3Ha, 1e-9)
			assertClose(t, "LogM3Ha", stratum.LogM3Ha, expected.logM3Ha, 1e-9)
		})
	}
}

func TestLogThresholdAppliesToEachSpeciesOwnMeanDiameter(t *testing.T) {
	trees := []Observation{buildTree(1, Pine, 16.1), buildTree(2, Pine, 19.9), buildTree(3, Spruce, 17.9), buildTree(4, Birch, 40)}

	strata := mustComputeStand(t, Plot{Trees: trees}).Strata

	assertClose(t, "pine log share", strata[0].LogM3Ha/strata[0].VolumeM3Ha, 0.45, 1e-9)
	assertClose(t, "spruce LogM3Ha", strata[1].LogM3Ha, 0, 0)
}

func TestPlotWithoutCountedTreesGivesZeros(t *testing.T) {
	trees := []Observation{{ID: 1, Species: Pine, DBHCm: 20}}

	stand := mustComputeStand(t, Plot{Trees: trees, Height: HeightInput{MeanHeightM: new(20.0)}})

	if stand.Summary != (Summary{}) || len(stand.Strata) != 0 {
		t.Errorf("stand = %+v, expected zeros and no strata", stand)
	}
}

func TestInvalidTreeIsNamedInTheError(t *testing.T) {
	for expected, tree := range map[string]Observation{
		"repeated tree id 1":            buildTree(1, Pine, 20),
		"tree 2: dbhCm is 0":            buildTree(2, Pine, 0),
		"tree 2: dbhCm is 310":          buildTree(2, Pine, 310),
		"tree 2: dbhCm is NaN":          buildTree(2, Pine, math.NaN()),
		`tree 2: unknown species "oak"`: buildTree(2, "oak", 20),
		"tree 2: tallyWeight is 2":      {ID: 2, Species: Pine, DBHCm: 20, TallyWeight: 2},
	} {
		_, err := ComputeStand(Plot{Trees: []Observation{buildTree(1, Pine, 20), tree}})
		assertErrorContains(t, err, expected)
	}
}

func TestBasalAreaEqualsTrunksTimesCrossSection(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		stand := mustComputeStand(t, Plot{Trees: drawTrees(t)})

		sum := 0.0
		for _, tree := range stand.Trees {
			sum += tree.TrunksPerHa * math.Pi * (tree.DBHCm / 200) * (tree.DBHCm / 200)
		}
		assertClose(t, "BasalAreaM2Ha", stand.BasalAreaM2Ha, sum, 1e-9)
	})
}

func TestAssortmentsOfAllSpeciesSumToTheStandVolume(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		stand := mustComputeStand(t, Plot{Trees: drawTrees(t)})

		sum := 0.0
		for _, stratum := range stand.Strata {
			sum += stratum.LogM3Ha + stratum.PulpM3Ha
		}
		assertClose(t, "VolumeM3Ha", stand.VolumeM3Ha, sum, 1e-9)
	})
}
