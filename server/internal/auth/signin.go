package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hahlo/server/internal/account"
	"hahlo/server/internal/api"
)

// RequestCode sends a new code to an address. It never reads the users table, so neither its
// result nor its duration reveals whether the address has an account.
func (s *Service) RequestCode(ctx context.Context, emailInput string, locale api.Locale, clientIP string) error {
	email, err := parseEmail(emailInput)
	if err != nil {
		return err
	}
	if err := s.Limits.CodesByIP.CountRequest(ctx, clientIP); err != nil {
		return err
	}
	if err := s.Limits.CodesByEmail.CountRequest(ctx, email); err != nil {
		return err
	}
	code, err := s.createCode(ctx, email, locale)
	if err != nil {
		return err
	}
	return s.Sender.SendCode(ctx, email, code, locale)
}

// VerifyCode exchanges a code for a session of the address's account, which it creates if needed.
// When caller is an anonymous user, its data moves to the account. caller may be nil.
func (s *Service) VerifyCode(ctx context.Context, emailInput, code string, caller *account.User) (Session, error) {
	email, err := parseEmail(emailInput)
	if err != nil {
		return Session{}, err
	}
	isCallerAnonymous := caller != nil && caller.Email == nil
	inheritedFreeUsed := 0
	if isCallerAnonymous {
		inheritedFreeUsed = caller.InheritedFreeUsed
	}

	var user *account.User
	err = s.redeemCode(ctx, email, code, func(tx *gorm.DB, locale api.Locale) error {
		user, err = account.LockOrCreate(tx, email, locale, inheritedFreeUsed)
		if err != nil || !isCallerAnonymous {
			return err
		}
		return s.mergeAnonymousUser(tx, caller.ID, user)
	})
	if err != nil {
		return Session{}, err
	}
	if isCallerAnonymous {
		s.Events.Publish(ctx, caller.ID, api.Event{Type: api.EventTypeUser})
		s.Events.Publish(ctx, user.ID, api.Event{Type: api.EventTypeUser})
	}
	return s.IssueSession(user)
}

// mergeAnonymousUser ends by deleting the anonymous user, so that its token, which never expires,
// gives no access to the account.
func (s *Service) mergeAnonymousUser(tx *gorm.DB, anonymousID uuid.UUID, target *account.User) error {
	anonymous, err := account.Lock(tx, anonymousID)
	if err != nil {
		return err
	}
	if err := s.Measurements.MoveAll(tx, anonymous.ID, target.ID); err != nil {
		return err
	}
	target.Merge(anonymous, time.Now())
	if err := tx.Save(target).Error; err != nil {
		return fmt.Errorf("save merged account: %w", err)
	}
	return tx.Delete(anonymous).Error
}
