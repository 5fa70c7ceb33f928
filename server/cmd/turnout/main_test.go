package main

import (
	"bytes"
	"context"
	"crypto/rand"
	"log/slog"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/clock"
	"turnout/server/internal/database"
	"turnout/server/test/localenv"
	"turnout/server/test/testserver"
)

func buildEnvironment(t *testing.T) map[string]string {
	return map[string]string{
		"DATABASE_URL":         testserver.CreateDatabase(t),
		"REDIS_URL":            localenv.GetRedisURL(),
		"REDIS_NAMESPACE":      "turnout_test_" + rand.Text(),
		"LISTEN_ADDRESS":       "127.0.0.1:0",
		"PUBLIC_URL":           "http://localhost",
		"JWT_SECRET":           rand.Text() + rand.Text(),
		"ATTACHMENT_DIRECTORY": t.TempDir(),
		"SMTP_HOST":            "localhost",
		"SMTP_FROM":            "turnout@example.org",
	}
}

// startAndStopServer runs the serve command until it listens, and returns its log.
func startAndStopServer(t *testing.T, environment map[string]string) string {
	ctx, stop := context.WithCancel(t.Context())
	defer stop()
	var logOutput bytes.Buffer
	stopWhenListening := func(_ []string, attribute slog.Attr) slog.Attr {
		if strings.Contains(attribute.Value.String(), "server listening") {
			stop()
		}
		return attribute
	}
	require.NoError(t, runServer(ctx, environment, slog.New(slog.NewJSONHandler(&logOutput, &slog.HandlerOptions{ReplaceAttr: stopWhenListening}))))
	return logOutput.String()
}

func TestServe_MigratesEmptyDatabase(t *testing.T) {
	t.Parallel()
	environment := buildEnvironment(t)
	store := lo.Must(database.Open(environment["DATABASE_URL"], 1, clock.System{}))
	defer store.Pool.Close()
	require.NoError(t, store.DB.Exec("DROP SCHEMA public CASCADE; CREATE SCHEMA public").Error)

	startAndStopServer(t, environment)

	assert.True(t, store.DB.Migrator().HasTable("shifts"))
}

func TestServe_SaysThatPushIsOffWithoutRelay(t *testing.T) {
	t.Parallel()

	assert.Contains(t, startAndStopServer(t, buildEnvironment(t)), "push is off")
}
