// Package provider holds what the open data clients share: addresses, HTTP and WFS paging.
package provider

// Config holds the providers' addresses. None of the services needs a key.
type Config struct {
	LukeURL         string `env:"LUKE_URL" envDefault:"https://statdb.luke.fi/PxWeb/api/v1/en/LUKE/met/teokau/kk/0100_teokau.px"`
	ForestCentreURL string `env:"FOREST_CENTRE_URL" envDefault:"https://avoin.metsakeskus.fi/rajapinnat/v2/stand/ows"`
	LandSurveyURL   string `env:"LAND_SURVEY_URL" envDefault:"https://inspire-wfs.maanmittauslaitos.fi/inspire-wfs/cp/ows"`
}
