package importer

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/audit"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

// errDryRun rolls back the units, positions and PTO types that a preview inserts in order to validate its rows.
var errDryRun = errors.New("dry run")

// Upload is a file and the admin's choices about it. Only Content is required.
type Upload struct {
	FileName        string
	Content         []byte
	IsDryRun        bool
	SheetName       string
	ColumnOverrides []api.ImportColumnOverride
	DateOrder       api.ImportDateOrder
	SendInvitations bool
	SaveAsDrafts    bool
}

// importRun is what the import of either kind of file works with.
type importRun struct {
	*table
	lookups
	tx           *database.Tx
	upload       Upload
	auditEntryID uuid.UUID
}

// rowImporter imports the rows of one kind of file.
type rowImporter interface {
	// planRows completes the report.
	planRows() error
	// writeRows stores a plan that has no problems, and returns the members whom it concerns.
	writeRows() ([]uuid.UUID, error)
}

// ImportFile imports all rows of a file or none. A dry run returns the report with its problems and writes nothing.
func (s *Service) ImportFile(ctx context.Context, actor authorization.Actor, kind api.ImportKind, upload Upload) (api.ImportReport, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.ImportReport{}, err
	}
	ptoTypes, err := database.FindAll[model.PtoType](s.store.Read(ctx, actor.Scope()).Query())
	if err != nil {
		return api.ImportReport{}, err
	}
	table, err := readTable(upload, columnMapper{kind: kind, ptoTypes: ptoTypes})
	if err != nil {
		return api.ImportReport{}, err
	}

	runTransaction := lo.Ternary(upload.IsDryRun, database.Exec, database.ExecLocked)
	err = runTransaction(ctx, s.store, actor.Scope(), func(tx *database.Tx) error { return importTable(tx, kind, table, upload) })
	if errors.Is(err, errDryRun) {
		err = nil
	}
	return table.report, err
}

func importTable(tx *database.Tx, kind api.ImportKind, table *table, upload Upload) error {
	lookups, err := loadLookups(tx)
	if err != nil {
		return err
	}
	run := importRun{table: table, lookups: lookups, tx: tx, upload: upload, auditEntryID: model.NewID()}
	importer := lo.Ternary[rowImporter](kind == api.ImportKindMembers, &memberImport{importRun: run}, &shiftImport{importRun: run})
	if err := importer.planRows(); err != nil {
		return err
	}
	table.sortProblems()
	if upload.IsDryRun {
		return errDryRun
	}
	if table.hasProblems() {
		return newProblemsError(table.report)
	}
	memberIDs, err := importer.writeRows()
	if err != nil || table.report.AddCount+table.report.UpdateCount == 0 {
		return err
	}
	return run.recordImport(kind, memberIDs)
}

func (r importRun) recordImport(kind api.ImportKind, memberIDs []uuid.UUID) error {
	return audit.Record(r.tx, audit.Entry{
		ID:         r.auditEntryID,
		RecordType: api.RecordTypeImport,
		RecordID:   r.auditEntryID,
		Verb:       "completed",
		MemberIDs:  memberIDs,
		NewValues: audit.Values{
			"kind":        kind,
			"fileName":    r.getFileName(),
			"addCount":    r.report.AddCount,
			"updateCount": r.report.UpdateCount,
			"skipCount":   r.report.SkipCount,
		},
	})
}

func (r importRun) getFileName() string { return truncateText(normalizeText(r.upload.FileName)) }
