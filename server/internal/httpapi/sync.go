package httpapi

import (
	"context"

	"hahlo/server/internal/api"
)

func (h *handlers) SyncRecords(ctx context.Context, request api.SyncRecordsRequestObject) (api.SyncRecordsResponseObject, error) {
	response, err := h.Sync.Exchange(ctx, getUser(ctx), *request.Body)
	return api.SyncRecords200JSONResponse(response), err
}
