package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"strings"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hahlo/server/internal/api"
	"hahlo/server/internal/apperror"
)

const (
	codeLifetime      = 10 * time.Minute
	maxFailedAttempts = 5
	// An expired code is kept this long so that it is reported as expired rather than wrong.
	expiredCodeRetention = time.Hour
)

// signInCode is the latest code sent to an address.
type signInCode struct {
	Email          string `gorm:"primaryKey"`
	CodeHash       []byte
	Locale         api.Locale
	FailedAttempts int
	ExpiresAt      time.Time
}

// PurgeExpiredCodes removes the addresses of sign-ins that were never completed.
func PurgeExpiredCodes(ctx context.Context, db *gorm.DB) error {
	return db.WithContext(ctx).Delete(&signInCode{}, "expires_at < ?", time.Now().Add(-expiredCodeRetention)).Error
}

// createCode replaces the code of email with a new random one.
func (s *Service) createCode(ctx context.Context, email string, locale api.Locale) (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate sign-in code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	row := signInCode{Email: email, CodeHash: s.hashCode(email, code), Locale: locale, ExpiresAt: time.Now().Add(codeLifetime)}
	if err := s.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
		return "", fmt.Errorf("store sign-in code: %w", err)
	}
	return code, nil
}

// redeemCode checks code and, if it is right, deletes it and calls signIn in the same transaction.
func (s *Service) redeemCode(ctx context.Context, email, code string, signIn func(*gorm.DB, api.Locale) error) error {
	// A rejection is returned after the commit, which stores the failed attempt.
	var rejection error
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var stored signInCode
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&stored, "email = ?", email).Error
		switch {
		case errors.Is(err, gorm.ErrRecordNotFound), stored.FailedAttempts >= maxFailedAttempts:
			return newWrongCodeError(stored.FailedAttempts)
		case err != nil:
			return fmt.Errorf("find sign-in code: %w", err)
		case time.Now().After(stored.ExpiresAt):
			return apperror.New(api.ErrorCodeExpiredCode, "code is older than %v", codeLifetime)
		case !hmac.Equal(stored.CodeHash, s.hashCode(email, code)):
			stored.FailedAttempts++
			rejection = newWrongCodeError(stored.FailedAttempts)
			return tx.Save(&stored).Error
		}
		if err := tx.Delete(&stored).Error; err != nil {
			return fmt.Errorf("delete sign-in code: %w", err)
		}
		return signIn(tx, stored.Locale)
	})
	if err != nil {
		return err
	}
	return rejection
}

// hashCode ignores spaces in code. It is keyed, because a million plain hashes are easy to search.
func (s *Service) hashCode(email, code string) []byte {
	mac := hmac.New(sha256.New, s.Secret)
	mac.Write([]byte("sign-in code\n" + email + "\n" + strings.Join(strings.Fields(code), "")))
	return mac.Sum(nil)
}

func newWrongCodeError(failedAttempts int) error {
	if failedAttempts >= maxFailedAttempts {
		return apperror.New(api.ErrorCodeTooManyAttempts, "code was invalidated after %d wrong attempts", maxFailedAttempts)
	}
	return apperror.New(api.ErrorCodeInvalidCode, "code is not the latest unused code sent to email")
}
