package analysis

import (
	"hahlo/server/internal/analysis/detection"
	"hahlo/server/internal/analysis/ranging"
	"hahlo/server/internal/api"
)

const (
	steepSlopeDeg         = 11
	maxScaleDeviation     = 0.105
	maxHiddenBaseShare    = 0.25
	maxBlockedShare       = 0.09
	fewTreesBasalAreaM2Ha = 8
)

// listWarnings returns the reasons for which a tally is less certain than usual.
func listWarnings(trunks []detection.Trunk, estimate ranging.Estimate) (warnings []api.ResultWarning) {
	var basalAreaM2Ha, hiddenBaseM2Ha, blockedDeg float64
	for _, trunk := range trunks {
		basalAreaM2Ha += getTallyWeight(trunk.WidthDeg)
		hiddenBaseM2Ha += getTallyWeight(trunk.WidthDeg) * (1 - trunk.BaseVisibility)
		// Over this range of azimuths, the trunk wholly hides a tree that just counts.
		blockedDeg += max(trunk.WidthDeg-criticalAngleDeg, 0)
	}
	hasFewTrees := basalAreaM2Ha < fewTreesBasalAreaM2Ha
	// A few trees leave the scale uncertain on any ground.
	if estimate.SlopeDeg > steepSlopeDeg || estimate.ScaleDeviation > maxScaleDeviation && !hasFewTrees {
		warnings = append(warnings, api.ResultWarningSteepGround)
	}
	if hiddenBaseM2Ha > maxHiddenBaseShare*basalAreaM2Ha {
		warnings = append(warnings, api.ResultWarningHiddenBases)
	}
	if blockedDeg > maxBlockedShare*360 {
		warnings = append(warnings, api.ResultWarningBlockedView)
	}
	if hasFewTrees {
		warnings = append(warnings, api.ResultWarningFewTrees)
	}
	return warnings
}
