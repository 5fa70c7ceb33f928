package member

import (
	"reflect"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/audit"
	"turnout/server/internal/mail"
	"turnout/server/internal/model"
	"turnout/server/internal/organization"
)

// Change is the new state of one member. BuildCreation and BuildUpdate return it in normalized form.
type Change struct {
	// Before is nil for a new member.
	Before *model.Member
	After  model.Member
	// Reason goes into the audit entry.
	Reason string
}

// BuildCreation returns the change that enrolls the person of input.
func BuildCreation(organizationID uuid.UUID, input api.MemberInput) Change {
	return Change{After: normalizeMember(model.Member{
		ID:             lo.FromPtrOr(input.ID, model.NewID()),
		OrganizationID: organizationID,
		Email:          input.Email,
		DisplayName:    input.DisplayName,
		Role:           lo.FromPtrOr(input.Role, api.RoleWorker),
		UnitIDs:        lo.FromPtr(input.UnitIDs),
		PositionIDs:    lo.FromPtr(input.PositionIDs),
		Active:         lo.FromPtrOr(input.Active, true),
		Phone:          input.Phone,
		EmployeeNumber: input.EmployeeNumber,
		HireDate:       input.HireDate,
	})}
}

// BuildUpdate returns the change that applies patch to a stored member.
func BuildUpdate(stored model.Member, patch api.MemberPatch) Change {
	member := stored
	api.PatchField(&member.Email, patch.Email)
	api.PatchField(&member.DisplayName, patch.DisplayName)
	api.PatchField(&member.Role, patch.Role)
	api.PatchField(&member.UnitIDs, (*model.IDList)(patch.UnitIDs))
	api.PatchField(&member.PositionIDs, (*model.IDList)(patch.PositionIDs))
	api.PatchField(&member.Active, patch.Active)
	api.PatchNullableField(&member.Phone, patch.Phone)
	api.PatchNullableField(&member.EmployeeNumber, patch.EmployeeNumber)
	api.PatchNullableField(&member.HireDate, patch.HireDate)
	return Change{Before: &stored, After: normalizeMember(member)}
}

// normalizeMember leaves an invalid email unchanged, for FindProblems to report.
func normalizeMember(member model.Member) model.Member {
	if email, err := mail.NormalizeAddress(member.Email); err == nil {
		member.Email = email
	}
	member.DisplayName = organization.NormalizeName(member.DisplayName)
	member.UnitIDs, member.PositionIDs = lo.Uniq(member.UnitIDs), lo.Uniq(member.PositionIDs)
	member.Phone, member.EmployeeNumber = normalizeOptionalText(member.Phone), normalizeOptionalText(member.EmployeeNumber)
	return member
}

func normalizeOptionalText(text *string) *string {
	return lo.EmptyableToPtr(organization.NormalizeName(lo.FromPtr(text)))
}

// IsNoOp reports whether the change leaves a stored member as it is.
func (c Change) IsNoOp() bool {
	return c.Before != nil && reflect.DeepEqual(normalizeMember(*c.Before), c.After)
}

func (c Change) isDeactivation() bool { return c.Before != nil && c.Before.Active && !c.After.Active }

// revokesAccess reports whether the stored address stops being an active member's.
func (c Change) revokesAccess() bool {
	return c.isDeactivation() || (c.Before != nil && c.Before.Email != c.After.Email)
}

func (c Change) removesAdmin() bool {
	return c.Before != nil && isActiveAdmin(*c.Before) && !isActiveAdmin(c.After)
}

func isActiveAdmin(member model.Member) bool { return member.Active && member.Role == api.RoleAdmin }

func (c Change) toAuditEntry() audit.Entry {
	entry := buildAuditEntry(c.After, "created")
	entry.NewValues, entry.Reason = toAuditValues(c.After), c.Reason
	if c.Before == nil {
		return entry
	}
	entry.Verb, entry.OldValues = "updated", toAuditValues(*c.Before)
	if c.Before.Active != c.After.Active {
		entry.Verb = lo.Ternary(c.After.Active, "reactivated", "deactivated")
	}
	return entry
}

func buildAuditEntry(member model.Member, verb string) audit.Entry {
	return audit.Entry{
		RecordType: api.RecordTypeMember,
		RecordID:   member.ID,
		Verb:       verb,
		MemberIDs:  []uuid.UUID{member.ID},
		NewValues:  audit.Values{"displayName": member.DisplayName},
	}
}
