package auth_test

import (
	"net/url"
	"regexp"

	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

// The example pair of RFC 7636, appendix B.
const (
	codeVerifier  = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
	codeChallenge = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"
)

const adminEmail = "admin@example.org"

func buildCodeInput(email string) api.SignInCodeInput {
	return api.SignInCodeInput{OrganizationCode: "PINE-HARBOR", Email: email, CodeChallenge: codeChallenge, State: "state-1", RedirectURI: "turnout://auth"}
}

func requestCode(server *testserver.Server, input api.SignInCodeInput) *testserver.Response {
	return server.NewClientWithToken("").Post("/auth/code", input)
}

// receiveCode requests a code and reads it from the mail.
func receiveCode(server *testserver.Server, input api.SignInCodeInput) api.SignInVerification {
	challenge := testserver.Decode[api.SignInChallenge](requestCode(server, input))
	subject := lo.LastOrEmpty(server.Mailer.ListMessages()).Subject
	return api.SignInVerification{ChallengeID: challenge.ChallengeID, Code: regexp.MustCompile(`^\d{8}\b`).FindString(subject)}
}

func verifyCode(server *testserver.Server, verification api.SignInVerification) *testserver.Response {
	return server.NewClientWithToken("").Post("/auth/verify", verification)
}

func getRedirectURL(server *testserver.Server, input api.SignInCodeInput) *url.URL {
	redirect := testserver.Decode[api.SignInRedirect](verifyCode(server, receiveCode(server, input)))
	return lo.Must(url.Parse(redirect.RedirectURL))
}

func exchangeToken(server *testserver.Server, redirectURL *url.URL, verifier string) *testserver.Response {
	return server.NewClientWithToken("").Post("/auth/token", api.TokenExchange{Token: redirectURL.Query().Get("token"), CodeVerifier: verifier})
}

func signInByMail(server *testserver.Server, input api.SignInCodeInput) *testserver.Client {
	session := testserver.Decode[api.SessionToken](exchangeToken(server, getRedirectURL(server, input), codeVerifier))
	return server.NewClientWithToken(session.Token)
}

// countConcurrentStatuses sends requestCount requests at once and counts each status.
func countConcurrentStatuses(requestCount int, sendRequest func(index int) *testserver.Response) map[int]int {
	requests := lo.Times(requestCount, func(index int) func() *testserver.Response {
		return func() *testserver.Response { return sendRequest(index) }
	})
	return lo.CountValues(testserver.ListStatuses(testserver.RunConcurrently(requests...)))
}
