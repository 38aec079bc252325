package panorama

import (
	"hahlo/server/internal/analysis/alignment"
	"hahlo/server/internal/analysis/numeric"
	"hahlo/server/internal/analysis/unusable"
	"hahlo/server/internal/api"
)

const (
	minBrightness = 0.07
	// Below dimBrightness, noise is the likely reason that frames do not match.
	dimBrightness = 0.18
	// Sharpness is the contrast across fineDistanceDeg divided by that across coarseDistanceDeg.
	fineDistanceDeg   = 0.24
	coarseDistanceDeg = 1.9
	// At minSharpness, blur has widened trunks enough to add a fifth to the basal area.
	minSharpness = 0.35
	// minContrast is in luma levels. A wall or a covered lens has less.
	minContrast     = 2
	maxUnalignedDeg = 60
)

// quality collects the signs of an unusable video.
type quality struct {
	brightnesses, contrasts, sharpnesses []float64
	// unalignedDeg is the part of the turn that only the compass measured.
	unalignedDeg float64
}

func (q *quality) addFrame(pyramid *alignment.Pyramid) {
	contrast := pyramid.MeasureContrast(coarseDistanceDeg * widthsPerDeg)
	q.brightnesses = append(q.brightnesses, pyramid.MeasureBrightness())
	q.contrasts = append(q.contrasts, contrast)
	q.sharpnesses = append(q.sharpnesses, pyramid.MeasureContrast(fineDistanceDeg*widthsPerDeg)/max(contrast, minContrast))
}

func (q *quality) isAlignmentLost() bool { return q.unalignedDeg > maxUnalignedDeg }

// check tests causes before their effects: a dark video is also featureless and hard to align.
func (q *quality) check() error {
	if len(q.brightnesses) == 0 {
		return unusable.Errorf(api.ErrorCodeMotionMismatch, "the video has no frames during the track's turn")
	}
	brightness, contrast, sharpness := numeric.Median(q.brightnesses), numeric.Median(q.contrasts), numeric.Median(q.sharpnesses)
	switch {
	case brightness < minBrightness, brightness < dimBrightness && q.isAlignmentLost():
		return unusable.Errorf(api.ErrorCodeTooDark, "the mean luma is %.0f%% of white", 100*brightness)
	case contrast < minContrast:
		return unusable.Errorf(api.ErrorCodeNoTrees, "the picture is featureless: contrast is %.1f luma levels", contrast)
	case sharpness < minSharpness:
		return unusable.Errorf(api.ErrorCodeTooBlurred, "sharpness is %.3f, expected at least %g", sharpness, minSharpness)
	case q.isAlignmentLost():
		return unusable.Errorf(api.ErrorCodeMotionMismatch, "neighbouring frames do not match over %.0f° of the turn", q.unalignedDeg)
	}
	return nil
}
