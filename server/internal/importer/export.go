package importer

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/spreadsheet"
	"turnout/server/internal/timeoff"
)

const maxExportDays = 366

var (
	memberTitles      = []string{"Name", "Email", "Employee Number", "Role", "Units", "Positions", "Hire Date", "Phone"}
	shiftTitles       = []string{"Date", "Start", "End", "Unit", "Position", "Employee", "Notes"}
	shiftColumnWidths = []float64{19, 8, 10, 22, 20, 30, 40}
)

// ShiftFilter selects the shifts that start from From and before To.
type ShiftFilter struct {
	From   time.Time
	To     time.Time
	UnitID *uuid.UUID
}

// ExportMembers returns the active members with their available balances.
func (s *Service) ExportMembers(ctx context.Context, actor authorization.Actor, format spreadsheet.Format) (spreadsheet.File, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return spreadsheet.File{}, err
	}
	tx := s.store.Read(ctx, actor.Scope())
	lookups, err := loadLookups(tx)
	if err != nil {
		return spreadsheet.File{}, err
	}
	ptoTypes, err := database.FindAll[model.PtoType](tx.Query().Where("NOT archived").Order("id"))
	if err != nil {
		return spreadsheet.File{}, err
	}
	balances, err := timeoff.LoadBalances(tx, lo.Keys(lookups.directory.membersByID))
	if err != nil {
		return spreadsheet.File{}, err
	}

	header := slices.Concat(memberTitles, lo.Map(ptoTypes, func(ptoType model.PtoType, _ int) string { return formatBalanceTitle(ptoType) }))
	rows := lo.FilterMap(lookups.directory.members, func(member *model.Member, _ int) ([]any, bool) {
		row := []any{
			member.DisplayName, member.Email, lo.FromPtr(member.EmployeeNumber), string(member.Role),
			lookups.units.formatList(member.UnitIDs), lookups.positions.formatList(member.PositionIDs),
			string(lo.FromPtr(member.HireDate)), lo.FromPtr(member.Phone),
		}
		for _, ptoType := range ptoTypes {
			row = append(row, balances.Get(member.ID, ptoType.ID).Available.InexactFloat64())
		}
		return row, member.Active
	})
	return spreadsheet.WriteFile(spreadsheet.Table{Header: header, Rows: rows}, fmt.Sprintf("members-%s", tx.Today()), format)
}

// ExportShifts returns the published and open shifts of filter. The XLSX file is laid out as a roster.
func (s *Service) ExportShifts(ctx context.Context, actor authorization.Actor, filter ShiftFilter, format spreadsheet.Format) (spreadsheet.File, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return spreadsheet.File{}, err
	}
	tx := s.store.Read(ctx, actor.Scope())
	shifts, err := loadExportedShifts(tx, filter)
	if err != nil {
		return spreadsheet.File{}, err
	}
	// After the shifts, so that it has every member whom they name.
	lookups, err := loadLookups(tx)
	if err != nil {
		return spreadsheet.File{}, err
	}
	location := tx.Location()
	rows := lo.Map(shifts, func(shift model.Shift, _ int) rosterRow { return lookups.toRosterRow(shift, location) })
	sortRoster(rows)

	table := spreadsheet.Table{Header: shiftTitles, Rows: lo.Map(rows, func(row rosterRow, _ int) []any { return row.toCells(format) })}
	firstDate, lastDate := orgtime.DateOf(filter.From, location), orgtime.DateOf(filter.To.Add(-time.Nanosecond), location)
	baseName := fmt.Sprintf("schedule-%s-%s", firstDate, lastDate)
	if format == spreadsheet.FormatCSV {
		return spreadsheet.WriteFile(table, baseName, format)
	}
	title := fmt.Sprintf("%s: %s – %s", tx.Organization.Name, firstDate, lastDate)
	return spreadsheet.WritePrintableWorkbook(table, baseName, spreadsheet.PrintLayout{Title: title, ColumnWidths: shiftColumnWidths})
}

func loadExportedShifts(tx *database.Tx, filter ShiftFilter) ([]model.Shift, error) {
	interval, err := orgtime.NewQueryRange(filter.From, filter.To, maxExportDays)
	if err != nil {
		return nil, err
	}
	query := tx.Query().Select("unit_id", "position_id", "start_at", "end_at", "assignee_id", "notes").
		Where("status IN ? AND start_at >= ? AND start_at < ?", []api.ShiftStatus{api.ShiftStatusPublished, api.ShiftStatusOpen}, interval.Start, interval.End)
	if filter.UnitID != nil {
		if _, err := database.GetByID[model.Unit](tx, *filter.UnitID); err != nil {
			return nil, err
		}
		query = query.Where("unit_id = ?", filter.UnitID)
	}
	shifts, err := database.FindAll[model.Shift](query.Limit(spreadsheet.MaxRowCount + 1))
	if len(shifts) > spreadsheet.MaxRowCount {
		return nil, apperror.Invalid("export_too_large", "range has more than %d shifts", spreadsheet.MaxRowCount).
			WithParams(apperror.Params{"maxCount": spreadsheet.MaxRowCount})
	}
	return shifts, err
}
