package importer

import (
	"cmp"
	"fmt"
	"slices"
	"time"

	"golang.org/x/text/collate"
	"golang.org/x/text/language"

	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/spreadsheet"
)

// openShiftLabel marks an open shift on paper. Its key is one of openShiftKeys.
const openShiftLabel = "OPEN"

// rosterRow is the text of one exported shift.
type rosterRow struct {
	date                                        orgtime.Date
	start, end, unit, position, employee, notes string
}

func (l lookups) toRosterRow(shift model.Shift, location *time.Location) rosterRow {
	row := rosterRow{
		date:     orgtime.DateOf(shift.StartAt, location),
		start:    string(orgtime.TimeOfDayOf(shift.StartAt, location)),
		end:      formatEnd(shift.Interval(), location),
		unit:     l.units.getName(shift.UnitID),
		position: l.positions.getName(shift.PositionID),
		notes:    shift.Notes,
	}
	if shift.AssigneeID != nil {
		row.employee = l.directory.formatReference(l.directory.membersByID[*shift.AssigneeID])
	}
	return row
}

// formatEnd adds a day offset, as in "07:00 +2", when the two times alone would give another date.
func formatEnd(interval orgtime.Interval, location *time.Location) string {
	startTime, endTime := orgtime.TimeOfDayOf(interval.Start, location), orgtime.TimeOfDayOf(interval.End, location)
	dayOffset := orgtime.DateOf(interval.End, location).DaysSince(orgtime.DateOf(interval.Start, location))
	if (dayOffset == 0 && endTime > startTime) || (dayOffset == 1 && endTime <= startTime) {
		return string(endTime)
	}
	return fmt.Sprintf("%s +%d", endTime, dayOffset)
}

// sortRoster orders rows by date and unit, with "Station 2" before "Station 10".
func sortRoster(rows []rosterRow) {
	collator := collate.New(language.Und, collate.Numeric)
	compareNames := func(a, b string) int {
		if a == b {
			return 0
		}
		return collator.CompareString(a, b)
	}
	slices.SortFunc(rows, func(a, b rosterRow) int {
		if a.date != b.date {
			return cmp.Compare(a.date, b.date)
		}
		return slices.CompareFunc(a.listSortKeys(), b.listSortKeys(), compareNames)
	})
}

func (r rosterRow) listSortKeys() []string {
	return []string{r.unit, r.start, r.position, r.employee, r.end, r.notes}
}

func (r rosterRow) toCells(format spreadsheet.Format) []any {
	if format == spreadsheet.FormatXLSX {
		return []any{r.date.UTCMidnight(), r.start, r.end, r.unit, r.position, cmp.Or(r.employee, openShiftLabel), r.notes}
	}
	return []any{string(r.date), r.start, r.end, r.unit, r.position, r.employee, r.notes}
}
