// Package luke reads stumpage prices from the monthly roundwood trade table of Natural Resources
// Institute Finland (Luke), through its PxWeb v1 API.
package luke

import (
	"context"
	"encoding/json"
	"fmt"
	"maps"
	"slices"

	"hahlo/server/internal/provider"
)

const requestedMonthCount = "6"

// Client reads the table at one URL.
type Client struct{ endpoint *provider.Endpoint }

// NewClient takes the URL of the table.
func NewClient(tableURL string) *Client {
	return &Client{endpoint: provider.NewEndpoint(tableURL)}
}

// FetchTable returns the latest months' prices for every region, sale type and product.
func (c *Client) FetchTable(ctx context.Context) (Table, error) {
	query, err := json.Marshal(map[string]any{
		"query": []any{
			selectValues(measureDimension, "item", priceMeasureCode),
			selectValues(monthDimension, "top", requestedMonthCount),
			selectValues(regionDimension, "item", slices.Sorted(maps.Keys(regionsByCode))...),
			selectValues(saleTypeDimension, "item", AllStandingSales, FinalFelling, Thinning, FirstThinning),
			selectValues(productDimension, "item", slices.Sorted(maps.Keys(productsByCode))...),
		},
		"response": map[string]string{"format": "json-stat2"},
	})
	if err != nil {
		return Table{}, fmt.Errorf("encode Luke query: %w", err)
	}
	body, err := c.endpoint.PostJSON(ctx, query)
	if err != nil {
		return Table{}, fmt.Errorf("fetch Luke table: %w", err)
	}
	table, err := parseTable(body)
	if err != nil {
		return Table{}, fmt.Errorf("parse Luke table: %w", err)
	}
	return table, nil
}

func selectValues[Value ~string](dimension, filter string, values ...Value) map[string]any {
	return map[string]any{"code": dimension, "selection": map[string]any{"filter": filter, "values": values}}
}
