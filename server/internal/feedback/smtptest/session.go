package smtptest

import (
	"io"
	"mime/quotedprintable"
	"net/mail"
	"strings"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
)

// session implements smtp.AuthSession.
type session struct {
	server          *Server
	isAuthenticated bool
	message         Message
}

func (s *session) AuthMechanisms() []string {
	return []string{sasl.Plain}
}

func (s *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != s.server.Settings.Username || password != s.server.Settings.Password {
			return smtp.ErrAuthFailed
		}
		s.isAuthenticated = true
		return nil
	}), nil
}

func (s *session) Mail(sender string, _ *smtp.MailOptions) error {
	if s.server.Settings.Username != "" && !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	s.message.EnvelopeSender = sender
	return nil
}

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.message.EnvelopeRecipients = append(s.message.EnvelopeRecipients, recipient)
	return nil
}

func (s *session) Data(content io.Reader) error {
	parsed, err := mail.ReadMessage(content)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(parsed.Body))
	if err != nil {
		return err
	}
	s.message.Header = parsed.Header
	s.message.Body = strings.ReplaceAll(string(body), "\r\n", "\n")
	s.server.addMessage(s.message)
	return nil
}

func (s *session) Reset() {
	s.message = Message{}
}

func (s *session) Logout() error {
	return nil
}
