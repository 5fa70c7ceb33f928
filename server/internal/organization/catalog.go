package organization

import (
	"context"
	"reflect"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/audit"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
)

// maxCatalogSize bounds GET /organization, which returns every row of the three catalogs.
const maxCatalogSize = 2000

// catalog holds the writes that units, positions and PTO types have in common.
type catalog[Row any] struct {
	recordType api.RecordType
	toEntry    func(Row) catalogEntry
	// arrayReferences are the uuid[] columns that can hold a row's id, which no foreign key guards.
	arrayReferences []arrayReference
}

// catalogEntry is the view of a row that catalog works with.
type catalogEntry struct {
	id       uuid.UUID
	name     string
	archived bool
	// details are the row's other fields under their API names.
	details audit.Values
}

func (e catalogEntry) toAuditValues() audit.Values {
	return lo.Assign(e.details, audit.Values{"name": e.name, "archived": e.archived})
}

func writeAsAdmin[T any](ctx context.Context, store *database.Store, actor authorization.Actor, operation func(*database.Tx) (T, error)) (T, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return lo.Empty[T](), err
	}
	return database.WriteLocked(ctx, store, actor.Scope(), operation)
}

// createRow inserts row, or returns the stored row that has its id.
func (c catalog[Row]) createRow(tx *database.Tx, row Row) (Row, error) {
	if existing, err := database.FindByID[Row](tx, new(c.toEntry(row).id)); err != nil || existing != nil {
		return lo.FromPtr(existing), err
	}
	return row, c.insertRows(tx, []Row{row})
}

// insertMissingRows inserts those of rows whose name is new, and returns the stored id for each of rows.
func (c catalog[Row]) insertMissingRows(tx *database.Tx, rows []Row) ([]uuid.UUID, error) {
	storedRows, err := database.FindAll[Row](tx.Query())
	if err != nil {
		return nil, err
	}
	getNameKey := func(row Row) string { return strings.ToLower(c.toEntry(row).name) }
	rowsByName := lo.KeyBy(storedRows, getNameKey)
	var missingRows []Row
	for _, row := range rows {
		if !lo.HasKey(rowsByName, getNameKey(row)) {
			rowsByName[getNameKey(row)] = row
			missingRows = append(missingRows, row)
		}
	}
	ids := lo.Map(rows, func(row Row, _ int) uuid.UUID { return c.toEntry(rowsByName[getNameKey(row)]).id })
	return ids, c.insertRows(tx, missingRows)
}

func (c catalog[Row]) insertRows(tx *database.Tx, rows []Row) error {
	if len(rows) == 0 {
		return nil
	}
	var auditEntries []audit.Entry
	for _, row := range rows {
		entry := c.toEntry(row)
		if err := ValidateName(entry.name); err != nil {
			return err
		}
		auditEntries = append(auditEntries, audit.Entry{RecordType: c.recordType, RecordID: entry.id, Verb: "created", NewValues: entry.toAuditValues()})
	}
	storedCount, err := database.Count(tx.Query().Model(new(Row)))
	if err != nil {
		return err
	}
	if storedCount+len(rows) > maxCatalogSize {
		return apperror.Conflict("catalog_full", "%s count would be %d, maximum is %d", c.recordType, storedCount+len(rows), maxCatalogSize).
			WithParams(apperror.Params{"maxCount": maxCatalogSize})
	}
	if err := database.Insert(tx, rows...); err != nil {
		return err
	}
	tx.PublishToOrganization(api.LiveTopicOrganization)
	return audit.Record(tx, auditEntries...)
}

// updateRow loads a row, changes it with applyPatch, and writes it if it differs.
func (c catalog[Row]) updateRow(tx *database.Tx, id uuid.UUID, applyPatch func(*Row)) (Row, error) {
	row, err := database.GetByID[Row](tx, id)
	if err != nil {
		return row, err
	}
	before := c.toEntry(row)
	applyPatch(&row)
	after := c.toEntry(row)
	if err := ValidateName(after.name); err != nil || reflect.DeepEqual(before, after) {
		return row, err
	}
	if err := database.Update(tx, &row); err != nil {
		return row, err
	}

	verb := "updated"
	if before.archived != after.archived {
		verb = lo.Ternary(after.archived, "archived", "restored")
	}
	tx.PublishToOrganization(api.LiveTopicOrganization)
	return row, audit.Record(tx, audit.Entry{RecordType: c.recordType, RecordID: id, Verb: verb, OldValues: before.toAuditValues(), NewValues: after.toAuditValues()})
}

// deleteRow deletes and returns a row that no record refers to.
func (c catalog[Row]) deleteRow(tx *database.Tx, id uuid.UUID) (Row, error) {
	row, err := database.GetByID[Row](tx, id)
	if err != nil {
		return row, err
	}
	entry := c.toEntry(row)
	if err := c.requireUnreferenced(tx, entry, codeRecordInUse); err != nil {
		return row, err
	}
	if err := database.Delete[Row](tx.Query().Where("id = ?", id)); err != nil {
		return row, err
	}
	tx.PublishToOrganization(api.LiveTopicOrganization)
	return row, audit.Record(tx, audit.Entry{RecordType: c.recordType, RecordID: id, Verb: "deleted", OldValues: entry.toAuditValues()})
}
