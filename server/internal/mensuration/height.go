package mensuration

import (
	"fmt"
	"math"
	"slices"
)

const (
	breastHeightM = 1.3
	// The range of heights that a user can state.
	minHeightM = 2
	maxHeightM = 50
	// referenceTemperatureSum, in degree days, also applies to a plot without a position.
	referenceTemperatureSum = 1200
)

// HeightSource says what the height curve was scaled to.
type HeightSource string

// The height sources, in order of precedence.
const (
	HeightFromUser     HeightSource = "user"
	HeightFromAnalysis HeightSource = "analysis"
	HeightFromCurve    HeightSource = "curve"
)

// HeightInput is what is known about a plot's heights. The zero value selects the unscaled curve.
type HeightInput struct {
	// MeanHeightM and MeasuredTree come from the user and exclude each other.
	MeanHeightM  *float64
	MeasuredTree *MeasuredTree
	// AnalysisScale is the analysis's estimate of Stand.HeightScale, or 0.
	AnalysisScale float64
}

// MeasuredTree is the measured height of one of the plot's trees.
type MeasuredTree struct {
	TreeID  int
	HeightM float64
}

// heightCurve is Näslund's curve with a climate term: h = 1.3 + (d / (a + b·d))^m · (T / 1200)^k.
type heightCurve struct{ a, b, m, k float64 }

// estimateTemperatureSum interpolates from 1,400 degree days at 60° N to 700 at 68.5° N.
func estimateTemperatureSum(latitudeDeg *float64) float64 {
	if latitudeDeg == nil {
		return referenceTemperatureSum
	}
	northwardFraction := min(max((*latitudeDeg-60)/8.5, 0), 1)
	return 1400 - 700*northwardFraction
}

// estimateUpperLengthM returns the unscaled curve's stem length above breast height.
func (plot Plot) estimateUpperLengthM(tree Observation) float64 {
	curve := speciesModels[tree.Species].height
	climateFactor := math.Pow(estimateTemperatureSum(plot.LatitudeDeg)/referenceTemperatureSum, curve.k)
	return math.Pow(tree.DBHCm/(curve.a+curve.b*tree.DBHCm), curve.m) * climateFactor
}

// estimateMeanUpperLengthM weights by basal area. It returns 0 when no tree is counted.
func (plot Plot) estimateMeanUpperLengthM() float64 {
	var length weightedMean
	for _, tree := range plot.Trees {
		length.add(plot.estimateUpperLengthM(tree), tree.TallyWeight)
	}
	return length.value()
}

func (plot Plot) fitHeightScale() (float64, HeightSource, error) {
	switch input := plot.Height; {
	case input.MeanHeightM != nil && input.MeasuredTree != nil:
		return 0, "", fmt.Errorf("meanHeightM %v and measuredTree are both set, expected one", *input.MeanHeightM)
	case input.MeanHeightM != nil:
		scale, err := plot.fitScaleToMean(*input.MeanHeightM)
		return scale, HeightFromUser, err
	case input.MeasuredTree != nil:
		scale, err := plot.fitScaleToTree(*input.MeasuredTree)
		return scale, HeightFromUser, err
	case input.AnalysisScale != 0:
		return input.AnalysisScale, HeightFromAnalysis, validateRange("heightScale", input.AnalysisScale, 0.25, 4)
	default:
		return 1, HeightFromCurve, nil
	}
}

func (plot Plot) fitScaleToMean(meanHeightM float64) (float64, error) {
	if err := validateRange("meanHeightM", meanHeightM, minHeightM, maxHeightM); err != nil {
		return 0, err
	}
	meanUpperLengthM := plot.estimateMeanUpperLengthM()
	if meanUpperLengthM == 0 {
		return 1, nil
	}
	return (meanHeightM - breastHeightM) / meanUpperLengthM, nil
}

func (plot Plot) fitScaleToTree(measured MeasuredTree) (float64, error) {
	if err := validateRange("measuredTree.heightM", measured.HeightM, minHeightM, maxHeightM); err != nil {
		return 0, err
	}
	index := slices.IndexFunc(plot.Trees, func(tree Observation) bool { return tree.ID == measured.TreeID })
	if index < 0 {
		return 0, fmt.Errorf("measuredTree.treeId %d matches no tree", measured.TreeID)
	}
	scale := (measured.HeightM - breastHeightM) / plot.estimateUpperLengthM(plot.Trees[index])
	if meanHeightM := breastHeightM + scale*plot.estimateMeanUpperLengthM(); math.Round(meanHeightM) > maxHeightM {
		return 0, fmt.Errorf("measuredTree.heightM %v gives a mean height of %.0f m, expected at most %d",
			measured.HeightM, meanHeightM, maxHeightM)
	}
	return scale, nil
}
