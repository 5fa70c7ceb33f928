package payroll

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/overtime"
	"turnout/server/internal/timecard"
)

const (
	codeUnmatchedIn       = "timecard_unmatched_in"
	codeReportedOut       = "timecard_reported_out"
	codePendingCorrection = "timecard_pending_correction"
)

// blockingIssueErrorCodes holds the issues that prevent an approval.
var blockingIssueErrorCodes = map[api.TimecardIssueCode]string{
	api.TimecardIssueCodeUnmatchedIn:       codeUnmatchedIn,
	api.TimecardIssueCodeReportedOut:       codeReportedOut,
	api.TimecardIssueCodePendingCorrection: codePendingCorrection,
}

var issueCodesBySeverity = []api.TimecardIssueCode{
	api.TimecardIssueCodeUnmatchedIn,
	api.TimecardIssueCodeReportedOut,
	api.TimecardIssueCodePendingCorrection,
	api.TimecardIssueCodeWorkedTimeOff,
	api.TimecardIssueCodeInactiveTimeOff,
	api.TimecardIssueCodeNoPunches,
	api.TimecardIssueCodeException,
}

// findIssues returns what keeps a member's timecard from being clean. records includes the member's substitutes.
func findIssues(period model.TimecardPeriod, records map[uuid.UUID]*overtime.Record, member model.Member, pendingCorrections []model.Correction) []api.TimecardIssue {
	datesByCode := map[api.TimecardIssueCode][]orgtime.Date{}
	addIssue := func(code api.TimecardIssueCode, instant time.Time) {
		if period.Interval.Contains(instant) {
			datesByCode[code] = append(datesByCode[code], period.GetDate(instant))
		}
	}

	record := records[member.ID]
	hasPeriodEnded := !record.Now.Before(period.Interval.End)
	for _, pair := range record.Pairs {
		if pair.Out == nil && (hasPeriodEnded || pair.IsMissingOut(record.Now)) {
			addIssue(api.TimecardIssueCodeUnmatchedIn, pair.In.DeviceTime)
		} else if len(pair.ListExceptions()) > 0 {
			addIssue(api.TimecardIssueCodeException, pair.In.DeviceTime)
		}
	}
	for _, correction := range pendingCorrections {
		code := lo.Ternary(correction.Type == api.CorrectionTypeReportedOut, api.TimecardIssueCodeReportedOut, api.TimecardIssueCodePendingCorrection)
		// A correction that moves an "in" to another period concerns both periods.
		inTimes := lo.Compact([]*time.Time{correction.InTime, correction.OriginalInTime})
		for _, instant := range lo.CoalesceSliceOrEmpty(inTimes, []*time.Time{correction.OutTime}) {
			addIssue(code, *instant)
		}
	}
	for _, shift := range record.Shifts {
		if assignee := records[*shift.AssigneeID]; assignee != nil && period.Interval.Contains(shift.AnchorAt) && isMissingPunches(shift, *assignee) {
			addIssue(api.TimecardIssueCodeNoPunches, shift.AnchorAt)
		}
	}
	for _, day := range record.DaysOff {
		if lo.SomeBy(record.Pairs, func(pair timecard.Pair) bool { return isPunchedDuringTimeOff(pair, day, period.Location) }) {
			addIssue(api.TimecardIssueCodeWorkedTimeOff, day.Date.Start(period.Location))
		}
		if !member.Active {
			addIssue(api.TimecardIssueCodeInactiveTimeOff, day.Date.Start(period.Location))
		}
	}

	return lo.FilterMap(issueCodesBySeverity, func(code api.TimecardIssueCode, _ int) (api.TimecardIssue, bool) {
		dates := datesByCode[code]
		slices.Sort(dates)
		return api.TimecardIssue{Code: code, IsBlocking: lo.HasKey(blockingIssueErrorCodes, code), Dates: slices.Compact(dates)}, len(dates) > 0
	})
}

// isMissingPunches reports whether shift has ended without a punch of an assignee whose hours come from punches.
func isMissingPunches(shift model.Shift, assignee overtime.Record) bool {
	if shift.EndAt.After(assignee.Now) || assignee.HasPunchedTime(shift) || assignee.FindRule(shift.AnchorAt).HoursSource != api.HoursSourcePunches {
		return false
	}
	return !lo.SomeBy(assignee.Pairs, func(pair timecard.Pair) bool {
		return pair.Out == nil && lo.SomeBy(pair.Block, func(matched timecard.Shift) bool { return matched.ID == shift.ID })
	})
}

// isPunchedDuringTimeOff reports whether pair and day pay for the same time. A pair within the clock grace of its shift does not.
func isPunchedDuringTimeOff(pair timecard.Pair, day model.TimeOffDay, location *time.Location) bool {
	if day.PartialStartAt == nil {
		return len(pair.Block) == 0 && orgtime.DateOf(pair.In.DeviceTime, location) == day.Date
	}
	return len(pair.ListExceptions()) > 0 && pair.Interval().Overlaps(orgtime.Interval{Start: *day.PartialStartAt, End: *day.PartialEndAt})
}
