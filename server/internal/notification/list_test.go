package notification_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func TestListNotifications_DescribesRecordInOrganizationTime(t *testing.T) {
	t.Parallel()
	server, dana := startWithMember(t)
	shift := server.CreateShift(dana, "01-11 07:00", "01-11 15:00")

	notifications := listNotifications(dana)

	require.Len(t, notifications, 1)
	assert.Equal(t, "Mon, Jan 11, 07:00 at Station 1, as Paramedic.", notifications[0].Body)
	assert.Equal(t, &shift.ID, notifications[0].RecordID)
}

func TestListNotifications_FollowsLaterLanguageChange(t *testing.T) {
	t.Parallel()
	server, dana := startWithMember(t)
	server.CreateShift(dana, "01-11 07:00", "01-11 15:00")

	dana.Put("/prefs", testserver.JSON{"language": "es"}).RequireSuccess()

	assert.Contains(t, listNotifications(dana)[0].Body, "Lun 11 ene, 07:00")
}

func TestListNotifications_Follows12HourClock(t *testing.T) {
	t.Parallel()
	server, dana := startWithMember(t)
	server.CreateShift(dana, "01-11 19:00", "01-12 07:00")

	dana.Put("/prefs", testserver.JSON{"language": "es", "uses24HourClock": false}).RequireSuccess()

	assert.Contains(t, listNotifications(dana)[0].Body, "Lun 11 ene, 7:00 PM")
}

func TestListNotifications_PagesNewestFirst(t *testing.T) {
	t.Parallel()
	server, dana := startWithMember(t)
	notifyMember(t, server, dana, api.NotificationCategoryBid, api.NotificationCategorySwap)

	firstPage := testserver.Decode[api.NotificationList](dana.Get("/notifications?limit=1"))
	secondPage := testserver.Decode[api.NotificationList](dana.Get("/notifications?limit=1&cursor=%s", *firstPage.NextCursor))

	assert.Equal(t, api.NotificationCategorySwap, firstPage.Items[0].Category)
	assert.Equal(t, api.NotificationCategoryBid, secondPage.Items[0].Category)
	assert.Nil(t, secondPage.NextCursor)
}

func TestListNotifications_UsesConstantQueryCount(t *testing.T) {
	t.Parallel()
	server, dana := startWithMember(t)
	notifyMember(t, server, dana, api.NotificationCategoryBid)
	expectedQueryCount := server.CountQueries(func() { listNotifications(dana) })

	notifyMember(t, server, dana, api.NotificationCategorySwap, api.NotificationCategoryPto)

	assert.Equal(t, expectedQueryCount, server.CountQueries(func() { listNotifications(dana) }))
}

func TestNotifications_AreHiddenFromAdmin(t *testing.T) {
	t.Parallel()
	server, dana := startWithMember(t)
	notifyMember(t, server, dana, api.NotificationCategoryPto)

	assert.Empty(t, listNotifications(server.Admin))
	server.Admin.PostAction("/notifications/%s/read", listNotifications(dana)[0].ID).RequireError(http.StatusNotFound, "not_found")
}

func TestMarkNotificationRead_MarksOnlyThatNotification(t *testing.T) {
	t.Parallel()
	server, dana := startWithMember(t)
	notifyMember(t, server, dana, api.NotificationCategoryBid, api.NotificationCategorySwap)

	dana.PostAction("/notifications/%s/read", listNotifications(dana)[0].ID).RequireSuccess()

	assert.NotNil(t, listNotifications(dana)[0].ReadAt)
	assert.Equal(t, 1, countUnread(dana))
}

func TestMarkAllNotificationsRead_MarksOnlyOwnNotifications(t *testing.T) {
	t.Parallel()
	server, dana := startWithMember(t)
	notifyMember(t, server, dana, api.NotificationCategoryBid, api.NotificationCategorySwap)
	notifyMember(t, server, server.Admin, api.NotificationCategoryBid)

	dana.PostAction("/notifications/read").RequireSuccess()

	assert.Equal(t, 0, countUnread(dana))
	assert.Equal(t, 1, countUnread(server.Admin))
}

func TestDeleteExpiredNotifications_KeepsLast90Days(t *testing.T) {
	t.Parallel()
	server, dana := startWithMember(t)
	notifyMember(t, server, dana, api.NotificationCategoryBid)
	server.AdvanceClock(time.Minute)
	notifyMember(t, server, dana, api.NotificationCategorySwap)
	server.AdvanceClock(90 * 24 * time.Hour)

	require.NoError(t, server.App.Services.Notification.DeleteExpiredNotifications(t.Context()))

	notifications := listNotifications(dana)
	require.Len(t, notifications, 1)
	assert.Equal(t, api.NotificationCategorySwap, notifications[0].Category)
}

func TestStore_RefusesKindWithoutText(t *testing.T) {
	t.Parallel()
	server, dana := startWithMember(t)
	draft := buildDraft(dana, api.NotificationCategoryBid)
	draft.Kind = "unknown_kind"

	assert.ErrorContains(t, writeDrafts(t, server, draft), "notification.unknown_kind.title")
}
