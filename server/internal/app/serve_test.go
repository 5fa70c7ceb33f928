package app_test

import (
	"errors"
	"log/slog"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/internal/app"
	"turnout/server/internal/push"
	"turnout/server/test/localenv"
	"turnout/server/test/redisproxy"
	"turnout/server/test/testserver"
)

const (
	waitTimeout  = time.Minute
	pollInterval = 20 * time.Millisecond
)

// startWithJobs starts a test server that also runs its asynq worker and recurring jobs.
func startWithJobs(t *testing.T, redisURL string) *testserver.Server {
	server := testserver.Start(t, func(environment map[string]string, dependencies *app.Dependencies) {
		environment["REDIS_URL"], environment["LISTEN_ADDRESS"] = redisURL, "127.0.0.1:0"
		dependencies.Logger = slog.New(slog.DiscardHandler)
	})
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.App.Serve(t.Context()) }()
	t.Cleanup(func() {
		assert.NoError(t, <-serveErrors)
		deleteQueue(t, server.Config.RedisNamespace)
	})
	return server
}

func connectToRedis() *redis.Client {
	return redis.NewClient(lo.Must(redis.ParseURL(localenv.GetRedisURL())))
}

func deleteQueue(t *testing.T, queueName string) {
	client := connectToRedis()
	defer client.Close()
	if err := asynq.NewInspectorFromRedisClient(client).DeleteQueue(queueName, true); !errors.Is(err, asynq.ErrQueueNotFound) {
		assert.NoError(t, err)
	}
}

func listPushTitles(server *testserver.Server, member *testserver.Client, category api.NotificationCategory) []string {
	return lo.FilterMap(server.PushSender.ListMessages(), func(message push.Message, _ int) (string, bool) {
		return message.Title, message.MemberID == member.ID && message.Category == category
	})
}

func TestServe_PushesThroughAsynqTask(t *testing.T) {
	t.Parallel()
	server := startWithJobs(t, localenv.GetRedisURL())
	dana := server.CreateMember("Dana Whitlock")
	client := connectToRedis()
	defer client.Close()

	server.CreateShift(dana, "01-11 07:00", "01-11 15:00")

	require.EventuallyWithT(t, func(t *assert.CollectT) {
		queue, err := asynq.NewInspectorFromRedisClient(client).GetQueueInfo(server.Config.RedisNamespace)
		require.NoError(t, err)
		assert.Equal(t, 1, queue.ProcessedTotal)
		assert.Equal(t, []string{"New shift"}, listPushTitles(server, dana, api.NotificationCategoryReminder))
	}, waitTimeout, pollInterval)
}

func TestServe_ApprovesSwapAndPushesOnceWhileRedisIsUnreachable(t *testing.T) {
	t.Parallel()
	proxy := redisproxy.Start(t)
	proxy.SetReachable(false)
	server := startWithJobs(t, proxy.URL)
	dana, theo := server.CreateMember("Dana Whitlock"), server.CreateMember("Theo Marsh")
	danaShift, theoShift := server.CreateShift(dana, "01-11 07:00", "01-11 15:00"), server.CreateShift(theo, "01-12 07:00", "01-12 15:00")
	swap := testserver.Decode[api.SwapRequest](dana.Post("/swaps", testserver.JSON{
		"type": "swap", "requesterShiftId": danaShift.ID, "counterpartId": theo.ID, "counterpartShiftId": theoShift.ID,
	}))
	theo.PostAction("/swaps/%s/accept", swap.ID).RequireSuccess()
	countSwapPushes := func() int { return len(listPushTitles(server, theo, api.NotificationCategorySwap)) }
	const expectedPushCount = 2 // The offer and the approval.

	server.Admin.PostAction("/swaps/%s/approve", swap.ID).RequireSuccess()
	require.Eventually(t, func() bool { return countSwapPushes() >= expectedPushCount }, waitTimeout, pollInterval)
	proxy.SetReachable(true)
	require.NoError(t, server.App.Services.Notification.DrainOutbox(t.Context()))

	assert.Equal(t, &theo.ID, server.GetShift(danaShift.ID).AssigneeID)
	assert.Equal(t, expectedPushCount, countSwapPushes())
}
