package overtime

import (
	"cmp"
	"slices"
	"time"

	"github.com/samber/lo"

	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
)

// Segment is the part of a credit that lies in one work period and, under a daily threshold, in one workday.
type Segment struct {
	Credit
	RegularMinutes  int
	OvertimeMinutes int
	// CountedMinutes is the work period's CountedMinutes after this segment.
	CountedMinutes int

	rule       *model.PayRule
	workPeriod orgtime.Interval
	workday    orgtime.Interval
}

// WorkPeriod is one work period of a rule, with the segments under that rule in time order.
type WorkPeriod struct {
	Interval orgtime.Interval
	Rule     *model.PayRule
	// CarriedMinutes are the regular minutes in Interval that came under the member's previous rule.
	CarriedMinutes int
	// TimeOffMinutes is 0 unless the rule counts time off.
	TimeOffMinutes int
	// CountedMinutes is CarriedMinutes, TimeOffMinutes and the regular minutes of Segments.
	CountedMinutes  int
	OvertimeMinutes int
	Segments        []Segment
}

// CalculateOvertime returns the work periods in which the member has credited minutes, in time order.
func CalculateOvertime(record Record) []WorkPeriod {
	return record.classifyCredits(record.listCredits(record.isCreditedAsScheduled))
}

// ProjectOvertimeMinutes returns the overtime of the whole record if each shift without final punches is worked as scheduled.
func ProjectOvertimeMinutes(record Record) int {
	credits := record.listCredits(func(shift model.Shift) bool {
		return shift.EndAt.After(record.Now) || record.isCreditedAsScheduled(shift) || !record.HasPunchedTime(shift)
	})
	return lo.SumBy(record.classifyCredits(credits), func(workPeriod WorkPeriod) int { return workPeriod.OvertimeMinutes })
}

func (r Record) classifyCredits(credits []Credit) []WorkPeriod {
	var workPeriods []WorkPeriod
	for _, segment := range r.splitCredits(credits) {
		if last := lo.LastOrEmpty(workPeriods); last.Rule != segment.rule || !last.Interval.Equal(segment.workPeriod) {
			workPeriods = append(workPeriods, r.StartWorkPeriod(segment.rule, segment.Interval.Start, workPeriods))
		}
		workPeriod, threshold := &workPeriods[len(workPeriods)-1], GetThreshold(*segment.rule)

		regularMinutes := segment.Interval.Minutes()
		if threshold.DailyMinutes > 0 {
			regularMinutes = min(regularMinutes, threshold.DailyMinutes-countRegularMinutes(workPeriods, segment.workday))
		}
		if threshold.Minutes > 0 {
			regularMinutes = min(regularMinutes, threshold.Minutes-workPeriod.CountedMinutes)
		}
		workPeriod.addSegment(segment, max(regularMinutes, 0))
	}
	return workPeriods
}

func (p *WorkPeriod) addSegment(segment Segment, regularMinutes int) {
	segment.RegularMinutes, segment.OvertimeMinutes = regularMinutes, segment.Interval.Minutes()-regularMinutes
	p.CountedMinutes += segment.RegularMinutes
	p.OvertimeMinutes += segment.OvertimeMinutes
	segment.CountedMinutes = p.CountedMinutes
	p.Segments = append(p.Segments, segment)
}

// splitCredits returns the unclassified segments of credits in time order.
func (r Record) splitCredits(credits []Credit) []Segment {
	segments := make([]Segment, 0, len(credits))
	for _, credit := range credits {
		rule := r.FindRule(credit.AnchorAt)
		for start := credit.Interval.Start; start.Before(credit.Interval.End); {
			previous := lo.LastOrEmpty(segments)
			segment := Segment{Credit: credit, rule: rule, workPeriod: previous.workPeriod}
			if previous.rule != rule || !previous.workPeriod.Contains(start) {
				segment.workPeriod = rule.FindWorkPeriod(start, r.Location)
			}
			segment.Interval = credit.Interval.Intersect(segment.workPeriod)
			if GetThreshold(*rule).DailyMinutes > 0 {
				segment.workday = rule.FindWorkday(start, r.Location)
				segment.Interval = credit.Interval.Intersect(segment.workday)
			}
			segments, start = append(segments, segment), segment.Interval.End
		}
	}
	slices.SortFunc(segments, compareSegments)
	return segments
}

func compareSegments(a, b Segment) int {
	if order := a.Interval.Start.Compare(b.Interval.Start); order != 0 {
		return order
	}
	// Shifts that substitutes work can start together. The ids keep their order, and so the pay lines, the same on each load.
	return cmp.Or(a.AnchorAt.Compare(b.AnchorAt), model.CompareIDs(a.UnitID, b.UnitID), model.CompareIDs(a.PositionID, b.PositionID))
}

// StartWorkPeriod returns the work period of rule that contains instant, without segments. Time off is counted
// before any work, because it cannot be overtime itself and would otherwise have no effect at the end of a work period.
func (r Record) StartWorkPeriod(rule *model.PayRule, instant time.Time, earlierPeriods []WorkPeriod) WorkPeriod {
	workPeriod := WorkPeriod{Interval: rule.FindWorkPeriod(instant, r.Location), Rule: rule}
	workPeriod.CarriedMinutes = countRegularMinutes(earlierPeriods, workPeriod.Interval)
	if rule.CountsTimeOff {
		workPeriod.TimeOffMinutes = r.countTimeOffMinutes(workPeriod)
	}
	workPeriod.CountedMinutes = workPeriod.CarriedMinutes + workPeriod.TimeOffMinutes
	return workPeriod
}

// countTimeOffMinutes cuts a partial day off at the bounds of workPeriod. A full day belongs to the workday of its date.
func (r Record) countTimeOffMinutes(workPeriod WorkPeriod) int {
	return lo.SumBy(r.DaysOff, func(day model.TimeOffDay) int {
		if day.PartialStartAt != nil {
			return workPeriod.Interval.Intersect(orgtime.Interval{Start: *day.PartialStartAt, End: *day.PartialEndAt}).Minutes()
		}
		return lo.Ternary(workPeriod.Interval.Contains(day.Date.At(workPeriod.Rule.WorkPeriodStartTime, r.Location)), day.PaidMinutes, 0)
	})
}

// countRegularMinutes returns the regular minutes of workPeriods in interval. They are the first minutes of each segment.
func countRegularMinutes(workPeriods []WorkPeriod, interval orgtime.Interval) int {
	minutes := 0
	for _, workPeriod := range workPeriods {
		if !workPeriod.Interval.Overlaps(interval) {
			continue
		}
		for _, segment := range workPeriod.Segments {
			regularEnd := segment.Interval.Start.Add(time.Duration(segment.RegularMinutes) * time.Minute)
			minutes += interval.Intersect(orgtime.Interval{Start: segment.Interval.Start, End: regularEnd}).Minutes()
		}
	}
	return minutes
}
