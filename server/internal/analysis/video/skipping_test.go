package video

import "testing"

func TestReferenceGapFollowsTheDecodingOrder(t *testing.T) {
	for name, test := range map[string]struct {
		timesS    []float64
		expectedS float64
	}{
		"no B-frames":     {[]float64{0, 1, 2, 3, 4}, 1},
		"B-frame pyramid": {[]float64{0, 4, 2, 1, 3, 8, 6, 5, 7}, 2},
		"plain B-frames":  {[]float64{0, 4, 1, 2, 3, 6, 5}, 4},
	} {
		if gapS := measureReferenceGapS(test.timesS); gapS != test.expectedS {
			t.Errorf("%s: gap = %g s, expected %g s", name, gapS, test.expectedS)
		}
	}
}
