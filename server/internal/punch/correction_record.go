package punch

import (
	"cmp"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/audit"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/notification"
)

// recordRequest writes the audit entry of a new pending correction and notifies those who can decide it.
func recordRequest(tx *database.Tx, member model.Member, correction model.Correction) error {
	approvers, err := authorization.LoadApprovers(tx, member.UnitIDs)
	if err != nil {
		return err
	}
	entry := buildAuditEntry(tx, correction, "requested")
	entry.Reason = correction.Reason
	kind := lo.Ternary(correction.Type == api.CorrectionTypeReportedOut, "punch_reported", "correction_requested")
	draft := buildNotification(tx, correction, kind, approvers.ListDeciderIDs(member.UnitIDs, model.IDList{member.ID})...)
	draft.Params.MemberName = member.DisplayName
	return recordChange(tx, correction, entry, draft)
}

// recordOutcome writes the audit entry of a closed correction and notifies its member, unless they closed it.
func recordOutcome(tx *database.Tx, correction model.Correction, result outcome) error {
	verb, reason := string(result.status), result.reason
	if correction.IsDirect() {
		verb, reason = "applied", correction.Reason
	}
	entry := buildAuditEntry(tx, correction, verb)
	entry.Reason, entry.IsSelfDecision = reason, result.isSelfDecision
	return recordChange(tx, correction, entry, buildNotification(tx, correction, "correction_"+verb, correction.MemberID))
}

func recordChange(tx *database.Tx, correction model.Correction, entry audit.Entry, draft notification.Draft) error {
	if err := audit.Record(tx, entry); err != nil {
		return err
	}
	if err := notification.Store(tx, draft); err != nil {
		return err
	}
	tx.PublishToMembers(api.LiveTopicTimecard, correction.MemberID)
	member, err := database.GetByID[model.Member](tx, correction.MemberID)
	if err != nil {
		return err
	}
	return notification.PublishRequestChange(tx, member.UnitIDs, member.ID)
}

func buildAuditEntry(tx *database.Tx, correction model.Correction, verb string) audit.Entry {
	inTime, outTime := correction.InTime, correction.OutTime
	if correction.Type == api.CorrectionTypeChange {
		inTime, outTime = cmp.Or(inTime, correction.OriginalInTime), cmp.Or(outTime, correction.OriginalOutTime)
	}
	entry := audit.Entry{
		RecordType: api.RecordTypeCorrection,
		RecordID:   correction.ID,
		Verb:       verb,
		MemberIDs:  model.IDList{correction.MemberID},
		NewValues: audit.Values{
			"memberId": correction.MemberID,
			"type":     correction.Type,
			"status":   correction.Status,
			"date":     correction.GetDate(tx.Location()),
			"inTime":   inTime,
			"outTime":  outTime,
		},
	}
	// The other types add punches, so the original times are not replaced by theirs.
	if correction.Type == api.CorrectionTypeChange || correction.Type == api.CorrectionTypeVoid {
		entry.OldValues = audit.Values{"inTime": correction.OriginalInTime, "outTime": correction.OriginalOutTime}
	}
	return entry
}

// buildNotification leaves the actor out of recipientIDs.
func buildNotification(tx *database.Tx, correction model.Correction, kind string, recipientIDs ...uuid.UUID) notification.Draft {
	return notification.Draft{
		MemberIDs:  lo.Without(recipientIDs, *tx.ActorID),
		Category:   api.NotificationCategoryReminder,
		Kind:       kind,
		Params:     model.NotificationParams{StartDate: correction.GetDate(tx.Location())},
		RecordType: api.RecordTypeCorrection,
		RecordID:   &correction.ID,
	}
}
