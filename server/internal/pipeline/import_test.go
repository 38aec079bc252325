package pipeline

import (
	"bytes"
	"image"
	"image/jpeg"
	"testing"

	"hahlo/server/internal/api"
)

func FuzzImportPanorama(f *testing.F) {
	for _, size := range []image.Point{{360, 32}, {1, 1}, {8, 64}} {
		var panorama bytes.Buffer
		if err := jpeg.Encode(&panorama, image.NewGray(image.Rectangle{Max: size}), nil); err != nil {
			f.Fatal(err)
		}
		f.Add(panorama.Bytes(), 359.9)
		f.Add(panorama.Bytes(), -1e300)
	}
	f.Fuzz(func(t *testing.T, panorama []byte, azimuthDeg float64) {
		images, err := ImportPanorama(panorama, api.StandResult{Trees: []api.Tree{{AzimuthDeg: azimuthDeg, AngularWidthDeg: 3}}})
		if err != nil {
			return
		}
		if thumbnail, err := jpeg.DecodeConfig(bytes.NewReader(images.Thumbnail)); err != nil || thumbnail.Width != thumbnail.Height {
			t.Errorf("the thumbnail is %dx%d, %v, expected a square", thumbnail.Width, thumbnail.Height, err)
		}
	})
}
