package mail

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"time"

	gomail "github.com/wneessen/go-mail"

	"turnout/server/internal/config"
)

// sendTimeout is below the app's 15-second request timeout.
const sendTimeout = 10 * time.Second

// ErrRecipientRejected means that the SMTP server permanently refused the recipient, so a retry cannot succeed.
var ErrRecipientRejected = errors.New("SMTP server rejected the recipient")

var securityOptions = map[string]gomail.Option{
	"starttls": gomail.WithTLSPolicy(gomail.TLSMandatory),
	"tls":      gomail.WithSSL(),
	"none":     gomail.WithTLSPolicy(gomail.NoTLS),
}

// SMTPMailer is the production Mailer. It opens one connection for each message.
type SMTPMailer struct {
	client *gomail.Client
	from   *netmail.Address
}

// NewSMTPMailer validates the SMTP settings. It opens no connection.
func NewSMTPMailer(config config.Config) (*SMTPMailer, error) {
	settings := config.SMTP
	if settings.Host == "" {
		return nil, errors.New("SMTP_HOST is not set")
	}
	from, err := netmail.ParseAddress(settings.From)
	if err != nil {
		return nil, errors.New("SMTP_FROM is not an email address")
	}
	securityOption, ok := securityOptions[settings.Security]
	if !ok {
		return nil, fmt.Errorf("SMTP_SECURITY is %q, expected starttls, tls or none", settings.Security)
	}

	options := []gomail.Option{securityOption, gomail.WithPort(settings.Port), gomail.WithTimeout(sendTimeout)}
	if settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover), gomail.WithUsername(settings.Username), gomail.WithPassword(settings.Password))
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP_HOST and SMTP_PORT: %w", err)
	}
	return &SMTPMailer{client: client, from: from}, nil
}

// Send implements Mailer. Its errors contain no address.
func (m *SMTPMailer) Send(ctx context.Context, message Message) error {
	email := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	email.FromMailAddress(m.from)
	email.ToMailAddress(&netmail.Address{Address: message.To})
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.Text)
	email.AddAlternativeString(gomail.TypeTextHTML, message.HTML)
	return redactError(m.client.DialAndSendWithContext(ctx, email))
}

// redactError drops the text of a delivery error, in which go-mail and the SMTP server both name the recipient.
func redactError(err error) error {
	sendError, ok := errors.AsType[*gomail.SendError](err)
	if !ok {
		return err
	}
	if sendError.Reason == gomail.ErrSMTPRcptTo && sendError.ErrorCode() >= 500 {
		return fmt.Errorf("%w: status %d", ErrRecipientRejected, sendError.ErrorCode())
	}
	return fmt.Errorf("%s: SMTP status %d", sendError.Reason, sendError.ErrorCode())
}
