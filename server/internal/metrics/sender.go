package metrics

import (
	"context"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

// Sender is a mail.Mailer or a push.Sender.
type Sender[Message any] interface {
	Send(ctx context.Context, message Message) error
}

type instrumentedSender[Message any] struct {
	sender       Sender[Message]
	failureCount prometheus.Counter
}

// InstrumentSender returns a Sender that calls sender and counts its errors under the label channel.
func InstrumentSender[Message any](registry *Registry, channel string, sender Sender[Message]) Sender[Message] {
	return instrumentedSender[Message]{
		sender: sender,
		failureCount: promauto.With(registry.registry).NewCounter(prometheus.CounterOpts{
			Name:        "turnout_send_failures_total",
			Help:        "Number of messages that the SMTP server or the push relay did not accept.",
			ConstLabels: prometheus.Labels{"channel": channel},
		}),
	}
}

func (s instrumentedSender[Message]) Send(ctx context.Context, message Message) error {
	err := s.sender.Send(ctx, message)
	if err != nil {
		s.failureCount.Inc()
	}
	return err
}
