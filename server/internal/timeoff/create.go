package timeoff

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
)

// requestDraft is a planned request that is not stored yet.
type requestDraft struct {
	requestPlan
	ptoType  model.PtoType
	schedule memberSchedule
	balance  model.PtoBalance
}

func loadRequestDraft(tx *database.Tx, memberID uuid.UUID, input api.TimeOffInput) (requestDraft, error) {
	ptoType, err := GetUsablePtoType(tx, input.PtoTypeID)
	if err != nil {
		return requestDraft{}, err
	}
	terms, err := parseTerms(input, ptoType.Unit)
	if err != nil {
		return requestDraft{}, err
	}
	ownSchedule, err := loadSchedule(tx, memberID, terms.period)
	if err != nil {
		return requestDraft{}, err
	}
	balance, err := loadBalance(tx, memberID, ptoType.ID)
	return requestDraft{ownSchedule.planRequest(terms), ptoType, ownSchedule, balance}, err
}

// PreviewRequest returns what input would cost the actor and which shifts it would open.
func (s *Service) PreviewRequest(ctx context.Context, actor authorization.Actor, input api.TimeOffInput) (api.TimeOffPreview, error) {
	draft, err := loadRequestDraft(s.store.Read(ctx, actor.Scope()), actor.ID, input)
	if err != nil {
		return api.TimeOffPreview{}, err
	}
	preview := api.TimeOffPreview{
		ProposedHoursPerDay: draft.proposedHoursPerDay.InexactFloat64(),
		ShiftDates:          draft.shiftDates,
		AffectedShifts:      summarizeOpenedParts(draft.schedule.planShiftChanges(uuid.Nil, draft.days)),
		AllDays:             draft.calculateCost(listExcludedDates(draft.days)),
	}
	if shiftDayCount := len(draft.shiftDates); 0 < shiftDayCount && shiftDayCount < preview.AllDays.DayCount {
		dates := orgtime.Period{StartDate: input.StartDate, EndDate: input.EndDate}.Dates()
		preview.ShiftDaysOnly = new(draft.calculateCost(lo.Without(dates, draft.shiftDates...)))
	}
	return preview, nil
}

func (d requestDraft) calculateCost(excludedDates []orgtime.Date) api.TimeOffCost {
	dayCount := len(d.days) - len(excludedDates)
	amount := calculateAmount(d.ptoType.Unit, dayCount, d.hoursPerDay)
	return api.TimeOffCost{
		ExcludedDates: excludedDates,
		DayCount:      dayCount,
		TotalAmount:   amount.InexactFloat64(),
		BalanceLeft:   d.balance.Remaining().Sub(amount).InexactFloat64(),
	}
}

// CreateRequest stores the actor's request and holds its amount as pending.
func (s *Service) CreateRequest(ctx context.Context, actor authorization.Actor, input api.TimeOffInput) (api.TimeOffRequest, error) {
	return database.WriteLocked(ctx, s.store, actor.Scope(), func(tx *database.Tx) (api.TimeOffRequest, error) {
		existing, err := database.FindByID[model.TimeOffRequest](tx, input.ID)
		if err != nil {
			return api.TimeOffRequest{}, err
		}
		if existing != nil && existing.MemberID == actor.ID {
			return loadAPIRequest(tx, actor, *existing)
		}
		request, err := submitRequest(tx, actor.ID, input)
		if err != nil {
			return api.TimeOffRequest{}, err
		}
		return loadAPIRequest(tx, actor, request)
	})
}

func submitRequest(tx *database.Tx, memberID uuid.UUID, input api.TimeOffInput) (model.TimeOffRequest, error) {
	member, err := database.GetByID[model.Member](tx, memberID)
	if err != nil {
		return model.TimeOffRequest{}, err
	}
	if !member.Active {
		return model.TimeOffRequest{}, apperror.Unauthenticated("member id=%s was deactivated during the wait for the lock", memberID)
	}
	draft, err := loadRequestDraft(tx, member.ID, input)
	if err != nil {
		return model.TimeOffRequest{}, err
	}
	if err := draft.schedule.requireNoConflicts(draft.days); err != nil {
		return model.TimeOffRequest{}, err
	}
	if err := requireBalance(draft.totalAmount, draft.balance.Remaining()); err != nil {
		return model.TimeOffRequest{}, err
	}
	request := model.TimeOffRequest{
		ID:             lo.FromPtrOr(input.ID, model.NewID()),
		OrganizationID: tx.Organization.ID,
		MemberID:       member.ID,
		PtoTypeID:      draft.ptoType.ID,
		StartDate:      input.StartDate,
		EndDate:        input.EndDate,
		StartTime:      input.StartTime,
		HoursPerDay:    draft.hoursPerDay,
		TotalAmount:    draft.totalAmount,
		Note:           strings.TrimSpace(lo.FromPtr(input.Note)),
		Status:         api.TimeOffStatusPending,
		CreatedAt:      tx.Now,
	}
	if err := insertRequest(tx, request, draft.days); err != nil {
		return model.TimeOffRequest{}, err
	}
	return request, recordTransition(tx, transition{member: member, cause: api.PtoLedgerCauseRequest}, request)
}

func insertRequest(tx *database.Tx, request model.TimeOffRequest, days []model.TimeOffDay) error {
	if err := database.Insert(tx, request); err != nil {
		return err
	}
	return insertDays(tx, request, days)
}

func insertDays(tx *database.Tx, request model.TimeOffRequest, days []model.TimeOffDay) error {
	return database.Insert(tx, lo.Map(days, func(day model.TimeOffDay, _ int) model.TimeOffDay {
		day.RequestID, day.OrganizationID, day.MemberID, day.PtoTypeID = request.ID, request.OrganizationID, request.MemberID, request.PtoTypeID
		day.IsApproved = request.Status == api.TimeOffStatusApproved
		if request.IsUnpaid {
			day.PaidMinutes = 0
		}
		return day
	})...)
}
