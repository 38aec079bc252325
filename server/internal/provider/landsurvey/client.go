// Package landsurvey reads cadastral parcels from the National Land Survey's keyless INSPIRE WFS.
package landsurvey

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"regexp"
	"slices"

	"github.com/peterstace/simplefeatures/geom"

	"hahlo/server/internal/geometry"
	"hahlo/server/internal/provider"
)

// ErrNoParcel means that the service answered, and no parcel matches.
var ErrNoParcel = errors.New("no parcel matches")

var referencePattern = regexp.MustCompile(`^\d{14}$`)

// searchRadiiM grow because the service returns nothing for a box wholly inside a large parcel.
var searchRadiiM = []float64{2, 200, 700, 2000}

// Client reads the service at one URL.
type Client struct{ endpoint *provider.Endpoint }

// NewClient takes the URL of the WFS.
func NewClient(serviceURL string) *Client {
	return &Client{endpoint: provider.NewEndpoint(serviceURL)}
}

// FetchParcels returns the parcels of the property with a 14-digit reference, or ErrNoParcel.
func (c *Client) FetchParcels(ctx context.Context, reference string) ([]Parcel, error) {
	if !referencePattern.MatchString(reference) {
		return nil, fmt.Errorf("reference is %q, expected 14 digits", reference)
	}
	parcels, err := c.fetchMatches(ctx, "CQL_FILTER", "nationalCadastralReference='"+reference+"'")
	if err != nil {
		return nil, err
	}
	if slices.ContainsFunc(parcels, func(parcel Parcel) bool { return parcel.Reference != reference }) {
		return nil, errors.New("the Land Survey ignored CQL_FILTER and returned parcels of another property")
	}
	if len(parcels) == 0 {
		return nil, ErrNoParcel
	}
	return parcels, nil
}

// FetchParcelAt returns the parcel that contains a point in EPSG:3067, or ErrNoParcel.
func (c *Client) FetchParcelAt(ctx context.Context, point geom.XY) (Parcel, error) {
	for _, radiusM := range searchRadiiM {
		parcels, err := c.fetchMatches(ctx, "bbox", provider.FormatBoundingBox(geometry.NewSquare(point, radiusM)))
		if err != nil {
			return Parcel{}, err
		}
		for _, parcel := range parcels {
			if geometry.ContainsPoint(parcel.Geometry, point) {
				return parcel, nil
			}
		}
	}
	return Parcel{}, ErrNoParcel
}

func (c *Client) fetchMatches(ctx context.Context, filterName, filterValue string) ([]Parcel, error) {
	filter := url.Values{"typeNames": {"cp:CadastralParcel"}, filterName: {filterValue}}
	parcels, err := provider.FetchFeatures(ctx, c.endpoint, filter, parseParcels)
	if err != nil {
		return nil, fmt.Errorf("fetch Land Survey parcels: %w", err)
	}
	return parcels, nil
}
