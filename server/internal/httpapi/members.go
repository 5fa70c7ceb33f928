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

func (h *handler) UpdateMember(ctx context.Context, request api.UpdateMemberRequestObject) (api.UpdateMemberResponseObject, error) {
	member, err := h.Member.UpdateMember(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateMember200JSONResponse(member), err
}

func (h *handler) PreviewDeactivation(ctx context.Context, request api.PreviewDeactivationRequestObject) (api.PreviewDeactivationResponseObject, error) {
	preview, err := h.Member.PreviewDeactivation(ctx, getActor(ctx), request.ID)
	return api.PreviewDeactivation200JSONResponse(preview), err
}

func (h *handler) InviteMember(ctx context.Context, request api.InviteMemberRequestObject) (api.InviteMemberResponseObject, error) {
	return api.InviteMember204Response{}, h.Member.InviteMember(ctx, getActor(ctx), request.ID)
}

func (h *handler) SignOutMember(ctx context.Context, request api.SignOutMemberRequestObject) (api.SignOutMemberResponseObject, error) {
	return api.SignOutMember204Response{}, h.Member.SignOutMember(ctx, getActor(ctx), request.ID)
}
