package model_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
)

func TestCalculateAccrual(t *testing.T) {
	t.Parallel()
	payPeriod := orgtime.Period{StartDate: "2027-01-03", EndDate: "2027-01-16"}
	policy := model.AccrualPolicy{
		Tiers: []model.AccrualTier{{MinYears: 0, Amount: model.NewPtoAmount(3.077)}, {MinYears: 5, Amount: model.NewPtoAmount(6)}},
		Cap:   new(model.NewPtoAmount(100)),
	}
	testCases := map[string]struct {
		hireDate       orgtime.Date
		available      float64
		expectedAmount string
	}{
		"no hireDate":                        {"", 0, "3.077"},
		"hired after the period":             {"2027-01-17", 0, "0"},
		"fifth anniversary after the period": {"2022-01-17", 0, "3.077"},
		"fifth anniversary on the last date": {"2022-01-16", 0, "6"},
		"near the cap":                       {"2022-01-16", 98.5, "1.5"},
		"above the cap":                      {"2022-01-16", 120, "0"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			member := model.Member{HireDate: lo.EmptyableToPtr(testCase.hireDate)}

			actualAmount := policy.CalculateAccrual(member, payPeriod, payPeriod.StartDate, model.NewPtoAmount(testCase.available))

			assert.Equal(t, testCase.expectedAmount, actualAmount.String())
		})
	}
}
