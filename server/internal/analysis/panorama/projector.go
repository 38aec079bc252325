package panorama

import (
	"image"
	"math"

	"gonum.org/v1/gonum/spatial/r3"

	"hahlo/server/internal/analysis/numeric"
	"hahlo/server/internal/analysis/orientation"
)

const (
	// maxFadeDeg limits the cross-fade between distant keyframes, in which near trunks would double.
	maxFadeDeg = 1.5
	// tileWidth is the number of columns rendered together. Their sources fit in the CPU's cache.
	tileWidth = 32
)

// projector maps panorama pixels to one view's slits.
type projector struct {
	*Sweep
	view      View
	rotations []orientation.Rotation
	bands     [Height / segmentHeight]band
	// frameWidth and frameHeight are those of a whole frame.
	frameWidth, frameHeight float64
}

// band is segmentHeight rows of the panorama. Slopes are tangents of elevation.
type band struct {
	topSlope, bottomSlope float64
	slitYawsDeg           []float64
}

func newProjector(sweep *Sweep, view View) *projector {
	whole := sweep.keyframes[0][view]
	p := &projector{
		Sweep: sweep, view: view, rotations: numeric.Map(sweep.Poses, orientation.Pose.ToRotation),
		frameWidth: float64(whole.Width), frameHeight: float64(whole.Height),
	}
	for index := range p.bands {
		topSlope, bottomSlope := toSlope(index*segmentHeight), toSlope((index+1)*segmentHeight)
		p.bands[index] = band{topSlope, bottomSlope, p.getSlitYaws((topSlope + bottomSlope) / 2)}
	}
	return p
}

// renderColumns fills target with the columns from firstColumn on. Columns count from a yaw of 0°
// without wrapping at 360°, and are stored modulo target's width.
func (p *projector) renderColumns(target *image.RGBA, firstColumn int) {
	width := target.Rect.Dx()
	numeric.RunParallel((width+tileWidth-1)/tileWidth, func(tile int) {
		p.renderTile(target, firstColumn+tile*tileWidth, min(tileWidth, width-tile*tileWidth))
	})
}

func (p *projector) renderTile(target *image.RGBA, firstColumn, columnCount int) {
	directions := make([]r3.Vec, columnCount)
	for index := range directions {
		directions[index] = toDirection(toYawDeg(firstColumn+index), 0)
	}
	for bandIndex, band := range p.bands {
		yawsDeg, left := band.slitYawsDeg, 0
		for index, direction := range directions {
			yawDeg := toYawDeg(firstColumn + index)
			for left+2 < len(yawsDeg) && yawsDeg[left+1] < yawDeg {
				left++
			}
			upper, lower := direction, direction
			upper.Y, lower.Y = band.topSlope, band.bottomSlope
			var pixels weightedPixels
			pixels.blend(p.projectSegment(left, upper, lower), p.projectSegment(left+1, upper, lower), getFade(yawDeg, yawsDeg[left], yawsDeg[left+1]))
			pixels.writeTo(target, numeric.WrapIndex(firstColumn+index, target.Rect.Dx()), bandIndex*segmentHeight, p.colors)
		}
	}
}

// getFade returns the right keyframe's weight. A linear fade cancels the parallax between the two.
func getFade(yawDeg, leftDeg, rightDeg float64) float64 {
	return numeric.Clamp(0.5+(yawDeg-(leftDeg+rightDeg)/2)/numeric.Clamp(rightDeg-leftDeg, 1.0/PixelsPerDeg, maxFadeDeg), 0, 1)
}

// getSlitYaws returns the bearing at which each keyframe's slit crosses the elevation whose tangent
// is slope.
func (p *projector) getSlitYaws(slope float64) []float64 {
	slitTangent := p.view.GetSide() * sideSlitOffset / p.FocalLength
	slitAngleDeg := numeric.ToDegrees(math.Atan(slitTangent))
	yawsDeg := make([]float64, len(p.Poses))
	for index, pose := range p.Poses {
		ray := p.rotations[index].ToCamera(toDirection(pose.YawDeg+slitAngleDeg, slope))
		ray.X = slitTangent * ray.Z
		yawsDeg[index] = orientation.GetBearingNear(p.rotations[index].ToWorld(ray), pose.YawDeg)
	}
	return yawsDeg
}

func (p *projector) projectSegment(index int, upper, lower r3.Vec) segment {
	start, end := p.rotations[index].ToCamera(upper), p.rotations[index].ToCamera(lower)
	// The floor keeps a ray behind the camera outside the frame.
	const minDepth = 0.1
	focalLength := p.FocalLength * p.frameWidth
	startScale, endScale := focalLength/max(start.Z, minDepth), focalLength/max(end.Z, minDepth)
	return newSegment(p.keyframes[index][p.view],
		p.frameWidth/2+start.X*startScale, p.frameHeight/2-start.Y*startScale,
		p.frameWidth/2+end.X*endScale, p.frameHeight/2-end.Y*endScale)
}

func toYawDeg(column int) float64 { return (float64(column) + 0.5) / PixelsPerDeg }

// toSlope returns the tangent of the elevation of a row's upper edge.
func toSlope(row int) float64 {
	return math.Tan(numeric.ToRadians(MaxElevationDeg - float64(row)/PixelsPerDeg))
}

func toDirection(yawDeg, slope float64) r3.Vec {
	east, north := math.Sincos(numeric.ToRadians(yawDeg))
	return r3.Vec{X: east, Y: slope, Z: north}
}
