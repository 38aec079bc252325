package mensuration

import (
	"math"

	"gonum.org/v1/gonum/integrate/quad"
)

const (
	stumpHeightM        = 0.1
	cutHeightToleranceM = 1e-4
	// quadratureNodeCount integrates the squared taper polynomial, of degree 68, exactly.
	quadratureNodeCount = 35
)

// taperCurve holds the coefficients bᵢ of f(x) = Σ bᵢ·x^pᵢ, where x is the relative distance from
// the top of the tree and pᵢ are taperExponents.
type taperCurve [8]float64

func (curve taperCurve) evaluate(x float64) float64 {
	sum := 0.0
	for index, coefficient := range curve {
		sum += coefficient * math.Pow(x, taperExponents[index])
	}
	return sum
}

// assortmentLimits are the smallest dimensions that a buyer accepts.
type assortmentLimits struct{ minTopDiameterCm, minLengthM float64 }

type stem struct {
	taper          taperCurve
	dbhCm, heightM float64
}

// computeAssortmentVolumes returns one tree's log and pulpwood volumes over bark, with the defect
// share moved from logs to pulpwood.
func computeAssortmentVolumes(species Species, dbhCm, heightM float64) (logM3, pulpM3 float64) {
	model := speciesModels[species]
	tree := stem{taper: model.taper, dbhCm: dbhCm, heightM: heightM}
	logM3 = tree.computeVolumeM3(model.logLimits) * (1 - model.defectShare)
	return logM3, tree.computeVolumeM3(pulpwoodLimits) - logM3
}

// computeVolumeM3 returns the volume from the stump to the minimum top diameter, or 0 when that
// section is under the minimum length.
func (tree stem) computeVolumeM3(limits assortmentLimits) float64 {
	cutHeightM := tree.findCutHeightM(limits.minTopDiameterCm)
	if cutHeightM-stumpHeightM < limits.minLengthM {
		return 0
	}
	return quad.Fixed(tree.computeCrossSectionM2, stumpHeightM, cutHeightM, quadratureNodeCount, quad.Legendre{}, 0)
}

// findCutHeightM bisects for the height at which the stem tapers to topDiameterCm.
func (tree stem) findCutHeightM(topDiameterCm float64) float64 {
	lowM, highM := stumpHeightM, tree.heightM
	for highM-lowM > cutHeightToleranceM {
		middleM := (lowM + highM) / 2
		if tree.computeDiameterCm(middleM) >= topDiameterCm {
			lowM = middleM
		} else {
			highM = middleM
		}
	}
	return lowM
}

func (tree stem) computeDiameterCm(atHeightM float64) float64 {
	return tree.dbhCm * tree.taper.evaluate(1-atHeightM/tree.heightM) / tree.taper.evaluate(1-breastHeightM/tree.heightM)
}

func (tree stem) computeCrossSectionM2(atHeightM float64) float64 {
	return computeCircleAreaM2(tree.computeDiameterCm(atHeightM))
}

func computeCircleAreaM2(diameterCm float64) float64 {
	radiusM := diameterCm / 200
	return math.Pi * radiusM * radiusM
}
