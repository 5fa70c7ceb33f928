package liveupdate_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/test/redisproxy"
	"turnout/server/test/testserver"
)

func TestLiveUpdates_ReachAssigneeOnAnotherServer(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	socket := openReadySocket(t, server.StartReplica().URL, dana)

	server.CreateShift(dana, "01-11 07:00", "01-11 15:00")

	assert.Subset(t, collectTopics(socket, dana), []api.LiveTopic{api.LiveTopicMemberShifts, api.LiveTopicNotifications})
}

func TestLiveUpdates_SendMemberShiftsOnlyToAssignee(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana, theo := server.CreateMember("Dana Whitlock"), server.CreateMember("Theo Marsh")
	socket := openReadySocket(t, server.URL, theo)

	server.CreateShift(dana, "01-11 07:00", "01-11 15:00")

	topics := collectTopics(socket, theo)
	assert.Contains(t, topics, api.LiveTopicOrganizationShifts)
	assert.NotContains(t, topics, api.LiveTopicMemberShifts)
}

func TestLiveUpdates_StayInsideOrganization(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	otherAdmin := server.CreateOrganization("CEDAR-FALLS").Admin
	socket := openReadySocket(t, server.URL, otherAdmin)

	server.CreateShift(server.CreateMember("Dana Whitlock"), "01-11 07:00", "01-11 15:00")

	assert.NotContains(t, collectTopics(socket, otherAdmin), api.LiveTopicOrganizationShifts)
}

func TestOpenSocket_Refuses(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	t.Run("invalid token", func(t *testing.T) {
		assert.Equal(t, closeCodeUnauthenticated, dialWithToken(t, server.URL, "invalid").readCloseCode())
	})
	t.Run("non-member", func(t *testing.T) {
		token := server.SignIn("visitor@example.org").GetToken()
		assert.Equal(t, closeCodeUnauthenticated, dialWithToken(t, server.URL, token).readCloseCode())
	})
	t.Run("first message that is not JSON", func(t *testing.T) {
		socket := dialSocket(t, server.URL)
		require.NoError(t, socket.WriteMessage(websocket.TextMessage, []byte("text")))
		assert.Equal(t, closeCodeUnauthenticated, socket.readCloseCode())
	})
	t.Run("message over the read limit", func(t *testing.T) {
		assert.Equal(t, websocket.CloseMessageTooBig, dialWithToken(t, server.URL, strings.Repeat("x", 2048)).readCloseCode())
	})
	t.Run("no message before the timeout", func(t *testing.T) {
		assert.Equal(t, websocket.CloseTryAgainLater, dialSocket(t, server.URL).readCloseCode())
	})
	t.Run("request without a handshake", func(*testing.T) {
		server.Admin.Get("/live").RequireError(http.StatusBadRequest, "invalid_request")
	})
}

func TestOpenSocket_RefusesEleventhSocketOfMember(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for range 10 {
		openReadySocket(t, server.URL, server.Admin)
	}

	assert.Equal(t, closeCodeTooManySockets, dialWithToken(t, server.URL, server.Admin.GetToken()).readCloseCode())
}

func TestSignOut_ClosesOnlySocketOfThatSession(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	tablet := server.SignIn("admin@example.org")
	phoneSocket, tabletSocket := openReadySocket(t, server.URL, server.Admin), openReadySocket(t, server.URL, tablet)

	server.Admin.PostAction("/auth/sign-out").RequireSuccess()

	assert.Equal(t, closeCodeUnauthenticated, phoneSocket.readCloseCode())
	assert.Contains(t, collectTopics(tabletSocket, tablet), api.LiveTopicSession)
}

func TestDeactivateMember_ClosesSocketOnAnotherServer(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	socket := openReadySocket(t, server.StartReplica().URL, dana)

	server.DeactivateMember(dana.ID)

	assert.Equal(t, closeCodeUnauthenticated, socket.readCloseCode())
}

func TestSignOutMember_ClosesSocketOfEverySession(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	phoneSocket := openReadySocket(t, server.URL, dana)
	tabletSocket := openReadySocket(t, server.StartReplica().URL, server.SignIn(*dana.Email))

	server.Admin.PostAction("/members/%s/sign-out", dana.ID).RequireSuccess()

	assert.Equal(t, closeCodeUnauthenticated, phoneSocket.readCloseCode())
	assert.Equal(t, closeCodeUnauthenticated, tabletSocket.readCloseCode())
}

func TestLostSubscription_ClosesSocketsUntilRedisReturns(t *testing.T) {
	t.Parallel()
	proxy := redisproxy.Start(t)
	server := testserver.Start(t, testserver.WithSettings(map[string]string{"REDIS_URL": proxy.URL}))
	dana := server.CreateMember("Dana Whitlock")
	socket := openReadySocket(t, server.URL, dana)

	proxy.SetReachable(false)
	assert.Equal(t, websocket.CloseTryAgainLater, socket.readCloseCode())
	assert.Equal(t, websocket.CloseTryAgainLater, dialWithToken(t, server.URL, dana.GetToken()).readCloseCode())

	proxy.SetReachable(true)
	socket = openReadySocket(t, server.URL, dana)
	server.CreateShift(dana, "01-11 07:00", "01-11 15:00")
	assert.Contains(t, collectTopics(socket, dana), api.LiveTopicMemberShifts)
}
