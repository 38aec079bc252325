// Package analysistest gives tests the sample recordings and altered copies of them.
package analysistest

import (
	"encoding/json"
	"errors"
	"os"
	"os/exec"
	"path/filepath"
	"runtime"
	"slices"
	"testing"

	"hahlo/server/internal/analysis/motion"
	"hahlo/server/internal/analysis/unusable"
	"hahlo/server/internal/api"
)

// Recording is the input of one analysis.
type Recording struct {
	VideoPath string
	Track     motion.Track
}

// Truth holds the exact figures of a rendered stand.
type Truth struct {
	BasalAreaM2Ha  float64 `json:"basalAreaM2Ha"`
	MeanDiameterCm float64 `json:"meanDiameterCm"`
}

// GetSampleDirectory returns the directory of the pine stand's recording.
func GetSampleDirectory() string {
	_, sourcePath, _, _ := runtime.Caller(0)
	return filepath.Join(filepath.Dir(sourcePath), "../../../../mobile/dev/recordings/pine")
}

// LoadRecording reads a directory that holds video.mp4 and motion.json.
func LoadRecording(tb testing.TB, directory string) Recording {
	tb.Helper()
	return Recording{filepath.Join(directory, "video.mp4"), readJSON[motion.Track](tb, filepath.Join(directory, "motion.json"))}
}

// LoadSampleTruth reads the sample recording's true figures.
func LoadSampleTruth(tb testing.TB) Truth {
	tb.Helper()
	return readJSON[Truth](tb, filepath.Join(GetSampleDirectory(), "truth.json"))
}

func readJSON[T any](tb testing.TB, path string) (value T) {
	tb.Helper()
	if err := json.Unmarshal(ReadFile(tb, path), &value); err != nil {
		tb.Fatal(err)
	}
	return value
}

// CreateVideo runs ffmpeg with args and returns the path of its output, a temporary file called name.
func CreateVideo(tb testing.TB, name string, args ...string) string {
	tb.Helper()
	path := filepath.Join(tb.TempDir(), name)
	//nolint:gosec // Tests choose the arguments.
	command := exec.CommandContext(tb.Context(), "ffmpeg", slices.Concat([]string{"-v", "error"}, args, []string{path})...)
	if output, err := command.CombinedOutput(); err != nil {
		tb.Fatalf("ffmpeg %v: %v: %s", args, err, output)
	}
	return path
}

// CreateFile writes data to a temporary file and returns its path.
func CreateFile(tb testing.TB, name string, data []byte) string {
	tb.Helper()
	path := filepath.Join(tb.TempDir(), name)
	if err := os.WriteFile(path, data, 0o600); err != nil {
		tb.Fatal(err)
	}
	return path
}

// ReadFile returns the contents of the file at path.
func ReadFile(tb testing.TB, path string) []byte {
	tb.Helper()
	data, err := os.ReadFile(filepath.Clean(path))
	if err != nil {
		tb.Fatal(err)
	}
	return data
}

// ExpectCode fails the test unless err is an *unusable.Error with the expected code.
func ExpectCode(tb testing.TB, err error, expected api.ErrorCode) {
	tb.Helper()
	if unusableError, ok := errors.AsType[*unusable.Error](err); !ok || unusableError.Code != expected {
		tb.Fatalf("error = %v, expected code %s", err, expected)
	}
}
