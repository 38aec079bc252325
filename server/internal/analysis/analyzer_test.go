package analysis

import (
	"math"
	"os"
	"testing"

	"hahlo/server/internal/analysis/analysistest"
	"hahlo/server/internal/api"
)

func openAnalyzer(t *testing.T) *Analyzer {
	t.Helper()
	analyzer, err := NewAnalyzer(os.Getenv("ONNXRUNTIME_LIBRARY_PATH"))
	if err != nil {
		t.Fatal(err)
	}
	t.Cleanup(func() {
		if err := analyzer.Close(); err != nil {
			t.Error(err)
		}
	})
	return analyzer
}

func TestABiasedTiltSensorKeepsTheMeanDiameter(t *testing.T) {
	sample := analysistest.LoadRecording(t, analysistest.GetSampleDirectory())
	for index := range sample.Track.Samples {
		sample.Track.Samples[index].TiltDeg += 2.5
	}
	result, err := openAnalyzer(t).Analyze(t.Context(), sample.VideoPath, sample.Track, func(api.AnalysisStep) {})
	if err != nil {
		t.Fatal(err)
	}
	var sumCm, weightSum float64
	for _, tree := range result.Trees {
		sumCm, weightSum = sumCm+tree.TallyWeight*tree.DbhCm, weightSum+tree.TallyWeight
	}
	if expectedCm := analysistest.LoadSampleTruth(t).MeanDiameterCm; math.Abs(sumCm/weightSum/expectedCm-1) > 0.08 {
		t.Errorf("mean diameter = %.1f cm, expected %g cm", sumCm/weightSum, expectedCm)
	}
}
