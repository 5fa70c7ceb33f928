package calendar_test

import (
	"net/http"
	"net/url"
	"path"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/internal/model"
	"turnout/server/test/testserver"
)

func createFeedPath(member *testserver.Client) string {
	return lo.Must(url.Parse(testserver.Decode[api.CalendarFeedAddress](member.PostAction("/calendar-subscription")).URL)).Path
}

func getSecret(feedPath string) string { return path.Base(path.Dir(feedPath)) }

func fetchFeed(server *testserver.Server, feedPath string) *testserver.Response {
	return server.NewClientWithToken("").Get("%s", feedPath)
}

func TestCreateSubscription_RevokesPreviousAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	previousPath := createFeedPath(server.Admin)

	currentPath := createFeedPath(server.Admin)

	fetchFeed(server, previousPath).RequireError(http.StatusNotFound, "not_found")
	fetchFeed(server, currentPath).RequireSuccess()
}

func TestCreateSubscription_DoesNotStoreSecret(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	feedPath := createFeedPath(server.Admin)

	var subscription model.CalendarSubscription
	require.NoError(t, server.App.Store.DB.Take(&subscription).Error)
	assert.NotContains(t, string(subscription.SecretHash), getSecret(feedPath))
}

func TestDeleteSubscription_StopsOnlyOwnFeed(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	ownPath, colleaguePath := createFeedPath(server.Admin), createFeedPath(server.CreateMember("Dana Whitlock"))

	server.Admin.Delete("/calendar-subscription").RequireSuccess()

	fetchFeed(server, ownPath).RequireError(http.StatusNotFound, "not_found")
	fetchFeed(server, colleaguePath).RequireSuccess()
}

func TestGetSubscription_ReportsLastFetch(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	feedPath := createFeedPath(server.Admin)
	server.SetClock("01-09 10:00")

	fetchFeed(server, feedPath).RequireSuccess()

	expectedSubscription := api.CalendarSubscription{IsActive: true, LastFetchedAt: new(testserver.ParseTime("01-09 10:00"))}
	assert.Equal(t, expectedSubscription, testserver.Decode[api.CalendarSubscription](server.Admin.Get("/calendar-subscription")))
}

func TestFeed_RefusesAnotherSubscriptionsSecret(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	feedPath, otherPath := createFeedPath(server.Admin), createFeedPath(server.CreateMember("Dana Whitlock"))

	response := fetchFeed(server, strings.Replace(feedPath, getSecret(feedPath), getSecret(otherPath), 1))

	response.RequireError(http.StatusNotFound, "not_found")
}

func TestFeed_StopsForGoodAtDeactivation(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	feedPath := createFeedPath(dana)

	for _, isActive := range []bool{false, true} {
		server.UpdateMember(dana.ID, testserver.JSON{"active": isActive})

		fetchFeed(server, feedPath).RequireError(http.StatusNotFound, "not_found")
	}
}
