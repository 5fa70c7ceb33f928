package message

import (
	"context"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/organization"
)

// CountRecipients returns the number of members that a message to audience would reach now.
func (s *Service) CountRecipients(ctx context.Context, actor authorization.Actor, audience api.Audience) (api.MessageCount, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.MessageCount{}, err
	}
	recipientIDs, err := organization.ResolveAudience(s.store.Read(ctx, actor.Scope()), audience)
	return api.MessageCount{Count: len(recipientIDs)}, err
}
