package httpapi

import (
	"context"
	"net/netip"

	"hahlo/server/internal/api"
	"hahlo/server/internal/auth"
)

func (h *handlers) CreateDeviceSession(ctx context.Context, request api.CreateDeviceSessionRequestObject) (api.CreateDeviceSessionResponseObject, error) {
	inheritedFreeUsed := 0
	if request.Body != nil {
		inheritedFreeUsed = request.Body.FreeUsed
	}
	session, err := h.Auth.CreateDeviceSession(ctx, inheritedFreeUsed, getClientNetwork(ctx))
	if err != nil {
		return nil, err
	}
	return api.CreateDeviceSession200JSONResponse{SessionJSONResponse: convertSession(session)}, nil
}

func (h *handlers) RequestSignInCode(ctx context.Context, request api.RequestSignInCodeRequestObject) (api.RequestSignInCodeResponseObject, error) {
	locale := api.LocaleFi
	if request.Body.Locale != nil {
		locale = *request.Body.Locale
	}
	return api.RequestSignInCode204Response{}, h.Auth.RequestCode(ctx, request.Body.Email, locale, getClientNetwork(ctx))
}

func (h *handlers) VerifySignInCode(ctx context.Context, request api.VerifySignInCodeRequestObject) (api.VerifySignInCodeResponseObject, error) {
	// A rejected token must not prevent the sign-in that replaces it.
	caller, err := h.Auth.Authenticate(ctx, getBearerToken(getGinContext(ctx)))
	if err != nil && !isTokenRejection(err) {
		return nil, err
	}
	session, err := h.Auth.VerifyCode(ctx, request.Body.Email, request.Body.Code, caller)
	if err != nil {
		return nil, err
	}
	return api.VerifySignInCode200JSONResponse{SessionJSONResponse: convertSession(session)}, nil
}

func (h *handlers) RefreshSession(ctx context.Context, _ api.RefreshSessionRequestObject) (api.RefreshSessionResponseObject, error) {
	session, err := h.Auth.IssueSession(getUser(ctx))
	if err != nil {
		return nil, err
	}
	return api.RefreshSession200JSONResponse{SessionJSONResponse: convertSession(session)}, nil
}

func convertSession(session auth.Session) api.SessionJSONResponse {
	return api.SessionJSONResponse{Token: session.Token, User: api.User(convertUser(session.User))}
}

// getClientNetwork returns the client's IPv4 address or IPv6 /64, which one subscriber holds whole.
func getClientNetwork(ctx context.Context) string {
	clientIP := getGinContext(ctx).ClientIP()
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		return netip.PrefixFrom(address, 64).Masked().String()
	}
	return clientIP
}
