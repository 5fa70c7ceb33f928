package notification_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/notification"
	"turnout/server/internal/push"
	"turnout/server/test/testserver"
)

func startWithMember(t *testing.T, options ...testserver.Option) (*testserver.Server, *testserver.Client) {
	server := testserver.Start(t, options...)
	return server, server.CreateMember("Dana Whitlock")
}

func buildDraft(member *testserver.Client, category api.NotificationCategory) notification.Draft {
	return notification.Draft{
		MemberIDs:  []uuid.UUID{member.ID},
		Category:   category,
		Kind:       "schedule_changed",
		Params:     model.NotificationParams{Count: 2},
		RecordType: api.RecordTypeSchedule,
	}
}

func writeDrafts(t *testing.T, server *testserver.Server, drafts ...notification.Draft) error {
	_, err := database.Write(t.Context(), server.App.Store, server.Admin.GetActor().Scope(), func(tx *database.Tx) (struct{}, error) {
		return struct{}{}, notification.Store(tx, drafts...)
	})
	return err
}

// notifyMember stores one notification of each category.
func notifyMember(t *testing.T, server *testserver.Server, member *testserver.Client, categories ...api.NotificationCategory) {
	for _, category := range categories {
		require.NoError(t, writeDrafts(t, server, buildDraft(member, category)))
	}
}

// drainOutbox returns every push that the server has sent so far.
func drainOutbox(t *testing.T, server *testserver.Server) []push.Message {
	require.NoError(t, server.App.Services.Notification.DrainOutbox(t.Context()))
	return server.PushSender.ListMessages()
}

func listNotifications(member *testserver.Client) []api.Notification {
	return testserver.Decode[api.NotificationList](member.Get("/notifications")).Items
}

func countUnread(member *testserver.Client) int {
	return testserver.Decode[api.UnreadNotificationCount](member.Get("/notifications/unread-count")).Count
}

func getPreferences(member *testserver.Client) api.Preferences {
	return testserver.Decode[api.Preferences](member.Get("/prefs"))
}

func registerToken(member *testserver.Client, token string) {
	member.Post("/push-tokens", api.PushTokenInput{Token: token, Platform: api.PushPlatformIos}).RequireSuccess()
}
