package httpapi

import (
	"context"
	"time"

	"hahlo/server/internal/account"
	"hahlo/server/internal/api"
)

func (h *handlers) GetUser(ctx context.Context, _ api.GetUserRequestObject) (api.GetUserResponseObject, error) {
	return api.GetUser200JSONResponse{UserJSONResponse: convertUser(getUser(ctx))}, nil
}

func (h *handlers) UpdateUser(ctx context.Context, request api.UpdateUserRequestObject) (api.UpdateUserResponseObject, error) {
	user, err := h.Accounts.Edit(ctx, getUser(ctx).ID, func(user *account.User) { user.Locale = request.Body.Locale })
	if err != nil {
		return nil, err
	}
	return api.UpdateUser200JSONResponse{UserJSONResponse: convertUser(user)}, nil
}

func (h *handlers) DeleteUser(ctx context.Context, _ api.DeleteUserRequestObject) (api.DeleteUserResponseObject, error) {
	return api.DeleteUser204Response{}, h.Accounts.Delete(ctx, getUser(ctx).ID)
}

func (h *handlers) PutSubscription(ctx context.Context, request api.PutSubscriptionRequestObject) (api.PutSubscriptionResponseObject, error) {
	user, err := h.Billing.RedeemReceipt(ctx, getUser(ctx).ID, request.Body.Receipt)
	if err != nil {
		return nil, err
	}
	return api.PutSubscription200JSONResponse{UserJSONResponse: convertUser(user)}, nil
}

func convertUser(user *account.User) api.UserJSONResponse {
	response := api.UserJSONResponse{
		ID:        user.ID,
		Email:     user.Email,
		Plan:      api.PlanFree,
		FreeUsed:  user.FreeUsed,
		Locale:    user.Locale,
		CreatedAt: user.CreatedAt.UTC(),
	}
	isPro := user.IsPro(time.Now())
	if isPro {
		response.Plan = api.PlanPro
	}
	if user.SubscriptionProductID != nil {
		response.Subscription = &api.Subscription{Active: isPro, ProductID: *user.SubscriptionProductID}
		if user.SubscriptionExpiresAt != nil {
			response.Subscription.ExpiresAt = new(user.SubscriptionExpiresAt.UTC())
		}
	}
	return response
}
