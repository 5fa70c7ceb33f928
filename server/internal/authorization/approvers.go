package authorization

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

// Approvers are an organization's active admins and supervisors.
type Approvers struct {
	members []model.Member
}

// LoadApprovers loads the organization's approvers with one query.
func LoadApprovers(tx *database.Tx) (Approvers, error) {
	query := tx.Query().Select("id", "role", "unit_ids").Where("active AND role <> ?", api.RoleWorker)
	members, err := database.FindAll[model.Member](query)
	return Approvers{members: members}, err
}

// ListIDs returns the admins and the supervisors of unitIDs.
func (a Approvers) ListIDs(unitIDs ...uuid.UUID) []uuid.UUID {
	return lo.FilterMap(a.members, func(member model.Member, _ int) (uuid.UUID, bool) {
		return member.ID, isUnitApprover(member, unitIDs)
	})
}

// ListAllIDs returns every approver.
func (a Approvers) ListAllIDs() []uuid.UUID { return model.ListMemberIDs(a.members) }

// ListDeciderIDs returns who may decide a request of unitIDs: its approvers who are not among partyIDs,
// or the admins when every approver is a party.
func (a Approvers) ListDeciderIDs(unitIDs, partyIDs []uuid.UUID) []uuid.UUID {
	if impartialIDs := lo.Without(a.ListIDs(unitIDs...), partyIDs...); len(impartialIDs) > 0 {
		return impartialIDs
	}
	return a.ListIDs()
}

// AuthorizeDecision fails with 403 unless the actor is one of ListDeciderIDs.
// isSelfDecision is true when the actor is also a party, which the audit entry must record.
func (a Approvers) AuthorizeDecision(actor Actor, unitIDs, partyIDs []uuid.UUID) (isSelfDecision bool, err error) {
	if err := RequireUnitApprover(actor, unitIDs...); err != nil {
		return false, err
	}
	if !lo.Contains(a.ListDeciderIDs(unitIDs, partyIDs), actor.ID) {
		return false, apperror.Forbidden("self_decision", "member id=%s is a party and another approver can decide", actor.ID)
	}
	return lo.Contains(partyIDs, actor.ID), nil
}
