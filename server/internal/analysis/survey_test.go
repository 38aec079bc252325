package analysis

import (
	"image"
	"math"
	"slices"
	"testing"

	"hahlo/server/internal/analysis/analysistest"
	"hahlo/server/internal/analysis/panorama"
	"hahlo/server/internal/api"
	"hahlo/server/internal/standresult"
)

// tallyAlteredSample tallies the sample recording after alter has changed its panoramas.
func tallyAlteredSample(t *testing.T, alter func(*image.RGBA) *image.RGBA) (standresult.Analysis, error) {
	t.Helper()
	sample := analysistest.LoadRecording(t, analysistest.GetSampleDirectory())
	stitched, err := stitchViews(t.Context(), sample.VideoPath, sample.Track)
	if err != nil {
		t.Fatal(err)
	}
	for view, source := range stitched.images {
		stitched.images[view] = alter(source)
	}
	found, err := openAnalyzer(t).surveyViews(t.Context(), stitched)
	if err != nil {
		t.Fatal(err)
	}
	return tallyTrunks(found, nil, levelViewpoint)
}

func TestASmearAsWideAsTheSlotKeepsTheBasalArea(t *testing.T) {
	tally, err := tallyAlteredSample(t, func(source *image.RGBA) *image.RGBA { return analysistest.SmearImage(source, 17) })
	basalAreaM2Ha := 0.0
	for _, tree := range tally.Trees {
		basalAreaM2Ha += tree.TallyWeight
	}
	if expected := analysistest.LoadSampleTruth(t).BasalAreaM2Ha; math.Abs(basalAreaM2Ha/expected-1) > 0.15 {
		t.Errorf("basal area = %g, expected %g; error = %v", basalAreaM2Ha, expected, err)
	}
}

func TestLyingTrunksAreNotAForest(t *testing.T) {
	_, err := tallyAlteredSample(t, func(source *image.RGBA) *image.RGBA {
		transposed := image.NewRGBA(source.Rect)
		for y := range panorama.Height {
			for x := range panorama.Width {
				row := x % panorama.Height
				transposed.SetRGBA(x, y, source.RGBAAt((x-row+y)%panorama.Width, row))
			}
		}
		return transposed
	})
	analysistest.ExpectCode(t, err, api.ErrorCodeNoTrees)
}

func TestSoftFramesAreUsableOnlyWithARemovableSmear(t *testing.T) {
	if err := checkBlur(slices.Repeat([]float64{0.9}, 36), true); err != nil {
		t.Errorf("error = %v", err)
	}
	analysistest.ExpectCode(t, checkBlur(make([]float64, 36), true), api.ErrorCodeTooBlurred)
}

func TestALongSmearInAQuarterOfTheCircleIsUnusable(t *testing.T) {
	smearsDeg := slices.Concat(make([]float64, 27), slices.Repeat([]float64{1.6}, 9))
	analysistest.ExpectCode(t, checkBlur(smearsDeg, false), api.ErrorCodeTooBlurred)
}
