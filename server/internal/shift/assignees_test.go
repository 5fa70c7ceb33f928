package shift_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func buildAssigneeOptionsPath(input api.ShiftInput) string {
	return fmt.Sprintf("/shifts/assignee-options?unitId=%s&positionId=%s&start=%s&end=%s",
		input.UnitID, input.PositionID, input.Start.Format(time.RFC3339), input.End.Format(time.RFC3339))
}

// listAssigneeOptions returns the options for a shift on 01-11 from 07:00 to 15:00.
func listAssigneeOptions(server *testserver.Server, query string) api.AssigneeOptionList {
	path := buildAssigneeOptionsPath(server.BuildShiftInput(nil, "01-11 07:00", "01-11 15:00"))
	return testserver.Decode[api.AssigneeOptionList](server.Admin.Get("%s&%s", path, query))
}

func TestListAssigneeOptions_PagesEligibleMembersFirst(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	overlapping := server.CreateMember("Amy Zhou")
	withoutUnit := server.CreateMember("Ben Osei", func(input *api.MemberInput) { input.UnitIDs = nil })
	inUnit := server.CreateMember("Theo Marsh")
	server.CreateShift(overlapping, "01-11 14:00", "01-11 22:00")

	firstPage := listAssigneeOptions(server, "limit=2")
	secondPage := listAssigneeOptions(server, "limit=2&cursor="+*firstPage.NextCursor)

	options := append(firstPage.Items, secondPage.Items...)
	actualIDs := lo.Map(options, func(option api.AssigneeOption, _ int) uuid.UUID { return option.ID })
	require.Equal(t, []uuid.UUID{inUnit.ID, withoutUnit.ID, overlapping.ID, server.Admin.ID}, actualIDs)
	assert.Equal(t, api.ConflictCodeShiftOverlap, options[2].Conflict.Code)
	assert.Nil(t, secondPage.NextCursor)
}

func TestListAssigneeOptions_IgnoresEditedShift(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	shift := server.CreateShift(server.CreateMember("Dana Whitlock"), "01-11 08:00", "01-11 16:00")

	options := listAssigneeOptions(server, "search=WHIT&shiftId="+shift.ID.String()).Items

	require.Len(t, options, 1)
	assert.Nil(t, options[0].Conflict)
}
