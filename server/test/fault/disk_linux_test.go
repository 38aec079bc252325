package fault_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/google/uuid"

	"hahlo/server/dev/servertest"
	"hahlo/server/internal/api"
	"hahlo/server/internal/media"
)

// Every write to fullDevice fails with ENOSPC, as on a full disk.
const fullDevice = "/dev/full"

func TestUploadResumesAfterDiskWasFull(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	device := server.NewDevice()
	earlierID := device.CompleteMeasurement().ID
	id, video := device.RegisterMeasurement(), servertest.Script{}.EncodeVideo()
	videoID := device.CreateUpload(id, len(video))
	path := server.GetVideoPath(videoID)

	servertest.RequireNoError(t, os.Rename(path, path+".original"))
	servertest.RequireNoError(t, os.Symlink(fullDevice, path))
	response := device.SendRequest(servertest.BuildChunkRequest(videoID, 0, video))
	servertest.RequireNoError(t, os.Rename(path+".original", path))

	response.RequireError(http.StatusInsufficientStorage, api.ErrorCodeStorageFull)
	device.AppendChunk(videoID, device.GetUploadOffset(videoID), video)
	assertCountedOnce(t, device, earlierID, id)
}

func TestAnalysisIsRetriedAndCountedOnceAfterDiskWasFull(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, "ANALYSIS_RETRY_DELAYS=1s,1s,5s,5s,5s")
	device := server.NewDevice()
	id := device.RegisterMeasurement()
	var rowID uuid.UUID
	servertest.RequireNoError(t, server.DB.Raw("SELECT id FROM measurements").Row().Scan(&rowID))
	path := filepath.Join(server.Environment["DATA_DIRECTORY"], string(media.PanoramaName(rowID)))

	servertest.RequireNoError(t, os.Symlink(fullDevice, path))
	device.UploadVideo(id, servertest.Script{}.EncodeVideo())
	servertest.WaitUntil(t, "an attempt has failed", func() bool { return device.GetMeasurement(id).RetryCount > 0 })
	servertest.RequireNoError(t, os.Remove(path))

	assertCountedOnce(t, device, id)
}
