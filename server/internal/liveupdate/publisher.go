package liveupdate

import (
	"context"
	"encoding/json"
	"log/slog"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/samber/lo"

	"turnout/server/internal/database"
)

const (
	maxQueuedCommits = 4096
	redisTimeout     = 2 * time.Second
)

// publisher sends updates to Redis from its own goroutine, so that no request waits for Redis.
type publisher struct {
	client  *redis.Client
	channel string
	queue   chan []database.LiveUpdate
	logger  *slog.Logger
}

func newPublisher(client *redis.Client, channel string, logger *slog.Logger) *publisher {
	return &publisher{client: client, channel: channel, queue: make(chan []database.LiveUpdate, maxQueuedCommits), logger: logger}
}

func (p *publisher) enqueueUpdates(updates []database.LiveUpdate) {
	select {
	case p.queue <- updates:
	default:
		p.logger.Warn("live updates dropped: publish queue is full", "updateCount", len(updates))
	}
}

func (p *publisher) publishUntilDone(ctx context.Context) {
	for ctx.Err() == nil {
		select {
		case updates := <-p.queue:
			p.publishBatch(append(updates, p.dequeueUpdates()...))
		case <-ctx.Done():
		}
	}
	if updates := p.dequeueUpdates(); len(updates) > 0 {
		p.publishBatch(updates)
	}
}

// dequeueUpdates returns the queued updates without waiting for more.
func (p *publisher) dequeueUpdates() []database.LiveUpdate {
	var updates []database.LiveUpdate
	for range len(p.queue) {
		updates = append(updates, <-p.queue...)
	}
	return updates
}

func (p *publisher) publishBatch(updates []database.LiveUpdate) {
	ctx, cancel := context.WithTimeout(context.Background(), redisTimeout)
	defer cancel()
	if err := p.client.Publish(ctx, p.channel, lo.Must(json.Marshal(updates))).Err(); err != nil {
		p.logger.Warn("live updates dropped: Redis publish failed", "updateCount", len(updates), "error", err)
	}
}
