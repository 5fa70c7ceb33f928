package member

import (
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/audit"
	"turnout/server/internal/auth"
	"turnout/server/internal/calendar"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

// ApplyChanges writes changes with their audit entries and consequences, or fails with the first of FindProblems.
// The transaction must hold the organization lock.
func ApplyChanges(tx *database.Tx, changes []Change) error {
	changes = lo.Reject(changes, func(change Change, _ int) bool { return change.IsNoOp() })
	if len(changes) == 0 {
		return nil
	}
	problems, err := FindProblems(tx, changes)
	if err != nil {
		return err
	}
	if len(problems) > 0 {
		return problems[0].Err
	}
	if err := writeMembers(tx, changes); err != nil {
		return err
	}
	if err := audit.Record(tx, lo.Map(changes, func(change Change, _ int) audit.Entry { return change.toAuditEntry() })...); err != nil {
		return err
	}
	tx.PublishToOrganization(api.LiveTopicMembers)
	if err := releaseCommitments(tx, listStoredMembers(changes, Change.isDeactivation)); err != nil {
		return err
	}
	return revokeAccess(tx, listStoredMembers(changes, Change.revokesAccess))
}

func listStoredMembers(changes []Change, predicate func(Change) bool) []model.Member {
	return lo.FilterMap(changes, func(change Change, _ int) (model.Member, bool) { return lo.FromPtr(change.Before), predicate(change) })
}

func writeMembers(tx *database.Tx, changes []Change) error {
	var inserts, updates []model.Member
	for _, change := range changes {
		if change.Before == nil {
			inserts = append(inserts, change.After)
		} else {
			updates = append(updates, change.After)
		}
	}
	if err := database.Insert(tx, inserts...); err != nil || len(updates) == 0 {
		return err
	}
	if err := tx.LockMembers(model.ListMemberIDs(updates)...); err != nil {
		return err
	}
	return database.Upsert(tx, updates...)
}

// revokeAccess deletes the tokens and the invitations of the stored addresses of members.
func revokeAccess(tx *database.Tx, members []model.Member) error {
	if len(members) == 0 {
		return nil
	}
	if err := database.Delete[model.Invitation](tx.Query().Where("member_id = ANY(?)", model.ListMemberIDs(members))); err != nil {
		return err
	}
	return revokeTokens(tx, members...)
}

// revokeTokens deletes the credentials that a member's phone holds: sessions and the calendar feed address.
func revokeTokens(tx *database.Tx, members ...model.Member) error {
	for _, member := range members {
		if err := calendar.RevokeSubscription(tx, member.ID); err != nil {
			return err
		}
	}
	return auth.RevokeSessions(tx, members...)
}
