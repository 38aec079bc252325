package api_test

import (
	"net/http"
	"testing"

	"hahlo/server/dev/servertest"
	"hahlo/server/internal/api"
)

func TestPricesFollowTheRegionParameter(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewDevice()
	device.WaitForPrices()

	for query, expected := range map[string]api.PriceRegion{"": "FI", "?region=fi": "FI", "?region=%20mpkh08": "MPKH08"} {
		priceSet := servertest.DecodeBody[api.PriceSet](device.Send("GET", "/prices"+query, nil))
		servertest.AssertEqual(t, "region of "+query, priceSet.Region, expected)
	}
}

func TestMissingRegionalPriceComesFromTheWholeCountry(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewDevice()
	device.WaitForPrices()

	priceSet := servertest.DecodeBody[api.PriceSet](device.Send("GET", "/prices?region=MPKH02", nil))

	expected := api.MarketPrice{Species: "pine", Assortment: "log", EurPerM3: 51.2, Period: priceSet.Period, Region: "FI"}
	servertest.AssertEqual(t, "first-thinning pine logs", priceSet.FellingPrices.FirstThinning[0], expected)
}

func TestUnknownPriceRegionIsRefused(t *testing.T) {
	t.Parallel()
	response := servertest.Start(t).NewDevice().Send("GET", "/prices?region=SE", nil)

	response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}
