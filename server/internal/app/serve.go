package app

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"turnout/server/internal/jobs"
)

const shutdownTimeout = 20 * time.Second

// Serve answers requests and runs the background jobs until ctx is done.
// It then gives the work in progress up to shutdownTimeout to finish.
func (a *App) Serve(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.serveRequests(ctx, "LISTEN_ADDRESS", a.config.ListenAddress, a.Handler) })
	if a.config.MetricsAddress != "" {
		group.Go(func() error {
			return a.serveRequests(ctx, "METRICS_ADDRESS", a.config.MetricsAddress, a.Metrics.NewHandler())
		})
	}
	group.Go(func() error { return a.outboxQueue.Run(ctx) })
	if !a.SkipRecurringJobs {
		group.Go(func() error { return jobs.RunRecurringJobs(ctx, a.Services, a.logger) })
	}
	result := make(chan error, 1)
	go func() { result <- group.Wait() }()

	<-ctx.Done()
	a.logger.Info("server shutting down")
	select {
	case err := <-result:
		return err
	case <-time.After(shutdownTimeout):
		return fmt.Errorf("requests or jobs still running after shutdownTimeout=%s", shutdownTimeout)
	}
}

func (a *App) serveRequests(ctx context.Context, settingName, address string, handler http.Handler) error {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return fmt.Errorf("listen on %s: %w", settingName, err)
	}
	a.logger.Info("server listening", "setting", settingName, "address", listener.Addr().String())

	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: 10 * time.Second,
		ReadTimeout:       2 * time.Minute,
		WriteTimeout:      3 * time.Minute,
		IdleTimeout:       2 * time.Minute,
		MaxHeaderBytes:    16 << 10,
		ErrorLog:          slog.NewLogLogger(a.logger.Handler(), slog.LevelWarn),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()

	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
		return server.Shutdown(context.WithoutCancel(ctx))
	}
}
