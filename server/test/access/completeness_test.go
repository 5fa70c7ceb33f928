package access_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"turnout/server/test/testserver"
)

// groupRowsByRoute returns the table of an organization whose ids are all zero, which needs no server.
func groupRowsByRoute() map[string][]row {
	rows := buildRows(&organization{Organization: &testserver.Organization{}, counterpart: &testserver.Client{}})
	return lo.GroupBy(rows, func(tableRow row) string { return tableRow.route })
}

func TestTable_HasRowForEveryOperation(t *testing.T) {
	t.Parallel()

	routesWithoutRow, routesWithoutOperation := lo.Difference(lo.Keys(getOperations()), lo.Keys(groupRowsByRoute()))

	assert.Empty(t, routesWithoutRow, "operations of openapi.yaml without a row")
	assert.Empty(t, routesWithoutOperation, "rows without an operation in openapi.yaml")
}

// An id that no row sets would never be replaced by a foreign one, and a field without its parent never by a malformed one.
func TestTable_SetsEveryIDAndEveryParentOfField(t *testing.T) {
	t.Parallel()
	for route, rows := range lo.PickByKeys(groupRowsByRoute(), lo.Keys(getOperations())) {
		for _, input := range listFields(getOperations()[route]) {
			pointer := lo.Ternary(input.schema.Format == "uuid", input.pointer, input.getParentPointer())

			isSet := lo.SomeBy(rows, func(tableRow row) bool { return tableRow.buildRequest().getValue(pointer...) != nil })

			assert.True(t, isSet, "no row of %s sets %v", route, pointer)
		}
	}
}
