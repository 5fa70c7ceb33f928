// Package model holds the GORM structs, which are the domain types. They are never serialized to clients.
package model

import (
	"database/sql/driver"
	"fmt"
	"slices"
	"strings"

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
	text, ok := source.(string)
	if !ok && source != nil {
		return fmt.Errorf("scan uuid[]: source has type %T, expected string", source)
	}
	// PostgreSQL does not quote a UUID, so the general array parser, which is slow for thousands of rows, is not needed.
	elements := strings.FieldsFunc(strings.Trim(text, "{}"), func(character rune) bool { return character == ',' })
	*l = make(IDList, len(elements))
	for index, element := range elements {
		if err := (*l)[index].Scan(element); err != nil {
			return err
		}
	}
	return nil
}

// Value implements driver.Valuer. A nil list is stored as an empty array.
func (l IDList) Value() (driver.Value, error) { return pq.StringArray(uuid.UUIDs(l).Strings()).Value() }

// GormDataType tells GORM that the slice is a column and not an association.
func (IDList) GormDataType() string { return "uuid[]" }
