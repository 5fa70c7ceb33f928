package shift_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func selectDrafts(drafts ...api.Shift) api.DraftSelection {
	return api.DraftSelection{ShiftIDs: listIDs(drafts...)}
}

func createDraft(server *testserver.Server, assignee *testserver.Client, date string) api.Shift {
	return server.CreateShift(assignee, date+" 07:00", date+" 15:00", testserver.WithStatus(api.ShiftStatusDraft))
}

func TestPublishDrafts_PublishesAssignedAndOpensUnassigned(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	assigned, unassigned := createDraft(server, server.CreateMember("Dana Whitlock"), "01-11"), createDraft(server, nil, "01-11")

	server.Admin.Post("/shifts/drafts/publish", selectDrafts(assigned, unassigned)).RequireSuccess()

	assert.Equal(t, api.ShiftStatusPublished, server.GetShift(assigned.ID).Status)
	assert.Equal(t, api.ShiftStatusOpen, server.GetShift(unassigned.ID).Status)
}

func TestPublishDrafts_PublishesNothingWhenTwoOverlap(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	selection := selectDrafts(createDraft(server, dana, "01-11"), createDraft(server, dana, "01-12"), createDraft(server, dana, "01-12"))

	server.Admin.Post("/shifts/drafts/publish", selection).RequireError(http.StatusConflict, "shift_overlap")

	assert.Empty(t, listShifts(dana, yearShiftsPath))
}

func TestListDrafts_NamesTheConflictThatBlocksPublishing(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	createDraft(server, dana, "01-11")
	published := server.CreateShift(dana, "01-11 09:00", "01-11 17:00")

	draft := listShifts(server.Admin, draftsPath)[0]

	assert.NotContains(t, draft.AllowedActions, api.ShiftActionPublish)
	assert.Equal(t, &published.ID, draft.BlockedReason.Conflict.ShiftID)
}

func TestDiscardDrafts_LeavesShiftThatWasPublishedMeanwhile(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	draft, published := createDraft(server, dana, "01-11"), server.CreateShift(dana, "01-12 07:00", "01-12 15:00")

	server.Admin.Post("/shifts/drafts/discard", selectDrafts(draft, published)).RequireSuccess()

	assert.Empty(t, listShifts(server.Admin, draftsPath))
	assert.Equal(t, listIDs(published), listIDs(listShifts(dana, yearShiftsPath)...))
}
