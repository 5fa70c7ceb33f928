package member

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/bid"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/rotation"
	"turnout/server/internal/schedule"
	"turnout/server/internal/swap"
	"turnout/server/internal/timeoff"
)

// releaseCommitments ends the pending requests and crew memberships of deactivated members,
// and takes them off the schedule from now on.
func releaseCommitments(tx *database.Tx, members []model.Member) error {
	if len(members) == 0 {
		return nil
	}
	memberIDs := model.ListMemberIDs(members)
	if err := cancelPendingRequests(tx, memberIDs); err != nil {
		return err
	}
	if err := rotation.EndMemberships(tx, memberIDs); err != nil {
		return err
	}
	shifts, err := loadUnfinishedShifts(tx, memberIDs)
	if err != nil {
		return err
	}
	var changes []schedule.Change
	for _, shift := range shifts {
		changes = append(changes, buildReleaseChanges(shift, memberIDs, getReleaseTime(tx))...)
	}
	return schedule.ApplyShiftChanges(tx, changes, schedule.Options{})
}

// cancelPendingRequests leaves corrections pending, because they concern time that was worked and must be paid.
func cancelPendingRequests(tx *database.Tx, memberIDs model.IDList) error {
	for _, memberID := range memberIDs {
		for _, cancelRequests := range []func(*database.Tx, uuid.UUID) error{bid.WithdrawMemberBids, swap.CancelMemberRequests, timeoff.CancelMemberRequests} {
			if err := cancelRequests(tx, memberID); err != nil {
				return err
			}
		}
	}
	return nil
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

	preview, err := countRequests(tx, id)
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

func countRequests(tx *database.Tx, memberID uuid.UUID) (api.DeactivationPreview, error) {
	bidCount, bidErr := database.Count(bid.QueryActionableBids(tx).Model(&model.Bid{}).Where("member_id = ?", memberID))
	swapCount, swapErr := database.Count(schedule.QueryPendingSwaps(tx).Model(&model.SwapRequest{}).Where("? IN (requester_id, counterpart_id)", memberID))
	timeOffCount, timeOffErr := database.Count(tx.Query().Model(&model.TimeOffRequest{}).Where("member_id = ? AND status = ?", memberID, api.TimeOffStatusPending))
	approvedCount, approvedErr := database.Count(tx.Query().Model(&model.TimeOffRequest{}).
		Where("member_id = ? AND status = ? AND NOT is_unpaid AND end_date >= ?", memberID, api.TimeOffStatusApproved, tx.Today()))
	preview := api.DeactivationPreview{BidCount: bidCount, SwapCount: swapCount, TimeOffCount: timeOffCount, ApprovedTimeOffCount: approvedCount}
	return preview, errors.Join(bidErr, swapErr, timeOffErr, approvedErr)
}
