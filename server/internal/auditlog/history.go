package auditlog

import (
	"context"
	"database/sql"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/bid"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/schedule"
)

// ListShiftHistory returns a page of the entries that explain a shift, oldest first.
func (s *Service) ListShiftHistory(ctx context.Context, actor authorization.Actor, shiftID uuid.UUID, params api.ListShiftHistoryParams) (api.AuditEntryList, error) {
	tx := s.store.Read(ctx, actor.Scope())
	target, err := bid.GetShiftAsApprover(tx, actor, shiftID)
	if err != nil {
		return api.AuditEntryList{}, err
	}
	query, err := buildHistoryQuery(tx, actor, target)
	if err != nil {
		return api.AuditEntryList{}, err
	}
	entries, nextCursor, err := oldestFirst.FindPage(query, params.Cursor, params.Limit)
	if err != nil {
		return api.AuditEntryList{}, err
	}
	if entries, err = redactEntries(tx, actor, entries); err != nil {
		return api.AuditEntryList{}, err
	}
	items, err := loadAPIEntries(tx, entries)
	return api.AuditEntryList{Items: items, NextCursor: nextCursor}, err
}

func buildHistoryQuery(tx *database.Tx, actor authorization.Actor, target model.Shift) (*gorm.DB, error) {
	splits, err := loadSplits(tx, target.ID)
	if err != nil {
		return nil, err
	}
	shiftEntries, err := database.FindAll[model.AuditEntry](
		queryVisibleEntries(tx, actor).Where("record_type = ?", api.RecordTypeShift).Where(matchShiftAndAncestors(tx, target.ID, splits)))
	if err != nil {
		return nil, err
	}
	return queryVisibleEntries(tx, actor).Where(matchShiftAndAncestors(tx, target.ID, splits).Or(matchCauses(tx, target, shiftEntries))), nil
}

// split is the entry that records a part being cut from its parent shift.
type split struct {
	EntryID       uuid.UUID
	CreatedAt     time.Time
	ParentShiftID uuid.UUID
}

// loadSplits returns the split that created shiftID, the one that created its parent, and so on.
func loadSplits(tx *database.Tx, shiftID uuid.UUID) ([]split, error) {
	const selectSplits = `SELECT entry.id AS entry_id, entry.created_at,
		(entry.new_values ->> '` + schedule.SplitFromShiftField + `')::uuid AS parent_shift_id FROM audit_entries entry`
	return database.FindAll[split](tx.DB.Raw(`
		WITH RECURSIVE splits AS (
			`+selectSplits+` WHERE entry.record_id = ? AND entry.organization_id = ?
			UNION
			`+selectSplits+` JOIN splits ON entry.record_id = splits.parent_shift_id
		)
		SELECT * FROM splits WHERE parent_shift_id IS NOT NULL`, shiftID, tx.Organization.ID))
}

// matchShiftAndAncestors extends matchShift to each parent's entries from before its split.
func matchShiftAndAncestors(tx *database.Tx, shiftID uuid.UUID, splits []split) *gorm.DB {
	condition := matchShift(tx, shiftID)
	for _, s := range splits {
		condition = condition.Or(matchShift(tx, s.ParentShiftID).
			Where("(created_at, id) < (?, ?)", s.CreatedAt, s.EntryID).
			// The parent's own entry of that split describes another part.
			Where("NOT (action = ? AND created_at = ? AND new_values ->> ? IS NULL)", api.AuditActionShiftSplit, s.CreatedAt, schedule.SplitFromShiftField))
	}
	return condition
}

// matchShift matches the entries of a shift and of its bids, swaps and covers.
// Clients choose ids, so an id identifies a record only together with its record_type.
func matchShift(tx *database.Tx, shiftID uuid.UUID) *gorm.DB {
	return tx.DB.Where(`(
		(record_type = 'shift' AND record_id = @id)
		OR (record_type = 'bid' AND record_id = ANY(ARRAY(SELECT id FROM bids WHERE shift_id = @id)))
		OR (record_type = 'swap' AND record_id = ANY(ARRAY(
			SELECT id FROM swap_requests WHERE requester_shift_id = @id OR counterpart_shift_id = @id)))
	)`, sql.Named("id", shiftID))
}

// matchCauses matches the generation or import that created target, and the time off and deactivations behind shiftEntries.
func matchCauses(tx *database.Tx, target model.Shift, shiftEntries []model.AuditEntry) *gorm.DB {
	condition := tx.DB.Where("id = ANY(?)", model.CollectIDs(target.CreationEntryID))
	var timeOffIDs model.IDList
	for _, entry := range shiftEntries {
		timeOffIDs = append(timeOffIDs, extractIDs(entry.NewValues[schedule.VacatedByTimeOffField])...)
		// A deactivation releases the member's shifts in its own transaction, so their entries share its timestamp.
		if memberIDs := slices.Concat(extractIDs(entry.OldValues["assigneeId"]), extractIDs(entry.OldValues["creditedMemberId"])); len(memberIDs) > 0 {
			condition = condition.Or("action = ? AND record_id = ANY(?) AND created_at = ?", api.AuditActionMemberDeactivated, memberIDs, entry.CreatedAt)
		}
	}
	return condition.Or("record_type = ? AND record_id = ANY(?)", api.RecordTypeTimeOff, timeOffIDs)
}
