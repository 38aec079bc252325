// Package numeric holds the angle, statistics and loop helpers that the analysis stages share.
package numeric

import "math"

// ToRadians converts degrees to radians.
func ToRadians(degrees float64) float64 { return degrees * math.Pi / 180 }

// ToDegrees converts radians to degrees.
func ToDegrees(radians float64) float64 { return radians * 180 / math.Pi }

// WrapDifference maps an angle in degrees to [-180, 180].
func WrapDifference(degrees float64) float64 { return degrees - 360*math.RoundToEven(degrees/360) }

// WrapAzimuth maps an angle in degrees to [0, 360).
func WrapAzimuth(degrees float64) float64 { return math.Mod(math.Mod(degrees, 360)+360, 360) }

// WrapIndex maps index to [0, length).
func WrapIndex(index, length int) int { return (index%length + length) % length }
