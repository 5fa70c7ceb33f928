package punch

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

var newestCorrectionsFirst = database.PageOrder[model.Correction, time.Time]{
	Column:       "created_at",
	IsDescending: true,
	GetKey:       func(correction model.Correction) (time.Time, uuid.UUID) { return correction.CreatedAt, correction.ID },
}

var correctionActions = []api.CorrectionAction{
	api.CorrectionActionApprove, api.CorrectionActionDeny, api.CorrectionActionCancel, api.CorrectionActionCorrect,
}

// ListCorrections returns the corrections of one pay period of the actor, or of a member whom the actor approves for.
func (s *Service) ListCorrections(ctx context.Context, actor authorization.Actor, params api.ListCorrectionsParams) (api.CorrectionList, error) {
	tx := s.store.Read(ctx, actor.Scope())
	member, err := authorization.GetReadableMember(tx, actor, params.MemberID)
	if err != nil {
		return api.CorrectionList{}, err
	}
	period := tx.Organization.FindTimecardPeriod(lo.FromPtrOr(params.Period, tx.Today())).Interval
	query := tx.Query().Where("member_id = ?", member.ID).Where(model.CorrectionTimeSQL+" <@ tstzrange(?, ?)", period.Start, period.End)
	corrections, nextCursor, err := newestCorrectionsFirst.FindPage(query, params.Cursor, params.Limit)
	if err != nil {
		return api.CorrectionList{}, err
	}
	items, err := LoadAPICorrections(tx, actor, corrections)
	return api.CorrectionList{Items: items, NextCursor: nextCursor}, err
}

// GetCorrection returns a correction to its member or one of their approvers.
func (s *Service) GetCorrection(ctx context.Context, actor authorization.Actor, id uuid.UUID) (api.Correction, error) {
	tx := s.store.Read(ctx, actor.Scope())
	correction, err := database.GetByID[model.Correction](tx, id)
	if err != nil {
		return api.Correction{}, err
	}
	if _, err := authorization.GetReadableMember(tx, actor, &correction.MemberID); err != nil {
		return api.Correction{}, err
	}
	return loadAPICorrection(tx, actor, correction)
}

// correctionAccess holds the records that decide what an actor can do with some corrections.
type correctionAccess struct {
	actor     authorization.Actor
	approvers authorization.Approvers
	// membersByID holds the member and the approver of each correction.
	membersByID map[uuid.UUID]model.Member
}

func loadCorrectionAccess(tx *database.Tx, actor authorization.Actor, corrections ...model.Correction) (correctionAccess, error) {
	members, err := database.GetByIDs[model.Member](tx, lo.FlatMap(corrections, func(correction model.Correction, _ int) []uuid.UUID {
		return model.CollectIDs(&correction.MemberID, correction.ApproverID)
	}))
	if err != nil {
		return correctionAccess{}, err
	}
	unitIDs := lo.FlatMap(members, func(member model.Member, _ int) []uuid.UUID { return member.UnitIDs })
	approvers, err := authorization.LoadApproversForDecision(tx, actor, unitIDs)
	return correctionAccess{actor, approvers, model.IndexMembers(members)}, err
}

func loadAPICorrection(tx *database.Tx, actor authorization.Actor, correction model.Correction) (api.Correction, error) {
	items, err := LoadAPICorrections(tx, actor, []model.Correction{correction})
	return lo.FirstOrEmpty(items), err
}

// LoadAPICorrections maps corrections, in order, with what the actor can do with each. The caller authorizes the read.
func LoadAPICorrections(tx *database.Tx, actor authorization.Actor, corrections []model.Correction) ([]api.Correction, error) {
	if len(corrections) == 0 {
		return []api.Correction{}, nil
	}
	access, err := loadCorrectionAccess(tx, actor, corrections...)
	if err != nil {
		return nil, err
	}
	names := database.Names(lo.MapValues(access.membersByID, func(member model.Member, _ uuid.UUID) string { return member.DisplayName }))
	return lo.Map(corrections, func(correction model.Correction, _ int) api.Correction {
		return api.Correction{
			ID:              correction.ID,
			MemberID:        correction.MemberID,
			MemberName:      names[correction.MemberID],
			Type:            correction.Type,
			Status:          correction.Status,
			Date:            correction.GetDate(tx.Location()),
			PunchID:         correction.PunchID,
			OriginalInTime:  correction.OriginalInTime,
			OriginalOutTime: correction.OriginalOutTime,
			InTime:          correction.InTime,
			OutTime:         correction.OutTime,
			Reason:          correction.Reason,
			IsDirect:        correction.IsDirect(),
			Approver:        names.FindRef(correction.ApproverID),
			DecisionReason:  correction.DecisionReason,
			CreatedAt:       correction.CreatedAt,
			UpdatedAt:       correction.UpdatedAt,
			AllowedActions: lo.Filter(correctionActions, func(action api.CorrectionAction, _ int) bool {
				_, err := access.authorizeAction(correction, action)
				return err == nil
			}),
		}
	}), nil
}
