// Package api_test tests the server through HTTP, as the app uses it.
package api_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	contract "hahlo/server/api"
	"hahlo/server/dev/servertest"
	"hahlo/server/internal/api"
	"hahlo/server/internal/standresult"
)

type route struct {
	operationID, method, path string
	isPublic                  bool
}

func listRoutes(t *testing.T) []route {
	document, err := openapi3.NewLoader().LoadFromData(contract.Document)
	servertest.RequireNoError(t, err)
	isAnonymous := func(requirement openapi3.SecurityRequirement) bool { return len(requirement) == 0 }
	var routes []route
	for path, item := range document.Paths.Map() {
		for method, operation := range item.Operations() {
			security := operation.Security
			isPublic := security != nil && (len(*security) == 0 || slices.ContainsFunc(*security, isAnonymous))
			routes = append(routes, route{operation.OperationID, method, path, isPublic})
		}
	}
	return routes
}

func TestOnlyPublicRoutesWorkWithoutToken(t *testing.T) {
	t.Parallel()
	client := servertest.Start(t).NewClient()

	for _, route := range listRoutes(t) {
		response := client.Send(route.method, strings.Replace(route.path, "{id}", uuid.NewString(), 1), nil)
		if isRejected := response.Status == http.StatusUnauthorized; isRejected == route.isPublic {
			t.Errorf("%s: status is %d, and isPublic is %t", route.operationID, response.Status, route.isPublic)
		}
	}
}

func TestNoRouteReachesAnotherUsersData(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, "HOURLY_CODES_PER_IP=100")
	owner := server.NewProDevice()
	owner.WaitForPrices()
	measurement := owner.CompleteMeasurement()
	point, document := servertest.BuildPoint("Owner's point", time.Now()), servertest.BuildDocument(measurement)
	records, user, files := owner.Sync(point, document).Records, owner.GetUser(), server.ListFiles()

	point.Name, point.UpdatedAt = "Renamed", time.Now().Add(time.Hour)
	document.Deleted, document.UpdatedAt = true, time.Now().Add(time.Hour)
	recalculation := api.RecalculationRequest{
		Lat: 62, Result: *measurement.Result, Correction: api.Correction{Trees: standresult.ExtractObservations(*measurement.Result)},
	}
	type request = servertest.Request
	cases := map[string]struct {
		request        request
		expectedStatus int
	}{
		"getHealth":              {request{}, 200},
		"getReadiness":           {request{}, 200},
		"createDeviceSession":    {request{}, 200},
		"requestSignInCode":      {request{Body: api.CodeRequest{Email: *user.Email}}, 204},
		"verifySignInCode":       {request{Body: api.CodeVerification{Email: *user.Email, Code: "wrong"}}, 400},
		"refreshSession":         {request{}, 200},
		"getUser":                {request{}, 200},
		"updateUser":             {request{Body: api.UserUpdate{Locale: api.LocaleEn}}, 200},
		"deleteUser":             {request{}, 204},
		"putSubscription":        {request{Body: api.Receipt{Receipt: "test:pro_yearly:2020-01-01T00:00:00Z"}}, 200},
		"putMeasurement":         {request{Body: servertest.BuildMeasurementInput(time.Now())}, 200},
		"getMeasurement":         {request{}, 404},
		"deleteMeasurement":      {request{}, 404},
		"retryMeasurement":       {request{}, 404},
		"acknowledgeMeasurement": {request{}, 404},
		"getPanorama":            {request{}, 404},
		"putPanorama":            {buildPanoramaRequest(measurement.ID, []byte("image")), 404},
		"getThumbnail":           {request{}, 404},
		"getVideo":               {request{}, 404},
		"recalculateResult":      {request{Body: recalculation}, 200},
		"createUpload":           {servertest.BuildUploadRequest(measurement.ID, 10), 404},
		"getUploadOffset":        {request{}, 404},
		"appendUploadChunk":      {servertest.BuildChunkRequest("", 0, []byte("chunk")), 404},
		"streamEvents":           {request{}, 400},
		"syncRecords":            {servertest.BuildSyncRequest(nil, point, document), 200},
		"getPrices":              {request{}, 200},
		"getCompartments":        {request{}, 400},
	}
	ownerPaths := strings.NewReplacer("/videos/{id}", "/videos/"+*measurement.VideoRemoteID, "{id}", measurement.ID.String())
	for _, route := range listRoutes(t) {
		testCase, isListed := cases[route.operationID]
		if !isListed {
			t.Fatalf("%s has no case", route.operationID)
		}
		testCase.request.Method, testCase.request.Path = route.method, ownerPaths.Replace(route.path)
		response := server.NewProDevice().SendRequest(testCase.request)

		servertest.AssertEqual(t, route.operationID+" status", response.Status, testCase.expectedStatus)
		for _, private := range []string{user.ID.String(), *user.Email, *measurement.VideoRemoteID, "Owner's point"} {
			if strings.Contains(string(response.Body), private) {
				t.Errorf("%s revealed %q", route.operationID, private)
			}
		}
	}

	servertest.AssertEqual(t, "owner's user", owner.GetUser(), user)
	servertest.AssertEqual(t, "owner's measurement", owner.GetMeasurement(measurement.ID), measurement)
	servertest.AssertEqual(t, "owner's records", owner.AddDevice().Sync().Records, records)
	servertest.AssertEqual(t, "files", server.ListFiles(), files)
}
