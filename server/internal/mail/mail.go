// Package mail sends email.
package mail

import (
	"context"
	netmail "net/mail"
	"strings"

	"turnout/server/internal/apperror"
)

const maxAddressBytes = 254

// Message is one email to one recipient.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
	HTML    string `json:"html"`
}

// Mailer delivers messages.
type Mailer interface {
	Send(ctx context.Context, message Message) error
}

// NormalizeAddress returns the trimmed, lower-case form in which addresses are stored and compared.
func NormalizeAddress(address string) (string, error) {
	normalized := strings.ToLower(strings.TrimSpace(address))
	if parsed, err := netmail.ParseAddress(normalized); err != nil || parsed.Address != normalized || len(normalized) > maxAddressBytes {
		return "", apperror.Invalid("invalid_email", "email is not a single bare address")
	}
	return normalized, nil
}
