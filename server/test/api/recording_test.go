package api_test

import (
	"bytes"
	"image/jpeg"
	"testing"

	"hahlo/server/dev/servertest"
	"hahlo/server/internal/api"
)

func TestUploadedRecordingGoesThroughRealAnalysis(t *testing.T) {
	t.Parallel()
	server := servertest.Prepare(t)
	server.StartInstance(servertest.RoleAPI, servertest.RoleRealWorker)
	device := server.NewDevice()
	device.WaitForPrices()

	id := device.SubmitSampleRecording()

	result := device.WaitForStatus(id, api.MeasurementStatusDone).Result
	if result.BasalAreaM2Ha < 5 || result.VolumeM3Ha <= 0 || *result.ValueEurHa <= 0 {
		t.Errorf("result is %g m²/ha, %g m³/ha and %g €/ha", result.BasalAreaM2Ha, result.VolumeM3Ha, *result.ValueEurHa)
	}
	panorama, err := jpeg.DecodeConfig(bytes.NewReader(device.Send("GET", servertest.FormatMeasurementPath(id)+"/panorama", nil).Body))
	servertest.RequireNoError(t, err)
	heightDeg := 360 * float64(panorama.Height) / float64(panorama.Width)
	servertest.AssertEqual(t, "panorama height in degrees", heightDeg, result.Panorama.TopElevationDeg-result.Panorama.BottomElevationDeg)
}
