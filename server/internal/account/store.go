package account

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hahlo/server/internal/api"
	"hahlo/server/internal/apperror"
)

type userTombstone struct {
	IDHash []byte
}

func hashID(id uuid.UUID) []byte {
	hash := sha256.Sum256(id[:])
	return hash[:]
}

// Find returns a user. The error is account_deleted for a deleted user and unauthorized for an
// unknown one.
func Find(db *gorm.DB, id uuid.UUID) (*User, error) {
	return findUser(db, id)
}

// Lock is like Find, and locks the row until tx ends.
func Lock(tx *gorm.DB, id uuid.UUID) (*User, error) {
	return findUser(tx, id, clause.Locking{Strength: clause.LockingStrengthUpdate})
}

// Update runs change in a transaction that holds the user's lock, and saves the user if change
// modified it. Every write to a user's data takes this lock, which serializes the quota, the sync
// clock, sign-in and deletion.
func Update(ctx context.Context, db *gorm.DB, id uuid.UUID, change func(tx *gorm.DB, user *User) error) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := Lock(tx, id)
		if err != nil {
			return err
		}
		original := *user
		if err := change(tx, user); err != nil {
			return err
		}
		if *user == original {
			return nil
		}
		return tx.Save(user).Error
	})
}

// CreateAnonymous stores a new user without an e-mail address, whose count starts at inheritedFreeUsed.
func CreateAnonymous(db *gorm.DB, inheritedFreeUsed int) (*User, error) {
	user := &User{ID: uuid.New(), Locale: api.LocaleFi}
	user.SetFreeUsed(inheritedFreeUsed, time.Now())
	user.InheritedFreeUsed = user.FreeUsed
	if err := db.Create(user).Error; err != nil {
		return nil, fmt.Errorf("create anonymous user: %w", err)
	}
	return user, nil
}

// LockOrCreate returns the locked account of email. Only a new account gets locale and freeUsed.
func LockOrCreate(tx *gorm.DB, email string, locale api.Locale, freeUsed int) (*User, error) {
	user := &User{ID: uuid.New(), Email: &email, Locale: locale}
	user.SetFreeUsed(freeUsed, time.Now())
	// The no-op update locks and returns an existing row in the same statement.
	onConflict := clause.OnConflict{
		Columns:   []clause.Column{{Name: "email"}},
		DoUpdates: clause.AssignmentColumns([]string{"email"}),
	}
	if err := tx.Clauses(onConflict, clause.Returning{}).Create(user).Error; err != nil {
		return nil, fmt.Errorf("upsert account: %w", err)
	}
	return user, nil
}

func findUser(db *gorm.DB, id uuid.UUID, clauses ...clause.Expression) (*User, error) {
	var user User
	err := db.Clauses(clauses...).Take(&user, "id = ? AND NOT is_deleted", id).Error
	if err == nil {
		return &user, nil
	}
	if !errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, fmt.Errorf("find user: %w", err)
	}

	var tombstoneCount int64
	if err := db.Model(&userTombstone{}).Where("id_hash = ?", hashID(id)).Count(&tombstoneCount).Error; err != nil {
		return nil, fmt.Errorf("find user tombstone: %w", err)
	}
	if tombstoneCount > 0 {
		return nil, apperror.New(api.ErrorCodeAccountDeleted, "the token's user has been deleted")
	}
	return nil, apperror.New(api.ErrorCodeUnauthorized, "the token's user does not exist")
}
