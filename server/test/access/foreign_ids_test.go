package access_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
)

func (f *fixture) testForeignIDs(t *testing.T) {
	f.runForEachRow(t, row.requiresSession, func(t *testing.T, tableRow row) {
		validRequest, foreignRequest := tableRow.buildRequest(), f.foreign.rows[tableRow.index].buildRequest()
		for _, input := range validRequest.listReplaceableFields() {
			foreignID := foreignRequest.getValue(input.pointer...)
			if input.schema.Format != "uuid" || foreignID == nil || foreignID == newRecordID {
				continue
			}
			// The last allowed caller has the most permissions.
			for _, sender := range lo.Uniq([]caller{tableRow.allowed[0], lo.LastOrEmpty(tableRow.allowed)}) {
				actual := f.sendAndRevert(f.clients[sender], validRequest.replaceValue(input.pointer, foreignID))

				assertRefusal(t, http.StatusNotFound, actual)
				assertIsolatedFrom(t, f.foreign, actual)
			}
		}
	})
}

func (f *fixture) testClientIDOfForeignRecord(t *testing.T) {
	f.runForEachRow(t, row.hasClientID, func(t *testing.T, tableRow row) {
		sender := tableRow.allowed[0]
		foreignResult := f.sendAndKeep(f.foreign.clients[sender], f.foreign.rows[tableRow.index].buildRequest())
		require.True(t, foreignResult.isSuccess(), "%s", foreignResult)

		actual := f.sendAndKeep(f.clients[sender], tableRow.buildRequest())

		assertIsolatedFrom(t, f.foreign, actual)
		if !actual.isSuccess() {
			assertRefusal(t, http.StatusConflict, actual)
		}
	})
}
