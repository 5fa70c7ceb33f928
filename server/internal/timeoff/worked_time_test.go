package timeoff

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"turnout/server/internal/apperror"
	"turnout/server/internal/orgtime"
)

func TestRequireNotWorked_RefusesOnlyOverlapBeyondGracePeriod(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		terms     requestTerms
		isRefused bool
	}{
		"full day of the worked shift":      {buildTerms("01-11", 12, ""), true},
		"hours from the start of the shift": {buildTerms("01-11", 4, ""), true},
		"11 minutes before the clock-out":   {buildTerms("01-11", 4, "02:59"), true},
		"10 minutes before the clock-out":   {buildTerms("01-11", 4, "03:00"), false},
		"full day on which the shift ends":  {buildTerms("01-12", 12, ""), false},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			s := buildSchedule(buildShift("01-11 19:00", "01-12 07:00"))
			s.workedIntervals = []orgtime.Interval{parseInterval("01-11 19:00", "01-12 03:10")}

			err := s.requireNotWorked(s.planRequest(testCase.terms).days)

			assert.Equal(t, testCase.isRefused, apperror.HasCode(err, "time_off_already_worked"), "err=%v", err)
		})
	}
}
