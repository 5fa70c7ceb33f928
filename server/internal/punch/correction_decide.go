package punch

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm/clause"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/audit"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

// outcome is how a pending correction ends.
type outcome struct {
	status         api.CorrectionStatus
	reason         string
	isSelfDecision bool
}

// ApproveCorrection applies a requested correction, or accepts a reported time.
func (s *Service) ApproveCorrection(ctx context.Context, actor authorization.Actor, id uuid.UUID, reason string) (api.Correction, error) {
	return s.decideCorrection(ctx, actor, id, api.CorrectionActionApprove, outcome{status: api.CorrectionStatusApproved, reason: reason})
}

// DenyCorrection closes a requested correction and leaves the punches as they are.
func (s *Service) DenyCorrection(ctx context.Context, actor authorization.Actor, id uuid.UUID, reason string) (api.Correction, error) {
	return s.decideCorrection(ctx, actor, id, api.CorrectionActionDeny, outcome{status: api.CorrectionStatusDenied, reason: reason})
}

// CancelCorrection withdraws the actor's own request.
func (s *Service) CancelCorrection(ctx context.Context, actor authorization.Actor, id uuid.UUID, reason string) (api.Correction, error) {
	return s.decideCorrection(ctx, actor, id, api.CorrectionActionCancel, outcome{status: api.CorrectionStatusCancelled, reason: reason})
}

func (s *Service) decideCorrection(ctx context.Context, actor authorization.Actor, id uuid.UUID, action api.CorrectionAction, result outcome) (api.Correction, error) {
	return database.Write(ctx, s.store, actor.Scope(), func(tx *database.Tx) (api.Correction, error) {
		correction, err := lockCorrection(tx, id)
		if err != nil {
			return api.Correction{}, err
		}
		access, err := loadCorrectionAccess(tx, actor, correction)
		if err != nil {
			return api.Correction{}, err
		}
		if result.isSelfDecision, err = access.authorizeAction(correction, action); err != nil {
			return api.Correction{}, err
		}
		if action == api.CorrectionActionApprove && correction.Type != api.CorrectionTypeReportedOut {
			plan, err := loadPlan(tx, correction)
			if err != nil {
				return api.Correction{}, err
			}
			setOriginalTimes(&correction, plan.pair)
			if err := applyPlan(tx, correction, plan); err != nil {
				return api.Correction{}, err
			}
		}
		if err := closeCorrection(tx, &correction, result); err != nil {
			return api.Correction{}, err
		}
		return loadAPICorrection(tx, actor, correction)
	})
}

// lockCorrection locks the correction's member, and returns the correction as it is under that lock.
func lockCorrection(tx *database.Tx, id uuid.UUID) (model.Correction, error) {
	correction, err := database.GetByID[model.Correction](tx, id)
	if err != nil {
		return correction, err
	}
	if err := tx.LockMembers(correction.MemberID); err != nil {
		return correction, err
	}
	return database.GetByID[model.Correction](tx, id)
}

// authorizeAction fails unless the actor can take action now. It decides both the writes and allowedActions.
func (a correctionAccess) authorizeAction(correction model.Correction, action api.CorrectionAction) (isSelfDecision bool, err error) {
	if action != api.CorrectionActionCancel {
		isSelfDecision, err = a.approvers.AuthorizeDecision(a.actor, a.membersByID[correction.MemberID].UnitIDs, model.IDList{correction.MemberID})
	} else if correction.MemberID != a.actor.ID {
		err = apperror.Forbidden("forbidden", "only member id=%s can cancel correction id=%s", correction.MemberID, correction.ID)
	}
	// Removing a reported "out" would leave an "in" unmatched before later punches, so it is corrected instead.
	isReview := correction.Type == api.CorrectionTypeReportedOut
	switch {
	case err != nil:
		return false, err
	case correction.Status != api.CorrectionStatusPending:
		return false, apperror.Conflict("correction_not_pending", "correction status is %s, expected pending", correction.Status)
	case action != api.CorrectionActionApprove && isReview != (action == api.CorrectionActionCorrect):
		return false, apperror.Conflict("reported_out_needs_time", "action %s does not apply to type=%s", action, correction.Type)
	default:
		return isSelfDecision, nil
	}
}

func applyPlan(tx *database.Tx, correction model.Correction, plan correctionPlan) error {
	err := tx.Query().Model(&model.Punch{}).Where("id = ANY(?)", plan.replacedIDs).Update("replaced_by_correction_id", correction.ID).Error
	if err != nil {
		return fmt.Errorf("replace punches of correction id=%s: %w", correction.ID, err)
	}
	if err := database.Insert(tx, plan.newPunches...); err != nil {
		return err
	}
	return cancelSupersededCorrections(tx, correction, plan.replacedIDs)
}

// cancelSupersededCorrections closes the other pending corrections and reviews of the punches that correction replaced.
func cancelSupersededCorrections(tx *database.Tx, correction model.Correction, replacedIDs model.IDList) error {
	var superseded []model.Correction
	err := tx.Query().Model(&superseded).Clauses(clause.Returning{}).
		Where("member_id = ? AND status = ? AND id <> ?", correction.MemberID, api.CorrectionStatusPending, correction.ID).
		Where("punch_id = ANY(?)", replacedIDs).
		Update("status", api.CorrectionStatusCancelled).Error
	if err != nil {
		return fmt.Errorf("cancel corrections superseded by id=%s: %w", correction.ID, err)
	}
	return audit.Record(tx, lo.Map(superseded, func(other model.Correction, _ int) audit.Entry {
		return buildAuditEntry(tx, other, "superseded")
	})...)
}

func closeCorrection(tx *database.Tx, correction *model.Correction, result outcome) error {
	correction.Status, correction.DecisionReason = result.status, result.reason
	if result.status != api.CorrectionStatusCancelled {
		correction.ApproverID = tx.ActorID
	}
	if err := database.Update(tx, correction); err != nil {
		return err
	}
	return recordOutcome(tx, *correction, result)
}
