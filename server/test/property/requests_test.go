// Package property_test runs random sequences of requests, decisions and edits against the real services,
// and checks the schedule and the balances after each step.
package property_test

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/authorization"
	"turnout/server/internal/httpapi"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/test/invariant"
	"turnout/server/test/rapidflags"
	"turnout/server/test/testserver"
)

const (
	workerCount        = 5
	stepCount          = 100
	minSuccessCount    = 5
	initialBalance     = 72
	scheduleLengthDays = 10
	// The schedule contains the start of daylight saving time, on March 14.
	firstDate = orgtime.Date("2027-03-09")
)

func TestMain(m *testing.M) {
	rapidflags.SetDefaults(10)
	m.Run()
}

// simulation is one organization that a sequence of steps changes.
type simulation struct {
	httpapi.Services
	invariant.State
	ctx          context.Context
	server       *testserver.Server
	organization *testserver.Organization
	admin        authorization.Actor
	ptoTypeID    uuid.UUID
	// shiftsByRequestID holds the shifts of each bid, swap and cover as they were when it was made.
	shiftsByRequestID map[uuid.UUID][]model.Shift
}

func TestRandomSequences_KeepScheduleAndBalanceInvariants(t *testing.T) {
	server := testserver.Start(t)
	successCounts := map[string]int{}
	weightedSteps := lo.FlatMap(steps, func(s step, _ int) []step { return slices.Repeat([]step{s}, s.weight) })

	rapid.Check(t, func(t *rapid.T) {
		s := startSimulation(t, server)
		for range stepCount {
			nextStep := drawUniformly(t, weightedSteps)
			if s.runStep(t, nextStep) {
				successCounts[nextStep.name]++
			}
			s.checkInvariants(t)
		}
	})

	t.Logf("success counts: %v", successCounts)
	for _, s := range steps {
		assert.GreaterOrEqual(t, successCounts[s.name], minSuccessCount, "success count of step %q", s.name)
	}
}

// runStep reports whether the step succeeded. A step that is refused must change nothing.
func (s *simulation) runStep(t *rapid.T, nextStep step) bool {
	previousState := s.State
	err := nextStep.run(s, t)
	t.Logf("%s: error=%v", nextStep.name, err)
	if errors.Is(err, errNoCandidate) {
		return false
	}
	s.loadState(t)
	if err != nil {
		refusal, isRefusal := errors.AsType[*apperror.Error](err)
		require.True(t, isRefusal && refusal.Status < http.StatusInternalServerError, "step %q failed: %v", nextStep.name, err)
		require.Equal(t, previousState, s.State, "refused step %q changed the state", nextStep.name)
	}
	return err == nil
}

func startSimulation(t *rapid.T, server *testserver.Server) *simulation {
	server.Clock.FreezeAt(firstDate.Start(testserver.Location))
	organization := server.CreateOrganization(uuid.NewString()[:8])
	creditRules := rapid.SampledFrom([]api.CreditRule{api.CreditRuleAssignee, api.CreditRuleFirstScheduled})
	organization.UpdateSettings(testserver.JSON{
		"isPublicAgency":  true,
		"swapCreditRule":  creditRules.Draw(t, "swapCreditRule"),
		"coverCreditRule": creditRules.Draw(t, "coverCreditRule"),
	})
	s := &simulation{
		Services:          server.App.Services,
		ctx:               t.Context(),
		server:            server,
		organization:      organization,
		admin:             organization.Admin.GetActor(),
		ptoTypeID:         organization.CreatePtoType("Vacation", api.PtoUnitHours).ID,
		shiftsByRequestID: map[uuid.UUID][]model.Shift{},
	}
	for workerIndex := range workerCount {
		s.createWorker(t, workerIndex)
	}
	s.loadState(t)
	return s
}

// createWorker enrolls a member with a balance and a shift on every third day.
func (s *simulation) createWorker(t *rapid.T, workerIndex int) {
	worker := s.organization.CreateMember(fmt.Sprintf("Worker %d", workerIndex))
	_, err := s.TimeOff.AdjustBalance(s.ctx, s.admin, worker.ID, api.PtoAdjustmentInput{PtoTypeID: s.ptoTypeID, Amount: initialBalance, Reason: "Opening balance"})
	require.NoError(t, err)
	for dayIndex := workerIndex % 3; dayIndex < scheduleLengthDays; dayIndex += 3 {
		require.NoError(t, s.createShift(drawInterval(t, firstDate.AddDays(dayIndex)), &worker.ID))
	}
}

func (s *simulation) createShift(interval orgtime.Interval, assigneeID *uuid.UUID) error {
	_, err := s.Shift.CreateShift(s.ctx, s.admin, api.ShiftInput{
		UnitID:     s.organization.Unit.ID,
		PositionID: s.organization.Position.ID,
		Start:      interval.Start,
		End:        interval.End,
		AssigneeID: assigneeID,
	})
	return err
}
