package analysis

import (
	"context"
	"image"

	"golang.org/x/sync/errgroup"

	"hahlo/server/internal/analysis/deblur"
	"hahlo/server/internal/analysis/detection"
	"hahlo/server/internal/analysis/fusion"
	"hahlo/server/internal/analysis/numeric"
	"hahlo/server/internal/analysis/orientation"
	"hahlo/server/internal/analysis/panorama"
	"hahlo/server/internal/analysis/unusable"
	"hahlo/server/internal/api"
)

// maxSmearDeg may be exceeded in a tenth of the circle. The networks are trained on shorter smears.
const maxSmearDeg = 1.3

// views holds a turn's three panoramas.
type views struct {
	images   [panorama.ViewCount]*image.RGBA
	solution orientation.Solution
	// isSoft says that the frames are too blurred to measure, unless the cause is a smear.
	isSoft bool
}

// survey is what the networks find in the views.
type survey struct {
	trunks []detection.Trunk
	// hiddenShare estimates the share of the tally trees that no view shows.
	hiddenShare float64
	// smearDeg is the median over the circle.
	smearDeg float64
}

func (a *Analyzer) surveyViews(ctx context.Context, stitched views) (survey, error) {
	var smears [panorama.ViewCount]deblur.Smears
	numeric.RunParallel(len(smears), func(view int) { smears[view] = deblur.MeasureSmears(stitched.images[view]) })
	centerSmearsDeg := smears[panorama.CenterView][:]
	if err := checkBlur(centerSmearsDeg, stitched.isSoft); err != nil {
		return survey{}, err
	}

	var trunks fusion.Views
	var hiddenShares fusion.HiddenShares
	var group errgroup.Group
	for view, source := range stitched.images {
		group.Go(func() (err error) {
			trunks[view], hiddenShares[view], err = a.detector.FindTrunks(ctx, smears[view].Remove(source))
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return survey{}, err
	}
	return survey{fusion.MergeViews(trunks), fusion.MergeHiddenShares(hiddenShares), numeric.Median(centerSmearsDeg)}, nil
}

func checkBlur(smearsDeg []float64, isSoft bool) error {
	if longDeg := numeric.Quantile(smearsDeg, 0.9); longDeg > maxSmearDeg {
		return unusable.Errorf(api.ErrorCodeTooBlurred, "the motion blur is %.1f°, expected at most %g°", longDeg, maxSmearDeg)
	}
	if isSoft && numeric.Median(smearsDeg) == 0 {
		return unusable.Errorf(api.ErrorCodeTooBlurred, "the picture is soft, and shows no motion blur that could be removed")
	}
	return nil
}
