package property

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hahlo/server/internal/api"
)

// cache stores properties in PostgreSQL. Its rows belong to no user.
type cache struct{ db *gorm.DB }

type cacheRow struct {
	PropertyID string `gorm:"primaryKey"`
	Bounds     string
	Content    api.CompartmentLookup `gorm:"serializer:json"`
	FetchedAt  time.Time
}

func (cacheRow) TableName() string { return "cached_properties" }

func (c cache) findByID(ctx context.Context, id ID) (lookup api.CompartmentLookup, isFound bool, err error) {
	rows, err := c.findRows(ctx, "property_id = ?", id.String())
	if err != nil || len(rows) == 0 {
		return api.CompartmentLookup{}, false, err
	}
	return rows[0].Content, true, nil
}

func (c cache) findByPosition(ctx context.Context, position api.Position) (lookup api.CompartmentLookup, isFound bool, err error) {
	rows, err := c.findRows(ctx, "bounds @> box(point(?, ?))", position.Lon, position.Lat)
	for _, row := range rows {
		if containsPosition(row.Content.Property.Boundary, position) {
			return row.Content, true, nil
		}
	}
	return api.CompartmentLookup{}, false, err
}

// findRows returns the newest row first.
func (c cache) findRows(ctx context.Context, condition string, arguments ...any) ([]cacheRow, error) {
	var rows []cacheRow
	err := c.db.WithContext(ctx).Select("content").Where(condition, arguments...).Order("fetched_at DESC").Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("read cached properties: %w", err)
	}
	return rows, nil
}

func (c cache) save(ctx context.Context, lookup api.CompartmentLookup) error {
	minimum, maximum, _ := decodePolygons(lookup.Property.Boundary).Envelope().MinMaxXYs()
	row := cacheRow{
		PropertyID: lookup.Property.ID,
		Bounds:     fmt.Sprintf("(%f,%f),(%f,%f)", minimum.X, minimum.Y, maximum.X, maximum.Y),
		Content:    lookup,
		FetchedAt:  lookup.FetchedAt,
	}
	if err := c.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
		return fmt.Errorf("cache property: %w", err)
	}
	return nil
}

func (c cache) deleteRows(ctx context.Context, condition string, arguments ...any) error {
	if err := c.db.WithContext(ctx).Where(condition, arguments...).Delete(&cacheRow{}).Error; err != nil {
		return fmt.Errorf("delete cached properties: %w", err)
	}
	return nil
}
