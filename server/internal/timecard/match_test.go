package timecard_test

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/internal/model"
	"turnout/server/internal/timecard"
	"turnout/server/test/testserver"
)

const grace = 10 * time.Minute

var dayShift = buildShift("02-01 09:00", "02-01 17:00")

func buildShift(start, end string) timecard.Shift {
	return timecard.Shift{ID: uuid.New(), StartAt: testserver.ParseTime(start), EndAt: testserver.ParseTime(end)}
}

// matchPunches pairs alternating punches at punchTimes and matches them to shifts.
func matchPunches(now string, punchTimes []string, shifts ...timecard.Shift) []timecard.Pair {
	pairs := timecard.PairPunches(lo.Map(punchTimes, func(punchTime string, index int) model.Punch {
		return model.Punch{Kind: lo.Ternary(index%2 == 0, api.PunchKindIn, api.PunchKindOut), DeviceTime: testserver.ParseTime(punchTime)}
	}))
	timecard.MatchPairs(pairs, timecard.BuildBlocks(shifts), grace, testserver.ParseTime(now))
	return pairs
}

// describeExceptions returns "<kind>: <exception>" for each exception of pairs.
func describeExceptions(pairs []timecard.Pair) []string {
	var descriptions []string
	for _, pair := range pairs {
		for _, punch := range pair.ListPunches() {
			for _, exception := range punch.Exceptions {
				descriptions = append(descriptions, string(punch.Kind)+": "+string(exception))
			}
		}
	}
	return descriptions
}

func sumMinutes(pairs []timecard.Pair) int {
	return lo.SumBy(pairs, func(pair timecard.Pair) int { return pair.Interval().Minutes() })
}

func TestMatchPairs_ComparesInWithShiftStart(t *testing.T) {
	for inTime, expectedExceptions := range map[string][]string{
		"02-01 04:59":    {"in: no shift"},
		"02-01 05:00":    {"in: early"},
		"02-01 08:49":    {"in: early"},
		"02-01 08:50":    nil,
		"02-01 09:10":    nil,
		"02-01 09:10:59": nil,
		"02-01 09:11":    {"in: late"},
		"02-01 17:00":    {"in: no shift"},
	} {
		t.Run(inTime, func(t *testing.T) {
			assert.Equal(t, expectedExceptions, describeExceptions(matchPunches(inTime, []string{inTime}, dayShift)))
		})
	}
}

func TestMatchPairs_ComparesOutWithShiftEnd(t *testing.T) {
	for outTime, expectedExceptions := range map[string][]string{
		"02-01 16:49": {"out: early"},
		"02-01 16:50": nil,
		"02-01 17:10": nil,
		"02-01 17:11": {"out: late"},
	} {
		t.Run(outTime, func(t *testing.T) {
			assert.Equal(t, expectedExceptions, describeExceptions(matchPunches(outTime, []string{"02-01 09:00", outTime}, dayShift)))
		})
	}
}

func TestMatchPairs_RaisesNothingForMealBreak(t *testing.T) {
	pairs := matchPunches("02-01 17:00", []string{"02-01 09:00", "02-01 12:00", "02-01 12:30", "02-01 17:00"}, dayShift)

	assert.Empty(t, describeExceptions(pairs))
	assert.Equal(t, 450, sumMinutes(pairs))
}

func TestMatchPairs_KeepsMinutesOfFlaggedPair(t *testing.T) {
	pairs := matchPunches("02-01 19:00", []string{"02-01 08:00", "02-01 19:00"}, dayShift)

	assert.Equal(t, 660, sumMinutes(pairs))
}

func TestMatchPairs_MatchesShiftThatStartsBeforeOut(t *testing.T) {
	pairs := matchPunches("02-01 17:00", []string{"02-01 02:00", "02-01 17:00"}, dayShift)

	assert.Equal(t, []string{"in: early"}, describeExceptions(pairs))
}

func TestMatchPairs_MatchesShiftThatStartedWhileClockedIn(t *testing.T) {
	pairs := matchPunches("02-01 20:00", []string{"02-01 01:00"}, buildShift("02-01 07:00", "02-02 07:00"))

	assert.Equal(t, []string{"in: early"}, describeExceptions(pairs))
}

func TestMatchPairs_KeepsMissingOutWhenLaterShiftStarts(t *testing.T) {
	pairs := matchPunches("02-01 10:00", []string{"01-30 09:00"}, dayShift)

	assert.Equal(t, []string{"in: no shift", "in: missing out"}, describeExceptions(pairs))
}

func TestMatchPairs_TreatsBackToBackShiftsAsOneBlock(t *testing.T) {
	pairs := matchPunches("02-01 23:00", []string{"02-01 09:00", "02-01 23:00"}, dayShift, buildShift("02-01 17:00", "02-01 23:00"))

	assert.Empty(t, describeExceptions(pairs))
}

func TestGetShift_ReturnsShiftInProgressWithinBlock(t *testing.T) {
	eveningShift := buildShift("02-01 17:00", "02-01 23:00")

	pairs := matchPunches("02-01 18:00", []string{"02-01 18:00"}, dayShift, eveningShift)

	assert.Equal(t, eveningShift.ID, pairs[0].GetShift().ID)
}

func TestMatchPairs_FlagsMissingOut(t *testing.T) {
	fullDayShift, eightHourShift := buildShift("02-08 07:00", "02-09 07:00"), buildShift("02-01 07:00", "02-01 15:00")
	for name, testCase := range map[string]struct {
		inTime, now       string
		expectedIsFlagged bool
	}{
		"not during a 24-hour shift":          {"02-08 06:55", "02-08 23:30", false},
		"not until 2 hours after that shift":  {"02-08 06:55", "02-09 09:00", false},
		"later than 2 hours after that shift": {"02-08 06:55", "02-09 09:01", true},
		"not until 16 hours after the in":     {"02-01 06:58", "02-01 22:58", false},
		"later than 16 hours after the in":    {"02-01 06:58", "02-01 22:59", true},
	} {
		t.Run(name, func(t *testing.T) {
			pairs := matchPunches(testCase.now, []string{testCase.inTime}, eightHourShift, fullDayShift)

			assert.Equal(t, testCase.expectedIsFlagged, slices.Contains(describeExceptions(pairs), "in: missing out"))
		})
	}
}

func TestInterval_CountsElapsedTimeAcrossDaylightSaving(t *testing.T) {
	assert.Equal(t, 1380, sumMinutes(matchPunches("03-14 07:00", []string{"03-13 07:00", "03-14 07:00"})))
	assert.Equal(t, 1500, sumMinutes(matchPunches("11-07 07:00", []string{"11-06 07:00", "11-07 07:00"})))
}
