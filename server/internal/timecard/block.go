package timecard

import (
	"time"

	"github.com/google/uuid"
)

// Shift is the part of a published shift that matching and timecards need.
type Shift struct {
	ID         uuid.UUID
	AssigneeID uuid.UUID
	UnitID     uuid.UUID
	PositionID uuid.UUID
	StartAt    time.Time
	EndAt      time.Time
}

// Block is one shift, or several back to back, in time order.
type Block []Shift

// BuildBlocks groups one member's shifts, which are in time order.
func BuildBlocks(shifts []Shift) []Block {
	var blocks []Block
	for _, shift := range shifts {
		if lastIndex := len(blocks) - 1; lastIndex >= 0 && blocks[lastIndex].End().Equal(shift.StartAt) {
			blocks[lastIndex] = append(blocks[lastIndex], shift)
		} else {
			blocks = append(blocks, Block{shift})
		}
	}
	return blocks
}

// Start returns the start of the first shift. The block must not be empty.
func (b Block) Start() time.Time { return b[0].StartAt }

// End returns the end of the last shift. The block must not be empty.
func (b Block) End() time.Time { return b[len(b)-1].EndAt }

// FindShift returns the shift that is nearest to instant, or nil when the block is empty.
func (b Block) FindShift(instant time.Time) *Shift {
	for index := range b {
		if b[index].EndAt.After(instant) || index == len(b)-1 {
			return &b[index]
		}
	}
	return nil
}

func (b Block) isSame(other Block) bool {
	return len(b) > 0 && len(other) > 0 && b[0].ID == other[0].ID
}
