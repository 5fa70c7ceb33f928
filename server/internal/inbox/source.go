package inbox

import (
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/bid"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/schedule"
)

// entry identifies an inbox item and holds its sort key, before its record is loaded.
type entry struct {
	Kind      api.InboxItemKind
	ID        uuid.UUID
	UpdatedAt time.Time
	// UnitIDs and PartyIDs are selected only for the requests that await approval and have the actor as a party.
	UnitIDs  model.IDList
	PartyIDs model.IDList
	BidCount int

	isWaiting bool
}

// source describes one table of requests. Its strings are SQL.
type source struct {
	kind        api.InboxItemKind
	table       string
	ownerColumn string
	// queryPending starts a query for the requests that are neither decided nor expired.
	queryPending func(tx *database.Tx) *gorm.DB
	// submittedCondition matches the requests that are, or were, for an approver to decide.
	submittedCondition string
	// unitCondition matches the requests that the supervisors of @unitIDs decide.
	unitCondition string
	// approvalSQL selects the entries of the requests in @pending, which await approval, as @actorID sees them.
	approvalSQL string
}

var (
	swapSource = source{
		kind:               api.InboxItemKindSwap,
		table:              "swap_requests",
		ownerColumn:        "requester_id",
		queryPending:       schedule.QueryPendingSwaps,
		submittedCondition: "accepted_at IS NOT NULL",
		unitCondition:      "unit_ids && @unitIDs",
		approvalSQL: `SELECT 'swap' AS kind, id, updated_at, 0 AS bid_count, party.* FROM (@pending) AS pending LEFT JOIN LATERAL
			(SELECT unit_ids, ARRAY[requester_id, counterpart_id] AS party_ids) AS party ON @actorID IN (requester_id, counterpart_id)`,
	}
	bidSource = source{
		kind:               api.InboxItemKindBid,
		table:              "bids",
		ownerColumn:        "member_id",
		queryPending:       bid.QueryActionableBids,
		submittedCondition: "status <> 'withdrawn'",
		unitCondition:      "unit_id = ANY(@unitIDs)",
		approvalSQL: `SELECT 'bid_group', shift_id, max(updated_at), count(*), party.* FROM (@pending) AS pending LEFT JOIN LATERAL
			(SELECT ARRAY[unit_id] AS unit_ids, ARRAY[member_id] AS party_ids) AS party ON member_id = @actorID
			GROUP BY shift_id, unit_ids, party_ids`,
	}
	sources = []source{
		swapSource,
		bidSource,
		newTimeOffSource(),
		newMemberSource(api.InboxItemKindCorrection, "corrections"),
	}
)

// newTimeOffSource also gives a supervisor the absences that they recorded for members of other units.
func newTimeOffSource() source {
	s := newMemberSource(api.InboxItemKindTimeOff, "time_off_requests")
	s.unitCondition = "(" + s.unitCondition + " OR (is_absence AND approver_id = @actorID))"
	return s
}

// newMemberSource describes a table whose requests the approvers of the member's units decide.
// Its unitCondition uses ANY(ARRAY(...)), which unlike IN can use an index inside an OR.
func newMemberSource(kind api.InboxItemKind, table string) source {
	return source{
		kind:               kind,
		table:              table,
		ownerColumn:        "member_id",
		queryPending:       func(tx *database.Tx) *gorm.DB { return tx.Query().Where("status = 'pending'") },
		submittedCondition: "true",
		unitCondition:      "member_id = ANY(ARRAY(SELECT id FROM members WHERE organization_id = @organizationID AND unit_ids && @unitIDs))",
		approvalSQL: `SELECT '` + string(kind) + `', id, updated_at, 0, party.* FROM (@pending) AS pending LEFT JOIN
			(SELECT unit_ids, ARRAY[id] FROM members WHERE id = @actorID) AS party ON member_id = @actorID`,
	}
}

func (s source) selectEntries(query *gorm.DB) *gorm.DB {
	return query.Table(s.table).Select("?::text AS kind, id, updated_at", s.kind)
}

// filterByOwner keeps the requests that the actor made.
func (s source) filterByOwner(query *gorm.DB, actor authorization.Actor) *gorm.DB {
	return query.Where(s.ownerColumn+" = ?", actor.ID)
}

// filterByApprover keeps the submitted requests of the units that the actor approves for.
func (s source) filterByApprover(query *gorm.DB, actor authorization.Actor) *gorm.DB {
	query = query.Where(gorm.Expr(s.submittedCondition))
	if actor.IsAdmin() {
		return query
	}
	return query.Where(s.unitCondition, map[string]any{"organizationID": actor.OrganizationID, "unitIDs": actor.UnitIDs, "actorID": actor.ID})
}

// findEntries runs queries as one statement and returns their rows in no particular order.
func findEntries(tx *database.Tx, queries []*gorm.DB) ([]entry, error) {
	statement := "(?)" + strings.Repeat(" UNION ALL (?)", len(queries)-1)
	return database.FindAll[entry](tx.DB.Raw(statement, lo.ToAnySlice(queries)...))
}
