package database

import (
	"fmt"
	"reflect"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"turnout/server/internal/apperror"
	"turnout/server/internal/model"
)

// FindAll runs query and returns its rows.
func FindAll[T any](query *gorm.DB) ([]T, error) {
	rows := []T{}
	if err := query.Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("load %s rows: %w", getTypeName[T](), err)
	}
	return rows, nil
}

// FindFirst runs query and returns its first row, or nil when there is none.
func FindFirst[T any](query *gorm.DB) (*T, error) {
	var row T
	result := query.Limit(1).Find(&row)
	if result.Error != nil {
		return nil, fmt.Errorf("load %s row: %w", getTypeName[T](), result.Error)
	}
	if result.RowsAffected == 0 {
		return nil, nil
	}
	return &row, nil
}

// FindByID returns the organization's row with the given id, or nil when id is nil or matches none.
// A create calls it with the client-generated id to recognize a repeated request.
func FindByID[T any](tx *Tx, id *uuid.UUID) (*T, error) {
	if id == nil {
		return nil, nil
	}
	return FindFirst[T](tx.Query().Where("id = ?", *id))
}

// GetByID returns the organization's row with the given id, or a 404 error.
func GetByID[T any](tx *Tx, id uuid.UUID) (T, error) {
	row, err := FindByID[T](tx, &id)
	if err == nil && row == nil {
		err = apperror.NotFound("%s id=%s does not exist", getTypeName[T](), id)
	}
	return lo.FromPtr(row), err
}

// GetByIDs returns the organization's rows with the given ids in no particular order,
// or a 404 error when one is missing.
func GetByIDs[T any](tx *Tx, ids []uuid.UUID) ([]T, error) {
	if len(ids) == 0 {
		return nil, nil
	}
	uniqueIDs := model.IDList(lo.Uniq(ids))
	rows, err := FindAll[T](tx.Query().Where("id = ANY(?)", uniqueIDs))
	if err == nil && len(rows) < len(uniqueIDs) {
		return nil, apperror.NotFound("%d of %d %s ids do not exist", len(uniqueIDs)-len(rows), len(uniqueIDs), getTypeName[T]())
	}
	return rows, err
}

// Insert writes rows in batches. It does nothing when rows is empty.
func Insert[T any](tx *Tx, rows ...T) error {
	if len(rows) == 0 {
		return nil
	}
	if err := tx.DB.Create(&rows).Error; err != nil {
		return fmt.Errorf("insert %d %s rows: %w", len(rows), getTypeName[T](), err)
	}
	return nil
}

func getTypeName[T any]() string { return reflect.TypeFor[T]().Name() }

// Update writes every column of a row that the transaction loaded, zero values included.
func Update[T any](tx *Tx, row *T) error {
	if err := tx.DB.Model(row).Select("*").Omit("id").Updates(row).Error; err != nil {
		return fmt.Errorf("update %s row: %w", getTypeName[T](), err)
	}
	return nil
}

// Count returns the number of rows that query matches. The query must name its model or table.
func Count(query *gorm.DB) (int, error) {
	var rowCount int64
	if err := query.Count(&rowCount).Error; err != nil {
		return 0, fmt.Errorf("count rows of %s: %w", query.Statement.Table, err)
	}
	return int(rowCount), nil
}

// Upsert inserts rows, or overwrites the stored rows that have their primary keys. It does nothing when rows is empty.
func Upsert[T any](tx *Tx, rows ...T) error {
	if len(rows) == 0 {
		return nil
	}
	if err := tx.DB.Clauses(clause.OnConflict{UpdateAll: true}).Create(&rows).Error; err != nil {
		return fmt.Errorf("upsert %d %s rows: %w", len(rows), getTypeName[T](), err)
	}
	return nil
}

// Delete removes the rows that query matches.
func Delete[T any](query *gorm.DB) error {
	if err := query.Delete(new(T)).Error; err != nil {
		return fmt.Errorf("delete %s rows: %w", getTypeName[T](), err)
	}
	return nil
}
