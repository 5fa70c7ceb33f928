package overtime

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
)

const (
	shiftGroupColumns = "assignee_id, credited_member_id, assignment_kind, unit_id, position_id"
	shiftGroupArrays  = `array_agg(id) AS ids,
		array_agg(floor(date_part('epoch', start_at))::bigint) AS unix_starts,
		array_agg(floor(date_part('epoch', end_at))::bigint) AS unix_ends,
		array_agg(floor(date_part('epoch', anchor_at))::bigint) AS unix_anchors`
)

// shiftGroup holds published shifts that differ only in id and time. It scans several times faster than their rows.
type shiftGroup struct {
	AssigneeID       *uuid.UUID
	CreditedMemberID *uuid.UUID
	AssignmentKind   api.AssignmentKind
	UnitID           uuid.UUID
	PositionID       uuid.UUID
	IDs              model.IDList
	UnixStarts       pq.Int64Array `gorm:"type:bigint[]"`
	UnixEnds         pq.Int64Array `gorm:"type:bigint[]"`
	UnixAnchors      pq.Int64Array `gorm:"type:bigint[]"`
}

func addShifts(tx *database.Tx, records recordsByMember, interval orgtime.Interval) error {
	memberIDs := model.IDList(lo.Keys(records))
	// A shift that ends at the start of interval is loaded too, because it begins the block of the next one.
	groups, err := database.FindAll[shiftGroup](tx.Query().Table("shifts").
		Select(shiftGroupColumns+", "+shiftGroupArrays).
		Where("status = ? AND (assignee_id = ANY(?) OR credited_member_id = ANY(?))", api.ShiftStatusPublished, memberIDs, memberIDs).
		Where("start_at >= ? AND start_at < ? AND end_at >= ?", interval.Start.Add(-model.MaxShiftDuration), interval.End, interval.Start).
		Group(shiftGroupColumns))
	for _, group := range groups {
		for _, memberID := range model.CollectIDs(group.AssigneeID, group.CreditedMemberID) {
			if record := records[memberID]; record != nil {
				record.Shifts = append(record.Shifts, lo.Map(group.IDs, group.buildShift)...)
			}
		}
	}
	for _, record := range records {
		slices.SortFunc(record.Shifts, func(a, b model.Shift) int { return a.StartAt.Compare(b.StartAt) })
	}
	return err
}

func (g shiftGroup) buildShift(id uuid.UUID, index int) model.Shift {
	return model.Shift{
		ID:               id,
		UnitID:           g.UnitID,
		PositionID:       g.PositionID,
		StartAt:          time.Unix(g.UnixStarts[index], 0).UTC(),
		EndAt:            time.Unix(g.UnixEnds[index], 0).UTC(),
		AnchorAt:         time.Unix(g.UnixAnchors[index], 0).UTC(),
		Status:           api.ShiftStatusPublished,
		AssigneeID:       g.AssigneeID,
		AssignmentKind:   g.AssignmentKind,
		CreditedMemberID: g.CreditedMemberID,
	}
}
