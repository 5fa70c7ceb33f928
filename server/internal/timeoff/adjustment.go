package timeoff

import (
	"context"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/audit"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

// AdjustBalance adds to, subtracts from or sets a member's available amount.
func (s *Service) AdjustBalance(ctx context.Context, actor authorization.Actor, memberID uuid.UUID, input api.PtoAdjustmentInput) (api.PtoBalance, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.PtoBalance{}, err
	}
	return database.WriteLocked(ctx, s.store, actor.Scope(), func(tx *database.Tx) (api.PtoBalance, error) {
		if err := postAdjustment(tx, memberID, input); err != nil {
			return api.PtoBalance{}, err
		}
		balance, err := loadBalance(tx, memberID, input.PtoTypeID)
		return toAPIBalance(balance), err
	})
}

func postAdjustment(tx *database.Tx, memberID uuid.UUID, input api.PtoAdjustmentInput) error {
	existing, err := database.FindByID[model.PtoLedgerEntry](tx, input.ID)
	if err != nil || (existing != nil && existing.MemberID == memberID && existing.PtoTypeID == input.PtoTypeID) {
		return err
	}
	member, err := database.GetByID[model.Member](tx, memberID)
	if err != nil {
		return err
	}
	ptoType, err := database.GetByID[model.PtoType](tx, input.PtoTypeID)
	if err != nil {
		return err
	}
	balance, err := loadBalance(tx, member.ID, ptoType.ID)
	if err != nil {
		return err
	}
	change, err := calculateAdjustment(balance.Available, input)
	if err != nil {
		return err
	}

	entry := model.PtoLedgerEntry{
		ID:              lo.FromPtr(input.ID),
		MemberID:        member.ID,
		PtoTypeID:       ptoType.ID,
		Cause:           api.PtoLedgerCauseAdjustment,
		AvailableChange: change,
		Reason:          strings.TrimSpace(input.Reason),
	}
	if err := PostLedgerEntries(tx, entry); err != nil {
		return err
	}
	return audit.Record(tx, audit.Entry{
		RecordType: api.RecordTypePtoBalance,
		RecordID:   ptoType.ID,
		Verb:       "adjusted",
		MemberIDs:  []uuid.UUID{member.ID},
		OldValues:  audit.Values{"available": balance.Available.InexactFloat64()},
		NewValues: audit.Values{
			"memberId":    member.ID,
			"memberName":  member.DisplayName,
			"ptoTypeId":   ptoType.ID,
			"ptoTypeName": ptoType.Name,
			"unit":        ptoType.Unit,
			"available":   balance.Available.Add(change).InexactFloat64(),
		},
		Reason: entry.Reason,
	})
}

// calculateAdjustment returns the change that input makes to available.
func calculateAdjustment(available decimal.Decimal, input api.PtoAdjustmentInput) (decimal.Decimal, error) {
	change := model.NewPtoAmount(input.Amount)
	if lo.FromPtr(input.Mode) == api.PtoAdjustmentModeSet {
		change = change.Sub(available)
	}
	if result := available.Add(change); change.IsNegative() && result.IsNegative() {
		return change, apperror.New(http.StatusUnprocessableEntity, "negative_balance", "available would be %s, minimum is 0", result)
	}
	return change, nil
}
