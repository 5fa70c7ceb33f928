package auth_test

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"turnout/server/internal/api"
	"turnout/server/internal/app"
	"turnout/server/internal/mail"
	"turnout/server/internal/model"
	"turnout/server/test/testserver"
)

type mailerFunc func() error

func (send mailerFunc) Send(context.Context, mail.Message) error { return send() }

func withMailer(mailer mailerFunc) testserver.Option {
	return func(_ map[string]string, dependencies *app.Dependencies) { dependencies.Mailer = mailer }
}

func insertUnverifiedChallenges(t *testing.T, server *testserver.Server, challengeCount int) {
	challenges := lo.Times(challengeCount, func(index int) model.SignInChallenge {
		return model.SignInChallenge{ID: uuid.New(), Email: fmt.Sprintf("person%d@example.org", index), ClientNetwork: "127.0.0.1", CreatedAt: server.Clock.Now()}
	})
	require.NoError(t, server.App.Store.DB.Create(&challenges).Error)
}

func TestSignIn_IgnoresCaseAndSurroundingSpaces(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	input := buildCodeInput(" Admin@Example.ORG ")
	input.OrganizationCode = " pine-harbor "

	client := signInByMail(server, input)

	assert.Equal(t, server.Admin.ID, testserver.Decode[api.Member](client.Get("/me")).ID)
}

func TestSignIn_GivesNonMemberAccessToNothing(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	stranger := signInByMail(server, buildCodeInput("stranger@example.org"))

	stranger.Get("/me").RequireError(http.StatusNotFound, "not_enrolled")
	stranger.Get("/organization").RequireError(http.StatusForbidden, "not_enrolled")
}

func TestRequestSignInCode_RefusesInvalidInput(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for _, testCase := range []struct {
		changeInput    func(*api.SignInCodeInput)
		expectedStatus int
		expectedCode   string
	}{
		{func(input *api.SignInCodeInput) { input.RedirectURI = "turnout://auth/other" }, http.StatusBadRequest, "invalid_redirect_uri"},
		{func(input *api.SignInCodeInput) { input.Email = "a@example.org, b@example.org" }, http.StatusBadRequest, "invalid_email"},
		{func(input *api.SignInCodeInput) { input.State = "\x00" }, http.StatusBadRequest, "invalid_text"},
		{func(input *api.SignInCodeInput) { input.OrganizationCode = "NOWHERE" }, http.StatusNotFound, "unknown_organization"},
	} {
		input := buildCodeInput(adminEmail)
		testCase.changeInput(&input)

		requestCode(server, input).RequireError(testCase.expectedStatus, testCase.expectedCode)
	}
	assert.Empty(t, server.Mailer.ListMessages())
}

func TestRequestSignInCode_StoresBcryptHash(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	verification := receiveCode(server, buildCodeInput(adminEmail))

	var challenge model.SignInChallenge
	require.NoError(t, server.App.Store.DB.Take(&challenge).Error)
	assert.NoError(t, bcrypt.CompareHashAndPassword(challenge.CodeHash, []byte(verification.Code)))
}

func TestRequestSignInCode_LimitsConcurrentRequestsAcrossServers(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	servers := []*testserver.Server{server, server.StartReplica()}

	statusCounts := countConcurrentStatuses(12, func(index int) *testserver.Response { return requestCode(servers[index%2], buildCodeInput(adminEmail)) })

	assert.Equal(t, map[int]int{http.StatusOK: 5, http.StatusTooManyRequests: 7}, statusCounts)
	assert.Len(t, server.Mailer.ListMessages(), 5)
}

func TestRequestSignInCode_AllowsAddressAgainAfterStatedDelay(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for range 5 {
		requestCode(server, buildCodeInput(adminEmail)).RequireSuccess()
		server.AdvanceClock(time.Minute)
	}

	refusal := requestCode(server, buildCodeInput(adminEmail)).RequireError(http.StatusTooManyRequests, "too_many_codes")
	server.AdvanceClock(55 * time.Minute)

	assert.EqualValues(t, 55, refusal.Params["retryAfterMinutes"])
	requestCode(server, buildCodeInput(adminEmail)).RequireSuccess()
}

func TestRequestSignInCode_LimitsUnverifiedCodesOfOneNetwork(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	insertUnverifiedChallenges(t, server, 200)

	requestCode(server, buildCodeInput(adminEmail)).RequireError(http.StatusTooManyRequests, "too_many_codes")
}

func TestRequestSignInCode_TakesNetworkFromForwardedHeaderOnlyBehindTrustedProxy(t *testing.T) {
	t.Parallel()
	for trustedProxies, expectedStatus := range map[string]int{"": http.StatusTooManyRequests, "127.0.0.1": http.StatusOK} {
		server := testserver.Start(t, testserver.WithSettings(map[string]string{"TRUSTED_PROXIES": trustedProxies}))
		insertUnverifiedChallenges(t, server, 200)
		request := httptest.NewRequest(http.MethodPost, "/auth/code", bytes.NewReader(lo.Must(json.Marshal(buildCodeInput(adminEmail)))))
		request.RemoteAddr = "127.0.0.1:50000"
		request.Header = http.Header{"Content-Type": {"application/json"}, "X-Forwarded-For": {"203.0.113.7"}}
		recorder := httptest.NewRecorder()

		server.App.Handler.ServeHTTP(recorder, request)

		assert.Equal(t, expectedStatus, recorder.Code, "TRUSTED_PROXIES=%q", trustedProxies)
	}
}

func TestRequestSignInCode_DoesNotCountVerifiedCodesOfOneNetwork(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	insertUnverifiedChallenges(t, server, 199)

	signInByMail(server, buildCodeInput("colleague@example.org"))

	requestCode(server, buildCodeInput(adminEmail)).RequireSuccess()
}

func TestRequestSignInCode_DoesNotCountCodesDuringMailOutage(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, withMailer(func() error { return errors.New("connection refused") }))

	for range 6 {
		requestCode(server, buildCodeInput(adminEmail)).RequireError(http.StatusServiceUnavailable, "mail_unavailable")
	}
}

func TestRequestSignInCode_HoldsNoConnectionWhileSending(t *testing.T) {
	t.Parallel()
	sendStarted, sendReleased := make(chan struct{}), make(chan error)
	server := testserver.Start(t, withMailer(func() error {
		close(sendStarted)
		return <-sendReleased
	}))
	response := lo.Async(func() *testserver.Response { return requestCode(server, buildCodeInput(adminEmail)) })

	<-sendStarted
	connectionCount := server.App.Store.Pool.Stats().InUse
	close(sendReleased)

	assert.Zero(t, connectionCount)
	(<-response).RequireSuccess()
}
