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
)

// Upload describes the video that a device is about to send.
type Upload struct {
	ClientID   uuid.UUID
	VideoID    uuid.UUID
	VideoBytes int64
}

// BeginUpload attaches an upload to its measurement in place of any earlier one. It calls
// createFiles under the user's lock, so a concurrent deletion cannot miss the files.
func (s *Service) BeginUpload(ctx context.Context, userID uuid.UUID, upload Upload, createFiles func() error) error {
	_, err := s.update(ctx, userID, byClientID(upload.ClientID), func(_ *gorm.DB, _ *account.User, measurement *Measurement) error {
		if !measurement.isAwaitingUpload() {
			return apperror.New(api.ErrorCodeConflict, "the measurement's status is %s, so it takes no video", measurement.Status)
		}
		measurement.setStatus(api.MeasurementStatusUploading)
		measurement.VideoID, measurement.VideoBytes = &upload.VideoID, upload.VideoBytes
		err := createFiles()
		if err != nil {
			// A full disk leaves empty files, to which no row will refer.
			_ = os.Remove(s.Media.Path(media.VideoName(upload.VideoID)))
			_ = os.Remove(s.Media.Path(media.UploadInfoName(upload.VideoID)))
		}
		return err
	})
	return err
}

// CheckUploadOwner returns not_found unless the upload belongs to the user.
func (s *Service) CheckUploadOwner(ctx context.Context, userID, videoID uuid.UUID) error {
	_, err := findMeasurement(s.DB.WithContext(ctx), userID, byVideoID(videoID))
	return err
}

// CompleteUpload queues the analysis of a fully received video. It is idempotent: both the last
// request and the sweep call it, and the later one may find the video analysed and removed.
func (s *Service) CompleteUpload(ctx context.Context, userID, videoID uuid.UUID) error {
	err := s.Media.Flush(media.VideoName(videoID))
	if err == nil {
		_, err = s.update(ctx, userID, byVideoID(videoID), func(_ *gorm.DB, _ *account.User, measurement *Measurement) error {
			if measurement.Status == api.MeasurementStatusUploading {
				measurement.startJob()
			}
			return nil
		})
	}
	if apperror.HasCode(err, api.ErrorCodeNotFound) {
		return nil
	}
	return err
}

// OpenVideo opens a fully uploaded video, or returns not_found.
func (s *Service) OpenVideo(ctx context.Context, userID, clientID uuid.UUID) (*os.File, error) {
	measurement, err := s.Get(ctx, userID, clientID)
	if err != nil {
		return nil, err
	}
	if !s.hasCompleteVideo(measurement) {
		return nil, apperror.New(api.ErrorCodeNotFound, "the server has no video of measurement %s", clientID)
	}
	return s.Media.Open(media.VideoName(*measurement.VideoID))
}

func (s *Service) hasCompleteVideo(measurement *Measurement) bool {
	if measurement.VideoID == nil {
		return false
	}
	info, err := os.Stat(s.Media.Path(media.VideoName(*measurement.VideoID)))
	return err == nil && info.Size() == measurement.VideoBytes
}
