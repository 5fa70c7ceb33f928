package punch

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/timecard"
)

// GetTimecard returns every day of a pay period of the actor, or of a member whom the actor approves for.
func (s *Service) GetTimecard(ctx context.Context, actor authorization.Actor, params api.GetTimecardParams) (api.Timecard, error) {
	tx := s.store.Read(ctx, actor.Scope())
	member, err := authorization.GetReadableMember(tx, actor, params.MemberID)
	if err != nil {
		return api.Timecard{}, err
	}
	period := tx.Organization.FindTimecardPeriod(lo.FromPtrOr(params.Period, tx.Today()))
	punches, err := timecard.LoadPunches(tx, model.IDList{member.ID}, period.Interval)
	if err != nil {
		return api.Timecard{}, err
	}

	builder := newTimecardBuilder(tx, actor, member, period)
	if err := builder.addPairs(punches); err != nil {
		return api.Timecard{}, err
	}
	if err := builder.addReplacedPunches(punches); err != nil {
		return api.Timecard{}, err
	}
	return builder.result, nil
}

type timecardBuilder struct {
	tx     *database.Tx
	period model.TimecardPeriod
	mapper punchMapper
	result api.Timecard
}

func newTimecardBuilder(tx *database.Tx, actor authorization.Actor, member model.Member, period model.TimecardPeriod) *timecardBuilder {
	days := lo.Map(period.Dates(), func(date orgtime.Date, _ int) api.TimecardDay {
		return api.TimecardDay{MemberID: member.ID, Date: date, Exceptions: []api.PunchException{}, Punches: []api.Punch{}}
	})
	return &timecardBuilder{tx, period, newPunchMapper(actor, member), api.Timecard{
		Member:      api.MemberRef{ID: member.ID, DisplayName: member.DisplayName},
		PeriodStart: period.StartDate,
		PeriodEnd:   period.EndDate,
		Days:        days,
	}}
}

// findDay returns nil for a date outside the period.
func (b *timecardBuilder) findDay(date orgtime.Date) *api.TimecardDay {
	for index := range b.result.Days {
		if b.result.Days[index].Date == date {
			return &b.result.Days[index]
		}
	}
	return nil
}

func (b *timecardBuilder) addPairs(punches []model.Punch) error {
	pairsByMember, err := timecard.MatchPunches(b.tx, punches)
	for _, pair := range pairsByMember[b.result.Member.ID] {
		if !b.period.Interval.Contains(pair.In.DeviceTime) {
			continue
		}
		day := b.findDay(b.period.GetDate(pair.In.DeviceTime))
		b.result.TotalMinutes += pair.Interval().Minutes()
		day.WorkedMinutes += pair.Interval().Minutes()
		day.Exceptions = lo.Union(day.Exceptions, pair.ListExceptions())
		for _, punch := range pair.ListPunches() {
			day.Punches = append(day.Punches, b.mapper.toAPIPunch(punch, pair))
		}
	}
	return err
}

// addReplacedPunches lists each replaced punch on the date of its correction, beside the punches that replaced it.
func (b *timecardBuilder) addReplacedPunches(punches []model.Punch) error {
	replacedPunches := lo.Filter(punches, func(punch model.Punch, _ int) bool { return punch.IsReplaced() })
	corrections, err := database.GetByIDs[model.Correction](b.tx,
		lo.Map(replacedPunches, func(punch model.Punch, _ int) uuid.UUID { return *punch.ReplacedByCorrectionID }))
	if err != nil {
		return err
	}
	correctionsByID := lo.KeyBy(corrections, func(correction model.Correction) uuid.UUID { return correction.ID })
	for _, punch := range replacedPunches {
		if day := b.findDay(correctionsByID[*punch.ReplacedByCorrectionID].GetDate(b.period.Location)); day != nil {
			day.ReplacedPunches = append(day.ReplacedPunches, b.mapper.toAPIPunch(&timecard.Punch{Punch: punch}, timecard.Pair{}))
		}
	}
	return nil
}
