package providerfake

import (
	"fmt"
	"io"
	"net/http"
	"strings"

	"github.com/peterstace/simplefeatures/geom"
)

// serveParcels answers in GML 3.2. Like the real service, it returns nothing for a box that lies
// wholly inside a parcel.
func serveParcels(w http.ResponseWriter, r *http.Request, parcels []parcel) {
	query, err := parseFeatureQuery(r.URL.Query(), "cp:CadastralParcel")
	if err != nil {
		writeException(w, err)
		return
	}
	page := selectPage(parcels, query, func(candidate parcel) bool {
		return query.cqlFilter == "nationalCadastralReference='"+candidate.reference+"'" ||
			geom.Intersects(query.box.AsGeometry(), candidate.polygon.Boundary().AsGeometry())
	})
	w.Header().Set("Content-Type", "application/gml+xml; version=3.2")
	fmt.Fprint(w, `<?xml version="1.0" encoding="UTF-8"?>
<wfs:FeatureCollection xmlns:wfs="http://www.opengis.net/wfs/2.0" xmlns:gml="http://www.opengis.net/gml/3.2"
  xmlns:cp="http://inspire.ec.europa.eu/schemas/cp/4.0">`)
	for _, member := range page {
		writeParcel(w, member)
	}
	fmt.Fprint(w, "</wfs:FeatureCollection>")
}

func writeParcel(w io.Writer, member parcel) {
	rings := formatRing("exterior", member.polygon.ExteriorRing())
	for index := range member.polygon.NumInteriorRings() {
		rings += formatRing("interior", member.polygon.InteriorRingN(index))
	}
	fmt.Fprintf(w, `<wfs:member>
  <cp:CadastralParcel gml:id="FI_CP_CADASTRALPARCEL_%d">
    <cp:geometry><gml:Polygon srsDimension="2" srsName="EPSG:3067">%s</gml:Polygon></cp:geometry>
    <cp:nationalCadastralReference>%s</cp:nationalCadastralReference>
  </cp:CadastralParcel>
</wfs:member>`, member.id, rings, member.reference)
}

func formatRing(elementName string, ring geom.LineString) string {
	sequence := ring.Coordinates()
	positions := make([]string, sequence.Length())
	for index := range positions {
		point := sequence.GetXY(index)
		positions[index] = fmt.Sprintf("%.3f %.3f", point.X, point.Y)
	}
	return fmt.Sprintf("<gml:%[1]s><gml:LinearRing><gml:posList>%s</gml:posList></gml:LinearRing></gml:%[1]s>",
		elementName, strings.Join(positions, " "))
}
