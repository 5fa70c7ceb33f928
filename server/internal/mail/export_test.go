package mail

import (
	"crypto/tls"
	"crypto/x509"
)

// TrustCertificate makes the mailer accept the self-signed certificate of a loopback server.
func (m *SMTPMailer) TrustCertificate(certificate *x509.Certificate) error {
	roots := x509.NewCertPool()
	roots.AddCert(certificate)
	return m.client.SetTLSConfig(&tls.Config{RootCAs: roots, ServerName: "127.0.0.1"})
}
