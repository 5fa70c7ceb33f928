package metrics_test

import (
	"context"
	"database/sql"
	"errors"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/metrics"
	"turnout/server/test/testserver"
)

func scrapeMetrics(registry *metrics.Registry) string {
	return assert.HTTPBody(registry.NewHandler().ServeHTTP, http.MethodGet, "/metrics", nil)
}

// echoSender returns each message as the result of sending it.
type echoSender struct{}

func (echoSender) Send(_ context.Context, result error) error { return result }

func TestMetrics_LabelRequestsWithRoutePatternAndStatus(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	server.Admin.Get("/members/%s", server.Admin.ID)
	server.Admin.Get("/members/%s", server.Unit.ID)

	actual := scrapeMetrics(server.App.Metrics)
	assert.Contains(t, actual, `turnout_http_requests_total{method="GET",route="/members/:id",status="200"} 1`)
	assert.Contains(t, actual, `turnout_http_requests_total{method="GET",route="/members/:id",status="404"} 1`)
	assert.Contains(t, actual, `turnout_http_request_duration_seconds_count{method="GET",route="/members/:id"} 2`)
}

func TestMetrics_CountUnmatchedRequestsInOneSeries(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	server.App.Handler.ServeHTTP(httptest.NewRecorder(), httptest.NewRequest(http.MethodGet, "/metrics", nil))
	server.App.Handler.ServeHTTP(httptest.NewRecorder(), httptest.NewRequest("PROPFIND", "/me", nil))

	assert.Contains(t, scrapeMetrics(server.App.Metrics), `turnout_http_requests_total{method="other",route="unmatched",status="404"} 2`)
}

func TestMetrics_CountOnlyUnsentOutboxRows(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	fillOutboxes := func(member *testserver.Client) {
		server.CreateShift(member, "01-11 07:00", "01-11 15:00")
		server.Admin.PostAction("/members/%s/invite", member.ID).RequireSuccess()
	}
	fillOutboxes(server.CreateMember("Dana Whitlock"))
	require.NoError(t, server.App.Services.Notification.DrainOutbox(t.Context()))
	require.NoError(t, server.App.Services.Member.SendInvitations(t.Context()))

	fillOutboxes(server.CreateMember("Theo Marsh"))

	actual := scrapeMetrics(server.App.Metrics)
	assert.Contains(t, actual, `turnout_outbox_rows{outbox="push"} 1`)
	assert.Contains(t, actual, `turnout_outbox_rows{outbox="invitation"} 1`)
}

func TestRegisterOutboxGauge_ReportsFailedQueryAsNaN(t *testing.T) {
	t.Parallel()
	registry := metrics.NewRegistry(&sql.DB{})

	registry.RegisterOutboxGauge("push", func(context.Context) (int, error) { return 0, sql.ErrConnDone })

	assert.Contains(t, scrapeMetrics(registry), `turnout_outbox_rows{outbox="push"} NaN`)
}

func TestInstrumentSender_CountsOnlyFailures(t *testing.T) {
	t.Parallel()
	registry := metrics.NewRegistry(&sql.DB{})
	sender := metrics.InstrumentSender(registry, "mail", echoSender{})
	sendError := errors.New("connection refused")

	require.NoError(t, sender.Send(t.Context(), nil))
	require.ErrorIs(t, sender.Send(t.Context(), sendError), sendError)

	assert.Contains(t, scrapeMetrics(registry), `turnout_send_failures_total{channel="mail"} 1`)
}

func BenchmarkObserveRequest(b *testing.B) {
	registry := metrics.NewRegistry(&sql.DB{})
	for b.Loop() {
		registry.ObserveRequest(http.MethodPost, "/punches", http.StatusCreated, 3*time.Millisecond)
	}
}
