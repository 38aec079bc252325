package mensuration

// speciesModel holds every coefficient that depends on the species.
type speciesModel struct {
	// formFactor is f in V = G·H·f.
	formFactor float64
	// fixedLogShare is the share of V that a result counts as logs.
	fixedLogShare float64
	height        heightCurve
	taper         taperCurve
	logLimits     assortmentLimits
	// defectShare is the share of log-sized wood that defects move to pulpwood. The values are
	// derived from the harvester data of seven clear-cuts in Siipilehto et al. (2016), Silva
	// Fennica, article 1568, table 2.
	defectShare float64
}

var speciesModels = map[Species]speciesModel{
	Pine: {
		formFactor:    0.5,
		fixedLogShare: 0.45,
		height:        pineHeight,
		taper:         pineTaper,
		logLimits:     assortmentLimits{minTopDiameterCm: 15, minLengthM: 4.3},
		defectShare:   0.16,
	},
	Spruce: {
		formFactor:    0.5,
		fixedLogShare: 0.5,
		height:        spruceHeight,
		taper:         spruceTaper,
		logLimits:     assortmentLimits{minTopDiameterCm: 16, minLengthM: 4.3},
		defectShare:   0.02,
	},
	Birch: {
		formFactor:    0.45,
		fixedLogShare: 0.3,
		height:        birchHeight,
		taper:         birchTaper,
		logLimits:     assortmentLimits{minTopDiameterCm: 18, minLengthM: 4.3},
		defectShare:   0.55,
	},
	// Other broadleaves are sold as pulpwood only.
	OtherBroadleaf: {formFactor: 0.45, height: birchHeight, taper: birchTaper, defectShare: 1},
}

// pulpwoodLimits exclude the top of the stem, which is left in the forest.
var pulpwoodLimits = assortmentLimits{minTopDiameterCm: 6, minLengthM: 2.7}

// Fitted on 3,440 Finnish national forest inventory sample trees of 1988–2018, from the treevol
// data set of the R package lmfor 1.7. The RMSE of the fits is 2.4–2.7 m.
var (
	pineHeight   = heightCurve{a: 2.0495, b: 0.1575, m: 2, k: 0.383}
	spruceHeight = heightCurve{a: 2.2901, b: 0.2835, m: 3, k: 0.475}
	birchHeight  = heightCurve{a: 1.3566, b: 0.1736, m: 2, k: 0.720}
)

// Laasasenaho (1982), Taper curve and volume functions for pine, spruce and birch, Communicationes
// Instituti Forestalis Fenniae 108.
var (
	taperExponents = [8]float64{1, 2, 3, 5, 8, 13, 21, 34}
	pineTaper      = taperCurve{2.1288, -0.63157, -1.6082, 2.4886, -2.4147, 2.3619, -1.7539, 1.0817}
	spruceTaper    = taperCurve{2.3366, -3.2684, 3.6515, -2.2608, 0, 2.1501, -2.7412, 1.8876}
	birchTaper     = taperCurve{0.93838, 4.1060, -7.8517, 7.8993, -7.5018, 6.3863, -4.3918, 2.1604}
)
