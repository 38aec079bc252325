package property

import (
	"encoding/json"
	"errors"
	"fmt"
	"time"
)

// Lookup is the API's CompartmentLookup. Its large members stay encoded from the cache to
// the response, because decoding their coordinates would take most of a request's time.
type Lookup struct {
	PropertyID    string          `json:"-"`
	Property      json.RawMessage `json:"property,omitempty"`
	Compartments  json.RawMessage `json:"-"`
	CompartmentID string          `json:"compartmentId,omitempty"`
	FetchedAt     time.Time       `json:"fetchedAt"`
	IsStale       bool            `json:"isStale"`
}

// MarshalJSON copies Compartments verbatim, where json.Marshal would scan every byte of it.
func (l Lookup) MarshalJSON() ([]byte, error) {
	type otherMembers Lookup
	encoded, err := json.Marshal(otherMembers(l))
	if err != nil {
		return nil, err
	}
	return fmt.Appendf(nil, `{"compartments":%s,%s`, l.Compartments, encoded[1:]), nil
}

func encodeLookup(source overlay, fetchedAt time.Time) (Lookup, error) {
	property, propertyError := json.Marshal(source.property)
	compartments, compartmentsError := json.Marshal(source.compartments)
	if err := errors.Join(propertyError, compartmentsError); err != nil {
		return Lookup{}, fmt.Errorf("encode property: %w", err)
	}
	return Lookup{PropertyID: source.property.ID, Property: property, Compartments: compartments, FetchedAt: fetchedAt.UTC()}, nil
}
