package video_test

import (
	"bytes"
	"context"
	"encoding/binary"
	"errors"
	"io"
	"math"
	"slices"
	"strings"
	"testing"

	"hahlo/server/internal/analysis/analysistest"
	"hahlo/server/internal/analysis/unusable"
	"hahlo/server/internal/analysis/video"
	"hahlo/server/internal/api"
)

// markedSource is upright, and black with a white top left quarter.
const markedSource = "color=black:size=240x320:rate=24:duration=1,drawbox=w=120:h=160:color=white:thickness=fill"

func createVideo(t *testing.T, name, source, args string) string {
	return analysistest.CreateVideo(t, name, slices.Concat([]string{"-f", "lavfi", "-i", source}, strings.Fields(args), []string{"-preset", "ultrafast"})...)
}

// tagRotation writes the track's display matrix itself, because ffmpeg's option for it differs
// between versions.
func tagRotation(t *testing.T, path string, clockwiseDeg float64) string {
	const matrixOffset = 44
	data := analysistest.ReadFile(t, path)
	sine, cosine := math.Sincos(clockwiseDeg * math.Pi / 180)
	for index, value := range []float64{cosine, sine, 0, -sine, cosine} {
		entry := data[bytes.LastIndex(data, []byte("tkhd"))+matrixOffset+4*index:]
		if _, err := binary.Encode(entry, binary.BigEndian, int32(math.Round(value))<<16); err != nil {
			t.Fatal(err)
		}
	}
	return analysistest.CreateFile(t, "tagged.mp4", data)
}

func decodeAll(ctx context.Context, path string, minFrameRate float64) ([]*video.Frame, error) {
	file, err := video.Probe(ctx, path)
	if err != nil {
		return nil, err
	}
	decoder, err := file.NewDecoder(ctx, minFrameRate)
	if err != nil {
		return nil, err
	}
	defer decoder.Close()
	var frames []*video.Frame
	for {
		frame := video.NewFrame(decoder.Width, decoder.Height)
		if err := decoder.ReadFrame(frame); errors.Is(err, io.EOF) {
			return frames, nil
		} else if err != nil {
			return nil, err
		}
		frames = append(frames, frame)
	}
}

func TestPhoneFormatsDecodeUpright(t *testing.T) {
	for name, test := range map[string]struct {
		fileName, args string
		rotationDeg    float64
	}{
		"portrait":              {"a.mp4", "", 0},
		"tagged 90°":            {"a.mp4", "-vf transpose=cclock", 90},
		"tagged 180°":           {"a.mp4", "-vf hflip,vflip", 180},
		"tagged 270°":           {"a.mp4", "-vf transpose=clock", 270},
		"landscape with no tag": {"a.mp4", "-vf transpose=cclock", 0},
		"full range":            {"a.mp4", "-pix_fmt yuvj420p", 0},
		"MOV with audio":        {"a.mov", "-f lavfi -i sine=duration=1", 0},
		"10-bit HEVC":           {"a.mov", "-c:v libx265 -pix_fmt yuv420p10le -tag:v hvc1", 0},
		"4K":                    {"a.mp4", "-vf transpose=cclock,scale=3840:2160 -frames:v 2", 90},
	} {
		t.Run(name, func(t *testing.T) {
			frames, err := decodeAll(t.Context(), tagRotation(t, createVideo(t, test.fileName, markedSource, test.args), test.rotationDeg), 24)
			if err != nil {
				t.Fatal(err)
			}
			frame := frames[0]
			if frame.Width > min(frame.Height, 1080) {
				t.Errorf("size = %d×%d", frame.Width, frame.Height)
			}
			for quarter, expected := range []float64{video.WhiteLuma, video.BlackLuma, video.BlackLuma, video.BlackLuma} {
				x, y := (1+quarter%2*2)*frame.Width/4, (1+quarter/2*2)*frame.Height/4
				if luma := float64(frame.Y[x*frame.Height+y]); math.Abs(luma-expected) > 3 {
					t.Errorf("luma of quarter %d = %g, expected %g", quarter, luma, expected)
				}
			}
		})
	}
}

