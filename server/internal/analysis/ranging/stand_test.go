package ranging_test

import (
	"math"
	"math/rand/v2"

	"hahlo/server/internal/analysis/detection"
	"hahlo/server/internal/analysis/numeric"
	"hahlo/server/internal/analysis/ranging"
	"hahlo/server/internal/analysis/stereo"
)

const (
	cameraHeightM = 1.4
	cameraOffsetM = 0.25
	slitTangent   = 0.28
)

type stand struct {
	trunks     []detection.Trunk
	details    []stereo.Detail
	distancesM []float64
	getHeightM func(eastM, northM float64) float64
	pitchDeg   float64
}

func newStand(meanDiameterM float64, getHeightM func(eastM, northM float64) float64) *stand {
	random := rand.New(rand.NewPCG(1, 2)) //nolint:gosec // A seeded scene.
	result := &stand{getHeightM: getHeightM}
	for range 60 {
		diameterM := meanDiameterM * math.Exp(0.2*random.NormFloat64())
		result.addTree(360*random.Float64(), 1+80*diameterM*math.Sqrt(random.Float64()), diameterM)
	}
	return result
}

func (s *stand) addTree(azimuthDeg, distanceM, diameterM float64) {
	east, north := math.Sincos(numeric.ToRadians(azimuthDeg))
	s.distancesM = append(s.distancesM, distanceM)
	s.trunks = append(s.trunks, detection.Trunk{
		AzimuthDeg:       azimuthDeg,
		WidthDeg:         numeric.ToDegrees(2 * math.Asin(diameterM/2/distanceM)),
		BaseElevationDeg: numeric.ToDegrees(math.Atan2(s.getHeightM(east*distanceM, north*distanceM)-cameraHeightM, distanceM-cameraOffsetM)),
		BaseDeviationDeg: 0.2,
		BaseVisibility:   0.9,
	})
}

func (s *stand) addParallax(baselineM float64) *stand {
	return s.addSwayingParallax(baselineM, 0.3*baselineM)
}

// addSwayingParallax films the stand with a focal length that is 1% off.
func (s *stand) addSwayingParallax(baselineM, swayM float64) *stand {
	getParallaxDeg := func(azimuthDeg, distanceM float64) float64 {
		return numeric.ToDegrees((baselineM+swayM*math.Sin(5*numeric.ToRadians(azimuthDeg)))/distanceM) - 0.3
	}
	for index, trunk := range s.trunks {
		s.trunks[index].ParallaxDeg, s.trunks[index].HasParallax = getParallaxDeg(trunk.AzimuthDeg, s.distancesM[index]), true
	}
	random := rand.New(rand.NewPCG(3, 4)) //nolint:gosec // A seeded scene.
	for azimuthDeg := 0.0; azimuthDeg < 360; azimuthDeg += 6 {
		for elevationDeg := -28.0; elevationDeg <= 28; elevationDeg += 2 {
			distanceM := s.traceRay(azimuthDeg, elevationDeg, 5+15*random.ExpFloat64())
			rangeRatio := (distanceM - cameraOffsetM) / (distanceM - cameraOffsetM*math.Cos(math.Atan(slitTangent)))
			s.details = append(s.details, stereo.Detail{
				AzimuthDeg: azimuthDeg, ElevationDeg: elevationDeg, ParallaxDeg: getParallaxDeg(azimuthDeg, distanceM),
				SideRiseDeg: getRiseDeg(elevationDeg, rangeRatio-1+0.01*slitTangent*slitTangent),
			})
		}
	}
	return s
}

// addDistortion moves each detail from the picture's centre by coefficient times its radius cubed.
func (s *stand) addDistortion(coefficient float64) *stand {
	for index, detail := range s.details {
		slope := math.Tan(numeric.ToRadians(detail.ElevationDeg))
		s.details[index].ParallaxDeg += numeric.ToDegrees(2 * slitTangent * coefficient * slope * slope)
		s.details[index].SideRiseDeg += getRiseDeg(detail.ElevationDeg, coefficient*slitTangent*slitTangent)
	}
	return s
}

// addTiltError points the camera errorDeg higher than its sensors say.
func (s *stand) addTiltError(errorDeg float64) *stand {
	slitSine, slitCosine := math.Sincos(math.Atan(slitTangent))
	for index := range s.trunks {
		s.trunks[index].ElevationDeg -= errorDeg
		s.trunks[index].BaseElevationDeg -= errorDeg
	}
	for index, detail := range s.details {
		s.details[index].ElevationDeg -= errorDeg
		s.details[index].SideRiseDeg += errorDeg * (1 - slitCosine)
		s.details[index].ParallaxDeg -= 2 * slitSine * errorDeg * math.Tan(numeric.ToRadians(detail.ElevationDeg))
	}
	return s
}

// addPitch points the camera pitchDeg above the horizon, as its sensors say.
func (s *stand) addPitch(pitchDeg float64) *stand {
	s.pitchDeg = pitchDeg
	for index, detail := range s.details {
		// A slit's bearing is proportional to the depth of a unit of horizontal distance along the camera's axis.
		elevation := numeric.ToRadians(detail.ElevationDeg)
		s.details[index].ParallaxDeg *= math.Cos(elevation-numeric.ToRadians(pitchDeg)) / math.Cos(elevation)
	}
	return s
}

// getRiseDeg returns the change of an elevation whose tangent grows by the share stretch.
func getRiseDeg(elevationDeg, stretch float64) float64 {
	return numeric.ToDegrees(math.Atan((1+stretch)*math.Tan(numeric.ToRadians(elevationDeg)))) - elevationDeg
}

// traceRay returns the distance to the ground, or crownDistanceM if that is less.
func (s *stand) traceRay(azimuthDeg, elevationDeg, crownDistanceM float64) float64 {
	east, north := math.Sincos(numeric.ToRadians(azimuthDeg))
	slope := math.Tan(numeric.ToRadians(elevationDeg))
	for distanceM := 1.0; distanceM < crownDistanceM; distanceM *= 1.01 {
		if s.getHeightM(east*distanceM, north*distanceM) > cameraHeightM+slope*(distanceM-cameraOffsetM) {
			return distanceM
		}
	}
	return crownDistanceM
}

func (s *stand) estimateDistances() ranging.Estimate {
	return ranging.EstimateDistances(s.trunks, s.details, ranging.Viewpoint{HeightM: cameraHeightM, GetPitchDeg: func(float64) float64 { return s.pitchDeg }})
}

func (s *stand) estimateMedianDistanceM() float64 {
	return numeric.Median(s.estimateDistances().DistancesM)
}

// measureErrors returns each distance's relative error.
func (s *stand) measureErrors() []float64 {
	errors := s.estimateDistances().DistancesM
	for index, expectedM := range s.distancesM {
		errors[index] = math.Abs(errors[index]/expectedM - 1)
	}
	return errors
}

func getLevelHeightM(_, _ float64) float64 { return 0 }

func getSlopeHeightM(eastM, northM float64) float64 { return 0.2*eastM - 0.15*northM }

func getHillHeightM(eastM, _ float64) float64 { return 0.6 * math.Sin(eastM/8) }

func getHollowHeightM(eastM, northM float64) float64 {
	return 0.4 * (1 - math.Exp(-(eastM*eastM+northM*northM)/80))
}
