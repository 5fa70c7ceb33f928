package calendar

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"

	"turnout/server/internal/apperror"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

// errUnknownFeed is the one answer to an unknown id, a wrong secret and an inactive member.
var errUnknownFeed = apperror.NotFound("no calendar feed has this address")

// RenderFeed returns the iCalendar document of a subscription, and records the time of the fetch.
func (s *Service) RenderFeed(ctx context.Context, subscriptionID uuid.UUID, secret string) (string, error) {
	tx, member, err := s.authenticateFeed(ctx, subscriptionID, secret)
	if err != nil {
		return "", err
	}
	entries, err := loadEntries(tx, member)
	if err != nil {
		return "", err
	}
	subscription := s.store.DB.WithContext(ctx).Model(&model.CalendarSubscription{ID: subscriptionID})
	if err := subscription.Update("last_fetched_at", tx.Now).Error; err != nil {
		return "", fmt.Errorf("record calendar fetch of member id=%s: %w", member.ID, err)
	}
	return serializeCalendar(tx.Organization.Name, entries, tx.Now), nil
}

// authenticateFeed returns the subscription's member, and a read scoped to their organization.
func (s *Service) authenticateFeed(ctx context.Context, subscriptionID uuid.UUID, secret string) (*database.Tx, model.Member, error) {
	db := s.store.DB.WithContext(ctx)
	subscription, err := database.FindFirst[model.CalendarSubscription](db.Where("id = ?", subscriptionID))
	if err != nil {
		return nil, model.Member{}, err
	}
	if subscription == nil || bcrypt.CompareHashAndPassword(subscription.SecretHash, []byte(secret)) != nil {
		return nil, model.Member{}, errUnknownFeed
	}

	var organization model.Organization
	if err := db.Where("id = ?", subscription.OrganizationID).Take(&organization).Error; err != nil {
		return nil, model.Member{}, fmt.Errorf("load organization id=%s: %w", subscription.OrganizationID, err)
	}
	tx := s.store.Read(ctx, database.Scope{Organization: organization})
	member, err := database.GetByID[model.Member](tx, subscription.MemberID)
	if err == nil && !member.Active {
		err = errUnknownFeed
	}
	return tx, member, err
}
