package push

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"time"

	"github.com/samber/lo"

	"turnout/server/internal/api"
)

const (
	relayTimeout          = 5 * time.Second
	maxIdleConnections    = 64
	maxRelayResponseBytes = 1 << 20

	relayPlatformIOS     = 1
	relayPlatformAndroid = 2
)

// RelaySender posts messages to a Gorush server that the agency runs.
type RelaySender struct {
	relayURL string
	iosTopic string
	client   *http.Client
}

type relayRequest struct {
	Notifications []relayNotification `json:"notifications"`
}

type relayNotification struct {
	Tokens   []string          `json:"tokens"`
	Platform int               `json:"platform"`
	Title    string            `json:"title"`
	Message  string            `json:"message"`
	Topic    string            `json:"topic,omitempty"`
	Sound    string            `json:"sound,omitempty"`
	Data     map[string]string `json:"data"`
}

type relayResponse struct {
	// Logs has an entry for each refused token when the relay runs in sync mode. An entry holds the token.
	Logs []json.RawMessage `json:"logs"`
}

// NewRelaySender returns a sender for the push endpoint at relayURL. iosTopic is the app's bundle id.
func NewRelaySender(relayURL, iosTopic string) (*RelaySender, error) {
	address, err := url.Parse(relayURL)
	if err != nil || (address.Scheme != "http" && address.Scheme != "https") || address.Host == "" {
		return nil, errors.New("PUSH_RELAY_URL is not an http:// or https:// URL")
	}
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxIdleConnsPerHost = maxIdleConnections
	return &RelaySender{relayURL: relayURL, iosTopic: iosTopic, client: &http.Client{Transport: transport, Timeout: relayTimeout}}, nil
}

// Send implements Sender. It makes no request for a message without devices.
func (s *RelaySender) Send(ctx context.Context, message Message) error {
	if len(message.Devices) == 0 {
		return nil
	}
	notifications := lo.Map(message.Devices, func(device Device, _ int) relayNotification { return s.buildNotification(message, device) })
	body, err := json.Marshal(relayRequest{Notifications: notifications})
	if err != nil {
		return fmt.Errorf("encode push relay request: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, s.relayURL, bytes.NewReader(body))
	if err != nil {
		return fmt.Errorf("build request to PUSH_RELAY_URL: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")

	response, err := s.client.Do(request)
	if err != nil {
		return fmt.Errorf("post to PUSH_RELAY_URL: %w", err)
	}
	defer response.Body.Close()
	return checkResponse(response)
}

func (s *RelaySender) buildNotification(message Message, device Device) relayNotification {
	notification := relayNotification{
		Tokens:   []string{device.Token},
		Platform: relayPlatformAndroid,
		Title:    message.Title,
		Message:  message.Body,
		Data:     map[string]string{"category": string(message.Category)},
	}
	// On Android a topic would be a broadcast address, and the notification channel sets the sound.
	if device.Platform == api.PushPlatformIos {
		notification.Platform, notification.Topic, notification.Sound = relayPlatformIOS, s.iosTopic, "default"
	}
	return notification
}

func checkResponse(response *http.Response) error {
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("push relay answered status=%d", response.StatusCode)
	}
	var result relayResponse
	if err := json.NewDecoder(io.LimitReader(response.Body, maxRelayResponseBytes)).Decode(&result); err != nil {
		return fmt.Errorf("decode push relay response: %w", err)
	}
	if len(result.Logs) > 0 {
		return fmt.Errorf("push relay refused %d tokens", len(result.Logs))
	}
	return nil
}
