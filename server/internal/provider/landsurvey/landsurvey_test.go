package landsurvey

import (
	"errors"
	"fmt"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
)

const (
	sampleReference = "09140300020015"
	squareWithHole  = `<gml:Polygon>
	  <gml:exterior><gml:LinearRing><gml:posList>
	    400000 6900000 400100 6900000 400100 6900100 400000 6900100 400000 6900000
	  </gml:posList></gml:LinearRing></gml:exterior>
	  <gml:interior><gml:LinearRing><gml:posList>
	    400010 6900010 400010 6900020 400020 6900020 400020 6900010 400010 6900010
	  </gml:posList></gml:LinearRing></gml:interior>
	</gml:Polygon>`
)

func buildResponse(geometry string) string {
	return `<wfs:FeatureCollection xmlns:wfs="wfs" xmlns:gml="gml" xmlns:cp="cp"><wfs:member>
	  <cp:CadastralParcel gml:id="PARCEL_1">
	    <cp:geometry>` + geometry + `</cp:geometry>
	    <cp:nationalCadastralReference>` + sampleReference + `</cp:nationalCadastralReference>
	  </cp:CadastralParcel>
	</wfs:member></wfs:FeatureCollection>`
}

// startUnfilteredClient returns a client whose server answers every query with the sample parcel.
func startUnfilteredClient(t *testing.T) *Client {
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		fmt.Fprint(w, buildResponse(squareWithHole))
	}))
	t.Cleanup(server.Close)
	return NewClient(server.URL)
}

func TestParseParcelsReadsPolygonsWithHoles(t *testing.T) {
	for name, geometry := range map[string]string{
		"Polygon":      squareWithHole,
		"MultiSurface": "<gml:MultiSurface><gml:surfaceMember>" + squareWithHole + "</gml:surfaceMember></gml:MultiSurface>",
	} {
		parcels, err := parseParcels([]byte(buildResponse(geometry)))
		if err != nil || len(parcels) != 1 || parcels[0].Reference != sampleReference || parcels[0].Geometry.Area() != 9900 {
			t.Errorf("%s: got %v, %v, expected one parcel of 9,900 m²", name, parcels, err)
		}
	}
}

func TestParseParcelsRejectsAMalformedResponse(t *testing.T) {
	valid := buildResponse(squareWithHole)
	for name, body := range map[string]string{
		"exception":            `<ows:ExceptionReport xmlns:ows="ows"/>`,
		"truncated document":   valid[:len(valid)-30],
		"no geometry":          buildResponse(""),
		"odd coordinate count": strings.Replace(valid, "400100 ", "", 1),
		"NaN coordinate":       strings.Replace(valid, "400100", "NaN", 1),
		"short reference":      strings.Replace(valid, sampleReference, "91-403-2-15", 1),
	} {
		if _, err := parseParcels([]byte(body)); err == nil {
			t.Errorf("%s: expected an error", name)
		}
	}
}

func TestFetchParcelsPutsOnlyDigitsIntoTheFilter(t *testing.T) {
	_, err := startUnfilteredClient(t).FetchParcels(t.Context(), sampleReference+"'")

	if err == nil || !strings.Contains(err.Error(), "expected 14 digits") {
		t.Errorf("error = %v, expected the reference to be refused", err)
	}
}

func TestFetchParcelsFailsWhenTheServiceIgnoresTheFilter(t *testing.T) {
	_, err := startUnfilteredClient(t).FetchParcels(t.Context(), "18240300020015")

	if err == nil || errors.Is(err, ErrNoParcel) {
		t.Errorf("error = %v, expected a provider error", err)
	}
}

func FuzzParseParcels(f *testing.F) {
	f.Add([]byte(buildResponse(squareWithHole)))
	f.Fuzz(func(t *testing.T, body []byte) {
		parcels, _ := parseParcels(body)
		for _, parcel := range parcels {
			if err := parcel.Geometry.Validate(); err != nil || parcel.Geometry.IsEmpty() {
				t.Errorf("geometry = %v, %v, expected valid polygons", parcel.Geometry, err)
			}
			if len(parcel.Reference) != 14 || strings.Trim(parcel.Reference, "0123456789") != "" || parcel.Key() == "" {
				t.Errorf("parcel %q has the reference %q, expected an ID and 14 digits", parcel.Key(), parcel.Reference)
			}
		}
	})
}
