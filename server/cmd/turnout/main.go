// Command turnout is the production server. It takes its settings from the environment.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"runtime"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/redis/go-redis/v9/logging"

	"turnout/server/internal/app"
	"turnout/server/internal/clock"
	"turnout/server/internal/config"
	"turnout/server/internal/database"
	"turnout/server/internal/mail"
	"turnout/server/internal/push"
)

const usage = `Usage: turnout <command>

  serve    apply pending migrations, then run the server until SIGINT or SIGTERM
  migrate  apply pending migrations and exit; needs only DATABASE_URL
`

const (
	migrationConnectionCount = 2
	// heapBallastBytes raises the garbage collector's heap target by a fixed amount. The live heap is a few megabytes,
	// which GOGC=100 would collect hundreds of times a second; a larger GOGC would also multiply the heap of an import.
	heapBallastBytes = 64 << 20
)

type command func(ctx context.Context, environment map[string]string, logger *slog.Logger) error

var commands = map[string]command{"serve": runServer, "migrate": runMigrations}

func main() {
	if len(os.Args) != 2 || commands[os.Args[1]] == nil {
		fmt.Fprint(os.Stderr, usage)
		os.Exit(2)
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	logging.Disable() // go-redis would repeat, as plain text, the errors that its callers log.

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	context.AfterFunc(ctx, stop) // A second signal ends the process at once.
	if err := commands[os.Args[1]](ctx, env.ToMap(os.Environ()), logger); err != nil {
		logger.Error("command failed", "command", os.Args[1], "error", err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context, environment map[string]string, logger *slog.Logger) error {
	settings, err := config.Load(environment)
	if err != nil {
		return err
	}
	mailer, err := mail.NewSMTPMailer(settings)
	if err != nil {
		return err
	}
	pushSender, err := newPushSender(settings, logger)
	if err != nil {
		return err
	}
	if err := os.MkdirAll(settings.AttachmentDirectory, 0o750); err != nil {
		return fmt.Errorf("create ATTACHMENT_DIRECTORY: %w", err)
	}
	if err := runMigrations(ctx, environment, logger); err != nil {
		return err
	}
	server, err := app.New(settings, app.Dependencies{Clock: clock.System{}, Mailer: mailer, PushSender: pushSender, Logger: logger})
	if err != nil {
		return err
	}
	// The ballast is never written, so it takes no physical memory.
	defer runtime.KeepAlive(make([]byte, heapBallastBytes))
	return errors.Join(server.Serve(ctx), server.Close())
}

func newPushSender(settings config.Config, logger *slog.Logger) (push.Sender, error) {
	if settings.PushRelayURL == "" {
		logger.Warn("push is off because PUSH_RELAY_URL is empty; the in-app list and live updates still work")
		return push.DisabledSender{}, nil
	}
	return push.NewRelaySender(settings.PushRelayURL, settings.PushIOSTopic)
}

func runMigrations(ctx context.Context, environment map[string]string, logger *slog.Logger) error {
	databaseURL := environment["DATABASE_URL"]
	if databaseURL == "" {
		return errors.New("DATABASE_URL is empty")
	}
	store, err := database.Open(databaseURL, migrationConnectionCount, clock.System{})
	if err != nil {
		return err
	}
	if err := errors.Join(store.Migrate(ctx), store.Pool.Close()); err != nil {
		return err
	}
	logger.Info("database schema is current")
	return nil
}
