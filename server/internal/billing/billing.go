// Package billing records the entitlements that a store has confirmed.
package billing

import (
	"context"
	"time"

	"github.com/google/uuid"

	"hahlo/server/internal/account"
	"hahlo/server/internal/api"
	"hahlo/server/internal/apperror"
)

// Entitlement is the current state of a subscription in the store.
type Entitlement struct {
	ProductID string
	// ExpiresAt is nil when the subscription has no end, and in the past after a lapse.
	ExpiresAt *time.Time
}

// ReceiptVerifier checks receipts with a store.
type ReceiptVerifier interface {
	// VerifyReceipt returns invalid_receipt unless the store issued receipt and the user may redeem it.
	VerifyReceipt(ctx context.Context, userID uuid.UUID, receipt string) (Entitlement, error)
}

// NoStore is the ReceiptVerifier of a server that is connected to no store.
type NoStore struct{}

// VerifyReceipt rejects every receipt.
func (NoStore) VerifyReceipt(context.Context, uuid.UUID, string) (Entitlement, error) {
	return Entitlement{}, apperror.New(api.ErrorCodeInvalidReceipt, "this server is not connected to a store")
}

// Service is the only way for a user to get Pro.
type Service struct {
	Accounts *account.Service
	Verifier ReceiptVerifier
}

// RedeemReceipt verifies receipt and stores its entitlement.
func (s *Service) RedeemReceipt(ctx context.Context, userID uuid.UUID, receipt string) (*account.User, error) {
	entitlement, err := s.Verifier.VerifyReceipt(ctx, userID, receipt)
	if err != nil {
		return nil, err
	}
	return s.Accounts.Edit(ctx, userID, func(user *account.User) {
		user.SubscriptionProductID = &entitlement.ProductID
		user.SubscriptionExpiresAt = entitlement.ExpiresAt
		if user.IsPro(time.Now()) {
			user.GraceUsed = 0
		}
	})
}
