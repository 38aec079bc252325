package measurement

import (
	"context"
	"os"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hahlo/server/internal/account"
	"hahlo/server/internal/api"
	"hahlo/server/internal/apperror"
	"hahlo/server/internal/media"
	"hahlo/server/internal/pipeline"
)

// OpenPanorama opens the measurement's panorama, or returns not_found.
func (s *Service) OpenPanorama(ctx context.Context, userID, clientID uuid.UUID) (*os.File, error) {
	return s.openImage(ctx, userID, clientID, media.PanoramaName)
}

// OpenThumbnail opens the measurement's thumbnail, or returns not_found.
func (s *Service) OpenThumbnail(ctx context.Context, userID, clientID uuid.UUID) (*os.File, error) {
	return s.openImage(ctx, userID, clientID, media.ThumbnailName)
}

// BackUpPanorama stores a device's copy of a panorama, unless the server already has one.
func (s *Service) BackUpPanorama(ctx context.Context, userID, clientID uuid.UUID, panorama []byte) error {
	_, err := s.update(ctx, userID, byClientID(clientID), func(tx *gorm.DB, _ *account.User, measurement *Measurement) error {
		if measurement.HasPanorama {
			return nil
		}
		if measurement.Result == nil {
			return apperror.New(api.ErrorCodeConflict, "the result of measurement %s must be synced first", clientID)
		}
		images, err := pipeline.ImportPanorama(panorama, *measurement.Result)
		if err != nil {
			return apperror.New(api.ErrorCodeInvalidRequest, "%v", err)
		}
		return s.storeImages(tx, measurement, images)
	})
	return err
}

func (s *Service) storeImages(tx *gorm.DB, measurement *Measurement, images pipeline.Images) error {
	measurement.HasPanorama = true
	if err := s.Media.Write(tx, media.PanoramaName(measurement.ID), images.Panorama); err != nil {
		return err
	}
	return s.Media.Write(tx, media.ThumbnailName(measurement.ID), images.Thumbnail)
}

func (s *Service) openImage(ctx context.Context, userID, clientID uuid.UUID, getName func(uuid.UUID) media.Name) (*os.File, error) {
	measurement, err := s.Get(ctx, userID, clientID)
	if err != nil {
		return nil, err
	}
	if !measurement.HasPanorama {
		return nil, apperror.New(api.ErrorCodeNotFound, "the server has no panorama of measurement %s", clientID)
	}
	return s.Media.Open(getName(measurement.ID))
}
