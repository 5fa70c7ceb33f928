package bid

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/audit"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/shift"
)

// CreateBid places the actor's bid on an open shift.
func (s *Service) CreateBid(ctx context.Context, actor authorization.Actor, input api.BidInput) (api.Bid, error) {
	return database.WriteLocked(ctx, s.store, actor.Scope(), func(tx *database.Tx) (api.Bid, error) {
		existing, err := database.FindByID[model.Bid](tx, input.ID)
		if err != nil {
			return api.Bid{}, err
		}
		if existing != nil && existing.MemberID == actor.ID {
			return loadAPIBid(tx, actor, *existing)
		}
		bid, err := insertBid(tx, actor, input)
		if err != nil {
			return api.Bid{}, err
		}
		return loadAPIBid(tx, actor, bid)
	})
}

func insertBid(tx *database.Tx, actor authorization.Actor, input api.BidInput) (model.Bid, error) {
	openShift, err := getBiddableShift(tx, actor, input.ShiftID)
	if err != nil {
		return model.Bid{}, err
	}
	bid := model.Bid{
		ID:             lo.FromPtrOr(input.ID, model.NewID()),
		OrganizationID: tx.Organization.ID,
		ShiftID:        openShift.ID,
		UnitID:         openShift.UnitID,
		MemberID:       actor.ID,
		Note:           strings.TrimSpace(lo.FromPtr(input.Note)),
		Status:         api.BidStatusPending,
		CreatedAt:      tx.Now,
	}
	if err := database.Insert(tx, bid); err != nil {
		return model.Bid{}, err
	}
	if err := audit.Record(tx, buildAuditEntry("created", bid, openShift)); err != nil {
		return model.Bid{}, err
	}
	return bid, publishBidChange(tx, model.IDList{bid.UnitID}, bid.MemberID)
}

// getBiddableShift loads a shift, or fails with the reason that the actor cannot bid on it.
func getBiddableShift(tx *database.Tx, actor authorization.Actor, shiftID uuid.UUID) (model.Shift, error) {
	openShift, err := shift.GetVisibleShift(tx, actor, shiftID)
	if err != nil {
		return model.Shift{}, err
	}
	if err := RequireOpenShift(openShift); err != nil {
		return model.Shift{}, err
	}
	// The actor may have been deactivated during the wait for the lock.
	if actor.Member, err = database.GetByID[model.Member](tx, actor.ID); err != nil {
		return model.Shift{}, err
	}
	view, err := shift.LoadAPIShift(tx, actor, openShift)
	if err == nil && view.BlockedReason != nil {
		err = shift.NewBlockedError(*view.BlockedReason)
	}
	return openShift, err
}

// RequireOpenShift fails with 409 unless the status of target is open.
func RequireOpenShift(target model.Shift) error {
	if target.Status != api.ShiftStatusOpen {
		return apperror.Conflict("shift_not_open", "shift id=%s has status %s, expected open", target.ID, target.Status)
	}
	return nil
}
