package timecard

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
)

// One row of arrays per member scans several times faster than one row per punch.
const punchTimesInRangeSQL = `
	SELECT member.id AS member_id, arrays.* FROM unnest((SELECT CAST(@memberIDs AS uuid[]))) AS member (id), LATERAL (
		SELECT array_agg(kind = 'in') AS is_in, array_agg(CAST(floor(date_part('epoch', device_time)) AS bigint)) AS unix_times,
			array_agg(COALESCE(location_exception, '')) AS location_exceptions, array_agg(is_reported) AS is_reported
		FROM (` + memberPunchesInRangeSQL + `) AS punch WHERE replaced_by_correction_id IS NULL
	) AS arrays`

// PunchTimes holds, in time order, the fields of one member's punches that pairing and matching read.
type PunchTimes struct {
	MemberID           uuid.UUID
	IsIn               pq.BoolArray   `gorm:"type:boolean[]"`
	UnixTimes          pq.Int64Array  `gorm:"type:bigint[]"`
	LocationExceptions pq.StringArray `gorm:"type:text[]"`
	IsReported         pq.BoolArray   `gorm:"type:boolean[]"`
}

// LoadPunchTimes is LoadPunches for thousands of members. It leaves out the replaced punches.
func LoadPunchTimes(tx *database.Tx, memberIDs []uuid.UUID, interval orgtime.Interval) ([]PunchTimes, error) {
	return database.FindAll[PunchTimes](tx.DB.Raw(punchTimesInRangeSQL, buildRangeArguments(tx, memberIDs, interval)))
}

// ListPunches returns the punches, with DeviceTime in whole seconds.
func (t PunchTimes) ListPunches() []model.Punch {
	return lo.Map(t.UnixTimes, func(unixTime int64, index int) model.Punch {
		punch := model.Punch{
			Kind:       lo.Ternary(t.IsIn[index], api.PunchKindIn, api.PunchKindOut),
			DeviceTime: time.Unix(unixTime, 0).UTC(),
			IsReported: t.IsReported[index],
		}
		if exception := t.LocationExceptions[index]; exception != "" {
			punch.LocationException = new(api.PunchException(exception))
		}
		return punch
	})
}
