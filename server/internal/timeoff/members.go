package timeoff

import (
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

// MemberNameOrder pages members by name.
var MemberNameOrder = database.PageOrder[model.Member, string]{
	Column: "display_name",
	GetKey: func(member model.Member) (string, uuid.UUID) { return member.DisplayName, member.ID },
}

func searchMembers(tx *database.Tx, search *string) *gorm.DB {
	return tx.Query().Where("strpos(lower(display_name), lower(?)) > 0", strings.TrimSpace(lo.FromPtr(search)))
}
