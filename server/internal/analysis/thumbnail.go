package analysis

import (
	"image"
	"io"

	"golang.org/x/image/draw"

	"hahlo/server/internal/analysis/numeric"
	"hahlo/server/internal/api"
)

const thumbnailSize = 192

// EncodeThumbnail writes the square of a panorama around the widest of trees as a small JPEG.
func EncodeThumbnail(writer io.Writer, panorama image.Image, trees []api.Tree) error {
	var widest api.Tree
	for _, tree := range trees {
		if tree.AngularWidthDeg > widest.AngularWidthDeg {
			widest = tree
		}
	}
	bounds := panorama.Bounds()
	size := min(bounds.Dx(), bounds.Dy())
	left := numeric.Clamp(int(widest.AzimuthDeg/360*float64(bounds.Dx()))-size/2, 0, bounds.Dx()-size)
	thumbnail := image.NewRGBA(image.Rect(0, 0, thumbnailSize, thumbnailSize))
	draw.BiLinear.Scale(thumbnail, thumbnail.Rect, panorama, image.Rect(left, 0, left+size, size).Add(bounds.Min), draw.Src, nil)
	return encodeJPEG(writer, thumbnail)
}
