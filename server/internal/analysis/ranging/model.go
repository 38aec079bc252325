package ranging

import (
	"math"

	"hahlo/server/internal/analysis/detection"
	"hahlo/server/internal/analysis/numeric"
	"hahlo/server/internal/analysis/stereo"
)

const (
	minDiameterM = 0.03
	maxDiameterM = 1.2
	// The log-normal prior of a stand's typical diameter is wide enough for any stand.
	priorDiameterM      = 0.24
	priorDiameterSpread = 0.7
	initialSpread       = 0.25
	minSpread           = 0.12

	// hidingShrubHeightM is the prior height of shrubs that hide the bases wholly.
	hidingShrubHeightM    = 0.5
	shrubHeightDeviationM = 0.1
	minClearanceShare     = 0.5
)

// plotModel holds the unknowns of a plot and the observations of them.
type plotModel struct {
	system
	cameraHeightM float64
	ground        ground
	camera        camera
	// inverseDiameter is the stand's typical value, and spread its relative standard deviation.
	inverseDiameter form
	spread          float64
	// shrubHeightM is the height of the visible surface above the trunks' bases.
	shrubHeightM form

	sightings  []sighting
	surface    []surfacePoint
	background background
}

func newPlotModel(trunks []detection.Trunk, details []stereo.Detail, cameraHeightM float64) *plotModel {
	p := &plotModel{
		cameraHeightM: cameraHeightM, spread: initialSpread,
		surface: selectSurface(details, trunks, cameraHeightM),
	}
	p.ground, p.camera = p.addGround(), p.addCamera()
	p.inverseDiameter = p.addUnknown(1/priorDiameterM, math.Inf(1))
	p.shrubHeightM = p.addUnknown(estimateShrubHeightM(trunks), shrubHeightDeviationM)
	p.background = p.addBackground(details)
	p.sightings = numeric.Map(trunks, p.addSighting)
	p.resetObservations()
	return p
}

// estimateShrubHeightM judges by how much of the bases the shrubs hide.
func estimateShrubHeightM(trunks []detection.Trunk) float64 {
	visibility := numeric.Median(numeric.Map(trunks, func(trunk detection.Trunk) float64 { return trunk.BaseVisibility }))
	return hidingShrubHeightM * (1 - visibility)
}

func (p *plotModel) listFields() []*field {
	return []*field{p.ground.hills, p.camera.sway, p.camera.yawError}
}

func (p *plotModel) resetObservations() {
	p.clearObservations()
	inverseDiameter := p.getInverseDiameter()
	p.observe(-math.Log(inverseDiameter*priorDiameterM), 1/numeric.Square(priorDiameterSpread), p.inverseDiameter.scale(1/inverseDiameter))
	for _, smooth := range p.listFields() {
		p.observeSmoothness(smooth)
	}
	p.cancelScaleShrinkage(p.camera)
}

// update fits the unknowns to the observations, and then the scales to the unknowns.
func (p *plotModel) update() {
	if p.takeStep() {
		for _, smooth := range p.listFields() {
			p.updateScale(smooth)
		}
		sum := 0.0
		for _, tree := range p.sightings {
			squaredDeviation := p.getSquaredDiameterDeviation(tree)
			sum += squaredDeviation * getRobustPrecision(squaredDeviation, numeric.Square(p.spread), diameterTailDegrees)
		}
		p.spread = max(p.spread*math.Sqrt(sum/float64(len(p.sightings))), minSpread)
	}
	p.resetObservations()
}

func (p *plotModel) getInverseDiameter() float64 {
	return numeric.Clamp(p.evaluate(p.inverseDiameter), 1/maxDiameterM, 1/minDiameterM)
}

// getAxisHeightM returns the height at which a ray with the given drop would cross the turning axis.
func (p *plotModel) getAxisHeightM(drop float64) float64 {
	return p.cameraHeightM + drop*p.getCameraOffsetM()
}

func (p *plotModel) getCameraOffsetM() float64 {
	return numeric.Clamp(p.getClearanceShare()*p.evaluate(p.camera.meanBaselineM)/baselinePerOffset, 0, maxCameraOffsetM)
}

// getClearanceShare returns the camera's height above the shrubs, divided by cameraHeightM.
func (p *plotModel) getClearanceShare() float64 {
	return max(1-p.evaluate(p.shrubHeightM)/p.cameraHeightM, minClearanceShare)
}

// toDrop returns the tangent of the depression.
func toDrop(elevationDeg float64) float64 { return -math.Tan(numeric.ToRadians(elevationDeg)) }
