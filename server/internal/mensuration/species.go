package mensuration

import (
	"errors"
	"fmt"
	"slices"
	"strings"
)

// Species is a tree species, spelled as in the API.
type Species string

// The species that the analysis distinguishes.
const (
	Pine           Species = "pine"
	Spruce         Species = "spruce"
	Birch          Species = "birch"
	OtherBroadleaf Species = "other_broadleaf"
)

var allSpecies = []Species{Pine, Spruce, Birch, OtherBroadleaf}

// ParseSpeciesList parses a comma-separated list such as "Spruce, other broadleaf". Letter case and
// outer spaces are ignored. The error names an unknown, repeated or empty species.
func ParseSpeciesList(text string) ([]Species, error) {
	var list []Species
	for name := range strings.SplitSeq(text, ",") {
		words := strings.Fields(strings.ReplaceAll(strings.ToLower(name), "-", "_"))
		list = append(list, Species(strings.Join(words, "_")))
	}
	if err := validateSpeciesList(list); err != nil {
		return nil, fmt.Errorf("species list %q: %w", text, err)
	}
	return list, nil
}

func validateSpeciesList(list []Species) error {
	if len(list) == 0 {
		return errors.New("empty species list")
	}
	for index, species := range list {
		if species == "" {
			return fmt.Errorf("empty species at position %d", index+1)
		}
		if err := species.validate(); err != nil {
			return err
		}
		if slices.Contains(list[:index], species) {
			return fmt.Errorf("repeated species %q", species)
		}
	}
	return nil
}

func (species Species) validate() error {
	if !slices.Contains(allSpecies, species) {
		return fmt.Errorf("unknown species %q, expected one of %v", species, allSpecies)
	}
	return nil
}
