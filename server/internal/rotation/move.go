package rotation

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/audit"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/schedule"
	"turnout/server/internal/timeoff"
)

// movePlan ends the source membership and, given a destination, starts its successor.
type movePlan struct {
	plan
	source     model.CrewMembership
	startDate  orgtime.Date
	auditEntry audit.Entry
	// sameCrewSuccessorID is set when only the unit or position changes.
	sameCrewSuccessorID *uuid.UUID
}

// PreviewCrewMove returns what MoveCrewMember would change now.
func (s *Service) PreviewCrewMove(ctx context.Context, actor authorization.Actor, membershipID uuid.UUID, input api.CrewMoveInput) (api.CrewMove, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.CrewMove{}, err
	}
	tx := s.store.Read(ctx, actor.Scope())
	move, err := planMove(tx, membershipID, input)
	if err != nil {
		return api.CrewMove{}, err
	}
	return move.loadAPIMove(tx, actor)
}

// MoveCrewMember takes a member off a crew from a date and cancels their untouched future shifts.
// With a destination it generates that crew's shifts for the dates that the old membership had generated.
func (s *Service) MoveCrewMember(ctx context.Context, actor authorization.Actor, membershipID uuid.UUID, input api.CrewMoveInput) (api.CrewMove, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.CrewMove{}, err
	}
	return database.WriteLocked(ctx, s.store, actor.Scope(), func(tx *database.Tx) (api.CrewMove, error) {
		move, err := planMove(tx, membershipID, input)
		if err != nil {
			return api.CrewMove{}, err
		}
		if err := move.applyChanges(tx, schedule.Options{CreationEntryID: &move.auditEntry.ID}); err != nil {
			return api.CrewMove{}, err
		}
		if err := move.transferKeptShifts(tx); err != nil {
			return api.CrewMove{}, err
		}
		if err := recordChanges(tx, move.auditEntry); err != nil {
			return api.CrewMove{}, err
		}
		return move.loadAPIMove(tx, actor)
	})
}

func planMove(tx *database.Tx, membershipID uuid.UUID, input api.CrewMoveInput) (*movePlan, error) {
	source, err := database.GetByID[model.CrewMembership](tx, membershipID)
	if err != nil {
		return nil, err
	}
	move := &movePlan{source: source, startDate: max(input.StartDate, source.StartDate)}
	if source.EndDate != nil && *source.EndDate < move.startDate {
		return nil, apperror.Conflict("membership_ended", "membership id=%s has endDate=%s, before %s", source.ID, *source.EndDate, move.startDate)
	}
	if err := move.planRemoval(tx); err != nil {
		return nil, err
	}
	if input.Destination != nil {
		if err := move.planSuccessor(tx, *input.Destination); err != nil {
			return nil, err
		}
	}
	return move, move.openConflictingShifts(tx)
}

func (m *movePlan) planRemoval(tx *database.Tx) error {
	rotation, err := database.GetByID[model.Rotation](tx, m.source.RotationID)
	if err != nil {
		return err
	}
	shifts, err := database.FindAll[model.Shift](queryGeneratedShifts(tx, m.startDate, m.source).Order("start_at"))
	if err != nil {
		return err
	}
	for _, shift := range shifts {
		if isReplaceable(shift, tx.Now) {
			m.removeShift(m.source, shift)
		} else {
			m.keepShift(shift, tx.Now)
		}
	}

	ended := endMembership(m.source, m.startDate.AddDays(-1))
	m.memberships = append(m.memberships, ended)
	m.auditEntry = audit.Entry{
		ID:        model.NewID(),
		RecordID:  rotation.ID,
		Verb:      "member_removed",
		MemberIDs: []uuid.UUID{m.source.MemberID},
		OldValues: toMembershipAuditValues(rotation, m.source),
		NewValues: toMembershipAuditValues(rotation, ended),
	}
	return nil
}

