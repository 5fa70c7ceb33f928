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
	// Shifts is in the order of ShiftIDs.
	Shifts []SwapShift `gorm:"serializer:json"`
	// UnitIDs are the units of Shifts, whose approvers decide the request.
	UnitIDs IDList
	// IsOfferedToAnyone stays true after a member has accepted and become the counterpart.
	IsOfferedToAnyone bool
	HiddenByMemberIDs IDList
	// Status is the stored status, which lags behind expiry. Read it through GetStatus.
	Status     api.SwapStatus
	ApproverID *uuid.UUID
	AcceptedAt *time.Time
	// ExpiresAt is the start of the earlier shift.
	ExpiresAt time.Time
	CreatedAt time.Time
	UpdatedAt time.Time
}

// SwapShift is a snapshot of a shift as it was offered, so that a closed request is unaffected by later edits.
type SwapShift struct {
	ID         uuid.UUID `json:"id"`
	UnitID     uuid.UUID `json:"unitId"`
	PositionID uuid.UUID `json:"positionId"`
	StartAt    time.Time `json:"start"`
	EndAt      time.Time `json:"end"`
	AssigneeID uuid.UUID `json:"assigneeId"`
	// CreditedMemberID is the member whom the approval credited with the hours, and nil without an approval.
	CreditedMemberID *uuid.UUID `json:"creditedMemberId"`
}

// GetStatus returns the status at now, whether or not the expiry job has run.
func (r SwapRequest) GetStatus(now time.Time) api.SwapStatus {
	if slices.Contains(PendingSwapStatuses, r.Status) && !now.Before(r.ExpiresAt) {
		return api.SwapStatusExpired
	}
	return r.Status
}

// IsPending reports whether the request awaits a decision at now.
func (r SwapRequest) IsPending(now time.Time) bool {
	return slices.Contains(PendingSwapStatuses, r.GetStatus(now))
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
