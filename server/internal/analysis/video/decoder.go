package video

import (
	"bufio"
	"context"
	"fmt"
	"io"
	"os"
	"slices"
	"time"

	"hahlo/server/internal/analysis/numeric"
	"hahlo/server/internal/analysis/unusable"
	"hahlo/server/internal/api"
)

const (
	decodeTimeout = 10 * time.Minute
	maxFrameWidth = 1080
	// maxMissingFrameCount allows for the leading frames that a decoder drops from a trimmed file.
	maxMissingFrameCount = 8
	// timeFilter prints each frame's time to descriptor 3 as timeFormat, before the frame is written.
	// setpts then keeps uneven times from colliding in the output.
	timeFilter = `metadata=add:key=kept:value=1,metadata=print:key=kept:direct=1:file='pipe\:3',setpts=N/TB`
	timeFormat = "frame:%d pts:%d pts_time:%g\nkept=1\n"
)

// Decoder streams upright frames from an ffmpeg process.
type Decoder struct {
	// Width and Height are the size of the frames, which is at most 1080p.
	Width, Height int

	// minEndS is the time that a complete file reaches, and latestS that of the last frame read.
	minEndS, latestS float64
	output, times    io.Reader
	timePipe         *os.File
	wait             func() error
	cancel           context.CancelFunc
}

// NewDecoder starts decoding. It skips as many frames as leaves at least minFrameRate a second.
func (f *File) NewDecoder(ctx context.Context, minFrameRate float64) (*Decoder, error) {
	shortSide, longSide := f.getSides()
	width := min(shortSide, maxFrameWidth) &^ 1
	height := (longSide * width / shortSide) &^ 1
	frameStride := max(1, int(float64(len(f.frameTimesS))/max(f.getDurationS()*minFrameRate, 1)))
	skipFrame, skipFilter := f.planSkipping(frameStride)

	timePipe, timeWriter, err := os.Pipe()
	if err != nil {
		return nil, fmt.Errorf("create the pipe for frame times: %w", err)
	}
	defer timeWriter.Close()
	ctx, cancel := context.WithTimeout(ctx, decodeTimeout)
	ffmpeg := newProcess(ctx, "ffmpeg", f.path, []string{"-nostdin", "-xerror", "-noautorotate", "-skip_frame", skipFrame}, []string{
		"-map", "0:v:0", "-vf", fmt.Sprintf("setpts=PTS-STARTPTS,%s,%s,%s", skipFilter, timeFilter, f.buildLayoutFilter(width, height)),
		"-fps_mode", "passthrough", "-f", "rawvideo", "pipe:1",
	})
	ffmpeg.ExtraFiles = []*os.File{timeWriter}
	output, err := ffmpeg.StdoutPipe()
	if err == nil {
		err = ffmpeg.Start()
	}
	if err != nil {
		defer cancel()
		defer timePipe.Close()
		return nil, ffmpeg.classifyError(ctx, err)
	}
	wait := func() error {
		if err := ffmpeg.Wait(); err != nil {
			return ffmpeg.classifyError(ctx, err)
		}
		return nil
	}
	timesS := slices.Sorted(slices.Values(f.frameTimesS))
	return &Decoder{
		Width: width, Height: height, minEndS: timesS[max(len(timesS)-maxMissingFrameCount-2*frameStride, 0)] - timesS[0], latestS: -1,
		output: output, times: bufio.NewReader(timePipe), timePipe: timePipe, wait: wait, cancel: cancel,
	}, nil
}

// buildLayoutFilter returns the filters that give Frame's layout. For a phone's usual file they
// touch no pixel. The phone was upright, so a landscape file without a tag is in sensor orientation.
func (f *File) buildLayoutFilter(width, height int) string {
	rotationDeg := 0
	for _, sideData := range f.stream.SideData {
		rotationDeg += numeric.WrapIndex(sideData.RotationDeg, 360)
	}
	const format = "scale=%d:%d:flags=area:out_range=tv,format=yuv420p,%s"
	isLandscape := f.stream.Width > f.stream.Height
	switch {
	case isLandscape && rotationDeg == 90:
		return fmt.Sprintf(format, height, width, "hflip")
	case isLandscape:
		return fmt.Sprintf(format, height, width, "vflip")
	case rotationDeg == 180:
		return fmt.Sprintf(format, width, height, "transpose=clock_flip")
	default:
		return fmt.Sprintf(format, width, height, "transpose=cclock_flip")
	}
}

// ReadFrame fills frame, which has the decoder's size. It returns io.EOF after the last frame.
func (d *Decoder) ReadFrame(frame *Frame) error {
	for _, plane := range [][]byte{frame.Y, frame.Cb, frame.Cr} {
		if _, err := io.ReadFull(d.output, plane); err != nil {
			return d.explainEnd()
		}
	}
	if _, err := fmt.Fscanf(d.times, timeFormat, new(int), new(int64), &frame.TimeS); err != nil {
		return fmt.Errorf("read the time of the frame after %g s: %v", d.latestS, err) //nolint:errorlint // io.EOF would pass for the video's end.
	}
	d.latestS = frame.TimeS
	return nil
}

func (d *Decoder) explainEnd() error {
	if err := d.wait(); err != nil {
		return err
	}
	if d.latestS < d.minEndS {
		return unusable.Errorf(api.ErrorCodeVideoUnreadable, "decoding ended before %.1f s", d.minEndS)
	}
	return io.EOF
}

// Close stops ffmpeg.
func (d *Decoder) Close() {
	d.cancel()
	_ = d.wait() // The process was just killed, or ReadFrame has reported its exit.
	_ = d.timePipe.Close()
}
