package liveupdate

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"slices"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/authorization"
)

const (
	maxMessageBytes       = 2048
	authenticationTimeout = 5 * time.Second
	writeTimeout          = 5 * time.Second
	heartbeatInterval     = 25 * time.Second
	pongTimeout           = 60 * time.Second
	// sessionCheckInterval limits how long a socket outlives a session that ended without a live update.
	sessionCheckInterval = 15 * time.Minute

	closeCodeUnauthenticated = 4401
	closeCodeTooManySockets  = 4429
)

// socket is one app's connection. Only the goroutine in writeMessages writes messages to it.
type socket struct {
	connection   *websocket.Conn
	authenticate Authenticator
	token        string

	// queuedTopics holds each topic at most once, which bounds it however slowly the client reads.
	queuedTopics []api.LiveTopic
	queueMutex   sync.Mutex
	queueSignal  chan struct{}
}

func newSocket(connection *websocket.Conn, authenticate Authenticator) *socket {
	connection.SetReadLimit(maxMessageBytes)
	return &socket{connection: connection, authenticate: authenticate, queueSignal: make(chan struct{}, 1)}
}

// readAuthentication takes the token from the first message, which keeps it out of URLs and proxy logs.
func (s *socket) readAuthentication(ctx context.Context) (authorization.Actor, error) {
	if err := s.setReadTimeout(authenticationTimeout); err != nil {
		return authorization.Actor{}, err
	}
	_, content, err := s.connection.ReadMessage()
	if err != nil {
		return authorization.Actor{}, err
	}
	var message api.LiveAuthentication
	if json.Unmarshal(content, &message) != nil {
		return authorization.Actor{}, apperror.Unauthenticated("first message is not a LiveAuthentication")
	}
	s.token = message.Token
	return s.authenticate(ctx, s.token)
}

func (s *socket) checkSession(ctx context.Context) error {
	_, err := s.authenticate(ctx, s.token)
	return err
}

func (s *socket) enqueueTopic(topic api.LiveTopic) {
	s.queueMutex.Lock()
	defer s.queueMutex.Unlock()
	if !slices.Contains(s.queuedTopics, topic) {
		s.queuedTopics = append(s.queuedTopics, topic)
	}
	select {
	case s.queueSignal <- struct{}{}:
	default:
	}
}

func (s *socket) dequeueTopics() []api.LiveTopic {
	s.queueMutex.Lock()
	defer s.queueMutex.Unlock()
	topics := s.queuedTopics
	s.queuedTopics = nil
	return topics
}

// writeMessages runs until ctx ends, the connection fails or the session is revoked, and returns that cause.
func (s *socket) writeMessages(ctx context.Context) error {
	readErrors := make(chan error, 1)
	go func() { readErrors <- s.readControlFrames() }()
	heartbeats, sessionChecks := time.Tick(heartbeatInterval), time.Tick(sessionCheckInterval)

	err := s.writeMessage(api.LiveMessage{Type: api.LiveMessageTypeReady})
	for err == nil {
		select {
		case <-s.queueSignal:
			err = s.writeQueuedTopics(ctx)
		case <-heartbeats:
			err = s.writeHeartbeat()
		case <-sessionChecks:
			err = s.checkSession(ctx)
		case err = <-readErrors:
		case <-ctx.Done():
			err = ctx.Err()
		}
	}
	return err
}

func (s *socket) writeQueuedTopics(ctx context.Context) error {
	topics := s.dequeueTopics()
	if slices.Contains(topics, api.LiveTopicSession) {
		if err := s.checkSession(ctx); err != nil {
			return err
		}
	}
	for _, topic := range topics {
		if err := s.writeMessage(api.LiveMessage{Type: api.LiveMessageTypeUpdate, Topic: &topic}); err != nil {
			return err
		}
	}
	return nil
}

// writeHeartbeat lets both ends detect a dead connection. The app needs the message because JavaScript cannot see pings.
func (s *socket) writeHeartbeat() error {
	if err := s.connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return s.writeMessage(api.LiveMessage{Type: api.LiveMessageTypeHeartbeat})
}

func (s *socket) writeMessage(message api.LiveMessage) error {
	if err := s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return s.connection.WriteJSON(message)
}

// readControlFrames handles pongs and the close frame until the connection ends. It discards messages.
func (s *socket) readControlFrames() error {
	s.connection.SetPongHandler(func(string) error { return s.setReadTimeout(pongTimeout) })
	err := s.setReadTimeout(pongTimeout)
	for err == nil {
		_, _, err = s.connection.ReadMessage()
	}
	return err
}

func (s *socket) setReadTimeout(timeout time.Duration) error {
	return s.connection.SetReadDeadline(time.Now().Add(timeout))
}

func (s *socket) closeWithCause(cause error) {
	// Both calls fail only when the peer is already gone.
	_ = s.connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(getCloseCode(cause), ""), time.Now().Add(writeTimeout))
	_ = s.connection.Close()
}

func getCloseCode(cause error) int {
	if refusal, ok := errors.AsType[*apperror.Error](cause); ok && refusal.Status < http.StatusInternalServerError {
		return closeCodeUnauthenticated
	}
	if errors.Is(cause, errTooManySockets) {
		return closeCodeTooManySockets
	}
	return websocket.CloseTryAgainLater
}
