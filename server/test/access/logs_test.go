package access_test

import (
	"context"
	"log/slog"
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/app"
	"turnout/server/test/fake"
)

var (
	// generatedSecretPattern matches a session token, or the rand.Text of a redirect token or a feed address.
	generatedSecretPattern = regexp.MustCompile(`eyJ[\w-]+\.|[A-Z2-7]{26}`)
	signInCodePattern      = regexp.MustCompile(`\b\d{8}\b`)
)

// logRecorder keeps each line that the server logs, at every level.
type logRecorder struct{ fake.Recorder[string] }

func (r *logRecorder) Write(line []byte) (int, error) {
	_, lineWithoutTime, _ := strings.Cut(string(line), " ")
	return len(line), r.Send(context.Background(), lineWithoutTime)
}

// replaceLogger is a testserver.Option.
func (r *logRecorder) replaceLogger(_ map[string]string, dependencies *app.Dependencies) {
	dependencies.Logger = slog.New(slog.NewTextHandler(r, &slog.HandlerOptions{Level: slog.LevelDebug}))
}

func (f *fixture) assertLogHasNoSecrets(t *testing.T) {
	logText := strings.Join(lo.Uniq(f.log.ListMessages()), "")
	secrets := []string{"example.org", signInCode, codeVerifier, f.feedID, privatePushToken, privateLatitude, privateLongitude}
	for _, message := range f.server.Mailer.ListMessages() {
		secrets = append(secrets, signInCodePattern.FindAllString(message.Subject, 1)...)
	}

	assert.Contains(t, logText, "route=/auth/verify", "expected the request log to be recorded")
	assert.Empty(t, findSubstrings(logText, secrets), "secrets in the log")
	assert.Empty(t, generatedSecretPattern.FindAllString(logText, -1), "secrets in the log")
}

// PostgreSQL describes a violated check with every value of the row. startFixture checks the log for them.
func TestFailedWrites_KeepRowValuesOutOfResponseAndLog(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.journal.executeSQL(`DO $$ BEGIN EXECUTE (
		SELECT string_agg(format(
			'ALTER TABLE %I ADD CONSTRAINT injected_failure CHECK (current_query() ~ ''revert_changes'') NOT VALID', table_name
		), ';') FROM journal.tables
	); END $$`)

	f.runForEachRow(t, includeEveryRow, func(t *testing.T, tableRow row) {
		actual := f.sendAndRevert(f.clients[tableRow.allowed[0]], tableRow.buildRequest())

		if !actual.isSuccess() {
			assertRefusal(t, http.StatusInternalServerError, actual)
			assert.JSONEq(t, `{"code": "internal", "reason": "internal server error", "params": {}}`, string(actual.Body))
		}
	})

	assert.Contains(t, strings.Join(f.log.ListMessages(), ""), "injected_failure")
}
