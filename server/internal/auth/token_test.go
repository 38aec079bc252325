package auth

import (
	"testing"
	"time"

	"github.com/google/uuid"

	"hahlo/server/internal/account"
	"hahlo/server/internal/api"
	"hahlo/server/internal/apperror"
)

func TestTokenValidity(t *testing.T) {
	cases := map[string]struct {
		email         *string
		ageDays       int
		signingSecret string
		isValid       bool
	}{
		"an account's token lasts 89 days":       {new("aino@example.com"), 89, "secret", true},
		"an account's token ends after 90 days":  {new("aino@example.com"), 91, "secret", false},
		"an anonymous token does not expire":     {nil, 5000, "secret", true},
		"another server's token is not accepted": {nil, 0, "another secret", false},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			user := &account.User{ID: uuid.New(), Email: testCase.email}
			token, err := issueToken([]byte(testCase.signingSecret), user, time.Now().AddDate(0, 0, -testCase.ageDays))
			if err != nil {
				t.Fatal(err)
			}

			userID, err := ParseToken([]byte("secret"), token)

			if (userID == user.ID) != testCase.isValid || apperror.HasCode(err, api.ErrorCodeUnauthorized) == testCase.isValid {
				t.Errorf("ParseToken is %v, %v", userID, err)
			}
		})
	}
}

func FuzzParseToken(f *testing.F) {
	user := &account.User{ID: uuid.Max}
	token, err := issueToken([]byte("secret"), user, time.Now())
	if err != nil {
		f.Fatal(err)
	}
	f.Add(token)
	f.Fuzz(func(t *testing.T, token string) {
		if userID, err := ParseToken([]byte("secret"), token); userID != user.ID && !apperror.HasCode(err, api.ErrorCodeUnauthorized) {
			t.Errorf("ParseToken is %v, %v, expected the token's user or unauthorized", userID, err)
		}
	})
}
