package auth_test

import (
	"net/http"
	"net/url"
	"regexp"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/test/testserver"
)

func getPage(server *testserver.Server, overrides url.Values) *testserver.Response {
	query := url.Values{"organizationCode": {"pine-harbor"}, "codeChallenge": {codeChallenge}, "state": {"state-1"}, "redirectUri": {"turnout://auth"}}
	return server.NewClientWithToken("").Get("/auth/sign-in?%s", lo.Assign(query, overrides).Encode())
}

func TestSignInPage_EscapesOrganizationName(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.UpdateSettings(testserver.JSON{"name": "<b>Fire</b> & Rescue"})

	assert.Contains(t, string(getPage(server, nil).Body), "&lt;b&gt;Fire&lt;/b&gt; &amp; Rescue")
}

func TestSignInPage_AllowsOnlyItsOwnScript(t *testing.T) {
	t.Parallel()
	response := getPage(testserver.Start(t), nil)

	match := regexp.MustCompile(`^default-src 'none'; script-src 'nonce-(\w+)';`).FindStringSubmatch(response.Header.Get("Content-Security-Policy"))

	require.NotNil(t, match)
	assert.Contains(t, string(response.Body), `<script type="module" nonce="`+match[1]+`">`)
}

func TestSignInPage_ExplainsUnknownRedirectURIInRequestedLanguage(t *testing.T) {
	t.Parallel()
	response := getPage(testserver.Start(t), url.Values{"redirectUri": {"otherapp://auth"}, "language": {"es"}})

	assert.Equal(t, http.StatusBadRequest, response.Status)
	assert.Contains(t, string(response.Body), "Este servidor no reconoce la app")
	assert.NotContains(t, string(response.Body), "<form")
}
