package inbox

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/audit"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/swap"
)

// GetDetail returns a request with its history, or fails with 404 when the actor may not read it.
func (s *Service) GetDetail(ctx context.Context, actor authorization.Actor, kind api.RequestKind, id uuid.UUID) (api.RequestDetail, error) {
	tx := s.store.Read(ctx, actor.Scope())
	item, err := getReadableItem(tx, actor, entry{Kind: api.InboxItemKind(kind), ID: id})
	if err != nil {
		return api.RequestDetail{}, err
	}
	history, err := audit.ListHistory(tx, api.RecordType(kind), id)
	if err != nil {
		return api.RequestDetail{}, err
	}

	// Expiry follows from the time, so it belongs to the history whether or not a job has logged it.
	expiryAction := string(kind) + ".expired"
	if expiryTime := findExpiryTime(item, tx.Now); expiryTime != nil {
		history = lo.Reject(history, func(logged api.HistoryEntry, _ int) bool { return logged.Action == expiryAction })
		history = append(history, api.HistoryEntry{ID: id, Action: expiryAction, CreatedAt: *expiryTime})
	}
	return api.RequestDetail{Item: item, History: history}, nil
}

func getReadableItem(tx *database.Tx, actor authorization.Actor, target entry) (api.InboxItem, error) {
	if target.Kind == api.InboxItemKindSwap {
		request, err := swap.GetReadableRequest(tx, actor, target.ID)
		return api.InboxItem{Kind: target.Kind, ID: target.ID, Swap: &request}, err
	}

	s, _ := lo.Find(sources, func(s source) bool { return s.kind == target.Kind })
	isReadable := s.filterByOwner(tx.DB, actor)
	if actor.IsApprover() {
		isReadable = isReadable.Or(s.filterByApprover(tx.DB, actor))
	}
	rowCount, err := database.Count(tx.Query().Table(s.table).Where("id = ?", target.ID).Where(isReadable))
	if err != nil {
		return api.InboxItem{}, err
	}
	if rowCount == 0 {
		return api.InboxItem{}, apperror.NotFound("request kind=%s id=%s does not exist", target.Kind, target.ID)
	}
	items, err := loadAPIItems(tx, actor, []entry{target})
	return lo.FirstOrEmpty(items), err
}

// findExpiryTime returns when the request expired, or nil when it has not.
func findExpiryTime(item api.InboxItem, now time.Time) *time.Time {
	switch {
	case item.Swap != nil && item.Swap.Status == api.SwapStatusExpired:
		return &item.Swap.ExpiresAt
	case item.Bid != nil && item.Bid.Status == api.BidStatusPending && !item.Bid.Shift.End.After(now):
		return &item.Bid.Shift.End
	default:
		return nil
	}
}
