package httpapi

import (
	"context"

	"turnout/server/internal/api"
)

func (h *handler) ListPayRules(ctx context.Context, _ api.ListPayRulesRequestObject) (api.ListPayRulesResponseObject, error) {
	rules, err := h.Payroll.ListRules(ctx, getActor(ctx))
	return api.ListPayRules200JSONResponse(rules), err
}

func (h *handler) CreatePayRule(ctx context.Context, request api.CreatePayRuleRequestObject) (api.CreatePayRuleResponseObject, error) {
	rule, err := h.Payroll.CreateRule(ctx, getActor(ctx), *request.Body)
	return api.CreatePayRule201JSONResponse(rule), err
}

func (h *handler) UpdatePayRule(ctx context.Context, request api.UpdatePayRuleRequestObject) (api.UpdatePayRuleResponseObject, error) {
	rule, err := h.Payroll.UpdateRule(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdatePayRule200JSONResponse(rule), err
}

func (h *handler) ListPayRuleMembers(ctx context.Context, request api.ListPayRuleMembersRequestObject) (api.ListPayRuleMembersResponseObject, error) {
	members, err := h.Payroll.ListRuleMembers(ctx, getActor(ctx), request.ID, request.Params)
	return api.ListPayRuleMembers200JSONResponse(members), err
}

func (h *handler) AssignPayRule(ctx context.Context, request api.AssignPayRuleRequestObject) (api.AssignPayRuleResponseObject, error) {
	rule, err := h.Payroll.AssignRule(ctx, getActor(ctx), request.ID, *request.Body)
	return api.AssignPayRule200JSONResponse(rule), err
}

func (h *handler) GetPayRuleLimits(ctx context.Context, _ api.GetPayRuleLimitsRequestObject) (api.GetPayRuleLimitsResponseObject, error) {
	limits, err := h.Payroll.GetRuleLimits(getActor(ctx))
	return api.GetPayRuleLimits200JSONResponse(limits), err
}

func (h *handler) GetOvertime(ctx context.Context, request api.GetOvertimeRequestObject) (api.GetOvertimeResponseObject, error) {
	overtime, err := h.Payroll.GetOvertime(ctx, getActor(ctx), request.Params)
	return api.GetOvertime200JSONResponse(overtime), err
}

func (h *handler) ElectCompTime(ctx context.Context, request api.ElectCompTimeRequestObject) (api.ElectCompTimeResponseObject, error) {
	overtime, err := h.Payroll.ElectCompTime(ctx, getActor(ctx), *request.Body)
	return api.ElectCompTime200JSONResponse(overtime), err
}

func (h *handler) ListTimecards(ctx context.Context, request api.ListTimecardsRequestObject) (api.ListTimecardsResponseObject, error) {
	timecards, err := h.Payroll.ListTimecards(ctx, getActor(ctx), request.Params)
	return api.ListTimecards200JSONResponse(timecards), err
}

func (h *handler) ApproveTimecard(ctx context.Context, request api.ApproveTimecardRequestObject) (api.ApproveTimecardResponseObject, error) {
	overtime, err := h.Payroll.ApproveTimecard(ctx, getActor(ctx), *request.Body)
	return api.ApproveTimecard200JSONResponse(overtime), err
}

func (h *handler) ApproveCleanTimecards(ctx context.Context, request api.ApproveCleanTimecardsRequestObject) (api.ApproveCleanTimecardsResponseObject, error) {
	count, err := h.Payroll.ApproveCleanTimecards(ctx, getActor(ctx), *request.Body)
	return api.ApproveCleanTimecards200JSONResponse(count), err
}

func (h *handler) GetPayCodes(ctx context.Context, _ api.GetPayCodesRequestObject) (api.GetPayCodesResponseObject, error) {
	codes, err := h.Payroll.GetPayCodes(ctx, getActor(ctx))
	return api.GetPayCodes200JSONResponse(codes), err
}

func (h *handler) UpdatePayCodes(ctx context.Context, request api.UpdatePayCodesRequestObject) (api.UpdatePayCodesResponseObject, error) {
	codes, err := h.Payroll.UpdatePayCodes(ctx, getActor(ctx), *request.Body)
	return api.UpdatePayCodes200JSONResponse(codes), err
}

func (h *handler) PreviewPayrollExport(ctx context.Context, request api.PreviewPayrollExportRequestObject) (api.PreviewPayrollExportResponseObject, error) {
	preview, err := h.Payroll.PreviewExport(ctx, getActor(ctx), request.Params)
	return api.PreviewPayrollExport200JSONResponse(preview), err
}

func (h *handler) ListOutdatedPayPeriods(ctx context.Context, _ api.ListOutdatedPayPeriodsRequestObject) (api.ListOutdatedPayPeriodsResponseObject, error) {
	periods, err := h.Payroll.ListOutdatedPeriods(ctx, getActor(ctx))
	return api.ListOutdatedPayPeriods200JSONResponse(periods), err
}

func (h *handler) ListPayrollExports(ctx context.Context, request api.ListPayrollExportsRequestObject) (api.ListPayrollExportsResponseObject, error) {
	exports, err := h.Payroll.ListExports(ctx, getActor(ctx), request.Params)
	return api.ListPayrollExports200JSONResponse(exports), err
}

func (h *handler) CreatePayrollExport(ctx context.Context, request api.CreatePayrollExportRequestObject) (api.CreatePayrollExportResponseObject, error) {
	export, err := h.Payroll.CreateExport(ctx, getActor(ctx), *request.Body)
	return api.CreatePayrollExport201JSONResponse(export), err
}

func (h *handler) GetPayrollExport(ctx context.Context, request api.GetPayrollExportRequestObject) (api.GetPayrollExportResponseObject, error) {
	export, err := h.Payroll.GetExport(ctx, getActor(ctx), request.ID)
	return api.GetPayrollExport200JSONResponse(export), err
}
