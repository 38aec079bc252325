package panorama

import (
	"image"
	"slices"
	"testing"

	"gonum.org/v1/gonum/stat"

	"hahlo/server/internal/analysis/analysistest"
	"hahlo/server/internal/analysis/motion"
	"hahlo/server/internal/api"
)

func readSweep(t *testing.T, clip analysistest.Clip, args ...string) *Sweep {
	t.Helper()
	recording := clip.Encode(t, args...)
	sweep, err := ReadSweep(t.Context(), recording.VideoPath, motion.NewTurn(recording.Track))
	if err != nil {
		t.Fatal(err)
	}
	return sweep
}

// getHorizonProfile returns the brightness of each column around the horizon.
func getHorizonProfile(source *image.RGBA) []float64 {
	profile := make([]float64, Width)
	for x := range profile {
		for y := Height/2 - PixelsPerDeg; y < Height/2+PixelsPerDeg; y++ {
			profile[x] += float64(source.RGBAAt(x, y).G)
		}
	}
	return profile
}

// correlateWorstSector compares 30° sectors, at the shift of up to 2° that suits all of them best.
func correlateWorstSector(actual, expected []float64) float64 {
	const sectorWidth, maxShift = 30 * PixelsPerDeg, 2 * PixelsPerDeg
	repeated, best := slices.Repeat(actual, 3), -1.0
	for shift := -maxShift; shift <= maxShift; shift++ {
		worst := 1.0
		for left := 0; left < Width; left += sectorWidth {
			worst = min(worst, stat.Correlation(repeated[Width+shift+left:][:sectorWidth], expected[left:][:sectorWidth], nil))
		}
		best = max(best, worst)
	}
	return best
}

func TestEveryWayOfTurningGivesTheSamePanorama(t *testing.T) {
	clip := analysistest.LoadSampleClip(t)
	expected := getHorizonProfile(readSweep(t, clip).Render(CenterView))
	middle, earlier := clip.FindIndex(180), clip.FindIndex(140)
	pause := slices.Clone(clip[:2*analysistest.FrameRate])
	for index := range pause {
		pause[index].IsPaused = true
	}
	for name, test := range map[string]struct {
		clip   analysistest.Clip
		filter string
	}{
		"counterclockwise":        {clip.Reverse(), "null"},
		"340°":                    {clip[:clip.FindIndex(340)+1], "null"},
		"a turn back":             {slices.Concat(clip[:middle], clip[earlier:middle].Reverse(), clip[earlier:]), "null"},
		"a pause, pointing aside": {slices.Concat(clip[:middle], pause, clip[middle+1:]), "null"},
		"changing exposure":       {clip, "eq=gamma='1+0.25*sin(t/2)':eval=frame"},
		"a static lower third":    {clip, "split[a][b];[b]trim=end_frame=1,crop=iw:130:0:150[c];[a][c]overlay=y=290"},
		"noisy dusk":              {clip, "lutyuv=y=16+(val-16)*0.45,noise=c0s=5:c0f=t"},
	} {
		t.Run(name, func(t *testing.T) {
			actual := getHorizonProfile(readSweep(t, test.clip, "-vf", test.filter).Render(CenterView))
			if correlation := correlateWorstSector(actual, expected); !(correlation > 0.8) {
				t.Errorf("correlation = %.2f", correlation)
			}
		})
	}
}

func TestALongerVideoOfTheSameTurnKeepsNoMoreFrames(t *testing.T) {
	clip := analysistest.LoadSampleClip(t)
	middle := clip.FindIndex(180)
	longer := slices.Concat(clip[:middle], slices.Repeat(clip[middle:middle+1], 40), clip[middle:])
	if actual, expected := len(readSweep(t, longer).keyframes), len(readSweep(t, clip).keyframes); actual > expected {
		t.Errorf("keyframe count = %d, expected at most %d", actual, expected)
	}
}

func TestUnusableVideosGetTheirCodes(t *testing.T) {
	clip := analysistest.LoadSampleClip(t)
	for name, test := range map[string]struct {
		clip     analysistest.Clip
		filter   string
		expected api.ErrorCode
	}{
		"dark":                   {clip, "lutyuv=y=16+(val-16)/12", api.ErrorCodeTooDark},
		"out of focus":           {clip, "gblur=sigma=4", api.ErrorCodeTooBlurred},
		"blank wall":             {clip, "lutyuv=y=150", api.ErrorCodeNoTrees},
		"frozen picture":         {clip, "trim=end_frame=1,tpad=stop=100:stop_mode=clone", api.ErrorCodeMotionMismatch},
		"opposite direction":     {clip, "hflip", api.ErrorCodeMotionMismatch},
		"half a turn":            {clip[:clip.FindIndex(180)], "null", api.ErrorCodeTurnIncomplete},
		"gap wider than a frame": {clip[:clip.FindIndex(312)+1], "null", api.ErrorCodeTurnIncomplete},
		"video ends early":       {clip, "trim=duration=8", api.ErrorCodeTurnIncomplete},
	} {
		t.Run(name, func(t *testing.T) {
			recording := test.clip.Encode(t, "-vf", test.filter)
			_, err := ReadSweep(t.Context(), recording.VideoPath, motion.NewTurn(recording.Track))
			analysistest.ExpectCode(t, err, test.expected)
		})
	}
}
