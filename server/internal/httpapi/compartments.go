package httpapi

import (
	"context"
	"net/http"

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
		return compartmentsResponse(lookup), err
	case query.PropertyID == nil && query.Lat != nil && query.Lon != nil:
		lookup, err := h.Properties.FindByPosition(ctx, api.Position{Lat: *query.Lat, Lon: *query.Lon})
		return compartmentsResponse(lookup), err
	default:
		return nil, apperror.New(api.ErrorCodeInvalidRequest, "expected either propertyId, or both lat and lon")
	}
}

type compartmentsResponse property.Lookup

func (response compartmentsResponse) VisitGetCompartmentsResponse(w http.ResponseWriter) error {
	body, err := property.Lookup(response).MarshalJSON()
	if err != nil {
		return err
	}
	w.Header().Set("Content-Type", "application/json")
	_, err = w.Write(body)
	return err
}
