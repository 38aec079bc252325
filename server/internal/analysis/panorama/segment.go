package panorama

import (
	"image"

	"hahlo/server/internal/analysis/numeric"
	"hahlo/server/internal/analysis/video"
)

const (
	// segmentHeight is the number of panorama rows over which the projection is taken as linear.
	segmentHeight = 16
	// Coordinates have fractionBits fractional bits, and weights sum to fullWeight.
	fractionBits = 16
	fullWeight   = 256
)

// segment is the path of segmentHeight panorama pixels through a slit. Whole coordinates are the
// centres of the slit's pixels.
type segment struct {
	slit               *video.Frame
	x, y, stepX, stepY int
}

func newSegment(slit *video.Frame, startX, startY, endX, endY float64) segment {
	const one = 1 << fractionBits
	stepX, stepY := (endX-startX)/segmentHeight, (endY-startY)/segmentHeight
	return segment{
		slit: slit, stepX: int(stepX * one), stepY: int(stepY * one),
		x: int((startX + stepX/2 - 0.5 - float64(slit.Left)) * one),
		y: int((startY + stepY/2 - 0.5) * one),
	}
}

// measureOvershoot returns how far the segment's start is beside the slit.
func (s segment) measureOvershoot() int {
	return max(0, -s.x, s.x-(s.slit.Width-1)<<fractionBits)
}

// weightedPixels holds the weighted sums of a segment's samples.
type weightedPixels [segmentHeight]struct{ y, cb, cr, weight int }

// blend mixes two keyframes, unless the segment misses the slit of one of them.
func (p *weightedPixels) blend(left, right segment, fade float64) {
	rightWeight := int(fade * fullWeight)
	switch overshoot := left.measureOvershoot() - right.measureOvershoot(); {
	case overshoot > 0:
		rightWeight = fullWeight
	case overshoot < 0:
		rightWeight = 0
	}
	p.add(left, fullWeight-rightWeight)
	p.add(right, rightWeight)
}

// add samples luma bilinearly and chroma from the nearest pixel.
func (p *weightedPixels) add(path segment, weight int) {
	if weight == 0 {
		return
	}
	slit, height := path.slit, path.slit.Height
	maxX := (slit.Width-1)<<fractionBits - 1
	for index := range p {
		x, y := numeric.Clamp(path.x+index*path.stepX, 0, maxX), path.y+index*path.stepY
		row := y >> fractionBits
		if row < 0 || row >= height-1 {
			continue
		}
		offset := x>>fractionBits*height + row
		fractionX, fractionY := x>>8&0xff, y>>8&0xff
		near := int(slit.Y[offset])*(256-fractionY) + int(slit.Y[offset+1])*fractionY
		far := int(slit.Y[offset+height])*(256-fractionY) + int(slit.Y[offset+height+1])*fractionY
		const half = 1 << (fractionBits - 1)
		chromaOffset := (x+half)>>(fractionBits+1)*(height>>1) + (y+half)>>(fractionBits+1)
		pixel := &p[index]
		pixel.y += (near*(256-fractionX) + far*fractionX) * weight >> 16
		pixel.cb += int(slit.Cb[chromaOffset]) * weight
		pixel.cr += int(slit.Cr[chromaOffset]) * weight
		pixel.weight += weight
	}
}

// writeTo stores the fully covered pixels down a column of target.
func (p *weightedPixels) writeTo(target *image.RGBA, x, top int, colors video.ColorMatrix) {
	toByte := func(value int) byte { return byte(numeric.Clamp(value>>24, 0, 255)) } //nolint:gosec // Clamped to a byte.
	offset := target.PixOffset(x, top)
	for index := range p {
		if pixel := &p[index]; pixel.weight == fullWeight {
			luma := (pixel.y-video.BlackLuma*fullWeight)*colors.Luma + 1<<23
			cb, cr := pixel.cb-128*fullWeight, pixel.cr-128*fullWeight
			rgba := target.Pix[offset+index*target.Stride:][:4]
			rgba[0] = toByte(luma + cr*colors.RedCr)
			rgba[1] = toByte(luma + cb*colors.GreenCb + cr*colors.GreenCr)
			rgba[2] = toByte(luma + cb*colors.BlueCb)
			rgba[3] = 255
		}
	}
}
