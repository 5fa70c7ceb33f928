package authorization

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

// Approvers are the active admins, and the active supervisors of the units that they were loaded for.
// Its methods take only those units.
type Approvers struct {
	members []model.Member
}

// LoadApprovers loads the admins and the supervisors of unitIDs with one query.
func LoadApprovers(tx *database.Tx, unitIDs model.IDList) (Approvers, error) {
	members, err := database.FindAll[model.Member](tx.Query().Select("id", "role", "unit_ids").
		Where("active AND (role = 'admin' OR (role = 'supervisor' AND unit_ids && ?))", lo.Uniq(unitIDs)))
	return Approvers{members: members}, err
}

// LoadApproversForDecision loads what AuthorizeDecision needs for the actor, which for a worker is nothing.
func LoadApproversForDecision(tx *database.Tx, actor Actor, unitIDs model.IDList) (Approvers, error) {
	if !actor.IsUnitApprover(unitIDs...) {
		return Approvers{}, nil
	}
	return LoadApprovers(tx, unitIDs)
}

// LoadAllApproverIDs returns every active admin and supervisor.
func LoadAllApproverIDs(tx *database.Tx) (model.IDList, error) {
	members, err := database.FindAll[model.Member](tx.Query().Select("id").Where("active AND role <> ?", api.RoleWorker))
	return model.ListMemberIDs(members), err
}

// ListIDs returns the admins and the supervisors of unitIDs.
func (a Approvers) ListIDs(unitIDs ...uuid.UUID) []uuid.UUID {
	return lo.FilterMap(a.members, func(member model.Member, _ int) (uuid.UUID, bool) {
		return member.ID, isUnitApprover(member, unitIDs)
	})
}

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
