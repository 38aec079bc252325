// Package forestcentre reads forest stands from the Finnish Forest Centre's v2 WFS.
package forestcentre

import (
	"context"
	"fmt"
	"net/url"

	"github.com/peterstace/simplefeatures/geom"

	"hahlo/server/internal/provider"
)

// Client reads the service at one URL.
type Client struct{ endpoint *provider.Endpoint }

// NewClient takes the URL of the WFS.
func NewClient(serviceURL string) *Client {
	return &Client{endpoint: provider.NewEndpoint(serviceURL)}
}

// FetchStands returns, whole, the stands that intersect a box in EPSG:3067.
func (c *Client) FetchStands(ctx context.Context, box geom.Envelope) ([]Stand, error) {
	filter := url.Values{
		"typeNames":    {"v2:stand"},
		"outputFormat": {"application/json"},
		"bbox":         {provider.FormatBoundingBox(box)},
		"sortBy":       {"standid"},
	}
	stands, err := provider.FetchFeatures(ctx, c.endpoint, filter, parseStands)
	if err != nil {
		return nil, fmt.Errorf("fetch Forest Centre stands: %w", err)
	}
	return stands, nil
}
