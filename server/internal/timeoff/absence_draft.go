package timeoff

import (
	"cmp"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/shift"
)

// absenceDraft is an authorized and planned absence that is not stored yet.
type absenceDraft struct {
	requestPlan
	member         model.Member
	isSelfDecision bool
	schedule       memberSchedule
	workedMinutes  int
	// overlappedRequests are the pending requests that the absence cancels.
	overlappedRequests []model.TimeOffRequest
	// spendableAmount is the remaining balance once overlappedRequests are cancelled.
	spendableAmount decimal.Decimal
}

func loadAbsenceDraft(tx *database.Tx, actor authorization.Actor, input api.AbsenceInput) (absenceDraft, error) {
	var draft absenceDraft
	missedShift, err := shift.GetVisibleShift(tx, actor, input.ShiftID)
	if err != nil {
		return draft, err
	}
	assigneeID := lo.FromPtr(cmp.Or(input.MemberID, missedShift.AssigneeID))
	if !missedShift.IsWorkedBy(assigneeID) {
		if _, err := database.GetByIDs[model.Member](tx, model.CollectIDs(input.MemberID)); err != nil {
			return draft, err
		}
		return draft, apperror.Conflict("absence_shift_changed", "shift id=%s is not published for the expected assignee", missedShift.ID)
	}
	if draft.member, err = database.GetByID[model.Member](tx, assigneeID); err != nil {
		return draft, err
	}
	unitIDs := append([]uuid.UUID{missedShift.UnitID}, draft.member.UnitIDs...)
	approvers, err := authorization.LoadApproversForDecision(tx, actor, unitIDs)
	if err != nil {
		return draft, err
	}
	if draft.isSelfDecision, err = approvers.AuthorizeDecision(actor, unitIDs, []uuid.UUID{assigneeID}); err != nil {
		return draft, err
	}
	if err := draft.loadPlan(tx, missedShift, input); err != nil {
		return draft, err
	}
	err = draft.loadSpendableAmount(tx, input.PtoTypeID)
	return draft, err
}

func (d *absenceDraft) loadPlan(tx *database.Tx, missedShift model.Shift, input api.AbsenceInput) error {
	interval := orgtime.NewInterval(lo.FromPtrOr(input.Start, missedShift.StartAt), lo.FromPtrOr(input.End, missedShift.EndAt))
	if interval.Minutes() == 0 || !missedShift.Interval().Intersect(interval).Equal(interval) {
		return apperror.Invalid("absence_outside_shift", "start=%s to end=%s is not a part of shift id=%s", interval.Start, interval.End, missedShift.ID)
	}
	ptoType, err := GetUsablePtoType(tx, input.PtoTypeID)
	if err != nil {
		return err
	}
	period := orgtime.Period{StartDate: orgtime.DateOf(missedShift.AnchorAt, tx.Location()), EndDate: orgtime.DateOf(missedShift.EndAt, tx.Location())}
	if d.schedule, err = loadSchedule(tx, d.member.ID, period); err != nil {
		return err
	}
	d.workedMinutes = int(d.schedule.measureWorkedTime(interval).Minutes())
	d.requestPlan, err = d.schedule.planAbsence(absenceTerms{shift: missedShift, interval: interval, unit: ptoType.Unit})
	return err
}

func (d *absenceDraft) loadSpendableAmount(tx *database.Tx, ptoTypeID uuid.UUID) error {
	balance, err := loadBalance(tx, d.member.ID, ptoTypeID)
	if err != nil {
		return err
	}
	pendingIDs := lo.FilterMap(d.schedule.listOverlappedDays(d.days), func(day model.TimeOffDay, _ int) (uuid.UUID, bool) {
		return day.RequestID, !day.IsApproved
	})
	d.overlappedRequests, err = database.GetByIDs[model.TimeOffRequest](tx, pendingIDs)
	d.spendableAmount = balance.Remaining()
	for _, request := range d.overlappedRequests {
		if request.PtoTypeID == ptoTypeID {
			d.spendableAmount = d.spendableAmount.Add(request.TotalAmount)
		}
	}
	return err
}
