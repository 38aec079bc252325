package video

import (
	"context"
	"fmt"
	"io"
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
)

// Decoder streams upright frames from an ffmpeg process.
type Decoder struct {
	// Width and Height are the size of the frames, which is at most 1080p.
	Width, Height int

	file        *File
	frameStride int
	nextIndex   int
	output      io.Reader
	wait        func() error
	cancel      context.CancelFunc
}

// NewDecoder starts decoding. It skips as many frames as leaves at least minFrameRate a second.
func (f *File) NewDecoder(ctx context.Context, minFrameRate float64) (*Decoder, error) {
	shortSide, longSide := f.getSides()
	width := min(shortSide, maxFrameWidth) &^ 1
	height := (longSide * width / shortSide) &^ 1
	frameStride := max(1, int(float64(len(f.frameTimesS))/max(f.getDurationS()*minFrameRate, 1)))

	ctx, cancel := context.WithTimeout(ctx, decodeTimeout)
	// Frame times come from Probe. setpts keeps uneven ones from colliding in the output.
	ffmpeg := newProcess(ctx, "ffmpeg", f.path, []string{"-nostdin", "-xerror", "-noautorotate"}, []string{
		"-map", "0:v:0", "-vf", fmt.Sprintf("framestep=%d,setpts=N/TB,%s", frameStride, f.buildLayoutFilter(width, height)),
		"-fps_mode", "passthrough", "-f", "rawvideo", "pipe:1",
	})
	output, err := ffmpeg.StdoutPipe()
	if err == nil {
		err = ffmpeg.Start()
	}
	if err != nil {
		defer cancel()
		return nil, ffmpeg.classifyError(ctx, err)
	}
	wait := func() error {
		if err := ffmpeg.Wait(); err != nil {
			return ffmpeg.classifyError(ctx, err)
		}
		return nil
	}
	return &Decoder{Width: width, Height: height, file: f, frameStride: frameStride, output: output, wait: wait, cancel: cancel}, nil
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
	timesS := d.file.frameTimesS
	if d.nextIndex >= len(timesS) {
		return io.EOF
	}
	for _, plane := range [][]byte{frame.Y, frame.Cb, frame.Cr} {
		if _, err := io.ReadFull(d.output, plane); err != nil {
			return d.explainEnd()
		}
	}
	frame.TimeS = timesS[d.nextIndex] - timesS[0]
	d.nextIndex += d.frameStride
	return nil
}

func (d *Decoder) explainEnd() error {
	if err := d.wait(); err != nil {
		return err
	}
	if frameCount := len(d.file.frameTimesS); d.nextIndex < frameCount-maxMissingFrameCount {
		return unusable.Errorf(api.ErrorCodeVideoUnreadable, "decoding ended after %d of %d frames", d.nextIndex, frameCount)
	}
	return io.EOF
}

// Close stops ffmpeg.
func (d *Decoder) Close() {
	d.cancel()
	_ = d.wait() // The process was just killed, or ReadFrame has reported its exit.
}
