package timeoff

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm/clause"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/schedule"
)

func cancelRequest(tx *database.Tx, record *requestRecord, change transition) error {
	if record.Status == api.TimeOffStatusPending {
		record.Status, change.cause = api.TimeOffStatusCancelled, api.PtoLedgerCauseCancellation
		return updateRequest(tx, record.TimeOffRequest, change)
	}
	record.Status, change.cause = api.TimeOffStatusCancelled, api.PtoLedgerCauseRefund
	if err := updateRequest(tx, record.TimeOffRequest, change); err != nil {
		return err
	}
	if err := tx.Query().Model(&model.TimeOffDay{}).Where("request_id = ?", record.ID).Update("is_approved", false).Error; err != nil {
		return fmt.Errorf("update days of time-off request id=%s: %w", record.ID, err)
	}
	return returnOpenShifts(tx, *record)
}

// returnOpenShifts gives the member back the shifts that the request opened and nobody took.
// A shift stays open when it was moved off the request's days or now conflicts.
func returnOpenShifts(tx *database.Tx, record requestRecord) error {
	shifts, err := loadOpenedShifts(tx, model.IDList{record.ID})
	if err != nil {
		return err
	}
	changes := lo.FilterMap(shifts, func(shift model.Shift, _ int) (schedule.Change, bool) {
		isCovered := len(listCoveredParts(shift, record.days, tx.Location())) > 0
		return schedule.NewChange(shift, shift.WithAssignee(record.MemberID, api.AssignmentKindScheduled)), isCovered
	})
	conflicts, err := schedule.FindConflicts(tx, changes)
	if err != nil {
		return err
	}
	return applyShiftChanges(tx, lo.Reject(changes, func(change schedule.Change, _ int) bool {
		return lo.SomeBy(conflicts, func(conflict schedule.ShiftConflict) bool { return conflict.Shift.ID == change.After.ID })
	}))
}

// loadOpenedShifts returns the shifts that requestIDs opened and that are still open, in time order.
func loadOpenedShifts(tx *database.Tx, requestIDs model.IDList) ([]model.Shift, error) {
	return database.FindAll[model.Shift](
		tx.Query().Where("vacated_by_time_off_id = ANY(?) AND status = ?", requestIDs, api.ShiftStatusOpen).Order("start_at"))
}

// CancelMemberRequests cancels a member's pending requests and releases their amounts.
// The transaction must hold the organization lock.
func CancelMemberRequests(tx *database.Tx, memberID uuid.UUID) error {
	requests, err := database.FindAll[model.TimeOffRequest](queryPendingRequests(tx, memberID))
	if err != nil || len(requests) == 0 {
		return err
	}
	member, err := database.GetByID[model.Member](tx, memberID)
	if err != nil {
		return err
	}
	return cancelPendingRequests(tx, member, requests)
}

func cancelPendingRequests(tx *database.Tx, member model.Member, requests []model.TimeOffRequest) error {
	if len(requests) == 0 {
		return nil
	}
	var cancelled []model.TimeOffRequest
	err := tx.Query().Model(&cancelled).Clauses(clause.Returning{}).
		Where("id = ANY(?)", listRequestIDs(requests)).Update("status", api.TimeOffStatusCancelled).Error
	if err != nil {
		return fmt.Errorf("cancel %d time-off requests of member id=%s: %w", len(requests), member.ID, err)
	}
	return recordTransition(tx, transition{member: member, cause: api.PtoLedgerCauseCancellation}, cancelled...)
}
