// Package liveupdate tells connected apps which data has changed. Redis pub/sub carries each update
// to every server, and each server writes it to the WebSockets that it holds.
package liveupdate

import (
	"context"
	"log/slog"
	"sync"

	"github.com/gorilla/websocket"
	"github.com/redis/go-redis/v9"

	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
)

// Authenticator returns the actor of a session token.
type Authenticator func(ctx context.Context, token string) (authorization.Actor, error)

// Hub is one server's end of the live updates. It uses Redis only from the first update or socket on.
type Hub struct {
	authenticate Authenticator
	registry     *registry
	publisher    *publisher
	subscriber   *subscriber

	// ctx ends at Close. closeMutex keeps a goroutine from starting after that.
	ctx        context.Context
	cancel     context.CancelFunc
	closeMutex sync.Mutex
	goroutines sync.WaitGroup
}

// NewHub returns a hub that exchanges updates with the hubs of the same Redis namespace.
func NewHub(client *redis.Client, namespace string, authenticate Authenticator, logger *slog.Logger) *Hub {
	channel := namespace + ":live_updates"
	sockets := newRegistry()
	hub := &Hub{
		authenticate: authenticate,
		registry:     sockets,
		publisher:    newPublisher(client, channel, logger),
		subscriber:   &subscriber{client: client, channel: channel, deliverUpdates: sockets.deliverUpdates, logger: logger},
	}
	hub.ctx, hub.cancel = context.WithCancel(context.Background())
	hub.goroutines.Go(func() { hub.publisher.publishUntilDone(hub.ctx) })
	return hub
}

// PublishUpdates is a database.CommitListener. It never waits for Redis.
func (h *Hub) PublishUpdates(updates []database.LiveUpdate) { h.publisher.enqueueUpdates(updates) }

// CountSockets returns the number of authenticated sockets.
func (h *Hub) CountSockets() int { return h.registry.countSockets() }

// AcceptConnection takes over an upgraded connection and returns at once.
func (h *Hub) AcceptConnection(connection *websocket.Conn) {
	socket := newSocket(connection, h.authenticate)
	h.closeMutex.Lock()
	defer h.closeMutex.Unlock()
	if err := h.ctx.Err(); err != nil {
		socket.closeWithCause(err)
		return
	}
	h.goroutines.Go(func() { socket.closeWithCause(h.serveSocket(socket)) })
}

// serveSocket returns the reason that the socket must close.
func (h *Hub) serveSocket(socket *socket) error {
	actor, err := socket.readAuthentication(h.ctx)
	if err != nil {
		return err
	}
	subscriptionContext, err := h.subscriber.ensureSubscription(h.ctx)
	if err != nil {
		return err
	}
	if err := h.registry.addSocket(actor.Member, socket); err != nil {
		return err
	}
	defer h.registry.removeSocket(actor.Member, socket)

	// A revocation that was published before addSocket did not reach this socket.
	if err := socket.checkSession(subscriptionContext); err != nil {
		return err
	}
	return socket.writeMessages(subscriptionContext)
}

// Close closes every socket and publishes the updates that are still queued.
func (h *Hub) Close() {
	h.closeMutex.Lock()
	h.cancel()
	h.closeMutex.Unlock()
	h.goroutines.Wait()
	h.subscriber.goroutines.Wait()
}
