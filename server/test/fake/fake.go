// Package fake holds the clock, mailer and push sender that tests and the dev server hand in.
package fake

import (
	"context"
	"sync"
	"time"

	"turnout/server/internal/mail"
	"turnout/server/internal/push"
)

// Recorder keeps the messages sent to it and never fails.
type Recorder[Message any] struct {
	mutex    sync.Mutex
	messages []Message
}

// Mailer is a recording mail.Mailer.
type Mailer = Recorder[mail.Message]

// PushSender is a recording push.Sender.
type PushSender = Recorder[push.Message]

// Send records message.
func (r *Recorder[Message]) Send(_ context.Context, message Message) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.messages = append(r.messages, message)
	return nil
}

// ListMessages returns the recorded messages, oldest first.
func (r *Recorder[Message]) ListMessages() []Message {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return append([]Message{}, r.messages...)
}

// Clock is a settable clock.Clock. Its zero value follows the system clock.
type Clock struct {
	mutex      sync.Mutex
	offset     time.Duration
	frozenTime time.Time
}

// Now returns the current reading.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if !c.frozenTime.IsZero() {
		return c.frozenTime
	}
	return time.Now().Add(c.offset)
}

// RunFrom sets the clock, which runs on from now.
func (c *Clock) RunFrom(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.offset, c.frozenTime = time.Until(now), time.Time{}
}

// FreezeAt stops the clock at now.
func (c *Clock) FreezeAt(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.frozenTime = now
}
