//go:build faults

package faults_test

import (
	"context"
	"flag"
	"net/http"
	"sync/atomic"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/test/invariant"
)

const (
	pairCount = 12

	postgresFastShutdown = syscall.SIGINT
	// postgresImmediateShutdown skips the checkpoint, so the next start recovers from the write-ahead log.
	postgresImmediateShutdown = syscall.SIGQUIT
)

var minWriteCount = flag.Int64("write-count", 10_000, "minimum number of acknowledged writes")

// workload is pairCount pairs that write concurrently.
type workload struct {
	*deployment
	writer         *writer
	pairs          []*workerPair
	writesPerFault int64
	// ctx ends at the first write that fails.
	ctx context.Context
}

var faults = []struct {
	name   string
	inject func(*workload)
}{
	{"kill the first server", func(w *workload) { w.restartAfterWrites(w.servers[0].process) }},
	{"restart PostgreSQL", func(w *workload) { w.restartPostgres(postgresFastShutdown) }},
	{"kill Redis", func(w *workload) { w.restartAfterWrites(w.redis.process) }},
	{"kill the second server", func(w *workload) { w.restartAfterWrites(w.servers[1].process) }},
	{"kill a server, Redis and PostgreSQL together", func(w *workload) {
		w.servers[0].stop(syscall.SIGKILL)
		w.redis.stop(syscall.SIGKILL)
		w.restartPostgres(postgresImmediateShutdown)
		w.servers[0].start()
		w.redis.start()
	}},
	// No server is restarted from here on, so both must recover by themselves.
	{"crash PostgreSQL", func(w *workload) { w.restartPostgres(postgresImmediateShutdown) }},
	{"kill Redis again", func(w *workload) { w.restartAfterWrites(w.redis.process) }},
	{"flush Redis", func(w *workload) { require.NoError(w.t, w.redis.executeCommand("FLUSHALL")) }},
}

func TestWritesDuringFaults(t *testing.T) {
	w := runWorkload(startDeployment(t, workingTreeBinaryPath, nil))
	store := openStore(t, w.settings)
	var organization model.Organization
	require.NoError(t, store.DB.Take(&organization).Error)
	state := invariant.LoadState(t, store.Read(suiteContext, database.Scope{Organization: organization}))

	t.Run("each write is stored once", func(t *testing.T) {
		storedWrites := lo.Must(database.FindAll[write](store.DB.Raw(`
			SELECT client_id AS record_id, ?::text AS action FROM punches
			UNION ALL SELECT record_id, action FROM audit_entries WHERE record_type IN ('swap', 'time_off')`, punchAction)))
		lostWrites, unexpectedWrites := lo.Difference(w.writer.expectedWrites, storedWrites)

		assert.Empty(t, lostWrites, "lost writes")
		assert.Empty(t, unexpectedWrites, "unexpected writes")
		assert.Empty(t, lo.FindDuplicates(storedWrites), "duplicate writes")
	})
	t.Run("each request has its last acknowledged status", func(t *testing.T) {
		type requestRow struct {
			ID     uuid.UUID
			Status string
		}
		rows := lo.Must(database.FindAll[requestRow](store.DB.Raw("SELECT id, status FROM swap_requests UNION ALL SELECT id, status FROM time_off_requests")))

		assert.Equal(t, w.writer.expectedStatuses, lo.SliceToMap(rows, func(row requestRow) (uuid.UUID, string) { return row.ID, row.Status }))
	})
	t.Run("each shift has the assignee of its last swap", func(t *testing.T) {
		for _, pair := range w.pairs {
			for index, shift := range pair.shifts {
				assert.Equal(t, &pair.workers[index].id, state.GetShift(shift.ID).AssigneeID)
			}
		}
	})
	t.Run("schedule and balance invariants hold", func(t *testing.T) { state.RequireInvariants(t, initialBalance) })
	w.requireRecovery()
}

// runWorkload injects each of faults once, at even intervals of minWriteCount.
func runWorkload(d *deployment) *workload {
	w := &workload{deployment: d, writer: newWriter(d), writesPerFault: *minWriteCount / int64(len(faults)+1)}
	w.pairs = lo.Times(pairCount, func(int) *workerPair { return createPair(w.writer) })

	runContext, stopPairs := context.WithCancel(suiteContext)
	defer stopPairs()
	var group *errgroup.Group
	group, w.ctx = errgroup.WithContext(runContext)
	for _, pair := range w.pairs {
		group.Go(func() (err error) {
			for err == nil && w.ctx.Err() == nil {
				err = pair.sendRound()
			}
			return err
		})
	}
	for index, fault := range faults {
		w.waitForWriteCount(int64(index+1) * w.writesPerFault)
		d.t.Logf("after %d writes: %s", w.writer.acknowledgedCount.Load(), fault.name)
		fault.inject(w)
	}
	w.waitForWriteCount(*minWriteCount)
	stopPairs()
	require.NoError(d.t, group.Wait())

	d.t.Logf("acknowledged=%d confirmedByRead=%d networkErrors=%d unavailable=%d lostResponses=%d writes=%v",
		w.writer.acknowledgedCount.Load(), w.writer.confirmedCount.Load(), w.writer.networkErrorCount.Load(), w.writer.unavailableCount.Load(),
		w.writer.lostResponseCount.Load(), lo.CountValuesBy(w.writer.expectedWrites, func(change write) string { return change.Action }))
	return w
}

func (w *workload) waitForWriteCount(expectedCount int64) {
	w.waitForCount("writes are acknowledged", &w.writer.acknowledgedCount, expectedCount)
}

func (w *workload) waitForCount(description string, counter *atomic.Int64, expectedCount int64) {
	waitUntil(w.t, description, func() bool {
		require.NoError(w.t, context.Cause(w.ctx))
		return counter.Load() >= expectedCount
	})
}

// restartAfterWrites kills target, and starts it again only after writes have succeeded without it.
func (w *workload) restartAfterWrites(target *process) {
	target.stop(syscall.SIGKILL)
	w.waitForWriteCount(w.writer.acknowledgedCount.Load() + w.writesPerFault/2)
	target.start()
}

// restartPostgres keeps PostgreSQL down until the pairs have been refused several times each.
func (w *workload) restartPostgres(shutdownSignal syscall.Signal) {
	w.postgres.stop(shutdownSignal)
	w.waitForCount("writes get 503", &w.writer.unavailableCount, w.writer.unavailableCount.Load()+4*pairCount)
	w.postgres.start()
}

// requireRecovery requires that each server delivers the other's live updates, and that pushes are sent.
func (w *workload) requireRecovery() {
	for index, worker := range w.pairs[0].workers {
		socket, err := w.servers[index].openSocket(worker)
		require.NoError(w.t, err)
		w.servers[1-index].requireSuccess(worker.buildRequest(http.MethodPut, "/prefs", map[string]int{"reminderOffsetMin": 15}))
		require.NoError(w.t, readUntilMessage(socket, api.LiveMessageTypeUpdate, api.LiveTopicPreferences))
	}
	w.waitForEmptyOutbox()
	w.requirePushDelivery(w.pairs[0].workers[0])
}
