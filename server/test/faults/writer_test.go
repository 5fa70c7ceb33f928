//go:build faults

package faults_test

import (
	"cmp"
	"context"
	"fmt"
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
)

// write identifies one change: a punch by its clientId, and any other by its record's id and audit action.
type write struct {
	RecordID uuid.UUID
	Action   string
}

const (
	punchAction = "punch"
	// lostResponseInterval is the number of attempts for each response that is discarded after its commit.
	// The faults themselves rarely occur between a commit and its response.
	lostResponseInterval = 37
)

// transition is a request that creates a swap or a time-off request, or changes its status.
type transition struct {
	request        request
	auditAction    string
	expectedStatus string
}

// writer sends writes to the servers in turn, repeats each until it is answered, and records what must then be stored.
type writer struct {
	deployment *deployment

	attemptCount      atomic.Int64
	acknowledgedCount atomic.Int64
	// confirmedCount is the number of decisions whose response was lost after their commit.
	confirmedCount    atomic.Int64
	networkErrorCount atomic.Int64
	unavailableCount  atomic.Int64
	lostResponseCount atomic.Int64

	mutex            sync.Mutex
	expectedWrites   []write
	expectedStatuses map[uuid.UUID]string
}

func newWriter(d *deployment) *writer {
	return &writer{deployment: d, expectedStatuses: map[uuid.UUID]string{}}
}

// sendWithRetries repeats r after a network error, a 503 or a lost response, and returns any other response.
func (w *writer) sendWithRetries(r request) (result response, retryCount int, err error) {
	ctx, cancel := context.WithTimeout(w.deployment.t.Context(), waitTimeout)
	defer cancel()
	for ; ctx.Err() == nil && suiteContext.Err() == nil; retryCount++ {
		servers, attemptNumber := w.deployment.servers, int(w.attemptCount.Add(1))
		result, err = sendRequest(servers[attemptNumber%len(servers)].url, r)
		switch {
		case err != nil:
			w.networkErrorCount.Add(1)
		case result.status == http.StatusServiceUnavailable:
			w.unavailableCount.Add(1)
		case attemptNumber%lostResponseInterval == 0 && result.isSuccess():
			w.lostResponseCount.Add(1)
		default:
			return result, retryCount, nil
		}
		time.Sleep(pollInterval)
	}
	return result, retryCount, fmt.Errorf("%s %s after %d retries: %w", r.method, r.path, retryCount, cmp.Or(suiteContext.Err(), ctx.Err()))
}

func (w *writer) sendPunch(r request, clientID uuid.UUID) error {
	result, _, err := w.sendWithRetries(r)
	if err != nil {
		return err
	}
	return w.recordAcknowledgement(write{clientID, punchAction}, result)
}

// sendTransitions applies transitions in order to the record at collectionPath/id.
func (w *writer) sendTransitions(collectionPath string, id uuid.UUID, transitions ...transition) error {
	for _, next := range transitions {
		if err := w.sendTransition(fmt.Sprintf("%s/%s", collectionPath, id), write{id, next.auditAction}, next); err != nil {
			return err
		}
		w.mutex.Lock()
		w.expectedStatuses[id] = next.expectedStatus
		w.mutex.Unlock()
	}
	return nil
}

func (w *writer) sendTransition(recordPath string, change write, next transition) error {
	result, retryCount, err := w.sendWithRetries(next.request)
	if err != nil {
		return err
	}
	isRepeatedDecision := retryCount > 0 && strings.HasPrefix(next.request.path, recordPath)
	if !isRepeatedDecision || result.status != http.StatusConflict {
		return w.recordAcknowledgement(change, result)
	}

	// A repeated create succeeds, but a repeated decision is refused, and the app then reads the record.
	record, _, err := w.sendWithRetries(w.deployment.admin.buildGet(recordPath))
	if err != nil {
		return err
	}
	if decodeBody[struct{ Status string }](record).Status != next.expectedStatus {
		return fmt.Errorf("%v was refused with %s, and its record is %s", change, result.body, record.body)
	}
	w.confirmedCount.Add(1)
	w.expectWrite(change)
	return nil
}

func (w *writer) recordAcknowledgement(change write, result response) error {
	if !result.isSuccess() {
		return fmt.Errorf("%v: status=%d body=%s", change, result.status, result.body)
	}
	w.acknowledgedCount.Add(1)
	w.expectWrite(change)
	return nil
}

func (w *writer) expectWrite(change write) {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	w.expectedWrites = append(w.expectedWrites, change)
}
