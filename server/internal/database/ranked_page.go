package database

import (
	"cmp"
	"slices"

	"github.com/samber/lo"

	"turnout/server/internal/model"
)

// rankKey is the sort key of SelectRankedPage.
type rankKey struct {
	Rank     int    `json:"rank"`
	SortName string `json:"name"`
}

type rankedRow[Row any] struct {
	row    *Row
	cursor Cursor[rankKey]
}

// SelectRankedPage is PageOrder.FindPage for loaded rows, one for each member, whose rank SQL cannot compute.
// It sorts them by that rank, then by the member's SortName.
func SelectRankedPage[Row any](rows []Row, getRank func(Row) (int, model.Member), cursor *string, limit *int) ([]Row, *string, error) {
	ranked := lo.Map(lo.ToSlicePtr(rows), func(row *Row, _ int) rankedRow[Row] {
		rank, member := getRank(*row)
		return rankedRow[Row]{row, Cursor[rankKey]{Key: rankKey{rank, member.SortName}, ID: member.ID}}
	})
	if cursor != nil {
		previous, err := DecodeCursor[rankKey](*cursor)
		if err != nil {
			return nil, nil, err
		}
		ranked = slices.DeleteFunc(ranked, func(item rankedRow[Row]) bool { return compareRankCursors(item.cursor, previous) <= 0 })
	}
	slices.SortFunc(ranked, func(a, b rankedRow[Row]) int { return compareRankCursors(a.cursor, b.cursor) })

	var nextCursor *string
	if pageSize := lo.FromPtrOr(limit, DefaultPageSize); len(ranked) > pageSize {
		ranked, nextCursor = ranked[:pageSize], ranked[pageSize-1].cursor.Encode()
	}
	return lo.Map(ranked, func(item rankedRow[Row], _ int) Row { return *item.row }), nextCursor, nil
}

func compareRankCursors(a, b Cursor[rankKey]) int {
	return cmp.Or(cmp.Compare(a.Key.Rank, b.Key.Rank), cmp.Compare(a.Key.SortName, b.Key.SortName), model.CompareIDs(a.ID, b.ID))
}
