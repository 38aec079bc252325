package property

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/peterstace/simplefeatures/geom"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hahlo/server/internal/geometry"
)

const outlineBatchSize = 1000

// cache stores properties in PostgreSQL. Its rows belong to no user.
type cache struct{ db *gorm.DB }

type cachedProperty struct {
	PropertyID   string `gorm:"primaryKey"`
	Property     json.RawMessage
	Compartments json.RawMessage
	FetchedAt    time.Time
}

type cachedOutline struct {
	PropertyID    string
	CompartmentID string
	Bounds        string
	Geometry      []byte
}

func (c cache) findByID(ctx context.Context, propertyID string) (lookup Lookup, isFound bool, err error) {
	var row cachedProperty
	query := c.db.WithContext(ctx).Find(&row, "property_id = ?", propertyID)
	if query.Error != nil {
		return Lookup{}, false, fmt.Errorf("read cached property: %w", query.Error)
	}
	lookup = Lookup{PropertyID: row.PropertyID, Property: row.Property, Compartments: row.Compartments, FetchedAt: row.FetchedAt.UTC()}
	return lookup, query.RowsAffected > 0, nil
}

func (c cache) findByPoint(ctx context.Context, point geom.XY) (lookup Lookup, isFound bool, err error) {
	boundary, err := c.findOutline(ctx, point, "compartment_id = ''")
	if err != nil || boundary.PropertyID == "" {
		return Lookup{}, false, err
	}
	return c.findByID(ctx, boundary.PropertyID)
}

// findCompartmentID returns "" when none of the property's compartments contains point.
func (c cache) findCompartmentID(ctx context.Context, propertyID string, point geom.XY) (string, error) {
	compartment, err := c.findOutline(ctx, point, "compartment_id <> '' AND property_id = ?", propertyID)
	return compartment.CompartmentID, err
}

// findOutline returns the most recently fetched match that contains point, or the zero value.
func (c cache) findOutline(ctx context.Context, point geom.XY, condition string, arguments ...any) (cachedOutline, error) {
	var candidates []cachedOutline
	err := c.db.WithContext(ctx).Joins("JOIN cached_properties USING (property_id)").
		Where("bounds @> box(point(?, ?))", point.X, point.Y).Where(condition, arguments...).
		Order("fetched_at DESC, compartment_id").Find(&candidates).Error
	if err != nil {
		return cachedOutline{}, fmt.Errorf("read cached outlines: %w", err)
	}
	for _, candidate := range candidates {
		decoded, err := geom.UnmarshalWKB(candidate.Geometry, geom.NoValidate{})
		if err != nil {
			return cachedOutline{}, fmt.Errorf("decode cached outline: %w", err)
		}
		if geometry.ContainsPoint(geometry.ExtractPolygons(decoded), point) {
			return candidate, nil
		}
	}
	return cachedOutline{}, nil
}

func (c cache) save(ctx context.Context, lookup Lookup, outlines []outline) error {
	row := cachedProperty{PropertyID: lookup.PropertyID, Property: lookup.Property, Compartments: lookup.Compartments, FetchedAt: lookup.FetchedAt}
	outlineRows := make([]cachedOutline, len(outlines))
	for index, source := range outlines {
		minimum, maximum, _ := source.polygons.Envelope().MinMaxXYs()
		outlineRows[index] = cachedOutline{
			PropertyID:    lookup.PropertyID,
			CompartmentID: source.compartmentID,
			Bounds:        fmt.Sprintf("(%f,%f),(%f,%f)", minimum.X, minimum.Y, maximum.X, maximum.Y),
			Geometry:      source.polygons.AsBinary(),
		}
	}
	err := c.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The upsert locks the row, so two processes replace the outlines one after the other.
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
			return err
		}
		if err := tx.Delete(&cachedOutline{}, "property_id = ?", row.PropertyID).Error; err != nil {
			return err
		}
		return tx.CreateInBatches(outlineRows, outlineBatchSize).Error
	})
	if err != nil {
		return fmt.Errorf("cache property: %w", err)
	}
	return nil
}

func (c cache) deleteRows(ctx context.Context, condition string, arguments ...any) error {
	if err := c.db.WithContext(ctx).Where(condition, arguments...).Delete(&cachedProperty{}).Error; err != nil {
		return fmt.Errorf("delete cached properties: %w", err)
	}
	return nil
}
