package member_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/internal/member"
	"turnout/server/test/testserver"
)

func buildCreations(server *testserver.Server, inputs []api.MemberInput) []member.Change {
	return lo.Map(inputs, func(input api.MemberInput, _ int) member.Change {
		return member.BuildCreation(server.Admin.OrgID, input)
	})
}

func TestFindProblems_NamesIndexAndFieldOfEachProblem(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	changes := buildCreations(server, []api.MemberInput{
		{DisplayName: "Valid", Email: "valid@example.org", EmployeeNumber: new("7")},
		{DisplayName: " \u200b ", Email: "not an address"},
		{DisplayName: "Stored email", Email: "ADMIN@example.org", Phone: new(strings.Repeat("5", 41))},
		{DisplayName: "Repeated", Email: "valid@example.org", EmployeeNumber: new("7")},
	})

	problems, err := member.FindProblems(server.App.Store.Read(t.Context(), server.Admin.GetActor().Scope()), changes)

	require.NoError(t, err)
	assert.ElementsMatch(t, []string{
		"1 displayName blank_name", "1 email invalid_email",
		"2 email email_taken", "2 phone text_too_long",
		"3 email email_taken", "3 employeeNumber employee_number_taken",
	}, lo.Map(problems, func(problem member.Problem, _ int) string {
		code, _, _ := strings.Cut(problem.Err.Error(), ":")
		return fmt.Sprintf("%d %s %s", problem.ChangeIndex, problem.Field, code)
	}))
}

func TestApplyChanges_UsesConstantQueryCount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	scope := server.Admin.GetActor().Scope()
	countQueries := func(memberCount int) int {
		changes := buildCreations(server, lo.Times(memberCount, func(int) api.MemberInput {
			return api.MemberInput{DisplayName: "Recruit", Email: uuid.NewString() + "@example.org", UnitIDs: &[]uuid.UUID{server.Unit.ID}}
		}))
		return server.CountQueries(func() {
			_, err := database.WriteLocked(t.Context(), server.App.Store, scope, func(tx *database.Tx) (struct{}, error) {
				return struct{}{}, member.ApplyChanges(tx, changes)
			})
			require.NoError(t, err)
		})
	}

	assert.Equal(t, countQueries(1), countQueries(2000))
}
