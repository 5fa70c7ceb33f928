package auditlog

import (
	"context"
	"time"

	"github.com/google/uuid"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

var (
	oldestFirst = database.PageOrder[model.AuditEntry, time.Time]{Column: "created_at", GetKey: getPageKey}
	newestFirst = database.PageOrder[model.AuditEntry, time.Time]{Column: "created_at", GetKey: getPageKey, IsDescending: true}
)

func getPageKey(entry model.AuditEntry) (time.Time, uuid.UUID) { return entry.CreatedAt, entry.ID }

// ListEntries returns a page of the organization's log, newest first.
func (s *Service) ListEntries(ctx context.Context, actor authorization.Actor, params api.ListAuditEntriesParams) (api.AuditEntryList, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.AuditEntryList{}, err
	}
	if params.StartDate != nil && params.EndDate != nil && *params.EndDate < *params.StartDate {
		return api.AuditEntryList{}, apperror.Invalid("invalid_range", "endDate=%s is before startDate=%s", *params.EndDate, *params.StartDate)
	}
	tx := s.store.Read(ctx, actor.Scope())
	query := tx.Query()
	if params.MemberID != nil {
		member, err := database.GetByID[model.Member](tx, *params.MemberID)
		if err != nil {
			return api.AuditEntryList{}, err
		}
		query = query.Where("(actor_id = ? OR member_ids && ?)", member.ID, model.IDList{member.ID})
	}
	if params.Kind != nil {
		query = query.Where("kind = ?", *params.Kind)
	}
	if params.StartDate != nil {
		query = query.Where("created_at >= ?", params.StartDate.Start(tx.Location()))
	}
	if params.EndDate != nil {
		query = query.Where("created_at < ?", params.EndDate.AddDays(1).Start(tx.Location()))
	}
	entries, nextCursor, err := newestFirst.FindPage(query, params.Cursor, params.Limit)
	if err != nil {
		return api.AuditEntryList{}, err
	}
	items, err := loadAPIEntries(tx, entries)
	return api.AuditEntryList{Items: items, NextCursor: nextCursor}, err
}
