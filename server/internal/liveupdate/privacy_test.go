package liveupdate_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func TestLiveUpdates_CarryTopicAndNoData(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	socket := openReadySocket(t, server.URL, dana)

	server.CreateShift(dana, "01-11 07:00", "01-11 15:00")

	var message testserver.JSON
	require.NoError(t, socket.ReadJSON(&message))
	assert.ElementsMatch(t, []string{"type", "topic"}, lo.Keys(message))
}

func TestLiveUpdates_DoNotTellColleagueOfPunchBalanceOrMessage(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana, theo := server.CreateMember("Dana Whitlock"), server.CreateMember("Theo Marsh")
	ptoType := server.CreatePtoType("Sick", api.PtoUnitHours)
	danaSocket, theoSocket := openReadySocket(t, server.URL, dana), openReadySocket(t, server.URL, theo)

	dana.ClockIn("01-08 06:00")
	server.AdjustBalance(dana, ptoType, 8)
	server.Admin.Post("/messages", api.MessageInput{Audience: api.Audience{MemberIDs: &[]uuid.UUID{dana.ID}}, Subject: "Review", Body: "At noon."}).RequireSuccess()

	privateTopics := []api.LiveTopic{api.LiveTopicTimecard, api.LiveTopicPto, api.LiveTopicMessages, api.LiveTopicNotifications}
	assert.Subset(t, collectTopics(danaSocket, dana), privateTopics)
	assert.Empty(t, lo.Intersect(collectTopics(theoSocket, theo), privateTopics))
}
