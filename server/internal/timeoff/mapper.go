package timeoff

import (
	"errors"
	"slices"

	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/schedule"
)

func loadAPIRequest(tx *database.Tx, actor authorization.Actor, request model.TimeOffRequest) (api.TimeOffRequest, error) {
	items, err := LoadAPIRequests(tx, actor, []model.TimeOffRequest{request})
	return lo.FirstOrEmpty(items), err
}

// LoadAPIRequests maps requests, in their order, to what the actor may see of them and do with them.
// The caller has checked that the actor may read each one.
func LoadAPIRequests(tx *database.Tx, actor authorization.Actor, requests []model.TimeOffRequest) ([]api.TimeOffRequest, error) {
	if len(requests) == 0 {
		return []api.TimeOffRequest{}, nil
	}
	records, err := loadRecords(tx, requests)
	if err != nil {
		return nil, err
	}
	authorizer, err := loadAuthorizer(tx, actor, records...)
	if err != nil {
		return nil, err
	}
	openedShifts, err := loadOpenedShifts(tx, listRequestIDs(requests))
	if err != nil {
		return nil, err
	}
	reviewsByID, err := loadReviews(tx, actor, records)
	return lo.Map(records, func(record requestRecord, _ int) api.TimeOffRequest {
		result := toAPIRequest(record)
		result.AllowedActions = authorizer.listAllowedActions(record)
		result.AffectedShifts = lo.FilterMap(openedShifts, func(shift model.Shift, _ int) (api.ShiftSummary, bool) {
			return schedule.ToSummary(shift, nil), *shift.VacatedByTimeOffID == record.ID
		})
		if review, isPending := reviewsByID[record.ID]; isPending {
			addReview(&result, review)
		}
		return result
	}), err
}

func toAPIRequest(record requestRecord) api.TimeOffRequest {
	return api.TimeOffRequest{
		ID:            record.ID,
		MemberID:      record.MemberID,
		MemberName:    record.member.DisplayName,
		PtoTypeID:     record.PtoTypeID,
		StartDate:     record.StartDate,
		EndDate:       record.EndDate,
		StartTime:     record.StartTime,
		ExcludedDates: listExcludedDates(record.days),
		HoursPerDay:   record.HoursPerDay.InexactFloat64(),
		TotalAmount:   record.TotalAmount.InexactFloat64(),
		Note:          record.Note,
		Status:        record.Status,
		IsAbsence:     record.IsAbsence,
		IsUnpaid:      record.IsUnpaid,
		CreatedAt:     record.CreatedAt,
	}
}

func addReview(request *api.TimeOffRequest, review requestReview) {
	request.AffectedShifts = summarizeOpenedParts(review.changes)
	request.BalanceLeft = new(review.balance.Remaining().InexactFloat64())
	if !slices.Contains(request.AllowedActions, api.TimeOffActionApprove) {
		return
	}
	request.Warnings, request.OthersOff = new(append([]api.Warning{}, review.warnings...)), &review.othersOff
	if refusal, isBlocked := errors.AsType[*apperror.Error](review.refusal); isBlocked {
		request.AllowedActions = lo.Without(request.AllowedActions, api.TimeOffActionApprove)
		request.BlockedReason = &api.BlockedReason{Code: refusal.Code}
	}
}
