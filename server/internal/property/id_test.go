package property

import (
	"testing"

	"hahlo/server/internal/api"
	"hahlo/server/internal/apperror"
)

func TestParseIDAcceptsEverySpelling(t *testing.T) {
	for _, text := range []string{
		"91-403-2-15", "091-403-0002-0015", "09140300020015", "91 403 2 15", " 91 - 403 - 2 - 15\n",
		"91–403—2−15", "91\u2011403\u00a02\u00ad15", "\u200b09140300020015",
	} {
		id, err := ParseID(text)
		if err != nil || id.String() != "91-403-2-15" || id.Reference() != "09140300020015" {
			t.Errorf("ParseID(%q) = %v, %v, expected 91-403-2-15", text, id, err)
		}
	}
}

func TestParseIDAcceptsUnitZero(t *testing.T) {
	if id, err := ParseID("91-4-9901-0"); err != nil || id.Reference() != "09100499010000" {
		t.Errorf("got %v, %v, expected 09100499010000", id, err)
	}
}

func TestParseIDRejectsOtherText(t *testing.T) {
	for _, text := range []string{"", "12-ab", "2:15", "91-403-2", "91-403-2-15-1", "9140300020015", "1234-403-2-15", "91-403-2-15'", "M601"} {
		if _, err := ParseID(text); !apperror.HasCode(err, api.ErrorCodeInvalidPropertyID) {
			t.Errorf("ParseID(%q) = %v, expected invalid_property_id", text, err)
		}
	}
}

func TestParseIDRecognizesAnUnseparatedParcel(t *testing.T) {
	for _, text := range []string{"91-403-2-15-M601", "91 403 2 15 m 601", "09140300020015M0601"} {
		if _, err := ParseID(text); !apperror.HasCode(err, api.ErrorCodeUnseparatedParcel) {
			t.Errorf("ParseID(%q) = %v, expected unseparated_parcel", text, err)
		}
	}
}

func FuzzParseID(f *testing.F) {
	for _, seed := range []string{"91 – 403 2 15", "09140300020015", "91-403-2-15-M601"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		id, err := ParseID(text)
		if apperror.HasCode(err, api.ErrorCodeInvalidPropertyID) || apperror.HasCode(err, api.ErrorCodeUnseparatedParcel) {
			return
		}
		if err != nil {
			t.Fatalf("the error has no code: %v", err)
		}
		for _, formatted := range []string{id.String(), id.Reference()} {
			if parsed, err := ParseID(formatted); err != nil || parsed != id {
				t.Errorf("ParseID(%q) = %v, %v, expected %v", formatted, parsed, err, id)
			}
		}
	})
}
