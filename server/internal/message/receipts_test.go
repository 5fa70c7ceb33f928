package message_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func TestMarkMessageRead_LowersOnlyOwnUnreadCount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	sendMessage(server, everyone)

	markRead(dana, sendMessage(server, everyone))

	assert.Equal(t, 1, countUnread(dana))
	assert.Equal(t, 2, countUnread(server.Admin))
}

func TestMarkMessageRead_MarksOnlyOwnNotificationRead(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")

	markRead(dana, sendMessage(server, everyone))

	assert.NotNil(t, testserver.Decode[api.NotificationList](dana.Get("/notifications")).Items[0].ReadAt)
	assert.Nil(t, testserver.Decode[api.NotificationList](server.Admin.Get("/notifications")).Items[0].ReadAt)
}

func TestMarkMessageRead_KeepsFirstReadTime(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	message := sendMessage(server, everyone)
	markRead(server.Admin, message)
	server.AdvanceClock(time.Hour)

	readBy := markRead(server.Admin, message).ReadBy

	assert.Equal(t, map[string]time.Time{server.Admin.ID.String(): testserver.ParseTime("01-08 06:00")}, readBy)
}

func TestMarkMessageRead_CountsEachConcurrentReaderOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana, theo := server.CreateMember("Dana Whitlock"), server.CreateMember("Theo Marsh")
	message := sendMessage(server, everyone)
	readAsDana := func() *testserver.Response { return dana.PostAction("/messages/%s/read", message.ID) }
	readAsTheo := func() *testserver.Response { return theo.PostAction("/messages/%s/read", message.ID) }

	testserver.RunConcurrently(readAsDana, readAsDana, readAsTheo, readAsTheo)

	assert.Equal(t, new(2), getMessage(server.Admin, message).ReadCount)
}

func TestListRecipients_PagesByNameWithReadTimes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	theo, dana := server.CreateMember("Theo Marsh"), server.CreateMember("Dana Whitlock")
	message := sendMessage(server, buildUnitAudience(server.Unit))
	markRead(theo, message)

	firstPage := testserver.Decode[api.MessageRecipientList](server.Admin.Get("/messages/%s/recipients?limit=1", message.ID))
	secondPage := testserver.Decode[api.MessageRecipientList](server.Admin.Get("/messages/%s/recipients?cursor=%s", message.ID, *firstPage.NextCursor))

	assert.Equal(t, []api.MessageRecipient{{ID: dana.ID, DisplayName: "Dana Whitlock"}}, firstPage.Items)
	assert.Equal(t, []api.MessageRecipient{{ID: theo.ID, DisplayName: "Theo Marsh", ReadAt: &message.SentAt}}, secondPage.Items)
}

func TestListRecipients_FiltersThoseWhoHaveNotRead(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	message := sendMessage(server, everyone)
	markRead(server.Admin, message)

	page := testserver.Decode[api.MessageRecipientList](server.Admin.Get("/messages/%s/recipients?hasRead=false", message.ID))

	assert.Equal(t, []api.MessageRecipient{{ID: dana.ID, DisplayName: "Dana Whitlock"}}, page.Items)
}
