package api_test

import (
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"

	"hahlo/server/dev/providerfake"
	"hahlo/server/dev/servertest"
	"hahlo/server/internal/api"
)

func TestEverySpellingOfAPropertyIDFindsTheSameProperty(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewDevice()

	for _, text := range []string{"182-403-2-15", "182-403-0002-0015", "18240300020015", "182 403 2 15", "182–403–2–15"} {
		lookup := servertest.DecodeBody[api.CompartmentLookup](device.Send("GET", "/compartments?propertyId="+url.QueryEscape(text), nil))
		servertest.AssertEqual(t, "property of "+text, lookup.Property.ID, providerfake.SmallPropertyID)
	}
}

func TestPositionFindsItsCompartment(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewDevice()

	for query, expected := range map[string]*string{"lat=61.86412&lon=25.19034": new("31000021"), "lat=61.87&lon=25.16": nil} {
		lookup := servertest.DecodeBody[api.CompartmentLookup](device.Send("GET", "/compartments?"+query, nil))
		servertest.AssertEqual(t, "compartment at "+query, lookup.CompartmentID, expected)
	}
}

func TestInvalidCompartmentQueryIsRefused(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewDevice()

	for query, expected := range map[string]api.ErrorCode{
		"propertyId=12-ab":                      api.ErrorCodeInvalidPropertyID,
		"propertyId=182-403-2-15-M601":          api.ErrorCodeUnseparatedParcel,
		"":                                      api.ErrorCodeInvalidRequest,
		"lat=61.9":                              api.ErrorCodeInvalidRequest,
		"lat=91&lon=25":                         api.ErrorCodeInvalidRequest,
		"propertyId=182-403-2-15&lat=62&lon=25": api.ErrorCodeInvalidRequest,
	} {
		device.Send("GET", "/compartments?"+query, nil).RequireError(http.StatusBadRequest, expected)
	}
}

func TestUnknownPropertyIs404(t *testing.T) {
	t.Parallel()
	response := servertest.Start(t).NewDevice().Send("GET", "/compartments?propertyId=182-403-2-99", nil)

	response.RequireError(http.StatusNotFound, api.ErrorCodePropertyNotFound)
}

func TestProviderOutageWithoutACachedCopyIs502(t *testing.T) {
	t.Parallel()
	brokenProvider := httptest.NewServer(http.NotFoundHandler())
	t.Cleanup(brokenProvider.Close)
	device := servertest.Start(t, "FOREST_CENTRE_URL="+brokenProvider.URL).NewDevice()

	response := device.Send("GET", "/compartments?propertyId="+providerfake.LargePropertyID, nil)

	response.RequireError(http.StatusBadGateway, api.ErrorCodeProviderUnavailable)
}
