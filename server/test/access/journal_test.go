package access_test

import (
	_ "embed"
	"testing"

	"github.com/stretchr/testify/require"

	"turnout/server/internal/database"
)

//go:embed testdata/journal.sql
var journalSQL string

// journal lists and reverts the committed row changes of every table.
type journal struct {
	t     *testing.T
	store *database.Store
}

// rowChange has an empty OldRow for an insert and an empty NewRow for a delete.
type rowChange struct {
	TableName, OldRow, NewRow string
}

func installJournal(t *testing.T, store *database.Store) journal {
	installed := journal{t, store}
	installed.executeSQL(journalSQL)
	return installed
}

func (j journal) listChanges() []rowChange {
	changes, err := database.FindAll[rowChange](j.store.DB.Raw("SELECT table_name, old_row, new_row FROM journal.changes ORDER BY sequence"))
	require.NoError(j.t, err)
	return changes
}

// setBaseline makes the current rows the state that revertChanges restores.
func (j journal) setBaseline() { j.executeSQL("TRUNCATE journal.changes") }

func (j journal) revertChanges() { j.executeSQL("CALL journal.revert_changes()") }

func (j journal) executeSQL(statements string) {
	_, err := j.store.Pool.ExecContext(j.t.Context(), statements)
	require.NoError(j.t, err)
}
