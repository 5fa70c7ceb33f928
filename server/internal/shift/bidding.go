package shift

import (
	"time"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/model"
	"turnout/server/internal/schedule"
)

// IsBiddingClosed reports whether the shift's bidCloseAt or end has passed.
func IsBiddingClosed(shift model.Shift, now time.Time) bool {
	return !now.Before(shift.EndAt) || (shift.BidCloseAt != nil && !now.Before(*shift.BidCloseAt))
}

// NewBlockedError returns the 409 for attempting the action that reason blocks.
func NewBlockedError(reason api.BlockedReason) error {
	if reason.Conflict != nil {
		return schedule.NewConflictError(*reason.Conflict)
	}
	return apperror.Conflict(reason.Code, "action is blocked by rule %s", reason.Code)
}
