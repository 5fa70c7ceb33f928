package message_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func TestListMessages_PagesNewestFirst(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	older := sendMessage(server, everyone)
	server.AdvanceClock(time.Minute)
	newer := sendMessage(server, everyone)

	firstPage := testserver.Decode[api.MessageList](server.Admin.Get("/messages?limit=1"))
	secondPage := testserver.Decode[api.MessageList](server.Admin.Get("/messages?limit=1&cursor=%s", *firstPage.NextCursor))

	assert.Equal(t, []uuid.UUID{newer.ID, older.ID}, listIDs(append(firstPage.Items, secondPage.Items...)))
	assert.Nil(t, secondPage.NextCursor)
}

func TestListSentMessages_HoldsMessageThatSenderDidNotReceive(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	message := sendMessage(server, buildMemberAudience(server.CreateMember("Dana Whitlock")))

	assert.Empty(t, listMessages(server.Admin))
	assert.Equal(t, []uuid.UUID{message.ID}, listIDs(testserver.Decode[api.MessageList](server.Admin.Get("/messages/sent")).Items))
}

func TestMessage_IsHiddenFromAdminOutsideAudience(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	message := sendMessage(server, buildMemberAudience(server.CreateMember("Dana Whitlock")))
	otherAdmin := createOutsider(server, api.RoleAdmin)

	assert.Empty(t, testserver.Decode[api.MessageList](otherAdmin.Get("/messages/sent")).Items)
	otherAdmin.Get("/messages/%s", message.ID).RequireError(http.StatusNotFound, "not_found")
	otherAdmin.Get("/messages/%s/recipients", message.ID).RequireError(http.StatusNotFound, "not_found")
	otherAdmin.PostAction("/messages/%s/read", message.ID).RequireError(http.StatusNotFound, "not_found")
}

func TestMessage_HidesOtherRecipientsFromRecipient(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana, theo := server.CreateMember("Dana Whitlock"), server.CreateMember("Theo Marsh")
	message := sendMessage(server, buildMemberAudience(dana, theo))
	markRead(theo, message)

	received := getMessage(dana, message)

	assert.Equal(t, []uuid.UUID{dana.ID}, *received.Audience.MemberIDs)
	assert.Empty(t, received.ReadBy)
	assert.Nil(t, received.ReadCount)
	dana.Get("/messages/%s/recipients", message.ID).RequireError(http.StatusForbidden, "forbidden")
}

func TestMessageLists_UseConstantQueryCount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	message := sendMessage(server, everyone)
	loadLists := func() {
		server.Admin.Get("/messages").RequireSuccess()
		server.Admin.Get("/messages/sent").RequireSuccess()
		server.Admin.Get("/messages/%s/recipients", message.ID).RequireSuccess()
	}
	expectedQueryCount := server.CountQueries(loadLists)

	server.CreateMember("Dana Whitlock")
	message = sendMessage(server, everyone, uploadPDF(server.Admin).ID)

	assert.Positive(t, expectedQueryCount)
	assert.Equal(t, expectedQueryCount, server.CountQueries(loadLists))
}
