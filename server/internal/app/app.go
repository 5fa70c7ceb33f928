// Package app builds the server from its settings and its dependencies.
package app

import (
	"cmp"
	"errors"
	"log/slog"
	"net/http"
	"time"

	"github.com/redis/go-redis/v9"

	"turnout/server/internal/clock"
	"turnout/server/internal/config"
	"turnout/server/internal/database"
	"turnout/server/internal/httpapi"
	"turnout/server/internal/jobs"
	"turnout/server/internal/liveupdate"
	"turnout/server/internal/mail"
	"turnout/server/internal/metrics"
	"turnout/server/internal/push"
)

// redisReadTimeout lets the asynq worker stop within shutdownTimeout when Redis does not answer.
const redisReadTimeout = 2 * time.Second

// Dependencies are the parts of the outside world that an entry point hands in.
type Dependencies struct {
	Clock      clock.Clock
	Mailer     mail.Mailer
	PushSender push.Sender
	Logger     *slog.Logger
}

// App is one server.
type App struct {
	Store    *database.Store
	Services httpapi.Services
	Metrics  *metrics.Registry
	// Handler is what Serve serves. An entry point may wrap it first.
	Handler http.Handler
	// SkipRecurringJobs is for a caller that moves the clock, whose jobs would act on every organization at that time.
	SkipRecurringJobs bool

	config      config.Config
	logger      *slog.Logger
	redisClient *redis.Client
	liveUpdates *liveupdate.Hub
	outboxQueue *jobs.OutboxQueue
}

// New connects to the database and builds the services and the router. Redis need not be reachable.
func New(config config.Config, dependencies Dependencies) (*App, error) {
	redisOptions, err := redis.ParseURL(config.RedisURL)
	if err != nil {
		return nil, errors.New("REDIS_URL is not a valid redis:// or rediss:// URL") // err would quote the password.
	}
	redisOptions.ContextTimeoutEnabled = true
	redisOptions.ReadTimeout = cmp.Or(redisOptions.ReadTimeout, redisReadTimeout)
	store, err := database.Open(config.DatabaseURL, config.DatabaseMaxConnections, dependencies.Clock)
	if err != nil {
		return nil, err
	}

	a := &App{Store: store, config: config, logger: dependencies.Logger, redisClient: redis.NewClient(redisOptions)}
	a.Metrics = metrics.NewRegistry(store.Pool)
	dependencies.Mailer = metrics.InstrumentSender(a.Metrics, "mail", dependencies.Mailer)
	dependencies.PushSender = metrics.InstrumentSender(a.Metrics, "push", dependencies.PushSender)
	a.Services = newServices(config, store, dependencies)
	a.liveUpdates = liveupdate.NewHub(a.redisClient, config.RedisNamespace, a.Services.Auth.Authenticate, a.logger)
	a.outboxQueue = jobs.NewOutboxQueue(a.redisClient, config.RedisNamespace, a.Services.Notification, a.logger)
	store.AddCommitListener(a.liveUpdates.PublishUpdates)
	store.AddCommitListener(a.outboxQueue.HandleCommit)
	a.Metrics.RegisterSocketGauge(a.liveUpdates.CountSockets)
	a.Metrics.RegisterOutboxGauge("push", a.Services.Notification.CountUnclaimedNotifications)
	a.Metrics.RegisterOutboxGauge("invitation", a.Services.Member.CountUnsentInvitations)

	a.Handler, err = httpapi.NewRouter(httpapi.Options{
		Services:    a.Services,
		Config:      config,
		Store:       store,
		LiveUpdates: a.liveUpdates,
		Metrics:     a.Metrics,
		Logger:      a.logger,
	})
	if err != nil {
		return nil, errors.Join(err, a.Close())
	}
	return a, nil
}

// Close closes the app's sockets and releases its connections.
func (a *App) Close() error {
	a.liveUpdates.Close()
	return errors.Join(a.redisClient.Close(), a.Store.Pool.Close())
}
