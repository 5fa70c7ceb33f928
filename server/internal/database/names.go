package database

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"turnout/server/internal/api"
	"turnout/server/internal/model"
)

// Names maps record ids to the names that users see.
type Names map[uuid.UUID]string

// Find returns the name of an optional id.
func (n Names) Find(id *uuid.UUID) *string {
	if id == nil {
		return nil
	}
	return new(n[*id])
}

// FindRef returns the reference to an optional member.
func (n Names) FindRef(memberID *uuid.UUID) *api.MemberRef {
	if memberID == nil {
		return nil
	}
	return &api.MemberRef{ID: *memberID, DisplayName: n[*memberID]}
}

// LoadMemberNames returns the display names of memberIDs.
func LoadMemberNames(tx *Tx, memberIDs []uuid.UUID) (Names, error) {
	return loadNames(tx.Query().Table("members").Select("id, display_name AS name"), memberIDs)
}

// LoadUnitNames returns the names of unitIDs.
func LoadUnitNames(tx *Tx, unitIDs []uuid.UUID) (Names, error) {
	return loadNames(tx.Query().Table("units").Select("id, name"), unitIDs)
}

// LoadPositionNames returns the names of positionIDs.
func LoadPositionNames(tx *Tx, positionIDs []uuid.UUID) (Names, error) {
	return loadNames(tx.Query().Table("positions").Select("id, name"), positionIDs)
}

type namedRecord struct {
	ID   uuid.UUID
	Name string
}

func loadNames(query *gorm.DB, ids []uuid.UUID) (Names, error) {
	if len(ids) == 0 {
		return Names{}, nil
	}
	records, err := FindAll[namedRecord](query.Where("id = ANY(?)", model.IDList(lo.Uniq(ids))))
	return lo.SliceToMap(records, func(record namedRecord) (uuid.UUID, string) { return record.ID, record.Name }), err
}
