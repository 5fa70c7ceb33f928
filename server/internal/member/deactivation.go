package member

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/schedule"
)

// releaseCommitments ends the pending requests of deactivated members and takes them off the schedule from now on.
func releaseCommitments(tx *database.Tx, members []model.Member) error {
	var changes []schedule.Change
	if len(members) == 0 {
		return nil
	}
	memberIDs := model.ListMemberIDs(members)
	shifts, err := loadUnfinishedShifts(tx, memberIDs)
	if err != nil {
		return err
	}
	for _, shift := range shifts {
		changes = append(changes, buildReleaseChanges(shift, memberIDs, getReleaseTime(tx))...)
	}
	return schedule.ApplyShiftChanges(tx, changes, schedule.Options{})
}

// getReleaseTime returns the instant from which a deactivated member is off the schedule.
func getReleaseTime(tx *database.Tx) time.Time { return tx.Now.Truncate(time.Minute) }

// loadUnfinishedShifts returns the drafts and published shifts, assigned or credited to memberIDs, that have not ended.
func loadUnfinishedShifts(tx *database.Tx, memberIDs model.IDList) ([]model.Shift, error) {
	return database.FindAll[model.Shift](tx.Query().
		Where("assignee_id = ANY(?) OR credited_member_id = ANY(?)", memberIDs, memberIDs).
		Where("status <> ? AND end_at > ?", api.ShiftStatusCancelled, tx.Now).Order("start_at"))
}

func buildReleaseChanges(shift model.Shift, memberIDs model.IDList, releaseTime time.Time) []schedule.Change {
	isAssignee := memberIDs.Contains(lo.FromPtr(shift.AssigneeID))
	hasStarted := shift.StartAt.Before(releaseTime)
	released := shift
	switch {
	case shift.Status == api.ShiftStatusDraft:
		released.AssigneeID = nil
	case isAssignee && hasStarted:
		parts := schedule.SplitShift(shift, []orgtime.Interval{{Start: shift.StartAt, End: releaseTime}, {Start: releaseTime, End: shift.EndAt}})
		parts[1].After = parts[1].After.WithoutAssignee()
		return parts
	case isAssignee:
		released = shift.WithoutAssignee()
	case hasStarted:
		return nil
	default:
		released.CreditedMemberID = nil
	}
	return []schedule.Change{schedule.NewChange(shift, released)}
}

// PreviewDeactivation counts what deactivating a member would change now.
func (s *Service) PreviewDeactivation(ctx context.Context, actor authorization.Actor, id uuid.UUID) (api.DeactivationPreview, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.DeactivationPreview{}, err
	}
	tx := s.store.Read(ctx, actor.Scope())
	member, err := database.GetByID[model.Member](tx, id)
	if err != nil {
		return api.DeactivationPreview{}, err
	}
	lastAdminProblems, err := findLastAdminProblems(tx, []Change{BuildUpdate(member, api.MemberPatch{Active: new(false)})})
	if err != nil {
		return api.DeactivationPreview{}, err
	}
	shifts, err := loadUnfinishedShifts(tx, model.IDList{id})
	if err != nil {
		return api.DeactivationPreview{}, err
	}

	preview, err := countPendingRequests(tx, id)
	preview.IsLastAdmin = len(lastAdminProblems) > 0
	for _, shift := range shifts {
		switch {
		case shift.Status == api.ShiftStatusDraft:
			preview.DraftCount++
		case shift.IsWorkedBy(id) && shift.StartAt.Before(getReleaseTime(tx)):
			preview.HasShiftInProgress = true
		case shift.IsWorkedBy(id):
			preview.FutureShiftCount++
		}
	}
	return preview, err
}

func countPendingRequests(tx *database.Tx, memberID uuid.UUID) (api.DeactivationPreview, error) {
	var bidCount, swapCount, timeOffCount int64
	err := errors.Join(
		tx.Query().Model(&model.Bid{}).Where("member_id = ? AND status = ?", memberID, api.BidStatusPending).Count(&bidCount).Error,
		schedule.QueryPendingSwaps(tx).Model(&model.SwapRequest{}).Where("? IN (requester_id, counterpart_id)", memberID).Count(&swapCount).Error,
		tx.Query().Model(&model.TimeOffRequest{}).Where("member_id = ? AND status = ?", memberID, api.TimeOffStatusPending).Count(&timeOffCount).Error,
	)
	return api.DeactivationPreview{BidCount: int(bidCount), SwapCount: int(swapCount), TimeOffCount: int(timeOffCount)}, err
}
