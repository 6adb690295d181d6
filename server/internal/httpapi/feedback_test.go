package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zonebell/server/api"
	"zonebell/server/internal/apitest"
	"zonebell/server/internal/feedback/smtptest"
)

func (c testClient) submitFeedback(feedback api.Feedback) {
	c.t.Helper()
	response := c.send(http.MethodPost, "/feedback", feedback)
	require.Equal(c.t, http.StatusAccepted, response.Status, "body: %s", response.Body)
}

// receiveOnlyMail runs the jobs and returns the one mail that the SMTP server then has.
func (s serverWithServices) receiveOnlyMail() smtptest.Message {
	s.t.Helper()
	require.NoError(s.t, s.runAllJobs())
	messages := s.smtp.ListMessages()
	require.Len(s.t, messages, 1)
	return messages[0]
}

func TestFeedbackIsMailedOnlyToOperator(t *testing.T) {
	server := startServerWithServices(t)

	server.submitFeedback(api.Feedback{Message: "Hello", ReplyAddress: "user@example.com"})

	mail := server.receiveOnlyMail()
	assert.Equal(t, server.smtp.Settings.Sender, mail.EnvelopeSender)
	assert.Equal(t, []string{server.smtp.Settings.Recipient}, mail.EnvelopeRecipients)
}

func TestMailContainsOptionalFields(t *testing.T) {
	server := startServerWithServices(t)

	server.submitFeedback(api.Feedback{Message: "Hello", ReplyAddress: " user+app@example.com ", Diagnostics: "Version 1.0.0"})

	mail := server.receiveOnlyMail()
	assert.Equal(t, "<user+app@example.com>", mail.Header.Get("Reply-To"))
	assert.Equal(t, "Hello\n\nReply address: user+app@example.com\n\nDiagnostics:\nVersion 1.0.0\n", mail.Body)
}

func TestMessageBecomesMailBodyUnchanged(t *testing.T) {
	for name, message := range map[string]string{
		"longest message in emoji": strings.Repeat("🔔", 5000),
		"header syntax":            "Bcc: other@example.com\n\n<b>Hello</b>",
		"SMTP syntax":              "Hello\n.\nRCPT TO:<other@example.com>",
		"NUL":                      "a\x00b",
	} {
		t.Run(name, func(t *testing.T) {
			server := startServerWithServices(t)

			server.submitFeedback(api.Feedback{Message: message})

			assert.Equal(t, message+"\n", server.receiveOnlyMail().Body)
		})
	}
}

func TestNonASCIIReplyAddressAppearsOnlyInBody(t *testing.T) {
	server := startServerWithServices(t)

	server.submitFeedback(api.Feedback{Message: "Hello", ReplyAddress: "用户@example.com"})

	mail := server.receiveOnlyMail()
	assert.NotContains(t, mail.Header, "Reply-To")
	assert.Contains(t, mail.Body, "用户@example.com")
}

func TestInvalidFeedbackAnswers400AndAddsNoJob(t *testing.T) {
	server := startServerWithServices(t)

	for name, body := range map[string]any{
		"blank message":           api.Feedback{Message: " \n"},
		"overlong message":        api.Feedback{Message: strings.Repeat("x", 5001)},
		"overlong diagnostics":    api.Feedback{Message: "Hello", Diagnostics: strings.Repeat("x", 5001)},
		"recipient field":         map[string]string{"message": "Hello", "to": "other@example.com"},
		"address without domain":  api.Feedback{Message: "Hello", ReplyAddress: "user"},
		"two addresses":           api.Feedback{Message: "Hello", ReplyAddress: "user@example.com, other@example.com"},
		"CRLF in address":         api.Feedback{Message: "Hello", ReplyAddress: "user@example.com\r\nBcc: other@example.com"},
		"LF in address":           api.Feedback{Message: "Hello", ReplyAddress: "user@example.com\nBcc: other@example.com"},
		"CR in address":           api.Feedback{Message: "Hello", ReplyAddress: "user@example.com\rBcc: other@example.com"},
		"CRLF in address comment": api.Feedback{Message: "Hello", ReplyAddress: "user@example.com (\r\nBcc: other@example.com)"},
		"CRLF in encoded name":    api.Feedback{Message: "Hello", ReplyAddress: "=?utf-8?q?a=0D=0ABcc?= <user@example.com>"},
	} {
		assert.Equal(t, http.StatusBadRequest, server.send(http.MethodPost, "/feedback", body).Status, name)
	}

	assert.Zero(t, server.countRows("jobs"))
}

func TestFeedbackIsRateLimited(t *testing.T) {
	server := startServerWithServices(t, "FEEDBACK_REQUESTS_PER_HOUR=1")
	server.submitFeedback(api.Feedback{Message: "First"})

	response := server.send(http.MethodPost, "/feedback", api.Feedback{Message: "Second"})

	assertErrorResponse(t, response, http.StatusTooManyRequests, "rate_limited")
}

func TestFeedbackThatCannotBeStoredAnswers500(t *testing.T) {
	server := startServerWithServices(t)
	server.executeSQL("ALTER TABLE jobs ADD CHECK (false)")

	response := server.send(http.MethodPost, "/feedback", api.Feedback{Message: "Hello"})

	assertErrorResponse(t, response, http.StatusInternalServerError, "internal_error")
}

func TestFeedbackThatCannotBeStoredIsNotLogged(t *testing.T) {
	server := startServerWithServices(t)
	server.executeSQL("ALTER TABLE jobs ADD CHECK (false)")

	server.send(http.MethodPost, "/feedback", api.Feedback{Message: "private", ReplyAddress: "private@example.com"})

	assert.NotContains(t, server.readCompleteLog(), "private")
}

// startServerWithFailedMail returns a server that accepted feedback during an ongoing SMTP outage.
func startServerWithFailedMail(t *testing.T) serverWithServices {
	t.Helper()
	server := startServerWithServices(t)
	server.smtp.IsUnavailable.Store(true)
	server.submitFeedback(api.Feedback{Message: "Hello"})
	require.Error(t, server.runAllJobs())
	return server
}

func TestFeedbackAcceptedDuringSMTPOutageIsDeliveredAfterIt(t *testing.T) {
	server := startServerWithFailedMail(t)

	server.smtp.IsUnavailable.Store(false)

	assert.Equal(t, "Hello\n", server.receiveOnlyMail().Body)
}

func TestSyncWorksDuringSMTPOutage(t *testing.T) {
	device := startServerWithFailedMail(t).newDevice()
	reminder := apitest.NewReminder()

	device.pushReminders(reminder)

	assert.Equal(t, []apitest.Record{reminder}, device.pull("").Reminders)
}
