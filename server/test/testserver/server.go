// Package testserver runs the real server for a test, with its own database, port and Redis namespace,
// a clock that the test controls, and an organization in America/Chicago.
package testserver

import (
	"crypto/rand"
	"log/slog"
	"maps"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/app"
	"turnout/server/internal/config"
	"turnout/server/internal/orgtime"
	"turnout/server/test/fake"
	"turnout/server/test/localenv"
)

// Location is the time zone of every test organization.
var Location = lo.Must(orgtime.LoadLocation("America/Chicago"))

// Server is a running server. It embeds the organization that most tests work in.
type Server struct {
	*Organization
	App        *app.App
	Config     config.Config
	URL        string
	Clock      *fake.Clock
	Mailer     *fake.Mailer
	PushSender *fake.PushSender

	t          testing.TB
	httpClient *http.Client
}

// Option changes the settings or the dependencies of a server before it starts.
type Option func(environment map[string]string, dependencies *app.Dependencies)

// WithSettings overrides environment settings.
func WithSettings(settings map[string]string) Option {
	return func(environment map[string]string, _ *app.Dependencies) { maps.Copy(environment, settings) }
}

// Start starts a server whose clock stands at 2027-01-08 06:00 local time.
func Start(t testing.TB, options ...Option) *Server {
	t.Helper()
	server := &Server{t: t, Clock: &fake.Clock{}, Mailer: &fake.Mailer{}, PushSender: &fake.PushSender{}}
	server.Clock.FreezeAt(ParseTime("01-08 06:00"))

	httpServer := httptest.NewUnstartedServer(nil)
	server.URL = "http://" + httpServer.Listener.Addr().String()
	environment := map[string]string{
		"DATABASE_URL":                   CreateDatabase(t),
		"DATABASE_MAX_CONNECTIONS":       "5",
		"REDIS_URL":                      localenv.GetRedisURL(),
		"REDIS_NAMESPACE":                "turnout_test_" + rand.Text(),
		"PUBLIC_URL":                     server.URL,
		"JWT_SECRET":                     rand.Text() + rand.Text(),
		"ORGANIZATION_CREATOR_ALLOWLIST": "*",
		"ATTACHMENT_DIRECTORY":           t.TempDir(),
	}
	dependencies := app.Dependencies{
		Clock:      server.Clock,
		Mailer:     server.Mailer,
		PushSender: server.PushSender,
		Logger:     slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
	}
	for _, option := range options {
		option(environment, &dependencies)
	}

	var err error
	server.Config, err = config.Load(environment)
	require.NoError(t, err)
	server.App, err = app.New(server.Config, dependencies)
	require.NoError(t, err)
	httpServer.Config.Handler = server.App.Handler
	httpServer.Start()
	server.httpClient = httpServer.Client()
	t.Cleanup(func() {
		httpServer.Close()
		require.NoError(t, server.App.Close())
	})

	server.Organization = server.CreateOrganization("PINE-HARBOR")
	return server
}

// ParseTime returns the instant of a local time in 2027, written as "02-01 07:00" or "02-01 07:00:10".
func ParseTime(localTime string) time.Time {
	const layout = "01-02 15:04:05"
	return lo.Must(time.ParseInLocation("2006-"+layout[:len(localTime)], "2027-"+localTime, Location)).UTC()
}

// SetClock moves the clock to a ParseTime time.
func (s *Server) SetClock(localTime string) { s.Clock.FreezeAt(ParseTime(localTime)) }

// AdvanceClock moves the clock forward.
func (s *Server) AdvanceClock(duration time.Duration) { s.Clock.FreezeAt(s.Clock.Now().Add(duration)) }
