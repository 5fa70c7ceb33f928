package testserver

import (
	"context"
	"crypto/rand"
	"strings"
	"sync"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"turnout/server/migrations"
	"turnout/server/test/localenv"
)

// ensureTemplate returns the name of a migrated, empty database. The name changes with the migrations.
var ensureTemplate = sync.OnceValues(func() (string, error) {
	name := "turnout_template_" + localenv.HashScripts(migrations.Files)
	ctx := context.Background()
	return name, localenv.UseCluster(ctx, func(cluster localenv.Cluster) error {
		return cluster.EnsureDatabase(ctx, name, func(databaseURL string) error { return localenv.MigrateDatabase(ctx, databaseURL) })
	})
})

// CreateDatabase returns the address of a migrated, empty database that is dropped when the test ends.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	templateName, err := ensureTemplate()
	require.NoError(t, err)
	return copyDatabase(t, templateName)
}

// CreateUnmigratedDatabase returns the address of a database without tables that is dropped when the test ends.
func CreateUnmigratedDatabase(t testing.TB) string { return copyDatabase(t, "template0") }

func copyDatabase(t testing.TB, templateName string) string {
	ctx := context.Background()
	name := "turnout_test_" + strings.ToLower(rand.Text())
	require.NoError(t, localenv.UseCluster(ctx, func(cluster localenv.Cluster) error { return cluster.CreateDatabase(ctx, name, templateName) }))
	t.Cleanup(func() {
		require.NoError(t, localenv.UseCluster(ctx, func(cluster localenv.Cluster) error { return cluster.DropDatabase(ctx, name) }))
	})
	return lo.Must(localenv.BuildDatabaseURL(name))
}
