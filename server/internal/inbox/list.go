package inbox

import (
	"cmp"
	"context"
	"slices"
	"time"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

type sortKey struct {
	IsWaiting bool      `json:"isWaiting"`
	UpdatedAt time.Time `json:"updatedAt"`
}

// ListItems returns one page of a tab: its waiting items, then the earlier ones, each with the latest change first.
func (s *Service) ListItems(ctx context.Context, actor authorization.Actor, params api.ListRequestsParams) (api.InboxItemList, error) {
	previous, err := decodeCursor(params.Cursor)
	if err != nil {
		return api.InboxItemList{}, err
	}
	tx := s.store.Read(ctx, actor.Scope())
	selectedTab, err := tabLoaders[params.Tab](tx, actor)
	if err != nil {
		return api.InboxItemList{}, err
	}
	pageSize := lo.FromPtrOr(params.Limit, database.DefaultPageSize)
	entries, err := selectedTab.findEntriesAfter(tx, previous, pageSize+1)
	if err != nil {
		return api.InboxItemList{}, err
	}

	var nextCursor *string
	if len(entries) > pageSize {
		entries, nextCursor = entries[:pageSize], encodeCursor(entries[pageSize-1])
	}
	items, err := loadAPIItems(tx, actor, entries)
	return api.InboxItemList{Items: items, NextCursor: nextCursor}, err
}

// findEntriesAfter returns, in list order, up to limit entries that follow previous, or the first ones when it is nil.
func (t tab) findEntriesAfter(tx *database.Tx, previous *entry, limit int) ([]entry, error) {
	entries := lo.FilterMap(t.waitingEntries, func(waiting entry, _ int) (entry, bool) {
		waiting.isWaiting = true
		return waiting, previous == nil || compareEntries(*previous, waiting) < 0
	})
	if len(entries) >= limit {
		slices.SortFunc(entries, compareEntries)
		return entries[:limit], nil
	}
	earlierEntries, err := findEntries(tx, lo.Map(t.earlierQueries, func(query *gorm.DB, _ int) *gorm.DB {
		if previous != nil && !previous.isWaiting {
			query = query.Where("(updated_at, id) < (?, ?)", previous.UpdatedAt, previous.ID)
		}
		return query.Order("updated_at DESC, id DESC").Limit(limit)
	}))
	entries = append(entries, earlierEntries...)
	slices.SortFunc(entries, compareEntries)
	// A request that is decided between the two reads is in both groups.
	entries = lo.UniqBy(entries, func(e entry) string { return string(e.Kind) + e.ID.String() })
	return lo.Slice(entries, 0, limit), err
}

func compareEntries(a, b entry) int {
	if a.isWaiting != b.isWaiting {
		return lo.Ternary(a.isWaiting, -1, 1)
	}
	return cmp.Or(b.UpdatedAt.Compare(a.UpdatedAt), model.CompareIDs(b.ID, a.ID))
}

func encodeCursor(last entry) *string {
	return database.Cursor[sortKey]{Key: sortKey{last.isWaiting, last.UpdatedAt}, ID: last.ID}.Encode()
}

func decodeCursor(text *string) (*entry, error) {
	if text == nil {
		return nil, nil
	}
	cursor, err := database.DecodeCursor[sortKey](*text)
	return &entry{ID: cursor.ID, UpdatedAt: cursor.Key.UpdatedAt, isWaiting: cursor.Key.IsWaiting}, err
}
