//go:build faults

package faults_test

import (
	"crypto/rand"
	"net/http"
	"regexp"
	"sync"
	"syscall"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server"
	"turnout/server/internal/api"
	"turnout/server/internal/database"
)

// buildAuthenticatedRequests returns a request to each operation of openapi.yaml that needs a session.
func buildAuthenticatedRequests(sender account) []request {
	pathParameter := regexp.MustCompile(`\{\w+\}`)
	var requests []request
	for path, pathItem := range lo.Must(openapi3.NewLoader().LoadFromData(server.OpenAPIDocument)).Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if operation.Security == nil {
				requests = append(requests, request{token: sender.token, method: method, path: pathParameter.ReplaceAllString(path, uuid.NewString())})
			}
		}
	}
	return requests
}

func buildPublicRequests() []request {
	return []request{
		anonymous.buildGet("/readyz"),
		anonymous.buildGet("/auth/organization?organizationCode=" + organizationCode),
		anonymous.buildGet("/calendar/" + uuid.NewString() + "/" + rand.Text() + "/turnout.ics"),
		anonymous.buildPost("/auth/code", buildCodeInput("admin@example.org")),
		anonymous.buildPost("/auth/verify", api.SignInVerification{ChallengeID: uuid.New(), Code: "12345678"}),
		anonymous.buildPost("/auth/token", api.TokenExchange{Token: "token", CodeVerifier: codeVerifier}),
	}
}

// sendConcurrently starts requests. The function that it returns asserts that each gets a 503 with expectedCode.
func (s *apiServer) sendConcurrently(requests []request) (assertUnavailable func(expectedCode string)) {
	responses, sendErrors := make([]response, len(requests)), make([]error, len(requests))
	var group sync.WaitGroup
	for index, r := range requests {
		group.Go(func() { responses[index], sendErrors[index] = sendRequest(s.url, r) })
	}
	return func(expectedCode string) {
		group.Wait()
		for index, r := range requests {
			if assert.NoError(s.t, sendErrors[index]) && assert.Equal(s.t, http.StatusServiceUnavailable, responses[index].status, "%s %s", r.method, r.path) {
				assert.Equal(s.t, expectedCode, decodeBody[api.Error](responses[index]).Code, "%s %s", r.method, r.path)
			}
		}
	}
}

// requireValidSession waits for the database, and requires that the admin's token works on both servers.
func (d *deployment) requireValidSession() {
	for _, target := range d.servers {
		waitUntil(d.t, "the server is ready", target.isReady)
		target.requireSuccess(d.admin.buildGet("/me"))
	}
}

func TestStoppedDatabase_Gives503AndSignsNobodyOut(t *testing.T) {
	t.Parallel()
	d := startDeployment(t, workingTreeBinaryPath, nil)

	d.postgres.stop(postgresImmediateShutdown)

	assertUnavailable := d.servers[0].sendConcurrently(append(buildPublicRequests(), buildAuthenticatedRequests(d.admin)...))
	assertUnavailable("unavailable")
	_, err := d.servers[0].openSocket(d.admin)
	assert.True(t, websocket.IsCloseError(err, websocket.CloseTryAgainLater), "socket error: %v", err)
	d.servers[0].requireSuccess(anonymous.buildGet("/healthz"))
	assert.Contains(t, d.servers[0].scrapeMetrics(), `turnout_http_requests_total{method="GET",route="/me",status="503"} 1`)

	d.postgres.start()
	d.requireValidSession()
}

func TestUnresponsiveDatabase_Gives503BeforeTheAppTimesOut(t *testing.T) {
	t.Parallel()
	d := startDeployment(t, workingTreeBinaryPath, nil)
	var backendIDs []int
	require.NoError(t, openStore(t, d.settings).DB.Table("pg_stat_activity").Where("usename = current_user").Pluck("pid", &backendIDs).Error)

	resumePostgres := suspendProcesses(t, append(backendIDs, d.postgres.command.Process.Pid)...)

	assertUnavailable := d.servers[0].sendConcurrently(append(buildPublicRequests(), buildAuthenticatedRequests(d.admin)...))
	assertUnavailable("unavailable")

	resumePostgres()
	d.requireValidSession()
}

func (d *deployment) buildEnrollment() request {
	return d.admin.buildPost("/members", api.MemberInput{DisplayName: "Dana Whitlock", Email: "dana@example.org"})
}

// startBlockedWrite takes the organization lock, and returns once a write on target waits for it.
func (d *deployment) startBlockedWrite(target *apiServer) (releaseLock func(), result <-chan lo.Tuple2[response, error]) {
	db := openStore(d.t, d.settings).DB
	lockHolder := db.Begin()
	require.NoError(d.t, lockHolder.Exec("SELECT FROM organizations FOR NO KEY UPDATE").Error)
	result = lo.Async2(func() (response, error) { return sendRequest(target.url, d.buildEnrollment()) })
	waitUntil(d.t, "the write waits for the lock", func() bool { return lo.Must(database.Count(db.Table("pg_locks").Where("NOT granted"))) > 0 })
	return func() { require.NoError(d.t, lockHolder.Rollback().Error) }, result
}

func TestUnresponsiveServer_LosesTheOrganizationLock(t *testing.T) {
	t.Parallel()
	d := startDeployment(t, workingTreeBinaryPath, nil)
	releaseLock, _ := d.startBlockedWrite(d.servers[0])

	d.servers[0].suspend()
	releaseLock() // PostgreSQL now grants it to the suspended server.

	require.Equal(t, "busy", decodeBody[api.Error](d.servers[1].requireResponse(d.buildEnrollment())).Code)
	waitUntil(t, "the second server can write", func() bool { return d.servers[1].requireResponse(d.buildEnrollment()).isSuccess() })
}

func TestStoppedRedis_ClosesSocketsSoThatAppsRefetch(t *testing.T) {
	t.Parallel()
	d := startDeployment(t, workingTreeBinaryPath, nil)
	socket, err := d.servers[0].openSocket(d.admin)
	require.NoError(t, err)
	require.Contains(t, d.servers[0].scrapeMetrics(), "turnout_open_sockets 1")

	d.redis.stop(syscall.SIGKILL)

	err = readUntilMessage(socket, api.LiveMessageTypeReady, "")
	assert.True(t, websocket.IsCloseError(err, websocket.CloseTryAgainLater), "socket error: %v", err)
	assert.Contains(t, d.servers[0].scrapeMetrics(), "turnout_open_sockets 0")
}
