package httpapi

import (
	"context"

	"turnout/server/internal/api"
)

func (h *handler) GetOrganization(ctx context.Context, _ api.GetOrganizationRequestObject) (api.GetOrganizationResponseObject, error) {
	organization, err := h.Organization.GetOrganization(ctx, getActor(ctx))
	return api.GetOrganization200JSONResponse(organization), err
}

func (h *handler) UpdateOrganization(ctx context.Context, request api.UpdateOrganizationRequestObject) (api.UpdateOrganizationResponseObject, error) {
	organization, err := h.Organization.UpdateOrganization(ctx, getActor(ctx), *request.Body)
	return api.UpdateOrganization200JSONResponse(organization), err
}

func (h *handler) CreateUnit(ctx context.Context, request api.CreateUnitRequestObject) (api.CreateUnitResponseObject, error) {
	unit, err := h.Organization.CreateUnit(ctx, getActor(ctx), *request.Body)
	return api.CreateUnit201JSONResponse(unit), err
}

func (h *handler) CreatePosition(ctx context.Context, request api.CreatePositionRequestObject) (api.CreatePositionResponseObject, error) {
	position, err := h.Organization.CreatePosition(ctx, getActor(ctx), *request.Body)
	return api.CreatePosition201JSONResponse(position), err
}

func (h *handler) CreatePtoType(ctx context.Context, request api.CreatePtoTypeRequestObject) (api.CreatePtoTypeResponseObject, error) {
	ptoType, err := h.Organization.CreatePtoType(ctx, getActor(ctx), *request.Body)
	return api.CreatePtoType201JSONResponse(ptoType), err
}

func (h *handler) UpdateUnit(ctx context.Context, request api.UpdateUnitRequestObject) (api.UpdateUnitResponseObject, error) {
	unit, err := h.Organization.UpdateUnit(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateUnit200JSONResponse(unit), err
}

func (h *handler) UpdatePosition(ctx context.Context, request api.UpdatePositionRequestObject) (api.UpdatePositionResponseObject, error) {
	position, err := h.Organization.UpdatePosition(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdatePosition200JSONResponse(position), err
}

func (h *handler) UpdatePtoType(ctx context.Context, request api.UpdatePtoTypeRequestObject) (api.UpdatePtoTypeResponseObject, error) {
	ptoType, err := h.Organization.UpdatePtoType(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdatePtoType200JSONResponse(ptoType), err
}

func (h *handler) DeleteUnit(ctx context.Context, request api.DeleteUnitRequestObject) (api.DeleteUnitResponseObject, error) {
	return api.DeleteUnit204Response{}, h.Organization.DeleteUnit(ctx, getActor(ctx), request.ID)
}

func (h *handler) DeletePosition(ctx context.Context, request api.DeletePositionRequestObject) (api.DeletePositionResponseObject, error) {
	return api.DeletePosition204Response{}, h.Organization.DeletePosition(ctx, getActor(ctx), request.ID)
}

func (h *handler) DeletePtoType(ctx context.Context, request api.DeletePtoTypeRequestObject) (api.DeletePtoTypeResponseObject, error) {
	return api.DeletePtoType204Response{}, h.Organization.DeletePtoType(ctx, getActor(ctx), request.ID)
}

func (h *handler) SetUpOrganization(ctx context.Context, request api.SetUpOrganizationRequestObject) (api.SetUpOrganizationResponseObject, error) {
	organization, err := h.Organization.SetUpOrganization(ctx, getActor(ctx), *request.Body)
	return api.SetUpOrganization200JSONResponse(organization), err
}
