// Package model holds the GORM structs, which are the domain types. They are never serialized to clients.
package model

import (
	"database/sql/driver"
	"slices"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"github.com/samber/lo"
)

// NewID returns a time-ordered UUID, so that rows of one transaction sort in insertion order.
func NewID() uuid.UUID { return uuid.Must(uuid.NewV7()) }

// IsSameID reports whether two optional ids are both nil or equal.
func IsSameID(a, b *uuid.UUID) bool {
	return a == b || (a != nil && b != nil && *a == *b)
}

// CompareIDs orders ids as PostgreSQL does.
func CompareIDs(a, b uuid.UUID) int { return slices.Compare(a[:], b[:]) }

// IDList is a uuid[] column, or the single parameter of `column = ANY(?)`.
type IDList []uuid.UUID

// CollectIDs returns the ids that are not nil.
func CollectIDs(optionalIDs ...*uuid.UUID) IDList { return lo.FromSlicePtr(lo.Compact(optionalIDs)) }

// Contains reports whether id is in the list.
func (l IDList) Contains(id uuid.UUID) bool { return slices.Contains(l, id) }

// ContainsAny reports whether one of ids is in the list.
func (l IDList) ContainsAny(ids []uuid.UUID) bool { return slices.ContainsFunc(ids, l.Contains) }

// Scan implements sql.Scanner.
func (l *IDList) Scan(source any) error {
	// pq.Array would accept []uuid.UUID, but its reflection is slow for lists of thousands.
	var texts pq.StringArray
	if err := texts.Scan(source); err != nil {
		return err
	}
	*l = make(IDList, len(texts))
	for index, text := range texts {
		if err := (*l)[index].Scan(text); err != nil {
			return err
		}
	}
	return nil
}

// Value implements driver.Valuer. A nil list is stored as an empty array.
func (l IDList) Value() (driver.Value, error) { return pq.StringArray(uuid.UUIDs(l).Strings()).Value() }

// GormDataType tells GORM that the slice is a column and not an association.
func (IDList) GormDataType() string { return "uuid[]" }
