package forestcentre

import (
	"strconv"
	"strings"

	"hahlo/server/internal/api"
)

// code is an identifier that the service sends as a string or as a number. It is empty for null.
type code string

// UnmarshalJSON implements json.Unmarshaler.
func (c *code) UnmarshalJSON(data []byte) error {
	if text := string(data); text != "null" {
		*c = code(strings.Trim(text, `" `))
	}
	return nil
}

// toInt returns 0 for a code that is not a number.
func (c code) toInt() int {
	number, err := strconv.Atoi(string(c))
	if err != nil {
		return 0
	}
	return number
}

func decodeSpecies(speciesCode code) *api.OfficialSpecies {
	switch speciesCode.toInt() {
	case 1:
		return new(api.OfficialSpeciesPine)
	case 2:
		return new(api.OfficialSpeciesSpruce)
	case 3, 4, 27:
		return new(api.OfficialSpeciesBirch)
	case 5, 6, 7, 9, 13, 15, 17, 18, 20, 21, 24, 25, 26, 28:
		return new(api.OfficialSpeciesOtherBroadleaf)
	case 29:
		return new(api.OfficialSpeciesBroadleaf)
	case 8, 10, 11, 12, 14, 16, 19, 22, 23, 30:
		return new(api.OfficialSpeciesOtherConifer)
	default:
		return nil
	}
}

var developmentClasses = map[code]api.DevelopmentClass{
	"A0": api.DevelopmentClassOpen,
	"S0": api.DevelopmentClassSeedTrees,
	"T1": api.DevelopmentClassSmallSeedlings,
	"T2": api.DevelopmentClassAdvancedSeedlings,
	"Y1": api.DevelopmentClassSeedlingsWithOverstorey,
	"02": api.DevelopmentClassYoungThinning,
	"03": api.DevelopmentClassAdvancedThinning,
	"04": api.DevelopmentClassMature,
	"05": api.DevelopmentClassShelterwood,
	"ER": api.DevelopmentClassUnevenAged,
}

func decodeDevelopmentClass(classCode code) *api.DevelopmentClass {
	if class, isKnown := developmentClasses[classCode]; isKnown {
		return &class
	}
	return nil
}

func decodeFellingType(fellingCode code) *api.ProposedFellingType {
	switch fellingCode.toInt() {
	case 0: // No proposal, or a proposal to leave the stand alone.
		return nil
	case 1:
		return new(api.ProposedFellingTypeOverstoreyRemoval)
	case 2:
		return new(api.ProposedFellingTypeFirstThinning)
	case 3, 11, 12:
		return new(api.ProposedFellingTypeThinning)
	case 4, 5, 6, 7, 8:
		return new(api.ProposedFellingTypeFinalFelling)
	case 14, 15:
		return new(api.ProposedFellingTypeContinuousCover)
	default:
		return new(api.ProposedFellingTypeOther)
	}
}
