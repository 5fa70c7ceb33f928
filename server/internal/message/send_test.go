package message_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func TestAcceptanceCheck12_OnlyUnitMemberSeesAndReadsMessage(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	outsider := server.CreateSupervisor("Nora Quinn", server.CreateUnit("Station 2"))
	message := sendMessage(server, buildUnitAudience(server.Unit))
	assert.Empty(t, listMessages(dana)[0].ReadBy)

	markRead(dana, message)

	assert.Contains(t, listMessages(dana)[0].ReadBy, dana.ID.String())
	assert.Empty(t, listMessages(outsider))
}

func TestSendMessage_FixesRecipientsAtSending(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	formerUnitMember := server.CreateMember("Dana Whitlock")
	sendMessage(server, buildUnitAudience(server.Unit))

	server.UpdateMember(formerUnitMember.ID, testserver.JSON{"unitIds": []string{}})
	newUnitMember := server.CreateMember("Theo Marsh")

	assert.Len(t, listMessages(formerUnitMember), 1)
	assert.Empty(t, listMessages(newUnitMember))
}

func TestSendMessage_NotifiesMemberOnceWhenNamedAndInUnit(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")

	sendMessage(server, api.Audience{UnitIDs: &[]uuid.UUID{server.Unit.ID}, MemberIDs: &[]uuid.UUID{dana.ID, dana.ID}})

	assert.Equal(t, []string{"message_sent"}, server.ListNotificationKinds(dana))
	assert.Empty(t, server.ListNotificationKinds(server.Admin))
}

func TestSendMessage_MakesNoDuplicateForConcurrentRetry(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	input := buildInput(everyone, uploadPDF(server.Admin).ID)
	input.ID = new(uuid.New())
	sendRequest := func() *testserver.Response { return server.Admin.Post("/messages", input) }

	responses := testserver.RunConcurrently(sendRequest, sendRequest)

	assert.Equal(t, []int{http.StatusCreated, http.StatusCreated}, testserver.ListStatuses(responses))
	assert.Len(t, listMessages(server.Admin), 1)
}

func TestSendMessage_RefusesIDOfAnotherSendersMessage(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	input := buildInput(everyone)
	input.ID = new(sendMessage(server, everyone).ID)

	createOutsider(server, api.RoleAdmin).Post("/messages", input).RequireError(http.StatusConflict, "id_taken")
}

func TestSendMessage_RefusesSupervisor(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	server.CreateSupervisor("Omar Reyes", server.Unit).Post("/messages", buildInput(everyone)).RequireError(http.StatusForbidden, "forbidden")
}

func TestSendMessage_RefusesAudienceWithoutMembers(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for _, audience := range []api.Audience{{}, buildUnitAudience(server.Unit)} {
		server.Admin.Post("/messages", buildInput(audience)).RequireError(http.StatusConflict, "no_recipients")
	}
}

func TestSendMessage_RefusesAudienceOfAnotherOrganization(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	other := server.CreateOrganization("CEDAR-FALLS")

	for _, audience := range []api.Audience{buildUnitAudience(other.Unit), buildMemberAudience(other.Admin)} {
		server.Admin.Post("/messages", buildInput(audience)).RequireError(http.StatusNotFound, "not_found")
	}
}

func TestSendMessage_RefusesBlankSubject(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	input := buildInput(everyone)
	input.Subject = "  "

	refusal := server.Admin.Post("/messages", input).RequireError(http.StatusBadRequest, "invalid_request")

	assert.Equal(t, "subject", refusal.Params["field"])
}

func TestCountRecipients_CountsOnlyActiveMembersOfOwnOrganization(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.CreateOrganization("CEDAR-FALLS")
	server.CreateMember("Dana Whitlock")
	inactive := server.CreateMember("Theo Marsh")
	server.DeactivateMember(inactive.ID)

	for expectedCount, audience := range []api.Audience{buildMemberAudience(inactive), buildUnitAudience(server.Unit), everyone} {
		assert.Equal(t, expectedCount, testserver.Decode[api.MessageCount](server.Admin.Post("/messages/recipient-count", audience)).Count)
	}
}

func TestDeleteMessage_LeavesRecipientNothing(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	keptMessage := sendMessage(server, everyone)
	message := sendMessage(server, everyone, uploadPDF(server.Admin).ID)

	server.Admin.Delete("/messages/%s", message.ID).RequireSuccess()

	assert.Equal(t, []uuid.UUID{keptMessage.ID}, listIDs(listMessages(dana)))
	assert.Equal(t, 1, countUnread(dana))
	assert.Len(t, server.ListNotificationKinds(dana), 1)
	dana.Get("/attachments/%s", message.Attachments[0].ID).RequireError(http.StatusNotFound, "not_found")
}

func TestDeleteMessage_KeepsAuditEntries(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	message := sendMessage(server, everyone)

	server.Admin.Delete("/messages/%s", message.ID).RequireSuccess()

	assert.Equal(t, []string{"message.sent", "message.deleted"}, server.ListAuditActions(message.ID))
}

func TestDeleteMessage_RefusesRecipient(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	otherAdmin := createOutsider(server, api.RoleAdmin)

	otherAdmin.Delete("/messages/%s", sendMessage(server, everyone).ID).RequireError(http.StatusForbidden, "forbidden")
}

func TestDeleteMessage_RefusesSenderWhoIsNoLongerAdmin(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	sender := createOutsider(server, api.RoleAdmin)
	message := testserver.Decode[api.Message](sender.Post("/messages", buildInput(everyone)))

	server.UpdateMember(sender.ID, testserver.JSON{"role": api.RoleWorker})

	sender.Delete("/messages/%s", message.ID).RequireError(http.StatusForbidden, "forbidden")
	assert.Equal(t, []api.MessageAction{api.MessageActionMarkRead}, getMessage(sender, message).AllowedActions)
}
