package httpapi

import (
	"context"

	"turnout/server/internal/api"
)

func (h *handler) ListStaffingRequirements(ctx context.Context, _ api.ListStaffingRequirementsRequestObject) (api.ListStaffingRequirementsResponseObject, error) {
	requirements, err := h.Coverage.ListStaffingRequirements(ctx, getActor(ctx))
	return api.ListStaffingRequirements200JSONResponse(requirements), err
}

func (h *handler) SaveStaffingRequirement(ctx context.Context, request api.SaveStaffingRequirementRequestObject) (api.SaveStaffingRequirementResponseObject, error) {
	requirement, err := h.Coverage.SaveStaffingRequirement(ctx, getActor(ctx), request.ID, *request.Body)
	return api.SaveStaffingRequirement200JSONResponse(requirement), err
}

func (h *handler) DeleteStaffingRequirement(ctx context.Context, request api.DeleteStaffingRequirementRequestObject) (api.DeleteStaffingRequirementResponseObject, error) {
	return api.DeleteStaffingRequirement204Response{}, h.Coverage.DeleteStaffingRequirement(ctx, getActor(ctx), request.ID)
}

func (h *handler) ListCoverage(ctx context.Context, request api.ListCoverageRequestObject) (api.ListCoverageResponseObject, error) {
	coverage, err := h.Coverage.ListCoverage(ctx, getActor(ctx), request.Params)
	return api.ListCoverage200JSONResponse(coverage), err
}

func (h *handler) PostCoverageGap(ctx context.Context, request api.PostCoverageGapRequestObject) (api.PostCoverageGapResponseObject, error) {
	openShifts, err := h.Coverage.PostCoverageGap(ctx, getActor(ctx), *request.Body)
	return api.PostCoverageGap201JSONResponse(openShifts), err
}

func (h *handler) GetScheduleStatus(ctx context.Context, _ api.GetScheduleStatusRequestObject) (api.GetScheduleStatusResponseObject, error) {
	status, err := h.Coverage.GetScheduleStatus(ctx, getActor(ctx))
	return api.GetScheduleStatus200JSONResponse(status), err
}
