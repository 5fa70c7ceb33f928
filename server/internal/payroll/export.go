package payroll

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/audit"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

var exportOrder = database.PageOrder[model.PayrollExport, int64]{
	Column:       "sequence",
	IsDescending: true,
	GetKey:       func(export model.PayrollExport) (int64, uuid.UUID) { return export.Sequence, export.ID },
}

// PreviewExport returns what exporting a pay period now would hold.
func (s *Service) PreviewExport(ctx context.Context, actor authorization.Actor, params api.PreviewPayrollExportParams) (api.PayrollExportPreview, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.PayrollExportPreview{}, err
	}
	tx := s.store.Read(ctx, actor.Scope())
	draft, err := loadExportDraft(tx, tx.Organization.FindTimecardPeriod(lo.FromPtrOr(params.Period, tx.Today())))
	return api.PayrollExportPreview{
		Summary: toAPISummary(draft.export),
		UnnumberedMembers: lo.FilterMap(draft.differences, func(difference memberDifference, _ int) (api.MemberRef, bool) {
			return api.MemberRef{ID: difference.member.ID, DisplayName: difference.member.DisplayName}, difference.member.EmployeeNumber == nil
		}),
		BlockedReason: toBlockedReason(draft.refusal),
	}, err
}

// CreateExport stores the next revision of a pay period.
func (s *Service) CreateExport(ctx context.Context, actor authorization.Actor, input api.PayrollExportInput) (api.PayrollExport, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.PayrollExport{}, err
	}
	return database.WriteLocked(ctx, s.store, actor.Scope(), func(tx *database.Tx) (api.PayrollExport, error) {
		id, period := lo.FromPtrOr(input.ID, model.NewID()), tx.Organization.FindTimecardPeriod(input.Period)
		existing, err := database.FindByID[model.PayrollExport](tx, input.ID)
		if err != nil {
			return api.PayrollExport{}, err
		}
		if existing == nil {
			err = insertExport(tx, actor, id, period)
		} else if existing.CreatorID != actor.ID || existing.PeriodStart != period.StartDate {
			err = apperror.Conflict("id_taken", "id=%s belongs to another export", id)
		}
		if err != nil {
			return api.PayrollExport{}, err
		}
		return loadAPIExport(tx, id)
	})
}

func insertExport(tx *database.Tx, admin authorization.Actor, id uuid.UUID, period model.TimecardPeriod) error {
	draft, err := loadExportDraft(tx, period)
	if err != nil {
		return err
	}
	if draft.refusal != nil {
		return draft.refusal
	}
	draft.export.ID, draft.export.CreatorID = id, admin.ID
	entries, err := draft.loadEntries(tx)
	if err != nil {
		return err
	}
	if err := database.Insert(tx, draft.export); err != nil {
		return err
	}
	if err := database.Insert(tx, entries...); err != nil {
		return err
	}
	if err := database.Upsert(tx, model.ExportedPeriod{OrganizationID: tx.Organization.ID, PeriodStart: period.StartDate, CheckedAt: tx.Now}); err != nil {
		return err
	}
	return recordTimecardChanges(tx, audit.Entry{
		RecordType: api.RecordTypePayrollExport,
		RecordID:   id,
		Verb:       "created",
		MemberIDs:  lo.Map(entries, func(entry model.PayrollExportEntry, _ int) uuid.UUID { return entry.MemberID }),
		NewValues: audit.Values{
			"periodStart":  period.StartDate,
			"periodEnd":    period.EndDate,
			"revision":     draft.export.Revision,
			"memberCount":  draft.export.MemberCount,
			"omittedCount": draft.export.OmittedCount,
		},
	})
}

// GetExport returns an export with the members whom it omits.
func (s *Service) GetExport(ctx context.Context, actor authorization.Actor, id uuid.UUID) (api.PayrollExport, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.PayrollExport{}, err
	}
	return loadAPIExport(s.store.Read(ctx, actor.Scope()), id)
}

// ListExports returns one page of exports, newest first.
func (s *Service) ListExports(ctx context.Context, actor authorization.Actor, params api.ListPayrollExportsParams) (api.PayrollExportList, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.PayrollExportList{}, err
	}
	tx := s.store.Read(ctx, actor.Scope())
	exports, nextCursor, err := exportOrder.FindPage(tx.Query().Omit("omitted_members"), params.Cursor, params.Limit)
	if err != nil {
		return api.PayrollExportList{}, err
	}
	items, err := loadAPIExports(tx, exports...)
	return api.PayrollExportList{Items: items, NextCursor: nextCursor}, err
}

func loadAPIExport(tx *database.Tx, id uuid.UUID) (api.PayrollExport, error) {
	export, err := database.GetByID[model.PayrollExport](tx, id)
	if err != nil {
		return api.PayrollExport{}, err
	}
	items, err := loadAPIExports(tx, export)
	return items[0], err
}

func loadAPIExports(tx *database.Tx, exports ...model.PayrollExport) ([]api.PayrollExport, error) {
	names, err := database.LoadMemberNames(tx, lo.Map(exports, func(export model.PayrollExport, _ int) uuid.UUID { return export.CreatorID }))
	return lo.Map(exports, func(export model.PayrollExport, _ int) api.PayrollExport {
		return api.PayrollExport{ID: export.ID, Summary: toAPISummary(export), Creator: *names.FindRef(&export.CreatorID), CreatedAt: export.CreatedAt}
	}), err
}

func toAPISummary(export model.PayrollExport) api.PayrollExportSummary {
	return api.PayrollExportSummary{
		PeriodStart:    export.PeriodStart,
		PeriodEnd:      export.PeriodEnd,
		Revision:       export.Revision,
		MemberCount:    export.MemberCount,
		OmittedCount:   export.OmittedCount,
		OmittedMembers: lo.EmptyableToPtr(export.OmittedMembers),
		Totals:         export.Totals,
	}
}
