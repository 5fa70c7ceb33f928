package timeoff

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
)

// PreviewAbsence returns what RecordAbsence would charge and open.
func (s *Service) PreviewAbsence(ctx context.Context, actor authorization.Actor, input api.AbsenceInput) (api.AbsencePreview, error) {
	if err := authorization.RequireApprover(actor); err != nil {
		return api.AbsencePreview{}, err
	}
	draft, err := loadAbsenceDraft(s.store.Read(ctx, actor.Scope()), actor, input)
	if err != nil {
		return api.AbsencePreview{}, err
	}
	balanceLeft := draft.spendableAmount.Sub(draft.totalAmount)
	preview := api.AbsencePreview{
		AffectedShifts:        summarizeOpenedParts(draft.schedule.planShiftChanges(uuid.Nil, draft.days)),
		TotalAmount:           draft.totalAmount.InexactFloat64(),
		IsBalanceShort:        balanceLeft.IsNegative(),
		WorkedMinutes:         draft.workedMinutes,
		CancelledRequestCount: len(draft.overlappedRequests),
	}
	if actor.CanReadPrivateData(draft.member) {
		preview.BalanceLeft = new(balanceLeft.InexactFloat64())
	}
	return preview, nil
}

// RecordAbsence stores approved time off for the assignee of a shift and opens what they miss of it.
func (s *Service) RecordAbsence(ctx context.Context, actor authorization.Actor, input api.AbsenceInput) (api.RecordedAbsence, error) {
	if err := authorization.RequireApprover(actor); err != nil {
		return api.RecordedAbsence{}, err
	}
	return database.WriteLocked(ctx, s.store, actor.Scope(), func(tx *database.Tx) (api.RecordedAbsence, error) {
		request, err := findOrInsertAbsence(tx, actor, input)
		if err != nil {
			return api.RecordedAbsence{}, err
		}
		result, err := loadAPIRequest(tx, actor, request)
		openedShiftIDs := lo.Map(result.AffectedShifts, func(shift api.ShiftSummary, _ int) uuid.UUID { return shift.ID })
		return api.RecordedAbsence{Request: result, OpenedShiftIDs: openedShiftIDs}, err
	})
}

func findOrInsertAbsence(tx *database.Tx, actor authorization.Actor, input api.AbsenceInput) (model.TimeOffRequest, error) {
	existing, err := database.FindByID[model.TimeOffRequest](tx, input.ID)
	if err != nil || (existing != nil && existing.IsAbsence && model.IsSameID(existing.ApproverID, &actor.ID)) {
		return lo.FromPtr(existing), err
	}
	draft, err := loadAbsenceDraft(tx, actor, input)
	if err != nil {
		return model.TimeOffRequest{}, err
	}
	request := draft.buildRequest(tx, input)
	return request, insertAbsence(tx, request, draft)
}

func (d *absenceDraft) buildRequest(tx *database.Tx, input api.AbsenceInput) model.TimeOffRequest {
	firstDay, lastDay := d.days[0], d.days[len(d.days)-1]
	request := model.TimeOffRequest{
		ID:             lo.FromPtrOr(input.ID, model.NewID()),
		OrganizationID: tx.Organization.ID,
		MemberID:       d.member.ID,
		PtoTypeID:      input.PtoTypeID,
		StartDate:      firstDay.Date,
		EndDate:        lastDay.Date,
		HoursPerDay:    d.hoursPerDay,
		TotalAmount:    d.totalAmount,
		Note:           strings.TrimSpace(lo.FromPtr(input.Note)),
		Status:         api.TimeOffStatusApproved,
		IsAbsence:      true,
		IsUnpaid:       lo.FromPtr(input.IsUnpaid),
		ApproverID:     tx.ActorID,
		CreatedAt:      tx.Now,
	}
	if firstDay.PartialStartAt != nil {
		request.StartTime = new(orgtime.TimeOfDayOf(*firstDay.PartialStartAt, tx.Location()))
	}
	return request
}

func insertAbsence(tx *database.Tx, request model.TimeOffRequest, draft absenceDraft) error {
	if !request.IsUnpaid {
		if err := requireBalance(request.TotalAmount, draft.spendableAmount); err != nil {
			return err
		}
	}
	if err := cancelPendingRequests(tx, draft.member, draft.overlappedRequests); err != nil {
		return err
	}
	if err := insertRequest(tx, request, draft.days); err != nil {
		return err
	}
	change := transition{member: draft.member, cause: api.PtoLedgerCauseAbsence, isSelfDecision: draft.isSelfDecision}
	if err := recordTransition(tx, change, request); err != nil {
		return err
	}
	return applyShiftChanges(tx, draft.schedule.planShiftChanges(request.ID, draft.days))
}

// isAbsenceRecordedBy reports whether request is another member's absence that the actor recorded. The supervisor
// of the shift's unit need not be one of the member's approvers, and can still read and cancel it.
func isAbsenceRecordedBy(request model.TimeOffRequest, actor authorization.Actor) bool {
	return request.IsAbsence && actor.IsApprover() && model.IsSameID(request.ApproverID, &actor.ID) && request.MemberID != actor.ID
}
