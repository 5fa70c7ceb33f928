package model

import (
	"time"

	"github.com/google/uuid"
)

// Session is the row that a session token names. Deleting the row revokes the token.
type Session struct {
	ID             uuid.UUID
	OrganizationID uuid.UUID
	Email          string
	CreatedAt      time.Time
	ExpiresAt      time.Time
}

// SignInChallenge is one mailed sign-in code and, once that is verified, the single-use token of its redirect.
// The rate limits count these rows.
type SignInChallenge struct {
	ID                  uuid.UUID
	OrganizationCode    string
	CreatesOrganization bool
	Email               string
	// ClientNetwork is the IPv4 address or IPv6 /64 that requested the code.
	ClientNetwork string
	CodeHash      []byte
	PKCEChallenge string
	State         string
	RedirectURI   string
	AttemptCount  int
	// TokenHash is set by the verification and cleared by the exchange.
	TokenHash  *string
	CreatedAt  time.Time
	VerifiedAt *time.Time
}
