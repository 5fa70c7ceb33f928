package database

import (
	"encoding/base64"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"turnout/server/internal/apperror"
)

// DefaultPageSize applies when a request names no limit.
const DefaultPageSize = 50

// Cursor is the sort key and id of the last row of a page.
type Cursor[Key any] struct {
	Key Key       `json:"key"`
	ID  uuid.UUID `json:"id"`
}

// Encode returns the cursor as the opaque nextCursor of a list.
func (c Cursor[Key]) Encode() *string {
	return new(base64.RawURLEncoding.EncodeToString(lo.Must(json.Marshal(c))))
}

// DecodeCursor is the inverse of Cursor.Encode.
func DecodeCursor[Key any](text string) (Cursor[Key], error) {
	var cursor Cursor[Key]
	content, err := base64.RawURLEncoding.DecodeString(text)
	if err != nil || json.Unmarshal(content, &cursor) != nil {
		return cursor, apperror.Invalid("invalid_request", "cursor is not a nextCursor of this list")
	}
	return cursor, nil
}

// PageOrder is the sort order of a paged list: Column, then id.
type PageOrder[Row, Key any] struct {
	// Column is an SQL expression. It must not come from a request.
	Column       string
	IsDescending bool
	GetKey       func(Row) (Key, uuid.UUID)
}

// FindPage returns the rows of query that follow cursor, and the cursor of the next page if there is one.
func (o PageOrder[Row, Key]) FindPage(query *gorm.DB, cursor *string, limit *int) ([]Row, *string, error) {
	comparison, direction := ">", "ASC"
	if o.IsDescending {
		comparison, direction = "<", "DESC"
	}
	if cursor != nil {
		previous, err := DecodeCursor[Key](*cursor)
		if err != nil {
			return nil, nil, err
		}
		query = query.Where(fmt.Sprintf("(%s, id) %s (?, ?)", o.Column, comparison), previous.Key, previous.ID)
	}

	pageSize := lo.FromPtrOr(limit, DefaultPageSize)
	rows, err := FindAll[Row](query.Order(fmt.Sprintf("%s %s, id %[2]s", o.Column, direction)).Limit(pageSize + 1))
	if err != nil || len(rows) <= pageSize {
		return rows, nil, err
	}
	key, id := o.GetKey(rows[pageSize-1])
	return rows[:pageSize], Cursor[Key]{Key: key, ID: id}.Encode(), nil
}
