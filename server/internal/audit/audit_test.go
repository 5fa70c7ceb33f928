package audit_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/internal/audit"
	"turnout/server/internal/database"
	"turnout/server/test/testserver"
)

func TestRecord_RejectsActionMissingFromContract(t *testing.T) {
	t.Parallel()

	err := audit.Record(&database.Tx{}, audit.Entry{RecordType: api.RecordTypeShift, Verb: "renamed"})

	assert.ErrorContains(t, err, `action "shift.renamed" is not an AuditAction`)
}

func TestAuditEntries_AreAppendOnlyInPostgreSQL(t *testing.T) {
	t.Parallel()
	s := testserver.Start(t)

	for _, statement := range []string{
		"UPDATE audit_entries SET reason = 'edited'",
		"DELETE FROM audit_entries",
		"TRUNCATE audit_entries",
	} {
		assert.ErrorContains(t, s.App.Store.DB.Exec(statement).Error, "append-only", statement)
	}
}
