package mensuration

import (
	"testing"

	"pgregory.net/rapid"
)

func TestHeightCurveFollowsSpeciesAndLatitude(t *testing.T) {
	trees := []Observation{buildTree(1, Pine, 25), buildTree(2, Spruce, 25), buildTree(3, Birch, 25)}
	for name, test := range map[string]struct {
		latitudeDeg      *float64
		expectedHeightsM [3]float64
	}{
		"no position":         {nil, [3]float64{18.74, 20.25, 20.56}},
		"south of the range":  {new(55.0), [3]float64{19.80, 21.69, 22.82}},
		"middle of the range": {new(64.25), [3]float64{17.87, 19.08, 18.79}},
		"north of the range":  {new(70.0), [3]float64{15.48, 15.97, 14.36}},
	} {
		t.Run(name, func(t *testing.T) {
			for index, tree := range mustComputeStand(t, Plot{Trees: trees, LatitudeDeg: test.latitudeDeg}).Trees {
				assertClose(t, string(tree.Species), tree.HeightM, test.expectedHeightsM[index], 0.01)
			}
		})
	}
}

func TestTypedMeanHeightBecomesTheStandMean(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		meanHeightM := rapid.Float64Range(minHeightM, maxHeightM).Draw(t, "meanHeightM")

		stand := mustComputeStand(t, Plot{Trees: drawTrees(t), Height: HeightInput{MeanHeightM: &meanHeightM}})

		assertClose(t, "MeanHeightM", stand.MeanHeightM, meanHeightM, 1e-9)
	})
}

func TestMeasuredTreeScalesEveryTree(t *testing.T) {
	trees := []Observation{buildTree(1, Spruce, 25), buildTree(2, Pine, 25)}

	stand := mustComputeStand(t, Plot{Trees: trees, Height: HeightInput{MeasuredTree: &MeasuredTree{TreeID: 2, HeightM: 22}}})

	assertClose(t, "measured pine", stand.Trees[1].HeightM, 22, 1e-9)
	assertClose(t, "spruce", stand.Trees[0].HeightM, 1.3+18.947*20.7/17.437, 0.01)
}

func TestHeightSourcePrecedence(t *testing.T) {
	for expected, input := range map[HeightSource]HeightInput{
		HeightFromUser:     {MeanHeightM: new(20.0), AnalysisScale: 1.1},
		HeightFromAnalysis: {AnalysisScale: 1.1},
		HeightFromCurve:    {},
	} {
		stand := mustComputeStand(t, Plot{Trees: []Observation{buildTree(1, Pine, 25)}, Height: input})
		if stand.HeightSource != expected {
			t.Errorf("HeightSource = %q, expected %q", stand.HeightSource, expected)
		}
	}
}

func TestInvalidHeightIsNamedInTheError(t *testing.T) {
	trees := []Observation{buildTree(1, Pine, 40), buildTree(2, Pine, 5)}
	for expected, input := range map[string]HeightInput{
		"meanHeightM is 215":        {MeanHeightM: new(215.0)},
		"are both set":              {MeanHeightM: new(20.0), MeasuredTree: &MeasuredTree{TreeID: 1, HeightM: 20}},
		"treeId 9 matches no tree":  {MeasuredTree: &MeasuredTree{TreeID: 9, HeightM: 20}},
		"measuredTree.heightM is 1": {MeasuredTree: &MeasuredTree{TreeID: 1, HeightM: 1}},
		"gives a mean height of":    {MeasuredTree: &MeasuredTree{TreeID: 2, HeightM: 30}},
		"heightScale is -1":         {AnalysisScale: -1},
	} {
		_, err := ComputeStand(Plot{Trees: trees, Height: input})
		assertErrorContains(t, err, expected)
	}
}
