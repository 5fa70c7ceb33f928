package mail_test

import (
	"crypto/tls"
	"errors"
	"io"
	"net"
	"net/http/httptest"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"

	"turnout/server/internal/config"
	"turnout/server/internal/mail"
)

const validPassword = "valid"

var sampleMessage = mail.Message{To: "dana@example.org", Subject: "12345678 is your code", Text: "Código", HTML: "<p>Código</p>"}

// smtpSession accepts mail, or answers RCPT with recipientError.
type smtpSession struct {
	recipientError error
	contents       chan string
}

func (s smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s smtpSession) Rcpt(string, *smtp.RcptOptions) error { return s.recipientError }
func (s smtpSession) Reset()                               {}
func (s smtpSession) Logout() error                        { return nil }

func (s smtpSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.contents <- string(content)
	return err
}

func (s smtpSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, _, password string) error {
		if password != validPassword {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func openListener(t *testing.T) net.Listener {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, listener.Close()) })
	return listener
}

func startSMTPServer(t *testing.T, recipientError error, tlsConfig *tls.Config) (net.Listener, chan string) {
	listener, session := openListener(t), smtpSession{recipientError: recipientError, contents: make(chan string, 1)}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session, nil }))
	server.TLSConfig = tlsConfig
	lo.Async(func() error { return server.Serve(listener) })
	return listener, session.contents
}

func createMailer(listener net.Listener, settings config.SMTP) *mail.SMTPMailer {
	settings.Host, settings.Port, settings.From = "127.0.0.1", listener.Addr().(*net.TCPAddr).Port, "Turnout <turnout@example.org>"
	return lo.Must(mail.NewSMTPMailer(config.Config{SMTP: settings}))
}

func TestSend_DeliversTextAndHTML(t *testing.T) {
	t.Parallel()
	listener, contents := startSMTPServer(t, nil, nil)

	require.NoError(t, createMailer(listener, config.SMTP{Security: "none"}).Send(t.Context(), sampleMessage))

	received := lo.Must(gomail.EMLToMsgFromString(<-contents))
	assert.Equal(t, []string{"<dana@example.org>"}, received.GetToString())
	assert.Equal(t, []string{sampleMessage.Subject}, received.GetGenHeader(gomail.HeaderSubject))
	actualBodies := lo.Map(received.GetParts(), func(part *gomail.Part, _ int) string { return string(lo.Must(part.GetContent())) })
	assert.Equal(t, []string{sampleMessage.Text, sampleMessage.HTML}, actualBodies)
}

func TestSend_KeepsLineBreakInsideSubject(t *testing.T) {
	t.Parallel()
	listener, contents := startSMTPServer(t, nil, nil)
	message := sampleMessage
	message.Subject = "Join us\r\nX-Extra: value"

	require.NoError(t, createMailer(listener, config.SMTP{Security: "none"}).Send(t.Context(), message))

	assert.NotContains(t, <-contents, "\nX-Extra")
}

func TestSend_RefusesServerWithoutTLS(t *testing.T) {
	t.Parallel()
	listener, contents := startSMTPServer(t, nil, nil)

	assert.ErrorContains(t, createMailer(listener, config.SMTP{Security: "starttls"}).Send(t.Context(), sampleMessage), "STARTTLS")
	assert.ErrorContains(t, createMailer(listener, config.SMTP{Security: "tls"}).Send(t.Context(), sampleMessage), "TLS handshake")
	assert.Empty(t, contents)
}

func TestSend_AuthenticatesOverTrustedSTARTTLS(t *testing.T) {
	t.Parallel()
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	listener, contents := startSMTPServer(t, nil, &tls.Config{Certificates: certificateSource.TLS.Certificates})
	sendMessage := func(password string, isTrusted bool) error {
		mailer := createMailer(listener, config.SMTP{Security: "starttls", Username: "turnout", Password: password})
		if isTrusted {
			require.NoError(t, mailer.TrustCertificate(certificateSource.Certificate()))
		}
		return mailer.Send(t.Context(), sampleMessage)
	}

	assert.ErrorContains(t, sendMessage(validPassword, false), "certificate")
	assert.ErrorContains(t, sendMessage("invalid", true), "SMTP AUTH")
	assert.NoError(t, sendMessage(validPassword, true))
	assert.Len(t, contents, 1)
}

func TestSend_ReportsRecipientErrorWithoutAddress(t *testing.T) {
	t.Parallel()
	for status, isPermanent := range map[int]bool{550: true, 451: false} {
		listener, _ := startSMTPServer(t, &smtp.SMTPError{Code: status, Message: "cannot deliver to dana@example.org"}, nil)

		err := createMailer(listener, config.SMTP{Security: "none"}).Send(t.Context(), sampleMessage)

		require.Error(t, err)
		assert.NotContains(t, err.Error(), "dana")
		assert.Equal(t, isPermanent, errors.Is(err, mail.ErrRecipientRejected))
	}
}

func TestNewSMTPMailer_NamesInvalidSetting(t *testing.T) {
	t.Parallel()
	for expectedName, settings := range map[string]config.SMTP{
		"SMTP_HOST":     {},
		"SMTP_FROM":     {Host: "127.0.0.1"},
		"SMTP_SECURITY": {Host: "127.0.0.1", From: "turnout@example.org", Security: "ssl"},
		"SMTP_PORT":     {Host: "127.0.0.1", From: "turnout@example.org", Security: "tls"},
	} {
		_, err := mail.NewSMTPMailer(config.Config{SMTP: settings})

		assert.ErrorContains(t, err, expectedName)
	}
}
