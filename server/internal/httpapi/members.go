package httpapi

import (
	"context"

	"turnout/server/internal/api"
)

func (h *handler) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	return api.GetMe200JSONResponse(h.Member.GetMe(getActor(ctx))), nil
}

func (h *handler) ListMembers(ctx context.Context, request api.ListMembersRequestObject) (api.ListMembersResponseObject, error) {
	members, err := h.Member.ListMembers(ctx, getActor(ctx), request.Params)
	return api.ListMembers200JSONResponse(members), err
}

func (h *handler) GetMember(ctx context.Context, request api.GetMemberRequestObject) (api.GetMemberResponseObject, error) {
	member, err := h.Member.GetMember(ctx, getActor(ctx), request.ID)
	return api.GetMember200JSONResponse(member), err
}

func (h *handler) CreateMember(ctx context.Context, request api.CreateMemberRequestObject) (api.CreateMemberResponseObject, error) {
	member, err := h.Member.CreateMember(ctx, getActor(ctx), *request.Body)
	return api.CreateMember201JSONResponse(member), err
}
