// Package orientation finds the focal length and each keyframe's pose. It trusts the picture for
// changes between neighbouring frames, and the sensors for gravity and north.
package orientation

import (
	"math"

	"gonum.org/v1/gonum/spatial/r3"

	"hahlo/server/internal/analysis/numeric"
)

// Pose is a camera's orientation. YawDeg is a bearing that does not wrap at 360°, PitchDeg is
// positive above the horizon, and RollDeg is clockwise as the user sees it.
type Pose struct {
	YawDeg, PitchDeg, RollDeg float64
}

func (p Pose) add(other Pose) Pose {
	return Pose{p.YawDeg + other.YawDeg, p.PitchDeg + other.PitchDeg, p.RollDeg + other.RollDeg}
}

func (p Pose) subtract(other Pose) Pose {
	return Pose{p.YawDeg - other.YawDeg, p.PitchDeg - other.PitchDeg, p.RollDeg - other.RollDeg}
}

// Rotation holds a camera's axes in the world, where x is east, y is up and z is north.
type Rotation struct {
	right, up, forward r3.Vec
}

// ToRotation returns the pose's axes.
func (p Pose) ToRotation() Rotation {
	sinYaw, cosYaw := math.Sincos(numeric.ToRadians(p.YawDeg))
	sinPitch, cosPitch := math.Sincos(numeric.ToRadians(p.PitchDeg))
	sinRoll, cosRoll := math.Sincos(numeric.ToRadians(p.RollDeg))
	right := r3.Vec{X: cosYaw, Z: -sinYaw}
	up := r3.Vec{X: -sinYaw * sinPitch, Y: cosPitch, Z: -cosYaw * sinPitch}
	return Rotation{
		right:   r3.Sub(r3.Scale(cosRoll, right), r3.Scale(sinRoll, up)),
		up:      r3.Add(r3.Scale(cosRoll, up), r3.Scale(sinRoll, right)),
		forward: r3.Vec{X: sinYaw * cosPitch, Y: sinPitch, Z: cosYaw * cosPitch},
	}
}

// ToWorld converts a direction in the camera's frame: x right, y up and z forward.
func (r *Rotation) ToWorld(direction r3.Vec) r3.Vec {
	return r3.Add(r3.Add(r3.Scale(direction.X, r.right), r3.Scale(direction.Y, r.up)), r3.Scale(direction.Z, r.forward))
}

// ToCamera is the inverse of ToWorld.
func (r *Rotation) ToCamera(direction r3.Vec) r3.Vec {
	return r3.Vec{X: r3.Dot(direction, r.right), Y: r3.Dot(direction, r.up), Z: r3.Dot(direction, r.forward)}
}

// GetBearingNear returns the bearing of a world direction that is within 180° of referenceDeg.
func GetBearingNear(direction r3.Vec, referenceDeg float64) float64 {
	return referenceDeg + numeric.WrapDifference(numeric.ToDegrees(math.Atan2(direction.X, direction.Z))-referenceDeg)
}

// rotate returns the pose after a step that is given in the camera's own frame.
func (p Pose) rotate(step Pose) Pose {
	outer, inner := p.ToRotation(), step.ToRotation()
	forward := outer.ToWorld(inner.forward)
	return Pose{
		YawDeg:   GetBearingNear(forward, p.YawDeg),
		PitchDeg: numeric.ToDegrees(math.Atan2(forward.Y, math.Hypot(forward.X, forward.Z))),
		RollDeg:  numeric.ToDegrees(math.Atan2(-outer.ToWorld(inner.right).Y, outer.ToWorld(inner.up).Y)),
	}
}
