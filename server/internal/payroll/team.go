package payroll

import (
	"context"
	"slices"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

// timecardRank orders the approvers' list.
type timecardRank int

const (
	rankBlocked timecardRank = iota
	rankHasIssues
	rankChanged
	rankClean
	rankApproved
	rankEmpty
)

// ListTimecards returns one page of the timecards of the actor's members, those that need attention first.
func (s *Service) ListTimecards(ctx context.Context, actor authorization.Actor, params api.ListTimecardsParams) (api.TeamTimecardList, error) {
	if err := authorization.RequireApprover(actor); err != nil {
		return api.TeamTimecardList{}, err
	}
	tx := s.store.Read(ctx, actor.Scope())
	period := tx.Organization.FindTimecardPeriod(lo.FromPtrOr(params.Period, tx.Today()))
	timecards, err := loadTeamTimecards(tx, period, queryTeamMembers(tx, actor, params.Search))
	if err != nil {
		return api.TeamTimecardList{}, err
	}
	authorizer, err := loadAuthorizer(tx, actor)
	if err != nil {
		return api.TeamTimecardList{}, err
	}

	timecards = slices.DeleteFunc(timecards, func(timecard memberTimecard) bool { return !timecard.member.Active && timecard.isEmpty() })
	getRank := func(timecard memberTimecard) (int, model.Member) { return int(timecard.getRank()), timecard.member }
	page, nextCursor, err := database.SelectRankedPage(timecards, getRank, params.Cursor, params.Limit)
	return api.TeamTimecardList{
		PeriodStart: period.StartDate,
		PeriodEnd:   period.EndDate,
		Counts: api.TimecardCounts{
			Total:     len(timecards),
			Attention: lo.CountBy(timecards, func(timecard memberTimecard) bool { return timecard.getRank() <= rankHasIssues }),
			Clean:     lo.CountBy(timecards, authorizer.canApproveAsClean),
			Approved:  lo.CountBy(timecards, memberTimecard.isApproved),
		},
		Items: lo.Map(page, func(timecard memberTimecard, _ int) api.TeamTimecard {
			item := api.TeamTimecard{Member: timecard.getMemberRef(), Totals: sumLines(timecard.lines), Status: timecard.status, Issues: timecard.issues}
			item.AllowedActions, item.BlockedReason = authorizer.listAllowedActions(timecard)
			return item
		}),
		NextCursor: nextCursor,
	}, err
}

// queryTeamMembers matches the members whom the actor approves for. Inactive members can still be owed hours.
func queryTeamMembers(tx *database.Tx, actor authorization.Actor, search *string) *gorm.DB {
	query := database.SearchMembers(tx, search)
	if !actor.IsAdmin() {
		query = query.Where("unit_ids && ?", actor.UnitIDs)
	}
	return query
}

// loadTeamMembers returns the members of memberQuery by name, with the columns that a timecard needs.
func loadTeamMembers(memberQuery *gorm.DB) ([]model.Member, error) {
	return database.FindAll[model.Member](
		memberQuery.Select("id", "display_name", "sort_name", "unit_ids", "active", "employee_number").Order("sort_name, id"))
}

func loadTeamTimecards(tx *database.Tx, period model.TimecardPeriod, memberQuery *gorm.DB) ([]memberTimecard, error) {
	members, err := loadTeamMembers(memberQuery)
	if err != nil {
		return nil, err
	}
	return loadTimecards(tx, period, members)
}

func (t memberTimecard) getRank() timecardRank {
	switch _, isBlocked := t.findBlockingIssue(); {
	case isBlocked:
		return rankBlocked
	case t.isApproved():
		return rankApproved
	case len(t.issues) > 0:
		return rankHasIssues
	case t.status == api.TimecardStatusChanged:
		return rankChanged
	case t.isEmpty():
		return rankEmpty
	default:
		return rankClean
	}
}
