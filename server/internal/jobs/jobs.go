// Package jobs runs the services' background work: on a schedule with cron, and after a commit with asynq.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"

	"turnout/server/internal/httpapi"
	"turnout/server/internal/notification"
)

// job is background work. Every server runs every job, so run must be idempotent and safe to run concurrently.
type job struct {
	name     string
	schedule string
	run      func(context.Context) error
}

func listRecurringJobs(services httpapi.Services) []job {
	return []job{
		newOutboxJob(services.Notification),
		{"send_invitations", "@every 10s", services.Member.SendInvitations},
		{"expire_swap_requests", "* * * * *", services.Swap.ExpireRequests},
		{"notify_closed_bidding", "* * * * *", services.Bid.NotifyClosedBidding},
		{"post_accruals", "@hourly", services.Accrual.PostAccruals},
		{"check_exported_periods", "@hourly", services.Payroll.CheckExportedPeriods},
		{"delete_expired_sign_in_records", "@hourly", services.Auth.DeleteExpiredRecords},
		{"delete_unused_attachments", "@hourly", services.Message.DeleteUnusedAttachments},
		{"delete_expired_notifications", "@daily", services.Notification.DeleteExpiredNotifications},
	}
}

func newOutboxJob(notifications *notification.Service) job {
	return job{"drain_push_outbox", "@every 5s", notifications.DrainOutbox}
}

func (j job) runAndLog(ctx context.Context, logger *slog.Logger) {
	if err := j.run(ctx); err != nil && ctx.Err() == nil {
		logger.Error("job failed", "job", j.name, "error", err)
	}
}

// RunRecurringJobs runs each job on its schedule until ctx ends, then waits for those in progress. It does not use Redis.
func RunRecurringJobs(ctx context.Context, services httpapi.Services, logger *slog.Logger) error {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(logger.Handler(), slog.LevelError))
	// Recover is the inner wrapper, because after a panic SkipIfStillRunning would skip the job forever.
	scheduler := cron.New(cron.WithLocation(time.UTC), cron.WithLogger(cronLogger),
		cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)))
	for _, job := range listRecurringJobs(services) {
		if _, err := scheduler.AddFunc(job.schedule, func() { job.runAndLog(ctx, logger) }); err != nil {
			return fmt.Errorf("schedule job %s: %w", job.name, err)
		}
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
	return nil
}
