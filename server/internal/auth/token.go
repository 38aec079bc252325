package auth

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"hahlo/server/internal/account"
	"hahlo/server/internal/api"
	"hahlo/server/internal/apperror"
)

const accountTokenLifetime = 90 * 24 * time.Hour

// issueToken signs a bearer token. That of an anonymous user does not expire, because the user
// could not sign in again.
func issueToken(secret []byte, user *account.User, now time.Time) (string, error) {
	claims := jwt.RegisteredClaims{Subject: user.ID.String(), IssuedAt: jwt.NewNumericDate(now)}
	if user.Email != nil {
		claims.ExpiresAt = jwt.NewNumericDate(now.Add(accountTokenLifetime))
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(secret)
	if err != nil {
		return "", fmt.Errorf("sign token: %w", err)
	}
	return token, nil
}

// ParseToken returns the user ID in a token signed with secret, or unauthorized.
func ParseToken(secret []byte, token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return secret, nil }
	_, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}))
	if err != nil {
		return uuid.Nil, apperror.Wrap(err, api.ErrorCodeUnauthorized, "the bearer token is missing, invalid or expired")
	}
	userID, err := uuid.Parse(claims.Subject)
	if err != nil {
		return uuid.Nil, apperror.Wrap(err, api.ErrorCodeUnauthorized, "the bearer token's subject is not a user ID")
	}
	return userID, nil
}
