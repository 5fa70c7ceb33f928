package schedule_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/schedule"
	"turnout/server/test/testserver"
)

func TestApplyShiftChanges_LimitsDurationTo96Hours(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	server.Admin.Post("/shifts", server.BuildShiftInput(nil, "01-11 07:00", "01-15 07:00")).RequireSuccess()
	server.Admin.Post("/shifts", server.BuildShiftInput(nil, "01-11 07:00", "01-15 07:01")).RequireError(http.StatusBadRequest, "shift_too_long")
}

func TestApplyShiftChanges_RefusesExtensionIntoAnotherShift(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	shift := server.CreateShift(dana, "01-11 07:00", "01-11 19:00")
	server.CreateShift(dana, "01-11 19:00", "01-12 07:00")

	response := server.Admin.PatchShift(shift.ID, testserver.JSON{"end": testserver.ParseTime("01-11 19:01")})

	response.RequireError(http.StatusConflict, "shift_overlap")
}

func TestApplyShiftChanges_AcceptsOneOfConcurrentOverlappingShifts(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	input := server.BuildShiftInput(server.CreateMember("Dana Whitlock"), "01-11 07:00", "01-11 15:00")
	createShift := func() *testserver.Response { return server.Admin.Post("/shifts", input) }

	responses := testserver.RunConcurrently(createShift, createShift, createShift)

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict, http.StatusConflict}, testserver.ListStatuses(responses))
}

func TestExclusionConstraint_RefusesOverlapWrittenWithoutTheOrganizationLock(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana, scope := server.CreateMember("Dana Whitlock"), server.Admin.GetActor().Scope()
	interval := orgtime.NewLocalInterval("2027-01-11", "07:00", "15:00", testserver.Location)
	commitErrors := make([]error, 2)
	var writeBarrier, transactions sync.WaitGroup
	writeBarrier.Add(len(commitErrors))

	for index := range commitErrors {
		transactions.Go(func() {
			_, commitErrors[index] = database.Write(t.Context(), server.App.Store, scope, func(tx *database.Tx) (model.Shift, error) {
				shift := model.NewShift(server.Unit.ID, server.Position.ID, interval).WithAssignee(dana.ID, api.AssignmentKindScheduled)
				assert.NoError(t, schedule.ApplyShiftChanges(tx, []schedule.Change{{After: shift}}, schedule.Options{}))
				writeBarrier.Done()
				writeBarrier.Wait()
				return shift, nil
			})
		})
	}
	transactions.Wait()

	assert.Len(t, lo.Compact(commitErrors), 1)
}

func TestApplyShiftChanges_SendsOneSummaryForSeveralShifts(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana, theo := server.CreateMember("Dana Whitlock"), server.CreateMember("Theo Marsh")

	for _, assignee := range []*testserver.Client{dana, nil} {
		server.Admin.Post("/shifts/series", api.ShiftSeriesInput{
			Shift:      server.BuildShiftInput(assignee, "01-11 07:00", "01-11 15:00"),
			Repetition: &api.ShiftRepetition{Weekdays: []int{1}, EndDate: "2027-01-31"},
		}).RequireSuccess()
	}

	assert.Equal(t, []string{"schedule_changed"}, server.ListNotificationKinds(dana))
	assert.Equal(t, []string{"shifts_opened"}, server.ListNotificationKinds(theo))
}

func TestApplyShiftChanges_NotifiesOldAndNewAssignee(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana, theo := server.CreateMember("Dana Whitlock"), server.CreateMember("Theo Marsh")
	shift := server.CreateShift(dana, "01-11 07:00", "01-11 15:00")

	server.UpdateShift(shift.ID, testserver.JSON{"assigneeId": theo.ID})

	assert.Equal(t, []string{"shift_published", "shift_removed"}, server.ListNotificationKinds(dana))
	assert.Equal(t, []string{"shift_published"}, server.ListNotificationKinds(theo))
}

func TestApplyShiftChanges_DoesNotAnnounceEndedOpenShift(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")

	server.CreateShift(nil, "01-07 07:00", "01-07 15:00")

	assert.Empty(t, server.ListNotificationKinds(dana))
}

func TestQueryShifts_ReturnsTheShiftsThatIntersectAHalfOpenRange(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.CreateShift(nil, "01-11 18:00", "01-12 02:00")
	server.CreateShift(nil, "01-12 03:00", "01-12 11:00")
	longShift := server.CreateShift(nil, "01-08 02:01", "01-12 02:01")
	nightShift := server.CreateShift(nil, "01-11 19:00", "01-12 07:00")

	response := server.Admin.Get("/shifts?status=open&from=2027-01-12T02:00:00-06:00&to=2027-01-12T03:00:00-06:00")

	actualIDs := lo.Map(testserver.Decode[api.ShiftList](response).Items, func(shift api.Shift, _ int) uuid.UUID { return shift.ID })
	assert.Equal(t, []uuid.UUID{longShift.ID, nightShift.ID}, actualIDs)
}
