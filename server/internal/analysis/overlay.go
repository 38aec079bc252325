package analysis

import (
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"io"
	"math"

	"golang.org/x/image/colornames"
	"golang.org/x/image/font"
	"golang.org/x/image/font/basicfont"
	"golang.org/x/image/math/fixed"

	"hahlo/server/internal/analysis/panorama"
	"hahlo/server/internal/api"
)

// Sizes of the marks, in pixels.
const (
	lineWidth   = 2
	tickHeight  = 24
	labelHeight = 14
	// labelRowCount staggers the labels of neighbouring trees.
	labelRowCount = 5
)

// EncodeOverlay writes the panorama as a JPEG with each tree's measured width marked: yellow for a
// counted tree, orange for a borderline one and white for one that is too narrow.
func (r *Result) EncodeOverlay(writer io.Writer) error {
	canvas := image.NewRGBA(r.Image.Rect)
	draw.Draw(canvas, canvas.Rect, r.Image, canvas.Rect.Min, draw.Src)
	for _, tree := range r.Trees {
		drawTree(canvas, tree)
	}
	return encodeJPEG(writer, canvas)
}

func drawTree(canvas *image.RGBA, tree api.TreeObservation) {
	markColor := map[float64]color.RGBA{0: colornames.White, 0.5: colornames.Darkorange, 1: colornames.Yellow}[tree.TallyWeight]
	fill := func(left, top, right, bottom int) {
		draw.Draw(canvas, image.Rect(left, top, right, bottom), image.NewUniform(markColor), image.Point{}, draw.Src)
	}
	toPixels := func(angleDeg float64) int { return int(math.Round(angleDeg * panorama.PixelsPerDeg)) }
	left, right := toPixels(tree.AzimuthDeg-tree.AngularWidthDeg/2), toPixels(tree.AzimuthDeg+tree.AngularWidthDeg/2)
	y := toPixels(panorama.MaxElevationDeg - tree.ElevationDeg)
	labelBottom := y - 2*tickHeight - tree.ID%labelRowCount*(labelHeight+lineWidth)
	fill(left-lineWidth, labelBottom, left, y+tickHeight/2)
	fill(right, y-tickHeight/2, right+lineWidth, y+tickHeight/2)
	fill(left, y, right, y+lineWidth)

	label := fmt.Sprintf("%d %s %.0fcm %.1fm", tree.ID, tree.Species, tree.DbhCm, tree.DistanceM)
	drawer := font.Drawer{Dst: canvas, Src: image.Black, Face: basicfont.Face7x13, Dot: fixed.P(left, labelBottom-3)}
	fill(left-lineWidth, labelBottom-labelHeight, left+drawer.MeasureString(label).Ceil()+lineWidth, labelBottom)
	drawer.DrawString(label)
}
