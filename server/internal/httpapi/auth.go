package httpapi

import (
	"context"

	"github.com/gin-gonic/gin"

	"turnout/server/internal/api"
)

func (h *handler) LookUpOrganization(ctx context.Context, request api.LookUpOrganizationRequestObject) (api.LookUpOrganizationResponseObject, error) {
	lookup, err := h.Auth.LookUpOrganization(ctx, request.Params.OrganizationCode)
	return api.LookUpOrganization200JSONResponse(lookup), err
}

func (h *handler) RequestSignInCode(ctx context.Context, request api.RequestSignInCodeRequestObject) (api.RequestSignInCodeResponseObject, error) {
	challenge, err := h.Auth.RequestSignInCode(ctx, ctx.Value(gin.ContextKey).(*gin.Context).ClientIP(), *request.Body)
	return api.RequestSignInCode200JSONResponse(challenge), err
}

func (h *handler) VerifySignInCode(ctx context.Context, request api.VerifySignInCodeRequestObject) (api.VerifySignInCodeResponseObject, error) {
	redirect, err := h.Auth.VerifySignInCode(ctx, *request.Body)
	return api.VerifySignInCode200JSONResponse(redirect), err
}

func (h *handler) ExchangeToken(ctx context.Context, request api.ExchangeTokenRequestObject) (api.ExchangeTokenResponseObject, error) {
	session, err := h.Auth.ExchangeToken(ctx, *request.Body)
	return api.ExchangeToken200JSONResponse(session), err
}

func (h *handler) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, h.Auth.SignOut(ctx, getActor(ctx))
}
