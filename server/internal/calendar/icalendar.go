package calendar

import (
	"strings"
	"time"
	"unicode"

	ics "github.com/arran4/golang-ical"

	"turnout/server/internal/orgtime"
)

// refreshInterval is the fetch interval that the feed suggests, as an RFC 5545 duration.
const refreshInterval = "PT1H"

// entry is one VEVENT.
type entry struct {
	uid string
	// interval is between UTC midnights when isAllDay is true.
	interval    orgtime.Interval
	isAllDay    bool
	summary     string
	location    string
	description string
}

func serializeCalendar(name string, entries []entry, now time.Time) string {
	document := ics.NewCalendarFor("Turnout")
	document.SetMethod(ics.MethodPublish)
	document.SetName(removeControlCharacters(name))
	document.SetRefreshInterval(refreshInterval)
	document.SetXPublishedTTL(refreshInterval)
	for _, entry := range entries {
		document.AddVEvent(entry.toComponent(now))
	}
	return document.Serialize(ics.WithNewLineWindows)
}

func (e entry) toComponent(now time.Time) *ics.VEvent {
	component := ics.NewEvent(e.uid + "@turnout")
	component.SetDtStampTime(now)
	if e.isAllDay {
		component.SetAllDayStartAt(e.interval.Start)
		component.SetAllDayEndAt(e.interval.End)
	} else {
		component.SetStartAt(e.interval.Start)
		component.SetEndAt(e.interval.End)
	}
	component.SetSummary(removeControlCharacters(e.summary))
	if e.location != "" {
		component.SetLocation(removeControlCharacters(e.location))
	}
	if e.description != "" {
		component.SetDescription(removeControlCharacters(e.description))
	}
	return component
}

// removeControlCharacters drops what RFC 5545 forbids in text. The library escapes LF, but a CR would start a new property.
func removeControlCharacters(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsControl(character) && character != '\n' && character != '\t' {
			return -1
		}
		return character
	}, text)
}
