package schedule

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
)

// QueryShifts starts a query for the shifts of any status that intersect interval.
func QueryShifts(tx *database.Tx, interval orgtime.Interval) *gorm.DB {
	return filterByInterval(tx.Query(), interval)
}

func filterByInterval(query *gorm.DB, interval orgtime.Interval) *gorm.DB {
	// The lower bound on start_at follows from the other two; it limits the index scan.
	return query.Where("start_at > ? AND start_at < ? AND end_at > ?",
		interval.Start.Add(-model.MaxShiftDuration), interval.End, interval.Start)
}

// QueryPublishedShifts starts a query for the published shifts that intersect interval.
func QueryPublishedShifts(tx *database.Tx, interval orgtime.Interval) *gorm.DB {
	return QueryShifts(tx, interval).Where("status = ?", api.ShiftStatusPublished)
}

// QueryApprovedTimeOffDays starts a query for the approved days off that can cover a shift in interval.
func QueryApprovedTimeOffDays(tx *database.Tx, interval orgtime.Interval) *gorm.DB {
	// A day off reaches into the next date, and a partial one on a night shift into the date after that.
	const lookbackDays = 2
	firstDate := orgtime.DateOf(interval.Start, tx.Location()).AddDays(-lookbackDays)
	return tx.Query().Where("is_approved AND date BETWEEN ? AND ?", firstDate, orgtime.DateOf(interval.End, tx.Location()))
}

// QueryPendingSwaps starts a query for the swaps and covers that await a decision and have not expired.
func QueryPendingSwaps(tx *database.Tx) *gorm.DB {
	return tx.Query().Where("status IN ? AND expires_at > ?", model.PendingSwapStatuses, tx.Now)
}

// LoadPendingSwaps returns the pending swaps and covers that have one of shiftIDs on either side.
func LoadPendingSwaps(tx *database.Tx, shiftIDs model.IDList) ([]model.SwapRequest, error) {
	if len(shiftIDs) == 0 {
		return nil, nil
	}
	return database.FindAll[model.SwapRequest](
		QueryPendingSwaps(tx).Where("requester_shift_id = ANY(?) OR counterpart_shift_id = ANY(?)", shiftIDs, shiftIDs))
}

// eligibilityColumns are the columns of members that FindConflict reads.
var eligibilityColumns = []string{"id", "display_name", "position_ids", "active"}

// LoadQualifiedMembers returns the active members who hold one of positionIDs, with extraColumns and those that FindConflict reads.
func LoadQualifiedMembers(tx *database.Tx, positionIDs model.IDList, extraColumns ...string) ([]model.Member, error) {
	return database.FindAll[model.Member](queryQualifiedMembers(tx, positionIDs).Select(slices.Concat(eligibilityColumns, extraColumns)))
}

// LoadEligibleMemberIDs returns the members who can work shift, without loading their rows.
func LoadEligibleMemberIDs(tx *database.Tx, shift model.Shift) ([]uuid.UUID, error) {
	availability, err := LoadOrganizationAvailability(tx, shift)
	if err != nil {
		return nil, err
	}
	var qualifiedIDs []uuid.UUID
	if err := queryQualifiedMembers(tx, model.IDList{shift.PositionID}).Pluck("id", &qualifiedIDs).Error; err != nil {
		return nil, fmt.Errorf("load members with position id=%s: %w", shift.PositionID, err)
	}
	return lo.Without(qualifiedIDs, availability.ListUnavailableMemberIDs(shift)...), nil
}

func queryQualifiedMembers(tx *database.Tx, positionIDs model.IDList) *gorm.DB {
	return tx.Query().Model(&model.Member{}).Where("active AND position_ids && ?", positionIDs)
}

// LoadMembersForEligibility returns members by id, with only the columns that FindConflict reads.
func LoadMembersForEligibility(tx *database.Tx, memberIDs model.IDList) (map[uuid.UUID]model.Member, error) {
	if len(memberIDs) == 0 {
		return nil, nil
	}
	members, err := database.FindAll[model.Member](tx.Query().Select(eligibilityColumns).Where("id = ANY(?)", lo.Uniq(memberIDs)))
	return model.IndexMembers(members), err
}

// LoadAssigneeNames returns the names of the assignees of shifts.
func LoadAssigneeNames(tx *database.Tx, shifts []model.Shift) (database.Names, error) {
	assigneeIDs := lo.Map(shifts, func(shift model.Shift, _ int) *uuid.UUID { return shift.AssigneeID })
	return database.LoadMemberNames(tx, model.CollectIDs(assigneeIDs...))
}

// ToSummary maps a shift to the form in which other records embed it.
func ToSummary(shift model.Shift, memberNames database.Names) api.ShiftSummary {
	return api.ShiftSummary{
		ID:           shift.ID,
		UnitID:       shift.UnitID,
		PositionID:   shift.PositionID,
		Start:        shift.StartAt,
		End:          shift.EndAt,
		AssigneeID:   shift.AssigneeID,
		AssigneeName: memberNames.Find(shift.AssigneeID),
		Status:       shift.Status,
	}
}
