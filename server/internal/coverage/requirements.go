package coverage

import (
	"context"
	"reflect"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/audit"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/organization"
	"turnout/server/internal/staffing"
)

const maxRequirementCount = 10_000

// ListStaffingRequirements returns the requirements in force.
func (s *Service) ListStaffingRequirements(ctx context.Context, actor authorization.Actor) (api.StaffingRequirementList, error) {
	if err := authorization.RequireApprover(actor); err != nil {
		return api.StaffingRequirementList{}, err
	}
	query := staffing.QueryRequirements(s.store.Read(ctx, actor.Scope())).Order("position_id, start_time, id")
	requirements, err := database.FindAll[model.StaffingRequirement](query)
	items := lo.Map(requirements, func(requirement model.StaffingRequirement, _ int) api.StaffingRequirement {
		return toAPIRequirement(requirement)
	})
	return api.StaffingRequirementList{Items: items}, err
}

// SaveStaffingRequirement creates the requirement with the given id, or replaces it.
func (s *Service) SaveStaffingRequirement(ctx context.Context, actor authorization.Actor, id uuid.UUID, input api.StaffingRequirementInput) (api.StaffingRequirement, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.StaffingRequirement{}, err
	}
	requirement := model.StaffingRequirement{
		ID:             id,
		OrganizationID: actor.OrganizationID,
		UnitID:         input.UnitID,
		PositionID:     input.PositionID,
		Weekdays:       slices.Sorted(slices.Values(input.Weekdays)),
		StartTime:      input.StartTime,
		EndTime:        input.EndTime,
		MinCount:       input.MinCount,
	}
	return database.WriteLocked(ctx, s.store, actor.Scope(), func(tx *database.Tx) (api.StaffingRequirement, error) {
		return toAPIRequirement(requirement), saveRequirement(tx, requirement)
	})
}

func saveRequirement(tx *database.Tx, requirement model.StaffingRequirement) error {
	if err := organization.RequireUsableUnits(tx, requirement.UnitID); err != nil {
		return err
	}
	if err := organization.RequireUsablePositions(tx, requirement.PositionID); err != nil {
		return err
	}
	existing, err := database.FindByID[model.StaffingRequirement](tx, &requirement.ID)
	if err != nil {
		return err
	}
	if existing == nil {
		return insertRequirement(tx, requirement)
	}
	if reflect.DeepEqual(*existing, requirement) {
		return nil
	}
	if err := database.Update(tx, &requirement); err != nil {
		return err
	}
	return recordChange(tx, requirement.ID, "updated", toAuditValues(*existing), toAuditValues(requirement))
}

func insertRequirement(tx *database.Tx, requirement model.StaffingRequirement) error {
	requirementCount, err := database.Count(tx.Query().Model(&model.StaffingRequirement{}))
	if err != nil {
		return err
	}
	if requirementCount >= maxRequirementCount {
		return apperror.Conflict("too_many_requirements", "organization has the maximum of %d staffing requirements", maxRequirementCount)
	}
	if err := database.Insert(tx, requirement); err != nil {
		return err
	}
	return recordChange(tx, requirement.ID, "created", nil, toAuditValues(requirement))
}

// DeleteStaffingRequirement removes a requirement.
func (s *Service) DeleteStaffingRequirement(ctx context.Context, actor authorization.Actor, id uuid.UUID) error {
	if err := authorization.RequireAdmin(actor); err != nil {
		return err
	}
	return database.ExecLocked(ctx, s.store, actor.Scope(), func(tx *database.Tx) error {
		requirement, err := database.GetByID[model.StaffingRequirement](tx, id)
		if err != nil {
			return err
		}
		if err := database.Delete[model.StaffingRequirement](tx.Query().Where("id = ?", id)); err != nil {
			return err
		}
		return recordChange(tx, id, "deleted", toAuditValues(requirement), nil)
	})
}

func recordChange(tx *database.Tx, id uuid.UUID, verb string, oldValues, newValues audit.Values) error {
	tx.PublishToOrganization(api.LiveTopicOrganizationShifts)
	return audit.Record(tx, audit.Entry{RecordType: api.RecordTypeStaffingRequirement, RecordID: id, Verb: verb, OldValues: oldValues, NewValues: newValues})
}

func toAPIRequirement(requirement model.StaffingRequirement) api.StaffingRequirement {
	return api.StaffingRequirement{
		ID:         requirement.ID,
		UnitID:     requirement.UnitID,
		PositionID: requirement.PositionID,
		Weekdays:   requirement.Weekdays,
		StartTime:  requirement.StartTime,
		EndTime:    requirement.EndTime,
		MinCount:   requirement.MinCount,
	}
}

func toAuditValues(requirement model.StaffingRequirement) audit.Values {
	return audit.Values{
		"unitId":     requirement.UnitID,
		"positionId": requirement.PositionID,
		"weekdays":   requirement.Weekdays,
		"startTime":  requirement.StartTime,
		"endTime":    requirement.EndTime,
		"minCount":   requirement.MinCount,
	}
}
