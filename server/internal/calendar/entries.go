package calendar

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/internal/event"
	"turnout/server/internal/localization"
	"turnout/server/internal/model"
	"turnout/server/internal/notification"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/schedule"
)

const (
	pastDayCount   = 90
	futureDayCount = 400
)

func loadEntries(tx *database.Tx, member model.Member) ([]entry, error) {
	languages, err := notification.LoadLanguages(tx, []uuid.UUID{member.ID})
	if err != nil {
		return nil, err
	}
	feedRange := orgtime.Interval{Start: tx.Now.AddDate(0, 0, -pastDayCount), End: tx.Now.AddDate(0, 0, futureDayCount)}
	shifts, err := loadShiftEntries(tx, member, feedRange, languages[member.ID])
	if err != nil {
		return nil, err
	}
	timeOff, err := loadTimeOffEntries(tx, member, feedRange, languages[member.ID])
	if err != nil {
		return nil, err
	}
	events, err := loadEventEntries(tx, member, feedRange)
	return slices.Concat(shifts, timeOff, events), err
}

func loadShiftEntries(tx *database.Tx, member model.Member, feedRange orgtime.Interval, language api.Language) ([]entry, error) {
	shifts, err := database.FindAll[model.Shift](schedule.QueryPublishedShifts(tx, feedRange).Where("assignee_id = ?", member.ID).Order("start_at"))
	if err != nil {
		return nil, err
	}
	labels, err := schedule.LoadShiftLabels(tx, shifts...)
	if err != nil {
		return nil, err
	}
	return lo.MapErr(shifts, func(shift model.Shift, _ int) (entry, error) {
		names := labels.BuildParams(shift)
		summary, err := localization.Translate(language, "calendar.shift", map[string]any{"UnitName": names.UnitName, "PositionName": names.PositionName})
		return entry{uid: "shift-" + shift.ID.String(), interval: shift.Interval(), summary: summary, location: names.UnitName, description: shift.Notes}, err
	})
}

func loadEventEntries(tx *database.Tx, member model.Member, feedRange orgtime.Interval) ([]entry, error) {
	events, err := database.FindAll[model.Event](event.QueryMemberEvents(tx, member, feedRange).Order("start_at, id"))
	return lo.Map(events, func(row model.Event, _ int) entry {
		interval := orgtime.Interval{Start: row.StartAt, End: row.EndAt}
		return entry{uid: "event-" + row.ID.String(), interval: interval, summary: row.Title, location: row.Location, description: row.Notes}
	}), err
}

// loadTimeOffEntries leaves out the PTO type and the note, because members share calendars with other people.
func loadTimeOffEntries(tx *database.Tx, member model.Member, feedRange orgtime.Interval, language api.Language) ([]entry, error) {
	// Whole requests are loaded, so that an entry keeps its first date, and with it its UID, as the range moves.
	requestIDs := schedule.QueryApprovedTimeOffDays(tx, feedRange).Model(&model.TimeOffDay{}).Select("request_id").Where("member_id = ?", member.ID)
	days, err := database.FindAll[model.TimeOffDay](tx.Query().Where("NOT is_excluded AND request_id IN (?)", requestIDs).Order("request_id, date, part_index"))
	if err != nil {
		return nil, err
	}
	summary, err := localization.Translate(language, "calendar.time_off", nil)
	return buildTimeOffEntries(days, summary), err
}

// buildTimeOffEntries joins the consecutive full days of a request into one entry. days is sorted by request and date.
func buildTimeOffEntries(days []model.TimeOffDay, summary string) []entry {
	var entries []entry
	for index, day := range days {
		uid := fmt.Sprintf("time-off-%s-%s-%d", day.RequestID, day.Date, day.PartIndex)
		wholeDate := orgtime.Interval{Start: day.Date.UTCMidnight(), End: day.Date.AddDays(1).UTCMidnight()}
		switch {
		case day.PartialStartAt != nil:
			entries = append(entries, entry{uid: uid, summary: summary, interval: orgtime.Interval{Start: *day.PartialStartAt, End: *day.PartialEndAt}})
		case index > 0 && followsFullDay(day, days[index-1]):
			entries[len(entries)-1].interval.End = wholeDate.End
		default:
			entries = append(entries, entry{uid: uid, summary: summary, interval: wholeDate, isAllDay: true})
		}
	}
	return entries
}

func followsFullDay(day, previous model.TimeOffDay) bool {
	return previous.PartialStartAt == nil && previous.RequestID == day.RequestID && previous.Date.AddDays(1) == day.Date
}
