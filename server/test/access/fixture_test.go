package access_test

import (
	"fmt"
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"turnout/server/test/testserver"
)

var uuidPattern = regexp.MustCompile(`[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}`)

// fixture is a server with a populated organization. Subtests share it, so each must revert its changes.
// When the last one ends, the server's log is checked for secrets.
type fixture struct {
	*organization
	server  *testserver.Server
	journal journal
	log     *logRecorder
	// foreign is a second populated organization, for the tests that need one.
	foreign *organization
}

// result is a response with the row changes that its request committed.
type result struct {
	*testserver.Response
	request request
	changes []rowChange
}

func startFixture(t *testing.T) *fixture {
	f := &fixture{log: &logRecorder{}}
	f.server = testserver.Start(t, f.log.replaceLogger)
	f.journal = installJournal(t, f.server.App.Store)
	f.organization = f.addOrganization("MAPLE-RIDGE")
	t.Cleanup(func() { f.assertLogHasNoSecrets(t) })
	return f
}

func (f *fixture) addOrganization(code string) *organization {
	added := createOrganization(f.server, code)
	added.identifiers = append(lo.Uniq(uuidPattern.FindAllString(fmt.Sprint(f.journal.listChanges()), -1)), code)
	f.journal.setBaseline()
	added.rows = buildRows(added)
	return added
}

// runForEachRow runs a subtest for each HTTP row that isIncluded accepts, and reverts its changes.
func (f *fixture) runForEachRow(t *testing.T, isIncluded func(row) bool, runSubtest func(*testing.T, row)) {
	for _, tableRow := range f.rows {
		if !tableRow.isSocket() && isIncluded(tableRow) {
			t.Run(tableRow.getOperation().OperationID, func(t *testing.T) { runSubtest(t, tableRow) })
			f.journal.revertChanges()
		}
	}
}

func includeEveryRow(row) bool { return true }

// sendAndKeep sends a request and leaves its changes in the database.
func (f *fixture) sendAndKeep(client *testserver.Client, sent request) result {
	earlierChangeCount := len(f.journal.listChanges())
	return result{sent.sendAs(client), sent, f.journal.listChanges()[earlierChangeCount:]}
}

// sendAndRevert sends a request to the baseline state and restores that state.
func (f *fixture) sendAndRevert(client *testserver.Client, sent request) result {
	actual := result{sent.sendAs(client), sent, f.journal.listChanges()}
	if len(actual.changes) > 0 {
		f.journal.revertChanges()
	}
	return actual
}

func (r result) String() string {
	return fmt.Sprintf("%.600s: status %d, body %.400s", r.request, r.Status, r.Body)
}

func (r result) isSuccess() bool { return r.Status < http.StatusMultipleChoices }

// findDisclosedValues returns those of values that the response has and the request did not.
func (r result) findDisclosedValues(values []string) []string {
	found := findSubstrings(string(r.Body), values)
	return lo.Without(found, findSubstrings(r.request.String(), found)...)
}

func findSubstrings(text string, candidates []string) []string {
	return lo.Filter(candidates, func(candidate string, _ int) bool { return strings.Contains(text, candidate) })
}

func assertRefusal(t *testing.T, expectedStatus int, actual result) {
	t.Helper()
	assert.Equal(t, expectedStatus, actual.Status, "%s", actual)
	assert.Empty(t, actual.changes, "%s", actual)
}

// assertIsolatedFrom asserts that a request neither read, changed nor stored a reference to a record of foreign.
func assertIsolatedFrom(t *testing.T, foreign *organization, actual result) {
	t.Helper()
	assert.Empty(t, actual.findDisclosedValues(foreign.identifiers), "response of %s", actual)
	assert.Empty(t, findSubstrings(fmt.Sprint(actual.changes), foreign.identifiers), "changes of %s", actual)
}
