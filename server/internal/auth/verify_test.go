package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func TestVerifySignInCode_ReturnsStateInRedirect(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	input := buildCodeInput(adminEmail)
	input.State = "a&token=b c"

	redirectURL := getRedirectURL(server, input)

	assert.Regexp(t, `^turnout://auth\?`, redirectURL.String())
	assert.Equal(t, input.State, redirectURL.Query().Get("state"))
}

func TestVerifySignInCode_SucceedsOnceUnderConcurrency(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	verification := receiveCode(server, buildCodeInput(adminEmail))

	statusCounts := countConcurrentStatuses(5, func(int) *testserver.Response { return verifyCode(server, verification) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 4}, statusCounts)
}

func TestVerifySignInCode_AllowsFiveConcurrentAttemptsAcrossServers(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	verification := receiveCode(server, buildCodeInput(adminEmail))
	servers := []*testserver.Server{server, server.StartReplica()}

	statusCounts := countConcurrentStatuses(12, func(index int) *testserver.Response {
		return verifyCode(servers[index%2], api.SignInVerification{ChallengeID: verification.ChallengeID, Code: "1234"})
	})

	assert.Equal(t, map[int]int{http.StatusBadRequest: 5, http.StatusTooManyRequests: 7}, statusCounts)
	verifyCode(server, verification).RequireError(http.StatusTooManyRequests, "too_many_attempts")
}

func TestVerifySignInCode_RefusesCodeAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	verification := receiveCode(server, buildCodeInput(adminEmail))

	server.AdvanceClock(10 * time.Minute)

	verifyCode(server, verification).RequireError(http.StatusBadRequest, "code_expired")
}

func TestVerifySignInCode_RefusesCodeOfAnotherChallenge(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	verification := receiveCode(server, buildCodeInput(adminEmail))

	verification.Code = receiveCode(server, buildCodeInput("visitor@example.org")).Code

	verifyCode(server, verification).RequireError(http.StatusBadRequest, "incorrect_code")
}

func TestRedirectToken_IsNotSessionToken(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	token := getRedirectURL(server, buildCodeInput(adminEmail)).Query().Get("token")

	server.NewClientWithToken(token).Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestExchangeToken_RequiresMatchingVerifier(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	redirectURL := getRedirectURL(server, buildCodeInput(adminEmail))

	for _, wrongVerifier := range []string{strings.ToUpper(codeVerifier), codeChallenge} {
		exchangeToken(server, redirectURL, wrongVerifier).RequireError(http.StatusBadRequest, "sign_in_expired")
	}
	exchangeToken(server, redirectURL, codeVerifier).RequireSuccess()
}

func TestExchangeToken_SucceedsOnceUnderConcurrency(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	redirectURL := getRedirectURL(server, buildCodeInput(adminEmail))

	statusCounts := countConcurrentStatuses(5, func(int) *testserver.Response { return exchangeToken(server, redirectURL, codeVerifier) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 4}, statusCounts)
}

func TestExchangeToken_RefusesTokenAfterSixtySeconds(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	redirectURL := getRedirectURL(server, buildCodeInput(adminEmail))

	server.AdvanceClock(60 * time.Second)

	exchangeToken(server, redirectURL, codeVerifier).RequireError(http.StatusBadRequest, "sign_in_expired")
}
