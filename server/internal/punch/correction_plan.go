package punch

import (
	"slices"
	"time"

	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/timecard"
)

// correctionPlan is what approving a correction would do to the member's punches as they are now.
type correctionPlan struct {
	// pair is the pair that the correction changes or voids. It is zero for an addition.
	pair        timecard.Pair
	replacedIDs model.IDList
	newPunches  []model.Punch
}

// loadPlan plans correction against the stored punches. The caller holds the member's lock.
func loadPlan(tx *database.Tx, correction model.Correction) (correctionPlan, error) {
	times := lo.FromSlicePtr(lo.Compact([]*time.Time{correction.InTime, correction.OutTime}))
	if correction.PunchID != nil {
		target, err := database.FindFirst[model.Punch](tx.Query().Where("id = ? AND member_id = ?", correction.PunchID, correction.MemberID))
		if err != nil {
			return correctionPlan{}, err
		}
		if target == nil {
			return correctionPlan{}, apperror.NotFound("member id=%s has no punch id=%s", correction.MemberID, correction.PunchID)
		}
		times = append(times, target.DeviceTime)
	}
	bounds := orgtime.Interval{Start: lo.Earliest(times...), End: lo.Latest(times...)}
	punches, err := timecard.LoadPunches(tx, model.IDList{correction.MemberID}, bounds.Expand(time.Minute))
	if err != nil {
		return correctionPlan{}, err
	}
	return planCorrection(correction, slices.DeleteFunc(punches, model.Punch.IsReplaced), tx.Now)
}

// planCorrection fails unless the member's consecutive punches still alternate after correction.
func planCorrection(correction model.Correction, punches []model.Punch, now time.Time) (correctionPlan, error) {
	var plan correctionPlan
	pairs := timecard.PairPunches(punches)
	if correction.PunchID != nil {
		var found bool
		if plan.pair, found = timecard.FindPair(pairs, *correction.PunchID); !found || isStaleVoid(correction, plan.pair) {
			return plan, apperror.Conflict("punch_changed", "the pair of punch id=%s has changed", correction.PunchID)
		}
	}
	newTimes := map[api.PunchKind]*time.Time{api.PunchKindIn: correction.InTime, api.PunchKindOut: correction.OutTime}

	var keptPunches []model.Punch
	for _, pair := range pairs {
		for _, punch := range pair.ListPunches() {
			if pair.In == plan.pair.In && (correction.Type == api.CorrectionTypeVoid || newTimes[punch.Kind] != nil) {
				plan.replacedIDs = append(plan.replacedIDs, punch.ID)
			} else {
				keptPunches = append(keptPunches, punch.Punch)
			}
		}
	}
	for _, kind := range alternatingKinds {
		if newTime := newTimes[kind]; newTime != nil {
			plan.newPunches = append(plan.newPunches, orderWithinMinute(buildCorrectedPunch(correction, kind, *newTime, now), keptPunches))
		}
	}
	return plan, requireAlternation(slices.Concat(keptPunches, plan.newPunches))
}

// isStaleVoid reports whether a void was requested for other times than pair now has.
func isStaleVoid(correction model.Correction, pair timecard.Pair) bool {
	if correction.Type != api.CorrectionTypeVoid || correction.OriginalInTime == nil || pair.Out == nil {
		return false
	}
	return !pair.Out.DeviceTime.Equal(lo.FromPtr(correction.OriginalOutTime))
}

func buildCorrectedPunch(correction model.Correction, kind api.PunchKind, deviceTime, now time.Time) model.Punch {
	id := model.NewID()
	return model.Punch{
		ID:             id,
		OrganizationID: correction.OrganizationID,
		MemberID:       correction.MemberID,
		ClientID:       id,
		Kind:           kind,
		DeviceTime:     deviceTime,
		ServerTime:     now,
		CorrectionID:   &correction.ID,
	}
}

// orderWithinMinute puts an "in" after, and an "out" before, the other punches of its minute.
// Users see no seconds, so a pair from 07:00 must be able to follow an "out" at 07:00:30.
func orderWithinMinute(punch model.Punch, others []model.Punch) model.Punch {
	neighbors := lo.Filter(others, func(other model.Punch, _ int) bool { return other.Minute().Equal(punch.Minute()) })
	if len(neighbors) == 0 {
		return punch
	}
	if first, last := neighbors[0], neighbors[len(neighbors)-1]; punch.Kind == api.PunchKindIn {
		punch.DeviceTime, punch.TieBreaker = last.DeviceTime, last.TieBreaker+1
	} else {
		punch.DeviceTime, punch.TieBreaker = first.DeviceTime, first.TieBreaker-1
	}
	return punch
}

var alternatingKinds = [2]api.PunchKind{api.PunchKindIn, api.PunchKindOut}

func requireAlternation(punches []model.Punch) error {
	slices.SortFunc(punches, model.ComparePunches)
	for index, punch := range punches {
		if expectedKind := alternatingKinds[index%2]; punch.Kind != expectedKind {
			return apperror.Conflict("punches_not_alternating", "punch at %s would have kind=%s, expected %s",
				punch.DeviceTime.Format(time.RFC3339), punch.Kind, expectedKind)
		}
	}
	return nil
}

// setOriginalTimes records the times that pair has before correction.
func setOriginalTimes(correction *model.Correction, pair timecard.Pair) {
	if pair.In != nil {
		correction.OriginalInTime = &pair.In.DeviceTime
	}
	if pair.Out != nil {
		correction.OriginalOutTime = &pair.Out.DeviceTime
	}
}
