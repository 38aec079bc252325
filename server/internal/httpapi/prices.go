package httpapi

import (
	"context"

	"hahlo/server/internal/api"
	"hahlo/server/internal/prices"
)

func (h *handlers) GetPrices(ctx context.Context, request api.GetPricesRequestObject) (api.GetPricesResponseObject, error) {
	var regionText string
	if request.Params.Region != nil {
		regionText = *request.Params.Region
	}
	region, err := prices.ParseRegion(regionText)
	if err != nil {
		return nil, err
	}
	priceSet, err := h.Prices.GetPriceSet(ctx, region)
	return api.GetPrices200JSONResponse(priceSet), err
}
