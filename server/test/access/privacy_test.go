package access_test

import (
	"fmt"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
)

// Each marker is stored in one kind of private field, so a response that has it discloses that field.
const (
	privateEmail            = "private-address@example.org"
	privatePhone            = "+1 555 0142"
	privateEmployeeNumber   = "private-number"
	privatePushToken        = "private-push-token"
	privateLatitude         = "41.878113"
	privateLongitude        = "-87.629799"
	privateBalance          = "731.625"
	privateAdjustmentReason = "private adjustment reason"
	privateTimeOffNote      = "private time-off note"
	privateDecisionReason   = "private decision reason"
	privateCorrectionReason = "private correction reason"
	privateBidNote          = "private bid note"
	privateSwapReason       = "private swap reason"
	privateAwardReason      = "private award reason"
	privateDraftNotes       = "private draft notes"
	privateMessageSubject   = "private message subject"
	privateMessageBody      = "private message body"
	privateAttachmentText   = "private attachment text"
	privateEventTitle       = "private event title"
)

func TestPrivacy(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	t.Run("responses disclose each private value to exactly its readers", f.testMarkerReaders)
	t.Run("a bid hides the assignee of a shift that became a draft", f.testBidOnUnpublishedShift)
	t.Run("the feed and pushes hold no personal value or PTO type", f.testFeedAndPushes)
}

// listPersonalMarkers returns the values that only the worker and their approvers may read.
func (o *organization) listPersonalMarkers() []string {
	return []string{
		privateEmail, privatePhone, privateEmployeeNumber, privateLatitude, privateLongitude, privateCorrectionReason,
		privateBalance, privateAdjustmentReason, privateTimeOffNote, privateDecisionReason, privateBidNote, privateSwapReason,
		o.punchID.String(), o.correctionID.String(), o.pendingTimeOffID.String(), o.approvedTimeOffID.String(), o.bidID.String(),
	}
}

func (o *organization) getReadersByMarker() map[string][]caller {
	readersByMarker := map[string][]caller{
		privatePushToken:      onlyWorker,
		privateAwardReason:    unitApprovers,
		privateDraftNotes:     onlyAdmin,
		o.draftID.String():    onlyAdmin,
		privateMessageSubject: workerAndAdmin,
		privateMessageBody:    workerAndAdmin,
		privateAttachmentText: workerAndAdmin,
		privateEventTitle:     unitAndAdmin,
		o.feedSecret:          nil,
	}
	for _, marker := range o.listPersonalMarkers() {
		readersByMarker[marker] = workerAndApprovers
	}
	return readersByMarker
}

func (f *fixture) testMarkerReaders(t *testing.T) {
	readersByMarker := f.getReadersByMarker()
	routesByMarkerAndReader := lo.MapValues(readersByMarker, func([]caller, string) map[caller][]string { return map[caller][]string{} })

	f.runForEachRow(t, row.requiresSession, func(_ *testing.T, tableRow row) {
		for _, sender := range tableRow.allowed {
			for _, marker := range f.sendAndRevert(f.clients[sender], tableRow.buildRequest()).findDisclosedValues(lo.Keys(readersByMarker)) {
				routesByMarkerAndReader[marker][sender] = append(routesByMarkerAndReader[marker][sender], tableRow.route)
			}
		}
	})

	for marker, routesByReader := range routesByMarkerAndReader {
		assert.ElementsMatch(t, readersByMarker[marker], lo.Keys(routesByReader), "%q is disclosed by %v", marker, routesByReader)
	}
}

func TestResponses_DiscloseOnlyCandidatesPhoneToSupervisorOfShiftInAnotherUnit(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.Admin.Patch("/members/"+f.workerID.String(), JSON{"unitIds": []any{f.otherUnitID}}).RequireSuccess()
	f.journal.executeSQL("DELETE FROM notifications") // They were sent while the supervisor was the worker's approver.
	f.journal.setBaseline()
	// The supervisor still approves the bids and swaps on the unit's shifts, and a shift's history names the time off that opened it.
	markers := lo.Without(f.listPersonalMarkers(), privateBidNote, f.bidID.String(), privateSwapReason, f.approvedTimeOffID.String())
	var disclosures []string

	f.runForEachRow(t, row.requiresSession, func(_ *testing.T, tableRow row) {
		for _, marker := range f.sendAndRevert(f.clients[supervisor], tableRow.buildRequest()).findDisclosedValues(markers) {
			disclosures = append(disclosures, tableRow.route+" "+marker)
		}
	})

	assert.Equal(t, []string{"GET /shifts/{id}/candidates " + privatePhone}, disclosures)
}

func (f *fixture) testBidOnUnpublishedShift(t *testing.T) {
	defer f.journal.revertChanges()
	f.Admin.Patch("/shifts/"+f.openShiftID.String(), JSON{"status": api.ShiftStatusDraft, "assigneeId": f.counterpart.ID}).RequireSuccess()

	for _, reader := range []caller{worker, supervisor} {
		response := f.clients[reader].Get("/requests/%s?kind=bid", f.bidID)
		response.RequireSuccess()
		assert.Empty(t, findSubstrings(string(response.Body), []string{f.counterpart.ID.String(), f.counterpart.DisplayName, "draft"}))
	}
}

// Calendar providers and push services are outside the organization.
func (f *fixture) testFeedAndPushes(t *testing.T) {
	defer f.journal.revertChanges()
	// An entry's UID is made from the id of its request.
	markers := append(lo.Without(f.listPersonalMarkers(), f.approvedTimeOffID.String()), "Sick", privateDraftNotes, privateMessageBody, privateAwardReason)

	require.NoError(t, f.server.App.Services.Notification.DrainOutbox(t.Context()))
	feed := f.clients[nobody].Get("/calendar/%s/%s/turnout.ics", f.feedID, f.feedSecret)

	for _, text := range []string{string(feed.Body), fmt.Sprint(f.listPushTexts())} {
		assert.Contains(t, text, privateEventTitle)
		assert.Empty(t, findSubstrings(text, markers))
	}
}

func (f *fixture) listPushTexts() []string {
	var texts []string
	for _, message := range f.server.PushSender.ListMessages() {
		texts = append(texts, message.Title, message.Body)
	}
	return texts
}
