package prices

import (
	"fmt"
	"time"

	"hahlo/server/internal/api"
	"hahlo/server/internal/provider"
	"hahlo/server/internal/provider/luke"
)

// fallbackPeriodCount covers the latest month and the two before it.
const fallbackPeriodCount = 3

var products = []luke.Product{
	{Species: api.SpeciesPine, Assortment: api.AssortmentLog},
	{Species: api.SpeciesSpruce, Assortment: api.AssortmentLog},
	{Species: api.SpeciesBirch, Assortment: api.AssortmentLog},
	{Species: api.SpeciesPine, Assortment: api.AssortmentPulp},
	{Species: api.SpeciesSpruce, Assortment: api.AssortmentPulp},
	{Species: api.SpeciesBirch, Assortment: api.AssortmentPulp},
}

// BuildPriceSets returns the price set of every region, the whole country first. It fails when a
// product has no price for all standing sales, even after the fallbacks.
func BuildPriceSets(table luke.Table, fetchedAt time.Time) ([]api.PriceSet, error) {
	var priceSets []api.PriceSet
	for _, region := range luke.ListRegions() {
		standingPrices := selectPrices(table, region, luke.AllStandingSales)
		if len(standingPrices) < len(products) {
			return nil, fmt.Errorf("region %s has standing-sale prices for %d of %d products", region, len(standingPrices), len(products))
		}
		priceSets = append(priceSets, api.PriceSet{
			Region: region,
			Date:   provider.ToFinnishDate(table.PublishedAt),
			Period: table.Periods[0],
			Prices: standingPrices,
			FellingPrices: api.FellingPrices{
				FinalFelling:  selectPrices(table, region, luke.FinalFelling),
				Thinning:      selectPrices(table, region, luke.Thinning),
				FirstThinning: selectPrices(table, region, luke.FirstThinning),
			},
			FetchedAt: fetchedAt.UTC(),
		})
	}
	return priceSets, nil
}

// selectPrices omits a product that has no price.
func selectPrices(table luke.Table, region api.PriceRegion, saleType luke.SaleType) []api.MarketPrice {
	selected := []api.MarketPrice{}
	for _, product := range products {
		if price, isFound := findPrice(table, region, saleType, product); isFound {
			selected = append(selected, price)
		}
	}
	return selected
}

// findPrice tries the region's latest months, newest first, and then the whole country's.
func findPrice(table luke.Table, preferredRegion api.PriceRegion, saleType luke.SaleType, product luke.Product) (api.MarketPrice, bool) {
	for _, region := range []api.PriceRegion{preferredRegion, api.PriceRegionFI} {
		for _, period := range table.Periods[:min(fallbackPeriodCount, len(table.Periods))] {
			cell := luke.Cell{Product: product, Period: period, Region: region, SaleType: saleType}
			if eurPerM3, isFound := table.PricesEurM3[cell]; isFound {
				return api.MarketPrice{
					Species:    product.Species,
					Assortment: product.Assortment,
					EurPerM3:   eurPerM3,
					Period:     period,
					Region:     region,
				}, true
			}
		}
	}
	return api.MarketPrice{}, false
}
