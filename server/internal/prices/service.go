// Package prices keeps the last good stumpage prices of each price region.
package prices

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hahlo/server/internal/api"
	"hahlo/server/internal/apperror"
	"hahlo/server/internal/provider/luke"
	"hahlo/server/internal/standresult"
)

// TableSource provides Luke's price table.
type TableSource interface {
	FetchTable(ctx context.Context) (luke.Table, error)
}

// Service stores and serves price sets.
type Service struct {
	db     *gorm.DB
	source TableSource
	now    func() time.Time
}

type priceSetRow struct {
	Region      api.PriceRegion `gorm:"primaryKey"`
	PublishedAt time.Time
	Content     api.PriceSet `gorm:"serializer:json"`
}

func (priceSetRow) TableName() string { return "price_sets" }

// NewService returns a Service that refreshes from source.
func NewService(db *gorm.DB, source TableSource, now func() time.Time) *Service {
	return &Service{db: db, source: source, now: now}
}

// ParseRegion ignores letter case and outer spaces. Empty text means the whole country.
func ParseRegion(text string) (api.PriceRegion, error) {
	region := api.PriceRegion(strings.ToUpper(strings.TrimSpace(text)))
	if region == "" {
		return api.PriceRegionFI, nil
	}
	if !region.Valid() {
		return "", apperror.New(api.ErrorCodeInvalidRequest, "region is %q, expected one of %v", text, luke.ListRegions())
	}
	return region, nil
}

// Refresh replaces every region's prices at once. An unreachable, incomplete or older table leaves
// the stored prices unchanged.
func (s *Service) Refresh(ctx context.Context) error {
	table, err := s.source.FetchTable(ctx)
	if err != nil {
		return err
	}
	priceSets, err := BuildPriceSets(table, s.now())
	if err != nil {
		return err
	}
	rows := make([]priceSetRow, len(priceSets))
	for index, priceSet := range priceSets {
		rows[index] = priceSetRow{Region: priceSet.Region, PublishedAt: table.PublishedAt, Content: priceSet}
	}
	replaceUnlessOlder := clause.OnConflict{
		UpdateAll: true,
		Where:     clause.Where{Exprs: []clause.Expression{gorm.Expr("excluded.published_at >= price_sets.published_at")}},
	}
	if err := s.db.WithContext(ctx).Clauses(replaceUnlessOlder).Create(&rows).Error; err != nil {
		return fmt.Errorf("store price sets: %w", err)
	}
	return nil
}

// GetPriceSet fails with prices_unavailable until the first successful Refresh.
func (s *Service) GetPriceSet(ctx context.Context, region api.PriceRegion) (api.PriceSet, error) {
	var row priceSetRow
	err := s.db.WithContext(ctx).Take(&row, "region = ?", region).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return api.PriceSet{}, apperror.New(api.ErrorCodePricesUnavailable, "no prices have been fetched for region %s", region)
	}
	if err != nil {
		return api.PriceSet{}, fmt.Errorf("read price set of region %s: %w", region, err)
	}
	return row.Content, nil
}

// PriceResult values an unpriced result at the region's prices, or at the whole country's when
// region is nil. Without prices it returns the result unchanged.
func (s *Service) PriceResult(ctx context.Context, result api.StandResult, region *api.PriceRegion) (api.StandResult, error) {
	if region == nil {
		region = new(api.PriceRegionFI)
	}
	priceSet, err := s.GetPriceSet(ctx, *region)
	if apperror.HasCode(err, api.ErrorCodePricesUnavailable) {
		return result, nil
	}
	if err != nil {
		return api.StandResult{}, err
	}
	return standresult.ApplyPrices(result, priceSet), nil
}
