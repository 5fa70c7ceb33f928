package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"slices"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/internal/notification"
)

const (
	workerConcurrency = 2
	// taskCheckInterval is the mean delay before an idle worker starts a task.
	taskCheckInterval = 250 * time.Millisecond
)

// OutboxQueue drains the push outbox through asynq, soon after a transaction stores notifications.
// A task carries no data, so losing one only leaves its pushes to the recurring job.
type OutboxQueue struct {
	redisClient  *redis.Client
	queueName    string
	job          job
	logger       *slog.Logger
	commitSignal chan struct{}
}

// NewOutboxQueue returns a queue that does nothing until Run.
func NewOutboxQueue(redisClient *redis.Client, queueName string, notifications *notification.Service, logger *slog.Logger) *OutboxQueue {
	return &OutboxQueue{
		redisClient:  redisClient,
		queueName:    queueName,
		job:          newOutboxJob(notifications),
		logger:       logger,
		commitSignal: make(chan struct{}, 1),
	}
}

// HandleCommit is a database.CommitListener. Commits that arrive during an enqueue share the next task.
func (q *OutboxQueue) HandleCommit(updates []database.LiveUpdate) {
	if !slices.ContainsFunc(updates, func(update database.LiveUpdate) bool { return update.Topic == api.LiveTopicNotifications }) {
		return
	}
	select {
	case q.commitSignal <- struct{}{}:
	default:
	}
}

// Run enqueues and processes tasks until ctx ends. Redis need not be reachable.
func (q *OutboxQueue) Run(ctx context.Context) error {
	worker := asynq.NewServerFromRedisClient(q.redisClient, asynq.Config{
		Concurrency:       workerConcurrency,
		Queues:            map[string]int{q.queueName: 1},
		TaskCheckInterval: taskCheckInterval,
		Logger:            asynqLogger{q.logger},
		LogLevel:          asynq.WarnLevel,
	})
	err := worker.Start(asynq.HandlerFunc(func(context.Context, *asynq.Task) error {
		q.job.runAndLog(ctx, q.logger)
		return nil
	}))
	if err != nil {
		return fmt.Errorf("start asynq worker: %w", err)
	}
	defer worker.Shutdown()

	client := asynq.NewClientFromRedisClient(q.redisClient)
	task := asynq.NewTask(q.job.name, nil, asynq.Queue(q.queueName), asynq.MaxRetry(0))
	for {
		select {
		case <-q.commitSignal:
			if _, err := client.EnqueueContext(ctx, task); err != nil && ctx.Err() == nil {
				q.logger.Warn("task not enqueued", "job", q.job.name, "error", err)
			}
		case <-ctx.Done():
			return nil
		}
	}
}
