package upload

import (
	"context"
	"errors"
	"io"

	"github.com/google/uuid"
	"github.com/tus/tusd/v2/pkg/filestore"
	tusd "github.com/tus/tusd/v2/pkg/handler"

	"hahlo/server/internal/api"
	"hahlo/server/internal/apperror"
	"hahlo/server/internal/measurement"
	"hahlo/server/internal/media"
)

// segmentBytes bounds an upload's unflushed data. A flush of whole videos would occupy the disk for
// seconds, and a PostgreSQL on the same disk could not commit meanwhile.
const segmentBytes = 4 << 20

// videoStore is tusd's file store, with each upload attached to a measurement.
type videoStore struct {
	files        filestore.FileStore
	measurements *measurement.Service
}

type videoUpload struct {
	tusd.Upload
	id           uuid.UUID
	measurements *measurement.Service
}

func (s videoStore) NewUpload(ctx context.Context, info tusd.FileInfo) (tusd.Upload, error) {
	state := getRequestState(ctx)
	if state.err = s.createUpload(ctx, state.userID, info); state.err != nil {
		return nil, state.err
	}
	return s.GetUpload(ctx, info.ID)
}

func (s videoStore) GetUpload(ctx context.Context, id string) (tusd.Upload, error) {
	stored, err := s.files.GetUpload(ctx, id)
	if err != nil {
		return nil, err
	}
	return videoUpload{Upload: stored, id: uuid.MustParse(id), measurements: s.measurements}, nil
}

func (s videoStore) createUpload(ctx context.Context, userID uuid.UUID, info tusd.FileInfo) error {
	clientID, err := uuid.Parse(info.MetaData["measurementId"])
	if err != nil {
		return apperror.New(api.ErrorCodeInvalidRequest, "measurementId in Upload-Metadata must be a UUID")
	}
	if info.Size == 0 {
		return apperror.New(api.ErrorCodeVideoUnreadable, "Upload-Length is 0")
	}
	info.MetaData = nil
	upload := measurement.Upload{ClientID: clientID, VideoID: uuid.MustParse(info.ID), VideoBytes: info.Size}
	return s.measurements.BeginUpload(ctx, userID, upload, func() error {
		_, err := s.files.NewUpload(ctx, info)
		return media.ConvertError(err)
	})
}

func (u videoUpload) WriteChunk(ctx context.Context, offset int64, source io.Reader) (int64, error) {
	endOffset, err := u.writeSegments(ctx, offset, source)
	getRequestState(ctx).err = media.ConvertError(err)
	return endOffset - offset, err
}

// writeSegments flushes the file at each multiple of segmentBytes, and returns the new offset.
func (u videoUpload) writeSegments(ctx context.Context, offset int64, source io.Reader) (int64, error) {
	for {
		remainingBytes := segmentBytes - offset%segmentBytes
		writtenBytes, err := u.Upload.WriteChunk(ctx, offset, io.LimitReader(source, remainingBytes))
		offset += writtenBytes
		if err != nil || writtenBytes < remainingBytes {
			return offset, err
		}
		if err := u.measurements.Media.Flush(media.VideoName(u.id)); err != nil {
			return offset, err
		}
	}
}

// FinishUpload runs only once for an upload, even if it fails. measurement.RecoverUploads covers that.
func (u videoUpload) FinishUpload(ctx context.Context) error {
	state := getRequestState(ctx)
	state.err = errors.Join(state.err, u.measurements.CompleteUpload(ctx, state.userID, u.id))
	return state.err
}
