package luke

import (
	"errors"
	"fmt"
	"maps"
	"slices"
	"time"

	"hahlo/server/internal/api"
)

// SaleType is Luke's code of a felling method, or of all standing sales.
type SaleType string

// The sale types that have stumpage prices.
const (
	AllStandingSales SaleType = "PKAUP"
	FinalFelling     SaleType = "UUD"
	Thinning         SaleType = "HAR"
	FirstThinning    SaleType = "ENS"
)

const (
	measureDimension  = "INFO"
	monthDimension    = "M"
	regionDimension   = "MPKH"
	saleTypeDimension = "KAUP"
	productDimension  = "PTL"
	priceMeasureCode  = "E_M3"
)

var regionsByCode = map[string]api.PriceRegion{
	"SSS":    api.PriceRegionFI,
	"MPKH01": api.PriceRegionMPKH01,
	"MPKH02": api.PriceRegionMPKH02,
	"MPKH03": api.PriceRegionMPKH03,
	"MPKH04": api.PriceRegionMPKH04,
	"MPKH05": api.PriceRegionMPKH05,
	"MPKH06": api.PriceRegionMPKH06,
	"MPKH07": api.PriceRegionMPKH07,
	"MPKH08": api.PriceRegionMPKH08,
}

var productsByCode = map[string]Product{
	"TUK_MA": {api.SpeciesPine, api.AssortmentLog},
	"TUK_KU": {api.SpeciesSpruce, api.AssortmentLog},
	"TUK_KO": {api.SpeciesBirch, api.AssortmentLog},
	"KUI_MA": {api.SpeciesPine, api.AssortmentPulp},
	"KUI_KU": {api.SpeciesSpruce, api.AssortmentPulp},
	"KUI_KO": {api.SpeciesBirch, api.AssortmentPulp},
}

// Product is what a price applies to, such as pine logs.
type Product struct {
	Species    api.Species
	Assortment api.Assortment
}

// Cell identifies one price of a Table.
type Cell struct {
	Product
	Period   string
	Region   api.PriceRegion
	SaleType SaleType
}

// Table holds stumpage prices over bark, without VAT.
type Table struct {
	PublishedAt time.Time
	// Periods are the months that have prices, such as 2026-11, newest first. There is at least one.
	Periods []string
	// PricesEurM3 has no entry for a cell that Luke leaves empty.
	PricesEurM3 map[Cell]float64
}

// ListRegions returns the whole country and the eight price regions.
func ListRegions() []api.PriceRegion {
	return slices.Sorted(maps.Values(regionsByCode))
}

func parseTable(body []byte) (Table, error) {
	source, err := parseDataset(body)
	if err != nil {
		return Table{}, err
	}
	table := Table{PublishedAt: source.Updated, PricesEurM3: map[Cell]float64{}}
	periods := map[string]bool{}
	for offset, value := range source.Values {
		codes := source.findCodes(offset)
		region, isKnownRegion := regionsByCode[codes[regionDimension]]
		product, isKnownProduct := productsByCode[codes[productDimension]]
		if value == nil || *value <= 0 || codes[measureDimension] != priceMeasureCode || !isKnownRegion || !isKnownProduct {
			continue
		}
		month, err := time.Parse("2006M01", codes[monthDimension])
		if err != nil {
			return Table{}, fmt.Errorf("dimension %s: %w", monthDimension, err)
		}
		cell := Cell{Product: product, Period: month.Format("2006-01"), Region: region, SaleType: SaleType(codes[saleTypeDimension])}
		table.PricesEurM3[cell] = *value
		periods[cell.Period] = true
	}
	if len(periods) == 0 {
		return Table{}, errors.New("the table has no prices")
	}
	table.Periods = slices.Sorted(maps.Keys(periods))
	slices.Reverse(table.Periods)
	return table, nil
}
