package testserver

import (
	"github.com/google/uuid"

	"turnout/server/internal/api"
)

// BuildShiftInput describes a shift of the default unit and position between two ParseTime times.
// It is published for assignee, or open when assignee is nil.
func (o *Organization) BuildShiftInput(assignee *Client, start, end string) api.ShiftInput {
	input := api.ShiftInput{UnitID: o.Unit.ID, PositionID: o.Position.ID, Start: ParseTime(start), End: ParseTime(end)}
	if assignee != nil {
		input.AssigneeID = &assignee.ID
	}
	return input
}

// CreateShift creates the shift of BuildShiftInput, changed by overrides.
func (o *Organization) CreateShift(assignee *Client, start, end string, overrides ...func(*api.ShiftInput)) api.Shift {
	input := o.BuildShiftInput(assignee, start, end)
	for _, override := range overrides {
		override(&input)
	}
	return Decode[api.Shift](o.Admin.Post("/shifts", input))
}

// GetShift returns a shift as the admin sees it.
func (o *Organization) GetShift(id uuid.UUID) api.Shift {
	return Decode[api.Shift](o.Admin.Get("/shifts/%s", id))
}

// PatchShift sends PATCH /shifts/{id}.
func (c *Client) PatchShift(id uuid.UUID, patch JSON) *Response {
	return c.Patch("/shifts/"+id.String(), patch)
}

// UpdateShift edits a shift as the admin.
func (o *Organization) UpdateShift(id uuid.UUID, patch JSON) {
	o.Admin.PatchShift(id, patch).RequireSuccess()
}

// WithStatus is an override for CreateShift.
func WithStatus(status api.ShiftStatus) func(*api.ShiftInput) {
	return func(input *api.ShiftInput) { input.Status = &status }
}

// WithUnit is an override for CreateShift.
func WithUnit(unit api.Unit) func(*api.ShiftInput) {
	return func(input *api.ShiftInput) { input.UnitID = unit.ID }
}

// WithPosition is an override for CreateShift.
func WithPosition(position api.Position) func(*api.ShiftInput) {
	return func(input *api.ShiftInput) { input.PositionID = position.ID }
}

// WithBidCloseAt is an override for CreateShift.
func WithBidCloseAt(localTime string) func(*api.ShiftInput) {
	return func(input *api.ShiftInput) { input.BidCloseAt = new(ParseTime(localTime)) }
}
