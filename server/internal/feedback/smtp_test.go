package feedback_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"

	"zonebell/server/internal/config"
	"zonebell/server/internal/feedback"
	"zonebell/server/internal/feedback/smtptest"
)

func sendMail(t *testing.T, settings config.Mail, mail feedback.Mail, options ...gomail.Option) error {
	t.Helper()
	mailer, err := feedback.NewSMTPMailer(settings, options...)
	require.NoError(t, err)
	return mailer.SendMail(t.Context(), mail)
}

func TestSendMailAuthenticatesOverTLS(t *testing.T) {
	for _, tlsMode := range []string{config.TLSModeSTARTTLS, config.TLSModeImplicit} {
		t.Run(tlsMode, func(t *testing.T) {
			server := smtptest.StartServer(t, tlsMode)

			err := sendMail(t, server.Settings, feedback.Mail{Body: "Hello"}, gomail.WithTLSConfig(server.ClientTLSConfig))

			require.NoError(t, err)
			assert.Len(t, server.ListMessages(), 1)
		})
	}
}

func TestSendMailFailsWithWrongPassword(t *testing.T) {
	server := smtptest.StartServer(t, config.TLSModeSTARTTLS)
	settings := server.Settings
	settings.Password = "wrong"

	err := sendMail(t, settings, feedback.Mail{Body: "Hello"}, gomail.WithTLSConfig(server.ClientTLSConfig))

	assert.ErrorContains(t, err, "Authentication failed")
}

func TestSendMailRefusesUntrustedCertificate(t *testing.T) {
	server := smtptest.StartServer(t, config.TLSModeSTARTTLS)

	assert.ErrorContains(t, sendMail(t, server.Settings, feedback.Mail{Body: "Hello"}), "certificate")
}

func TestSendMailDoesNotFallBackToPlaintext(t *testing.T) {
	settings := smtptest.StartServer(t, config.TLSModeNone).Settings
	settings.TLSMode = config.TLSModeSTARTTLS

	assert.ErrorContains(t, sendMail(t, settings, feedback.Mail{Body: "Hello"}), "does not support STARTTLS")
}

func TestSendMailRefusesLineBreakInReplyAddress(t *testing.T) {
	server := smtptest.StartServer(t, config.TLSModeNone)

	err := sendMail(t, server.Settings, feedback.Mail{ReplyAddress: "user@example.com\r\nBcc: other@example.com"})

	assert.Equal(t, feedback.ErrInvalidReplyAddress, err)
	assert.Empty(t, server.ListMessages())
}

func TestRepeatedMailHasSameMessageID(t *testing.T) {
	server := smtptest.StartServer(t, config.TLSModeNone)
	mail := feedback.Mail{ID: uuid.New(), Body: "Hello"}

	require.NoError(t, sendMail(t, server.Settings, mail))
	require.NoError(t, sendMail(t, server.Settings, mail))

	messages := server.ListMessages()
	assert.Contains(t, messages[0].Header.Get("Message-ID"), mail.ID.String())
	assert.Equal(t, messages[0].Header.Get("Message-ID"), messages[1].Header.Get("Message-ID"))
}
