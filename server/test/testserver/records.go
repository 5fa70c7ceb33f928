package testserver

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/model"
)

// ListNotificationKinds returns the kind of each notification stored for member, oldest first.
func (s *Server) ListNotificationKinds(member *Client) []string {
	var kinds []string
	query := s.App.Store.DB.Model(&model.Notification{}).Where("member_id = ?", member.ID).Order("id")
	require.NoError(s.t, query.Pluck("kind", &kinds).Error)
	return kinds
}

// ListAuditActions returns the action of each audit entry of a record, oldest first.
func (s *Server) ListAuditActions(recordID uuid.UUID) []string {
	var actions []string
	query := s.App.Store.DB.Model(&model.AuditEntry{}).Where("record_id = ?", recordID).Order("id")
	require.NoError(s.t, query.Pluck("action", &actions).Error)
	return actions
}
