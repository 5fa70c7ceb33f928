package timeoff

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/apperror"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/timecard"
)

// loadWorkedIntervals returns each member's punched time around interval. It needs no query for a future interval.
func loadWorkedIntervals(tx *database.Tx, memberIDs model.IDList, interval orgtime.Interval) (map[uuid.UUID][]orgtime.Interval, error) {
	if interval.Start.After(tx.Now) {
		return nil, nil
	}
	punches, err := timecard.LoadPunches(tx, memberIDs, interval)
	if err != nil {
		return nil, err
	}
	pairsByMember, err := timecard.MatchPunches(tx, punches)
	return lo.MapValues(pairsByMember, func(pairs []timecard.Pair, _ uuid.UUID) []orgtime.Interval {
		return lo.Map(pairs, func(pair timecard.Pair, _ int) orgtime.Interval { return getWorkedInterval(pair, tx.Now) })
	}), err
}

// getWorkedInterval returns the time of pair. A member who is on the clock has worked until now.
func getWorkedInterval(pair timecard.Pair, now time.Time) orgtime.Interval {
	worked := pair.Interval()
	if pair.Out == nil && !pair.IsMissingOut(now) {
		worked.End = now.Truncate(time.Minute)
	}
	return worked
}

// measureWorkedTime returns how much of interval the member worked.
func (s memberSchedule) measureWorkedTime(interval orgtime.Interval) time.Duration {
	return lo.SumBy(s.workedIntervals, func(worked orgtime.Interval) time.Duration { return worked.Intersect(interval).Duration() })
}

// requireNotWorked fails with 409 when the member worked more than gracePeriod of one of days, which would be paid twice.
func (s memberSchedule) requireNotWorked(days []model.TimeOffDay) error {
	workedShifts := lo.Filter(s.shifts, func(shift model.Shift, _ int) bool { return s.measureWorkedTime(shift.Interval()) > 0 })
	for _, day := range days {
		if workedTime := lo.SumBy(listIntervalsOff(day, workedShifts, s.location), s.measureWorkedTime); workedTime > s.gracePeriod {
			return apperror.Conflict("time_off_already_worked", "punches cover %s of the time off on %s", workedTime, day.Date).
				WithParams(apperror.Params{"date": day.Date})
		}
	}
	return nil
}

// listIntervalsOff returns the interval of a partial day, or the parts of shifts that a full day covers.
func listIntervalsOff(day model.TimeOffDay, shifts []model.Shift, location *time.Location) []orgtime.Interval {
	if day.PartialStartAt != nil {
		return []orgtime.Interval{getPartialInterval(day)}
	}
	return lo.FlatMap(shifts, func(shift model.Shift, _ int) []orgtime.Interval {
		return listCoveredParts(shift, []model.TimeOffDay{day}, location)
	})
}
