package organization

import (
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

// nameOrder sorts by the text before the first digit and then by that number, so "Station 2" precedes "Station 10".
const nameOrder = `substring(fold_name(name) FROM '^[^0-9]*'), substring(name FROM '[0-9]+')::numeric NULLS FIRST, name`

func loadOrganization(tx *database.Tx, organization model.Organization) (api.Organization, error) {
	units, err := database.FindAll[model.Unit](tx.Query().Order(nameOrder))
	if err != nil {
		return api.Organization{}, err
	}
	positions, err := database.FindAll[model.Position](tx.Query().Order(nameOrder))
	if err != nil {
		return api.Organization{}, err
	}
	ptoTypes, err := database.FindAll[model.PtoType](tx.Query().Order(nameOrder))
	if err != nil {
		return api.Organization{}, err
	}
	return api.Organization{
		ID:       organization.ID,
		Code:     organization.Code,
		Name:     organization.Name,
		TimeZone: organization.TimeZone,
		AllowedNotifyCategories: lo.Map(organization.AllowedNotifyCategories,
			func(category string, _ int) api.NotificationCategory { return api.NotificationCategory(category) }),
		RequireLocationForClock: organization.RequireLocationForClock,
		Geofence:                organization.Geofence,
		ClockGraceMin:           organization.ClockGraceMin,
		PayPeriodStart:          organization.PayPeriodStart,
		PayPeriodDays:           organization.PayPeriodDays,
		ClosedPayCalendars:      lo.Map(organization.ClosedPayCalendars, toAPIClosedPayCalendar),
		IsPublicAgency:          organization.IsPublicAgency,
		SwapCreditRule:          organization.SwapCreditRule,
		CoverCreditRule:         organization.CoverCreditRule,
		RankingPolicy:           organization.RankingPolicy,
		Units:                   lo.Map(units, func(unit model.Unit, _ int) api.Unit { return toAPIUnit(unit) }),
		Positions:               lo.Map(positions, func(position model.Position, _ int) api.Position { return toAPIPosition(position) }),
		PtoTypes:                lo.Map(ptoTypes, func(ptoType model.PtoType, _ int) api.PtoType { return toAPIPtoType(ptoType) }),
	}, nil
}

func toAPIUnit(unit model.Unit) api.Unit {
	return api.Unit{ID: unit.ID, OrgID: unit.OrganizationID, Name: unit.Name, Geofence: unit.Geofence, Archived: unit.Archived}
}

func toAPIPosition(position model.Position) api.Position {
	return api.Position{
		ID:                 position.ID,
		OrgID:              position.OrganizationID,
		Name:               position.Name,
		MinRestHours:       position.MinRestHours,
		MaxContinuousHours: position.MaxContinuousHours,
		Archived:           position.Archived,
	}
}

func toAPIPtoType(ptoType model.PtoType) api.PtoType {
	return api.PtoType{ID: ptoType.ID, OrgID: ptoType.OrganizationID, Name: ptoType.Name, Unit: ptoType.Unit, Archived: ptoType.Archived}
}

func toAPIClosedPayCalendar(calendar model.ClosedPayCalendar, _ int) api.ClosedPayCalendar {
	return api.ClosedPayCalendar{PayPeriodStart: calendar.AnchorDate, PayPeriodDays: calendar.DayCount, EndDate: calendar.EndDate}
}
