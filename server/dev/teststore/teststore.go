// Package teststore verifies the receipts of the app's fake billing service.
package teststore

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"

	"hahlo/server/internal/api"
	"hahlo/server/internal/apperror"
	"hahlo/server/internal/billing"
)

// Verifier accepts any receipt of the form "test:<productId>:<expiresAt in RFC 3339>".
type Verifier struct{}

// VerifyReceipt implements billing.ReceiptVerifier.
func (Verifier) VerifyReceipt(_ context.Context, _ uuid.UUID, receipt string) (billing.Entitlement, error) {
	fields, hasPrefix := strings.CutPrefix(receipt, "test:")
	productID, expiry, _ := strings.Cut(fields, ":")
	expiresAt, err := time.Parse(time.RFC3339, expiry)
	if !hasPrefix || productID == "" || err != nil {
		return billing.Entitlement{}, apperror.New(api.ErrorCodeInvalidReceipt, "receipt must be test:<productId>:<expiresAt>")
	}
	return billing.Entitlement{ProductID: productID, ExpiresAt: &expiresAt}, nil
}
