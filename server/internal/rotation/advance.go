package rotation

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm/clause"

	"turnout/server/internal/api"
	"turnout/server/internal/audit"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/schedule"
)

var auditVerbsByMode = map[api.GenerationMode]string{
	api.GenerationModeExtend:   "generated",
	api.GenerationModeReplace:  "regenerated",
	api.GenerationModeWithdraw: "withdrawn",
}

// AdvanceGeneration writes the shifts of the generation's next batch of members. The batch and the progress
// commit together, so the call is safe to repeat and to make concurrently.
func (s *Service) AdvanceGeneration(ctx context.Context, actor authorization.Actor, id uuid.UUID) (api.Generation, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.Generation{}, err
	}
	generation, err := database.WriteLocked(ctx, s.store, actor.Scope(), func(tx *database.Tx) (model.Generation, error) {
		stored, err := database.GetByID[model.Generation](tx, id)
		if err != nil || stored.IsComplete {
			return stored, err
		}
		return writeNextBatch(tx, stored)
	})
	if err != nil || !generation.IsComplete {
		return toAPIGeneration(generation), err
	}
	// Finding the eligible members can read the whole schedule, so it runs without the organization lock.
	return database.Write(ctx, s.store, actor.Scope(), func(tx *database.Tx) (api.Generation, error) {
		return toAPIGeneration(generation), announceOpenShifts(tx, generation.RotationID)
	})
}

func writeNextBatch(tx *database.Tx, generation model.Generation) (model.Generation, error) {
	planner, remainingIDs, err := prepareGeneration(tx, generation)
	if err != nil {
		return generation, err
	}
	memberIDs := remainingIDs[:min(len(remainingIDs), planner.getBatchSize())]
	batch, err := planner.planBatch(memberIDs)
	if err != nil {
		return generation, err
	}
	if err := batch.applyChanges(tx, schedule.Options{SkipOpenShiftNotifications: true, CreationEntryID: &generation.ID}); err != nil {
		return generation, err
	}
	if err := recordBatch(tx, planner.rotation, generation, batch, remainingIDs); err != nil {
		return generation, err
	}

	generation.MemberCount = generation.ProcessedMemberCount + len(remainingIDs)
	generation.ProcessedMemberCount += len(memberIDs)
	generation.LastMemberID = lo.LastOr(memberIDs, generation.LastMemberID)
	generation.CreatedShiftCount += batch.countCreatedShifts()
	generation.RemovedShiftCount += batch.removedShiftCount
	generation.ConflictCount += len(batch.conflicts)
	generation.IsComplete = len(memberIDs) == len(remainingIDs)
	return generation, database.Update(tx, &generation)
}

// recordBatch queues the announcement of the batch's open shifts. The first batch that changes a shift also
// writes the generation's one audit entry, so that an interrupted generation has it too.
func recordBatch(tx *database.Tx, rotation model.Rotation, generation model.Generation, batch *plan, remainingIDs model.IDList) error {
	err := database.Insert(tx, lo.Map(batch.conflicts, func(item schedule.ShiftConflict, _ int) model.UnannouncedShift {
		return model.UnannouncedShift{RotationID: rotation.ID, ShiftID: item.Shift.ID, OrganizationID: rotation.OrganizationID}
	})...)
	isFirstChange := len(batch.changes) > 0 && generation.CreatedShiftCount+generation.RemovedShiftCount == 0
	if err != nil || !isFirstChange {
		return err
	}
	return recordChanges(tx, audit.Entry{
		ID:        generation.ID,
		RecordID:  rotation.ID,
		Verb:      auditVerbsByMode[generation.Mode],
		MemberIDs: remainingIDs,
		NewValues: audit.Values{
			"name":        rotation.Name,
			"startDate":   generation.Period.StartDate,
			"endDate":     generation.Period.EndDate,
			"memberCount": generation.MemberCount,
		},
	})
}

// announceOpenShifts also covers the open shifts of the rotation's interrupted generations.
func announceOpenShifts(tx *database.Tx, rotationID uuid.UUID) error {
	var claimed []model.UnannouncedShift
	if err := tx.Query().Clauses(clause.Returning{}).Where("rotation_id = ?", rotationID).Delete(&claimed).Error; err != nil {
		return fmt.Errorf("claim unannounced shifts of rotation id=%s: %w", rotationID, err)
	}
	shiftIDs := model.IDList(lo.Map(claimed, func(row model.UnannouncedShift, _ int) uuid.UUID { return row.ShiftID }))
	openShifts, err := database.FindAll[model.Shift](tx.Query().Where("id = ANY(?) AND status = ?", shiftIDs, api.ShiftStatusOpen))
	if err != nil {
		return err
	}
	return schedule.NotifyEligibleMembers(tx, openShifts)
}
