// Package fault_test checks that every accepted measurement ends exactly once when a part fails.
package fault_test

import (
	"testing"

	"github.com/google/uuid"

	"hahlo/server/dev/servertest"
	"hahlo/server/internal/api"
)

const shortLease = "ANALYSIS_LEASE=3s"

func TestMain(m *testing.M) { servertest.RunMain(m) }

// assertCountedOnce requires that ids are all of the user's measurements.
func assertCountedOnce(t *testing.T, device *servertest.Device, ids ...uuid.UUID) {
	t.Helper()
	for _, id := range ids {
		state := device.WaitForStatus(id, api.MeasurementStatusDone)
		servertest.AssertEqual(t, "basalAreaM2Ha", state.Result.BasalAreaM2Ha, servertest.ScriptedTreeCount)
	}
	servertest.AssertEqual(t, "freeUsed", device.GetUser().FreeUsed, len(ids))
}
