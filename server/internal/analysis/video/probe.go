package video

import (
	"context"
	"encoding/json"
	"fmt"
	"os"
	"slices"
	"strings"
	"time"

	"hahlo/server/internal/analysis/unusable"
	"hahlo/server/internal/api"
)

const (
	probeTimeout  = time.Minute
	maxDurationS  = 120
	minFrameCount = 2
	maxFrameCount = 240 * maxDurationS
	minShortSide  = 240
	maxShortSide  = 2160
	maxLongSide   = 4096
)

// File describes a video that passed the checks that need no decoding.
type File struct {
	Colors ColorMatrix

	path   string
	stream probedStream
	// frameTimesS is in decoding order.
	frameTimesS []float64
}

type probedStream struct {
	Codec      string `json:"codec_name"`
	Width      int    `json:"width"`
	Height     int    `json:"height"`
	ColorSpace string `json:"color_space"`
	FrameCount int    `json:"nb_frames,string"`
	SideData   []struct {
		RotationDeg int `json:"rotation"`
	} `json:"side_data_list"`
}

type probeReport struct {
	Streams []probedStream `json:"streams"`
	Packets []struct {
		TimeS float64 `json:"pts_time,string"`
		Flags string  `json:"flags"`
	} `json:"packets"`
}

// Probe reads the size and frame times of the video at path.
func Probe(ctx context.Context, path string) (*File, error) {
	if _, err := os.Stat(path); err != nil {
		return nil, fmt.Errorf("open video: %w", err)
	}
	ctx, cancel := context.WithTimeout(ctx, probeTimeout)
	defer cancel()
	ffprobe := newProcess(ctx, "ffprobe", path, nil, []string{
		"-select_streams", "v:0", "-of", "json", "-read_intervals", fmt.Sprintf("%%+#%d", maxFrameCount+1), "-show_entries",
		"stream=codec_name,width,height,color_space,nb_frames:stream_side_data=rotation:packet=pts_time,flags",
	})
	output, err := ffprobe.Output()
	if err != nil {
		return nil, ffprobe.classifyError(ctx, err)
	}
	var report probeReport
	if err := json.Unmarshal(output, &report); err != nil {
		return nil, fmt.Errorf("decode ffprobe output: %w", err)
	}
	if len(report.Streams) == 0 {
		return nil, unusable.Errorf(api.ErrorCodeVideoUnreadable, "the file has no video stream")
	}
	file := &File{path: path, stream: report.Streams[0], Colors: newColorMatrix(report.Streams[0].ColorSpace)}
	for _, packet := range report.Packets {
		if isDiscarded := strings.Contains(packet.Flags, "D"); !isDiscarded {
			file.frameTimesS = append(file.frameTimesS, packet.TimeS)
		}
	}
	if err := file.validate(len(report.Packets)); err != nil {
		return nil, err
	}
	return file, nil
}

func (f *File) validate(packetCount int) error {
	shortSide, longSide := f.getSides()
	switch {
	case f.stream.Codec != "h264" && f.stream.Codec != "hevc":
		return unusable.Errorf(api.ErrorCodeVideoUnreadable, "the codec is %q, expected h264 or hevc", f.stream.Codec)
	case len(f.frameTimesS) < minFrameCount:
		return unusable.Errorf(api.ErrorCodeVideoUnreadable, "the video has %d frames", len(f.frameTimesS))
	case f.getDurationS() > maxDurationS || packetCount > maxFrameCount:
		return unusable.Errorf(api.ErrorCodeVideoTooLong, "the video has %d frames in %.1f s, expected at most %d frames and %d s",
			packetCount, f.getDurationS(), maxFrameCount, maxDurationS)
	case packetCount < f.stream.FrameCount:
		return unusable.Errorf(api.ErrorCodeVideoUnreadable, "the file is truncated after %d of %d frames", packetCount, f.stream.FrameCount)
	case shortSide < minShortSide || shortSide > maxShortSide || longSide > maxLongSide:
		return unusable.Errorf(api.ErrorCodeResolutionUnsupported, "the video is %d×%d, expected %dp to %d×%d",
			longSide, shortSide, minShortSide, maxLongSide, maxShortSide)
	}
	return nil
}

func (f *File) getSides() (shortSide, longSide int) {
	return min(f.stream.Width, f.stream.Height), max(f.stream.Width, f.stream.Height)
}

func (f *File) getDurationS() float64 {
	return slices.Max(f.frameTimesS) - slices.Min(f.frameTimesS)
}
