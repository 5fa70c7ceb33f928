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
	"turnout/server/internal/orgtime"
	"turnout/server/internal/timecard"
)

// statusLookahead is how long a phone can show the right shift without reaching the server.
const statusLookahead = 14 * 24 * time.Hour

// GetClockStatus returns the actor's latest punch, and the blocks from its "in", if unmatched, to statusLookahead.
func (s *Service) GetClockStatus(ctx context.Context, actor authorization.Actor) (api.ClockStatus, error) {
	tx := s.store.Read(ctx, actor.Scope())
	// Read first, so that it never covers a punch that the rest of the status lacks.
	lastServerTime, err := loadLastServerTime(tx, actor.ID)
	if err != nil {
		return api.ClockStatus{}, err
	}
	pair, err := timecard.LoadLatestPair(tx, actor.ID)
	if err != nil {
		return api.ClockStatus{}, err
	}

	status := api.ClockStatus{LastServerTime: lastServerTime, MissingOutMinutes: int(timecard.MissingOutAfterIn.Minutes())}
	shiftRange := orgtime.Interval{Start: tx.Now, End: tx.Now.Add(statusLookahead)}
	if pair.In != nil {
		status.LatestPunch = new(newPunchMapper(actor, actor.Member).toAPIPunch(pair.GetLastPunch(), pair))
		if pair.Out == nil {
			shiftRange.Start = tx.Now.Add(-lo.Clamp(tx.Now.Sub(pair.In.DeviceTime), 0, timecard.MaxBlockDuration))
		}
	}
	blocksByMember, err := timecard.LoadBlocks(tx, map[uuid.UUID]orgtime.Interval{actor.ID: shiftRange})
	status.Blocks = lo.Map(blocksByMember[actor.ID], func(block timecard.Block, _ int) api.ShiftBlock {
		return toAPIBlock(block, timecard.GetGrace(tx.Organization))
	})
	return status, err
}

// loadLastServerTime counts replaced punches too, which tells a phone that a punch it sent has since been voided.
func loadLastServerTime(tx *database.Tx, memberID uuid.UUID) (*time.Time, error) {
	const recentPunchCount = 50
	recentPunches := tx.Query().Model(&model.Punch{}).Select("server_time").
		Where("member_id = ?", memberID).Order("device_time DESC").Limit(recentPunchCount)
	punch, err := database.FindFirst[model.Punch](tx.DB.Table("(?) AS punches", recentPunches).Order("server_time DESC"))
	if punch == nil {
		return nil, err
	}
	return &punch.ServerTime, nil
}

func toAPIBlock(block timecard.Block, grace time.Duration) api.ShiftBlock {
	return api.ShiftBlock{
		Start:        block.Start(),
		End:          block.End(),
		MatchFrom:    block.Start().Add(-timecard.MatchWindow),
		OnTimeFrom:   block.Start().Add(-grace),
		MissingOutAt: block.End().Add(timecard.MissingOutAfterBlock),
		Shifts:       lo.Map(block, func(shift timecard.Shift, _ int) api.ClockShift { return toClockShift(shift) }),
	}
}
