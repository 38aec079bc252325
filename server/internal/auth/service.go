// Package auth issues and checks sessions, for anonymous devices and for e-mail sign-in.
package auth

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hahlo/server/internal/account"
	"hahlo/server/internal/api"
	"hahlo/server/internal/events"
	"hahlo/server/internal/ratelimit"
)

// CodeSender delivers sign-in codes.
type CodeSender interface {
	SendCode(ctx context.Context, email, code string, locale api.Locale) error
}

// MeasurementMover gives one user's measurements to another.
type MeasurementMover interface {
	MoveAll(tx *gorm.DB, sourceID, targetID uuid.UUID) error
}

// Limits are the rate limits of the routes that need no token.
type Limits struct {
	CodesByEmail *ratelimit.Limiter
	CodesByIP    *ratelimit.Limiter
	DevicesByIP  *ratelimit.Limiter
}

// Service issues and checks sessions.
type Service struct {
	DB           *gorm.DB
	Secret       []byte
	Sender       CodeSender
	Limits       Limits
	Measurements MeasurementMover
	Events       *events.Bus
}

// Session is a bearer token and its user.
type Session struct {
	Token string
	User  *account.User
}

// Authenticate returns the user of token, or unauthorized or account_deleted.
func (s *Service) Authenticate(ctx context.Context, token string) (*account.User, error) {
	userID, err := ParseToken(s.Secret, token)
	if err != nil {
		return nil, err
	}
	return account.Find(s.DB.WithContext(ctx), userID)
}

// CreateDeviceSession creates an anonymous user, who inherits the count of the phone's previous user.
func (s *Service) CreateDeviceSession(ctx context.Context, inheritedFreeUsed int, clientIP string) (Session, error) {
	if err := s.Limits.DevicesByIP.CountRequest(ctx, clientIP); err != nil {
		return Session{}, err
	}
	user, err := account.CreateAnonymous(s.DB.WithContext(ctx), inheritedFreeUsed)
	if err != nil {
		return Session{}, err
	}
	return s.IssueSession(user)
}

// IssueSession returns a session with a full lifetime.
func (s *Service) IssueSession(user *account.User) (Session, error) {
	token, err := issueToken(s.Secret, user, time.Now())
	return Session{Token: token, User: user}, err
}
