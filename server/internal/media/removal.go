package media

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const insertBatchSize = 1000

type obsoleteFile struct {
	Name Name `gorm:"primaryKey"`
}

// MarkObsolete schedules files for RemoveObsolete in the transaction that drops the references to
// them. A crash therefore neither loses a file that is in use nor leaves an unused one behind.
func MarkObsolete(tx *gorm.DB, names []Name) error {
	if len(names) == 0 {
		return nil
	}
	files := make([]obsoleteFile, len(names))
	for index, name := range names {
		files[index].Name = name
	}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).CreateInBatches(files, insertBatchSize).Error; err != nil {
		return fmt.Errorf("mark files obsolete: %w", err)
	}
	return nil
}

// RemoveObsolete removes the files marked by MarkObsolete. One that cannot be removed stays marked.
func (s *Store) RemoveObsolete(ctx context.Context) error {
	var errs []error
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var files []obsoleteFile
		lock := clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked}
		if err := tx.Clauses(lock).Find(&files).Error; err != nil {
			return fmt.Errorf("list obsolete files: %w", err)
		}
		for _, file := range files {
			if err := os.Remove(s.Path(file.Name)); err != nil && !errors.Is(err, fs.ErrNotExist) {
				errs = append(errs, err)
				continue
			}
			if err := tx.Delete(&file).Error; err != nil {
				return fmt.Errorf("record removal of %s: %w", file.Name, err)
			}
		}
		return nil
	})
	return errors.Join(append(errs, err)...)
}
