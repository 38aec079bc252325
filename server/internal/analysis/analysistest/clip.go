package analysistest

import (
	"fmt"
	"slices"
	"strconv"
	"sync"
	"testing"

	"hahlo/server/internal/analysis/motion"
	"hahlo/server/internal/analysis/numeric"
)

// A clip is small enough to analyse under the race detector.
const (
	clipWidth  = 270
	clipHeight = 480
	// FrameRate is the number of a clip's shots in a second.
	FrameRate = 8
)

// Shot is one frame with the sensors' reading at that moment.
type Shot struct {
	motion.Sample
	// IsPaused leaves the reading out of the track.
	IsPaused bool

	pixels []byte
}

// Clip is a recording as a slice, so that tests can cut, repeat and reverse parts of it.
type Clip []Shot

var sampleClip struct {
	sync.Once
	shots Clip
}

// LoadSampleClip returns a copy of the sample recording, a clockwise turn of over 360°.
func LoadSampleClip(tb testing.TB) Clip {
	tb.Helper()
	sampleClip.Do(func() {
		sample := LoadRecording(tb, GetSampleDirectory())
		turn := motion.NewTurn(sample.Track)
		path := CreateVideo(tb, "clip.yuv", "-i", sample.VideoPath,
			"-vf", fmt.Sprintf("fps=%d,scale=%d:%d,format=yuv420p", FrameRate, clipWidth, clipHeight))
		for pixels := range slices.Chunk(ReadFile(tb, path), clipWidth*clipHeight*3/2) {
			timeS := float64(len(sampleClip.shots)) / FrameRate
			sampleClip.shots = append(sampleClip.shots, Shot{Sample: turn.Interpolate(timeS), pixels: pixels})
		}
	})
	return slices.Clone(sampleClip.shots)
}

// FindIndex returns the index of the first shot that is angleDeg into the turn.
func (c Clip) FindIndex(angleDeg float64) int {
	return slices.IndexFunc(c, func(shot Shot) bool { return shot.HeadingDeg-c[0].HeadingDeg >= angleDeg })
}

// Reverse returns a copy that plays backwards.
func (c Clip) Reverse() Clip {
	reversed := slices.Clone(c)
	slices.Reverse(reversed)
	return reversed
}

// Encode returns the clip as a recording. args are ffmpeg's output options.
func (c Clip) Encode(tb testing.TB, args ...string) Recording {
	tb.Helper()
	track := LoadRecording(tb, GetSampleDirectory()).Track
	track.Samples = nil
	var pixels []byte
	for index, shot := range c {
		pixels = append(pixels, shot.pixels...)
		if !shot.IsPaused {
			shot.TimeS, shot.HeadingDeg = float64(index)/FrameRate, numeric.WrapAzimuth(shot.HeadingDeg)
			track.Samples = append(track.Samples, shot.Sample)
		}
	}
	input := []string{
		"-video_size", fmt.Sprintf("%dx%d", clipWidth, clipHeight), "-framerate", strconv.Itoa(FrameRate),
		"-i", CreateFile(tb, "clip.yuv", pixels), "-preset", "ultrafast",
	}
	return Recording{VideoPath: CreateVideo(tb, "video.mp4", slices.Concat(input, args)...), Track: track}
}
