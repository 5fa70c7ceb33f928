// Command dev runs the real server with a recording mailer and push sender, demo data and test logins.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"maps"
	"net/url"
	"os"
	"os/signal"
	"strings"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/redis/go-redis/v9"
	"github.com/redis/go-redis/v9/logging"

	"turnout/server/dev/demo"
	"turnout/server/internal/app"
	"turnout/server/internal/config"
	"turnout/server/internal/mail"
	"turnout/server/test/fake"
	"turnout/server/test/localenv"
)

var (
	databaseName     = flag.String("database", "", "database name; the one in DATABASE_URL by default")
	shouldReset      = flag.Bool("reset", false, "drop the database first")
	shouldLoadDemo   = flag.Bool("demo", true, "load the demo data into a new database")
	shouldRunJobs    = flag.Bool("jobs", true, "run the recurring jobs")
	previewDirectory = flag.String("preview", "", "directory of an exported browser preview to serve at /")
)

var logger = slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn}))

func main() {
	flag.Parse()
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, strings.Join(strings.Fields(err.Error()), " "))
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := loadSettings()
	if err != nil {
		return err
	}
	if err := pingRedis(ctx, settings.RedisURL); err != nil {
		return fmt.Errorf("no Redis server is reachable; start it or set REDIS_URL: %w", err)
	}
	if err := prepareDatabase(ctx, settings); err != nil {
		return err
	}

	routes := devRoutes{clock: &fake.Clock{}, mailer: &fake.Mailer{}, pushSender: &fake.PushSender{}}
	server, err := app.New(settings, app.Dependencies{Clock: routes.clock, Mailer: printingMailer{routes.mailer}, PushSender: routes.pushSender, Logger: logger})
	if err != nil {
		return err
	}
	server.SkipRecurringJobs = !*shouldRunJobs
	routes.auth = server.Services.Auth
	server.Handler = routes.wrapHandler(server.Handler, *previewDirectory)

	fmt.Printf("API: %s\nDemo accounts:\n", settings.PublicURL)
	for _, account := range demo.Accounts {
		fmt.Printf("  %-17s %-12s %s\n", account.Label, account.OrganizationCode, account.Email)
	}
	return errors.Join(server.Serve(ctx), server.Close())
}

func loadSettings() (config.Config, error) {
	environment := map[string]string{
		"DATABASE_URL":                   localenv.GetDatabaseURL(),
		"REDIS_URL":                      localenv.GetRedisURL(),
		"REDIS_NAMESPACE":                "turnout_dev",
		"PUBLIC_URL":                     "http://localhost:8080",
		"JWT_SECRET":                     "dev-only-4f9c1b7e2a6d8035-c71e90b3-never-in-production",
		"REDIRECT_URIS":                  "turnout://auth,http://localhost:8081/",
		"ORGANIZATION_CREATOR_ALLOWLIST": "*",
		"ATTACHMENT_DIRECTORY":           ".attachments",
	}
	if listenAddress := os.Getenv("LISTEN_ADDRESS"); listenAddress != "" {
		environment["PUBLIC_URL"] = "http://" + listenAddress
	}
	maps.Copy(environment, env.ToMap(os.Environ()))
	if *databaseName != "" {
		databaseURL, err := localenv.BuildDatabaseURL(*databaseName)
		if err != nil {
			return config.Config{}, err
		}
		environment["DATABASE_URL"], environment["REDIS_NAMESPACE"] = databaseURL, *databaseName
	}
	return config.Load(environment)
}

func pingRedis(ctx context.Context, redisURL string) error {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return err
	}
	logging.Disable()
	client := redis.NewClient(options)
	return errors.Join(client.Ping(ctx).Err(), client.Close())
}

// prepareDatabase creates the database when it is missing, migrates it, and loads the demo data once.
func prepareDatabase(ctx context.Context, settings config.Config) error {
	address, err := url.Parse(settings.DatabaseURL)
	if err != nil {
		return errors.New("DATABASE_URL is not a postgres:// URL")
	}
	name := strings.TrimPrefix(address.Path, "/")
	err = localenv.UseCluster(ctx, func(cluster localenv.Cluster) error {
		if *shouldReset {
			if err := cluster.DropDatabase(ctx, name); err != nil {
				return err
			}
		}
		if exists, err := cluster.HasDatabase(ctx, name); err != nil || exists {
			return err
		}
		return cluster.CreateDatabase(ctx, name, "template0")
	})
	if err != nil {
		return err
	}

	// The demo has its own app, because it moves the clock and its mail is of no interest.
	clock := &fake.Clock{}
	server, err := app.New(settings, app.Dependencies{Clock: clock, Mailer: &fake.Mailer{}, PushSender: &fake.PushSender{}, Logger: logger})
	if err != nil {
		return err
	}
	if err = server.Store.Migrate(ctx); err == nil && *shouldLoadDemo {
		err = demo.LoadOnce(ctx, server, clock)
	}
	return errors.Join(err, server.Close())
}

// printingMailer shows each mail in the terminal, so that a developer can read sign-in codes.
type printingMailer struct {
	*fake.Mailer
}

func (m printingMailer) Send(ctx context.Context, message mail.Message) error {
	fmt.Printf("Mail to %s: %s\n", message.To, message.Subject)
	return m.Mailer.Send(ctx, message)
}
