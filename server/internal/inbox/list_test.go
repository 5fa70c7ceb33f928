package inbox_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func listIDsOfAllPages(client *testserver.Client, pageSize int) []uuid.UUID {
	var ids []uuid.UUID
	for cursorParameter := ""; ; {
		page := testserver.Decode[api.InboxItemList](client.Get("/requests?tab=mine&limit=%d%s", pageSize, cursorParameter))
		for _, item := range page.Items {
			ids = append(ids, item.ID)
		}
		if page.NextCursor == nil {
			return ids
		}
		cursorParameter = "&cursor=" + *page.NextCursor
	}
}

func TestListRequests_PagesWaitingItemsBeforeNewerDecidedOnes(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	pendingRequests, deniedRequests := f.createRequestSet(f.worker), f.createRequestSet(f.worker)
	f.denyRequestSet(deniedRequests)
	expectedIDs := slices.Concat(pendingRequests.listIDsNewestFirst(), deniedRequests.listIDsNewestFirst())

	for _, pageSize := range []int{1, 3, 4, 8} {
		assert.Equal(t, expectedIDs, listIDsOfAllPages(f.worker, pageSize), "pageSize=%d", pageSize)
	}
}

func TestListRequests_UsesConstantQueryCount(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	addRequests := func(member *testserver.Client) {
		f.denyRequestSet(f.createRequestSet(member))
		f.createRequestSet(member)
		f.createRequestSet(f.supervisor)
		f.createOfferToAnyone(member)
	}
	readInbox := func() {
		getCounts(f.supervisor)
		for _, tab := range []api.InboxTab{api.InboxTabMine, api.InboxTabToMe, api.InboxTabToApprove} {
			listItems(f.supervisor, tab)
		}
	}
	addRequests(f.worker)
	expectedQueryCount := f.CountQueries(readInbox)

	addRequests(f.CreateMember("Nia Coleman"))

	assert.Equal(t, expectedQueryCount, f.CountQueries(readInbox))
}
