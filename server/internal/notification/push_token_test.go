package notification_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func TestRegisterPushToken_MovesTokenToWhoeverSignsIn(t *testing.T) {
	t.Parallel()
	server, dana := startWithMember(t)
	otherAdmin := server.CreateOrganization("CEDAR-FALLS").Admin
	registerToken(dana, "station-phone")

	registerToken(otherAdmin, "station-phone")

	assert.Empty(t, getPreferences(dana).PushTokens)
	assert.Equal(t, []string{"station-phone"}, getPreferences(otherAdmin).PushTokens)
}

func TestRegisterPushToken_ReplacesPreviousTokenOfSession(t *testing.T) {
	t.Parallel()
	_, dana := startWithMember(t)
	registerToken(dana, "old-token")

	registerToken(dana, "new-token")

	assert.Equal(t, []string{"new-token"}, getPreferences(dana).PushTokens)
}

func TestUnregisterPushToken_RemovesOnlyOwnToken(t *testing.T) {
	t.Parallel()
	server, dana := startWithMember(t)
	registerToken(dana, "dana-phone")
	registerToken(server.Admin, "admin-phone")

	for _, token := range []string{"dana-phone", "admin-phone"} {
		dana.Post("/push-tokens/unregister", api.PushTokenRemoval{Token: token}).RequireSuccess()
	}

	assert.Empty(t, getPreferences(dana).PushTokens)
	assert.Equal(t, []string{"admin-phone"}, getPreferences(server.Admin).PushTokens)
}

func TestSignOut_RemovesPushTokenOfThatSession(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	tablet := server.SignIn("admin@example.org")
	registerToken(server.Admin, "phone")
	registerToken(tablet, "tablet")

	server.Admin.PostAction("/auth/sign-out").RequireSuccess()

	assert.Equal(t, []string{"tablet"}, getPreferences(tablet).PushTokens)
}

func TestDeactivateMember_RemovesPushTokens(t *testing.T) {
	t.Parallel()
	server, dana := startWithMember(t)
	registerToken(dana, "phone")

	for _, isActive := range []bool{false, true} {
		server.UpdateMember(dana.ID, testserver.JSON{"active": isActive})
	}

	assert.Empty(t, getPreferences(server.SignIn(*dana.Email)).PushTokens)
}
