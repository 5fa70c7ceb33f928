package push

import (
	"context"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
)

var swapMessage = Message{
	Category: api.NotificationCategorySwap,
	Title:    "Swap approved",
	Body:     "Mon, Jan 11",
	Devices:  []Device{{Token: "ios-token", Platform: api.PushPlatformIos}, {Token: "android-token", Platform: api.PushPlatformAndroid}},
}

func startRelay(t *testing.T, handler http.HandlerFunc) *RelaySender {
	relay := httptest.NewServer(handler)
	t.Cleanup(relay.Close)
	sender, err := NewRelaySender(relay.URL+"/api/push", "org.turnout.app")
	require.NoError(t, err)
	return sender
}

func TestSend_PostsGorushRequest(t *testing.T) {
	requestBodies := make(chan []byte, 1)
	sender := startRelay(t, func(writer http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		requestBodies <- body
		_, _ = io.WriteString(writer, `{"counts": 2, "logs": [], "success": "ok"}`)
	})

	require.NoError(t, sender.Send(t.Context(), swapMessage))

	assert.JSONEq(t, `{"notifications": [
		{"tokens": ["ios-token"], "platform": 1, "title": "Swap approved", "message": "Mon, Jan 11",
			"topic": "org.turnout.app", "sound": "default", "data": {"category": "swap"}},
		{"tokens": ["android-token"], "platform": 2, "title": "Swap approved", "message": "Mon, Jan 11", "data": {"category": "swap"}}
	]}`, string(<-requestBodies))
}

func TestSend_MakesNoRequestWithoutDevices(t *testing.T) {
	sender := startRelay(t, func(http.ResponseWriter, *http.Request) { t.Error("relay received a request") })

	assert.NoError(t, sender.Send(t.Context(), Message{Title: "Swap approved"}))
}

func TestSend_ReportsErrorStatusWithoutBody(t *testing.T) {
	sender := startRelay(t, func(writer http.ResponseWriter, _ *http.Request) {
		http.Error(writer, "bad ios-token", http.StatusBadRequest)
	})

	assert.EqualError(t, sender.Send(t.Context(), swapMessage), "push relay answered status=400")
}

func TestSend_ReportsRefusalWithoutToken(t *testing.T) {
	sender := startRelay(t, func(writer http.ResponseWriter, _ *http.Request) {
		_, _ = io.WriteString(writer, `{"counts": 2, "logs": [{"type": "failed-push", "token": "ios-token", "error": "BadDeviceToken"}], "success": "ok"}`)
	})

	assert.EqualError(t, sender.Send(t.Context(), swapMessage), "push relay refused 1 tokens")
}

func TestSend_TimesOut(t *testing.T) {
	sender := startRelay(t, func(http.ResponseWriter, *http.Request) { <-t.Context().Done() })
	sender.client.Timeout = time.Millisecond

	assert.ErrorIs(t, sender.Send(t.Context(), swapMessage), context.DeadlineExceeded)
}

func TestNewRelaySender_RefusesURLWithoutScheme(t *testing.T) {
	_, err := NewRelaySender("/api/push", "org.turnout.app")

	assert.ErrorContains(t, err, "PUSH_RELAY_URL")
}
