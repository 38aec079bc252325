package providerfake

import (
	"fmt"
	"math"
	"net/http"
)

// serveStands answers in GeoJSON with the attribute names of v2:stand.
func serveStands(w http.ResponseWriter, r *http.Request, stands []stand) {
	query, err := parseFeatureQuery(r.URL.Query(), "v2:stand")
	if err != nil {
		writeException(w, err)
		return
	}
	page := selectPage(stands, query, func(candidate stand) bool { return query.box.Intersects(candidate.geometry.Envelope()) })
	features := make([]any, len(page))
	for index, member := range page {
		features[index] = map[string]any{
			"type":          "Feature",
			"id":            fmt.Sprintf("stand.%d", member.id),
			"geometry":      member.geometry,
			"geometry_name": "geometry",
			"properties":    encodeAttributes(member),
		}
	}
	writeJSON(w, map[string]any{
		"type": "FeatureCollection", "features": features, "totalFeatures": "unknown", "numberReturned": len(features),
	})
}

func encodeAttributes(member stand) map[string]any {
	trees := member.trees
	// Stands of one type differ in density by up to 12%.
	basalArea := trees.basalArea * (1 + 0.12*math.Sin(float64(member.number*3)))
	volume := basalArea * trees.heightM * 0.47
	var stemCount float64
	if basalArea > 0 {
		stemCount = math.Round(1.2 * basalArea / (math.Pi * trees.diameterCm * trees.diameterCm / 40_000))
	}
	return map[string]any{
		"standid":              member.id,
		"municipalitynumber":   "182",
		"standnumber":          member.number,
		"standnumberextension": nil,
		"area":                 roundToHundredths(member.geometry.Area() / 10_000),
		"measurementdate":      "2024-06-19T00:00:00+03:00",
		"treestanddatadate":    "2026-01-01T00:00:00+02:00",
		"developmentclass":     zeroToNull(trees.developmentClass),
		"maintreespecies":      zeroToNull(trees.mainSpecies),
		"proportionpine":       trees.proportions[0],
		"proportionspruce":     trees.proportions[1],
		"proportionother":      trees.proportions[2],
		"meanage":              zeroToNull(trees.ageYears),
		"basalarea":            zeroToNull(roundToHundredths(basalArea)),
		"stemcount":            zeroToNull(stemCount),
		"meandiameter":         zeroToNull(trees.diameterCm),
		"meanheight":           zeroToNull(trees.heightM),
		"volume":               zeroToNull(roundToHundredths(volume)),
		"sawlogvolume":         encodeVolumeShare(volume, trees.logShare),
		"pulpwoodvolume":       encodeVolumeShare(volume, 0.98-trees.logShare),
		"cuttingtype":          zeroToNull(trees.cuttingType),
		"cuttingproposalyear":  zeroToNull(trees.cuttingYear),
		"cuttingrestriction":   zeroToNull(trees.cuttingRestriction),
	}
}

func encodeVolumeShare(volume, share float64) *float64 {
	if volume == 0 {
		return nil
	}
	return new(roundToHundredths(volume * share))
}

func zeroToNull[Value comparable](value Value) *Value {
	var zero Value
	if value == zero {
		return nil
	}
	return &value
}
