package video

// The limited range of luma.
const (
	BlackLuma = 16
	WhiteLuma = 235
)

// ColorMatrix converts limited-range YCbCr to RGB. Its factors have 16 fractional bits.
type ColorMatrix struct {
	Luma, RedCr, GreenCb, GreenCr, BlueCb int
}

// newColorMatrix takes ffprobe's color_space. Like ffmpeg, it reads untagged video as BT.601.
func newColorMatrix(colorSpace string) ColorMatrix {
	red, blue := 0.299, 0.114
	switch colorSpace {
	case "bt709":
		red, blue = 0.2126, 0.0722
	case "bt2020nc", "bt2020c":
		red, blue = 0.2627, 0.0593
	}
	green := 1 - red - blue
	const chromaScale = 2 * 255.0 / 224 * (1 << 16)
	return ColorMatrix{
		Luma:    255 << 16 / (WhiteLuma - BlackLuma),
		RedCr:   int(chromaScale * (1 - red)),
		GreenCb: int(-chromaScale * (1 - blue) * blue / green),
		GreenCr: int(-chromaScale * (1 - red) * red / green),
		BlueCb:  int(chromaScale * (1 - blue)),
	}
}
