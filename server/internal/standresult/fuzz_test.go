package standresult

import (
	"encoding/json"
	"math"
	"testing"

	"hahlo/server/internal/api"
)

// FuzzCorrect varies the numbers of a recalculation that the API's schema does not bound.
func FuzzCorrect(f *testing.F) {
	f.Add(30.0, 1.0, 1.1, 62.0, false)
	f.Add(5.0, 0.5, 0.0, -90.0, true)
	f.Add(30.0, 0.0, 1e308, 70.0, false)
	f.Add(30.0, 1.0, 1e-300, 70.0, false)
	f.Fuzz(func(t *testing.T, dbhCm, tallyWeight, heightScale, latitudeDeg float64, isTreeMeasured bool) {
		original := mustBuild(t, buildAnalysis())
		original.HeightSource, original.HeightScale = api.HeightSourceAnalysis, heightScale
		correction := api.Correction{Trees: ExtractObservations(original)}
		correction.Trees[0].DbhCm, correction.Trees[0].TallyWeight = dbhCm, tallyWeight
		if isTreeMeasured {
			correction.MeasuredTree = &api.MeasuredTree{TreeID: correction.Trees[0].ID, HeightM: 20}
		}

		result, err := Correct(original, correction, &latitudeDeg)
		if err != nil {
			return
		}

		if _, err := json.Marshal(result); err != nil {
			t.Fatalf("the result is not finite: %v", err)
		}
		if result.BasalAreaM2Ha != 2+tallyWeight {
			t.Errorf("BasalAreaM2Ha is %g, expected %g", result.BasalAreaM2Ha, 2+tallyWeight)
		}
		pine := result.Species[0]
		if min(pine.LogM3Ha, pine.PulpM3Ha) < 0 || math.Abs(pine.UnroundedLogM3Ha+pine.UnroundedPulpM3Ha-result.VolumeM3Ha) > 0.501 {
			t.Errorf("the assortments %+v do not add up to %g m³/ha", pine, result.VolumeM3Ha)
		}
		if tree := result.Trees[0]; min(tree.HeightM, tree.TaperLogM3Ha, tree.TaperPulpM3Ha) < 0 {
			t.Errorf("the tree has a negative figure: %+v", tree)
		}
	})
}
