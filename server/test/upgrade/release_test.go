// Package upgrade_test checks that this version opens the database of every release in testdata.
package upgrade_test

import (
	"encoding/json"
	"flag"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/clock"
	"turnout/server/internal/database"
	"turnout/server/test/testserver"
)

var releaseToWrite = flag.String("write-release", "", "version under which to write the current format to testdata")

// nonPortableLines matches pg_dump's comments, its psql commands, and a setting that PostgreSQL 15 lacks.
var nonPortableLines = regexp.MustCompile(`(?m)^(--.*|\\(un)?restrict .*|SET transaction_timeout .*|)\n`)

// clientState is what a release had issued when its database was dumped, and what must keep working.
type clientState struct {
	Now            time.Time `json:"now"`
	JWTSecret      string    `json:"jwtSecret"`
	AdminToken     string    `json:"adminToken"`
	WorkerToken    string    `json:"workerToken"`
	ColleagueToken string    `json:"colleagueToken"`
	PayrollFile    string    `json:"payrollFile"`
	FeedPath       string    `json:"feedPath"`
}

// upgradedServer is the current server on a release's migrated database.
type upgradedServer struct {
	*testserver.Server
	admin, worker, colleague *testserver.Client
	state                    clientState
	// dumpedIDs holds the row ids of each table before the migration.
	dumpedIDs map[string][]string
}

func writeRelease(t *testing.T, version string) {
	server := testserver.Start(t)
	state := createSampleData(t, server)
	db := server.App.Store.DB
	for _, table := range lo.Must(db.Migrator().GetTables()) {
		assert.NotZero(t, lo.Must(database.Count(db.Table(table))), "createSampleData adds no row to table %s", table)
	}
	// testserver.Start adds an organization with the original code to the loaded dump.
	require.NoError(t, db.Exec("UPDATE organizations SET code = 'UPGRADED'").Error)

	command := exec.Command("pg_dump", "--inserts", "--no-owner", "--no-privileges", "--no-comments", server.Config.DatabaseURL)
	command.Stderr = t.Output()
	dump, err := command.Output()
	require.NoError(t, err)
	basePath := filepath.Join("testdata", version)
	require.NoError(t, os.WriteFile(basePath+".sql", nonPortableLines.ReplaceAll(dump, nil), 0o644))
	require.NoError(t, os.WriteFile(basePath+".json", append(lo.Must(json.MarshalIndent(state, "", "  ")), '\n'), 0o644))
}

func startUpgradedServer(t *testing.T, dumpPath string) upgradedServer {
	var state clientState
	require.NoError(t, json.Unmarshal(lo.Must(os.ReadFile(strings.TrimSuffix(dumpPath, ".sql")+".json")), &state))
	databaseURL := testserver.CreateUnmigratedDatabase(t)
	loadDump(t, databaseURL, dumpPath)

	store := lo.Must(database.Open(databaseURL, 2, clock.System{}))
	defer store.Pool.Close()
	dumpedIDs := loadIDsByTable(t, store)
	require.NoError(t, store.Migrate(t.Context()))
	requireSchemaOfNewDatabase(t, store)

	server := testserver.Start(t, testserver.WithSettings(map[string]string{"DATABASE_URL": databaseURL, "JWT_SECRET": state.JWTSecret}))
	server.Clock.FreezeAt(state.Now)
	return upgradedServer{
		Server:    server,
		admin:     server.NewClientWithToken(state.AdminToken),
		worker:    server.NewClientWithToken(state.WorkerToken),
		colleague: server.NewClientWithToken(state.ColleagueToken),
		state:     state,
		dumpedIDs: dumpedIDs,
	}
}

// loadDump has its own connection, because a dump changes the session's settings.
func loadDump(t *testing.T, databaseURL, dumpPath string) {
	store := lo.Must(database.Open(databaseURL, 1, clock.System{}))
	defer store.Pool.Close()
	_, err := store.Pool.ExecContext(t.Context(), string(lo.Must(os.ReadFile(dumpPath))))
	require.NoError(t, err)
}

func requireSchemaOfNewDatabase(t *testing.T, store *database.Store) {
	const schemaQuery = `
		SELECT concat_ws(' ', table_name, column_name, udt_name, is_nullable) FROM information_schema.columns WHERE table_schema = 'public'
		UNION ALL SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
		UNION ALL SELECT concat_ws(' ', conname, pg_get_constraintdef(oid, true)) FROM pg_constraint
			WHERE connamespace = 'public'::regnamespace AND contype <> 'n'`
	missing, unexpected := lo.Difference(queryStrings(t, testserver.Start(t).App.Store, schemaQuery), queryStrings(t, store, schemaQuery))
	require.Empty(t, append(missing, unexpected...),
		"a migration was edited after this dump; use a new migration, or -write-release if its version is not released yet")
}

func loadIDsByTable(t *testing.T, store *database.Store) map[string][]string {
	tables := queryStrings(t, store, "SELECT table_name FROM information_schema.columns WHERE column_name = 'id' AND data_type = 'uuid'")
	return lo.SliceToMap(tables, func(table string) (string, []string) { return table, queryStrings(t, store, "SELECT id FROM "+table) })
}

func queryStrings(t *testing.T, store *database.Store, query string) []string {
	var values []string
	require.NoError(t, store.DB.Raw(query).Scan(&values).Error)
	return values
}
