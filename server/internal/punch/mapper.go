package punch

import (
	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/model"
	"turnout/server/internal/timecard"
)

// punchMapper maps one member's punches for an actor who may read them.
type punchMapper struct {
	isApprover bool
}

func newPunchMapper(actor authorization.Actor, member model.Member) punchMapper {
	return punchMapper{isApprover: actor.IsUnitApprover(member.UnitIDs...)}
}

// toAPIPunch maps a punch of pair. A replaced punch has the zero Pair.
func (m punchMapper) toAPIPunch(punch *timecard.Punch, pair timecard.Pair) api.Punch {
	result := api.Punch{
		ID:               punch.ID,
		MemberID:         punch.MemberID,
		ClientID:         punch.ClientID,
		Kind:             punch.Kind,
		DeviceTime:       punch.DeviceTime,
		ServerTime:       punch.ServerTime,
		Lat:              punch.Lat,
		Lng:              punch.Lng,
		Exceptions:       []api.PunchException{},
		HasClockMismatch: punch.HasClockMismatch,
		CorrectionID:     punch.CorrectionID,
	}
	if len(punch.Exceptions) > 0 {
		result.Exception, result.Exceptions = &punch.Exceptions[0], punch.Exceptions
	}
	if len(pair.Block) > 0 {
		result.ShiftID = &pair.GetShift().ID
	}
	if m.isApprover {
		result.DistanceM, result.AccuracyM = punch.DistanceM, punch.AccuracyM
	}
	return result
}

func toClockShift(shift timecard.Shift) api.ClockShift {
	return api.ClockShift{ID: shift.ID, UnitID: shift.UnitID, PositionID: shift.PositionID, Start: shift.StartAt, End: shift.EndAt}
}
