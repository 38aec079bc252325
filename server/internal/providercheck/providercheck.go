// Package providercheck runs every kind of provider request once, without a database.
package providercheck

import (
	"context"
	"fmt"
	"io"
	"time"

	"github.com/peterstace/simplefeatures/geom"

	"hahlo/server/internal/api"
	"hahlo/server/internal/geometry"
	"hahlo/server/internal/prices"
	"hahlo/server/internal/provider"
	"hahlo/server/internal/provider/forestcentre"
	"hahlo/server/internal/provider/landsurvey"
	"hahlo/server/internal/provider/luke"
)

const standSearchRadiusM = 300

// Run writes one line for each provider to output, and fails if any of them failed. position must
// be in privately owned forest.
func Run(ctx context.Context, config provider.Config, position api.Position, output io.Writer) error {
	if !geometry.IsNearFinland(position) {
		return fmt.Errorf("latitude %v and longitude %v are outside Finland", position.Lat, position.Lon)
	}
	point := geometry.Project(position)
	checks := []struct {
		providerName string
		run          func() (summary string, err error)
	}{
		{"Luke", func() (string, error) { return checkPrices(ctx, config.LukeURL) }},
		{"Land Survey", func() (string, error) { return checkParcels(ctx, config.LandSurveyURL, point) }},
		{"Forest Centre", func() (string, error) { return checkStands(ctx, config.ForestCentreURL, point) }},
	}
	failureCount := 0
	for _, check := range checks {
		if summary, err := check.run(); err != nil {
			failureCount++
			fmt.Fprintf(output, "FAIL  %s: %v\n", check.providerName, err)
		} else {
			fmt.Fprintf(output, "ok    %s: %s\n", check.providerName, summary)
		}
	}
	if failureCount > 0 {
		return fmt.Errorf("%d of %d providers failed", failureCount, len(checks))
	}
	return nil
}

func checkPrices(ctx context.Context, tableURL string) (string, error) {
	table, err := luke.NewClient(tableURL).FetchTable(ctx)
	if err != nil {
		return "", err
	}
	priceSets, err := prices.BuildPriceSets(table, time.Now())
	if err != nil {
		return "", err
	}
	national, price := priceSets[0], priceSets[0].Prices[0]
	return fmt.Sprintf("%d prices up to %s, published %s; %s %s %.2f €/m³",
		len(table.PricesEurM3), national.Period, national.Date, price.Species, price.Assortment, price.EurPerM3), nil
}

func checkParcels(ctx context.Context, serviceURL string, point geom.XY) (string, error) {
	client := landsurvey.NewClient(serviceURL)
	parcel, err := client.FetchParcelAt(ctx, point)
	if err != nil {
		return "", fmt.Errorf("query by position: %w", err)
	}
	parcels, err := client.FetchParcels(ctx, parcel.Reference)
	if err != nil {
		return "", fmt.Errorf("query by reference %s: %w", parcel.Reference, err)
	}
	return fmt.Sprintf("property %s is at the position; parcel count %d", parcel.Reference, len(parcels)), nil
}

// checkStands requires a stand with the main attributes, because a renamed attribute parses as null.
func checkStands(ctx context.Context, serviceURL string, point geom.XY) (string, error) {
	stands, err := forestcentre.NewClient(serviceURL).FetchStands(ctx, geometry.NewSquare(point, standSearchRadiusM))
	if err != nil {
		return "", err
	}
	for _, stand := range stands {
		attributes := stand.Attributes
		if !stand.Geometry.IsEmpty() && attributes.MainSpecies != nil && attributes.VolumeM3Ha != nil && attributes.InventoryDate != nil {
			return fmt.Sprintf("%d stands; number %s is %s, %.0f m³/ha, inventoried %s",
				len(stands), attributes.Number, *attributes.MainSpecies, *attributes.VolumeM3Ha, attributes.InventoryDate), nil
		}
	}
	return "", fmt.Errorf("none of the %d stands within %d m has a geometry, species, volume and date", len(stands), standSearchRadiusM)
}
