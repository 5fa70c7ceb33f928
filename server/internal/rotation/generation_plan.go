package rotation

import (
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
)

// A batch holds the organization lock, so these bound how long other schedule writes wait.
const (
	maxBatchMemberCount = 25
	maxBatchRowCount    = 3100
)

// generationPlanner plans one generation for any batch of members.
type generationPlanner struct {
	tx           *database.Tx
	rotation     model.Rotation
	mode         api.GenerationMode
	period       orgtime.Period
	shiftsByCrew map[uuid.UUID][]crewShift
}

func loadPlanner(tx *database.Tx, generation model.Generation) (generationPlanner, error) {
	rotation, err := getUsableRotation(tx, generation.RotationID)
	shiftsByCrew := lo.SliceToMap(rotation.Cycle.Crews, func(crew api.Crew) (uuid.UUID, []crewShift) {
		return crew.ID, listCrewShifts(rotation.Cycle, crew, generation.Period, tx.Location())
	})
	return generationPlanner{tx: tx, rotation: rotation, mode: generation.Mode, period: generation.Period, shiftsByCrew: shiftsByCrew}, err
}

// getBatchSize returns how many members one transaction takes.
func (g generationPlanner) getBatchSize() int {
	rowsPerMember := 1
	for _, shifts := range g.shiftsByCrew {
		rowsPerMember = max(rowsPerMember, len(shifts))
	}
	if g.mode != api.GenerationModeExtend {
		// A replaced shift writes its cancellation, that one's audit entry and the new shift.
		rowsPerMember *= 3
	}
	return min(maxBatchRowCount/rowsPerMember, maxBatchMemberCount)
}

func (g generationPlanner) queryMemberships() *gorm.DB {
	return queryMembershipsFrom(g.tx, g.period.StartDate).Where("rotation_id = ? AND start_date <= ?", g.rotation.ID, g.period.EndDate)
}

// listMemberIDs returns, in order, the ids above lastMemberID of the members who are on a crew during the period.
func (g generationPlanner) listMemberIDs(lastMemberID uuid.UUID) (model.IDList, error) {
	var memberIDs []uuid.UUID
	if err := g.queryMemberships().Where("member_id > ?", lastMemberID).Distinct().Order("member_id").Pluck("member_id", &memberIDs).Error; err != nil {
		return nil, fmt.Errorf("load members of rotation id=%s: %w", g.rotation.ID, err)
	}
	return memberIDs, nil
}

// planBatch takes all memberships of memberIDs together, so that each member gets one notification.
func (g generationPlanner) planBatch(memberIDs model.IDList) (*plan, error) {
	memberships, err := database.FindAll[model.CrewMembership](g.queryMemberships().Where("member_id = ANY(?)", memberIDs))
	if err != nil {
		return nil, err
	}
	storedShifts, err := g.loadStoredShifts(memberships)
	if err != nil {
		return nil, err
	}

	batch := &plan{}
	var membershipsWithNewShifts []model.CrewMembership
	for _, membership := range memberships {
		occupiedDates := g.planRemovals(batch, membership, storedShifts[membership.ID])
		newShifts := g.listNewShifts(membership, occupiedDates)
		for _, shift := range newShifts {
			batch.createShift(membership, shift)
		}
		if len(newShifts) > 0 {
			membershipsWithNewShifts = append(membershipsWithNewShifts, membership)
		}
		membership.GeneratedPeriods = g.updateGeneratedPeriods(membership)
		batch.memberships = append(batch.memberships, membership)
	}
	if err := requireUsableRecords(g.tx, membershipsWithNewShifts...); err != nil {
		// The request names no unit or position, so the advice of record_archived to choose another does not apply.
		if refusal, ok := errors.AsType[*apperror.Error](err); ok {
			refusal.Code = "crew_record_archived"
		}
		return nil, err
	}
	return batch, batch.openConflictingShifts(g.tx)
}

// loadStoredShifts returns, by membership id, the shifts in the period that the plan depends on.
func (g generationPlanner) loadStoredShifts(memberships []model.CrewMembership) (map[uuid.UUID][]model.Shift, error) {
	query := queryGeneratedShifts(g.tx, g.period.StartDate, memberships...).Where("generated_date <= ?", g.period.EndDate)
	if g.mode == api.GenerationModeExtend {
		// Only a shift that a withdrawal kept can be on a date that does not count as generated.
		query = query.Where("is_modified OR start_at <= ?", g.tx.Now)
	}
	shifts, err := database.FindAll[model.Shift](query)
	return lo.GroupBy(shifts, func(shift model.Shift) uuid.UUID { return *shift.CrewMembershipID }), err
}

// planRemovals removes the stored shifts that the mode replaces, and returns the original and current dates of the others.
func (g generationPlanner) planRemovals(batch *plan, membership model.CrewMembership, storedShifts []model.Shift) map[orgtime.Date]bool {
	occupiedDates := map[orgtime.Date]bool{}
	for _, shift := range storedShifts {
		if !isReplaceable(shift, g.tx.Now) {
			batch.keepShift(shift, g.tx.Now)
		} else if g.mode == api.GenerationModeWithdraw || !g.matchesCycle(membership, shift) {
			batch.removeShift(membership, shift)
			continue
		}
		occupiedDates[*shift.GeneratedDate] = true
		occupiedDates[orgtime.DateOf(shift.AnchorAt, g.tx.Location())] = true
	}
	return occupiedDates
}

func (g generationPlanner) matchesCycle(membership model.CrewMembership, shift model.Shift) bool {
	return slices.ContainsFunc(g.shiftsByCrew[membership.CrewID], func(planned crewShift) bool { return planned.interval.Equal(shift.Interval()) })
}

func (g generationPlanner) listNewShifts(membership model.CrewMembership, occupiedDates map[orgtime.Date]bool) []crewShift {
	if g.mode == api.GenerationModeWithdraw {
		return nil
	}
	period := clipPeriod(membership, g.period)
	return lo.Filter(g.shiftsByCrew[membership.CrewID], func(shift crewShift, _ int) bool {
		isReplacement := g.mode == api.GenerationModeReplace && shift.interval.Start.After(g.tx.Now)
		return period.Contains(shift.date) && !occupiedDates[shift.date] && (isReplacement || !isGenerated(membership, shift.date))
	})
}

func (g generationPlanner) updateGeneratedPeriods(membership model.CrewMembership) []orgtime.Period {
	if g.mode == api.GenerationModeWithdraw {
		return subtractPeriod(membership.GeneratedPeriods, orgtime.Period{StartDate: max(g.period.StartDate, g.tx.Today()), EndDate: g.period.EndDate})
	}
	return mergePeriods(membership, append(slices.Clone(membership.GeneratedPeriods), g.period))
}
