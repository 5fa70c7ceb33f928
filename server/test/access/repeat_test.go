package access_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/test/testserver"
)

func TestRepeatedWrites(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	t.Run("a repeated write changes nothing", f.testSequentialRepeats)
	t.Run("concurrent repeats of a create write once", f.testConcurrentRepeats)
	t.Run("another member who reuses the id does not get the record", f.testRepeatsByAnotherMember)
}

func countChangesByTable(changes []rowChange) map[string]int {
	return lo.CountValuesBy(changes, func(change rowChange) string { return change.TableName })
}

func (f *fixture) testSequentialRepeats(t *testing.T) {
	isIncluded := func(tableRow row) bool { return tableRow.isWrite() && !tableRow.writesOnRepeat }

	f.runForEachRow(t, isIncluded, func(t *testing.T, tableRow row) {
		sender := f.clients[tableRow.allowed[0]]
		first := f.sendAndKeep(sender, tableRow.buildRequest())
		require.True(t, first.isSuccess(), "%s", first)

		repeated := f.sendAndKeep(sender, tableRow.buildRequest())

		assert.Empty(t, repeated.changes)
		assert.Less(t, repeated.Status, http.StatusInternalServerError, "%s", repeated)
		if tableRow.hasClientID() {
			assert.Equal(t, string(first.Body), string(repeated.Body))
		}
	})
}

func (f *fixture) testConcurrentRepeats(t *testing.T) {
	f.runForEachRow(t, row.hasClientID, func(t *testing.T, tableRow row) {
		sender, create := f.clients[tableRow.allowed[0]], tableRow.buildRequest()
		expected := f.sendAndRevert(sender, create)
		sendCreate := func() *testserver.Response { return create.sendAs(sender) }

		responses := testserver.RunConcurrently(sendCreate, sendCreate)

		assert.Equal(t, []int{expected.Status, expected.Status}, testserver.ListStatuses(responses))
		assert.Equal(t, countChangesByTable(expected.changes), countChangesByTable(f.journal.listChanges()))
	})
}

func (f *fixture) testRepeatsByAnotherMember(t *testing.T) {
	f.runForEachRow(t, row.hasClientID, func(t *testing.T, tableRow row) {
		creator := f.clients[tableRow.allowed[0]]
		created := f.sendAndKeep(creator, tableRow.buildRequest())
		require.True(t, created.isSuccess(), "%s", created)

		for _, sender := range []caller{colleague, otherSupervisor} {
			actual := f.sendAndKeep(f.clients[sender], tableRow.buildRequest())

			assert.Less(t, actual.Status, http.StatusInternalServerError, "%s", actual)
			assert.Empty(t, actual.findDisclosedValues([]string{creator.ID.String(), f.workerID.String()}), "%s", actual)
			// A success must have stored the sender's own record, as for a punch, whose clientId is per member.
			expectsChanges := actual.isSuccess() && len(created.changes) > 0
			assert.Equal(t, expectsChanges, len(actual.changes) > 0, "%s", actual)
		}
	})
}
