package panorama

import (
	"image"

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
	// A smear leaves the vertical sharpness, so a lower one means a dirty lens or poor focus.
	minVerticalSharpness = 0.32
	// At softSharpness across, blur that is not removed adds a fifth to the basal area.
	softSharpness = 0.35
	// minContrast is in luma levels. A wall or a covered lens has less.
	minContrast     = 2
	maxUnalignedDeg = 60
)

// quality collects the signs of an unusable video.
type quality struct {
	brightnesses, contrasts, sharpnesses, verticalSharpnesses []float64
	// unalignedDeg is the part of the turn that only the compass measured.
	unalignedDeg float64
}

func (q *quality) addFrame(pyramid *alignment.Pyramid) {
	contrast, sharpness := measureDetail(pyramid, image.Pt(1, 0))
	_, verticalSharpness := measureDetail(pyramid, image.Pt(0, 1))
	q.brightnesses = append(q.brightnesses, pyramid.MeasureBrightness())
	q.contrasts = append(q.contrasts, contrast)
	q.sharpnesses = append(q.sharpnesses, sharpness)
	q.verticalSharpnesses = append(q.verticalSharpnesses, verticalSharpness)
}

func measureDetail(pyramid *alignment.Pyramid, axis image.Point) (contrast, sharpness float64) {
	contrast = pyramid.MeasureContrast(coarseDistanceDeg*widthsPerDeg, axis)
	return contrast, pyramid.MeasureContrast(fineDistanceDeg*widthsPerDeg, axis) / max(contrast, minContrast)
}

func (q *quality) isAlignmentLost() bool { return q.unalignedDeg > maxUnalignedDeg }

func (q *quality) isSoft() bool { return numeric.Median(q.sharpnesses) < softSharpness }

// check tests causes before their effects: a dark video is also featureless and hard to align.
func (q *quality) check() error {
	if len(q.brightnesses) == 0 {
		return unusable.Errorf(api.ErrorCodeMotionMismatch, "the video has no frames during the track's turn")
	}
	brightness, contrast, verticalSharpness := numeric.Median(q.brightnesses), numeric.Median(q.contrasts), numeric.Median(q.verticalSharpnesses)
	switch {
	case brightness < minBrightness, brightness < dimBrightness && q.isAlignmentLost():
		return unusable.Errorf(api.ErrorCodeTooDark, "the mean luma is %.0f%% of white", 100*brightness)
	case contrast < minContrast:
		return unusable.Errorf(api.ErrorCodeNoTrees, "the picture is featureless: contrast is %.1f luma levels", contrast)
	case verticalSharpness < minVerticalSharpness:
		return unusable.Errorf(api.ErrorCodeTooBlurred, "vertical sharpness is %.3f, expected at least %g", verticalSharpness, minVerticalSharpness)
	case q.isSoft() && q.isAlignmentLost():
		return unusable.Errorf(api.ErrorCodeTooBlurred, "soft frames do not match over %.0f° of the turn", q.unalignedDeg)
	case q.isAlignmentLost():
		return unusable.Errorf(api.ErrorCodeMotionMismatch, "neighbouring frames do not match over %.0f° of the turn", q.unalignedDeg)
	}
	return nil
}
