package message

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"net/http"
	"os"
	"path/filepath"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

const (
	unusedAttachmentLifetime = 24 * time.Hour
	maxUnusedAttachmentCount = 100
)

// StoreAttachment keeps an upload for a message that the actor is about to send.
func (s *Service) StoreAttachment(ctx context.Context, actor authorization.Actor, upload Upload) (api.Attachment, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.Attachment{}, err
	}
	contentType, err := detectContentType(upload.Content)
	if err != nil {
		return api.Attachment{}, err
	}
	attachment := model.Attachment{
		ID:             lo.FromPtrOr(upload.ID, model.NewID()),
		OrganizationID: actor.OrganizationID,
		UploaderID:     actor.ID,
		FileName:       normalizeFileName(upload.FileName, contentType),
		ContentType:    contentType,
		SizeBytes:      upload.SizeBytes,
	}
	// The row is committed before the file is written, so that DeleteUnusedAttachments also finds a partial file.
	stored, err := database.Write(ctx, s.store, actor.Scope(), func(tx *database.Tx) (model.Attachment, error) {
		return findOrInsertAttachment(tx, attachment)
	})
	if err != nil {
		return api.Attachment{}, err
	}
	// A repeat completes a partial file, but never replaces the file of a message that was sent.
	if stored.MessageID != nil {
		return toAPIAttachment(stored), nil
	}
	if err := upload.saveDurably(s.buildFilePath(attachment)); err != nil {
		return api.Attachment{}, fmt.Errorf("save attachment id=%s in ATTACHMENT_DIRECTORY: %w", attachment.ID, err)
	}
	return toAPIAttachment(stored), nil
}

func findOrInsertAttachment(tx *database.Tx, attachment model.Attachment) (model.Attachment, error) {
	if err := tx.LockMembers(attachment.UploaderID); err != nil {
		return attachment, err
	}
	existing, err := database.FindFirst[model.Attachment](tx.Query().Where(&attachment, "id", "uploader_id", "content_type", "size_bytes"))
	if err != nil || existing != nil {
		return lo.FromPtr(existing), err
	}
	return attachment, insertAttachment(tx, attachment)
}

func insertAttachment(tx *database.Tx, attachment model.Attachment) error {
	unusedCount, err := database.Count(queryUnusedAttachments(tx, attachment.UploaderID))
	if err != nil {
		return err
	}
	if unusedCount >= maxUnusedAttachmentCount {
		return apperror.New(http.StatusTooManyRequests, "too_many_uploads", "member has %d unused attachments, maximum is %d", unusedCount, maxUnusedAttachmentCount)
	}
	return database.Insert(tx, attachment)
}

func queryUnusedAttachments(tx *database.Tx, uploaderID uuid.UUID) *gorm.DB {
	return tx.Query().Model(&model.Attachment{}).Where("message_id IS NULL AND uploader_id = ?", uploaderID)
}

func attachUploads(tx *database.Tx, message model.Message, attachmentIDs model.IDList) error {
	if len(attachmentIDs) == 0 {
		return nil
	}
	result := queryUnusedAttachments(tx, message.SenderID).Where("id = ANY(?)", attachmentIDs).Update("message_id", message.ID)
	if result.Error != nil {
		return fmt.Errorf("attach %d uploads to message id=%s: %w", len(attachmentIDs), message.ID, result.Error)
	}
	if missingCount := len(attachmentIDs) - int(result.RowsAffected); missingCount > 0 {
		return apperror.New(http.StatusNotFound, "attachment_unavailable", "%d of attachmentIds are not unused uploads of the sender", missingCount)
	}
	return nil
}

// OpenAttachment returns a file that the actor uploaded or received. The caller closes it.
func (s *Service) OpenAttachment(ctx context.Context, actor authorization.Actor, id uuid.UUID) (api.Attachment, *os.File, error) {
	tx := s.store.Read(ctx, actor.Scope())
	ownRecipientRow := queryOwnRecipientRows(tx, actor).Where("message_id = attachments.message_id")
	attachment, err := database.FindFirst[model.Attachment](
		tx.Query().Where("id = ?", id).Where("uploader_id = ? OR EXISTS (?)", actor.ID, ownRecipientRow))
	if err != nil {
		return api.Attachment{}, nil, err
	}
	if attachment == nil {
		return api.Attachment{}, nil, apperror.NotFound("Attachment id=%s does not exist", id)
	}
	file, err := os.Open(s.buildFilePath(*attachment))
	if err != nil {
		return api.Attachment{}, nil, fmt.Errorf("open attachment id=%s in ATTACHMENT_DIRECTORY: %w", id, err)
	}
	return toAPIAttachment(*attachment), file, nil
}

// DeleteUnusedAttachments removes the files of all organizations that are past unusedAttachmentLifetime and in no message.
func (s *Service) DeleteUnusedAttachments(ctx context.Context) error {
	// A file that cannot be removed rolls the rows back, so the next run tries again.
	return s.store.DB.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		var attachments []model.Attachment
		expired := db.Clauses(clause.Returning{}).Where("message_id IS NULL AND created_at <= ?", s.store.Now().Add(-unusedAttachmentLifetime))
		if err := expired.Delete(&attachments).Error; err != nil {
			return fmt.Errorf("delete unused attachment rows: %w", err)
		}
		for _, attachment := range attachments {
			if err := os.Remove(s.buildFilePath(attachment)); err != nil && !errors.Is(err, fs.ErrNotExist) {
				return fmt.Errorf("remove file of attachment id=%s: %w", attachment.ID, err)
			}
		}
		return nil
	})
}

// buildFilePath uses only UUIDs, so no text of a request reaches the path.
func (s *Service) buildFilePath(attachment model.Attachment) string {
	return filepath.Join(s.attachmentDirectory, attachment.OrganizationID.String(), attachment.ID.String())
}
