package httpapi

import (
	"context"

	"turnout/server/internal/api"
)

func (h *handler) ListAccrualPolicies(ctx context.Context, request api.ListAccrualPoliciesRequestObject) (api.ListAccrualPoliciesResponseObject, error) {
	policies, err := h.Accrual.ListPolicies(ctx, getActor(ctx), request.Params)
	return api.ListAccrualPolicies200JSONResponse(policies), err
}

func (h *handler) GetAccrualPolicy(ctx context.Context, request api.GetAccrualPolicyRequestObject) (api.GetAccrualPolicyResponseObject, error) {
	policy, err := h.Accrual.GetPolicy(ctx, getActor(ctx), request.ID)
	return api.GetAccrualPolicy200JSONResponse(policy), err
}

func (h *handler) CreateAccrualPolicy(ctx context.Context, request api.CreateAccrualPolicyRequestObject) (api.CreateAccrualPolicyResponseObject, error) {
	policy, err := h.Accrual.CreatePolicy(ctx, getActor(ctx), *request.Body)
	return api.CreateAccrualPolicy201JSONResponse(policy), err
}

func (h *handler) UpdateAccrualPolicy(ctx context.Context, request api.UpdateAccrualPolicyRequestObject) (api.UpdateAccrualPolicyResponseObject, error) {
	policy, err := h.Accrual.UpdatePolicy(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateAccrualPolicy200JSONResponse(policy), err
}

func (h *handler) DeleteAccrualPolicy(ctx context.Context, request api.DeleteAccrualPolicyRequestObject) (api.DeleteAccrualPolicyResponseObject, error) {
	return api.DeleteAccrualPolicy204Response{}, h.Accrual.DeletePolicy(ctx, getActor(ctx), request.ID)
}

func (h *handler) ListAccrualMembers(ctx context.Context, request api.ListAccrualMembersRequestObject) (api.ListAccrualMembersResponseObject, error) {
	members, err := h.Accrual.ListMembers(ctx, getActor(ctx), request.ID, request.Params)
	return api.ListAccrualMembers200JSONResponse(members), err
}

func (h *handler) AssignAccrualMembers(ctx context.Context, request api.AssignAccrualMembersRequestObject) (api.AssignAccrualMembersResponseObject, error) {
	policy, err := h.Accrual.AssignMembers(ctx, getActor(ctx), request.ID, *request.Body)
	return api.AssignAccrualMembers200JSONResponse(policy), err
}

func (h *handler) UnassignAccrualMember(ctx context.Context, request api.UnassignAccrualMemberRequestObject) (api.UnassignAccrualMemberResponseObject, error) {
	return api.UnassignAccrualMember204Response{}, h.Accrual.UnassignMember(ctx, getActor(ctx), request.ID, request.MemberID)
}
