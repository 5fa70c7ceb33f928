// Package database connects to PostgreSQL and runs organization-scoped reads and transactions.
package database

import (
	"cmp"
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"turnout/server/internal/clock"
	"turnout/server/migrations"
)

const (
	// insertBatchSize keeps a multi-row INSERT under PostgreSQL's limit of 65,535 parameters.
	insertBatchSize = 1000
	// lockTimeout is below the app's 15-second request timeout, so that a blocked write gets an answer.
	lockTimeout = "10s"
	// idleTransactionTimeout releases the locks of a server that is suspended or has lost its network.
	idleTransactionTimeout = "30s"
	defaultConnectTimeout  = 10 * time.Second
)

// Store is the connection pool together with the clock that timestamps its transactions.
type Store struct {
	// DB is not scoped to an organization. Features use Read and the Write functions.
	DB   *gorm.DB
	Pool *sql.DB

	clock           clock.Clock
	commitListeners []CommitListener
}

// Open creates a pool of up to maxConnections and checks that the database answers.
func Open(databaseURL string, maxConnections int, clock clock.Clock) (*Store, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connectionConfig.RuntimeParams["lock_timeout"] = lockTimeout
	connectionConfig.RuntimeParams["idle_in_transaction_session_timeout"] = idleTransactionTimeout
	connectionConfig.ConnectTimeout = cmp.Or(connectionConfig.ConnectTimeout, defaultConnectTimeout)

	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(registerTypes))
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		SkipDefaultTransaction: true,
		CreateBatchSize:        insertBatchSize,
		Logger:                 logger.Discard, // Errors are returned to the caller, and bound values stay out of logs.
	})
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err)
	}
	return &Store{DB: db, Pool: pool, clock: clock}, nil
}

// Now returns the injected clock's time in UTC, at the precision that PostgreSQL stores.
func (s *Store) Now() time.Time { return s.clock.Now().UTC().Truncate(time.Microsecond) }

// Migrate applies the pending migrations. Servers that start together take turns.
func (s *Store) Migrate(ctx context.Context) error {
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, s.Pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}
