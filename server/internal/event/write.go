package event

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/organization"
	"turnout/server/internal/orgtime"
)

const maxEventDays = 31

// CreateEvent adds an event and tells the members of its units.
func (s *Service) CreateEvent(ctx context.Context, actor authorization.Actor, input api.EventInput) (api.Event, error) {
	return s.writeEvent(ctx, actor, func(tx *database.Tx) (model.Event, error) {
		if existing, err := database.FindByID[model.Event](tx, input.ID); err != nil || existing != nil {
			return lo.FromPtr(existing), err
		}
		event, err := applyPatch(tx,
			model.Event{ID: lo.FromPtrOr(input.ID, model.NewID()), OrganizationID: tx.Organization.ID},
			api.EventPatch{Title: &input.Title, Start: &input.Start, End: &input.End, UnitIDs: input.UnitIDs, Location: input.Location, Notes: input.Notes})
		if err != nil {
			return event, err
		}
		if err := database.Insert(tx, event); err != nil {
			return event, err
		}
		return event, recordChange(tx, "created", nil, event)
	})
}

// UpdateEvent edits an event. A patch that changes nothing notifies nobody.
func (s *Service) UpdateEvent(ctx context.Context, actor authorization.Actor, id uuid.UUID, patch api.EventPatch) (api.Event, error) {
	return s.writeEvent(ctx, actor, func(tx *database.Tx) (model.Event, error) {
		before, err := getEditableEvent(tx, actor, id)
		if err != nil {
			return before, err
		}
		after, err := applyPatch(tx, before, patch)
		if err != nil || hasSameFields(before, after) {
			return before, err
		}
		return after, saveChange(tx, "updated", before, after)
	})
}

// CancelEvent takes an event off all schedules. It stays readable, so that its notifications still open it.
func (s *Service) CancelEvent(ctx context.Context, actor authorization.Actor, id uuid.UUID) (api.Event, error) {
	return s.writeEvent(ctx, actor, func(tx *database.Tx) (model.Event, error) {
		before, err := getEditableEvent(tx, actor, id)
		if err != nil {
			return before, err
		}
		after := before
		after.IsCancelled = true
		return after, saveChange(tx, "cancelled", before, after)
	})
}

func (s *Service) writeEvent(ctx context.Context, actor authorization.Actor, operation func(*database.Tx) (model.Event, error)) (api.Event, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.Event{}, err
	}
	event, err := database.WriteLocked(ctx, s.store, actor.Scope(), operation)
	return toAPIEvent(actor, event), err
}

func requireEditable(actor authorization.Actor, event model.Event) error {
	if event.IsCancelled {
		return apperror.Conflict("event_cancelled", "event id=%s is cancelled", event.ID)
	}
	return authorization.RequireAdmin(actor)
}

func getEditableEvent(tx *database.Tx, actor authorization.Actor, id uuid.UUID) (model.Event, error) {
	event, err := database.GetByID[model.Event](tx, id)
	if err != nil {
		return event, err
	}
	return event, requireEditable(actor, event)
}

// applyPatch returns the validated result of patch. An event may keep a unit that was archived after it was added.
func applyPatch(tx *database.Tx, event model.Event, patch api.EventPatch) (model.Event, error) {
	start, end := lo.FromPtrOr(patch.Start, event.StartAt), lo.FromPtrOr(patch.End, event.EndAt)
	interval, err := orgtime.NewQueryRange(start.Truncate(time.Second), end.Truncate(time.Second), maxEventDays)
	if err != nil {
		return event, err
	}
	addedUnitIDs := lo.Without(lo.FromPtr(patch.UnitIDs), event.UnitIDs...)

	event.StartAt, event.EndAt = interval.Start, interval.End
	event.UnitIDs = lo.Uniq(lo.FromPtrOr[[]uuid.UUID](patch.UnitIDs, event.UnitIDs))
	event.Title = strings.TrimSpace(lo.FromPtrOr(patch.Title, event.Title))
	event.Location = strings.TrimSpace(lo.FromPtrOr(patch.Location, event.Location))
	event.Notes = strings.TrimSpace(lo.FromPtrOr(patch.Notes, event.Notes))
	return event, organization.RequireUsableUnits(tx, addedUnitIDs...)
}

func hasSameFields(a, b model.Event) bool {
	return a.Title == b.Title && a.Location == b.Location && a.Notes == b.Notes &&
		a.StartAt.Equal(b.StartAt) && a.EndAt.Equal(b.EndAt) && lo.ElementsMatch(a.UnitIDs, b.UnitIDs)
}

func saveChange(tx *database.Tx, verb string, before, after model.Event) error {
	if err := database.Update(tx, &after); err != nil {
		return err
	}
	return recordChange(tx, verb, &before, after)
}
