package notification

import (
	"time"

	"turnout/server/internal/api"
	"turnout/server/internal/localization"
	"turnout/server/internal/model"
)

type renderedText struct{ title, body string }

func renderText(kind string, params model.NotificationParams, language api.Language, location *time.Location) (renderedText, error) {
	data := map[string]any{
		"MemberName":   params.MemberName,
		"UnitName":     params.UnitName,
		"PositionName": params.PositionName,
		"Title":        params.Title,
		"Start":        localization.FormatInstant(language, params.Start, location),
		"StartDate":    localization.FormatDate(language, params.StartDate),
		"EndDate":      localization.FormatDate(language, params.EndDate),
	}
	title, err := localization.Translate(language, "notification."+kind+".title", data)
	if err != nil {
		return renderedText{}, err
	}
	data["Count"] = params.Count
	body, err := localization.Translate(language, "notification."+kind+".body", data)
	return renderedText{title: title, body: body}, err
}
