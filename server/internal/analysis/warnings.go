package analysis

import (
	"gonum.org/v1/gonum/floats"

	"hahlo/server/internal/analysis/detection"
	"hahlo/server/internal/analysis/numeric"
	"hahlo/server/internal/analysis/ranging"
	"hahlo/server/internal/api"
)

const (
	steepSlopeDeg         = 11
	maxScaleDeviation     = 0.105
	maxHiddenBaseShare    = 0.25
	maxHiddenShare        = 0.08
	longSmearDeg          = 0.6
	fewTreesBasalAreaM2Ha = 8
)

// listWarnings returns the reasons for which a tally is less certain than usual.
func listWarnings(found survey, weights []float64, estimate ranging.Estimate) (warnings []api.ResultWarning) {
	basalAreaM2Ha := floats.Sum(weights)
	hiddenBaseM2Ha := floats.Dot(weights, numeric.Map(found.trunks, func(trunk detection.Trunk) float64 { return 1 - trunk.BaseVisibility }))
	hasFewTrees := basalAreaM2Ha < fewTreesBasalAreaM2Ha
	// A few trees leave the scale uncertain on any ground.
	if estimate.SlopeDeg > steepSlopeDeg || estimate.ScaleDeviation > maxScaleDeviation && !hasFewTrees {
		warnings = append(warnings, api.ResultWarningSteepGround)
	}
	if hiddenBaseM2Ha > maxHiddenBaseShare*basalAreaM2Ha {
		warnings = append(warnings, api.ResultWarningHiddenBases)
	}
	if found.hiddenShare > maxHiddenShare {
		warnings = append(warnings, api.ResultWarningBlockedView)
	}
	if found.smearDeg > longSmearDeg {
		warnings = append(warnings, api.ResultWarningMotionBlur)
	}
	if hasFewTrees {
		warnings = append(warnings, api.ResultWarningFewTrees)
	}
	return warnings
}
