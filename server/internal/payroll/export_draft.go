package payroll

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

// exportDraft is the next revision of a pay period, before it is stored.
type exportDraft struct {
	export      model.PayrollExport
	differences []memberDifference
	// refusal is nil when the draft can be stored.
	refusal error
}

// memberDifference is what a member's approved lines add to the lines that are already exported.
type memberDifference struct {
	member model.Member
	lines  []model.PayLine
}

func loadExportDraft(tx *database.Tx, period model.TimecardPeriod) (exportDraft, error) {
	timecards, err := loadTeamTimecards(tx, period, tx.Query())
	if err != nil {
		return exportDraft{}, err
	}
	exportedLines, err := loadExportedLines(tx, period)
	if err != nil {
		return exportDraft{}, err
	}
	revisionCount, err := database.Count(queryExports(tx, period))
	if err != nil {
		return exportDraft{}, err
	}

	var draft exportDraft
	omittedMembers := []api.MemberRef{}
	for _, timecard := range timecards {
		if !timecard.isApproved() {
			if !timecard.isEmpty() {
				omittedMembers = append(omittedMembers, timecard.getMemberRef())
			}
			continue
		}
		approvedLines := bankOvertime(timecard.approval.Lines, timecard.approval.CompTime.BankedMinutes)
		if lines := subtractLines(approvedLines, exportedLines[timecard.member.ID]); len(lines) > 0 {
			draft.differences = append(draft.differences, memberDifference{timecard.member, lines})
		}
	}
	draft.export = model.PayrollExport{
		OrganizationID: tx.Organization.ID,
		PeriodStart:    period.StartDate,
		PeriodEnd:      period.EndDate,
		Revision:       revisionCount + 1,
		MemberCount:    len(draft.differences),
		Totals:         sumLines(draft.listLines()),
		OmittedCount:   len(omittedMembers),
		OmittedMembers: omittedMembers,
		CreatedAt:      tx.Now,
	}
	if draft.refusal = requirePeriodEnded(period, tx.Now); draft.refusal == nil && len(draft.differences) == 0 {
		draft.refusal = apperror.Conflict("nothing_to_export", "no approved timecard of periodStart=%s differs from the exports", period.StartDate)
	}
	return draft, nil
}

func (d exportDraft) hasUnexportedHours() bool {
	return len(d.differences) > 0 || d.export.OmittedCount > 0
}

func (d exportDraft) listLines() []model.PayLine {
	return lo.FlatMap(d.differences, func(difference memberDifference, _ int) []model.PayLine { return difference.lines })
}

// loadEntries returns the differences with the current names and pay codes.
func (d exportDraft) loadEntries(tx *database.Tx) ([]model.PayrollExportEntry, error) {
	codes, err := loadPayCodes(tx)
	if err != nil {
		return nil, err
	}
	lines := d.listLines()
	unitNames, err := database.LoadUnitNames(tx, lo.Map(lines, func(line model.PayLine, _ int) uuid.UUID { return line.UnitID }))
	if err != nil {
		return nil, err
	}
	positionNames, err := database.LoadPositionNames(tx, lo.Map(lines, func(line model.PayLine, _ int) uuid.UUID { return line.PositionID }))
	return lo.Map(d.differences, func(difference memberDifference, index int) model.PayrollExportEntry {
		return model.PayrollExportEntry{
			ExportID:       d.export.ID,
			MemberID:       difference.member.ID,
			OrganizationID: tx.Organization.ID,
			SortIndex:      index,
			EmployeeNumber: lo.FromPtr(difference.member.EmployeeNumber),
			MemberName:     difference.member.DisplayName,
			Lines: lo.Map(difference.lines, func(line model.PayLine, _ int) model.PayrollExportLine {
				return model.PayrollExportLine{
					PayLine: line, PayCode: findPayCode(codes, line), UnitName: unitNames[line.UnitID], PositionName: positionNames[line.PositionID],
				}
			}),
		}
	}), err
}

func queryExports(tx *database.Tx, period model.TimecardPeriod) *gorm.DB {
	return tx.Query().Model(&model.PayrollExport{}).Where("period_start = ?", period.StartDate)
}

func queryExportEntries(tx *database.Tx, period model.TimecardPeriod) *gorm.DB {
	return tx.Query().Model(&model.PayrollExportEntry{}).Where("export_id IN (?)", queryExports(tx, period).Select("id"))
}

// loadExportedLines returns each member's lines of every revision of period.
func loadExportedLines(tx *database.Tx, period model.TimecardPeriod) (map[uuid.UUID][]model.PayLine, error) {
	entries, err := database.FindAll[model.PayrollExportEntry](queryExportEntries(tx, period))
	linesByMember := map[uuid.UUID][]model.PayLine{}
	for _, entry := range entries {
		for _, line := range entry.Lines {
			linesByMember[entry.MemberID] = append(linesByMember[entry.MemberID], line.PayLine)
		}
	}
	return linesByMember, err
}

func loadIsExported(tx *database.Tx, timecard memberTimecard) (bool, error) {
	if timecard.approval == nil {
		return false, nil
	}
	entryCount, err := database.Count(queryExportEntries(tx, timecard.period).Where("member_id = ?", timecard.member.ID))
	return entryCount > 0, err
}
