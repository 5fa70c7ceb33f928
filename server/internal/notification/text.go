package notification

import (
	"strings"
	"time"

	"turnout/server/internal/localization"
	"turnout/server/internal/model"
)

type renderedText struct{ title, body string }

func renderText(kind string, params model.NotificationParams, preference model.NotificationPreference, location *time.Location) (renderedText, error) {
	language := preference.Language
	start := localization.FormatInstant(language, preference.Uses24HourClock, params.Start, location)
	data := map[string]any{
		"MemberName":   params.MemberName,
		"UnitName":     params.UnitName,
		"PositionName": params.PositionName,
		"Title":        params.Title,
		"Start":        start,
		"StartDate":    localization.FormatDate(language, params.StartDate),
		"EndDate":      localization.FormatDate(language, params.EndDate),
	}
	title, err := localization.Translate(language, "notification."+kind+".title", data)
	if err != nil {
		return renderedText{}, err
	}
	data["Count"] = params.Count
	body, err := localization.Translate(language, "notification."+kind+".body", data)
	// A Spanish weekday is lower case except at the start of a sentence.
	if strings.HasPrefix(body, start) {
		body = strings.ToUpper(body[:1]) + body[1:]
	}
	return renderedText{title: title, body: body}, err
}
