package message_test

import (
	"bytes"
	"net/http"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func listStoredFileNames(server *testserver.Server) []string {
	paths := lo.Must(filepath.Glob(filepath.Join(server.Config.AttachmentDirectory, "*", "*")))
	return lo.Map(paths, func(path string, _ int) string { return filepath.Base(path) })
}

func TestDownloadAttachment_ServesSenderAndRecipient(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	sendMessage(server, buildMemberAudience(dana), uploadPDF(server.Admin).ID)

	for _, member := range []*testserver.Client{server.Admin, dana} {
		response := member.Get("/attachments/%s", listMessages(dana)[0].Attachments[0].ID)

		assert.Equal(t, pdfContent, response.Body)
		assert.Equal(t, "application/pdf", response.Header.Get("Content-Type"))
	}
}

func TestDownloadAttachment_RefusesEveryoneElse(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	worker, otherAdmin := createOutsider(server, api.RoleWorker), createOutsider(server, api.RoleAdmin)
	sendMessage(server, everyone)
	attachment := uploadPDF(server.Admin)
	sendMessage(server, buildMemberAudience(server.CreateMember("Dana Whitlock")), attachment.ID)

	for _, member := range []*testserver.Client{worker, otherAdmin, server.CreateOrganization("CEDAR-FALLS").Admin} {
		member.Get("/attachments/%s", attachment.ID).RequireError(http.StatusNotFound, "not_found")
	}
	server.NewClientWithToken("").Get("/attachments/%s", attachment.ID).RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestDownloadAttachment_EncodesFileNameInHeader(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	attachment := testserver.Decode[api.Attachment](uploadFile(server.Admin, "Guía\";\r\nA: b.pdf", pdfContent))

	response := server.Admin.Get("/attachments/%s", attachment.ID)

	assert.Equal(t, "attachment; filename*=utf-8''Gu%C3%ADa%22%3BA%3A%20b.pdf", response.Header.Get("Content-Disposition"))
}

func TestUploadAttachment_StoresFileUnderItsID(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	attachment := testserver.Decode[api.Attachment](uploadFile(server.Admin, "../Checklist.pdf", pdfContent))

	assert.Equal(t, []string{attachment.ID.String()}, listStoredFileNames(server))
}

func TestUploadAttachment_ChecksTypeFromContent(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for _, content := range []string{"<html>Checklist</html>", ""} {
		uploadFile(server.Admin, "Checklist.pdf", []byte(content)).RequireError(http.StatusBadRequest, "unsupported_attachment")
	}
	assert.Empty(t, listStoredFileNames(server))
}

func TestUploadAttachment_LimitsSizeToTenMegabytes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	const maxSizeBytes = 10 << 20
	content := make([]byte, maxSizeBytes+1)
	copy(content, pdfContent)

	uploadFile(server.Admin, "Manual.pdf", content[:maxSizeBytes]).RequireSuccess()
	uploadFile(server.Admin, "Manual.pdf", content).RequireError(http.StatusRequestEntityTooLarge, "too_large")
}

func TestUploadAttachment_LimitsUnusedFiles(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for range 100 {
		uploadPDF(server.Admin)
	}

	uploadFile(server.Admin, "Checklist.pdf", pdfContent).RequireError(http.StatusTooManyRequests, "too_many_uploads")
}

func TestUploadAttachment_RefusesWorker(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	uploadFile(server.CreateMember("Dana Whitlock"), "Checklist.pdf", pdfContent).RequireError(http.StatusForbidden, "forbidden")
}

func TestUploadAttachment_RefusesBodyWithoutFile(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	server.Admin.Post("/attachments", testserver.JSON{}).RequireError(http.StatusBadRequest, "invalid_request")
}

func TestSendMessage_LimitsAttachmentsToFive(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	attachmentIDs := lo.Times(6, func(int) uuid.UUID { return uploadPDF(server.Admin).ID })

	server.Admin.Post("/messages", buildInput(everyone, attachmentIDs...)).RequireError(http.StatusBadRequest, "invalid_request")
	assert.Len(t, sendMessage(server, everyone, attachmentIDs[:5]...).Attachments, 5)
}

func TestSendMessage_RefusesAnotherAdminsUpload(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	attachment := uploadPDF(createOutsider(server, api.RoleAdmin))

	server.Admin.Post("/messages", buildInput(everyone, attachment.ID)).RequireError(http.StatusNotFound, "attachment_unavailable")

	assert.Empty(t, listMessages(server.Admin))
}

func TestDeleteUnusedAttachments_RemovesOnlyExpiredFilesOutsideMessages(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	uploadPDF(server.Admin)
	server.Admin.Delete("/messages/%s", sendMessage(server, everyone, uploadPDF(server.Admin).ID).ID).RequireSuccess()
	attached := uploadPDF(server.Admin)
	sendMessage(server, everyone, attached.ID)
	server.AdvanceClock(24 * time.Hour)
	recent := uploadPDF(server.Admin)

	require.NoError(t, server.App.Services.Message.DeleteUnusedAttachments(t.Context()))

	assert.ElementsMatch(t, []string{attached.ID.String(), recent.ID.String()}, listStoredFileNames(server))
}

func TestUploadAttachment_KeepsFileOfSentMessageForRepeatedID(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	attachment := uploadPDF(server.Admin)
	sendMessage(server, everyone, attachment.ID)

	server.Admin.UploadFile("/attachments", "Checklist.pdf", bytes.ToUpper(pdfContent), map[string]string{"id": attachment.ID.String()}).RequireSuccess()

	assert.Equal(t, pdfContent, server.Admin.Get("/attachments/%s", attachment.ID).Body)
}

func TestUploadAttachment_RefusesIDOfAnotherAdminsUpload(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	attachment := uploadPDF(createOutsider(server, api.RoleAdmin))

	server.Admin.UploadFile("/attachments", "Checklist.pdf", pdfContent, map[string]string{"id": attachment.ID.String()}).RequireError(http.StatusConflict, "id_taken")
}
