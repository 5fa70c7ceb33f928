package vacancy

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/bid"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/schedule"
	"turnout/server/internal/shift"
)

// AssignShift gives an open shift to a volunteer, or to a member as a mandatory assignment.
func (s *Service) AssignShift(ctx context.Context, actor authorization.Actor, shiftID uuid.UUID, input api.VacancyAssignmentInput) (api.Shift, error) {
	return database.WriteLocked(ctx, s.store, actor.Scope(), func(tx *database.Tx) (api.Shift, error) {
		target, err := bid.GetShiftAsApprover(tx, actor, shiftID)
		if err != nil {
			return api.Shift{}, err
		}
		if isRepeated := input.ID != nil && model.IsSameID(input.ID, target.AwardID); isRepeated {
			return shift.LoadAPIShift(tx, actor, target)
		}
		v, err := newVacancy(tx, target, input.Kind)
		if err != nil {
			return api.Shift{}, err
		}
		if err := v.checkAssignment(tx, actor, input.MemberID); err != nil {
			return api.Shift{}, err
		}
		assigned, err := v.awardShift(tx, input)
		if err != nil {
			return api.Shift{}, err
		}
		return shift.LoadAPIShift(tx, actor, assigned)
	})
}

// checkAssignment fails unless the actor may assign memberID and that member is one of the candidates.
func (v vacancy) checkAssignment(tx *database.Tx, actor authorization.Actor, memberID uuid.UUID) error {
	approvers, err := authorization.LoadApproversForDecision(tx, actor, model.IDList{v.shift.UnitID})
	if err != nil {
		return err
	}
	if err := v.authorizeAssignment(approvers, actor, memberID); err != nil {
		return err
	}
	return schedule.RequireNoConflicts(tx, v.buildProposal(memberID))
}

func (v vacancy) awardShift(tx *database.Tx, input api.VacancyAssignmentInput) (model.Shift, error) {
	ranking, err := v.loadRanking(tx)
	if err != nil {
		return model.Shift{}, err
	}
	winner, kind := ranking.FindCandidate(input.MemberID), api.AwardKind(v.kind)
	if kind == api.AwardKindVolunteer && winner.Bid != nil {
		kind = api.AwardKindAwarded
	}
	return bid.AwardShift(tx, bid.AwardInput{
		ID:      lo.FromPtrOr(input.ID, model.NewID()),
		Shift:   v.shift,
		Kind:    kind,
		Ranking: ranking,
		Winner:  winner,
		Reason:  strings.TrimSpace(lo.FromPtr(input.Reason)),
	})
}
