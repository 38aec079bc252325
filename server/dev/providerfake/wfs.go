package providerfake

import (
	"cmp"
	"errors"
	"fmt"
	"html"
	"net/http"
	"net/url"
	"strconv"

	"github.com/peterstace/simplefeatures/geom"
)

// featureQuery is a WFS 2.0 GetFeature request.
type featureQuery struct {
	box               geom.Envelope
	cqlFilter         string
	startIndex, count int
}

func parseFeatureQuery(values url.Values, typeName string) (featureQuery, error) {
	expectedValues := map[string]string{
		"service": "WFS", "version": "2.0.0", "request": "GetFeature", "srsName": "EPSG:3067", "typeNames": typeName,
	}
	for name, expected := range expectedValues {
		if values.Get(name) != expected {
			return featureQuery{}, fmt.Errorf("%s is %q, expected %q", name, values.Get(name), expected)
		}
	}
	if values.Has("bbox") == values.Has("CQL_FILTER") {
		return featureQuery{}, errors.New("expected exactly one of bbox and CQL_FILTER")
	}
	startIndex, startIndexError := strconv.ParseUint(cmp.Or(values.Get("startIndex"), "0"), 10, 16)
	count, countError := strconv.ParseUint(cmp.Or(values.Get("count"), "10000"), 10, 16)
	if err := errors.Join(startIndexError, countError); err != nil {
		return featureQuery{}, fmt.Errorf("startIndex or count: %w", err)
	}
	query := featureQuery{cqlFilter: values.Get("CQL_FILTER"), startIndex: int(startIndex), count: int(count)}
	if values.Has("bbox") {
		var minimum, maximum geom.XY
		if _, err := fmt.Sscanf(values.Get("bbox"), "%f,%f,%f,%f,", &minimum.X, &minimum.Y, &maximum.X, &maximum.Y); err != nil {
			return featureQuery{}, fmt.Errorf("bbox: %w", err)
		}
		query.box = geom.NewEnvelope(minimum, maximum)
	}
	return query, nil
}

func selectPage[Feature any](features []Feature, query featureQuery, isMatch func(Feature) bool) []Feature {
	var matches []Feature
	for _, feature := range features {
		if isMatch(feature) {
			matches = append(matches, feature)
		}
	}
	return matches[min(query.startIndex, len(matches)):min(query.startIndex+query.count, len(matches))]
}

// writeException answers with status 200, as a WFS server can.
func writeException(w http.ResponseWriter, cause error) {
	w.Header().Set("Content-Type", "application/xml")
	fmt.Fprintf(w, `<?xml version="1.0" encoding="UTF-8"?>
<ows:ExceptionReport xmlns:ows="http://www.opengis.net/ows/1.1" version="2.0.0">
  <ows:Exception exceptionCode="InvalidParameterValue"><ows:ExceptionText>%s</ows:ExceptionText></ows:Exception>
</ows:ExceptionReport>`, html.EscapeString(cause.Error()))
}
