package timeoff

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

// requestRecord is a stored request with its member and its days in date order.
type requestRecord struct {
	model.TimeOffRequest
	member model.Member
	days   []model.TimeOffDay
}

func loadRecords(tx *database.Tx, requests []model.TimeOffRequest) ([]requestRecord, error) {
	membersByID, err := database.GetMembersByID(tx, lo.Map(requests, func(request model.TimeOffRequest, _ int) uuid.UUID { return request.MemberID }))
	if err != nil {
		return nil, err
	}
	days, err := database.FindAll[model.TimeOffDay](tx.Query().Where("request_id = ANY(?)", listRequestIDs(requests)).Order("date, part_index"))
	daysByRequestID := lo.GroupBy(days, func(day model.TimeOffDay) uuid.UUID { return day.RequestID })
	return lo.Map(requests, func(request model.TimeOffRequest, _ int) requestRecord {
		return requestRecord{request, membersByID[request.MemberID], daysByRequestID[request.ID]}
	}), err
}

func listRequestIDs(requests []model.TimeOffRequest) model.IDList {
	return lo.Map(requests, func(request model.TimeOffRequest, _ int) uuid.UUID { return request.ID })
}

// hasBegun reports whether the first charged day has started: at its start time when partial, else at midnight.
func (r requestRecord) hasBegun(now time.Time, location *time.Location) bool {
	firstDay, _ := lo.Find(r.days, func(day model.TimeOffDay) bool { return !day.IsExcluded })
	return !now.Before(lo.FromPtrOr(firstDay.PartialStartAt, firstDay.Date.Start(location)))
}

// authorizer decides which actions an actor may take on requests.
type authorizer struct {
	actor     authorization.Actor
	approvers authorization.Approvers
	now       time.Time
}

func loadAuthorizer(tx *database.Tx, actor authorization.Actor, records ...requestRecord) (authorizer, error) {
	unitIDs := lo.FlatMap(records, func(record requestRecord, _ int) []uuid.UUID { return record.member.UnitIDs })
	approvers, err := authorization.LoadApproversForDecision(tx, actor, unitIDs)
	return authorizer{actor, approvers, tx.Now}, err
}

// authorizeAction fails with 403 when the actor may not take action, and with 409 when the status forbids it.
func (a authorizer) authorizeAction(record requestRecord, action api.TimeOffAction) (isSelfDecision bool, err error) {
	isPending, isApproved := record.Status == api.TimeOffStatusPending, record.Status == api.TimeOffStatusApproved
	isCancel := action == api.TimeOffActionCancel
	isOwnCancel := isCancel && a.actor.ID == record.MemberID
	isSelfDecision, approverErr := a.approvers.AuthorizeDecision(a.actor, record.member.UnitIDs, []uuid.UUID{record.MemberID})
	if isAbsenceRecordedBy(record.TimeOffRequest, a.actor) {
		approverErr = nil
	}

	switch {
	case approverErr != nil && !isOwnCancel:
		return false, approverErr
	case !isPending && (!isApproved || !isCancel):
		return false, apperror.Conflict("time_off_already_decided", "cannot %s request id=%s with status %s", action, record.ID, record.Status)
	case isOwnCancel && (isPending || !record.hasBegun(a.now, a.actor.Organization.Location())):
		return false, nil
	case approverErr != nil:
		return false, apperror.Forbidden("time_off_begun", "request id=%s has begun, so only an approver can cancel it", record.ID)
	case isCancel && isPending:
		return false, apperror.Forbidden("forbidden", "only its member can cancel pending request id=%s", record.ID)
	default:
		return isSelfDecision, nil
	}
}

func (a authorizer) listAllowedActions(record requestRecord) []api.TimeOffAction {
	actions := []api.TimeOffAction{api.TimeOffActionApprove, api.TimeOffActionDeny, api.TimeOffActionCancel}
	return lo.Filter(actions, func(action api.TimeOffAction, _ int) bool {
		_, err := a.authorizeAction(record, action)
		return err == nil
	})
}
