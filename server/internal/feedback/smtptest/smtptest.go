// Package smtptest runs an SMTP server in the test's process.
package smtptest

import (
	"crypto/tls"
	"crypto/x509"
	"net"
	"net/http/httptest"
	"net/mail"
	"slices"
	"strconv"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"zonebell/server/internal/config"
)

const host = "127.0.0.1"

// Message is a mail that the server has accepted.
type Message struct {
	EnvelopeSender     string
	EnvelopeRecipients []string
	Header             mail.Header
	// Body is decoded and has LF line ends.
	Body string
}

// Server is an SMTP server on a loopback port. With TLS, it requires the credentials in Settings.
type Server struct {
	Settings config.Mail
	// ClientTLSConfig trusts the server's certificate.
	ClientTLSConfig *tls.Config
	// IsUnavailable makes the server refuse every session with a temporary failure.
	IsUnavailable atomic.Bool
	RefusalCount  atomic.Int64

	mutex    sync.Mutex
	messages []Message
}

// StartServer returns a server that stops when the test ends. tlsMode is a value of SMTP_TLS.
func StartServer(t testing.TB, tlsMode string) *Server {
	t.Helper()
	listener, err := net.Listen("tcp", host+":0")
	require.NoError(t, err)
	server := &Server{Settings: config.Mail{
		Host:      host,
		Port:      listener.Addr().(*net.TCPAddr).Port,
		TLSMode:   tlsMode,
		Sender:    "app@example.com",
		Recipient: "operator@example.com",
	}}
	smtpServer := smtp.NewServer(smtp.BackendFunc(server.startSession))
	if tlsMode != config.TLSModeNone {
		smtpServer.TLSConfig, server.ClientTLSConfig = newTLSConfigs()
		server.Settings.Username, server.Settings.Password = "test-user", "test-password"
	}
	if tlsMode == config.TLSModeImplicit {
		listener = tls.NewListener(listener, smtpServer.TLSConfig)
	}
	go smtpServer.Serve(listener)
	t.Cleanup(func() { _ = smtpServer.Close() })
	return server
}

// BuildEnvironment returns Settings as NAME=value entries.
func (s *Server) BuildEnvironment() []string {
	return []string{
		"SMTP_HOST=" + s.Settings.Host,
		"SMTP_PORT=" + strconv.Itoa(s.Settings.Port),
		"SMTP_TLS=" + s.Settings.TLSMode,
		"SMTP_USERNAME=" + s.Settings.Username,
		"SMTP_PASSWORD=" + s.Settings.Password,
		"FEEDBACK_SENDER=" + s.Settings.Sender,
		"FEEDBACK_RECIPIENT=" + s.Settings.Recipient,
	}
}

// ListMessages returns the accepted messages, oldest first.
func (s *Server) ListMessages() []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages)
}

func (s *Server) addMessage(message Message) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.messages = append(s.messages, message)
}

func (s *Server) startSession(*smtp.Conn) (smtp.Session, error) {
	if s.IsUnavailable.Load() {
		s.RefusalCount.Add(1)
		return nil, &smtp.SMTPError{Code: 421, Message: "Service not available"}
	}
	return &session{server: s}, nil
}

// newTLSConfigs uses the loopback certificate of httptest.
func newTLSConfigs() (serverConfig, clientConfig *tls.Config) {
	httpServer := httptest.NewTLSServer(nil)
	defer httpServer.Close()
	roots := x509.NewCertPool()
	roots.AddCert(httpServer.Certificate())
	return &tls.Config{Certificates: httpServer.TLS.Certificates}, &tls.Config{RootCAs: roots, ServerName: host}
}
