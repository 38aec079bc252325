package httpapi

import (
	"context"

	"hahlo/server/internal/api"
	"hahlo/server/internal/apperror"
	"hahlo/server/internal/standresult"
)

func (h *handlers) RecalculateResult(ctx context.Context, request api.RecalculateResultRequestObject) (api.RecalculateResultResponseObject, error) {
	body := request.Body
	corrected, err := standresult.Correct(body.Result, body.Correction, &body.Lat)
	if err != nil {
		return nil, apperror.New(api.ErrorCodeInvalidCorrection, "%v", err)
	}
	priced, err := h.Prices.PriceResult(ctx, corrected, body.PriceRegion)
	return api.RecalculateResult200JSONResponse(priced), err
}
