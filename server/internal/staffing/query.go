package staffing

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
)

// QueryRequirements starts a query for the requirements whose unit and position are not archived.
func QueryRequirements(tx *database.Tx) *gorm.DB {
	return tx.Query().
		Where("unit_id IN (?)", tx.Query().Table("units").Select("id").Where("NOT archived")).
		Where("position_id IN (?)", tx.Query().Table("positions").Select("id").Where("NOT archived"))
}

// shiftRange selects the shifts of one member or unit in an interval.
type shiftRange struct {
	ownerID  uuid.UUID
	interval orgtime.Interval
}

// loadPublishedShifts returns the published shifts whose ownerColumn and time match one of ranges.
// Proposals can be months apart, so one range around all of them would load far more.
func loadPublishedShifts(tx *database.Tx, ownerColumn string, ranges []shiftRange) ([]model.Shift, error) {
	ownerIDs := database.MapToArray(ranges, func(r shiftRange) uuid.UUID { return r.ownerID })
	starts := database.MapToArray(ranges, func(r shiftRange) time.Time { return r.interval.Start })
	ends := database.MapToArray(ranges, func(r shiftRange) time.Time { return r.interval.End })
	join := fmt.Sprintf(`JOIN unnest(?::uuid[], ?::timestamptz[], ?::timestamptz[]) AS ranges (owner_id, range_start, range_end)
		ON %s = owner_id AND start_at > range_start - make_interval(secs => ?) AND start_at < range_end AND end_at > range_start`, ownerColumn)
	return database.FindAll[model.Shift](tx.Query().
		Distinct("id", "unit_id", "position_id", "start_at", "end_at", "assignee_id", "status").
		Joins(join, ownerIDs, starts, ends, model.MaxShiftDuration.Seconds()).
		Where("status = ?", api.ShiftStatusPublished))
}
