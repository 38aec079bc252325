package deblur

import (
	"image"
	"math"

	"gonum.org/v1/gonum/blas/blas32"
	"gonum.org/v1/gonum/dsp/fourier"
	"gonum.org/v1/gonum/floats"

	"hahlo/server/internal/analysis/numeric"
	"hahlo/server/internal/analysis/panorama"
)

// The networks are trained on the output of this filter, so their training code mirrors its constants.
const (
	// At noiseFrequencyPerDeg, a forest's detail is as weak as a video's noise.
	noiseFrequencyPerDeg = 15
	kernelRadiusInSmears = 3
	// minLuminanceRatio keeps the filter's ringing beside the sky from turning black.
	minLuminanceRatio = 0.2

	channelCount = 3
	paddingWidth = kernelRadiusInSmears * (maxLag + 1)
)

// Remove returns source without the smears. Unless all are 0, it is a copy with half as many rows,
// which is still more than the networks take.
func (s Smears) Remove(source *image.RGBA) *image.RGBA {
	if s == (Smears{}) {
		return source
	}
	kernels := numeric.Map(s[:], buildWienerKernel)
	target := image.NewRGBA(image.Rect(0, 0, panorama.Width, panorama.Height/2))
	luminances, restored := make([]float32, channelCount*(panorama.Width+2*paddingWidth)), make([]float32, channelCount*sectorWidth)
	for y := range target.Rect.Dy() {
		readLuminances(luminances, source, 2*y)
		for sector, kernel := range kernels {
			getShifted := func(offset int) []float32 {
				return luminances[channelCount*(paddingWidth+sector*sectorWidth+offset):][:len(restored)]
			}
			clear(restored)
			for index, weight := range kernel {
				blas32.Axpy(float32(weight), toVector(getShifted(index-len(kernel)/2)), toVector(restored))
			}
			writeLevels(target.Pix[target.PixOffset(sector*sectorWidth, y):], restored, getShifted(0))
		}
	}
	return target
}

// readLuminances averages two rows, padded across north. A level's square is nearly linear in light.
func readLuminances(luminances []float32, source *image.RGBA, top int) {
	for x := range len(luminances) / channelCount {
		pixel := source.Pix[source.PixOffset(numeric.WrapIndex(x-paddingWidth, panorama.Width), top):]
		for channel := range channelCount {
			level := (float32(pixel[channel]) + float32(pixel[source.Stride+channel])) / 2
			luminances[channelCount*x+channel] = level * level
		}
	}
}

func writeLevels(pixels []byte, restored, original []float32) {
	for x := range len(restored) / channelCount {
		for channel := range channelCount {
			index := channelCount*x + channel
			pixels[4*x+channel] = byte(min(math.Sqrt(float64(max(restored[index], minLuminanceRatio*original[index])))+0.5, 255))
		}
		pixels[4*x+channelCount] = 255
	}
}

// buildWienerKernel returns the symmetric filter that undoes an average over smearDeg.
func buildWienerKernel(smearDeg float64) []float64 {
	if smearDeg == 0 {
		return []float64{1}
	}
	const period = 1024
	gains := make([]complex128, period/2+1)
	gains[0] = 1
	for index := 1; index < len(gains); index++ {
		frequencyPerDeg := float64(index) * panorama.PixelsPerDeg / period
		phase := math.Pi * frequencyPerDeg * smearDeg
		response := math.Sin(phase) / phase
		gains[index] = complex(response/(numeric.Square(response)+numeric.Square(frequencyPerDeg/noiseFrequencyPerDeg)), 0)
	}
	impulse := fourier.NewFFT(period).Sequence(nil, gains)
	radius := int(kernelRadiusInSmears * smearDeg * panorama.PixelsPerDeg)
	kernel := make([]float64, 2*radius+1)
	for index := range kernel {
		offset := index - radius
		kernel[index] = impulse[numeric.WrapIndex(offset, period)] * math.Cos(math.Pi/2*float64(offset)/float64(radius+1))
	}
	floats.Scale(1/floats.Sum(kernel), kernel)
	return kernel
}
