//go:build faults

package faults_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// smallPoolSize is low enough that sends which held a database connection would exhaust the pool.
const smallPoolSize = 2

func startSmallDeployment(t *testing.T) (*deployment, *workerPair) {
	d := startDeployment(t, workingTreeBinaryPath, map[string]string{"DATABASE_MAX_CONNECTIONS": fmt.Sprint(smallPoolSize)})
	pair := createPair(newWriter(d))
	d.waitForEmptyOutbox()
	return d, pair
}

func buildCodeRequests(requestCount int) []request {
	return lo.Times(requestCount, func(index int) request {
		return anonymous.buildPost("/auth/code", buildCodeInput(fmt.Sprintf("visitor%d@example.org", index)))
	})
}

// requireWritesWithoutRetry sends a round and queues an invitation.
func requireWritesWithoutRetry(d *deployment, pair *workerPair) {
	require.NoError(d.t, pair.sendRound())
	require.Zero(d.t, pair.networkErrorCount.Load()+pair.unavailableCount.Load(), "retry count")
	d.servers[0].requireSuccess(request{token: d.admin.token, method: http.MethodPost, path: fmt.Sprintf("/members/%s/invite", pair.workers[0].id)})
}

func TestUnresponsiveSMTPServer_BlocksOnlySignInCodes(t *testing.T) {
	t.Parallel()
	const codeRequestCount = smallPoolSize + 1
	d, pair := startSmallDeployment(t)
	service := d.smtp.makeUnresponsive()
	assertUnavailable := d.servers[0].sendConcurrently(buildCodeRequests(codeRequestCount))
	waitUntil(t, "every code request is blocked", func() bool { return service.acceptedCount.Load() >= codeRequestCount })

	requireWritesWithoutRetry(d, pair)
	d.requirePushDelivery(pair.workers[0])

	assert.Zero(t, service.timeoutCount.Load(), "SMTP connections that timed out before the other work finished")
	assertUnavailable("mail_unavailable")
}

func TestStoppedSMTPServer_FailsOnlySignInCodes(t *testing.T) {
	t.Parallel()
	d, pair := startSmallDeployment(t)

	d.smtp.stop()

	assertUnavailable := d.servers[0].sendConcurrently(buildCodeRequests(1))
	assertUnavailable("mail_unavailable")
	requireWritesWithoutRetry(d, pair)

	d.smtp.restart()
	d.signIn(buildCodeInput("admin@example.org"))
}

func TestUnresponsivePushRelay_BlocksOnlyPushes(t *testing.T) {
	t.Parallel()
	d, pair := startSmallDeployment(t)
	service := d.relay.makeUnresponsive()
	d.servers[0].requireSuccess(d.admin.buildPost("/messages", buildMessageInput(pair.workers[0])))
	waitUntil(t, "a push is blocked", func() bool { return service.acceptedCount.Load() > 0 })

	requireWritesWithoutRetry(d, pair)
	d.servers[0].requireSuccess(buildCodeRequests(1)[0])

	assert.Zero(t, service.timeoutCount.Load(), "pushes that timed out before the other work finished")
	waitUntil(t, "the blocked push times out", func() bool { return service.timeoutCount.Load() > 0 })
}

func TestStoppedPushRelay_FailsOnlyPushes(t *testing.T) {
	t.Parallel()
	d, pair := startSmallDeployment(t)

	d.relay.stop()

	requireWritesWithoutRetry(d, pair)
	d.waitForEmptyOutbox()

	d.relay.restart()
	d.requirePushDelivery(pair.workers[0])
}
