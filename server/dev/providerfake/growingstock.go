package providerfake

// growingStock describes a stand's trees in the Forest Centre's codes. A zero value is sent as null.
type growingStock struct {
	developmentClass, mainSpecies string
	// proportions are those of pine, spruce and other species.
	proportions                              [3]float64
	ageYears                                 int
	basalArea, diameterCm, heightM, logShare float64
	cuttingType, cuttingRestriction          string
	cuttingYear                              int
}

var (
	maturePine = growingStock{
		developmentClass: "04", mainSpecies: "1", proportions: [3]float64{0.72, 0.21, 0.07}, ageYears: 84,
		basalArea: 21.5, diameterCm: 26.8, heightM: 21.4, logShare: 0.69, cuttingType: "5", cuttingYear: 2029,
	}
	matureSpruce = growingStock{
		developmentClass: "04", mainSpecies: "2", proportions: [3]float64{0.11, 0.83, 0.06}, ageYears: 78,
		basalArea: 28, diameterCm: 28.6, heightM: 23.8, logShare: 0.76, cuttingType: "5", cuttingYear: 2027,
	}
	thinningPine = growingStock{
		developmentClass: "03", mainSpecies: "1", proportions: [3]float64{0.86, 0.09, 0.05}, ageYears: 52,
		basalArea: 22, diameterCm: 20.3, heightM: 17.6, logShare: 0.38, cuttingType: "3", cuttingYear: 2031,
	}
	thinningSpruce = growingStock{
		developmentClass: "03", mainSpecies: "2", proportions: [3]float64{0.14, 0.71, 0.15}, ageYears: 46,
		basalArea: 26, diameterCm: 21.2, heightM: 18.9, logShare: 0.44, cuttingType: "3", cuttingYear: 2028,
	}
	thinningBroadleaf = growingStock{
		developmentClass: "03", mainSpecies: "29", proportions: [3]float64{0.04, 0.22, 0.74}, ageYears: 41,
		basalArea: 19, diameterCm: 19.1, heightM: 20.2, logShare: 0.21,
	}
	youngPine = growingStock{
		developmentClass: "02", mainSpecies: "1", proportions: [3]float64{0.78, 0.06, 0.16}, ageYears: 29,
		basalArea: 20, diameterCm: 13.4, heightM: 12.1, cuttingType: "2", cuttingYear: 2027,
	}
	protectedSpruce = growingStock{
		developmentClass: "04", mainSpecies: "2", proportions: [3]float64{0.05, 0.68, 0.27}, ageYears: 112,
		basalArea: 29, diameterCm: 30.2, heightM: 24.1, logShare: 0.66, cuttingRestriction: "1",
	}
	spruceSeedlings = growingStock{
		developmentClass: "T1", mainSpecies: "2", proportions: [3]float64{0.1, 0.75, 0.15}, ageYears: 5, heightM: 1.1,
	}
	// openMire has no development class and no tree data.
	openMire = growingStock{}
)
