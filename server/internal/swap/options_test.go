package swap_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

type colleagueOption struct {
	displayName  string
	conflictCode api.ConflictCode
}

type shiftOption struct {
	shiftID     uuid.UUID
	blockedCode string
}

func (f *fixture) listColleagueOptions(search string) []colleagueOption {
	response := f.requester.Get("/swaps/colleague-options?requesterShiftId=%s&search=%s", f.requesterShift.ID, search)
	return lo.Map(testserver.Decode[api.SwapColleagueOptionList](response).Items, func(option api.SwapColleagueOption, _ int) colleagueOption {
		return colleagueOption{option.DisplayName, lo.FromPtr(option.Conflict).Code}
	})
}

func (f *fixture) listShiftOptions() []shiftOption {
	response := f.requester.Get("/swaps/shift-options?requesterShiftId=%s&assigneeId=%s", f.requesterShift.ID, f.counterpart.ID)
	return lo.Map(testserver.Decode[api.SwapShiftOptionList](response).Items, func(option api.SwapShiftOption, _ int) shiftOption {
		return shiftOption{option.Shift.ID, lo.FromPtr(option.BlockedReason).Code}
	})
}

func TestListColleagueOptions_SortsEligibleColleaguesFirst(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.CreateShift(f.supervisor, "01-11 11:00", "01-11 19:00")

	assert.Equal(t, []colleagueOption{
		{"Theo Marsh", ""},
		{"Omar Reyes", api.ConflictCodeShiftOverlap},
		{f.Admin.DisplayName, api.ConflictCodePositionNotHeld},
	}, f.listColleagueOptions(""))
}

func TestListColleagueOptions_SearchesByName(t *testing.T) {
	t.Parallel()

	assert.Equal(t, []colleagueOption{{"Theo Marsh", ""}}, startFixture(t).listColleagueOptions("MARSH"))
}

func TestListShiftOptions_SortsUnblockedShiftsFirst(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.CreateShift(f.counterpart, "01-08 05:00", "01-08 13:00")
	f.CreateShift(f.requester, "01-12 07:00", "01-12 15:00")
	overlappingShift := f.CreateShift(f.counterpart, "01-12 11:00", "01-12 19:00")
	offeredShift := f.CreateShift(f.counterpart, "01-13 07:00", "01-13 15:00")
	createRequest(f.counterpart, buildCoverInput(offeredShift, nil))

	assert.Equal(t, []shiftOption{
		{f.counterpartShift.ID, ""},
		{overlappingShift.ID, "shift_overlap"},
		{offeredShift.ID, "shift_in_pending_swap"},
	}, f.listShiftOptions())
}

func TestListOptions_UsesConstantQueryCount(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	listOptions := func() {
		f.listColleagueOptions("")
		f.listShiftOptions()
	}
	expectedQueryCount := f.CountQueries(listOptions)

	f.CreateMember("Nia Coleman")
	f.CreateShift(f.counterpart, "01-19 07:00", "01-19 15:00")

	assert.Equal(t, expectedQueryCount, f.CountQueries(listOptions))
}
