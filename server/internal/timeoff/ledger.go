package timeoff

import (
	"cmp"
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

var ledgerOrder = database.PageOrder[model.PtoLedgerEntry, int64]{
	Column:       "sequence",
	IsDescending: true,
	GetKey:       func(entry model.PtoLedgerEntry) (int64, uuid.UUID) { return entry.Sequence, entry.ID },
}

// PostLedgerEntries stores entries in their order and applies them to the balances. The caller sets MemberID,
// PtoTypeID, Cause and the changes, and optionally ID, Reason and the dates. It holds the organization lock,
// checks that the balance suffices, and writes the audit entry.
func PostLedgerEntries(tx *database.Tx, entries ...model.PtoLedgerEntry) error {
	if len(entries) == 0 {
		return nil
	}
	memberIDs := lo.UniqMap(entries, func(entry model.PtoLedgerEntry, _ int) uuid.UUID { return entry.MemberID })
	balances, err := LoadBalances(tx, memberIDs)
	if err != nil {
		return err
	}

	changedBalances := Balances{}
	rows := make([]model.PtoLedgerEntry, len(entries))
	for index, entry := range entries {
		balance := balances.Get(entry.MemberID, entry.PtoTypeID)
		balance.OrganizationID = tx.Organization.ID
		balance.Available = balance.Available.Add(entry.AvailableChange)
		balance.Pending = balance.Pending.Add(entry.PendingChange)
		balance.Used = balance.Used.Add(entry.UsedChange)
		balances[getBalanceKey(balance)], changedBalances[getBalanceKey(balance)] = balance, balance

		entry.ID = cmp.Or(entry.ID, model.NewID())
		entry.OrganizationID, entry.ActorID = tx.Organization.ID, tx.ActorID
		entry.AvailableAfter, entry.PendingAfter = balance.Available, balance.Pending
		rows[index] = entry
	}
	if err := database.Upsert(tx, lo.Values(changedBalances)...); err != nil {
		return err
	}
	tx.PublishToMembers(api.LiveTopicPto, memberIDs...)
	return database.Insert(tx, rows...)
}

// ListLedger returns one page of the changes of a balance, newest first.
func (s *Service) ListLedger(ctx context.Context, actor authorization.Actor, params api.ListPtoLedgerParams) (api.PtoLedgerEntryList, error) {
	tx := s.store.Read(ctx, actor.Scope())
	member, err := authorization.GetReadableMember(tx, actor, params.MemberID)
	if err != nil {
		return api.PtoLedgerEntryList{}, err
	}
	ptoType, err := database.GetByID[model.PtoType](tx, params.PtoTypeID)
	if err != nil {
		return api.PtoLedgerEntryList{}, err
	}
	query := tx.Query().Where("member_id = ? AND pto_type_id = ?", member.ID, ptoType.ID)
	entries, nextCursor, err := ledgerOrder.FindPage(query, params.Cursor, params.Limit)
	if err != nil {
		return api.PtoLedgerEntryList{}, err
	}
	actorIDs := lo.Map(entries, func(entry model.PtoLedgerEntry, _ int) *uuid.UUID { return entry.ActorID })
	names, err := database.LoadMemberNames(tx, model.CollectIDs(actorIDs...))
	items := lo.Map(entries, func(entry model.PtoLedgerEntry, _ int) api.PtoLedgerEntry { return toAPILedgerEntry(entry, names) })
	return api.PtoLedgerEntryList{Items: items, NextCursor: nextCursor}, err
}

func toAPILedgerEntry(entry model.PtoLedgerEntry, memberNames database.Names) api.PtoLedgerEntry {
	return api.PtoLedgerEntry{
		ID:              entry.ID,
		Cause:           entry.Cause,
		AvailableChange: entry.AvailableChange.InexactFloat64(),
		PendingChange:   entry.PendingChange.InexactFloat64(),
		UsedChange:      entry.UsedChange.InexactFloat64(),
		AvailableAfter:  entry.AvailableAfter.InexactFloat64(),
		PendingAfter:    entry.PendingAfter.InexactFloat64(),
		StartDate:       entry.StartDate,
		EndDate:         entry.EndDate,
		RequestID:       entry.RequestID,
		Reason:          entry.Reason,
		Actor:           memberNames.FindRef(entry.ActorID),
		CreatedAt:       entry.CreatedAt,
	}
}
