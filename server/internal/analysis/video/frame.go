package video

import "slices"

// Frame is a range of columns of an upright frame, in limited-range YCbCr 4:2:0. The planes are
// column-major, which is the order in which a phone held upright stores them.
type Frame struct {
	// Left is the index of the first column in the whole frame. Left, Width and Height are even.
	Left, Width, Height int
	Y, Cb, Cr           []byte
	TimeS               float64
}

// NewFrame allocates a whole frame.
func NewFrame(width, height int) *Frame {
	size := width * height
	return &Frame{Width: width, Height: height, Y: make([]byte, size), Cb: make([]byte, size/4), Cr: make([]byte, size/4)}
}

// CopyColumns copies at least the columns [left, right) that a whole frame has.
func (f *Frame) CopyColumns(left, right int) *Frame {
	left, right = max(left, 0)&^1, min(right+1, f.Width)&^1
	start, end := left*f.Height, right*f.Height
	return &Frame{
		Left: left, Width: right - left, Height: f.Height, TimeS: f.TimeS,
		Y:  slices.Clone(f.Y[start:end]),
		Cb: slices.Clone(f.Cb[start/4 : end/4]),
		Cr: slices.Clone(f.Cr[start/4 : end/4]),
	}
}
