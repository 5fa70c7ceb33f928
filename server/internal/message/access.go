package message

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"turnout/server/internal/apperror"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

func isSender(actor authorization.Actor, message model.Message) bool {
	return message.SenderID == actor.ID
}

// requireSendingAdmin fails with 403 unless the actor sent message and is still an admin.
func requireSendingAdmin(actor authorization.Actor, message model.Message) error {
	if !isSender(actor, message) {
		return apperror.Forbidden("forbidden", "member id=%s is not the sender of message id=%s", actor.ID, message.ID)
	}
	return authorization.RequireAdmin(actor)
}

func queryRecipientRows(tx *database.Tx, messageID uuid.UUID) *gorm.DB {
	return tx.DB.Model(&model.MessageRecipient{}).Where("message_id = ?", messageID)
}

func queryOwnRecipientRows(tx *database.Tx, actor authorization.Actor) *gorm.DB {
	return tx.DB.Model(&model.MessageRecipient{}).Where("member_id = ?", actor.ID)
}

// queryNotifications starts a statement on the notifications that memberIDs got about message.
func queryNotifications(tx *database.Tx, message model.Message, memberIDs ...uuid.UUID) *gorm.DB {
	// record_id has no index; member_id and created_at select the rows through theirs.
	return tx.Query().Model(&model.Notification{}).
		Where("member_id = ANY(?) AND created_at = ? AND record_id = ?", model.IDList(memberIDs), message.SentAt, message.ID)
}

// getVisibleMessage fails with 404 unless the actor sent or received the message. The role grants nothing.
func getVisibleMessage(tx *database.Tx, actor authorization.Actor, id uuid.UUID, clauses ...clause.Expression) (model.Message, error) {
	ownRecipientRow := queryOwnRecipientRows(tx, actor).Where("message_id = ?", id)
	message, err := database.FindFirst[model.Message](
		tx.Query().Clauses(clauses...).Where("id = ?", id).Where("sender_id = ? OR EXISTS (?)", actor.ID, ownRecipientRow))
	if err == nil && message == nil {
		err = apperror.NotFound("Message id=%s does not exist", id)
	}
	return lo.FromPtr(message), err
}

// lockVisibleMessage is getVisibleMessage for a write. It locks the message before any of its recipient rows.
func lockVisibleMessage(tx *database.Tx, actor authorization.Actor, id uuid.UUID) (model.Message, error) {
	return getVisibleMessage(tx, actor, id, clause.Locking{Strength: clause.LockingStrengthUpdate})
}
