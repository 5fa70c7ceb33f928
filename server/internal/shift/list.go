package shift

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/schedule"
)

const (
	maxRangeDays               = 400
	maxRangeDaysWithColleagues = 62
	rangePageSize              = 2000
)

var startOrder = database.PageOrder[model.Shift, time.Time]{
	Column: "start_at",
	GetKey: func(shift model.Shift) (time.Time, uuid.UUID) { return shift.StartAt, shift.ID },
}

// ListShifts returns the shifts that intersect a range.
func (s *Service) ListShifts(ctx context.Context, actor authorization.Actor, params api.ListShiftsParams) (api.ShiftList, error) {
	includesColleagues := lo.FromPtr(params.IncludeColleagues)
	queryRange, err := orgtime.NewQueryRange(params.From, params.To, lo.Ternary(includesColleagues, maxRangeDaysWithColleagues, maxRangeDays))
	if err != nil {
		return api.ShiftList{}, err
	}
	statuses := lo.FromPtrOr(params.Status, []api.ShiftStatus{api.ShiftStatusPublished})
	if !actor.IsAdmin() {
		statuses = lo.Without(statuses, api.ShiftStatusDraft, api.ShiftStatusCancelled)
	}

	tx := s.store.Read(ctx, actor.Scope())
	query := schedule.QueryShifts(tx, queryRange).Where("status IN ?", statuses)
	if params.AssigneeID != nil {
		query = query.Where("assignee_id = ?", *params.AssigneeID)
	}
	if params.UnitID != nil {
		query = query.Where("unit_id = ?", *params.UnitID)
	}
	if params.PositionID != nil {
		query = query.Where("position_id = ?", *params.PositionID)
	}
	page, err := loadPage(tx, actor, query, params.Cursor, new(rangePageSize))
	if err != nil {
		return api.ShiftList{}, err
	}
	if len(page.Items) == 0 {
		return page, requireFilterRecords(tx, params)
	}
	if includesColleagues {
		err = attachColleagues(tx, lo.Filter(lo.ToSlicePtr(page.Items), func(shift *api.Shift, _ int) bool {
			return model.IsSameID(shift.AssigneeID, &actor.ID)
		})...)
	}
	return page, err
}

// requireFilterRecords fails with 404 when a filter names a record that is not the organization's.
func requireFilterRecords(tx *database.Tx, params api.ListShiftsParams) error {
	if _, err := database.GetByIDs[model.Member](tx, model.CollectIDs(params.AssigneeID)); err != nil {
		return err
	}
	if _, err := database.GetByIDs[model.Unit](tx, model.CollectIDs(params.UnitID)); err != nil {
		return err
	}
	_, err := database.GetByIDs[model.Position](tx, model.CollectIDs(params.PositionID))
	return err
}

func loadPage(tx *database.Tx, actor authorization.Actor, query *gorm.DB, cursor *string, limit *int) (api.ShiftList, error) {
	shifts, nextCursor, err := startOrder.FindPage(query, cursor, limit)
	if err != nil {
		return api.ShiftList{}, err
	}
	items, err := LoadAPIShifts(tx, actor, shifts)
	return api.ShiftList{Items: items, NextCursor: nextCursor}, err
}

// GetShift returns one shift with its colleagues.
func (s *Service) GetShift(ctx context.Context, actor authorization.Actor, id uuid.UUID) (api.Shift, error) {
	tx := s.store.Read(ctx, actor.Scope())
	shift, err := GetVisibleShift(tx, actor, id)
	if err != nil {
		return api.Shift{}, err
	}
	result, err := LoadAPIShift(tx, actor, shift)
	if err == nil && shift.Status != api.ShiftStatusCancelled {
		err = attachColleagues(tx, &result)
	}
	return result, err
}

// GetVisibleShift loads a shift, or fails with 404 when it is not visible to the actor.
func GetVisibleShift(tx *database.Tx, actor authorization.Actor, id uuid.UUID) (model.Shift, error) {
	shift, err := database.GetByID[model.Shift](tx, id)
	if err == nil && !IsVisibleTo(shift, actor) {
		return model.Shift{}, apperror.NotFound("Shift id=%s does not exist", id)
	}
	return shift, err
}

// IsVisibleTo reports whether the actor may see shift. A draft, discarded or not, is visible only to admins.
func IsVisibleTo(shift model.Shift, actor authorization.Actor) bool {
	return actor.IsAdmin() || (shift.Status != api.ShiftStatusDraft && !shift.IsDiscarded)
}
