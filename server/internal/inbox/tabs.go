package inbox

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/swap"
)

// tab has two groups. The waiting entries are few and are loaded whole; the earlier ones are paged in SQL.
type tab struct {
	waitingEntries []entry
	earlierQueries []*gorm.DB
}

var tabLoaders = map[api.InboxTab]func(*database.Tx, authorization.Actor) (tab, error){
	api.InboxTabMine:      loadMineTab,
	api.InboxTabToMe:      loadToMeTab,
	api.InboxTabToApprove: loadToApproveTab,
}

// CountWaitingItems returns how many items await the actor's answer and the actor's decision.
func (s *Service) CountWaitingItems(ctx context.Context, actor authorization.Actor) (api.RequestCounts, error) {
	tx := s.store.Read(ctx, actor.Scope())
	toMe, err := loadToMeTab(tx, actor)
	if err != nil || !actor.IsApprover() {
		return api.RequestCounts{ToMe: len(toMe.waitingEntries)}, err
	}
	toApprove, err := loadToApproveTab(tx, actor)
	return api.RequestCounts{ToMe: len(toMe.waitingEntries), ToApprove: len(toApprove.waitingEntries)}, err
}

func loadMineTab(tx *database.Tx, actor authorization.Actor) (tab, error) {
	waitingEntries, err := findEntries(tx, lo.Map(sources, func(s source, _ int) *gorm.DB {
		return s.selectEntries(s.filterByOwner(s.queryPending(tx), actor))
	}))
	return tab{waitingEntries, queryClosedEntries(tx, actor, source.filterByOwner)}, err
}

func loadToMeTab(tx *database.Tx, actor authorization.Actor) (tab, error) {
	offers, err := swap.LoadUnansweredOffers(tx, actor)
	waitingEntries := lo.Map(offers, func(offer model.SwapRequest, _ int) entry {
		return entry{Kind: api.InboxItemKindSwap, ID: offer.ID, UpdatedAt: offer.UpdatedAt}
	})
	answeredQuery := swapSource.selectEntries(tx.Query().Where("counterpart_id = ? AND id <> ALL(?)", actor.ID, listEntryIDs(waitingEntries)))
	hiddenQuery := swapSource.selectEntries(swapSource.queryPending(tx).Where("counterpart_id IS NULL AND ? = ANY(hidden_by_member_ids)", actor.ID))
	return tab{waitingEntries, []*gorm.DB{answeredQuery, hiddenQuery}}, err
}

func loadToApproveTab(tx *database.Tx, actor authorization.Actor) (tab, error) {
	if err := authorization.RequireApprover(actor); err != nil {
		return tab{}, err
	}
	pendingEntries, err := findEntries(tx, lo.Map(sources, func(s source, _ int) *gorm.DB {
		return tx.DB.Raw(s.approvalSQL, map[string]any{"pending": s.filterByApprover(s.queryPending(tx), actor).Table(s.table), "actorID": actor.ID})
	}))
	if err != nil {
		return tab{}, err
	}
	approvers, err := authorization.LoadApproversForDecision(tx, actor, lo.FlatMap(pendingEntries, func(e entry, _ int) []uuid.UUID { return e.UnitIDs }))
	decidableEntries := lo.Filter(pendingEntries, func(e entry, _ int) bool {
		return !e.PartyIDs.Contains(actor.ID) || lo.Contains(approvers.ListDeciderIDs(e.UnitIDs, e.PartyIDs), actor.ID)
	})
	return tab{mergeBidGroups(decidableEntries), queryClosedEntries(tx, actor, source.filterByApprover)}, err
}

// queryClosedEntries starts, for each source, the query for the decided and expired requests that filter keeps.
func queryClosedEntries(tx *database.Tx, actor authorization.Actor, filter func(source, *gorm.DB, authorization.Actor) *gorm.DB) []*gorm.DB {
	return lo.Map(sources, func(s source, _ int) *gorm.DB {
		pendingIDs := filter(s, s.queryPending(tx), actor).Table(s.table).Select("id")
		return s.selectEntries(filter(s, tx.Query(), actor).Where("id NOT IN (?)", pendingIDs))
	})
}

// mergeBidGroups merges the entry of the actor's own bid on a shift with that of the other bids.
func mergeBidGroups(entries []entry) []entry {
	bidEntries, merged := lo.FilterReject(entries, func(e entry, _ int) bool { return e.Kind == api.InboxItemKindBidGroup })
	for _, shiftEntries := range lo.GroupBy(bidEntries, func(e entry) uuid.UUID { return e.ID }) {
		group := lo.LatestBy(shiftEntries, func(e entry) time.Time { return e.UpdatedAt })
		group.BidCount = lo.SumBy(shiftEntries, func(e entry) int { return e.BidCount })
		merged = append(merged, group)
	}
	return merged
}

func listEntryIDs(entries []entry) model.IDList {
	return lo.Map(entries, func(e entry, _ int) uuid.UUID { return e.ID })
}
