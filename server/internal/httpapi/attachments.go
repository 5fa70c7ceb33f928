package httpapi

import (
	"fmt"
	"mime"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"turnout/server/internal/message"
)

func (h *handler) registerAttachmentRoutes(router gin.IRouter) {
	router.POST("/attachments", h.uploadAttachment)
	router.GET("/attachments/:id", h.downloadAttachment)
}

func (h *handler) uploadAttachment(c *gin.Context) {
	fileHeader, err := getUploadedFile(c)
	if err != nil {
		abortWithError(c, err)
		return
	}
	content, err := fileHeader.Open()
	if err != nil {
		abortWithError(c, fmt.Errorf("open upload: %w", err))
		return
	}
	defer content.Close()

	var id *uuid.UUID
	if text, isSet := c.GetPostForm("id"); isSet {
		id = new(uuid.MustParse(text)) // getUploadedFile has checked the format.
	}
	attachment, err := h.Message.StoreAttachment(c.Request.Context(), getActor(c), message.Upload{
		ID:        id,
		FileName:  fileHeader.Filename,
		SizeBytes: fileHeader.Size,
		Content:   content,
		Save:      func(filePath string) error { return c.SaveUploadedFile(fileHeader, filePath) },
	})
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.JSON(http.StatusCreated, attachment)
}

func (h *handler) downloadAttachment(c *gin.Context) {
	id := uuid.MustParse(c.Param("id")) // validateRequest has checked the format.
	attachment, file, err := h.Message.OpenAttachment(c.Request.Context(), getActor(c), id)
	if err != nil {
		abortWithError(c, err)
		return
	}
	defer file.Close()

	c.Header("Content-Type", attachment.ContentType)
	c.Header("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": attachment.FileName}))
	http.ServeContent(c.Writer, c.Request, attachment.FileName, time.Time{}, file)
}
