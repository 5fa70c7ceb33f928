package payroll

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/audit"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/timeoff"
)

// compTimeRate is the comp time that one unit of overtime earns (29 CFR 553.22).
const compTimeRate = 1.5

// earnedHoursPerMinute is 0.025, so any number of minutes converts exactly to a PTO amount.
var earnedHoursPerMinute = decimal.NewFromFloat(compTimeRate / minutesPerHour)

// ElectCompTime sets the most overtime of a pay period that the actor wants to bank.
func (s *Service) ElectCompTime(ctx context.Context, actor authorization.Actor, input api.CompTimeElectionInput) (api.Overtime, error) {
	return database.WriteLocked(ctx, s.store, actor.Scope(), func(tx *database.Tx) (api.Overtime, error) {
		period := tx.Organization.FindTimecardPeriod(input.Period)
		timecard, err := loadTimecard(tx, period, actor.Member)
		if err != nil {
			return api.Overtime{}, err
		}
		isExported, err := loadIsExported(tx, timecard)
		if err != nil {
			return api.Overtime{}, err
		}
		if err := timecard.validateElection(isExported); err != nil {
			return api.Overtime{}, err
		}
		if input.Minutes != timecard.electedMinutes {
			if err := storeElection(tx, timecard, input.Minutes); err != nil {
				return api.Overtime{}, err
			}
		}
		return loadAPIOvertime(tx, actor, period, actor.Member)
	})
}

// validateElection fails with 409 unless the member can change their election.
func (t memberTimecard) validateElection(isExported bool) error {
	switch {
	case t.bankRule == nil:
		return apperror.Conflict("comp_time_not_allowed", "comp time requires isPublicAgency and a pay rule with a compTimeBank")
	case isExported:
		return apperror.Conflict("timecard_exported", "timecard of periodStart=%s is in an export", t.period.StartDate)
	default:
		return nil
	}
}

func storeElection(tx *database.Tx, timecard memberTimecard, minutes int) error {
	election := model.CompTimeElection{MemberID: timecard.member.ID, PeriodStart: timecard.period.StartDate, OrganizationID: tx.Organization.ID, Minutes: minutes}
	if err := database.Upsert(tx, election); err != nil {
		return err
	}
	entry := timecard.buildAuditEntry("comp_time_elected", audit.Values{"electedMinutes": minutes})
	entry.OldValues = audit.Values{"electedMinutes": timecard.electedMinutes}
	return recordTimecardChanges(tx, entry)
}

// getRequestedDeposit returns the deposit without its BankedMinutes.
func (t memberTimecard) getRequestedDeposit() model.CompTimeDeposit {
	minutes := min(t.electedMinutes, sumLines(t.lines).OvertimeMinutes)
	if t.bankRule == nil || minutes == 0 {
		return model.CompTimeDeposit{}
	}
	return model.CompTimeDeposit{PtoTypeID: t.bankRule.CompTimePtoTypeID, RequestedMinutes: minutes}
}

// getPostedDeposit returns the deposit of the last approval, which is zero without one.
func (t memberTimecard) getPostedDeposit() model.CompTimeDeposit {
	return lo.FromPtr(t.approval).CompTime
}

// calculateDeposit returns the deposit of an approved timecard, or the one that approving it now would post.
func (t memberTimecard) calculateDeposit(balances timeoff.Balances) model.CompTimeDeposit {
	deposit, posted := t.getRequestedDeposit(), t.getPostedDeposit()
	if t.isApproved() {
		return posted
	}
	if deposit.PtoTypeID != nil {
		balance := balances.Get(t.member.ID, *deposit.PtoTypeID).Available.Sub(getEarnedHours(posted, *deposit.PtoTypeID))
		hoursBelowCap := decimal.NewFromInt(int64(t.bankRule.CompTimeCapHours)).Sub(balance)
		deposit.BankedMinutes = lo.Clamp(int(hoursBelowCap.Div(earnedHoursPerMinute).IntPart()), 0, deposit.RequestedMinutes)
	}
	return deposit
}

// getEarnedHours returns what deposit adds to the balance of ptoTypeID.
func getEarnedHours(deposit model.CompTimeDeposit, ptoTypeID uuid.UUID) decimal.Decimal {
	if !model.IsSameID(deposit.PtoTypeID, &ptoTypeID) {
		return decimal.Zero
	}
	return earnedHoursPerMinute.Mul(decimal.NewFromInt(int64(deposit.BankedMinutes)))
}

// buildLedgerEntries returns the difference between deposit and the one that is already posted.
func (t memberTimecard) buildLedgerEntries(deposit model.CompTimeDeposit) []model.PtoLedgerEntry {
	posted := t.getPostedDeposit()
	ptoTypeIDs := lo.Uniq(model.CollectIDs(posted.PtoTypeID, deposit.PtoTypeID))
	return lo.FilterMap(ptoTypeIDs, func(ptoTypeID uuid.UUID, _ int) (model.PtoLedgerEntry, bool) {
		difference := getEarnedHours(deposit, ptoTypeID).Sub(getEarnedHours(posted, ptoTypeID))
		return model.PtoLedgerEntry{
			MemberID:        t.member.ID,
			PtoTypeID:       ptoTypeID,
			Cause:           api.PtoLedgerCauseCompTime,
			AvailableChange: difference,
			StartDate:       &t.period.StartDate,
			EndDate:         &t.period.EndDate,
		}, !difference.IsZero()
	})
}
