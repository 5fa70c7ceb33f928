package testserver

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
)

// Organization is a set-up organization with 14-day pay periods from 2027-01-03 and a clockGraceMin of 10.
type Organization struct {
	Code  string
	Admin *Client
	// Unit ("Station 1") and Position ("Paramedic") are the defaults of the members and shifts that a test creates.
	Unit     api.Unit
	Position api.Position

	server      *Server
	memberCount int
}

// CreateOrganization adds an organization whose only member is its admin.
func (s *Server) CreateOrganization(code string) *Organization {
	const adminEmail = "admin@example.org"
	_, err := s.App.Services.Auth.CreateOrganization(s.t.Context(), code, adminEmail)
	require.NoError(s.t, err)

	organization := &Organization{Code: code, server: s}
	organization.Admin = organization.SignIn(adminEmail)
	organization.Admin.Member = Decode[api.Member](organization.Admin.Get("/me"))
	organization.UpdateSettings(JSON{"name": "Pine Harbor Fire Rescue", "timeZone": Location.String(), "payPeriodStart": "2027-01-03"})
	organization.Unit = organization.CreateUnit("Station 1")
	organization.Position = organization.CreatePosition("Paramedic")
	return organization
}

// SignIn returns a client with a new session for email, which need not be a member's.
func (o *Organization) SignIn(email string) *Client {
	client := &Client{organization: o, email: email}
	client.GetToken()
	return client
}

// UpdateSettings sends PATCH /organization.
func (o *Organization) UpdateSettings(patch JSON) {
	o.Admin.Patch("/organization", patch).RequireSuccess()
}

// CreateUnit adds a unit.
func (o *Organization) CreateUnit(name string) api.Unit {
	return Decode[api.Unit](o.Admin.Post("/units", api.UnitInput{Name: name}))
}

// CreatePosition adds a position.
func (o *Organization) CreatePosition(name string) api.Position {
	return Decode[api.Position](o.Admin.Post("/positions", api.PositionInput{Name: name}))
}

// CreatePtoType adds a PTO type.
func (o *Organization) CreatePtoType(name string, unit api.PtoUnit) api.PtoType {
	return Decode[api.PtoType](o.Admin.Post("/pto-types", api.PtoTypeInput{Name: name, Unit: unit}))
}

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
