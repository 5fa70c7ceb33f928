package member

import (
	"turnout/server/internal/api"
	"turnout/server/internal/audit"
	"turnout/server/internal/authorization"
	"turnout/server/internal/model"
)

func toAPIMember(actor authorization.Actor, member model.Member) api.Member {
	result := api.Member{
		ID:          member.ID,
		OrgID:       member.OrganizationID,
		DisplayName: member.DisplayName,
		Role:        member.Role,
		UnitIDs:     member.UnitIDs,
		PositionIDs: member.PositionIDs,
		Active:      member.Active,
	}
	if actor.CanReadPrivateData(member) {
		result.AuthSubject, result.Email = &member.Email, &member.Email
		result.Phone, result.EmployeeNumber, result.HireDate = member.Phone, member.EmployeeNumber, member.HireDate
	}
	return result
}

func toAuditValues(member model.Member) audit.Values {
	return audit.Values{
		"email":          member.Email,
		"displayName":    member.DisplayName,
		"role":           member.Role,
		"unitIds":        member.UnitIDs,
		"positionIds":    member.PositionIDs,
		"active":         member.Active,
		"phone":          member.Phone,
		"employeeNumber": member.EmployeeNumber,
		"hireDate":       member.HireDate,
	}
}
