package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/test/testserver"
)

const sessionLifetime = 90 * 24 * time.Hour

func TestAuthenticate_UsesOneQuery(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	assert.Equal(t, 1, server.CountQueries(func() { server.Admin.Get("/me").RequireSuccess() }))
}

func TestAuthenticate_BindsTokenToOneOrganization(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	other := server.CreateOrganization("CEDAR-FALLS")

	assert.Equal(t, "CEDAR-FALLS", testserver.Decode[api.Organization](other.SignIn(adminEmail).Get("/organization")).Code)
	assert.Equal(t, "PINE-HARBOR", testserver.Decode[api.Organization](server.SignIn(adminEmail).Get("/organization")).Code)
}

func TestAuthenticate_RefusesTokenThatServerDidNotIssue(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	claims := jwt.RegisteredClaims{ID: server.Admin.GetActor().SessionID.String(), ExpiresAt: jwt.NewNumericDate(server.Clock.Now().Add(time.Hour))}

	for _, token := range []string{
		"",
		lo.Must(jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte("another key"))),
		lo.Must(jwt.NewWithClaims(jwt.SigningMethodNone, claims).SignedString(jwt.UnsafeAllowNoneSignatureType)),
		lo.Must(jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{ID: claims.ID}).SignedString([]byte(server.Config.JWTSecret))),
	} {
		server.NewClientWithToken(token).Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
	}
}

func TestAuthenticate_RefusesTokenAfterNinetyDays(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.NewClientWithToken(server.Admin.GetToken())

	server.AdvanceClock(sessionLifetime - time.Second)
	client.Get("/me").RequireSuccess()
	server.AdvanceClock(time.Second)
	client.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestSignOut_RevokesOnlyItsSession(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	tablet := server.SignIn(adminEmail)

	tablet.PostAction("/auth/sign-out").RequireSuccess()

	tablet.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
	server.Admin.Get("/me").RequireSuccess()
}

func TestDeleteExpiredRecords_KeepsCurrentRecords(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	requestCode(server, buildCodeInput(adminEmail)).RequireSuccess()
	server.AdvanceClock(sessionLifetime)
	signInByMail(server, buildCodeInput(adminEmail))
	server.AdvanceClock(59 * time.Minute)

	require.NoError(t, server.App.Services.Auth.DeleteExpiredRecords(t.Context()))

	assert.Len(t, lo.Must(database.FindAll[model.Session](server.App.Store.DB)), 1)
	assert.Len(t, lo.Must(database.FindAll[model.SignInChallenge](server.App.Store.DB)), 1)
}
