package liveupdate

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"
	"golang.org/x/sync/singleflight"

	"turnout/server/internal/database"
)

const (
	redisPingInterval   = 5 * time.Second
	redisReceiveTimeout = 3 * redisPingInterval
)

// subscriber receives every server's updates from Redis. It does not use PubSub.Channel,
// which reconnects silently and so would hide that updates were lost.
type subscriber struct {
	client         *redis.Client
	channel        string
	deliverUpdates func([]database.LiveUpdate)
	logger         *slog.Logger

	// attempts gives concurrent sockets one shared attempt to subscribe, and guards subscriptionContext.
	attempts            singleflight.Group
	subscriptionContext context.Context
	goroutines          sync.WaitGroup
}

// ensureSubscription subscribes unless a subscription is active. The returned context ends when that one is lost.
func (s *subscriber) ensureSubscription(hubContext context.Context) (context.Context, error) {
	result, err, _ := s.attempts.Do(s.channel, func() (_ any, err error) {
		if s.subscriptionContext == nil || s.subscriptionContext.Err() != nil {
			s.subscriptionContext, err = s.startSubscription(hubContext)
		}
		return s.subscriptionContext, err
	})
	if err != nil {
		return nil, err
	}
	return result.(context.Context), nil
}

func (s *subscriber) startSubscription(hubContext context.Context) (context.Context, error) {
	connectContext, cancel := context.WithTimeout(hubContext, redisTimeout)
	defer cancel()
	subscription := s.client.Subscribe(connectContext, s.channel)
	if _, err := subscription.ReceiveTimeout(connectContext, redisTimeout); err != nil {
		return nil, errors.Join(fmt.Errorf("subscribe to channel %s: %w", s.channel, err), subscription.Close())
	}

	group, ctx := errgroup.WithContext(hubContext)
	group.Go(func() error { return s.receiveUpdates(ctx, subscription) })
	group.Go(func() error { return sendPings(ctx, subscription) })
	s.goroutines.Go(func() {
		<-ctx.Done()
		// Close interrupts the read in receiveUpdates.
		if err := errors.Join(subscription.Close(), group.Wait()); hubContext.Err() == nil {
			s.logger.Warn("Redis subscription lost; closing sockets", "error", err)
		}
	})
	return ctx, nil
}

func (s *subscriber) receiveUpdates(ctx context.Context, subscription *redis.PubSub) error {
	for {
		reply, err := subscription.ReceiveTimeout(ctx, redisReceiveTimeout)
		if err != nil {
			return fmt.Errorf("receive from channel %s: %w", s.channel, err)
		}
		if message, ok := reply.(*redis.Message); ok {
			var updates []database.LiveUpdate
			if err := json.Unmarshal([]byte(message.Payload), &updates); err != nil {
				return fmt.Errorf("decode message of channel %s: %w", s.channel, err)
			}
			s.deliverUpdates(updates)
		}
	}
}

// sendPings keeps replies coming on a quiet channel, so that a receive timeout means a dead connection.
func sendPings(ctx context.Context, subscription *redis.PubSub) error {
	ticks := time.Tick(redisPingInterval)
	for {
		select {
		case <-ticks:
			if err := subscription.Ping(ctx); err != nil {
				return fmt.Errorf("ping Redis: %w", err)
			}
		case <-ctx.Done():
			return nil
		}
	}
}
