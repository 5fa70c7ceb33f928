package database

import (
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"turnout/server/internal/model"
)

// MemberNameOrder pages members by name, ignoring case and accents. The query must select sort_name.
var MemberNameOrder = PageOrder[model.Member, string]{
	Column: "sort_name",
	GetKey: func(member model.Member) (string, uuid.UUID) { return member.SortName, member.ID },
}

// SearchMembers starts a query for the members whose name contains every word of search.
func SearchMembers(tx *Tx, search *string) *gorm.DB {
	return FilterByWords(tx.Query(), "sort_name", search)
}

// FilterByWords keeps the rows in which foldedExpression contains every word of search, ignoring case and accents.
// foldedExpression is SQL for a result of fold_name. It must not come from a request.
func FilterByWords(query *gorm.DB, foldedExpression string, search *string) *gorm.DB {
	for word := range strings.FieldsSeq(lo.FromPtr(search)) {
		query = query.Where("strpos("+foldedExpression+", fold_name(?)) > 0", word)
	}
	return query
}

// GetMembersByID is GetByIDs for members, with the result keyed by id.
func GetMembersByID(tx *Tx, memberIDs []uuid.UUID) (map[uuid.UUID]model.Member, error) {
	members, err := GetByIDs[model.Member](tx, memberIDs)
	return model.IndexMembers(members), err
}
