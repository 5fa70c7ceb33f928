// Package localenv finds the developer's PostgreSQL and Redis, and creates databases for tests and the dev server.
package localenv

import (
	"cmp"
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"io/fs"
	"net/url"
	"os"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"turnout/server/internal/clock"
	"turnout/server/internal/database"
)

// GetDatabaseURL returns DATABASE_URL. The default is PostgreSQL's local socket as the current user.
func GetDatabaseURL() string { return cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///turnout_dev") }

// GetRedisURL returns REDIS_URL. The default is the usual local port.
func GetRedisURL() string { return cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379") }

// BuildDatabaseURL returns the address of another database on the server of GetDatabaseURL.
func BuildDatabaseURL(databaseName string) (string, error) {
	address, err := url.Parse(GetDatabaseURL())
	if err != nil || address.Scheme == "" {
		return "", errors.New("DATABASE_URL is not a postgres:// URL")
	}
	address.Path = "/" + databaseName
	return address.String(), nil
}

// HashScripts returns a short hash of the SQL files in directories, for the name of the template that they build.
func HashScripts(directories ...fs.FS) string {
	hash := sha256.New()
	for _, directory := range directories {
		for _, path := range lo.Must(fs.Glob(directory, "*.sql")) {
			hash.Write(lo.Must(fs.ReadFile(directory, path)))
		}
	}
	return fmt.Sprintf("%x", hash.Sum(nil)[:6])
}

// MigrateDatabase applies the pending migrations to the database at databaseURL.
func MigrateDatabase(ctx context.Context, databaseURL string) error {
	store, err := database.Open(databaseURL, 2, clock.System{})
	if err != nil {
		return err
	}
	return errors.Join(store.Migrate(ctx), store.Pool.Close())
}

// Cluster is a connection to the maintenance database, from which others are created and dropped.
type Cluster struct {
	*pgx.Conn
}

// UseCluster calls operation with a connection that it closes afterwards.
func UseCluster(ctx context.Context, operation func(Cluster) error) error {
	address, err := BuildDatabaseURL("postgres")
	if err != nil {
		return err
	}
	connection, err := pgx.Connect(ctx, address)
	if err != nil {
		return fmt.Errorf("PostgreSQL is not reachable; start it or set DATABASE_URL: %w", err)
	}
	return errors.Join(operation(Cluster{connection}), connection.Close(ctx))
}

// HasDatabase reports whether the database exists.
func (c Cluster) HasDatabase(ctx context.Context, name string) (bool, error) {
	var exists bool
	err := c.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	return exists, err
}

// CreateDatabase creates a copy of templateName.
func (c Cluster) CreateDatabase(ctx context.Context, name, templateName string) error {
	if _, err := c.Exec(ctx, "CREATE DATABASE "+quoteName(name)+" TEMPLATE "+quoteName(templateName)+" ENCODING 'UTF8'"); err != nil {
		return fmt.Errorf("create PostgreSQL database %s as the role of DATABASE_URL: %w", name, err)
	}
	return nil
}

// DropDatabase drops the database if it exists, closing its connections.
func (c Cluster) DropDatabase(ctx context.Context, name string) error {
	_, err := c.Exec(ctx, "DROP DATABASE IF EXISTS "+quoteName(name)+" WITH (FORCE)")
	return err
}

// EnsureDatabase creates the database unless it exists, and fills it by calling populate with its address.
// Concurrent callers wait for the first, and an interrupted populate leaves no database under name.
func (c Cluster) EnsureDatabase(ctx context.Context, name string, populate func(databaseURL string) error) error {
	// The lock ends with the connection.
	if _, err := c.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", name); err != nil {
		return err
	}
	if exists, err := c.HasDatabase(ctx, name); err != nil || exists {
		return err
	}
	stagingName := name + "_staging"
	stagingURL, err := BuildDatabaseURL(stagingName)
	if err := errors.Join(err, c.DropDatabase(ctx, stagingName), c.CreateDatabase(ctx, stagingName, "template0")); err != nil {
		return err
	}
	if err := populate(stagingURL); err != nil {
		return err
	}
	_, err = c.Exec(ctx, "ALTER DATABASE "+quoteName(stagingName)+" RENAME TO "+quoteName(name))
	return err
}

func quoteName(name string) string { return pgx.Identifier{name}.Sanitize() }
