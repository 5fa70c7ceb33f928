package overtime

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/timecard"
)

// Record is everything that one member's overtime is calculated from.
type Record struct {
	MemberID uuid.UUID
	Location *time.Location
	Now      time.Time
	Rules    RuleHistory
	// Shifts are the published shifts that the member works or is credited with.
	Shifts []model.Shift
	Pairs  []timecard.Pair
	// DaysOff are approved and paid.
	DaysOff []model.TimeOffDay
}

// Selection names the records to load.
type Selection struct {
	MemberIDs model.IDList
	// Interval holds the starts of the pairs and shifts whose overtime is needed.
	Interval orgtime.Interval
	Location *time.Location
	// IncludesWholeWorkPeriods also loads the work that follows Interval in its last work period.
	IncludesWholeWorkPeriods bool
}

type recordsByMember = map[uuid.UUID]*Record

// LoadRecords returns the record of each selected member, with five queries.
func LoadRecords(tx *database.Tx, selection Selection) (map[uuid.UUID]*Record, error) {
	histories, err := LoadRuleHistories(tx, selection.MemberIDs)
	if err != nil {
		return nil, err
	}
	workRange := orgtime.Interval{Start: selection.Interval.Start, End: selection.Interval.End.Add(model.MaxShiftDuration)}
	workPeriodsRange := workRange
	records := recordsByMember{}
	for memberID, history := range histories {
		records[memberID] = &Record{MemberID: memberID, Location: selection.Location, Now: tx.Now, Rules: history}
		workPeriodsRange.Start = lo.Earliest(workPeriodsRange.Start, history.findCountingStart(workRange, selection.Location))
		for _, entry := range history {
			workPeriodsRange.End = lo.Latest(workPeriodsRange.End, entry.Rule.FindWorkPeriod(workRange.End, selection.Location).End)
		}
	}
	workRange.Start = workPeriodsRange.Start
	if selection.IncludesWholeWorkPeriods {
		workRange.End = workPeriodsRange.End
	}
	return records, addWorkAndTimeOff(tx, records, workRange)
}

// addWorkAndTimeOff follows a pair that outlasts interval to its end, because the shifts and time off there affect its minutes.
func addWorkAndTimeOff(tx *database.Tx, records recordsByMember, interval orgtime.Interval) error {
	rows, err := timecard.LoadPunchTimes(tx, lo.Keys(records), interval)
	if err != nil {
		return err
	}
	for _, row := range rows {
		if lastOutIndex := lo.LastIndexOf(row.IsIn, false); lastOutIndex >= 0 {
			interval.End = lo.Latest(interval.End, time.Unix(row.UnixTimes[lastOutIndex], 0))
		}
	}
	if err := addShifts(tx, records, interval); err != nil {
		return err
	}
	for _, row := range rows {
		records[row.MemberID].SetPunches(row.ListPunches(), timecard.GetGrace(tx.Organization))
	}
	return addDaysOff(tx, records, orgtime.Interval{Start: interval.Start, End: interval.End.AddDate(0, 0, model.MaxWorkPeriodDays)})
}

// SetPunches pairs punches and matches the pairs to Shifts. Both are in time order.
func (r *Record) SetPunches(punches []model.Punch, grace time.Duration) {
	workedShifts := lo.FilterMap(r.Shifts, func(shift model.Shift, _ int) (timecard.Shift, bool) {
		return timecard.Shift{ID: shift.ID, UnitID: shift.UnitID, PositionID: shift.PositionID, StartAt: shift.StartAt, EndAt: shift.EndAt},
			shift.IsWorkedBy(r.MemberID)
	})
	r.Pairs = timecard.PairPunches(punches)
	timecard.MatchPairs(r.Pairs, timecard.BuildBlocks(workedShifts), grace, r.Now)
}

func addDaysOff(tx *database.Tx, records recordsByMember, interval orgtime.Interval) error {
	// The margin covers any time zone, and a partial day off that starts after its date.
	dateRange := interval.Expand(model.MaxShiftDuration)
	days, err := database.FindAll[model.TimeOffDay](tx.Query().
		Select("member_id", "date", "pto_type_id", "partial_start_at", "partial_end_at", "paid_minutes").
		Where("is_approved AND paid_minutes > 0 AND member_id = ANY(?)", model.IDList(lo.Keys(records))).
		Where("date BETWEEN ? AND ?", orgtime.DateOf(dateRange.Start, time.UTC), orgtime.DateOf(dateRange.End, time.UTC)))
	for _, day := range days {
		records[day.MemberID].DaysOff = append(records[day.MemberID].DaysOff, day)
	}
	return err
}
