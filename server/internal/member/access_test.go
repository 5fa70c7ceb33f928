package member_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/test/testserver"
)

func TestRevocation_RefusesEveryTokenAndPublishesSessionTopic(t *testing.T) {
	t.Parallel()
	for name, revokeAccess := range map[string]func(admin, member *testserver.Client) *testserver.Response{
		"deactivation": func(admin, member *testserver.Client) *testserver.Response {
			return admin.PatchMember(member.ID, testserver.JSON{"active": false})
		},
		"email change": func(admin, member *testserver.Client) *testserver.Response {
			return admin.PatchMember(member.ID, testserver.JSON{"email": "new@example.org"})
		},
		"sign out everywhere": func(admin, member *testserver.Client) *testserver.Response {
			return admin.PostAction("/members/%s/sign-out", member.ID)
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := testserver.Start(t)
			phone := server.CreateMember("Dana Whitlock")
			tablet := server.SignIn(*phone.Email)
			commits := make(chan []database.LiveUpdate, 1)
			server.App.Store.AddCommitListener(func(updates []database.LiveUpdate) { commits <- updates })

			revokeAccess(server.Admin, phone).RequireSuccess()

			phone.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
			tablet.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
			assert.Contains(t, <-commits, database.LiveUpdate{OrganizationID: phone.OrgID, Topic: api.LiveTopicSession, MemberIDs: []uuid.UUID{phone.ID}})
		})
	}
}

func TestSignOutMember_KeepsSessionInAnotherOrganization(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	other := server.CreateOrganization("CEDAR-FALLS")

	server.Admin.PostAction("/members/%s/sign-out", server.Admin.ID).RequireSuccess()

	assert.Equal(t, server.Admin.Email, testserver.Decode[api.Member](other.Admin.Get("/me")).Email)
}

func TestReactivateMember_AllowsOnlyNewSession(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	server.DeactivateMember(dana.ID)
	server.SignIn(lo.FromPtr(dana.Email)).Get("/me").RequireError(http.StatusNotFound, "not_enrolled")

	server.UpdateMember(dana.ID, testserver.JSON{"active": true})

	dana.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
	server.SignIn(lo.FromPtr(dana.Email)).Get("/me").RequireSuccess()
}

func TestDeactivateMember_RefusesTimeOffRequestThatWasAlreadyAuthenticated(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	actor := server.CreateMember("Dana Whitlock").GetActor()
	input := api.TimeOffInput{PtoTypeID: server.CreatePtoType("Vacation", api.PtoUnitHours).ID, StartDate: "2027-02-01", EndDate: "2027-02-01"}
	server.DeactivateMember(actor.ID)

	_, err := server.App.Services.TimeOff.CreateRequest(t.Context(), actor, input)

	assert.ErrorContains(t, err, "unauthenticated")
}
