package demo

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
)

func (l *loader) loadOrganization() {
	l.clock.RunFrom(l.getInstant(firstDayOffset-7, "09:00"))
	lo.Must(l.Auth.CreateOrganization(l.ctx, organizationCode, buildEmail(adminName)))
	admin := l.getActor(adminName)
	lo.Must(l.Organization.UpdateOrganization(l.ctx, admin, api.OrganizationPatch{
		Name:           new("Pine Harbor Fire Rescue"),
		TimeZone:       new(location.String()),
		PayPeriodStart: new(l.today.AddDays(-int(l.today.Weekday()) - 7)),
		IsPublicAgency: new(true),
		SwapCreditRule: new(api.CreditRuleFirstScheduled),
	}))

	l.unitIDs = lo.SliceToMap([]string{"Station 1", "Station 2", "Station 3", "Dispatch"}, func(name string) (string, uuid.UUID) {
		return name, lo.Must(l.Organization.CreateUnit(l.ctx, admin, api.UnitInput{Name: name})).ID
	})
	l.positionIDs = lo.SliceToMap([]string{"Captain", "Engineer", "Paramedic", "Firefighter", "Dispatcher"}, func(name string) (string, uuid.UUID) {
		return name, lo.Must(l.Organization.CreatePosition(l.ctx, admin, api.PositionInput{Name: name})).ID
	})
	l.ptoTypeIDs = lo.SliceToMap([]string{"Vacation", "Sick", "Comp time"}, func(name string) (string, uuid.UUID) {
		return name, lo.Must(l.Organization.CreatePtoType(l.ctx, admin, api.PtoTypeInput{Name: name, Unit: api.PtoUnitHours})).ID
	})
}

func (l *loader) loadMembers() {
	l.clock.RunFrom(l.getInstant(firstDayOffset-7, "10:00"))
	admin := l.getActor(adminName)
	l.memberIDs = map[string]uuid.UUID{adminName: admin.ID}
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
