package timeoff

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"turnout/server/internal/api"
	"turnout/server/internal/audit"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/notification"
)

// transition is a change of status of some requests of one member.
type transition struct {
	member         model.Member
	cause          api.PtoLedgerCause
	reason         string
	isSelfDecision bool
}

// transitionRule is what one kind of transition records.
type transitionRule struct {
	// previousStatus is empty for a new request.
	previousStatus api.TimeOffStatus
	// verb names the audit action time_off.<verb> and the notification kind time_off_<verb>.
	verb string
	// The signs multiply the request's amount. What is added to used is subtracted from available.
	pendingSign, usedSign int64
}

var transitionRules = map[api.PtoLedgerCause]transitionRule{
	api.PtoLedgerCauseRequest:      {verb: "requested", pendingSign: 1},
	api.PtoLedgerCauseAbsence:      {verb: "recorded", usedSign: 1},
	api.PtoLedgerCauseApproval:     {previousStatus: api.TimeOffStatusPending, verb: "approved", pendingSign: -1, usedSign: 1},
	api.PtoLedgerCauseDenial:       {previousStatus: api.TimeOffStatusPending, verb: "denied", pendingSign: -1},
	api.PtoLedgerCauseCancellation: {previousStatus: api.TimeOffStatusPending, verb: "cancelled", pendingSign: -1},
	api.PtoLedgerCauseRefund:       {previousStatus: api.TimeOffStatusApproved, verb: "cancelled", usedSign: -1},
}

// recordTransition writes the ledger entries, audit entries, notifications and live updates of requests,
// whose new status is already stored.
func recordTransition(tx *database.Tx, change transition, requests ...model.TimeOffRequest) error {
	approvers, err := authorization.LoadApprovers(tx, change.member.UnitIDs)
	if err != nil {
		return err
	}
	var ledgerEntries []model.PtoLedgerEntry
	var auditEntries []audit.Entry
	var drafts []notification.Draft
	for _, request := range requests {
		if !request.IsUnpaid {
			ledgerEntries = append(ledgerEntries, change.buildLedgerEntry(request))
		}
		auditEntries = append(auditEntries, change.buildAuditEntry(request))
		drafts = append(drafts, change.buildNotification(request, tx.ActorID, approvers))
	}
	if err := PostLedgerEntries(tx, ledgerEntries...); err != nil {
		return err
	}
	if err := audit.Record(tx, auditEntries...); err != nil {
		return err
	}
	readerIDs := append(approvers.ListIDs(change.member.UnitIDs...), change.member.ID)
	tx.PublishToMembers(api.LiveTopicRequests, readerIDs...)
	tx.PublishToMembers(api.LiveTopicPto, readerIDs...)
	if changesDaysOff := transitionRules[change.cause].usedSign != 0; changesDaysOff {
		tx.PublishToMembers(api.LiveTopicMemberShifts, change.member.ID)
		tx.PublishToOrganization(api.LiveTopicOrganizationShifts)
	}
	return notification.Store(tx, drafts...)
}

func (t transition) buildLedgerEntry(request model.TimeOffRequest) model.PtoLedgerEntry {
	rule := transitionRules[t.cause]
	usedChange := request.TotalAmount.Mul(decimal.NewFromInt(rule.usedSign))
	return model.PtoLedgerEntry{
		MemberID:        request.MemberID,
		PtoTypeID:       request.PtoTypeID,
		Cause:           t.cause,
		AvailableChange: usedChange.Neg(),
		PendingChange:   request.TotalAmount.Mul(decimal.NewFromInt(rule.pendingSign)),
		UsedChange:      usedChange,
		StartDate:       &request.StartDate,
		EndDate:         &request.EndDate,
		RequestID:       &request.ID,
		Reason:          t.reason,
	}
}

func (t transition) buildAuditEntry(request model.TimeOffRequest) audit.Entry {
	rule := transitionRules[t.cause]
	entry := audit.Entry{
		RecordType: api.RecordTypeTimeOff,
		RecordID:   request.ID,
		Verb:       rule.verb,
		MemberIDs:  []uuid.UUID{request.MemberID},
		NewValues: audit.Values{
			"memberId":    request.MemberID,
			"memberName":  t.member.DisplayName,
			"ptoTypeId":   request.PtoTypeID,
			"startDate":   request.StartDate,
			"endDate":     request.EndDate,
			"startTime":   request.StartTime,
			"hoursPerDay": request.HoursPerDay.InexactFloat64(),
			"totalAmount": request.TotalAmount.InexactFloat64(),
			"isUnpaid":    request.IsUnpaid,
			"status":      request.Status,
		},
		Reason:         t.reason,
		IsSelfDecision: t.isSelfDecision,
	}
	if rule.previousStatus != "" {
		entry.OldValues = audit.Values{"status": rule.previousStatus}
	}
	return entry
}

// buildNotification tells the approvers what the member did, and the member what anyone else did.
// Its params hold no PTO type and no note.
func (t transition) buildNotification(request model.TimeOffRequest, actorID *uuid.UUID, approvers authorization.Approvers) notification.Draft {
	draft := notification.Draft{
		MemberIDs:  []uuid.UUID{t.member.ID},
		Category:   api.NotificationCategoryPto,
		Kind:       "time_off_" + transitionRules[t.cause].verb,
		Params:     model.NotificationParams{MemberName: t.member.DisplayName, StartDate: request.StartDate, EndDate: request.EndDate},
		RecordType: api.RecordTypeTimeOff,
		RecordID:   &request.ID,
	}
	if model.IsSameID(actorID, &t.member.ID) {
		draft.MemberIDs = lo.Without(approvers.ListIDs(t.member.UnitIDs...), t.member.ID)
		if request.Status == api.TimeOffStatusCancelled {
			draft.Kind = "time_off_withdrawn"
		}
	}
	return draft
}
