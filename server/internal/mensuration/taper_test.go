package mensuration

import (
	"fmt"
	"testing"

	"pgregory.net/rapid"
)

// The expected values come from a separate program that summed 0.5 mm discs along each stem.
func TestAssortmentVolumesMatchDiscSummation(t *testing.T) {
	for _, test := range []struct {
		species                       Species
		dbhCm, heightM, logM3, pulpM3 float64
	}{
		{Pine, 9, 9, 0, 0.0272},
		{Pine, 16, 15, 0, 0.1445},
		{Pine, 19, 17, 0.1209, 0.1059},
		{Pine, 32, 25, 0.6915, 0.1802},
		{Spruce, 19, 17, 0.1303, 0.0988},
		{Spruce, 27, 22, 0.4969, 0.0836},
		{Birch, 19, 17, 0, 0.2214},
		{Birch, 24, 20, 0.1344, 0.2734},
		{OtherBroadleaf, 24, 20, 0, 0.4078},
	} {
		t.Run(fmt.Sprintf("%s %v cm", test.species, test.dbhCm), func(t *testing.T) {
			logM3, pulpM3 := computeAssortmentVolumes(test.species, test.dbhCm, test.heightM)

			assertClose(t, "logM3", logM3, test.logM3, 0.0001)
			assertClose(t, "pulpM3", pulpM3, test.pulpM3, 0.0001)
		})
	}
}

func TestStemUnderThePulpwoodDiameterHasNoMerchantableVolume(t *testing.T) {
	logM3, pulpM3 := computeAssortmentVolumes(Spruce, 5, 6)

	assertClose(t, "volume", logM3+pulpM3, 0, 0)
}

func TestTaperVolumePerHectareIncludesTheTallyWeight(t *testing.T) {
	trees := []Observation{{ID: 1, Species: Pine, DBHCm: 32, TallyWeight: 0.5}}

	tree := mustComputeStand(t, Plot{Trees: trees, Height: HeightInput{MeanHeightM: new(25.0)}}).Trees[0]

	assertClose(t, "TaperLogM3Ha", tree.TaperLogM3Ha, 6.217*0.6915, 0.001)
	assertClose(t, "TaperPulpM3Ha", tree.TaperPulpM3Ha, 6.217*0.1802, 0.001)
}

func TestAssortmentVolumesAreNeverNegative(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		meanHeightM := rapid.Float64Range(minHeightM, maxHeightM).Draw(t, "meanHeightM")

		for _, tree := range mustComputeStand(t, Plot{Trees: drawTrees(t), Height: HeightInput{MeanHeightM: &meanHeightM}}).Trees {
			if isValid := tree.TaperLogM3Ha >= 0 && tree.TaperPulpM3Ha >= 0; !isValid {
				t.Errorf("tree = %+v, expected non-negative volumes", tree)
			}
		}
	})
}
