package httpapi

import (
	"context"

	"turnout/server/internal/api"
)

func (h *handler) ListRotationPresets(ctx context.Context, _ api.ListRotationPresetsRequestObject) (api.ListRotationPresetsResponseObject, error) {
	presets, err := h.Rotation.ListRotationPresets(ctx, getActor(ctx))
	return api.ListRotationPresets200JSONResponse(presets), err
}

func (h *handler) PreviewRotationCalendar(ctx context.Context, request api.PreviewRotationCalendarRequestObject) (api.PreviewRotationCalendarResponseObject, error) {
	calendar, err := h.Rotation.PreviewRotationCalendar(getActor(ctx), *request.Body)
	return api.PreviewRotationCalendar200JSONResponse(calendar), err
}

func (h *handler) ListRotations(ctx context.Context, _ api.ListRotationsRequestObject) (api.ListRotationsResponseObject, error) {
	rotations, err := h.Rotation.ListRotations(ctx, getActor(ctx))
	return api.ListRotations200JSONResponse(rotations), err
}

func (h *handler) CreateRotation(ctx context.Context, request api.CreateRotationRequestObject) (api.CreateRotationResponseObject, error) {
	rotation, err := h.Rotation.CreateRotation(ctx, getActor(ctx), *request.Body)
	return api.CreateRotation201JSONResponse(rotation), err
}

func (h *handler) GetRotation(ctx context.Context, request api.GetRotationRequestObject) (api.GetRotationResponseObject, error) {
	rotation, err := h.Rotation.GetRotation(ctx, getActor(ctx), request.ID)
	return api.GetRotation200JSONResponse(rotation), err
}

func (h *handler) UpdateRotation(ctx context.Context, request api.UpdateRotationRequestObject) (api.UpdateRotationResponseObject, error) {
	rotation, err := h.Rotation.UpdateRotation(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateRotation200JSONResponse(rotation), err
}

func (h *handler) ListCrewMemberships(ctx context.Context, request api.ListCrewMembershipsRequestObject) (api.ListCrewMembershipsResponseObject, error) {
	memberships, err := h.Rotation.ListCrewMemberships(ctx, getActor(ctx), request.ID, request.Params)
	return api.ListCrewMemberships200JSONResponse(memberships), err
}

func (h *handler) AddCrewMembers(ctx context.Context, request api.AddCrewMembersRequestObject) (api.AddCrewMembersResponseObject, error) {
	memberships, err := h.Rotation.AddCrewMembers(ctx, getActor(ctx), request.ID, *request.Body)
	return api.AddCrewMembers201JSONResponse(memberships), err
}

func (h *handler) ListCrewCandidates(ctx context.Context, request api.ListCrewCandidatesRequestObject) (api.ListCrewCandidatesResponseObject, error) {
	candidates, err := h.Rotation.ListCrewCandidates(ctx, getActor(ctx), request.Params)
	return api.ListCrewCandidates200JSONResponse(candidates), err
}

func (h *handler) PreviewCrewMove(ctx context.Context, request api.PreviewCrewMoveRequestObject) (api.PreviewCrewMoveResponseObject, error) {
	move, err := h.Rotation.PreviewCrewMove(ctx, getActor(ctx), request.ID, *request.Body)
	return api.PreviewCrewMove200JSONResponse(move), err
}

func (h *handler) MoveCrewMember(ctx context.Context, request api.MoveCrewMemberRequestObject) (api.MoveCrewMemberResponseObject, error) {
	move, err := h.Rotation.MoveCrewMember(ctx, getActor(ctx), request.ID, *request.Body)
	return api.MoveCrewMember200JSONResponse(move), err
}

func (h *handler) PreviewGeneration(ctx context.Context, request api.PreviewGenerationRequestObject) (api.PreviewGenerationResponseObject, error) {
	plan, err := h.Rotation.PreviewGeneration(ctx, getActor(ctx), request.ID, *request.Body)
	return api.PreviewGeneration200JSONResponse(plan), err
}

func (h *handler) CreateGeneration(ctx context.Context, request api.CreateGenerationRequestObject) (api.CreateGenerationResponseObject, error) {
	generation, err := h.Rotation.CreateGeneration(ctx, getActor(ctx), request.ID, *request.Body)
	return api.CreateGeneration201JSONResponse(generation), err
}

func (h *handler) AdvanceGeneration(ctx context.Context, request api.AdvanceGenerationRequestObject) (api.AdvanceGenerationResponseObject, error) {
	generation, err := h.Rotation.AdvanceGeneration(ctx, getActor(ctx), request.ID)
	return api.AdvanceGeneration200JSONResponse(generation), err
}
