package panorama

import (
	"math"

	"hahlo/server/internal/analysis/video"
)

// View is a panorama's slit: the frame column that it is built from.
type View int

// Rays through the centre slit pass through the turning axis. The side slits see the forest from a
// few centimetres to the right and left of it, and so look past near trunks.
const (
	CenterView View = iota
	LeftView
	RightView
	ViewCount
)

// sideSlitOffset is in frame widths from the centre.
const sideSlitOffset = 0.38

// GetSide returns -1 for the left view, 0 for the centre and 1 for the right. Parallax moves a near
// trunk's azimuth in this direction.
func (v View) GetSide() float64 { return [ViewCount]float64{0, -1, 1}[v] }

// keyframe holds the columns around each view's slit.
type keyframe [ViewCount]*video.Frame

// cutKeyframe copies the columns within reach, in frame widths, of each slit.
func cutKeyframe(frame *video.Frame, reach float64) keyframe {
	var slits keyframe
	width := float64(frame.Width)
	for view := range ViewCount {
		center := 0.5 + view.GetSide()*sideSlitOffset
		slits[view] = frame.CopyColumns(int((center-reach)*width), int(math.Ceil((center+reach)*width)))
	}
	return slits
}
