package testserver

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"io/fs"
	"strings"
	"sync"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/clock"
	"turnout/server/internal/database"
	"turnout/server/migrations"
	"turnout/server/test/localenv"
)

// ensureTemplate returns the name of a migrated, empty database. The name changes with the migrations.
var ensureTemplate = sync.OnceValues(func() (string, error) {
	hash := sha256.New()
	for _, path := range lo.Must(fs.Glob(migrations.Files, "*.sql")) {
		hash.Write(lo.Must(migrations.Files.ReadFile(path)))
	}
	name := fmt.Sprintf("turnout_template_%x", hash.Sum(nil)[:6])

	ctx := context.Background()
	return name, localenv.UseCluster(ctx, func(cluster localenv.Cluster) error {
		return cluster.EnsureDatabase(ctx, name, func(databaseURL string) error {
			store, err := database.Open(databaseURL, 2, clock.System{})
			if err != nil {
				return err
			}
			return errors.Join(store.Migrate(ctx), store.Pool.Close())
		})
	})
})

// CreateDatabase returns the address of a migrated, empty database that is dropped when the test ends.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	templateName, err := ensureTemplate()
	require.NoError(t, err)

	ctx := context.Background()
	name := "turnout_test_" + strings.ToLower(rand.Text())
	require.NoError(t, localenv.UseCluster(ctx, func(cluster localenv.Cluster) error { return cluster.CreateDatabase(ctx, name, templateName) }))
	t.Cleanup(func() {
		require.NoError(t, localenv.UseCluster(ctx, func(cluster localenv.Cluster) error { return cluster.DropDatabase(ctx, name) }))
	})
	return lo.Must(localenv.BuildDatabaseURL(name))
}
