package notification_test

import (
	"bytes"
	"context"
	"errors"
	"log/slog"
	"strings"
	"sync"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/internal/notification"
	"turnout/server/internal/push"
	"turnout/server/test/testserver"
)

type senderFunc func() error

func (send senderFunc) Send(context.Context, push.Message) error { return send() }

func listCategories(messages []push.Message) []api.NotificationCategory {
	return lo.Map(messages, func(message push.Message, _ int) api.NotificationCategory { return message.Category })
}

func TestDrainOutbox_PushesInMemberLanguageToTheirDevices(t *testing.T) {
	t.Parallel()
	server, dana := startWithMember(t)
	registerToken(dana, "dana-phone")
	registerToken(server.Admin, "admin-phone")
	dana.Put("/prefs", testserver.JSON{"language": "es"}).RequireSuccess()
	server.CreateShift(dana, "01-11 07:00", "01-11 15:00")

	messages := drainOutbox(t, server)

	require.Len(t, messages, 1)
	assert.Contains(t, messages[0].Body, "Lun 11 ene, 07:00")
	assert.Equal(t, []push.Device{{Token: "dana-phone", Platform: api.PushPlatformIos}}, messages[0].Devices)
}

func TestDrainOutbox_SkipsCategoryThatOrganizationDisallows(t *testing.T) {
	t.Parallel()
	server, dana := startWithMember(t)
	server.UpdateSettings(testserver.JSON{"allowedNotifyCategories": []string{"swap"}})
	notifyMember(t, server, dana, api.NotificationCategoryEvent, api.NotificationCategorySwap)

	assert.Equal(t, []api.NotificationCategory{api.NotificationCategorySwap}, listCategories(drainOutbox(t, server)))
	assert.Len(t, listNotifications(dana), 2)
}

func TestDrainOutbox_SkipsCategoryThatMemberTurnedOff(t *testing.T) {
	t.Parallel()
	server, dana := startWithMember(t)
	disableCategory(dana, "event").RequireSuccess()
	notifyMember(t, server, dana, api.NotificationCategoryEvent, api.NotificationCategorySwap)

	assert.Equal(t, []api.NotificationCategory{api.NotificationCategorySwap}, listCategories(drainOutbox(t, server)))
	assert.Len(t, listNotifications(dana), 2)
}

func TestDrainOutbox_SkipsMemberDeactivatedSinceStore(t *testing.T) {
	t.Parallel()
	server, dana := startWithMember(t)
	notifyMember(t, server, dana, api.NotificationCategorySwap)

	server.DeactivateMember(dana.ID)

	assert.Empty(t, drainOutbox(t, server))
}

func TestDrainOutbox_PushesEachNotificationOnceWhenRunConcurrently(t *testing.T) {
	t.Parallel()
	server, dana := startWithMember(t)
	const notificationCount = 2000
	require.NoError(t, writeDrafts(t, server, lo.Times(notificationCount, func(index int) notification.Draft {
		draft := buildDraft(dana, api.NotificationCategoryReminder)
		draft.Params.Count = index + 1
		return draft
	})...))

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { assert.NoError(t, server.App.Services.Notification.DrainOutbox(t.Context())) })
	}
	group.Wait()

	bodies := lo.Map(server.PushSender.ListMessages(), func(message push.Message, _ int) string { return message.Body })
	assert.Equal(t, notificationCount, len(bodies))
	assert.Empty(t, lo.FindDuplicates(bodies))
}

func TestDrainOutbox_LogsFailedPushAndDoesNotRetry(t *testing.T) {
	t.Parallel()
	server, dana := startWithMember(t)
	registerToken(dana, "dana-phone")
	notifyMember(t, server, dana, api.NotificationCategorySwap)
	var logOutput bytes.Buffer
	failingSender := senderFunc(func() error { return errors.New("relay refused") })
	service := notification.NewService(server.App.Store, failingSender, slog.New(slog.NewTextHandler(&logOutput, nil)))

	require.NoError(t, service.DrainOutbox(t.Context()))
	require.NoError(t, service.DrainOutbox(t.Context()))

	assert.Equal(t, 1, strings.Count(logOutput.String(), "relay refused"))
	assert.NotContains(t, logOutput.String(), "dana-phone")
}

func TestDrainOutbox_BlocksNothingWhileSenderHangs(t *testing.T) {
	t.Parallel()
	server, dana := startWithMember(t)
	notifyMember(t, server, dana, api.NotificationCategorySwap)
	sendStarted := make(chan struct{})
	hangingSender := senderFunc(func() error {
		close(sendStarted)
		<-t.Context().Done()
		return nil
	})
	service := notification.NewService(server.App.Store, hangingSender, slog.New(slog.DiscardHandler))
	var group sync.WaitGroup
	group.Go(func() { assert.NoError(t, service.DrainOutbox(t.Context())) })
	t.Cleanup(group.Wait)
	<-sendStarted

	dana.PostAction("/notifications/read").RequireSuccess()
	notifyMember(t, server, dana, api.NotificationCategoryBid)

	assert.Equal(t, []api.NotificationCategory{api.NotificationCategoryBid}, listCategories(drainOutbox(t, server)))
}
