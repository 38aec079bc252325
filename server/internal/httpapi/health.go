package httpapi

import (
	"context"

	"hahlo/server/internal/api"
)

func (h *handlers) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200JSONResponse{HealthJSONResponse: api.HealthJSONResponse{Status: "ok"}}, nil
}

func (h *handlers) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	return api.GetReadiness200JSONResponse{HealthJSONResponse: api.HealthJSONResponse{Status: "ok"}}, h.CheckReadiness(ctx)
}
