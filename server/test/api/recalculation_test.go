package api_test

import (
	"net/http"
	"testing"
	"time"

	"hahlo/server/dev/servertest"
	"hahlo/server/internal/api"
	"hahlo/server/internal/standresult"
)

// sendRecalculation analyses a recording, and recalculates its result with the edited request.
func sendRecalculation(t *testing.T, editRequest func(*api.RecalculationRequest)) (original api.StandResult, response servertest.Response) {
	t.Parallel()
	device := servertest.Start(t).NewDevice()
	device.WaitForPrices()
	original = *device.CompleteMeasurement().Result
	request := api.RecalculationRequest{
		Lat:        servertest.BuildMeasurementInput(time.Now()).Lat,
		Result:     original,
		Correction: api.Correction{Trees: standresult.ExtractObservations(original)},
	}
	editRequest(&request)
	return original, device.Send("POST", "/recalculations", request)
}

func TestRecalculationWithoutChangesEqualsTheWorkersResult(t *testing.T) {
	original, response := sendRecalculation(t, func(*api.RecalculationRequest) {})

	servertest.AssertEqual(t, "result", servertest.DecodeBody[api.StandResult](response), original)
}

func TestDroppingATreeLowersBasalAreaByOne(t *testing.T) {
	original, response := sendRecalculation(t, func(request *api.RecalculationRequest) {
		request.Correction.Trees[0].TallyWeight = 0
	})

	servertest.AssertEqual(t, "basal area", servertest.DecodeBody[api.StandResult](response).BasalAreaM2Ha, original.BasalAreaM2Ha-1)
}

func TestRecalculationValuesTheConfirmedSpeciesAtRegionalPrices(t *testing.T) {
	_, response := sendRecalculation(t, func(request *api.RecalculationRequest) {
		request.PriceRegion = new(api.PriceRegionMPKH08)
		request.Correction.MeanHeightM = new(20.0)
		request.Correction.ConfirmedSpecies = &[]api.Species{api.SpeciesSpruce}
	})

	// 20 m²/ha × 20 m × 0.5 = 200 m³/ha: 100 × 72.12 € + 100 × 21.14 € = 9,326 €.
	servertest.AssertEqual(t, "value", servertest.DecodeBody[api.StandResult](response).ValueEurHa, new(9330.0))
}

func TestInvalidCorrectionIsRefused(t *testing.T) {
	_, response := sendRecalculation(t, func(request *api.RecalculationRequest) {
		request.Correction.Trees[0].DbhCm = 0
	})

	response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidCorrection)
}
