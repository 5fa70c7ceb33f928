package testserver

import (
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
