package property

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"hahlo/server/internal/api"
	"hahlo/server/internal/apperror"
)

var (
	// separatorPattern matches spaces, dashes, the minus sign and the invisible characters of pasted text.
	separatorPattern   = regexp.MustCompile(`[\s\p{Z}\p{Pd}\p{Cf}\x{2212}]+`)
	separatedPattern   = regexp.MustCompile(`^(\d{1,3})-(\d{1,3})-(\d{1,4})-(\d{1,4})$`)
	referencePattern   = regexp.MustCompile(`^(\d{3})(\d{3})(\d{4})(\d{4})$`)
	unseparatedPattern = regexp.MustCompile(`-?[Mm]-?\d{1,4}$`)
)

// ID is a Finnish property identifier: municipality, location area, group and unit.
type ID [4]int

// ParseID accepts 14 digits, or four groups with or without leading zeros. Spaces and typographic
// dashes count as hyphens. It fails with invalid_property_id or unseparated_parcel.
func ParseID(text string) (ID, error) {
	normalized := strings.Trim(separatorPattern.ReplaceAllString(text, "-"), "-")
	withoutSuffix := unseparatedPattern.ReplaceAllString(normalized, "")
	match := separatedPattern.FindStringSubmatch(referencePattern.ReplaceAllString(withoutSuffix, "$1-$2-$3-$4"))
	if match == nil {
		return ID{}, apperror.New(api.ErrorCodeInvalidPropertyID,
			"propertyId is %q, expected 14 digits or four groups such as 91-403-2-15", text)
	}
	if withoutSuffix != normalized {
		return ID{}, apperror.New(api.ErrorCodeUnseparatedParcel,
			"propertyId %q is an unseparated parcel, which has no surveyed boundary", text)
	}
	var id ID
	for index, digits := range match[1:] {
		id[index], _ = strconv.Atoi(digits) // The pattern admits only one to four digits.
	}
	return id, nil
}

// String returns the short form, such as 91-403-2-15.
func (id ID) String() string {
	return fmt.Sprintf("%d-%d-%d-%d", id[0], id[1], id[2], id[3])
}

// Reference returns the 14-digit form, such as 09140300020015.
func (id ID) Reference() string {
	return fmt.Sprintf("%03d%03d%04d%04d", id[0], id[1], id[2], id[3])
}

// MunicipalityCode can be the code of a former municipality.
func (id ID) MunicipalityCode() int { return id[0] }
