package timecard

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
)

// Each query scans one index range per member. The arrays pass through a subquery, which hides their length from
// the planner, so that PostgreSQL reuses one plan instead of planning every request.
const (
	punchColumns = `id, member_id, client_id, kind, device_time, tie_breaker, server_time, lat, lng, accuracy_m, distance_m,
		location_exception, has_clock_mismatch, is_reported, correction_id, replaced_by_correction_id`

	// matchingColumns are those that pairing, matching and exceptions need.
	matchingColumns = `member_id, kind, device_time, tie_breaker, location_exception, is_reported`

	currentInsOfMember = `punches WHERE member_id = member.id AND kind = 'in' AND replaced_by_correction_id IS NULL`

	memberPunchesInRangeSQL = `
		SELECT ` + punchColumns + ` FROM punches
		WHERE member_id = member.id AND organization_id = @organizationID
			AND device_time >= COALESCE((SELECT max(device_time) FROM ` + currentInsOfMember + ` AND device_time < @start), @start)
			AND device_time <= COALESCE((SELECT min(device_time) FROM ` + currentInsOfMember + ` AND device_time >= @end), 'infinity')
		ORDER BY device_time, tie_breaker`

	punchesInRangeSQL = `
		SELECT punch.* FROM unnest((SELECT CAST(@memberIDs AS uuid[]))) AS member (id), LATERAL (` + memberPunchesInRangeSQL + `) AS punch
		ORDER BY device_time, tie_breaker`

	latestPunchesSQL = `
		SELECT punch.* FROM unnest((SELECT ?::uuid[])) AS member (id), LATERAL (
			SELECT %s FROM punches
			WHERE member_id = member.id AND organization_id = ? AND replaced_by_correction_id IS NULL
			ORDER BY device_time DESC, tie_breaker DESC LIMIT 4
		) AS punch ORDER BY device_time, tie_breaker`

	shiftsInRangesSQL = `
		SELECT shift.* FROM unnest((SELECT ?::uuid[]), (SELECT ?::timestamptz[]), (SELECT ?::timestamptz[]))
			AS member (id, range_start, range_end), LATERAL (
			SELECT id, assignee_id, unit_id, position_id, start_at, end_at FROM shifts
			WHERE assignee_id = member.id AND status = 'published'
				AND start_at > range_start - make_interval(secs => ?) AND start_at < range_end AND end_at > range_start
			ORDER BY start_at
		) AS shift ORDER BY start_at`
)

// LoadPunches returns the punches of memberIDs in time order, replaced ones included, from the last "in" before
// interval to the first "in" after it. Every pair that touches interval is therefore complete.
func LoadPunches(tx *database.Tx, memberIDs []uuid.UUID, interval orgtime.Interval) ([]model.Punch, error) {
	return database.FindAll[model.Punch](tx.DB.Raw(punchesInRangeSQL, buildRangeArguments(tx, memberIDs, interval)))
}

func buildRangeArguments(tx *database.Tx, memberIDs []uuid.UUID, interval orgtime.Interval) map[string]any {
	return map[string]any{
		"memberIDs":      model.IDList(lo.Uniq(memberIDs)),
		"organizationID": tx.Organization.ID,
		"start":          interval.Start,
		"end":            interval.End,
	}
}

// loadLatestPunches returns the last two pairs of each member. The earlier one decides whether the later one
// is the first of its block.
func loadLatestPunches(tx *database.Tx, memberIDs []uuid.UUID, columns string) ([]model.Punch, error) {
	return database.FindAll[model.Punch](tx.DB.Raw(fmt.Sprintf(latestPunchesSQL, columns), model.IDList(lo.Uniq(memberIDs)), tx.Organization.ID))
}

// LoadBlocks returns each member's blocks, cut to the published shifts that intersect that member's range.
// The keys of rangesByMember must be members of the organization.
func LoadBlocks(tx *database.Tx, rangesByMember map[uuid.UUID]orgtime.Interval) (map[uuid.UUID][]Block, error) {
	if len(rangesByMember) == 0 {
		return nil, nil
	}
	var memberIDs model.IDList
	var starts, ends []time.Time
	for memberID, interval := range rangesByMember {
		memberIDs, starts, ends = append(memberIDs, memberID), append(starts, interval.Start), append(ends, interval.End)
	}
	shifts, err := database.FindAll[Shift](
		tx.DB.Raw(shiftsInRangesSQL, memberIDs, database.ToArray(starts), database.ToArray(ends), model.MaxShiftDuration.Seconds()))
	shiftsByMember := lo.GroupBy(shifts, func(shift Shift) uuid.UUID { return shift.AssigneeID })
	return lo.MapValues(shiftsByMember, func(shifts []Shift, _ uuid.UUID) []Block { return BuildBlocks(shifts) }), err
}
