//go:build faults

package faults_test

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
)

// requestTimeout is the app's.
const requestTimeout = 15 * time.Second

var httpClient = &http.Client{Timeout: requestTimeout, Transport: &http.Transport{MaxIdleConnsPerHost: pairCount}}

// apiServer is one `turnout serve` process.
type apiServer struct {
	*process
	url        string
	metricsURL string
}

type request struct {
	token, method, path, contentType string
	body                             []byte
}

type response struct {
	status int
	body   []byte
}

func (r response) isSuccess() bool { return r.status/100 == 2 }

// startServer runs binaryPath in an empty directory, with settings as its whole environment.
func startServer(t *testing.T, binaryPath string, settings map[string]string) *apiServer {
	address, metricsAddress := formatAddress(allocatePort(t)), formatAddress(allocatePort(t))
	server := &apiServer{url: "http://" + address, metricsURL: "http://" + metricsAddress}
	server.process = startProcess(t, program{
		path:             binaryPath,
		arguments:        []string{"serve"},
		environment:      lo.Assign(settings, map[string]string{"LISTEN_ADDRESS": address, "METRICS_ADDRESS": metricsAddress, "PUBLIC_URL": server.url}),
		workingDirectory: t.TempDir(),
		cleanupSignal:    syscall.SIGKILL,
		isReady: func() bool {
			result, err := sendRequest(server.url, anonymous.buildGet("/readyz"))
			return err == nil && result.isSuccess()
		},
	})
	return server
}

func sendRequest(baseURL string, r request) (response, error) {
	httpRequest := lo.Must(http.NewRequestWithContext(suiteContext, r.method, baseURL+r.path, bytes.NewReader(r.body)))
	httpRequest.Header.Set("Authorization", "Bearer "+r.token)
	httpRequest.Header.Set("Content-Type", r.contentType)
	httpResponse, err := httpClient.Do(httpRequest)
	if err != nil {
		return response{}, err
	}
	defer httpResponse.Body.Close()
	body, err := io.ReadAll(httpResponse.Body)
	return response{status: httpResponse.StatusCode, body: body}, err
}

func (s *apiServer) requireResponse(r request) response {
	s.t.Helper()
	result, err := sendRequest(s.url, r)
	require.NoError(s.t, err)
	return result
}

func (s *apiServer) requireSuccess(r request) response {
	s.t.Helper()
	result := s.requireResponse(r)
	require.True(s.t, result.isSuccess(), "%s %s: status=%d body=%s", r.method, r.path, result.status, result.body)
	return result
}

func decodeBody[Body any](r response) Body {
	var body Body
	lo.Must0(json.Unmarshal(r.body, &body))
	return body
}

func (s *apiServer) scrapeMetrics() []string {
	result, err := sendRequest(s.metricsURL, anonymous.buildGet("/metrics"))
	require.NoError(s.t, err)
	return strings.Split(string(result.body), "\n")
}

// openSocket returns a ready socket, or the error with which the server closed it.
func (s *apiServer) openSocket(owner account) (*websocket.Conn, error) {
	socket, _, err := (&websocket.Dialer{}).DialContext(suiteContext, strings.Replace(s.url, "http", "ws", 1)+"/live", nil)
	require.NoError(s.t, err)
	s.t.Cleanup(func() { socket.Close() })
	require.NoError(s.t, socket.WriteJSON(api.LiveAuthentication{Token: owner.token}))
	return socket, readUntilMessage(socket, api.LiveMessageTypeReady, "")
}

func readUntilMessage(socket *websocket.Conn, expectedType api.LiveMessageType, expectedTopic api.LiveTopic) error {
	err := socket.SetReadDeadline(time.Now().Add(requestTimeout))
	for err == nil {
		var message api.LiveMessage
		if err = socket.ReadJSON(&message); message.Type == expectedType && lo.FromPtr(message.Topic) == expectedTopic {
			break
		}
	}
	return err
}
