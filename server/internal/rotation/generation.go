package rotation

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
)

const (
	// maxHorizonDays bounds the future shifts that a crew move or a deactivation changes in one transaction.
	maxHorizonDays = 2 * maxPeriodDays
	// previewBatchSize bounds the planned shifts that a preview holds in memory.
	previewBatchSize = 100
)

// PreviewGeneration returns the counts and conflicts that a generation would have now.
func (s *Service) PreviewGeneration(ctx context.Context, actor authorization.Actor, rotationID uuid.UUID, input api.GenerationInput) (api.RotationPlan, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.RotationPlan{}, err
	}
	tx := s.store.Read(ctx, actor.Scope())
	planner, memberIDs, err := prepareGeneration(tx, buildGeneration(tx, rotationID, input))
	if err != nil {
		return api.RotationPlan{}, err
	}
	summary := api.RotationPlan{Conflicts: []api.PlannedShiftConflict{}}
	for batchMemberIDs := range slices.Chunk(memberIDs, previewBatchSize) {
		batch, err := planner.planBatch(batchMemberIDs)
		if err != nil {
			return api.RotationPlan{}, err
		}
		summary = batch.addToSummary(summary)
	}
	return summary, nil
}

// CreateGeneration stores a generation for AdvanceGeneration to carry out.
func (s *Service) CreateGeneration(ctx context.Context, actor authorization.Actor, rotationID uuid.UUID, input api.GenerationInput) (api.Generation, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.Generation{}, err
	}
	generation, err := database.WriteLocked(ctx, s.store, actor.Scope(), func(tx *database.Tx) (model.Generation, error) {
		generation := buildGeneration(tx, rotationID, input)
		existing, err := database.FindFirst[model.Generation](tx.Query().Where("id = ? AND rotation_id = ?", generation.ID, rotationID))
		if err != nil || existing != nil {
			return lo.FromPtr(existing), err
		}
		_, memberIDs, err := prepareGeneration(tx, generation)
		if err != nil {
			return generation, err
		}
		generation.MemberCount = len(memberIDs)
		return generation, database.Insert(tx, generation)
	})
	return toAPIGeneration(generation), err
}

func buildGeneration(tx *database.Tx, rotationID uuid.UUID, input api.GenerationInput) model.Generation {
	return model.Generation{
		ID:             lo.FromPtrOr(input.ID, model.NewID()),
		OrganizationID: tx.Organization.ID,
		RotationID:     rotationID,
		Mode:           lo.FromPtrOr(input.Mode, api.GenerationModeExtend),
		Period:         orgtime.Period{StartDate: input.StartDate, EndDate: input.EndDate},
	}
}

// prepareGeneration validates generation, and returns its planner and the members that it has yet to process.
func prepareGeneration(tx *database.Tx, generation model.Generation) (generationPlanner, model.IDList, error) {
	if err := validatePeriod(generation.Period); err != nil {
		return generationPlanner{}, nil, err
	}
	if lastDate := tx.Today().AddDays(maxHorizonDays); generation.Period.EndDate > lastDate {
		return generationPlanner{}, nil, apperror.Invalid("horizon_too_far", "endDate=%s is after %s", generation.Period.EndDate, lastDate)
	}
	planner, err := loadPlanner(tx, generation)
	if err != nil {
		return planner, nil, err
	}
	memberIDs, err := planner.listMemberIDs(generation.LastMemberID)
	return planner, memberIDs, err
}

func toAPIGeneration(generation model.Generation) api.Generation {
	return api.Generation{
		ID:                   generation.ID,
		Mode:                 generation.Mode,
		StartDate:            generation.Period.StartDate,
		EndDate:              generation.Period.EndDate,
		MemberCount:          generation.MemberCount,
		ProcessedMemberCount: generation.ProcessedMemberCount,
		CreatedShiftCount:    generation.CreatedShiftCount,
		RemovedShiftCount:    generation.RemovedShiftCount,
		ConflictCount:        generation.ConflictCount,
		IsComplete:           generation.IsComplete,
	}
}
