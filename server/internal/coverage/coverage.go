package coverage

import (
	"cmp"
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/schedule"
	"turnout/server/internal/staffing"
)

const maxRangeDays = 31

// positionCoverage holds the demands and gaps of one position in one unit.
type positionCoverage struct {
	staffing.UnitPosition
	demands []staffing.Demand
	gaps    []staffing.Gap
}

// ListCoverage returns the coverage of each unit and date that has a requirement. Every member may read it,
// because it follows from the published schedule.
func (s *Service) ListCoverage(ctx context.Context, actor authorization.Actor, params api.ListCoverageParams) (api.UnitCoverageList, error) {
	tx := s.store.Read(ctx, actor.Scope())
	period := orgtime.Period{StartDate: params.StartDate, EndDate: params.EndDate}
	interval := period.Interval(tx.Location())
	if _, err := orgtime.NewQueryRange(interval.Start, interval.End, maxRangeDays); err != nil {
		return api.UnitCoverageList{}, err
	}
	// A requirement that starts on the last date can run to the end of the next.
	interval.End = period.EndDate.AddDays(2).Start(tx.Location())
	coverages, err := loadCoverage(tx, interval)
	return api.UnitCoverageList{Items: summarizeByUnitAndDate(coverages, period)}, err
}

// loadCoverage computes the coverage of interval. Each of filters narrows both requirements and shifts.
func loadCoverage(tx *database.Tx, interval orgtime.Interval, filters ...func(*gorm.DB) *gorm.DB) ([]positionCoverage, error) {
	requirements, err := database.FindAll[model.StaffingRequirement](staffing.QueryRequirements(tx).Scopes(filters...).Order("start_time, id"))
	if err != nil || len(requirements) == 0 {
		return nil, err
	}
	shiftsByKey, err := loadShiftsByUnitPosition(schedule.QueryShifts(tx, interval).Scopes(filters...))
	demandsByKey := staffing.ExpandRequirements(requirements, interval, tx.Location())
	return lo.MapToSlice(demandsByKey, func(key staffing.UnitPosition, demands []staffing.Demand) positionCoverage {
		return positionCoverage{UnitPosition: key, demands: demands, gaps: staffing.FindGaps(demands, lo.FromSlicePtr(shiftsByKey[key]), interval)}
	}), err
}

// shiftGroup is an open shift, or all published shifts with the same position and times.
type shiftGroup struct {
	Shift model.Shift `gorm:"embedded"`
	// UnitIDs has an element for each shift.
	UnitIDs model.IDList
}

// loadShiftsByUnitPosition returns the published and open shifts of query; only the open ones have an id.
// Most shifts share their times, so grouping them in SQL leaves a few rows a day to scan.
func loadShiftsByUnitPosition(query *gorm.DB) (map[staffing.UnitPosition][]*model.Shift, error) {
	groups, err := database.FindAll[*shiftGroup](query.Table("shifts").
		Select("CASE WHEN status = 'open' THEN id END AS id, position_id, start_at, end_at, status, array_agg(unit_id) AS unit_ids").
		Where("status IN ('published', 'open')").Group("1, position_id, start_at, end_at, status").Order("start_at, 1"))
	shiftsByKey := map[staffing.UnitPosition][]*model.Shift{}
	for _, group := range groups {
		for _, unitID := range group.UnitIDs {
			key := staffing.UnitPosition{UnitID: unitID, PositionID: group.Shift.PositionID}
			shiftsByKey[key] = append(shiftsByKey[key], &group.Shift)
		}
	}
	return shiftsByKey, err
}

func summarizeByUnitAndDate(coverages []positionCoverage, period orgtime.Period) []api.UnitCoverage {
	coveragesByUnit := lo.GroupBy(coverages, func(coverage positionCoverage) uuid.UUID { return coverage.UnitID })
	summaries := []api.UnitCoverage{}
	dates := period.Dates()
	for _, unitID := range slices.SortedFunc(maps.Keys(coveragesByUnit), model.CompareIDs) {
		for _, date := range dates {
			if summary := summarizeUnit(unitID, date, coveragesByUnit[unitID]); summary.RequiredCount > 0 {
				summaries = append(summaries, summary)
			}
		}
	}
	return summaries
}

func summarizeUnit(unitID uuid.UUID, date orgtime.Date, coverages []positionCoverage) api.UnitCoverage {
	summary := api.UnitCoverage{UnitID: unitID, Date: date, Gaps: []api.CoverageGap{}}
	for _, coverage := range coverages {
		var requiredCount, missingCount int
		for _, demand := range coverage.demands {
			if demand.Date == date {
				requiredCount = max(requiredCount, demand.MinCount)
			}
		}
		for _, gap := range coverage.gaps {
			if gap.Demand.Date == date {
				missingCount = max(missingCount, gap.MissingCount)
				summary.Gaps = append(summary.Gaps, api.CoverageGap{
					PositionID:   coverage.PositionID,
					Start:        gap.Interval.Start,
					End:          gap.Interval.End,
					MissingCount: gap.MissingCount,
					OpenShiftIDs: gap.OpenShiftIDs,
				})
			}
		}
		summary.RequiredCount += requiredCount
		summary.MissingCount += missingCount
	}
	slices.SortFunc(summary.Gaps, func(a, b api.CoverageGap) int {
		return cmp.Or(a.Start.Compare(b.Start), model.CompareIDs(a.PositionID, b.PositionID))
	})
	return summary
}
