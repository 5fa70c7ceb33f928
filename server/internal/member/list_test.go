package member_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

// listNames follows every page, two members at a time.
func listNames(client *testserver.Client, query string) []string {
	var names []string
	for cursorParameter := ""; ; {
		page := testserver.Decode[api.MemberList](client.Get("/members?limit=2&%s%s", query, cursorParameter))
		names = append(names, lo.Map(page.Items, func(member api.Member, _ int) string { return member.DisplayName })...)
		if page.NextCursor == nil {
			return names
		}
		cursorParameter = "&cursor=" + *page.NextCursor
	}
}

func TestListMembers_SortsWithoutCaseOrAccents(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for _, name := range []string{"Zoe Hart", "de la Cruz", "Émile Roy", "Felix Aldana", "Ben Osei"} {
		server.CreateMember(name)
	}

	assert.Equal(t, []string{"Ben Osei", "de la Cruz", "Émile Roy", "Felix Aldana", "Zoe Hart"}, listNames(server.Admin, "role=worker"))
}

func TestListMembers_MatchesEveryWordLiterally(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	worker := server.CreateMember("José Muñoz")
	server.CreateMember("Josephine Hart")

	assert.Equal(t, []string{"José Muñoz"}, listNames(worker, "search=MUNOZ+jose"))
	assert.Empty(t, listNames(worker, "search=%25"))
}

func TestListMembers_SearchesPrivateFieldsOnlyForAdmin(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.CreateMember("Dana Whitlock", func(input *api.MemberInput) { input.Email, input.EmployeeNumber = "medic7@example.org", new("A-204") })
	theo := server.CreateMember("Theo Marsh")

	for _, query := range []string{"search=medic7", "search=a-204"} {
		assert.Equal(t, []string{"Dana Whitlock"}, listNames(server.Admin, query))
		assert.Empty(t, listNames(theo, query))
	}
}

func TestListMembers_UsesConstantQueryCount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	listMembers := func() { server.Admin.Get("/members").RequireSuccess() }
	expectedQueryCount := server.CountQueries(listMembers)

	server.CreateMember("Dana Whitlock")

	assert.Equal(t, expectedQueryCount, server.CountQueries(listMembers))
}

func TestGetMember_ShowsContactDetailsOnlyToMemberAndApprovers(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock", func(input *api.MemberInput) { input.Phone = new("555-0101") })

	for reader, isVisible := range map[*testserver.Client]bool{
		dana: true,
		server.CreateSupervisor("Omar Reyes", server.Unit):                   true,
		server.CreateSupervisor("Jo Kimura", server.CreateUnit("Station 3")): false,
		server.CreateMember("Theo Marsh"):                                    false,
	} {
		member := testserver.Decode[api.Member](reader.Get("/members/%s", dana.ID))

		assert.Equal(t, isVisible, member.Email != nil, reader.DisplayName)
		assert.Equal(t, isVisible, member.Phone != nil, reader.DisplayName)
	}
}
