package mensuration

import (
	"slices"
	"testing"
)

func TestParseSpeciesListIgnoresCaseAndSpaces(t *testing.T) {
	expected := []Species{Spruce, OtherBroadleaf}
	for _, text := range []string{"spruce,other_broadleaf", " Spruce , OTHER broadleaf ", "spruce,other-broadleaf"} {
		if list, err := ParseSpeciesList(text); err != nil || !slices.Equal(list, expected) {
			t.Errorf("ParseSpeciesList(%q) = %v, %v, expected %v", text, list, err, expected)
		}
	}
}

func TestParseSpeciesListNamesTheInvalidSpecies(t *testing.T) {
	for text, expected := range map[string]string{
		"pine,oak":        `unknown species "oak"`,
		"pine,birch,PINE": `repeated species "pine"`,
		"pine,,birch":     "empty species at position 2",
		"":                "empty species at position 1",
	} {
		_, err := ParseSpeciesList(text)
		assertErrorContains(t, err, expected)
	}
}

func FuzzParsedSpeciesListIsAcceptedForReassignment(f *testing.F) {
	f.Add("Spruce, other broadleaf")
	f.Fuzz(func(t *testing.T, text string) {
		list, err := ParseSpeciesList(text)
		if err != nil {
			return
		}
		if _, err := ReassignSpecies([]Observation{buildTree(1, Pine, 20)}, list); err != nil {
			t.Error(err)
		}
	})
}
