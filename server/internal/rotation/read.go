package rotation

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/organization"
	"turnout/server/internal/orgtime"
)

// membershipGroup stands for the memberships of a crew that have the same dates.
type membershipGroup struct {
	model.CrewMembership
	MemberCount int
}

// ListRotations returns the rotations by name, archived ones last.
func (s *Service) ListRotations(ctx context.Context, actor authorization.Actor) (api.RotationList, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.RotationList{}, err
	}
	tx := s.store.Read(ctx, actor.Scope())
	rotations, err := database.FindAll[model.Rotation](tx.Query().Order("archived, fold_name(name), id"))
	if err != nil {
		return api.RotationList{}, err
	}
	items, err := loadAPIRotations(tx, rotations)
	return api.RotationList{Items: items}, err
}

// GetRotation returns one rotation.
func (s *Service) GetRotation(ctx context.Context, actor authorization.Actor, id uuid.UUID) (api.Rotation, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.Rotation{}, err
	}
	tx := s.store.Read(ctx, actor.Scope())
	rotation, err := database.GetByID[model.Rotation](tx, id)
	if err != nil {
		return api.Rotation{}, err
	}
	return loadAPIRotation(tx, rotation)
}

// getUsableRotation fails with 409 for an archived rotation.
func getUsableRotation(tx *database.Tx, id uuid.UUID) (model.Rotation, error) {
	rotation, err := database.GetByID[model.Rotation](tx, id)
	if rotation.Archived {
		return rotation, organization.NewArchivedError(id, rotation.Name)
	}
	return rotation, err
}

func loadAPIRotation(tx *database.Tx, rotation model.Rotation) (api.Rotation, error) {
	items, err := loadAPIRotations(tx, []model.Rotation{rotation})
	return lo.FirstOrEmpty(items), err
}

func loadAPIRotations(tx *database.Tx, rotations []model.Rotation) ([]api.Rotation, error) {
	rotationIDs := model.IDList(lo.Map(rotations, func(rotation model.Rotation, _ int) uuid.UUID { return rotation.ID }))
	const groupColumns = "rotation_id, crew_id, start_date, end_date, generated_periods"
	groups, err := database.FindAll[membershipGroup](queryMembershipsFrom(tx, tx.Today()).
		Select(groupColumns+", count(*) AS member_count").Where("rotation_id = ANY(?)", rotationIDs).Group(groupColumns))
	if err != nil {
		return nil, err
	}
	latestGenerations, err := database.FindAll[model.Generation](tx.Query().
		Select("DISTINCT ON (rotation_id) *").Where("rotation_id = ANY(?)", rotationIDs).Order("rotation_id, created_at DESC, id DESC"))

	groupsByRotation := lo.GroupBy(groups, func(group membershipGroup) uuid.UUID { return group.RotationID })
	generationsByRotation := lo.KeyBy(latestGenerations, func(generation model.Generation) uuid.UUID { return generation.RotationID })
	return lo.Map(rotations, func(rotation model.Rotation, _ int) api.Rotation {
		item := toAPIRotation(rotation, groupsByRotation[rotation.ID])
		if generation, found := generationsByRotation[rotation.ID]; found && !generation.IsComplete && !rotation.Archived {
			item.UnfinishedGeneration = new(toAPIGeneration(generation))
		}
		return item
	}), err
}

func toAPIRotation(rotation model.Rotation, groups []membershipGroup) api.Rotation {
	var publishedThroughDate orgtime.Date
	for _, group := range groups {
		publishedThroughDate = max(publishedThroughDate, getLastGeneratedDate(group.CrewMembership))
	}
	item := api.Rotation{
		ID:                   rotation.ID,
		Name:                 rotation.Name,
		Cycle:                rotation.Cycle,
		Archived:             rotation.Archived,
		HoursPerWeek:         calculateHoursPerWeek(rotation.Cycle, rotation.Cycle.Crews...),
		MemberCountsByCrew:   map[string]int{},
		PublishedThroughDate: lo.EmptyableToPtr(publishedThroughDate),
	}
	for _, group := range groups {
		if group.EndDate == nil {
			item.MemberCount += group.MemberCount
			item.MemberCountsByCrew[group.CrewID.String()] += group.MemberCount
		}
		lastDueDate := min(publishedThroughDate, lo.FromPtrOr(group.EndDate, publishedThroughDate))
		if group.StartDate <= lastDueDate && getLastGeneratedDate(group.CrewMembership) < lastDueDate {
			item.UnpublishedMemberCount += group.MemberCount
		}
	}
	return item
}
