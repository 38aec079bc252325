package pipeline

import (
	"bytes"
	"fmt"
	"image/jpeg"

	"hahlo/server/internal/analysis"
	"hahlo/server/internal/api"
)

// maxPanoramaPixels bounds the memory that decoding an uploaded image takes.
const maxPanoramaPixels = 16_000_000

// ImportPanorama returns the images of a result whose panorama a device has uploaded. Every error
// describes an invalid panorama.
func ImportPanorama(panorama []byte, result api.StandResult) (Images, error) {
	header, err := jpeg.DecodeConfig(bytes.NewReader(panorama))
	if err != nil {
		return Images{}, fmt.Errorf("decode panorama header: %w", err)
	}
	if header.Height == 0 || header.Width < header.Height || header.Width*header.Height > maxPanoramaPixels {
		return Images{}, fmt.Errorf("the panorama is %dx%d, expected a landscape image of at most %d pixels",
			header.Width, header.Height, maxPanoramaPixels)
	}
	decoded, err := jpeg.Decode(bytes.NewReader(panorama))
	if err != nil {
		return Images{}, fmt.Errorf("decode panorama: %w", err)
	}
	var thumbnail bytes.Buffer
	if err := analysis.EncodeThumbnail(&thumbnail, decoded, result.Trees); err != nil {
		return Images{}, fmt.Errorf("encode thumbnail: %w", err)
	}
	return Images{Panorama: panorama, Thumbnail: thumbnail.Bytes()}, nil
}
