package fusion_test

import (
	"testing"

	"hahlo/server/internal/analysis/fusion"
)

func TestATreeIsHiddenOnlyWhereEveryViewHidesIt(t *testing.T) {
	if share := fusion.MergeHiddenShares(fusion.HiddenShares{{0, 1, 1, 0}, {1, 1, 0, 0}, {0, 1, 1, 1}}); share != 0.25 {
		t.Errorf("share = %g, expected 0.25", share)
	}
}
