package luke

import (
	"slices"
	"strings"
	"testing"

	"github.com/google/go-cmp/cmp"

	"hahlo/server/internal/api"
)

// The categories are listed out of index order, and the newest month is empty.
const sampleResponse = `{
  "updated": "2026-12-17T06:00:00Z",
  "id": ["INFO", "M", "MPKH", "KAUP", "PTL"],
  "dimension": {
    "INFO": {"category": {"index": {"E_M3": 0}}},
    "M": {"category": {"index": {"2026M11": 1, "2026M10": 0, "2026M12": 2}}},
    "MPKH": {"category": {"index": {"SSS": 0}}},
    "KAUP": {"category": {"index": {"UUD": 0}}},
    "PTL": {"category": {"index": {"KUI_KO": 1, "TUK_MA": 0}}}
  },
  "value": [78, 0, 79.5, 24.25, null, null],
  "status": {"4": "..", "5": ".."}
}`

func TestParseTableMapsValuesToCellsAndSkipsGaps(t *testing.T) {
	pineLog, birchPulp := Product{api.SpeciesPine, api.AssortmentLog}, Product{api.SpeciesBirch, api.AssortmentPulp}
	expected := map[Cell]float64{
		{pineLog, "2026-10", api.PriceRegionFI, FinalFelling}:   78,
		{pineLog, "2026-11", api.PriceRegionFI, FinalFelling}:   79.5,
		{birchPulp, "2026-11", api.PriceRegionFI, FinalFelling}: 24.25,
	}

	table, err := parseTable([]byte(sampleResponse))

	if difference := cmp.Diff(expected, table.PricesEurM3); err != nil || difference != "" {
		t.Error(err, difference)
	}
}

func TestParseTableListsMonthsWithPricesNewestFirst(t *testing.T) {
	table, err := parseTable([]byte(sampleResponse))

	if expected := []string{"2026-11", "2026-10"}; err != nil || !slices.Equal(table.Periods, expected) {
		t.Errorf("got %v, %v, expected %v", table.Periods, err, expected)
	}
}

func TestParseTableRejectsAMalformedResponse(t *testing.T) {
	for name, replacement := range map[string][2]string{
		"HTML page":                 {sampleResponse, "<html>Maintenance</html>"},
		"no publication date":       {`"updated"`, `"changed"`},
		"too few values":            {"78, 0, ", ""},
		"index out of range":        {`"KUI_KO": 1`, `"KUI_KO": 2`},
		"unknown month format":      {"2026M11", "2026/11"},
		"volumes instead of prices": {"E_M3", "M3T"},
		"renamed dimension":         {"MPKH", "ALUE"},
	} {
		if _, err := parseTable([]byte(strings.ReplaceAll(sampleResponse, replacement[0], replacement[1]))); err == nil {
			t.Errorf("%s: expected an error", name)
		}
	}
}

func FuzzParseTable(f *testing.F) {
	f.Add([]byte(sampleResponse))
	f.Fuzz(func(t *testing.T, body []byte) {
		table, err := parseTable(body)
		if err == nil && (table.PublishedAt.IsZero() || table.Periods[0] != slices.Max(table.Periods)) {
			t.Errorf("PublishedAt is %v and Periods is %v, expected a date and the newest month first", table.PublishedAt, table.Periods)
		}
		for cell, price := range table.PricesEurM3 {
			if price <= 0 || !slices.Contains(table.Periods, cell.Period) {
				t.Errorf("cell %v has the price %v in periods %v", cell, price, table.Periods)
			}
		}
	})
}
