package database

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
)

// rowLock is weaker than FOR UPDATE, which deadlocks with foreign-key checks.
var rowLock = clause.Locking{Strength: "NO KEY UPDATE"}

// Scope names the organization that an operation works on and the member who asked for it.
type Scope struct {
	Organization model.Organization
	// ActorID is nil in a background job.
	ActorID *uuid.UUID
}

// Tx is one operation's access to the database: a transaction from Write, or autocommit from Read.
type Tx struct {
	Scope
	// DB is not filtered by organization. Start a SELECT or UPDATE from Query.
	DB *gorm.DB
	// Now is the one timestamp of the operation. GORM also writes it to CreatedAt and UpdatedAt.
	Now time.Time

	liveUpdates []LiveUpdate
}

// Read returns a Tx for queries that take no lock and write nothing.
func (s *Store) Read(ctx context.Context, scope Scope) *Tx { return s.newTx(ctx, s.DB, scope) }

func (s *Store) newTx(ctx context.Context, db *gorm.DB, scope Scope) *Tx {
	tx := &Tx{Scope: scope, Now: s.Now()}
	tx.DB = db.Session(&gorm.Session{Context: ctx, NowFunc: func() time.Time { return tx.Now }})
	return tx
}

// Write runs operation in a transaction and, after the commit, publishes its live updates.
func Write[T any](ctx context.Context, store *Store, scope Scope, operation func(*Tx) (T, error)) (T, error) {
	var result T
	var tx *Tx
	err := store.DB.WithContext(ctx).Transaction(func(db *gorm.DB) (err error) {
		tx = store.newTx(ctx, db, scope)
		result, err = operation(tx)
		return err
	})
	if err != nil {
		var zero T
		return zero, TranslateError(err)
	}
	store.notifyCommitListeners(tx.liveUpdates)
	return result, nil
}

// WriteLocked is Write with the organization row locked first. Every write to shifts, bids, swaps,
// time off, balances or members uses it, so what operation reads cannot change before the commit.
func WriteLocked[T any](ctx context.Context, store *Store, scope Scope, operation func(*Tx) (T, error)) (T, error) {
	return Write(ctx, store, scope, func(tx *Tx) (T, error) {
		var organization model.Organization
		if err := tx.DB.Clauses(rowLock).Where("id = ?", scope.Organization.ID).Take(&organization).Error; err != nil {
			var zero T
			return zero, fmt.Errorf("lock organization id=%s: %w", scope.Organization.ID, err)
		}
		// Both may have changed during the wait for the lock.
		tx.Organization, tx.Now = organization, store.Now()
		return operation(tx)
	})
}

// Exec is Write for an operation without a result.
func Exec(ctx context.Context, store *Store, scope Scope, operation func(*Tx) error) error {
	_, err := Write(ctx, store, scope, addEmptyResult(operation))
	return err
}

// ExecLocked is WriteLocked for an operation without a result.
func ExecLocked(ctx context.Context, store *Store, scope Scope, operation func(*Tx) error) error {
	_, err := WriteLocked(ctx, store, scope, addEmptyResult(operation))
	return err
}

func addEmptyResult(operation func(*Tx) error) func(*Tx) (struct{}, error) {
	return func(tx *Tx) (struct{}, error) { return struct{}{}, operation(tx) }
}

// LockMembers locks member rows in id order. Punches, corrections and timecard approvals take this lock.
// A transaction that also needs the organization lock takes that one first.
func (tx *Tx) LockMembers(memberIDs ...uuid.UUID) error {
	var lockedIDs []uuid.UUID
	// The subquery hides the array's length, or PostgreSQL would plan the statement again for every punch.
	err := tx.Query().Model(&model.Member{}).Clauses(rowLock).
		Where("id = ANY((SELECT ?::uuid[])::uuid[])", model.IDList(memberIDs)).Order("id").Pluck("id", &lockedIDs).Error
	if err != nil {
		return fmt.Errorf("lock %d members: %w", len(memberIDs), err)
	}
	return nil
}

// Query starts a statement that matches only the organization's rows.
func (tx *Tx) Query() *gorm.DB {
	column := clause.Column{Table: clause.CurrentTable, Name: "organization_id"}
	return tx.DB.Where(clause.Eq{Column: column, Value: tx.Organization.ID})
}

// Location returns the organization's time zone.
func (tx *Tx) Location() *time.Location { return tx.Organization.Location() }

// Today returns the date of Now in the organization's time zone.
func (tx *Tx) Today() orgtime.Date { return orgtime.DateOf(tx.Now, tx.Location()) }
