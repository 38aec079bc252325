package forestcentre

import (
	"cmp"
	"math"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"hahlo/server/internal/api"
	"hahlo/server/internal/provider"
)

// attributes are the fields of v2:stand that are in use. Any of them can be null.
type attributes struct {
	StandID              code       `json:"standid"`
	MunicipalityNumber   code       `json:"municipalitynumber"`
	StandNumber          code       `json:"standnumber"`
	StandNumberExtension code       `json:"standnumberextension"`
	DevelopmentClass     code       `json:"developmentclass"`
	MainTreeSpecies      code       `json:"maintreespecies"`
	CuttingType          code       `json:"cuttingtype"`
	CuttingRestriction   code       `json:"cuttingrestriction"`
	CuttingProposalYear  *int       `json:"cuttingproposalyear"`
	MeasurementDate      *time.Time `json:"measurementdate"`
	TreeStandDataDate    *time.Time `json:"treestanddatadate"`
	ProportionPine       float64    `json:"proportionpine"`
	ProportionSpruce     float64    `json:"proportionspruce"`
	ProportionOther      float64    `json:"proportionother"`
	MeanAge              *float64   `json:"meanage"`
	BasalArea            *float64   `json:"basalarea"`
	StemCount            *float64   `json:"stemcount"`
	MeanDiameter         *float64   `json:"meandiameter"`
	MeanHeight           *float64   `json:"meanheight"`
	Volume               *float64   `json:"volume"`
	SawlogVolume         *float64   `json:"sawlogvolume"`
	PulpwoodVolume       *float64   `json:"pulpwoodvolume"`
}

func convertAttributes(source attributes) api.Compartment {
	compartment := api.Compartment{
		ID:               string(source.StandID),
		Number:           string(cmp.Or(source.StandNumber, source.StandID)),
		MainSpecies:      decodeSpecies(source.MainTreeSpecies),
		SpeciesShares:    convertShares(source),
		AgeYears:         roundToInt(source.MeanAge),
		VolumeM3Ha:       source.Volume,
		LogM3Ha:          source.SawlogVolume,
		PulpM3Ha:         source.PulpwoodVolume,
		BasalAreaM2Ha:    source.BasalArea,
		TrunksPerHa:      roundToInt(source.StemCount),
		MeanDiameterCm:   source.MeanDiameter,
		MeanHeightM:      source.MeanHeight,
		DevelopmentClass: decodeDevelopmentClass(source.DevelopmentClass),
		ProposedFelling:  decodeFellingType(source.CuttingType),
		InventoryDate:    convertDate(source.MeasurementDate),
		DataDate:         convertDate(source.TreeStandDataDate),
		// The restriction codes are unconfirmed, so any code but 0 is flagged.
		HasFellingRestriction: source.CuttingRestriction != "" && source.CuttingRestriction != "0",
	}
	if source.StandNumberExtension != "" {
		compartment.Number += "." + string(source.StandNumberExtension)
	}
	if compartment.ProposedFelling != nil {
		compartment.ProposedFellingYear = source.CuttingProposalYear
	}
	return compartment
}

func convertShares(source attributes) *api.OfficialSpeciesShares {
	if source.ProportionPine+source.ProportionSpruce+source.ProportionOther <= 0 {
		return nil
	}
	toPercent := func(proportion float64) float64 { return math.Round(proportion*1000) / 10 }
	return &api.OfficialSpeciesShares{
		PinePct:   toPercent(source.ProportionPine),
		SprucePct: toPercent(source.ProportionSpruce),
		OtherPct:  toPercent(source.ProportionOther),
	}
}

func convertDate(timestamp *time.Time) *types.Date {
	if timestamp == nil {
		return nil
	}
	return new(provider.ToFinnishDate(*timestamp))
}

func roundToInt(value *float64) *int {
	if value == nil {
		return nil
	}
	return new(int(math.Round(*value)))
}
