// Package account stores users, with their plan and quota.
package account

import (
	"time"

	"github.com/google/uuid"

	"hahlo/server/internal/api"
)

// User is a row of the users table.
type User struct {
	ID uuid.UUID
	// Email is nil for an anonymous user.
	Email  *string
	Locale api.Locale

	FreeUsed int
	// InheritedFreeUsed is the part of an anonymous user's FreeUsed that came from the phone's
	// previous user.
	InheritedFreeUsed int
	// GraceUsed counts analyses completed without Pro after FreeUsed reached FreeLimit.
	GraceUsed int
	// QuotaEndedAt is when FreeUsed reached FreeLimit.
	QuotaEndedAt *time.Time

	SubscriptionProductID *string
	// SubscriptionExpiresAt is nil when the subscription has no end.
	SubscriptionExpiresAt *time.Time

	// SyncClock is the last value returned by AdvanceSyncClock.
	SyncClock time.Time
	IsDeleted bool
	CreatedAt time.Time
}

// IsPro reports whether the subscription is active at the given time.
func (u *User) IsPro(at time.Time) bool {
	return u.SubscriptionProductID != nil && (u.SubscriptionExpiresAt == nil || at.Before(*u.SubscriptionExpiresAt))
}

// CanSync reports whether the user is signed in and has Pro at the given time.
func (u *User) CanSync(at time.Time) bool {
	return u.Email != nil && u.IsPro(at)
}

// AdvanceSyncClock returns a timestamp later than any that it has returned for this user. Callers
// hold the user's lock, so these timestamps are in commit order.
func (u *User) AdvanceSyncClock() time.Time {
	u.SyncClock = u.SyncClock.Add(time.Microsecond)
	if now := time.Now().Truncate(time.Microsecond); now.After(u.SyncClock) {
		u.SyncClock = now
	}
	return u.SyncClock
}

// Merge adds the counts that source itself used to u, and keeps the subscription that ends later.
func (u *User) Merge(source *User, now time.Time) {
	u.SetFreeUsed(u.FreeUsed+source.FreeUsed-source.InheritedFreeUsed, now)
	u.GraceUsed = min(u.GraceUsed+source.GraceUsed, GraceLimit)

	hasNoSubscription := u.SubscriptionProductID == nil
	if hasNoSubscription || (u.SubscriptionExpiresAt != nil && source.IsPro(*u.SubscriptionExpiresAt)) {
		u.SubscriptionProductID = source.SubscriptionProductID
		u.SubscriptionExpiresAt = source.SubscriptionExpiresAt
	}
}
