package servertest

import (
	"encoding/json"
	"io/fs"
	"net/http"
	"os"
	"time"

	"github.com/google/uuid"
)

// sampleDirectory is relative to a package under server/test.
const sampleDirectory = "../../../mobile/dev/recordings/pine"

// SubmitSampleRecording registers and uploads the app's sample recording, for RoleRealWorker.
func (d *Device) SubmitSampleRecording() uuid.UUID {
	d.t.Helper()
	motion, err := fs.ReadFile(os.DirFS(sampleDirectory), "motion.json")
	RequireNoError(d.t, err)
	video, err := fs.ReadFile(os.DirFS(sampleDirectory), "video.mp4")
	RequireNoError(d.t, err)

	id, input := uuid.New(), BuildMeasurementInput(time.Now())
	RequireNoError(d.t, json.Unmarshal(motion, &input.Motion))
	d.Send("PUT", FormatMeasurementPath(id), input).RequireStatus(http.StatusOK)
	d.UploadVideo(id, video)
	return id
}
