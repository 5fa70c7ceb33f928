package payroll

import (
	"context"
	"fmt"
	"math"

	"github.com/google/uuid"

	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/spreadsheet"
)

const minutesPerHour = 60

// exportHeader is the same in every language, because payroll systems map columns by name.
var exportHeader = []string{"Employee number", "Name", "Period start", "Period end", "Date", "Pay code", "Minutes", "Decimal hours", "Unit", "Position"}

// WriteExportFile returns an export as a file. It reads only what was stored with the export.
func (s *Service) WriteExportFile(ctx context.Context, actor authorization.Actor, id uuid.UUID, format spreadsheet.Format) (spreadsheet.File, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return spreadsheet.File{}, err
	}
	tx := s.store.Read(ctx, actor.Scope())
	export, err := database.GetByID[model.PayrollExport](tx, id)
	if err != nil {
		return spreadsheet.File{}, err
	}
	entries, err := database.FindAll[model.PayrollExportEntry](tx.Query().Where("export_id = ?", id).Order("sort_index"))
	if err != nil {
		return spreadsheet.File{}, err
	}

	table := spreadsheet.Table{Header: exportHeader}
	for _, entry := range entries {
		for _, line := range entry.Lines {
			table.Rows = append(table.Rows, []any{
				entry.EmployeeNumber, entry.MemberName, string(export.PeriodStart), string(export.PeriodEnd), string(line.Date),
				line.PayCode, line.Minutes, convertToDecimalHours(line.Minutes), line.UnitName, line.PositionName,
			})
		}
	}
	return spreadsheet.WriteFile(table, fmt.Sprintf("payroll-%s-r%d", export.PeriodStart, export.Revision), format)
}

// convertToDecimalHours rounds to four decimals, so that the rounding of a period's rows adds up to less than a minute.
func convertToDecimalHours(minutes int) float64 {
	const scale = 10_000
	return math.Round(float64(minutes)/minutesPerHour*scale) / scale
}
