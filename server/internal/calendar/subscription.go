package calendar

import (
	"context"
	"crypto/rand"
	"fmt"
	"net/url"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"golang.org/x/crypto/bcrypt"

	"turnout/server/internal/api"
	"turnout/server/internal/audit"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

// secretHashCost is the minimum: a secret has 128 random bits, so a slower hash would only slow each fetch.
const secretHashCost = bcrypt.MinCost

// GetSubscription returns the state of the actor's subscription.
func (s *Service) GetSubscription(ctx context.Context, actor authorization.Actor) (api.CalendarSubscription, error) {
	subscription, err := database.FindFirst[model.CalendarSubscription](s.store.Read(ctx, actor.Scope()).Query().Where("member_id = ?", actor.ID))
	return api.CalendarSubscription{IsActive: subscription != nil, LastFetchedAt: lo.FromPtr(subscription).LastFetchedAt}, err
}

// CreateSubscription returns a new feed address for the actor, and revokes the previous one.
func (s *Service) CreateSubscription(ctx context.Context, actor authorization.Actor) (api.CalendarFeedAddress, error) {
	secret := rand.Text()
	secretHash, err := bcrypt.GenerateFromPassword([]byte(secret), secretHashCost)
	if err != nil {
		return api.CalendarFeedAddress{}, fmt.Errorf("hash calendar secret: %w", err)
	}
	subscription := model.CalendarSubscription{ID: model.NewID(), OrganizationID: actor.OrganizationID, MemberID: actor.ID, SecretHash: secretHash}
	feedURL, err := url.JoinPath(s.publicURL, "calendar", subscription.ID.String(), secret, "turnout.ics")
	if err != nil {
		return api.CalendarFeedAddress{}, fmt.Errorf("parse PUBLIC_URL: %w", err)
	}
	return api.CalendarFeedAddress{URL: feedURL}, s.replaceSubscription(ctx, actor, &subscription)
}

// DeleteSubscription revokes the actor's feed address.
func (s *Service) DeleteSubscription(ctx context.Context, actor authorization.Actor) error {
	return s.replaceSubscription(ctx, actor, nil)
}

// replaceSubscription revokes the actor's subscription, and stores replacement unless it is nil.
func (s *Service) replaceSubscription(ctx context.Context, actor authorization.Actor, replacement *model.CalendarSubscription) error {
	return database.Exec(ctx, s.store, actor.Scope(), func(tx *database.Tx) error {
		if err := tx.LockMembers(actor.ID); err != nil {
			return err
		}
		if err := RevokeSubscription(tx, actor.ID); err != nil || replacement == nil {
			return err
		}
		if err := database.Insert(tx, *replacement); err != nil {
			return err
		}
		return recordChange(tx, actor.ID, "calendar_subscribed")
	})
}

// RevokeSubscription makes the member's feed address, if there is one, stop working for good.
func RevokeSubscription(tx *database.Tx, memberID uuid.UUID) error {
	result := tx.Query().Where("member_id = ?", memberID).Delete(&model.CalendarSubscription{})
	if result.Error != nil {
		return fmt.Errorf("revoke calendar subscription of member id=%s: %w", memberID, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil
	}
	return recordChange(tx, memberID, "calendar_unsubscribed")
}

func recordChange(tx *database.Tx, memberID uuid.UUID, verb string) error {
	tx.PublishToMembers(api.LiveTopicPreferences, memberID)
	return audit.Record(tx, audit.Entry{RecordType: api.RecordTypeMember, RecordID: memberID, Verb: verb, MemberIDs: []uuid.UUID{memberID}})
}
