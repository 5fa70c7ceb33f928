package vacancy

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/authorization"
	"turnout/server/internal/bid"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/schedule"
	"turnout/server/internal/staffing"
)

// vacancy is an open shift that has not ended, and the way in which it is to be filled.
type vacancy struct {
	shift model.Shift
	kind  api.VacancyAssignmentKind
}

// ListCandidates returns the members who can work an open shift, in rank order.
func (s *Service) ListCandidates(
	ctx context.Context, actor authorization.Actor, shiftID uuid.UUID, params api.ListVacancyCandidatesParams,
) (api.VacancyCandidateList, error) {
	tx := s.store.Read(ctx, actor.Scope())
	shift, err := bid.GetShiftAsApprover(tx, actor, shiftID)
	if err != nil {
		return api.VacancyCandidateList{}, err
	}
	v, err := newVacancy(tx, shift, lo.FromPtrOr(params.Kind, api.VacancyAssignmentKindVolunteer))
	if err != nil {
		return api.VacancyCandidateList{}, err
	}
	ranking, err := v.loadRanking(tx)
	if err != nil {
		return api.VacancyCandidateList{}, err
	}
	matches, err := filterByName(tx, ranking, params.Search)
	if err != nil {
		return api.VacancyCandidateList{}, err
	}
	page, nextCursor, err := matches.GetPage(params.Cursor, params.Limit)
	if err != nil {
		return api.VacancyCandidateList{}, err
	}
	items, err := v.loadAPICandidates(tx, actor, ranking, page)
	return api.VacancyCandidateList{Items: items, NextCursor: nextCursor}, err
}

func newVacancy(tx *database.Tx, shift model.Shift, kind api.VacancyAssignmentKind) (vacancy, error) {
	if err := bid.RequireOpenShift(shift); err != nil {
		return vacancy{}, err
	}
	if !shift.EndAt.After(tx.Now) {
		return vacancy{}, apperror.Conflict("shift_ended", "shift id=%s has ended", shift.ID)
	}
	return vacancy{shift: shift, kind: kind}, nil
}

func (v vacancy) buildAssignedShift(memberID uuid.UUID) model.Shift {
	return v.shift.WithAssignee(memberID, api.AssignmentKind(v.kind))
}

func (v vacancy) buildProposal(memberID uuid.UUID) []schedule.Change {
	return []schedule.Change{schedule.NewChange(v.shift, v.buildAssignedShift(memberID))}
}

// loadRanking ranks every member who has no conflict with the vacancy.
func (v vacancy) loadRanking(tx *database.Tx) (staffing.Ranking, error) {
	members, err := schedule.LoadQualifiedMembers(tx, model.IDList{v.shift.PositionID}, "sort_name", "phone", "hire_date")
	if err != nil {
		return nil, err
	}
	availability, err := schedule.LoadOrganizationAvailability(tx, v.shift)
	if err != nil {
		return nil, err
	}
	criterion := v.getCriterion(tx.Organization)
	candidates, err := staffing.LoadCandidates(tx, criterion, lo.Filter(members, func(member model.Member, _ int) bool {
		return availability.FindConflict(member, v.buildAssignedShift(member.ID)) == nil
	}))
	if err != nil {
		return nil, err
	}
	bids, err := bid.LoadActionableBids(tx, v.shift.ID)
	if err != nil {
		return nil, err
	}

	bidsByMemberID := lo.KeyBy(lo.ToSlicePtr(bids), func(pendingBid *model.Bid) uuid.UUID { return pendingBid.MemberID })
	for index, candidate := range candidates {
		candidates[index].Bid = bidsByMemberID[candidate.Member.ID]
	}
	return staffing.RankCandidates(criterion, candidates), nil
}

func (v vacancy) getCriterion(organization model.Organization) api.RankCriterion {
	if v.kind == api.VacancyAssignmentKindMandatory {
		return api.RankCriterionLongestSinceMandatory
	}
	return staffing.GetPolicyCriterion(organization)
}

func filterByName(tx *database.Tx, ranking staffing.Ranking, search *string) (staffing.Ranking, error) {
	if search == nil {
		return ranking, nil
	}
	members, err := database.FindAll[model.Member](database.SearchMembers(tx, search).Select("id"))
	matchingIDs := lo.Keyify(model.ListMemberIDs(members))
	return lo.Filter(ranking, func(candidate *staffing.Candidate, _ int) bool { return lo.HasKey(matchingIDs, candidate.Member.ID) }), err
}

// loadAPICandidates maps page, which is a part of ranking.
func (v vacancy) loadAPICandidates(tx *database.Tx, actor authorization.Actor, ranking, page staffing.Ranking) ([]api.VacancyCandidate, error) {
	approvers, err := authorization.LoadApproversForDecision(tx, actor, model.IDList{v.shift.UnitID})
	if err != nil {
		return nil, err
	}
	warnings, err := staffing.FindWarnings(tx, lo.Map(page, func(candidate *staffing.Candidate, _ int) []schedule.Change {
		return v.buildProposal(candidate.Member.ID)
	}))
	if err != nil {
		return nil, err
	}
	return lo.Map(page, func(candidate *staffing.Candidate, index int) api.VacancyCandidate {
		item := api.VacancyCandidate{
			Rank:         candidate.Rank,
			MemberID:     candidate.Member.ID,
			MemberName:   candidate.Member.DisplayName,
			Phone:        candidate.Member.Phone,
			RankReason:   candidate.Reason,
			HasBid:       candidate.Bid != nil,
			IsOutOfOrder: ranking.IsOutOfOrder(candidate),
			Warnings:     warnings[index],
		}
		if v.authorizeAssignment(approvers, actor, candidate.Member.ID) != nil {
			item.BlockedReason = &api.BlockedReason{Code: "self_decision"}
		}
		return item
	}), nil
}

func (v vacancy) authorizeAssignment(approvers authorization.Approvers, actor authorization.Actor, memberID uuid.UUID) error {
	_, err := approvers.AuthorizeDecision(actor, []uuid.UUID{v.shift.UnitID}, []uuid.UUID{memberID})
	return err
}
