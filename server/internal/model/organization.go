package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/orgtime"
)

// Organization is one agency and its settings.
type Organization struct {
	ID                      uuid.UUID
	Code                    string
	Name                    string
	TimeZone                string
	AllowedNotifyCategories pq.StringArray `gorm:"type:text[]"`
	RequireLocationForClock bool
	Geofence                *api.Geofence `gorm:"serializer:json"`
	ClockGraceMin           int
	PayPeriodStart          orgtime.Date
	PayPeriodDays           int
	IsPublicAgency          bool
	SwapCreditRule          api.CreditRule
	CoverCreditRule         api.CreditRule
	RankingPolicy           api.RankingPolicy
	CreatedAt               time.Time
	// ClosedPayCalendars is in date order. It has one entry, and one more for each change of the pay period or time zone.
	ClosedPayCalendars []ClosedPayCalendar `gorm:"serializer:json"`
}

// NewOrganization returns an organization with the settings that it has before setup.
func NewOrganization(code string, now time.Time) Organization {
	today := orgtime.DateOf(now, time.UTC)
	return Organization{
		ID:                      NewID(),
		Code:                    code,
		Name:                    code,
		TimeZone:                "UTC",
		AllowedNotifyCategories: pq.StringArray{"open_shift", "swap", "bid", "event", "pto", "message", "reminder"},
		ClockGraceMin:           10,
		PayPeriodStart:          today.AddDays(-int(today.Weekday())),
		PayPeriodDays:           14,
		SwapCreditRule:          api.CreditRuleAssignee,
		CoverCreditRule:         api.CreditRuleAssignee,
		RankingPolicy:           api.RankingPolicySeniority,
		CreatedAt:               now,
	}
}

// Location returns the time zone. TimeZone is validated before it is stored.
func (o Organization) Location() *time.Location { return lo.Must(orgtime.LoadLocation(o.TimeZone)) }

// FindPayPeriod returns the pay period that contains date.
func (o Organization) FindPayPeriod(date orgtime.Date) orgtime.Period {
	return orgtime.FindPeriod(o.PayPeriodStart, o.PayPeriodDays, date)
}

// Unit is a station, ward or other group that shifts belong to.
type Unit struct {
	ID             uuid.UUID
	OrganizationID uuid.UUID
	Name           string
	Geofence       *api.Geofence `gorm:"serializer:json"`
	Archived       bool
}

// Position is a qualification that a shift requires.
type Position struct {
	ID                 uuid.UUID
	OrganizationID     uuid.UUID
	Name               string
	MinRestHours       *int
	MaxContinuousHours *int
	Archived           bool
}

// PtoType is a kind of paid time off.
type PtoType struct {
	ID             uuid.UUID
	OrganizationID uuid.UUID
	Name           string
	Unit           api.PtoUnit
	Archived       bool
}
