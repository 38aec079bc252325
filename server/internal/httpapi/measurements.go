package httpapi

import (
	"context"

	"hahlo/server/internal/api"
	"hahlo/server/internal/measurement"
)

func (h *handlers) PutMeasurement(ctx context.Context, request api.PutMeasurementRequestObject) (api.PutMeasurementResponseObject, error) {
	registered, err := h.Measurements.Register(ctx, getUser(ctx).ID, request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.PutMeasurement200JSONResponse{MeasurementStateJSONResponse: convertMeasurement(registered)}, nil
}

func (h *handlers) GetMeasurement(ctx context.Context, request api.GetMeasurementRequestObject) (api.GetMeasurementResponseObject, error) {
	found, err := h.Measurements.Get(ctx, getUser(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetMeasurement200JSONResponse{MeasurementStateJSONResponse: convertMeasurement(found)}, nil
}

func (h *handlers) RetryMeasurement(ctx context.Context, request api.RetryMeasurementRequestObject) (api.RetryMeasurementResponseObject, error) {
	restarted, err := h.Measurements.Retry(ctx, getUser(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.RetryMeasurement200JSONResponse{MeasurementStateJSONResponse: convertMeasurement(restarted)}, nil
}

func (h *handlers) AcknowledgeMeasurement(ctx context.Context, request api.AcknowledgeMeasurementRequestObject) (api.AcknowledgeMeasurementResponseObject, error) {
	return api.AcknowledgeMeasurement204Response{}, h.Measurements.Acknowledge(ctx, getUser(ctx).ID, request.ID)
}

func (h *handlers) DeleteMeasurement(ctx context.Context, request api.DeleteMeasurementRequestObject) (api.DeleteMeasurementResponseObject, error) {
	return api.DeleteMeasurement204Response{}, h.Measurements.Delete(ctx, getUser(ctx).ID, request.ID)
}

func convertMeasurement(stored *measurement.Measurement) api.MeasurementStateJSONResponse {
	return api.MeasurementStateJSONResponse{
		ID:            stored.ClientID,
		Status:        stored.Status,
		Step:          stored.Step,
		ErrorCode:     stored.ErrorCode,
		VideoRemoteID: stored.FormatVideoID(),
		Counted:       stored.IsCounted,
		RetryCount:    stored.RetryCount,
		Result:        stored.Result,
	}
}
