package feedback

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"
	"unicode"

	gomail "github.com/wneessen/go-mail"

	"zonebell/server/internal/config"
)

const (
	subject = "Zonebell feedback"
	// go-mail applies the context only to dialing; this limits the SMTP exchange.
	smtpTimeout = 30 * time.Second
)

// SMTPMailer is the Mailer on an SMTP server.
type SMTPMailer struct {
	client    *gomail.Client
	sender    string
	recipient string
}

// NewSMTPMailer returns a mailer for settings, with extraOptions applied last. It connects once
// for each mail.
func NewSMTPMailer(settings config.Mail, extraOptions ...gomail.Option) (*SMTPMailer, error) {
	options := []gomail.Option{gomail.WithPort(settings.Port), gomail.WithTimeout(smtpTimeout)}
	switch settings.TLSMode {
	case config.TLSModeSTARTTLS:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case config.TLSModeImplicit:
		options = append(options, gomail.WithSSL())
	case config.TLSModeNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username),
			gomail.WithPassword(settings.Password),
		)
	}
	client, err := gomail.NewClient(settings.Host, append(options, extraOptions...)...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client: %w", err)
	}
	return &SMTPMailer{client: client, sender: settings.Sender, recipient: settings.Recipient}, nil
}

// SendMail implements Mailer.
func (m *SMTPMailer) SendMail(ctx context.Context, mail Mail) error {
	message := gomail.NewMsg()
	if err := errors.Join(message.From(m.sender), message.To(m.recipient)); err != nil {
		return fmt.Errorf("address mail: %w", err)
	}
	// A server without SMTPUTF8 can refuse a non-ASCII header. The body also contains the address.
	if mail.ReplyAddress != "" && isASCII(mail.ReplyAddress) {
		if err := message.ReplyTo(mail.ReplyAddress); err != nil {
			return ErrInvalidReplyAddress // err quotes the address, which must not reach the log.
		}
	}
	message.Subject(subject)
	// A constant Message-ID lets the mailbox discard a repeated delivery.
	message.SetMessageIDWithValue(mail.ID.String() + "@zonebell")
	message.SetBodyString(gomail.TypeTextPlain, mail.Body)
	if err := m.client.DialAndSendWithContext(ctx, message); err != nil {
		return fmt.Errorf("send mail: %w", err)
	}
	return nil
}

func isASCII(text string) bool {
	return !strings.ContainsFunc(text, func(character rune) bool { return character > unicode.MaxASCII })
}
