package event

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/audit"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/notification"
)

// recordChange writes the audit entry, notifications and live update of a change. before is nil for a new event.
func recordChange(tx *database.Tx, verb string, before *model.Event, after model.Event) error {
	entry := audit.Entry{RecordType: api.RecordTypeEvent, RecordID: after.ID, Verb: verb, NewValues: toAuditValues(after)}
	if before != nil {
		entry.OldValues = toAuditValues(*before)
	}
	if err := audit.Record(tx, entry); err != nil {
		return err
	}
	members, err := database.FindAll[model.Member](tx.Query().Select("id", "role", "unit_ids").Where("active"))
	if err != nil {
		return err
	}

	var drafts []notification.Draft
	var viewerIDs []uuid.UUID
	for _, member := range members {
		draft, isAffected := buildDraft(member, before, after)
		if isAffected {
			drafts = append(drafts, draft)
		}
		if isAffected || member.Role == api.RoleAdmin {
			viewerIDs = append(viewerIDs, member.ID)
		}
	}
	tx.PublishToMembers(api.LiveTopicEvents, viewerIDs...)
	return notification.Store(tx, drafts...)
}

// buildDraft returns member's notification about a change, and whether the change affects member's schedule.
func buildDraft(member model.Member, before *model.Event, after model.Event) (notification.Draft, bool) {
	wasIncluded, isIncluded := before != nil && before.IsForMember(member), after.IsForMember(member)
	draft := notification.Draft{
		MemberIDs:  []uuid.UUID{member.ID},
		Category:   api.NotificationCategoryEvent,
		Kind:       lo.Ternary(wasIncluded, "event_changed", "event_created"),
		Params:     model.NotificationParams{Title: after.Title, Start: after.StartAt},
		RecordType: api.RecordTypeEvent,
		RecordID:   &after.ID,
	}
	switch {
	case after.IsCancelled:
		draft.Kind = "event_cancelled"
	case wasIncluded && !isIncluded:
		// The member can no longer read the event, so the notification has its old values and opens the schedule.
		draft.Kind, draft.RecordType, draft.RecordID = "event_removed", api.RecordTypeSchedule, nil
		draft.Params = model.NotificationParams{Title: before.Title, Start: before.StartAt}
	}
	return draft, wasIncluded || isIncluded
}
