package liveupdate_test

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

const (
	readTimeout              = 20 * time.Second
	closeCodeUnauthenticated = 4401
	closeCodeTooManySockets  = 4429
)

type testSocket struct {
	*websocket.Conn
	t *testing.T
}

func dialSocket(t *testing.T, serverURL string) testSocket {
	connection, _, err := (&websocket.Dialer{}).DialContext(t.Context(), strings.Replace(serverURL, "http", "ws", 1)+"/live", nil)
	require.NoError(t, err)
	t.Cleanup(func() { connection.Close() })
	return testSocket{Conn: connection, t: t}
}

func dialWithToken(t *testing.T, serverURL, token string) testSocket {
	socket := dialSocket(t, serverURL)
	require.NoError(t, socket.WriteJSON(api.LiveAuthentication{Token: token}))
	return socket
}

func openReadySocket(t *testing.T, serverURL string, client *testserver.Client) testSocket {
	socket := dialWithToken(t, serverURL, client.GetToken())
	message, err := socket.readMessage()
	require.NoError(t, err)
	require.Equal(t, api.LiveMessageTypeReady, message.Type)
	return socket
}

func (s testSocket) readMessage() (message api.LiveMessage, err error) {
	require.NoError(s.t, s.SetReadDeadline(time.Now().Add(readTimeout)))
	err = s.ReadJSON(&message)
	return message, err
}

// readUntilTopic requires expectedTopic to arrive, and returns the topics that came before it.
func (s testSocket) readUntilTopic(expectedTopic api.LiveTopic) []api.LiveTopic {
	var earlierTopics []api.LiveTopic
	for {
		message, err := s.readMessage()
		require.NoError(s.t, err, "waiting for topic %s after %v", expectedTopic, earlierTopics)
		if message.Topic == nil {
			continue
		}
		if *message.Topic == expectedTopic {
			return earlierTopics
		}
		earlierTopics = append(earlierTopics, *message.Topic)
	}
}

func (s testSocket) readCloseCode() int {
	for {
		if _, err := s.readMessage(); err != nil {
			var closeError *websocket.CloseError
			require.ErrorAs(s.t, err, &closeError)
			return closeError.Code
		}
	}
}

// collectTopics returns every topic that client's socket has been sent so far, using a later update as the end marker.
func collectTopics(socket testSocket, client *testserver.Client) []api.LiveTopic {
	client.Put("/prefs", testserver.JSON{"reminderOffsetMin": 15}).RequireSuccess()
	return socket.readUntilTopic(api.LiveTopicPreferences)
}
