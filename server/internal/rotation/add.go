package rotation

import (
	"context"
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
	"turnout/server/internal/schedule"
)

// AddCrewMembers puts members on crews and returns their memberships. Their shifts come with the next generation.
func (s *Service) AddCrewMembers(ctx context.Context, actor authorization.Actor, rotationID uuid.UUID, input api.CrewMembersInput) (api.CrewMembershipList, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.CrewMembershipList{}, err
	}
	return database.WriteLocked(ctx, s.store, actor.Scope(), func(tx *database.Tx) (api.CrewMembershipList, error) {
		rotation, err := getUsableRotation(tx, rotationID)
		if err != nil {
			return api.CrewMembershipList{}, err
		}
		members, err := database.GetByIDs[model.Member](tx, input.MemberIDs)
		if err != nil {
			return api.CrewMembershipList{}, err
		}
		existing, err := database.FindAll[model.CrewMembership](
			queryMembershipsFrom(tx, input.StartDate).Where("member_id = ANY(?)", model.ListMemberIDs(members)))
		if err != nil {
			return api.CrewMembershipList{}, err
		}
		added, err := buildMemberships(rotation, members, existing, input)
		if err != nil {
			return api.CrewMembershipList{}, err
		}
		if err := validateMemberships(tx, members, added...); err != nil {
			return api.CrewMembershipList{}, err
		}
		added, err = assignCrews(tx, rotation, added, input.CrewIDs)
		if err != nil {
			return api.CrewMembershipList{}, err
		}

		membersByID := model.IndexMembers(members)
		items := lo.Map(slices.Concat(existing, added), func(membership model.CrewMembership, _ int) api.CrewMembership {
			return toAPIMembership(membership, membersByID[membership.MemberID].DisplayName)
		})
		return api.CrewMembershipList{Items: items}, insertMemberships(tx, rotation, added)
	})
}

// buildMemberships returns a membership without a crew for each of members, except those that the same input added before.
func buildMemberships(rotation model.Rotation, members []model.Member, existing []model.CrewMembership, input api.CrewMembersInput) ([]model.CrewMembership, error) {
	existingByMember := lo.KeyBy(existing, func(membership model.CrewMembership) uuid.UUID { return membership.MemberID })
	var memberships []model.CrewMembership
	for _, member := range members {
		if other, found := existingByMember[member.ID]; found {
			if other.RotationID == rotation.ID && other.StartDate == input.StartDate && other.EndDate == nil && slices.Contains(input.CrewIDs, other.CrewID) {
				continue
			}
			return nil, newMemberError("already_on_crew", member, "is on a crew on or after startDate")
		}
		membership := model.CrewMembership{
			ID:             model.NewID(),
			OrganizationID: rotation.OrganizationID,
			RotationID:     rotation.ID,
			MemberID:       member.ID,
			UnitID:         lo.FromPtrOr(input.UnitID, lo.FirstOrEmpty(member.UnitIDs)),
			PositionID:     lo.FromPtrOr(input.PositionID, lo.FirstOrEmpty(member.PositionIDs)),
			StartDate:      input.StartDate,
		}
		if membership.UnitID == uuid.Nil {
			return nil, newMemberError("member_without_unit", member, "has no unit and unitId is absent")
		}
		if membership.PositionID == uuid.Nil {
			return nil, newMemberError("member_without_position", member, "holds no position")
		}
		memberships = append(memberships, membership)
	}
	return memberships, nil
}

// validateMemberships fails when one of members could work no shift of their membership, even on an empty schedule.
func validateMemberships(tx *database.Tx, members []model.Member, memberships ...model.CrewMembership) error {
	if err := requireUsableRecords(tx, memberships...); err != nil {
		return err
	}
	membersByID := model.IndexMembers(members)
	for _, membership := range memberships {
		shift := model.Shift{PositionID: membership.PositionID}
		if conflict := (schedule.Availability{}).FindConflict(membersByID[membership.MemberID], shift); conflict != nil {
			return schedule.NewConflictError(*conflict)
		}
	}
	return nil
}

func newMemberError(code string, member model.Member, problem string) error {
	return apperror.Conflict(code, "member id=%s %s", member.ID, problem).WithParams(apperror.Params{"memberName": member.DisplayName})
}

// assignCrews spreads memberships over crewIDs, counting the members that those crews already have.
func assignCrews(tx *database.Tx, rotation model.Rotation, memberships []model.CrewMembership, crewIDs []uuid.UUID) ([]model.CrewMembership, error) {
	var crews []api.Crew
	for _, crewID := range crewIDs {
		crew, err := getCrew(rotation.Cycle, crewID)
		if err != nil {
			return nil, err
		}
		crews = append(crews, crew)
	}
	existing, err := database.FindAll[model.CrewMembership](
		tx.Query().Select("crew_id", "unit_id", "position_id").Where("rotation_id = ? AND end_date IS NULL", rotation.ID))
	return distributeMemberships(memberships, existing, crews), err
}

func insertMemberships(tx *database.Tx, rotation model.Rotation, memberships []model.CrewMembership) error {
	if err := database.Insert(tx, memberships...); err != nil {
		return err
	}
	return recordChanges(tx, lo.Map(memberships, func(membership model.CrewMembership, _ int) audit.Entry {
		return audit.Entry{
			RecordID:  rotation.ID,
			Verb:      "member_added",
			MemberIDs: []uuid.UUID{membership.MemberID},
			NewValues: toMembershipAuditValues(rotation, membership),
		}
	})...)
}

// requireUsableRecords fails when the unit or position of one of memberships is missing or archived.
func requireUsableRecords(tx *database.Tx, memberships ...model.CrewMembership) error {
	unitIDs, positionIDs := lo.UnzipBy2(memberships, func(membership model.CrewMembership) (uuid.UUID, uuid.UUID) {
		return membership.UnitID, membership.PositionID
	})
	if err := organization.RequireUsableUnits(tx, unitIDs...); err != nil {
		return err
	}
	return organization.RequireUsablePositions(tx, positionIDs...)
}
