package providerfake

import (
	"encoding/json"
	"fmt"
	"math"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"time"
)

const (
	tableMonthCount    = 24
	publicationAgeDays = 5
)

var (
	productCodes = []string{"TUK_MA", "TUK_KU", "TUK_KO", "KUI_MA", "KUI_KU", "KUI_KO"}
	// nationalPricesEurM3 are in the order of productCodes.
	nationalPricesEurM3 = map[string][]float64{
		"PKAUP": {77.4, 82.9, 62.8, 22.6, 24.3, 22.9},
		"UUD":   {79.5, 84.6, 64.9, 26.1, 27.3, 25.7},
		"HAR":   {69.4, 71.9, 56.2, 21.1, 22, 21.5},
		"ENS":   {51.2, 50.6, 41.8, 16.2, 16.6, 16.3},
	}
	regionCodes = []string{"SSS", "MPKH01", "MPKH02", "MPKH03", "MPKH04", "MPKH05", "MPKH06", "MPKH07", "MPKH08"}
	// regionFactors are in the order of regionCodes.
	regionFactors = []float64{1, 1.005, 1.012, 0.995, 1.018, 0.985, 0.955, 0.93, 0.87}
)

type variable struct {
	id    string
	codes []string
}

type selection struct {
	Code      string `json:"code"`
	Selection struct {
		Filter string   `json:"filter"`
		Values []string `json:"values"`
	} `json:"selection"`
}

// servePrices answers a PxWeb v1 query in JSON-stat 2.0, with the categories in table order.
func servePrices(w http.ResponseWriter, r *http.Request, now time.Time) {
	var request struct {
		Query    []selection             `json:"query"`
		Response struct{ Format string } `json:"response"`
	}
	if err := json.NewDecoder(r.Body).Decode(&request); err != nil || request.Response.Format != "json-stat2" {
		http.Error(w, "expected a PxWeb query with the format json-stat2", http.StatusBadRequest)
		return
	}
	publishedAt := now.UTC().Truncate(24*time.Hour).AddDate(0, 0, -publicationAgeDays).Add(6 * time.Hour)
	variables := listVariables(publishedAt)
	for _, query := range request.Query {
		if err := applySelection(variables, query); err != nil {
			http.Error(w, err.Error(), http.StatusBadRequest)
			return
		}
	}
	writeJSON(w, encodeDataset(variables, publishedAt))
}

func listVariables(publishedAt time.Time) []variable {
	var monthCodes []string
	firstOfMonth := publishedAt.AddDate(0, 0, 1-publishedAt.Day())
	for monthOffset := -tableMonthCount; monthOffset < 0; monthOffset++ {
		monthCodes = append(monthCodes, firstOfMonth.AddDate(0, monthOffset, 0).Format("2006M01"))
	}
	return []variable{
		{"INFO", []string{"E_M3"}},
		{"M", monthCodes},
		{"MPKH", regionCodes},
		{"KAUP", []string{"PKAUP", "UUD", "HAR", "ENS"}},
		{"PTL", productCodes},
	}
}

func applySelection(variables []variable, query selection) error {
	index := slices.IndexFunc(variables, func(candidate variable) bool { return candidate.id == query.Code })
	values := query.Selection.Values
	if index < 0 || len(values) == 0 {
		return fmt.Errorf("variable %q is unknown or has no selected values", query.Code)
	}
	codes := variables[index].codes
	if query.Selection.Filter == "top" {
		count, err := strconv.Atoi(values[0])
		if err != nil || count < 1 {
			return fmt.Errorf("filter top has the value %q, expected a positive integer", values[0])
		}
		variables[index].codes = codes[max(len(codes)-count, 0):]
		return nil
	}
	variables[index].codes = slices.DeleteFunc(slices.Clone(codes), func(code string) bool { return !slices.Contains(values, code) })
	if len(variables[index].codes) != len(values) {
		return fmt.Errorf("variable %q has an unknown or repeated value in %v", query.Code, values)
	}
	return nil
}

func encodeDataset(variables []variable, publishedAt time.Time) map[string]any {
	var ids []string
	var sizes []int
	dimensions := map[string]any{}
	for _, dimension := range variables {
		indexes := map[string]int{}
		for index, code := range dimension.codes {
			indexes[code] = index
		}
		ids, sizes = append(ids, dimension.id), append(sizes, len(indexes))
		dimensions[dimension.id] = map[string]any{"category": map[string]any{"index": indexes}}
	}
	values := listPrices(len(variables[1].codes), variables[2].codes, variables[3].codes, variables[4].codes)
	statuses := map[int]string{}
	for offset, value := range values {
		if value == nil {
			statuses[offset] = ".."
		}
	}
	return map[string]any{
		"version": "2.0", "class": "dataset", "updated": publishedAt,
		"id": ids, "size": sizes, "dimension": dimensions, "value": values, "status": statuses,
	}
}

func listPrices(monthCount int, regions, saleTypes, products []string) []*float64 {
	var values []*float64
	for ageMonths := monthCount - 1; ageMonths >= 0; ageMonths-- {
		for _, region := range regions {
			for _, saleType := range saleTypes {
				for _, product := range products {
					values = append(values, computePrice(ageMonths, region, saleType, product))
				}
			}
		}
	}
	return values
}

// computePrice leaves gaps like those of the real table: regional logs from first thinnings, and
// birch logs in the north.
func computePrice(ageMonths int, region, saleType, product string) *float64 {
	isRegionalFirstThinningLog := region != "SSS" && saleType == "ENS" && strings.HasPrefix(product, "TUK")
	isNorthernBirchLog := product == "TUK_KO" && (region == "MPKH08" || (region == "MPKH07" && ageMonths == 0))
	if isRegionalFirstThinningLog || isNorthernBirchLog {
		return nil
	}
	price := nationalPricesEurM3[saleType][slices.Index(productCodes, product)] * regionFactors[slices.Index(regionCodes, region)]
	return new(roundToHundredths(price * (1 + 0.004*float64(ageMonths))))
}

func roundToHundredths(value float64) float64 { return math.Round(value*100) / 100 }
