package httpapi

import (
	"context"
	"fmt"
	"io"

	"hahlo/server/internal/api"
)

func (h *handlers) GetPanorama(ctx context.Context, request api.GetPanoramaRequestObject) (api.GetPanoramaResponseObject, error) {
	file, err := h.Measurements.OpenPanorama(ctx, getUser(ctx).ID, request.ID)
	return api.GetPanorama200ImageJpegResponse{JpegImageJpegResponse: api.JpegImageJpegResponse{Body: file}}, err
}

func (h *handlers) GetThumbnail(ctx context.Context, request api.GetThumbnailRequestObject) (api.GetThumbnailResponseObject, error) {
	file, err := h.Measurements.OpenThumbnail(ctx, getUser(ctx).ID, request.ID)
	return api.GetThumbnail200ImageJpegResponse{JpegImageJpegResponse: api.JpegImageJpegResponse{Body: file}}, err
}

func (h *handlers) PutPanorama(ctx context.Context, request api.PutPanoramaRequestObject) (api.PutPanoramaResponseObject, error) {
	panorama, err := io.ReadAll(request.Body)
	if err != nil {
		return nil, fmt.Errorf("read panorama: %w", err)
	}
	return api.PutPanorama204Response{}, h.Measurements.BackUpPanorama(ctx, getUser(ctx).ID, request.ID, panorama)
}
