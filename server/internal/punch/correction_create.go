package punch

import (
	"context"
	"strings"
	"time"

	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/timecard"
)

// CreateCorrection requests a correction of the actor's punches, or applies an approver's to another member's at once.
func (s *Service) CreateCorrection(ctx context.Context, actor authorization.Actor, input api.CorrectionInput) (api.Correction, error) {
	return database.Write(ctx, s.store, actor.Scope(), func(tx *database.Tx) (api.Correction, error) {
		member, err := authorization.GetReadableMember(tx, actor, input.MemberID)
		if err != nil {
			return api.Correction{}, err
		}
		if err := tx.LockMembers(member.ID); err != nil {
			return api.Correction{}, err
		}
		correction, err := database.FindByID[model.Correction](tx, input.ID)
		if err != nil {
			return api.Correction{}, err
		}
		if correction == nil {
			correction = buildCorrection(actor, member, input)
			err = insertCorrection(tx, member, correction)
		} else if correction.RequesterID != actor.ID || correction.MemberID != member.ID {
			err = apperror.Conflict("id_taken", "id=%s belongs to another correction", correction.ID)
		}
		if err != nil {
			return api.Correction{}, err
		}
		return loadAPICorrection(tx, actor, *correction)
	})
}

func buildCorrection(actor authorization.Actor, member model.Member, input api.CorrectionInput) *model.Correction {
	return &model.Correction{
		ID:             lo.FromPtrOr(input.ID, model.NewID()),
		OrganizationID: actor.OrganizationID,
		MemberID:       member.ID,
		RequesterID:    actor.ID,
		Type:           input.Type,
		Status:         api.CorrectionStatusPending,
		PunchID:        input.PunchID,
		InTime:         truncateToMinute(input.InTime),
		OutTime:        truncateToMinute(input.OutTime),
		Reason:         strings.TrimSpace(input.Reason),
	}
}

func truncateToMinute(instant *time.Time) *time.Time {
	if instant == nil {
		return nil
	}
	return new(instant.UTC().Truncate(time.Minute))
}

func validateCorrection(correction model.Correction, now time.Time) error {
	inTime, outTime := lo.FromPtr(correction.InTime), lo.FromPtr(correction.OutTime)
	hasTime, hasBothTimes := !inTime.IsZero() || !outTime.IsZero(), !inTime.IsZero() && !outTime.IsZero()
	switch {
	case correction.Type == api.CorrectionTypeReportedOut:
		return apperror.Invalid("invalid_request", "type=%s is created by POST /punches", correction.Type)
	case correction.Reason == "":
		return apperror.Invalid("invalid_request", "reason is blank")
	case (correction.PunchID == nil) != (correction.Type == api.CorrectionTypeAdd):
		return apperror.Invalid("invalid_request", "punchId is required for change and void, and not allowed for add")
	case hasTime == (correction.Type == api.CorrectionTypeVoid):
		return apperror.Invalid("invalid_request", "inTime or outTime is required for add and change, and not allowed for void")
	case hasBothTimes && (outTime.Equal(inTime) || (outTime.Before(inTime) && correction.Type == api.CorrectionTypeChange)):
		return apperror.Invalid("invalid_range", "outTime=%s is not after inTime=%s", outTime, inTime)
	case lo.Latest(inTime, outTime).Sub(now) > maxClockSkew:
		return apperror.Conflict("correction_in_future", "time %s is after now=%s", lo.Latest(inTime, outTime), now)
	default:
		return nil
	}
}

func insertCorrection(tx *database.Tx, member model.Member, correction *model.Correction) error {
	if err := validateCorrection(*correction, tx.Now); err != nil {
		return err
	}
	plan, err := loadPlan(tx, *correction)
	if err != nil {
		return err
	}
	setOriginalTimes(correction, plan.pair)
	if len(plan.replacedIDs) > 0 {
		// Naming the punch that it replaces keeps the request pending when the pair's other punch is corrected.
		correction.PunchID = &plan.replacedIDs[0]
	}
	correction.CreatedAt, correction.UpdatedAt = tx.Now, tx.Now
	if err := database.Insert(tx, *correction); err != nil {
		return err
	}
	if !correction.IsDirect() {
		return recordRequest(tx, member, *correction)
	}
	if err := applyPlan(tx, *correction, plan); err != nil {
		return err
	}
	return closeCorrection(tx, correction, outcome{status: api.CorrectionStatusApproved})
}

// requestReview asks the member's approvers to review the reported "out" of pair, which already counts.
func requestReview(tx *database.Tx, member model.Member, pair timecard.Pair) error {
	review := model.Correction{
		ID:             model.NewID(),
		OrganizationID: member.OrganizationID,
		MemberID:       member.ID,
		RequesterID:    member.ID,
		Type:           api.CorrectionTypeReportedOut,
		Status:         api.CorrectionStatusPending,
		PunchID:        &pair.Out.ID,
		OriginalInTime: &pair.In.DeviceTime,
		OutTime:        &pair.Out.DeviceTime,
	}
	if err := database.Insert(tx, review); err != nil {
		return err
	}
	return recordRequest(tx, member, review)
}
