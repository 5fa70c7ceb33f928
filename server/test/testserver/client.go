package testserver

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"sync"

	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
)

// JSON is a request body written by hand.
type JSON = map[string]any

// Client calls the API as one person. Member is zero for a person who is not enrolled.
type Client struct {
	api.Member

	organization *Organization
	email        string
	mutex        sync.Mutex
	session      api.SessionToken
}

// NewClientWithToken returns a client that sends token as it is, or no token when it is empty.
func (s *Server) NewClientWithToken(token string) *Client {
	return &Client{organization: s.Organization, session: api.SessionToken{Token: token}}
}

// GetToken returns the session token. It signs in again once the test has moved the clock past its expiry.
func (c *Client) GetToken() string {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	server := c.organization.server
	if c.email != "" && !server.Clock.Now().Before(c.session.ExpiresAt) {
		session, err := server.App.Services.Auth.CreateSession(server.t.Context(), c.organization.Code, c.email)
		require.NoError(server.t, err)
		c.session = session
	}
	return c.session.Token
}

// GetActor returns the client's actor, for a test that calls a service directly.
func (c *Client) GetActor() authorization.Actor {
	server := c.organization.server
	actor, err := server.App.Services.Auth.Authenticate(server.t.Context(), c.GetToken())
	require.NoError(server.t, err)
	return actor
}

// Get sends a GET to the path that pathFormat and args make.
func (c *Client) Get(pathFormat string, args ...any) *Response {
	return c.SendJSON(http.MethodGet, fmt.Sprintf(pathFormat, args...), nil)
}

// Delete sends a DELETE to the path that pathFormat and args make.
func (c *Client) Delete(pathFormat string, args ...any) *Response {
	return c.SendJSON(http.MethodDelete, fmt.Sprintf(pathFormat, args...), nil)
}

// PostAction sends a POST without a body to the path that pathFormat and args make.
func (c *Client) PostAction(pathFormat string, args ...any) *Response {
	return c.Post(fmt.Sprintf(pathFormat, args...), nil)
}

// Post sends a POST.
func (c *Client) Post(path string, body any) *Response {
	return c.SendJSON(http.MethodPost, path, body)
}

// Patch sends a PATCH.
func (c *Client) Patch(path string, body any) *Response {
	return c.SendJSON(http.MethodPatch, path, body)
}

// Put sends a PUT.
func (c *Client) Put(path string, body any) *Response { return c.SendJSON(http.MethodPut, path, body) }

// SendJSON sends body as JSON, or no body when it is nil.
func (c *Client) SendJSON(method, path string, body any) *Response {
	if body == nil {
		return c.Send(method, path, "", nil)
	}
	content, err := json.Marshal(body)
	require.NoError(c.organization.server.t, err)
	return c.Send(method, path, "application/json", content)
}

// Send sends any body, and fails the test when the response does not match openapi.yaml.
func (c *Client) Send(method, path, contentType string, body []byte) *Response {
	server := c.organization.server
	request, err := http.NewRequestWithContext(server.t.Context(), method, server.URL+path, bytes.NewReader(body))
	require.NoError(server.t, err)
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if token := c.GetToken(); token != "" {
		request.Header.Set("Authorization", "Bearer "+token)
	}

	httpResponse, err := server.httpClient.Do(request)
	require.NoError(server.t, err)
	content, err := io.ReadAll(httpResponse.Body)
	require.NoError(server.t, err)
	require.NoError(server.t, httpResponse.Body.Close())

	response := &Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: content, t: server.t}
	response.assertMatchesContract(request)
	return response
}

// RunConcurrently starts requests at the same moment and returns their responses in argument order.
func RunConcurrently(requests ...func() *Response) []*Response {
	responses := make([]*Response, len(requests))
	startSignal := make(chan struct{})
	var group sync.WaitGroup
	for index, sendRequest := range requests {
		group.Go(func() {
			<-startSignal
			responses[index] = sendRequest()
		})
	}
	close(startSignal)
	group.Wait()
	return responses
}
