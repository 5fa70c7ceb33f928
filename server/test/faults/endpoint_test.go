//go:build faults

package faults_test

import (
	"context"
	"io"
	"net"
	"net/http"
	"net/mail"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
)

type tcpService interface {
	Serve(net.Listener) error
	Close() error
}

// endpoint is an in-process service on a fixed port, which a test can stop, make unresponsive and restart.
type endpoint struct {
	t          *testing.T
	port       string
	newService func() tcpService
	stop       func()
}

func startEndpoint(t *testing.T, newService func() tcpService) *endpoint {
	e := &endpoint{t: t, port: allocatePort(t), newService: newService, stop: func() {}}
	e.restart()
	t.Cleanup(func() { e.stop() })
	return e
}

func (e *endpoint) restart() { e.replaceService(e.newService()) }

func (e *endpoint) makeUnresponsive() *unresponsiveService {
	service := &unresponsiveService{}
	service.ctx, service.cancel = context.WithCancel(suiteContext)
	e.replaceService(service)
	return service
}

func (e *endpoint) replaceService(service tcpService) {
	e.stop()
	var listener net.Listener
	// A child process that another test is starting holds a copy of the closed listener until its exec.
	waitUntil(e.t, "port "+e.port+" is free", func() bool {
		var err error
		listener, err = net.Listen("tcp", formatAddress(e.port))
		return err == nil
	})
	serveDone := lo.Async0(func() { _ = service.Serve(listener) }) // Serve fails when stop closes listener.
	e.stop = sync.OnceFunc(func() {
		require.NoError(e.t, listener.Close())
		<-serveDone
		service.Close()
	})
}

// unresponsiveService accepts connections and never writes to them.
type unresponsiveService struct {
	ctx           context.Context
	cancel        context.CancelFunc
	acceptedCount atomic.Int64
	// timeoutCount is the number of connections that their client has closed.
	timeoutCount atomic.Int64
}

func (s *unresponsiveService) Serve(listener net.Listener) error {
	for {
		connection, err := listener.Accept()
		if err != nil {
			return err
		}
		s.acceptedCount.Add(1)
		context.AfterFunc(s.ctx, func() { connection.Close() })
		go func() {
			_, _ = io.Copy(io.Discard, connection) // An error also means that the connection has ended.
			s.timeoutCount.Add(1)
		}()
	}
}

func (s *unresponsiveService) Close() error {
	s.cancel()
	return nil
}

// pushRelay answers as Gorush does.
type pushRelay struct {
	*endpoint
	pushCount atomic.Int64
}

func startPushRelay(t *testing.T) *pushRelay {
	relay := &pushRelay{}
	relay.endpoint = startEndpoint(t, func() tcpService { return &http.Server{Handler: relay} })
	return relay
}

func (r *pushRelay) ServeHTTP(writer http.ResponseWriter, _ *http.Request) {
	r.pushCount.Add(1)
	_, _ = io.WriteString(writer, `{"counts":1,"logs":[],"success":"ok"}`) // It fails when the sender was killed.
}

// smtpServer keeps the subject of the latest mail to each address.
type smtpServer struct {
	*endpoint
	subjectsByRecipient sync.Map
}

func startSMTPServer(t *testing.T) *smtpServer {
	server := &smtpServer{}
	backend := smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &smtpSession{server: server}, nil })
	server.endpoint = startEndpoint(t, func() tcpService { return smtp.NewServer(backend) })
	return server
}

func (s *smtpServer) getLatestSubject(recipient string) string {
	subject, hasMail := s.subjectsByRecipient.Load(recipient)
	require.True(s.t, hasMail, "no mail to %s", recipient)
	return subject.(string)
}

type smtpSession struct {
	server    *smtpServer
	recipient string
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *smtpSession) Reset()                               {}
func (s *smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(content io.Reader) error {
	message, err := mail.ReadMessage(content)
	if err == nil {
		s.server.subjectsByRecipient.Store(s.recipient, message.Header.Get("Subject"))
	}
	return err
}
