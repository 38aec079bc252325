// Package fault_test checks that every accepted measurement ends exactly once when a part fails.
package fault_test

import (
	"bytes"
	"image/jpeg"
	"os"
	"testing"

	"github.com/google/uuid"

	"hahlo/server/dev/servertest"
	"hahlo/server/internal/api"
)

const shortLease = "ANALYSIS_LEASE=3s"

func TestMain(m *testing.M) { servertest.RunMain(m) }

// createSocketDirectory avoids t.TempDir, whose paths can exceed the length limit of a Unix socket.
func createSocketDirectory(t *testing.T) string {
	directory, err := os.MkdirTemp("", "hahlo")
	servertest.RequireNoError(t, err)
	t.Cleanup(func() { _ = os.RemoveAll(directory) })
	return directory
}

// assertCountedOnce waits until each measurement is done, and checks its result, panorama and count.
// ids must be all of the user's measurements.
func assertCountedOnce(t *testing.T, device *servertest.Device, ids ...uuid.UUID) {
	t.Helper()
	for _, id := range ids {
		state := device.WaitForStatus(id, api.MeasurementStatusDone)
		servertest.AssertEqual(t, "basalAreaM2Ha", state.Result.BasalAreaM2Ha, servertest.ScriptedTreeCount)
		servertest.AssertEqual(t, "counted", state.Counted, true)
		_, err := jpeg.Decode(bytes.NewReader(device.Send("GET", servertest.FormatMeasurementPath(id)+"/panorama", nil).Body))
		servertest.RequireNoError(t, err)
	}
	servertest.AssertEqual(t, "freeUsed", device.GetUser().FreeUsed, len(ids))
}
