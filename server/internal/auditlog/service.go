// Package auditlog lets approvers and admins read the audit log.
package auditlog

import (
	"turnout/server/internal/database"
)

// Service reads the audit log.
type Service struct {
	store *database.Store
}

// NewService returns a Service.
func NewService(store *database.Store) *Service {
	return &Service{store: store}
}
