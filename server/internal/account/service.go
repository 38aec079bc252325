package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hahlo/server/internal/api"
	"hahlo/server/internal/events"
)

// MeasurementRemover removes a user's measurements and their files.
type MeasurementRemover interface {
	RemoveAll(tx *gorm.DB, userID uuid.UUID) error
}

// Service edits and deletes users.
type Service struct {
	DB           *gorm.DB
	Events       *events.Bus
	Measurements MeasurementRemover
}

// Edit applies change to a user and notifies the user's devices.
func (s *Service) Edit(ctx context.Context, id uuid.UUID, change func(user *User)) (*User, error) {
	var edited *User
	err := Update(ctx, s.DB, id, func(_ *gorm.DB, user *User) error {
		change(user)
		edited = user
		return nil
	})
	if err != nil {
		return nil, err
	}
	s.Events.Publish(ctx, id, api.Event{Type: api.EventTypeUser})
	return edited, nil
}

// Delete invalidates the user's tokens and frees the e-mail address. PurgeDeleted removes the data.
func (s *Service) Delete(ctx context.Context, id uuid.UUID) error {
	err := Update(ctx, s.DB, id, func(tx *gorm.DB, user *User) error {
		if err := tx.Exec("DELETE FROM sign_in_codes WHERE email = ?", user.Email).Error; err != nil {
			return fmt.Errorf("delete sign-in code: %w", err)
		}
		user.Email = nil
		user.IsDeleted = true
		return tx.Create(&userTombstone{IDHash: hashID(id)}).Error
	})
	if err != nil {
		return err
	}
	s.Events.Publish(ctx, id, api.Event{Type: api.EventTypeUser})
	return nil
}

// PurgeDeleted removes the rows and files of deleted users.
func (s *Service) PurgeDeleted(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	var users []User
	if err := db.Find(&users, "is_deleted").Error; err != nil {
		return fmt.Errorf("list deleted users: %w", err)
	}
	var errs []error
	for _, user := range users {
		errs = append(errs, db.Transaction(func(tx *gorm.DB) error {
			if err := s.Measurements.RemoveAll(tx, user.ID); err != nil {
				return err
			}
			return tx.Delete(&user).Error
		}))
	}
	return errors.Join(errs...)
}
