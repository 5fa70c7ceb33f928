package testserver

import (
	"log/slog"
	"net/http/httptest"

	"github.com/stretchr/testify/require"

	"turnout/server/internal/app"
)

// StartReplica starts another server on the same database, Redis namespace and clock.
// Its SignIn and NewClientWithToken return clients that call it.
func (s *Server) StartReplica() *Server {
	instance, err := app.New(s.Config, app.Dependencies{Clock: s.Clock, Mailer: s.Mailer, PushSender: s.PushSender, Logger: slog.New(slog.DiscardHandler)})
	require.NoError(s.t, err)
	httpServer := httptest.NewServer(instance.Handler)
	s.t.Cleanup(func() {
		httpServer.Close()
		require.NoError(s.t, instance.Close())
	})
	replica := *s
	replica.App, replica.URL, replica.Organization = instance, httpServer.URL, &Organization{Code: s.Code, server: &replica}
	return &replica
}
