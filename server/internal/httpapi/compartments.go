package httpapi

import (
	"context"

	"hahlo/server/internal/api"
	"hahlo/server/internal/apperror"
	"hahlo/server/internal/property"
)

func (h *handlers) GetCompartments(ctx context.Context, request api.GetCompartmentsRequestObject) (api.GetCompartmentsResponseObject, error) {
	switch query := request.Params; {
	case query.PropertyID != nil && query.Lat == nil && query.Lon == nil:
		id, err := property.ParseID(*query.PropertyID)
		if err != nil {
			return nil, err
		}
		lookup, err := h.Properties.FindByID(ctx, id)
		return api.GetCompartments200JSONResponse(lookup), err
	case query.PropertyID == nil && query.Lat != nil && query.Lon != nil:
		lookup, err := h.Properties.FindByPosition(ctx, api.Position{Lat: *query.Lat, Lon: *query.Lon})
		return api.GetCompartments200JSONResponse(lookup), err
	default:
		return nil, apperror.New(api.ErrorCodeInvalidRequest, "expected either propertyId, or both lat and lon")
	}
}
