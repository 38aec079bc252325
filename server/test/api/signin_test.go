package api_test

import (
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"hahlo/server/dev/servertest"
	"hahlo/server/internal/api"
)

const email = "aino@example.com"

func TestSignInIgnoresCaseAndSpaces(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	first, second := server.NewClient(), server.NewClient()
	first.SignIn(email)

	code := second.RequestCode(" Aino@Example.COM ")
	session := servertest.DecodeBody[api.Session](second.VerifyCode("AINO@example.com\u00a0", " "+code[:3]+" "+code[3:]))

	servertest.AssertEqual(t, "user", session.User, first.GetUser())
}

func TestCodeIsSingleUse(t *testing.T) {
	t.Parallel()
	client := servertest.Start(t).NewClient()
	request := servertest.Request{Method: "POST", Path: "/auth/verify", Body: api.CodeVerification{Email: email, Code: client.RequestCode(email)}}

	var sessionCount atomic.Int32
	var requests sync.WaitGroup
	for range 5 {
		requests.Go(func() {
			if response, _ := client.TryRequest(request); response.Status == http.StatusOK {
				sessionCount.Add(1)
			}
		})
	}
	requests.Wait()

	servertest.AssertEqual(t, "session count", sessionCount.Load(), 1)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	client := server.NewClient()

	code := client.RequestCode(email)
	server.ExecuteSQL("UPDATE sign_in_codes SET expires_at = expires_at - interval '9 minutes'")
	client.VerifyCode(email, code).RequireStatus(http.StatusOK)

	code = client.RequestCode(email)
	server.ExecuteSQL("UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes'")
	client.VerifyCode(email, code).RequireError(http.StatusBadRequest, api.ErrorCodeExpiredCode)
}

func TestFiveWrongAttemptsRequireNewCode(t *testing.T) {
	t.Parallel()
	client := servertest.Start(t).NewClient()
	code := client.RequestCode(email)

	for range 4 {
		client.VerifyCode(email, "wrong").RequireError(http.StatusBadRequest, api.ErrorCodeInvalidCode)
	}
	client.VerifyCode(email, "wrong").RequireError(http.StatusBadRequest, api.ErrorCodeTooManyAttempts)

	client.VerifyCode(email, code).RequireError(http.StatusBadRequest, api.ErrorCodeTooManyAttempts)
	client.VerifyCode(email, client.RequestCode(email)).RequireStatus(http.StatusOK)
}

func TestCodeWorksOnlyForItsAddress(t *testing.T) {
	t.Parallel()
	client := servertest.Start(t).NewClient()

	client.VerifyCode("eino@example.com", client.RequestCode(email)).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestCodeIsNotStoredInPlainText(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	code := server.NewClient().RequestCode(email)

	var stored []byte
	servertest.RequireNoError(t, server.DB.Raw("SELECT code_hash FROM sign_in_codes").Row().Scan(&stored))

	if len(stored) != 32 || strings.Contains(string(stored), code) {
		t.Errorf("code_hash is %q, expected a SHA-256 hash", stored)
	}
}

func TestWrongCodeResponseDoesNotRevealAccount(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	server.NewClient().SignIn(email)
	client := server.NewClient()
	client.RequestCode(email)

	withAccount, withoutAccount := client.VerifyCode(email, "wrong"), client.VerifyCode("eino@example.com", "wrong")

	servertest.AssertEqual(t, "body", string(withAccount.Body), string(withoutAccount.Body))
}

func TestMailIsInRequestedLanguage(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	for locale, expectedText := range map[api.Locale]string{api.LocaleFi: "Jos et pyytänyt", api.LocaleEn: "If you did not ask"} {
		server.NewClient().Send("POST", "/auth/code", api.CodeRequest{Email: email, Locale: &locale}).RequireStatus(http.StatusNoContent)
		if message, _ := server.Mail.FindMessage(email); !strings.Contains(message.Body, expectedText) {
			t.Errorf("the %s mail lacks %q: %s", locale, expectedText, message.Body)
		}
	}
}

func TestUnreachableMailServerIsReported(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	servertest.RequireNoError(t, server.Mail.Close())

	response := server.NewClient().Send("POST", "/auth/code", api.CodeRequest{Email: email})

	response.RequireError(http.StatusServiceUnavailable, api.ErrorCodeMailUnavailable)
}

func TestRefreshedTokenBelongsToSameUser(t *testing.T) {
	t.Parallel()
	device := servertest.Start(t).NewProDevice()
	user := device.GetUser()

	device.Token = servertest.DecodeBody[api.Session](device.Send("POST", "/auth/refresh", nil)).Token

	servertest.AssertEqual(t, "user", device.GetUser(), user)
}
