package fusion_test

import (
	"math"
	"slices"
	"testing"

	"hahlo/server/internal/analysis/detection"
	"hahlo/server/internal/analysis/fusion"
	"hahlo/server/internal/analysis/numeric"
	"hahlo/server/internal/analysis/panorama"
)

const standSize = 12

func newTrunk(view panorama.View, azimuthDeg, widthDeg, parallax float64) detection.Trunk {
	return detection.Trunk{
		AzimuthDeg: numeric.WrapAzimuth(azimuthDeg + view.GetSide()*parallax*widthDeg), WidthDeg: widthDeg, WidthDeviation: 0.03,
		BaseElevationDeg: -4 * widthDeg, BaseDeviationDeg: 0.3, Confidence: 0.9,
		SpeciesProbabilities: [detection.SpeciesCount]float64{0.9, 0.1},
	}
}

// buildViews shows every tree in every view. The widest, of 6°, is at north.
func buildViews(parallax float64) (views fusion.Views) {
	for view := range panorama.ViewCount {
		for index := range standSize {
			views[view] = append(views[view], newTrunk(view, 30*float64(index), 6-0.4*float64(index), parallax))
		}
	}
	return views
}

func TestATreeInEveryViewCountsOnce(t *testing.T) {
	for _, parallax := range []float64{0, 0.4, 1.2} {
		if count := len(fusion.MergeViews(buildViews(parallax))); count != standSize {
			t.Errorf("parallax %g: %d trees, expected %d", parallax, count, standSize)
		}
	}
}

func TestWidthIsTheMeanOfTheViews(t *testing.T) {
	views := buildViews(0.4)
	views[panorama.CenterView][0].WidthDeg = 6.3
	if widthDeg := fusion.MergeViews(views)[0].WidthDeg; math.Abs(widthDeg-6.1) > 0.01 {
		t.Errorf("width = %g°, expected 6.1°", widthDeg)
	}
}

func TestAnImpreciseViewBarelyChangesTheWidth(t *testing.T) {
	views := buildViews(0.4)
	views[panorama.CenterView][0].WidthDeg, views[panorama.CenterView][0].WidthDeviation = 6.6, 0.3
	if widthDeg := fusion.MergeViews(views)[0].WidthDeg; math.Abs(widthDeg-6) > 0.01 {
		t.Errorf("width = %g°, expected 6°", widthDeg)
	}
}

func TestTheStandDecidesOnlyDoubtfulSpecies(t *testing.T) {
	const pine, spruce = 0, 1
	views := buildViews(0.4)
	for view := range views {
		views[view][0].SpeciesProbabilities = [detection.SpeciesCount]float64{pine: 0.45, spruce: 0.55}
		views[view][1].SpeciesProbabilities = [detection.SpeciesCount]float64{pine: 0.1, spruce: 0.9}
	}
	trunks := fusion.MergeViews(views)
	if trunks[0].SpeciesProbabilities[pine] < 0.5 || trunks[1].SpeciesProbabilities[spruce] < 0.5 {
		t.Errorf("trunks = %+v", trunks[:2])
	}
}

func TestATreeInTheOpenThatOnlyOneViewShowsIsDoubtful(t *testing.T) {
	views := buildViews(0.4)
	views[panorama.LeftView] = append(views[panorama.LeftView], newTrunk(panorama.LeftView, 15, 1.5, 0.4))
	if confidence := fusion.MergeViews(views)[standSize].Confidence; math.Abs(confidence-0.3) > 0.01 {
		t.Errorf("confidence = %g, expected a third of 0.9", confidence)
	}
}

func TestATreeBehindANearTrunkIsFoundFromTheSide(t *testing.T) {
	views := buildViews(0.4)
	views[panorama.LeftView] = append(views[panorama.LeftView], newTrunk(panorama.LeftView, 2, 1.5, 0.4))
	trunks := fusion.MergeViews(views)
	if !slices.ContainsFunc(trunks, func(trunk detection.Trunk) bool { return math.Abs(trunk.AzimuthDeg-2) < 0.1 && trunk.Confidence > 0.35 }) {
		t.Errorf("no likely tree at 2° in %+v", trunks)
	}
}

func TestATreeKeepsItsOwnParallax(t *testing.T) {
	views := buildViews(0.4)
	views[panorama.RightView][0].AzimuthDeg += 0.5
	if trunk := fusion.MergeViews(views)[0]; !trunk.HasParallax || math.Abs(trunk.ParallaxDeg-5.3) > 0.01 {
		t.Errorf("parallax = %g°, expected 5.3°", trunk.ParallaxDeg)
	}
}

func TestATreeThatASideViewMissesHasNoParallax(t *testing.T) {
	views := buildViews(0.4)
	views[panorama.RightView] = views[panorama.RightView][1:]
	if trunk := fusion.MergeViews(views)[0]; trunk.HasParallax {
		t.Errorf("parallax = %g°", trunk.ParallaxDeg)
	}
}

// buildViewsWithInnerTrunk adds a doubtful trunk within the outline of the widest one.
func buildViewsWithInnerTrunk(baseElevationDeg float64) fusion.Views {
	views := buildViews(0)
	for view := range panorama.ViewCount {
		inner := newTrunk(view, 1, 2, 0)
		inner.BaseElevationDeg, inner.Confidence = baseElevationDeg, 0.6
		views[view] = append(views[view], inner)
	}
	return views
}

func TestAStripeOnATrunkIsDropped(t *testing.T) {
	if count := len(fusion.MergeViews(buildViewsWithInnerTrunk(-20))); count != standSize {
		t.Errorf("%d trees, expected %d", count, standSize)
	}
}

func TestAThinTreeInFrontOfATrunkIsKept(t *testing.T) {
	if count := len(fusion.MergeViews(buildViewsWithInnerTrunk(-30))); count != standSize+1 {
		t.Errorf("%d trees, expected %d", count, standSize+1)
	}
}
