package testserver

import (
	"fmt"

	"github.com/google/uuid"

	"turnout/server/internal/api"
	"turnout/server/internal/orgtime"
)

// CreateMember enrolls and signs in a worker of the default unit and position, unless overrides say otherwise.
func (o *Organization) CreateMember(displayName string, overrides ...func(*api.MemberInput)) *Client {
	o.memberCount++
	input := api.MemberInput{
		DisplayName: displayName,
		Email:       fmt.Sprintf("member%d@example.org", o.memberCount),
		UnitIDs:     &[]uuid.UUID{o.Unit.ID},
		PositionIDs: &[]uuid.UUID{o.Position.ID},
	}
	for _, override := range overrides {
		override(&input)
	}
	member := Decode[api.Member](o.Admin.Post("/members", input))
	client := o.SignIn(input.Email)
	client.Member = member
	return client
}

// CreateSupervisor enrolls and signs in a supervisor of unit.
func (o *Organization) CreateSupervisor(displayName string, unit api.Unit) *Client {
	return o.CreateMember(displayName, func(input *api.MemberInput) {
		input.Role, input.UnitIDs = new(api.RoleSupervisor), &[]uuid.UUID{unit.ID}
	})
}

// WithHireDate is an override for CreateMember.
func WithHireDate(date orgtime.Date) func(*api.MemberInput) {
	return func(input *api.MemberInput) { input.HireDate = &date }
}

// PatchMember sends PATCH /members/{id}.
func (c *Client) PatchMember(id uuid.UUID, patch JSON) *Response {
	return c.Patch("/members/"+id.String(), patch)
}

// UpdateMember edits a member as the admin.
func (o *Organization) UpdateMember(id uuid.UUID, patch JSON) {
	o.Admin.PatchMember(id, patch).RequireSuccess()
}

// DeactivateMember deactivates a member as the admin.
func (o *Organization) DeactivateMember(id uuid.UUID) { o.UpdateMember(id, JSON{"active": false}) }
