package mensuration

import (
	"fmt"
	"math"
)

// The range of breast-height diameters that the formulas accept.
const (
	MinDBHCm = 1
	MaxDBHCm = 200
)

// Observation is what the analysis or the user states about one tree.
type Observation struct {
	ID int
	// DBHCm is the diameter over bark at breast height.
	DBHCm   float64
	Species Species
	// Probabilities are the networks'. A missing species has probability 0.
	Probabilities map[Species]float64
	// TallyWeight is 1 for a counted tree, 0.5 for a borderline tree and otherwise 0. With a basal
	// area factor of 1, it equals the basal area in m²/ha that the tree represents.
	TallyWeight      float64
	IsSpeciesUserSet bool
}

func (tree Observation) validate() error {
	if tree.TallyWeight != 0 && tree.TallyWeight != 0.5 && tree.TallyWeight != 1 {
		return fmt.Errorf("tallyWeight is %v, expected 0, 0.5 or 1", tree.TallyWeight)
	}
	if err := validateRange("dbhCm", tree.DBHCm, MinDBHCm, MaxDBHCm); err != nil {
		return err
	}
	return tree.Species.validate()
}

func validateObservations(trees []Observation) error {
	seenIDs := make(map[int]bool, len(trees))
	for _, tree := range trees {
		if seenIDs[tree.ID] {
			return fmt.Errorf("repeated tree id %d", tree.ID)
		}
		seenIDs[tree.ID] = true
		if err := tree.validate(); err != nil {
			return fmt.Errorf("tree %d: %w", tree.ID, err)
		}
	}
	return nil
}

func validateRange(name string, value, minimum, maximum float64) error {
	if math.IsNaN(value) || value < minimum || value > maximum {
		return fmt.Errorf("%s is %.4g, expected %v to %v", name, value, minimum, maximum)
	}
	return nil
}
