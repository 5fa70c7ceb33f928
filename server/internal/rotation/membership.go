package rotation

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"turnout/server/internal/api"
	"turnout/server/internal/audit"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
)

type namedMembership struct {
	model.CrewMembership
	DisplayName string
	SortName    string
}

var membershipOrder = database.PageOrder[namedMembership, string]{
	Column: "sort_name",
	GetKey: func(row namedMembership) (string, uuid.UUID) { return row.SortName, row.ID },
}

// ListCrewMemberships returns a page of the rotation's current and future memberships.
func (s *Service) ListCrewMemberships(ctx context.Context, actor authorization.Actor, rotationID uuid.UUID, params api.ListCrewMembershipsParams) (api.CrewMembershipList, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.CrewMembershipList{}, err
	}
	tx := s.store.Read(ctx, actor.Scope())
	rotation, err := database.GetByID[model.Rotation](tx, rotationID)
	if err != nil {
		return api.CrewMembershipList{}, err
	}
	query := queryMembershipsFrom(tx, tx.Today()).Where("rotation_id = ?", rotationID).
		Select("crew_memberships.*, display_name, sort_name").
		Joins("JOIN (SELECT id AS member_id, display_name, sort_name FROM members) AS names USING (member_id)")
	if params.CrewID != nil {
		if _, err := getCrew(rotation.Cycle, *params.CrewID); err != nil {
			return api.CrewMembershipList{}, err
		}
		query = query.Where("crew_id = ?", params.CrewID)
	}
	rows, nextCursor, err := membershipOrder.FindPage(query, params.Cursor, params.Limit)
	items := lo.Map(rows, func(row namedMembership, _ int) api.CrewMembership {
		return toAPIMembership(row.CrewMembership, row.DisplayName)
	})
	return api.CrewMembershipList{Items: items, NextCursor: nextCursor}, err
}

// ListCrewCandidates returns a page of the active members who are on no crew from params.StartDate.
func (s *Service) ListCrewCandidates(ctx context.Context, actor authorization.Actor, params api.ListCrewCandidatesParams) (api.CrewCandidateList, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.CrewCandidateList{}, err
	}
	tx := s.store.Read(ctx, actor.Scope())
	// NOT IN reads the memberships once, not once for each member.
	memberships := queryMembershipsFrom(tx, params.StartDate).Select("member_id")
	query := tx.Query().Select("id", "display_name", "sort_name", "unit_ids", "position_ids").Where("active AND id NOT IN (?)", memberships)
	members, nextCursor, err := database.MemberNameOrder.FindPage(query, params.Cursor, params.Limit)
	items := lo.Map(members, func(member model.Member, _ int) api.CrewCandidate {
		return api.CrewCandidate{ID: member.ID, DisplayName: member.DisplayName, UnitIDs: member.UnitIDs, PositionIDs: member.PositionIDs}
	})
	return api.CrewCandidateList{Items: items, NextCursor: nextCursor}, err
}

// EndMemberships takes members off their crews from today and leaves their shifts to the caller.
// The transaction must hold the organization lock.
func EndMemberships(tx *database.Tx, memberIDs model.IDList) error {
	memberships, err := database.FindAll[model.CrewMembership](queryMembershipsFrom(tx, tx.Today()).Where("member_id = ANY(?)", memberIDs))
	if err != nil || len(memberships) == 0 {
		return err
	}
	tx.PublishToOrganization(api.LiveTopicOrganizationShifts)
	return database.Upsert(tx, lo.Map(memberships, func(membership model.CrewMembership, _ int) model.CrewMembership {
		return endMembership(membership, tx.Today().AddDays(-1))
	})...)
}

// queryMembershipsFrom starts a query for the memberships that contain date or a later one.
func queryMembershipsFrom(tx *database.Tx, date orgtime.Date) *gorm.DB {
	return tx.Query().Model(&model.CrewMembership{}).Where("end_date IS NULL OR end_date >= greatest(start_date, ?)", date)
}

func toAPIMembership(membership model.CrewMembership, memberName string) api.CrewMembership {
	return api.CrewMembership{
		ID:         membership.ID,
		RotationID: membership.RotationID,
		CrewID:     membership.CrewID,
		MemberID:   membership.MemberID,
		MemberName: memberName,
		UnitID:     membership.UnitID,
		PositionID: membership.PositionID,
		StartDate:  membership.StartDate,
		EndDate:    membership.EndDate,
	}
}

func toMembershipAuditValues(rotation model.Rotation, membership model.CrewMembership) audit.Values {
	crew, _ := findCrew(rotation.Cycle, membership.CrewID)
	return audit.Values{
		"name":       rotation.Name,
		"crewName":   crew.Name,
		"unitId":     membership.UnitID,
		"positionId": membership.PositionID,
		"startDate":  membership.StartDate,
		"endDate":    membership.EndDate,
	}
}
