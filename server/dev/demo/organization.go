package demo

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/samber/lo"

	"turnout/server/internal/api"
)

func (l *loader) loadOrganization() {
	l.clock.RunFrom(l.getInstant(firstDayOffset-7, "09:00"))
	lo.Must(l.Auth.CreateOrganization(l.ctx, organizationCode, buildEmail(adminName)))
	organization := lo.Must(l.Organization.SetUpOrganization(l.ctx, l.getActor(adminName), api.OrganizationSetup{
		AdminName: adminName,
		Settings: api.OrganizationPatch{
			Name:           new("Pine Harbor Fire Rescue"),
			TimeZone:       new(location.String()),
			PayPeriodStart: new(l.today.AddDays(-int(l.today.Weekday()) - 7)),
			IsPublicAgency: new(true),
			SwapCreditRule: new(api.CreditRuleFirstScheduled),
		},
		Units: []api.UnitInput{{Name: "Station 1"}, {Name: "Station 2"}, {Name: "Station 3"}, {Name: "Dispatch"}},
		Positions: []api.PositionInput{
			{Name: "Captain", MaxContinuousHours: new(48)},
			{Name: "Engineer", MaxContinuousHours: new(48)},
			{Name: "Paramedic", MinRestHours: new(8), MaxContinuousHours: new(36)},
			{Name: "Firefighter", MaxContinuousHours: new(48)},
			{Name: "Dispatcher", MinRestHours: new(8), MaxContinuousHours: new(16)},
		},
		PtoTypes: []api.PtoTypeInput{
			{Name: "Vacation", Unit: api.PtoUnitHours},
			{Name: "Sick", Unit: api.PtoUnitHours},
			{Name: "Comp time", Unit: api.PtoUnitHours},
		},
	}))
	l.unitIDs = lo.SliceToMap(organization.Units, func(unit api.Unit) (string, uuid.UUID) { return unit.Name, unit.ID })
	l.positionIDs = lo.SliceToMap(organization.Positions, func(position api.Position) (string, uuid.UUID) { return position.Name, position.ID })
	l.ptoTypeIDs = lo.SliceToMap(organization.PtoTypes, func(ptoType api.PtoType) (string, uuid.UUID) { return ptoType.Name, ptoType.ID })
}

func (l *loader) loadMembers() {
	l.clock.RunFrom(l.getInstant(firstDayOffset-7, "10:00"))
	admin := l.getActor(adminName)
	l.memberIDs = map[string]uuid.UUID{adminName: admin.ID}
	lo.Must(l.Member.UpdateMember(l.ctx, admin, admin.ID, api.MemberPatch{
		Phone:          nullable.NewNullableWithValue("555-0100"),
		EmployeeNumber: nullable.NewNullableWithValue("00042"),
		HireDate:       nullable.NewNullableWithValue(l.today.AddDays(-8200)),
	}))
	for index, entry := range slices.Concat(stationRoster, dispatchRoster) {
		positionIDs := []uuid.UUID{l.positionIDs[entry.position]}
		if entry.unit != "Dispatch" {
			positionIDs = append(positionIDs, l.positionIDs["Firefighter"])
		}
		serviceDays := 7500 - index*1733%7000
		l.memberIDs[entry.name] = lo.Must(l.Member.CreateMember(l.ctx, admin, api.MemberInput{
			DisplayName:    entry.name,
			Email:          buildEmail(entry.name),
			Role:           new(lo.Ternary(entry.position == "Captain", api.RoleSupervisor, api.RoleWorker)),
			UnitIDs:        &[]uuid.UUID{l.unitIDs[entry.unit]},
			PositionIDs:    &positionIDs,
			Phone:          new(fmt.Sprintf("555-01%02d", index+1)),
			EmployeeNumber: new(fmt.Sprintf("%05d", 101+index*13)),
			HireDate:       new(l.today.AddDays(-serviceDays)),
		})).ID
	}
}
