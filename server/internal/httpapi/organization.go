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
