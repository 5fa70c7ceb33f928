package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/internal/mail"
)

func TestBuildMessage_EscapesOrganizationNameInHTMLOnly(t *testing.T) {
	t.Parallel()
	message, err := mail.BuildMessage(mail.Content{Language: api.LanguageEn, Kind: "invitation", OrganizationName: "<b>Fire</b> & {{.Code}}"})

	require.NoError(t, err)
	assert.Contains(t, message.HTML, "&lt;b&gt;Fire&lt;/b&gt; &amp; {{.Code}} uses Turnout")
	assert.Contains(t, message.Text, "<b>Fire</b> & {{.Code}} uses Turnout")
}

func TestBuildMessage_UsesLanguage(t *testing.T) {
	t.Parallel()
	message, err := mail.BuildMessage(mail.Content{Language: api.LanguageEs, Kind: "sign_in", Code: "00123456"})

	require.NoError(t, err)
	assert.Equal(t, "00123456 es tu código de acceso a Turnout", message.Subject)
}
