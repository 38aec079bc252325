package provider

import (
	"time"

	"github.com/oapi-codegen/runtime/types"
)

// ToFinnishDate returns the calendar date of a provider's timestamp. Dates are sent as local
// midnight, which has the same date at UTC+3 in both winter and summer.
func ToFinnishDate(timestamp time.Time) types.Date {
	year, month, day := timestamp.UTC().Add(3 * time.Hour).Date()
	return types.Date{Time: time.Date(year, month, day, 0, 0, 0, 0, time.UTC)}
}
