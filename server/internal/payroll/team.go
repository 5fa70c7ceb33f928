package payroll

import (
	"cmp"
	"context"
	"slices"

	"github.com/samber/lo"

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

type teamSortKey struct {
	Rank     timecardRank `json:"rank"`
	SortName string       `json:"name"`
}

type teamCursor = database.Cursor[teamSortKey]

// ListTimecards returns one page of the timecards of the actor's members, those that need attention first.
func (s *Service) ListTimecards(ctx context.Context, actor authorization.Actor, params api.ListTimecardsParams) (api.TeamTimecardList, error) {
	if err := authorization.RequireApprover(actor); err != nil {
		return api.TeamTimecardList{}, err
	}
	tx := s.store.Read(ctx, actor.Scope())
	period := tx.Organization.FindTimecardPeriod(lo.FromPtrOr(params.Period, tx.Today()))
	timecards, err := loadTeamTimecards(tx, actor, period, params.Search)
	if err != nil {
		return api.TeamTimecardList{}, err
	}
	authorizer, err := loadAuthorizer(tx, actor)
	if err != nil {
		return api.TeamTimecardList{}, err
	}

	timecards = slices.DeleteFunc(timecards, func(timecard memberTimecard) bool { return !timecard.member.Active && timecard.isEmpty() })
	page, nextCursor, err := findTimecardPage(timecards, params.Cursor, lo.FromPtrOr(params.Limit, database.DefaultPageSize))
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

// loadTeamMembers returns by name the members whom the actor approves for. Inactive members can still be owed hours.
func loadTeamMembers(tx *database.Tx, actor authorization.Actor, search *string) ([]model.Member, error) {
	query := database.SearchMembers(tx, search).Select("id", "display_name", "sort_name", "unit_ids", "active", "employee_number")
	if !actor.IsAdmin() {
		query = query.Where("unit_ids && ?", actor.UnitIDs)
	}
	return database.FindAll[model.Member](query.Order("sort_name, id"))
}

func loadTeamTimecards(tx *database.Tx, actor authorization.Actor, period model.TimecardPeriod, search *string) ([]memberTimecard, error) {
	members, err := loadTeamMembers(tx, actor, search)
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

func findTimecardPage(timecards []memberTimecard, cursor *string, pageSize int) ([]memberTimecard, *string, error) {
	timecardsByCursor := lo.KeyBy(timecards, func(timecard memberTimecard) teamCursor {
		return teamCursor{Key: teamSortKey{timecard.getRank(), timecard.member.SortName}, ID: timecard.member.ID}
	})
	cursors := lo.Keys(timecardsByCursor)
	if cursor != nil {
		previous, err := database.DecodeCursor[teamSortKey](*cursor)
		if err != nil {
			return nil, nil, err
		}
		cursors = slices.DeleteFunc(cursors, func(other teamCursor) bool { return compareCursors(other, previous) <= 0 })
	}
	slices.SortFunc(cursors, compareCursors)

	var nextCursor *string
	if len(cursors) > pageSize {
		cursors, nextCursor = cursors[:pageSize], cursors[pageSize-1].Encode()
	}
	return lo.Map(cursors, func(cursor teamCursor, _ int) memberTimecard { return timecardsByCursor[cursor] }), nextCursor, nil
}

func compareCursors(a, b teamCursor) int {
	return cmp.Or(cmp.Compare(a.Key.Rank, b.Key.Rank), cmp.Compare(a.Key.SortName, b.Key.SortName), model.CompareIDs(a.ID, b.ID))
}