// planSuccessor follows planRemoval.
func (m *movePlan) planSuccessor(tx *database.Tx, destination api.CrewDestination) error {
	successor := m.source
	successor.ID, successor.StartDate = model.NewID(), m.startDate
	successor.RotationID, successor.CrewID = destination.RotationID, destination.CrewID
	successor.UnitID, successor.PositionID = destination.UnitID, destination.PositionID
	successor.GeneratedPeriods = mergePeriods(successor, m.source.GeneratedPeriods)

	rotation, err := getUsableRotation(tx, destination.RotationID)
	if err != nil {
		return err
	}
	crew, err := getCrew(rotation.Cycle, destination.CrewID)
	if err != nil {
		return err
	}
	if err := m.validateSuccessor(tx, successor); err != nil {
		return err
	}
	for _, shift := range m.listSuccessorShifts(tx, successor, rotation.Cycle, crew) {
		m.createShift(successor, shift)
	}
	if m.staysOnCrew(successor) {
		m.sameCrewSuccessorID = &successor.ID
	}
	m.memberships = append(m.memberships, successor)
	m.auditEntry.Verb, m.auditEntry.NewValues = "member_moved", toMembershipAuditValues(rotation, successor)
	return nil
}

func (m *movePlan) staysOnCrew(successor model.CrewMembership) bool {
	return successor.RotationID == m.source.RotationID && successor.CrewID == m.source.CrewID
}

func (m *movePlan) validateSuccessor(tx *database.Tx, successor model.CrewMembership) error {
	if m.staysOnCrew(successor) && successor.UnitID == m.source.UnitID && successor.PositionID == m.source.PositionID {
		return apperror.Conflict("same_crew", "destination equals the crew, unit and position of membership id=%s", m.source.ID)
	}
	member, err := database.GetByID[model.Member](tx, successor.MemberID)
	if err != nil {
		return err
	}
	return validateMemberships(tx, []model.Member{member}, successor)
}

func (m *movePlan) listSuccessorShifts(tx *database.Tx, successor model.CrewMembership, cycle api.RotationCycle, crew api.Crew) []crewShift {
	// A change of unit or position replaces shifts one for one, so a date that was swapped or taken off stays so.
	if m.staysOnCrew(successor) {
		return lo.Map(m.changes, func(removal schedule.Change, _ int) crewShift {
			return crewShift{date: *removal.After.GeneratedDate, interval: removal.After.Interval()}
		})
	}
	shifts := lo.FlatMap(successor.GeneratedPeriods, func(period orgtime.Period, _ int) []crewShift {
		return listCrewShifts(cycle, crew, period, tx.Location())
	})
	return lo.Filter(shifts, func(shift crewShift, _ int) bool { return shift.interval.Start.After(tx.Now) })
}

// transferKeptShifts links the shifts that the move kept to a successor on the same crew, so that it does not generate their dates again.
func (m *movePlan) transferKeptShifts(tx *database.Tx) error {
	if m.sameCrewSuccessorID == nil {
		return nil
	}
	keptShifts := queryGeneratedShifts(tx, m.startDate, m.source).Model(&model.Shift{})
	if err := keptShifts.Update("crew_membership_id", m.sameCrewSuccessorID).Error; err != nil {
		return fmt.Errorf("transfer shifts of membership id=%s: %w", m.source.ID, err)
	}
	return nil
}

func (m *movePlan) loadAPIMove(tx *database.Tx, actor authorization.Actor) (api.CrewMove, error) {
	requests, err := database.FindAll[model.TimeOffRequest](tx.Query().
		Where("member_id = ? AND status = ? AND end_date >= ?", m.source.MemberID, api.TimeOffStatusApproved, max(m.startDate, tx.Today())).
		Order("start_date, id"))
	if err != nil {
		return api.CrewMove{}, err
	}
	approvedTimeOff, err := timeoff.LoadAPIRequests(tx, actor, requests)
	return api.CrewMove{Plan: m.addToSummary(api.RotationPlan{}), ApprovedTimeOff: lo.CoalesceSliceOrEmpty(approvedTimeOff)}, err
}
