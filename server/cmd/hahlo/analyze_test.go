package main

import (
	"bytes"
	"encoding/json"
	"image/jpeg"
	"io"
	"math"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"hahlo/server/internal/analysis/analysistest"
	"hahlo/server/internal/api"
)

func getSampleArgs(extraArgs ...string) []string {
	directory := analysistest.GetSampleDirectory()
	return append([]string{"--video", filepath.Join(directory, "video.mp4"), "--motion", filepath.Join(directory, "motion.json")}, extraArgs...)
}

func analyzeSample(t *testing.T, extraArgs ...string) (result api.StandResult) {
	t.Helper()
	var stdout bytes.Buffer
	if err := runAnalyze(t.Context(), getSampleArgs(extraArgs...), &stdout, io.Discard); err != nil {
		t.Fatal(err)
	}
	if err := json.Unmarshal(stdout.Bytes(), &result); err != nil {
		t.Fatal(err)
	}
	return result
}

func TestAnalyzeSample(t *testing.T) {
	panoramaPath, overlayPath := filepath.Join(t.TempDir(), "panorama.jpg"), filepath.Join(t.TempDir(), "overlay.jpg")
	result := analyzeSample(t, "--panorama", panoramaPath, "--overlay", overlayPath)
	northernBirch := analyzeSample(t, "--lat", " 67,5", "--species", "Birch")
	truth := analysistest.LoadSampleTruth(t)

	t.Run("basal area is within 15% of the truth", func(t *testing.T) {
		if math.Abs(result.BasalAreaM2Ha/truth.BasalAreaM2Ha-1) > 0.15 {
			t.Errorf("basal area = %g, expected %g", result.BasalAreaM2Ha, truth.BasalAreaM2Ha)
		}
	})
	t.Run("mean diameter is within 15% of the truth", func(t *testing.T) {
		if math.Abs(result.MeanDiameterCm/truth.MeanDiameterCm-1) > 0.15 {
			t.Errorf("mean diameter = %g, expected %g", result.MeanDiameterCm, truth.MeanDiameterCm)
		}
	})
	t.Run("the main species is pine", func(t *testing.T) {
		if result.Species[0].Species != api.SpeciesPine {
			t.Errorf("species = %+v", result.Species)
		}
	})
	t.Run("the same file gives the same trees", func(t *testing.T) {
		isSame := func(a, b api.Tree) bool {
			return a.AzimuthDeg == b.AzimuthDeg && a.AngularWidthDeg == b.AngularWidthDeg && a.DbhCm == b.DbhCm && a.SpeciesProbabilities == b.SpeciesProbabilities
		}
		if !slices.EqualFunc(result.Trees, northernBirch.Trees, isSame) {
			t.Errorf("trees = %+v, expected %+v", northernBirch.Trees, result.Trees)
		}
	})
	t.Run("--species reassigns the trees", func(t *testing.T) {
		if len(northernBirch.Species) != 1 || northernBirch.Species[0].Species != api.SpeciesBirch {
			t.Errorf("species = %+v", northernBirch.Species)
		}
	})
	t.Run("--lat with a decimal comma lowers northern heights", func(t *testing.T) {
		if northernBirch.MeanHeightM > 0.9*result.MeanHeightM {
			t.Errorf("mean height = %g, expected well under %g", northernBirch.MeanHeightM, result.MeanHeightM)
		}
	})
	t.Run("the panorama has square pixels over its extent", func(t *testing.T) {
		config, err := jpeg.DecodeConfig(bytes.NewReader(analysistest.ReadFile(t, panoramaPath)))
		if err != nil || 360*float64(config.Height)/float64(config.Width) != result.Panorama.TopElevationDeg-result.Panorama.BottomElevationDeg {
			t.Errorf("size = %d×%d, extent = %+v, error = %v", config.Width, config.Height, result.Panorama, err)
		}
	})
	t.Run("the overlay differs from the panorama", func(t *testing.T) {
		if bytes.Equal(analysistest.ReadFile(t, overlayPath), analysistest.ReadFile(t, panoramaPath)) {
			t.Error("the files are equal")
		}
	})
}

func TestAnalyzeNamesTheCauseOfAFailure(t *testing.T) {
	textPath := analysistest.CreateFile(t, "notes.txt", []byte("not a recording"))
	for expected, args := range map[string][]string{
		"--video and --motion are required": nil,
		`unexpected argument "extra"`:       getSampleArgs("extra"),
		"-90 to 90":                         getSampleArgs("--lat", "NaN"),
		"oak":                               getSampleArgs("--species", "pine,oak"),
		"must not overwrite":                getSampleArgs("--video", textPath, "--overlay", textPath),
		"missing.mp4":                       getSampleArgs("--video", "missing.mp4"),
		"video_unreadable":                  getSampleArgs("--video", textPath),
		"motion_invalid":                    getSampleArgs("--motion", textPath),
	} {
		var stdout bytes.Buffer
		if err := runAnalyze(t.Context(), args, &stdout, io.Discard); err == nil || !strings.Contains(err.Error(), expected) || stdout.Len() > 0 {
			t.Errorf("error = %v, expected %q; stdout = %q", err, expected, &stdout)
		}
	}
}
