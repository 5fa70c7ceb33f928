package importer

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/model"
)

func TestSplitIntoBatches_KeepsEachAssigneeInOneBatchBeforeOpenShifts(t *testing.T) {
	assigneeIDs := []*uuid.UUID{nil, new(model.NewID()), new(model.NewID())}
	plans := lo.Times(2*batchSize, func(index int) *shiftPlan { return &shiftPlan{shift: model.Shift{AssigneeID: assigneeIDs[index%3]}} })

	idsByBatch := lo.Map(splitIntoBatches(plans), func(batch []*shiftPlan, _ int) []*uuid.UUID {
		return lo.UniqMap(batch, func(plan *shiftPlan, _ int) *uuid.UUID { return plan.shift.AssigneeID })
	})

	assert.Equal(t, [][]*uuid.UUID{{assigneeIDs[1]}, {assigneeIDs[2]}, {nil}}, idsByBatch)
}
