package luke

import (
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"time"
)

// dataset is a JSON-stat 2.0 data set. In Values, the last dimension varies fastest.
type dataset struct {
	Updated      time.Time `json:"updated"`
	DimensionIDs []string  `json:"id"`
	Dimensions   map[string]struct {
		Category struct {
			Index map[string]int `json:"index"`
		} `json:"category"`
	} `json:"dimension"`
	Values []*float64 `json:"value"`

	// codesByDimension holds the category codes in index order.
	codesByDimension map[string][]string
}

func parseDataset(body []byte) (dataset, error) {
	source := dataset{codesByDimension: map[string][]string{}}
	if err := json.Unmarshal(body, &source); err != nil {
		return dataset{}, err
	}
	if source.Updated.IsZero() {
		return dataset{}, errors.New(`member "updated" is missing`)
	}
	cellCount := 1
	for _, dimensionID := range source.DimensionIDs {
		codes, err := sortCodesByIndex(source.Dimensions[dimensionID].Category.Index)
		if err != nil {
			return dataset{}, fmt.Errorf("dimension %s: %w", dimensionID, err)
		}
		source.codesByDimension[dimensionID] = codes
		cellCount *= len(codes)
	}
	if cellCount != len(source.Values) {
		return dataset{}, fmt.Errorf("got %d values for %d cells", len(source.Values), cellCount)
	}
	return source, nil
}

func sortCodesByIndex(indexes map[string]int) ([]string, error) {
	codes := make([]string, len(indexes))
	for code, index := range indexes {
		if index < 0 || index >= len(codes) || codes[index] != "" {
			return nil, fmt.Errorf("index %d of category %q is repeated or out of range", index, code)
		}
		codes[index] = code
	}
	return codes, nil
}

// findCodes returns each dimension's category code for an offset into Values.
func (d dataset) findCodes(offset int) map[string]string {
	cellCodes := make(map[string]string, len(d.DimensionIDs))
	for _, dimensionID := range slices.Backward(d.DimensionIDs) {
		codes := d.codesByDimension[dimensionID]
		cellCodes[dimensionID] = codes[offset%len(codes)]
		offset /= len(codes)
	}
	return cellCodes
}
