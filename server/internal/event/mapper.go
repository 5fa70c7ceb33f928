package event

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/audit"
	"turnout/server/internal/authorization"
	"turnout/server/internal/model"
)

func toAPIEvent(actor authorization.Actor, event model.Event) api.Event {
	allowedActions := []api.EventAction{}
	if requireEditable(actor, event) == nil {
		allowedActions = []api.EventAction{api.EventActionEdit, api.EventActionCancel}
	}
	return api.Event{
		ID:             event.ID,
		OrgID:          event.OrganizationID,
		UnitIDs:        append([]uuid.UUID{}, event.UnitIDs...),
		Title:          event.Title,
		Start:          event.StartAt,
		End:            event.EndAt,
		Location:       event.Location,
		Notes:          event.Notes,
		IsCancelled:    event.IsCancelled,
		AllowedActions: allowedActions,
	}
}

func toAPIEventList(actor authorization.Actor, events []model.Event, nextCursor *string) api.EventList {
	items := lo.Map(events, func(event model.Event, _ int) api.Event { return toAPIEvent(actor, event) })
	return api.EventList{Items: items, NextCursor: nextCursor}
}

func toAuditValues(event model.Event) audit.Values {
	return audit.Values{
		"title":    event.Title,
		"unitIds":  event.UnitIDs,
		"start":    event.StartAt,
		"end":      event.EndAt,
		"location": event.Location,
		"notes":    event.Notes,
	}
}
