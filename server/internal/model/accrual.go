package model

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"turnout/server/internal/orgtime"
)

// AccrualPolicy adds to a balance of one PTO type at the end of each pay period.
type AccrualPolicy struct {
	ID             uuid.UUID
	OrganizationID uuid.UUID
	PtoTypeID      uuid.UUID
	Name           string
	// Tiers is sorted by MinYears.
	Tiers []AccrualTier `gorm:"serializer:json"`
	Cap   *decimal.Decimal
}

// AccrualTier is the amount per pay period from MinYears of service on.
type AccrualTier struct {
	MinYears int             `json:"minYears"`
	Amount   decimal.Decimal `json:"amount"`
}

// AccrualAssignment is a member's policy for one PTO type.
type AccrualAssignment struct {
	MemberID       uuid.UUID `gorm:"primaryKey"`
	PtoTypeID      uuid.UUID `gorm:"primaryKey"`
	OrganizationID uuid.UUID
	// PolicyID is nil after the member leaves the policy. The row stays, so that no date accrues twice.
	PolicyID *uuid.UUID
	// AccruesFrom is the first date that has not been posted.
	AccruesFrom orgtime.Date
}

// CountServiceYears returns the completed years from hireDate to date: 0 when hireDate is nil,
// and a negative number before it.
func CountServiceYears(hireDate *orgtime.Date, date orgtime.Date) int {
	if hireDate == nil {
		return 0
	}
	start, end := hireDate.UTCMidnight(), date.UTCMidnight()
	years := end.Year() - start.Year()
	if start.AddDate(years, 0, 0).After(end) {
		return years - 1
	}
	return years
}

// FindTierAmount returns the amount per pay period for serviceYears, which is zero below the first tier.
func (p AccrualPolicy) FindTierAmount(serviceYears int) decimal.Decimal {
	tier, _, _ := lo.FindLastIndexOf(p.Tiers, func(tier AccrualTier) bool { return tier.MinYears <= serviceYears })
	return tier.Amount
}

// CalculateAccrual returns what the dates of payPeriod from accruesFrom on add to available.
// accruesFrom is inside the period, and the amount prorated, only after the pay period setting has changed.
func (p AccrualPolicy) CalculateAccrual(member Member, payPeriod orgtime.Period, accruesFrom orgtime.Date, available decimal.Decimal) decimal.Decimal {
	unpostedPeriod := orgtime.Period{StartDate: accruesFrom, EndDate: payPeriod.EndDate}
	amount := p.FindTierAmount(CountServiceYears(member.HireDate, payPeriod.EndDate)).
		Mul(decimal.NewFromInt(int64(unpostedPeriod.DayCount()))).
		DivRound(decimal.NewFromInt(int64(payPeriod.DayCount())), PtoDecimalPlaces)
	if p.Cap == nil {
		return amount
	}
	return decimal.Max(decimal.Zero, decimal.Min(amount, p.Cap.Sub(available)))
}

// GetAPICap returns Cap as the API sends it.
func (p AccrualPolicy) GetAPICap() *float64 {
	if p.Cap == nil {
		return nil
	}
	return new(p.Cap.InexactFloat64())
}
