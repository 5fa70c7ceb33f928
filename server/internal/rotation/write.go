package rotation

import (
	"cmp"
	"context"
	"reflect"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/audit"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/organization"
)

// maxRotationCount bounds GET /rotations, which is not paged.
const maxRotationCount = 200

// CreateRotation stores a rotation without members.
func (s *Service) CreateRotation(ctx context.Context, actor authorization.Actor, input api.RotationInput) (api.Rotation, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.Rotation{}, err
	}
	rotation := model.Rotation{
		ID:             lo.FromPtrOr(input.ID, model.NewID()),
		OrganizationID: actor.OrganizationID,
		Name:           organization.NormalizeName(input.Name),
		Cycle:          normalizeCycle(input.Cycle),
	}
	return database.WriteLocked(ctx, s.store, actor.Scope(), func(tx *database.Tx) (api.Rotation, error) {
		existing, err := database.FindByID[model.Rotation](tx, input.ID)
		if err == nil && existing == nil {
			err = insertRotation(tx, rotation)
		}
		if err != nil {
			return api.Rotation{}, err
		}
		return loadAPIRotation(tx, lo.FromPtrOr(existing, rotation))
	})
}

func insertRotation(tx *database.Tx, rotation model.Rotation) error {
	if err := validateRotation(rotation); err != nil {
		return err
	}
	rotationCount, err := database.Count(tx.Query().Model(&model.Rotation{}))
	if err != nil {
		return err
	}
	if rotationCount >= maxRotationCount {
		return apperror.Conflict("too_many_rotations", "organization has the maximum of %d rotations", maxRotationCount).
			WithParams(apperror.Params{"maxCount": maxRotationCount})
	}
	if err := database.Insert(tx, rotation); err != nil {
		return err
	}
	return recordChanges(tx, audit.Entry{RecordID: rotation.ID, Verb: "created", NewValues: toAuditValues(rotation)})
}

// UpdateRotation edits, archives or restores a rotation. It changes no shift: an edited cycle reaches the
// generated dates only through a generation in mode replace.
func (s *Service) UpdateRotation(ctx context.Context, actor authorization.Actor, id uuid.UUID, patch api.RotationPatch) (api.Rotation, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.Rotation{}, err
	}
	return database.WriteLocked(ctx, s.store, actor.Scope(), func(tx *database.Tx) (api.Rotation, error) {
		before, err := database.GetByID[model.Rotation](tx, id)
		if err != nil {
			return api.Rotation{}, err
		}
		after := before
		after.Name = organization.NormalizeName(lo.FromPtrOr(patch.Name, before.Name))
		after.Cycle = normalizeCycle(lo.FromPtrOr(patch.Cycle, before.Cycle))
		after.Archived = lo.FromPtrOr(patch.Archived, before.Archived)
		if err := updateRotation(tx, before, after); err != nil {
			return api.Rotation{}, err
		}
		return loadAPIRotation(tx, after)
	})
}

func updateRotation(tx *database.Tx, before, after model.Rotation) error {
	if err := validateRotation(after); err != nil || reflect.DeepEqual(before, after) {
		return err
	}
	memberships, err := database.FindAll[model.CrewMembership](queryMembershipsFrom(tx, tx.Today()).Where("rotation_id = ?", before.ID))
	if err != nil {
		return err
	}
	if err := requireCrewsKept(before.Cycle, after.Cycle, memberships); err != nil {
		return err
	}
	if err := database.Update(tx, &after); err != nil {
		return err
	}
	if after.Archived {
		for index, membership := range memberships {
			memberships[index] = endMembership(membership, max(getLastGeneratedDate(membership), tx.Today().AddDays(-1)))
		}
		if err := database.Upsert(tx, memberships...); err != nil {
			return err
		}
	}

	verb := "updated"
	if before.Archived != after.Archived {
		verb = lo.Ternary(after.Archived, "archived", "restored")
	}
	return recordChanges(tx, audit.Entry{RecordID: after.ID, Verb: verb, OldValues: toAuditValues(before), NewValues: toAuditValues(after)})
}

func validateRotation(rotation model.Rotation) error {
	return cmp.Or(organization.ValidateName(rotation.Name), validateCycle(rotation.Cycle))
}

// requireCrewsKept fails with 409 when newCycle lacks the crew of one of memberships.
func requireCrewsKept(oldCycle, newCycle api.RotationCycle, memberships []model.CrewMembership) error {
	for _, membership := range memberships {
		if _, found := findCrew(newCycle, membership.CrewID); !found {
			crew, _ := findCrew(oldCycle, membership.CrewID)
			return apperror.Conflict("crew_has_members", "crew id=%s has members", crew.ID).WithParams(apperror.Params{"name": crew.Name})
		}
	}
	return nil
}

// recordChanges stores entries under the rotations that their RecordID names, and queues the live update.
func recordChanges(tx *database.Tx, entries ...audit.Entry) error {
	for index := range entries {
		entries[index].RecordType = api.RecordTypeRotation
	}
	tx.PublishToOrganization(api.LiveTopicOrganizationShifts)
	return audit.Record(tx, entries...)
}

func toAuditValues(rotation model.Rotation) audit.Values {
	return audit.Values{"name": rotation.Name, "cycle": rotation.Cycle, "archived": rotation.Archived}
}
