package punch

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/timecard"
)

const (
	// maxClockSkew is how far a device's clock may be from the server's without a mismatch.
	maxClockSkew = 5 * time.Minute
	// maxFutureOffset bounds deviceTime, because a punch in the future blocks every punch before it.
	maxFutureOffset = 24 * time.Hour
)

// CreatePunch records the actor's punch. A repeated clientId returns the stored punch, whatever else input holds.
func (s *Service) CreatePunch(ctx context.Context, actor authorization.Actor, input api.PunchInput) (api.Punch, error) {
	created, err := database.Write(ctx, s.store, actor.Scope(), func(tx *database.Tx) (api.Punch, error) {
		return insertPunch(tx, actor, input)
	})
	refusal, isRefused := errors.AsType[*apperror.Error](err)
	if !isRefused {
		return created, err
	}

	// A repeat is always refused, at the latest by the unique index, so a new punch needs no query for its clientId.
	tx := s.store.Read(ctx, actor.Scope())
	stored, err := database.FindFirst[model.Punch](tx.Query().Where("member_id = ? AND client_id = ?", actor.ID, input.ClientID))
	if err != nil {
		return api.Punch{}, err
	}
	if stored == nil {
		return api.Punch{}, refusal
	}
	return loadOwnPunch(tx, actor, *stored)
}

func insertPunch(tx *database.Tx, actor authorization.Actor, input api.PunchInput) (api.Punch, error) {
	punch, err := buildPunch(actor, input, tx.Now)
	if err != nil {
		return api.Punch{}, err
	}
	if err := tx.LockMembers(actor.ID); err != nil {
		return api.Punch{}, err
	}
	punches, err := loadPrecedingPunches(tx, actor.ID)
	if err != nil {
		return api.Punch{}, err
	}
	if punches, err = appendPunch(punches, punch); err != nil {
		return api.Punch{}, err
	}
	pairsByMember, err := timecard.MatchPunches(tx, punches)
	if err != nil {
		return api.Punch{}, err
	}

	pair := lo.LastOrEmpty(pairsByMember[actor.ID])
	if err := checkLocation(tx, actor.Member, pair); err != nil {
		return api.Punch{}, err
	}
	if err := database.Insert(tx, pair.GetLastPunch().Punch); err != nil {
		return api.Punch{}, err
	}
	if punch.IsReported {
		if err := requestReview(tx, actor.Member, pair); err != nil {
			return api.Punch{}, err
		}
	}
	tx.PublishToMembers(api.LiveTopicTimecard, actor.ID)
	return newPunchMapper(actor, actor.Member).toAPIPunch(pair.GetLastPunch(), pair), nil
}

func buildPunch(actor authorization.Actor, input api.PunchInput, now time.Time) (model.Punch, error) {
	punch := model.Punch{
		ID:             model.NewID(),
		OrganizationID: actor.OrganizationID,
		MemberID:       actor.ID,
		ClientID:       input.ClientID,
		Kind:           input.Kind,
		DeviceTime:     input.DeviceTime.UTC().Truncate(time.Microsecond),
		ServerTime:     now,
		IsReported:     lo.FromPtr(input.IsReported),
	}
	futureOffset := punch.DeviceTime.Sub(now)
	switch {
	case (input.Lat == nil) != (input.Lng == nil):
		return punch, apperror.Invalid("invalid_request", "lat and lng must be given together")
	case punch.IsReported && punch.Kind != api.PunchKindOut:
		return punch, apperror.Invalid("invalid_request", "isReported requires kind=out")
	case futureOffset > maxFutureOffset:
		return punch, apperror.Conflict("punch_in_future", "deviceTime is %s ahead of the server, maximum is %s", futureOffset, maxFutureOffset)
	}
	punch.HasClockMismatch = futureOffset > maxClockSkew || lo.FromPtrOr(input.SentAt, now).Sub(now).Abs() > maxClockSkew
	// Where a member is while reporting says nothing about where they were at the reported time.
	if input.Lat != nil && !punch.IsReported {
		punch.Lat, punch.Lng, punch.AccuracyM = input.Lat, input.Lng, input.AccuracyM
	}
	return punch, nil
}

// loadPrecedingPunches returns the member's last two punches in time order, with only the columns that matching needs.
func loadPrecedingPunches(tx *database.Tx, memberID uuid.UUID) ([]model.Punch, error) {
	punches, err := database.FindAll[model.Punch](tx.DB.Raw(`
		SELECT member_id, kind, device_time, tie_breaker FROM punches
		WHERE member_id = ? AND replaced_by_correction_id IS NULL
		ORDER BY device_time DESC, tie_breaker DESC LIMIT 2`, memberID))
	slices.Reverse(punches)
	return punches, err
}

// appendPunch fails unless punch is of the other kind than the last of punches and not earlier than it.
func appendPunch(punches []model.Punch, punch model.Punch) ([]model.Punch, error) {
	latest := lo.LastOr(punches, model.Punch{Kind: api.PunchKindOut})
	switch {
	case punch.DeviceTime.Before(latest.DeviceTime):
		return nil, apperror.Conflict("punch_out_of_order", "deviceTime=%s is before the latest punch at %s",
			punch.DeviceTime.Format(time.RFC3339), latest.DeviceTime.Format(time.RFC3339))
	case punch.Kind == latest.Kind && punch.Kind == api.PunchKindIn:
		return nil, apperror.Conflict("already_clocked_in", "kind is in, expected out")
	case punch.Kind == latest.Kind:
		return nil, apperror.Conflict("not_clocked_in", "kind is out, expected in")
	case punch.DeviceTime.Equal(latest.DeviceTime):
		punch.TieBreaker = latest.TieBreaker + 1
	}
	return append(punches, punch), nil
}

func loadOwnPunch(tx *database.Tx, actor authorization.Actor, punch model.Punch) (api.Punch, error) {
	surroundings := orgtime.Interval{Start: punch.DeviceTime, End: punch.DeviceTime}.Expand(time.Minute)
	pairsByMember, err := timecard.LoadPairs(tx, model.IDList{actor.ID}, surroundings)
	if err != nil {
		return api.Punch{}, err
	}
	pair, _ := timecard.FindPair(pairsByMember[actor.ID], punch.ID)
	// A replaced punch is in no pair.
	matched := lo.FindOrElse(pair.ListPunches(), &timecard.Punch{Punch: punch}, func(other *timecard.Punch) bool { return other.ID == punch.ID })
	return newPunchMapper(actor, actor.Member).toAPIPunch(matched, pair), nil
}
