package model

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"turnout/server/internal/api"
)

// PendingSwapStatuses are the stored statuses of a request that awaits a decision.
var PendingSwapStatuses = []api.SwapStatus{api.SwapStatusPendingCounterpart, api.SwapStatusPendingApproval}

// SwapRequest is a swap of two shifts or a cover of one.
type SwapRequest struct {
	ID               uuid.UUID
	OrganizationID   uuid.UUID
	Type             api.SwapType
	RequesterID      uuid.UUID
	RequesterShiftID uuid.UUID
	// CounterpartID is nil while a cover is offered to anyone eligible.
	CounterpartID      *uuid.UUID
	CounterpartShiftID *uuid.UUID
	// Status is the stored status, which lags behind expiry. Read it through GetStatus.
	Status     api.SwapStatus
	ApproverID *uuid.UUID
	// ExpiresAt is the start of the earlier shift.
	ExpiresAt time.Time
	CreatedAt time.Time
	UpdatedAt time.Time
}

// GetStatus returns the status at now, whether or not the expiry job has run.
func (r SwapRequest) GetStatus(now time.Time) api.SwapStatus {
	if slices.Contains(PendingSwapStatuses, r.Status) && !now.Before(r.ExpiresAt) {
		return api.SwapStatusExpired
	}
	return r.Status
}

// PartyIDs returns the requester and, when there is one, the counterpart.
func (r SwapRequest) PartyIDs() IDList {
	if r.CounterpartID == nil {
		return IDList{r.RequesterID}
	}
	return IDList{r.RequesterID, *r.CounterpartID}
}

// ShiftIDs returns the requester's shift and, for a swap, the counterpart's.
func (r SwapRequest) ShiftIDs() IDList {
	if r.CounterpartShiftID == nil {
		return IDList{r.RequesterShiftID}
	}
	return IDList{r.RequesterShiftID, *r.CounterpartShiftID}
}