func TestSkippedAndUnevenFramesKeepTheirTimes(t *testing.T) {
	const lumaPerS = 100
	source := "color=size=240x320:rate=60:duration=1,select='lt(n,30)+not(mod(n,3))',geq=lum='50+100*T':cb=128:cr=128"
	frames, err := decodeAll(t.Context(), createVideo(t, "a.mp4", source, "-fps_mode vfr -bf 2"), 20)
	if err != nil || len(frames) != 20 {
		t.Fatalf("%d frames, expected every second one of 40; error = %v", len(frames), err)
	}
	for _, frame := range frames {
		if expectedS := (float64(frame.Y[0]) - 50) / lumaPerS; math.Abs(frame.TimeS-expectedS) > 0.02 {
			t.Errorf("time = %.3f s, expected %.3f s", frame.TimeS, expectedS)
		}
	}
}

func TestSkippingAtMostDoublesAStep(t *testing.T) {
	const expectedStepS = 2.0 / 30
	for _, options := range []string{"bframes=0", "bframes=2:b-pyramid=none", "bframes=3:b-pyramid=normal", "bframes=7:b-pyramid=none"} {
		path := createVideo(t, "a.mp4", "testsrc2=size=240x320:rate=30:duration=2", "-pix_fmt yuv420p -x264-params "+options)
		frames, err := decodeAll(t.Context(), path, 14)
		if err != nil || len(frames) < 20 || len(frames) > 30 {
			t.Fatalf("%s: %d frames of 60; error = %v", options, len(frames), err)
		}
		for index, frame := range frames[1:] {
			if stepS := frame.TimeS - frames[index].TimeS; stepS > 2*expectedStepS {
				t.Errorf("%s: step = %.3f s", options, stepS)
			}
		}
	}
}

func TestUnusableFilesGetTheirCodes(t *testing.T) {
	const pattern = "testsrc2=size=240x320:duration=2"
	alter := func(args string, change func([]byte) []byte) string {
		return analysistest.CreateFile(t, "a.mp4", change(analysistest.ReadFile(t, createVideo(t, "a.mp4", pattern, args))))
	}
	truncate := func(data []byte) []byte { return data[:len(data)/2] }
	erase := func(data []byte) []byte { clear(data[len(data)/4 : len(data)/2]); return data }
	for name, test := range map[string]struct {
		path     string
		expected api.ErrorCode
	}{
		"empty":                     {analysistest.CreateFile(t, "a.mp4", nil), api.ErrorCodeVideoUnreadable},
		"truncated before an index": {alter("", truncate), api.ErrorCodeVideoUnreadable},
		"truncated after an index":  {alter("-movflags faststart", truncate), api.ErrorCodeVideoUnreadable},
		"corrupted":                 {alter("", erase), api.ErrorCodeVideoUnreadable},
		"audio only":                {createVideo(t, "a.mp4", "sine=duration=1", ""), api.ErrorCodeVideoUnreadable},
		"another container":         {createVideo(t, "a.mp4", pattern, "-f matroska"), api.ErrorCodeVideoUnreadable},
		"another codec":             {createVideo(t, "a.mp4", pattern, "-c:v mpeg4"), api.ErrorCodeVideoUnreadable},
		"over 120 s":                {createVideo(t, "a.mp4", "color=size=240x320:rate=1:duration=125", ""), api.ErrorCodeVideoTooLong},
		"over 4K":                   {createVideo(t, "a.mp4", "color=size=4320x2432", "-frames:v 2"), api.ErrorCodeResolutionUnsupported},
		"tiny":                      {createVideo(t, "a.mp4", "color=size=90x160", "-frames:v 2"), api.ErrorCodeResolutionUnsupported},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := decodeAll(t.Context(), test.path, 24)
			analysistest.ExpectCode(t, err, test.expected)
		})
	}
}

func TestCancellationDoesNotBlameTheFile(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	if _, err := decodeAll(ctx, createVideo(t, "a.mp4", markedSource, ""), 24); !errors.Is(err, context.Canceled) {
		t.Errorf("error = %v", err)
	}
}

func TestMissingFFmpegDoesNotBlameTheFile(t *testing.T) {
	path := createVideo(t, "a.mp4", markedSource, "")
	t.Setenv("PATH", t.TempDir())
	_, err := decodeAll(t.Context(), path, 24)
	if _, isUnusable := errors.AsType[*unusable.Error](err); err == nil || isUnusable {
		t.Errorf("error = %v", err)
	}
}
