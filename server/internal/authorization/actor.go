// Package authorization decides what a signed-in member may do.
package authorization

import (
	"github.com/google/uuid"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

// Actor is the active member who makes a request, as loaded for that request.
type Actor struct {
	model.Member
	Organization model.Organization
	SessionID    uuid.UUID
}

// Scope returns the database scope of the actor's operations.
func (a Actor) Scope() database.Scope {
	return database.Scope{Organization: a.Organization, ActorID: &a.ID}
}

// IsAdmin reports whether the actor is an admin.
func (a Actor) IsAdmin() bool { return a.Role == api.RoleAdmin }

// IsApprover reports whether the actor is an admin or a supervisor of any unit.
func (a Actor) IsApprover() bool { return a.Role != api.RoleWorker }

// IsUnitApprover reports whether the actor is an admin or a supervisor of one of unitIDs.
func (a Actor) IsUnitApprover(unitIDs ...uuid.UUID) bool { return isUnitApprover(a.Member, unitIDs) }

// CanReadPrivateData reports whether the actor is member or one of member's approvers.
func (a Actor) CanReadPrivateData(member model.Member) bool {
	return a.ID == member.ID || a.IsUnitApprover(member.UnitIDs...)
}

func isUnitApprover(member model.Member, unitIDs []uuid.UUID) bool {
	return member.Role == api.RoleAdmin || (member.Role == api.RoleSupervisor && member.UnitIDs.ContainsAny(unitIDs))
}

// RequireAdmin fails with 403 unless the actor is an admin.
func RequireAdmin(actor Actor) error {
	if !actor.IsAdmin() {
		return apperror.Forbidden("forbidden", "role is %s, expected admin", actor.Role)
	}
	return nil
}

// RequireApprover fails with 403 for a worker.
func RequireApprover(actor Actor) error {
	if !actor.IsApprover() {
		return apperror.Forbidden("forbidden", "role is %s, expected supervisor or admin", actor.Role)
	}
	return nil
}

// RequireUnitApprover fails with 403 unless the actor approves for one of unitIDs.
func RequireUnitApprover(actor Actor, unitIDs ...uuid.UUID) error {
	if !actor.IsUnitApprover(unitIDs...) {
		return apperror.Forbidden("forbidden", "member id=%s is not an approver of the record's units", actor.ID)
	}
	return nil
}

// GetReadableMember resolves the optional memberId parameter of a private read. It returns the actor
// when memberID is nil, and fails with 403 unless the actor is that member or one of their approvers.
func GetReadableMember(tx *database.Tx, actor Actor, memberID *uuid.UUID) (model.Member, error) {
	if memberID == nil || *memberID == actor.ID {
		return actor.Member, nil
	}
	member, err := database.GetByID[model.Member](tx, *memberID)
	if err != nil {
		return model.Member{}, err
	}
	return member, RequireUnitApprover(actor, member.UnitIDs...)
}
