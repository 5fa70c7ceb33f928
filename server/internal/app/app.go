// Package app builds the server from its settings and its dependencies.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"turnout/server/internal/clock"
	"turnout/server/internal/config"
	"turnout/server/internal/database"
	"turnout/server/internal/httpapi"
	"turnout/server/internal/mail"
	"turnout/server/internal/push"
)

const shutdownTimeout = 20 * time.Second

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
	// Handler is what Serve serves. An entry point may wrap it first.
	Handler http.Handler

	config config.Config
	logger *slog.Logger
}

// New connects to the database and builds the services and the router.
func New(config config.Config, dependencies Dependencies) (*App, error) {
	store, err := database.Open(config.DatabaseURL, config.DatabaseMaxConnections, dependencies.Clock)
	if err != nil {
		return nil, err
	}
	services := newServices(config, store, dependencies)
	router, err := httpapi.NewRouter(httpapi.Options{Services: services, Config: config, Store: store, Logger: dependencies.Logger})
	if err != nil {
		return nil, errors.Join(err, store.Pool.Close())
	}
	return &App{Store: store, Services: services, Handler: router, config: config, logger: dependencies.Logger}, nil
}

// Serve answers requests until ctx is done, then lets those in progress finish.
func (a *App) Serve(ctx context.Context) error {
	listener, err := net.Listen("tcp", a.config.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	server := &http.Server{
		Handler:           a.Handler,
		ReadHeaderTimeout: 10 * time.Second,
		ReadTimeout:       2 * time.Minute,
		WriteTimeout:      3 * time.Minute,
		IdleTimeout:       2 * time.Minute,
		MaxHeaderBytes:    16 << 10,
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	a.logger.Info("server listening", "address", listener.Addr().String())

	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
		shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownContext)
	}
}

// Close releases the app's connections.
func (a *App) Close() error { return a.Store.Pool.Close() }
