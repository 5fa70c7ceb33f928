package notification

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/push"
)

const (
	outboxBatchSize    = 256
	maxConcurrentSends = 64
)

// outboxBatch is the pushes that remain of claimedCount notifications after the category settings are applied.
type outboxBatch struct {
	claimedCount int
	messages     []push.Message
}

// DrainOutbox attempts the push of every unclaimed notification, once. Any number of calls can run together.
// When ctx ends it finishes the batch that it has claimed, since no other call will.
func (s *Service) DrainOutbox(ctx context.Context) error {
	return s.store.ForEachOrganization(ctx, s.queryUnclaimedNotifications(ctx), s.drainOrganizationOutbox)
}

func (s *Service) drainOrganizationOutbox(ctx context.Context, scope database.Scope) error {
	for {
		batch, err := database.Write(ctx, s.store, scope, s.claimBatch)
		if err != nil {
			return err
		}
		s.sendMessages(context.WithoutCancel(ctx), batch.messages)
		if batch.claimedCount < outboxBatchSize {
			return nil
		}
	}
}

// CountUnclaimedNotifications returns the size of the push outbox, over all organizations.
func (s *Service) CountUnclaimedNotifications(ctx context.Context) (int, error) {
	return database.Count(s.queryUnclaimedNotifications(ctx))
}

func (s *Service) queryUnclaimedNotifications(ctx context.Context) *gorm.DB {
	return s.store.DB.WithContext(ctx).Model(&model.Notification{}).Where("push_claimed_at IS NULL")
}

func (s *Service) claimBatch(tx *database.Tx) (outboxBatch, error) {
	rows, err := database.FindAll[model.Notification](tx.Query().
		Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked}).
		Where("push_claimed_at IS NULL").Order("id").Limit(outboxBatchSize))
	if err != nil || len(rows) == 0 {
		return outboxBatch{}, err
	}
	ids := model.IDList(lo.Map(rows, func(row model.Notification, _ int) uuid.UUID { return row.ID }))
	if err := tx.Query().Model(&model.Notification{}).Where("id = ANY(?)", ids).Update("push_claimed_at", tx.Now).Error; err != nil {
		return outboxBatch{}, fmt.Errorf("claim %d notifications: %w", len(rows), err)
	}
	messages, err := s.buildMessages(tx, rows)
	return outboxBatch{claimedCount: len(rows), messages: messages}, err
}

// buildMessages returns a push for each row whose category the organization allows and its active member has on.
func (s *Service) buildMessages(tx *database.Tx, rows []model.Notification) ([]push.Message, error) {
	recipients, err := loadRecipients(tx, lo.UniqMap(rows, func(row model.Notification, _ int) uuid.UUID { return row.MemberID }))
	if err != nil {
		return nil, err
	}
	var messages []push.Message
	for _, row := range rows {
		recipient, isActive := recipients[row.MemberID]
		isAllowed := slices.Contains(tx.Organization.AllowedNotifyCategories, string(row.Category))
		if !isActive || !isAllowed || !recipient.preference.Categories[row.Category] {
			continue
		}
		text, err := renderText(row.Kind, row.Params, recipient.preference, tx.Location())
		if err != nil {
			// Returning the error would undo the claim and block the outbox on this row.
			s.logger.Error("push text cannot be rendered", "notificationId", row.ID, "error", err)
			continue
		}
		messages = append(messages, push.Message{MemberID: row.MemberID, Category: row.Category, Title: text.title, Body: text.body, Devices: recipient.devices})
	}
	return messages, nil
}

type pushRecipient struct {
	preference model.NotificationPreference
	devices    []push.Device
}

// loadRecipients returns an entry for each active member of memberIDs.
func loadRecipients(tx *database.Tx, memberIDs []uuid.UUID) (map[uuid.UUID]pushRecipient, error) {
	activeIDs, err := filterActiveMembers(tx, memberIDs)
	if err != nil {
		return nil, err
	}
	preferences, err := loadPreferences(tx, activeIDs)
	if err != nil {
		return nil, err
	}
	tokens, err := loadPushTokens(tx, activeIDs...)
	devices := lo.GroupByMap(tokens, func(token model.PushToken) (uuid.UUID, push.Device) {
		return token.MemberID, push.Device{Token: token.Token, Platform: token.Platform}
	})
	return lo.MapValues(preferences, func(preference model.NotificationPreference, memberID uuid.UUID) pushRecipient {
		return pushRecipient{preference: preference, devices: devices[memberID]}
	}), err
}

func filterActiveMembers(tx *database.Tx, memberIDs model.IDList) ([]uuid.UUID, error) {
	var activeIDs []uuid.UUID
	if err := tx.Query().Model(&model.Member{}).Where("active AND id = ANY(?)", memberIDs).Pluck("id", &activeIDs).Error; err != nil {
		return nil, fmt.Errorf("load %d notification recipients: %w", len(memberIDs), err)
	}
	return activeIDs, nil
}

// sendMessages sends to members concurrently, and to each member in order.
func (s *Service) sendMessages(ctx context.Context, messages []push.Message) {
	var group errgroup.Group
	group.SetLimit(maxConcurrentSends)
	for _, memberMessages := range lo.PartitionBy(messages, func(message push.Message) uuid.UUID { return message.MemberID }) {
		group.Go(func() error {
			for _, message := range memberMessages {
				if err := s.pushSender.Send(ctx, message); err != nil {
					s.logger.Warn("push failed and is not retried", "memberId", message.MemberID, "category", message.Category, "error", err)
				}
			}
			return nil
		})
	}
	_ = group.Wait() // The goroutines log their errors and return none.
}
