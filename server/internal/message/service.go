// Package message sends administrators' messages and their attachments.
package message

import (
	"turnout/server/internal/database"
)

// Service sends and reads messages.
type Service struct {
	store               *database.Store
	attachmentDirectory string
}

// NewService returns a Service.
func NewService(store *database.Store, attachmentDirectory string) *Service {
	return &Service{store: store, attachmentDirectory: attachmentDirectory}
}
