package servertest

import (
	"encoding/base64"
	"encoding/json"
	"net/http"
	"path/filepath"
	"strconv"
	"time"

	"github.com/google/uuid"

	"hahlo/server/internal/api"
	"hahlo/server/internal/media"
)

// FormatMeasurementPath returns the URL path of a measurement.
func FormatMeasurementPath(id uuid.UUID) string { return "/measurements/" + id.String() }

// BuildMeasurementInput returns a valid registration, with an empty motion track.
func BuildMeasurementInput(recordedAt time.Time) api.MeasurementInput {
	return api.MeasurementInput{
		PointID: uuid.New(), RecordedAt: recordedAt, Lat: 61.8451, Lon: 24.2873, DurationS: 20, CoverageDeg: 360,
		Motion: api.MotionTrack{Version: 1, CameraHeightM: 1.3, Samples: []api.MotionSample{}},
	}
}

// BuildUploadRequest returns the tus request that creates an upload.
func BuildUploadRequest(measurementID uuid.UUID, videoBytes int) Request {
	return Request{Method: "POST", Path: "/videos", Header: map[string]string{
		"Tus-Resumable":   "1.0.0",
		"Upload-Length":   strconv.Itoa(videoBytes),
		"Upload-Metadata": "measurementId " + base64.StdEncoding.EncodeToString([]byte(measurementID.String())),
	}}
}

// BuildChunkRequest returns the tus request that appends chunk at offset.
func BuildChunkRequest(videoID string, offset int, chunk []byte) Request {
	return Request{Method: "PATCH", Path: "/videos/" + videoID, Body: chunk, Header: map[string]string{
		"Tus-Resumable": "1.0.0",
		"Upload-Offset": strconv.Itoa(offset),
		"Content-Type":  "application/offset+octet-stream",
	}}
}

// GetVideoPath returns the path of an upload's file.
func (s *Server) GetVideoPath(videoID string) string {
	return filepath.Join(s.Environment["DATA_DIRECTORY"], string(media.VideoName(uuid.MustParse(videoID))))
}

// RegisterMeasurement registers a measurement that was recorded just now.
func (d *Device) RegisterMeasurement() uuid.UUID {
	d.t.Helper()
	id := uuid.New()
	d.Send("PUT", FormatMeasurementPath(id), BuildMeasurementInput(time.Now())).RequireStatus(http.StatusOK)
	return id
}

// CreateUpload returns the videoRemoteId of a new upload.
func (d *Device) CreateUpload(measurementID uuid.UUID, videoBytes int) string {
	d.t.Helper()
	response := d.SendRequest(BuildUploadRequest(measurementID, videoBytes)).RequireStatus(http.StatusCreated)
	var upload api.Upload
	RequireNoError(d.t, json.Unmarshal(response.Body, &upload))
	return upload.VideoRemoteID
}

// AppendChunk uploads chunk at offset.
func (d *Device) AppendChunk(videoID string, offset int, chunk []byte) {
	d.t.Helper()
	d.SendRequest(BuildChunkRequest(videoID, offset, chunk)).RequireStatus(http.StatusNoContent)
}

// GetUploadOffset returns the number of bytes that the server has.
func (d *Device) GetUploadOffset(videoID string) int {
	d.t.Helper()
	response := d.Send("HEAD", "/videos/"+videoID, nil).RequireStatus(http.StatusOK)
	offset, err := strconv.Atoi(response.Header.Get("Upload-Offset"))
	RequireNoError(d.t, err)
	return offset
}

// UploadVideo uploads video in one chunk.
func (d *Device) UploadVideo(measurementID uuid.UUID, video []byte) {
	d.t.Helper()
	d.AppendChunk(d.CreateUpload(measurementID, len(video)), 0, video)
}

// SubmitMeasurement registers a measurement and uploads script as its video.
func (d *Device) SubmitMeasurement(script Script) uuid.UUID {
	d.t.Helper()
	id := d.RegisterMeasurement()
	d.UploadVideo(id, script.EncodeVideo())
	return id
}

// CompleteMeasurement submits a measurement and waits until it is done.
func (d *Device) CompleteMeasurement() api.MeasurementState {
	d.t.Helper()
	return d.WaitForStatus(d.SubmitMeasurement(Script{}), api.MeasurementStatusDone)
}

// StartBlockedAnalysis submits a measurement and waits until its analysis is blocked on flag.
func (d *Device) StartBlockedAnalysis(flag Flag) uuid.UUID {
	d.t.Helper()
	id := d.SubmitMeasurement(Script{BlockWhile: flag})
	WaitUntil(d.t, "the analysis is running", func() bool { return *d.GetMeasurement(id).Step == api.AnalysisStepDetecting })
	return id
}

// GetMeasurement returns a measurement's state.
func (d *Device) GetMeasurement(id uuid.UUID) api.MeasurementState {
	d.t.Helper()
	return DecodeBody[api.MeasurementState](d.Send("GET", FormatMeasurementPath(id), nil))
}

// WaitForStatus polls until the analysis has ended, and requires the expected status.
func (d *Device) WaitForStatus(id uuid.UUID, expected api.MeasurementStatus) api.MeasurementState {
	d.t.Helper()
	var state api.MeasurementState
	WaitUntil(d.t, "the analysis has ended", func() bool {
		state = d.GetMeasurement(id)
		return state.Status == api.MeasurementStatusDone || state.Status == api.MeasurementStatusFailed
	})
	if state.Status != expected {
		d.t.Fatalf("status is %s, expected %s: %s", state.Status, expected, d.Send("GET", FormatMeasurementPath(id), nil).Body)
	}
	return state
}
