// Package feedback mails users' messages to the operator.
package feedback

import (
	"context"
	"errors"
	"net/mail"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zonebell/server/internal/job"
)

// DeliveryJobKind mails one Feedback.
const DeliveryJobKind job.Kind = "feedback:deliver"

// ErrInvalidReplyAddress does not quote the address, which is user text.
var ErrInvalidReplyAddress = errors.New("replyAddress is not a single mail address")

// Feedback is what a user submits. ReplyAddress and Diagnostics are optional.
type Feedback struct {
	Message      string `json:"message"`
	ReplyAddress string `json:"replyAddress"`
	Diagnostics  string `json:"diagnostics"`
}

// Mail has no recipient field: a Mailer sends only to the operator's address.
type Mail struct {
	// ID is the same in every attempt to deliver one Feedback.
	ID           uuid.UUID
	ReplyAddress string
	Body         string
}

// Mailer sends mail to the operator.
type Mailer interface {
	SendMail(ctx context.Context, mail Mail) error
}

type deliveryPayload struct {
	ID uuid.UUID `json:"id"`
	Feedback
}

// Submit validates feedback and adds the job that delivers it.
func Submit(ctx context.Context, db *gorm.DB, feedback Feedback) error {
	feedback.ReplyAddress = strings.TrimSpace(feedback.ReplyAddress)
	if feedback.ReplyAddress != "" && !isBareAddress(feedback.ReplyAddress) {
		return ErrInvalidReplyAddress
	}
	return job.Add(db.WithContext(ctx), DeliveryJobKind, deliveryPayload{ID: uuid.New(), Feedback: feedback})
}

// NewDeliveryHandler returns the handler for DeliveryJobKind.
func NewDeliveryHandler(mailer Mailer) job.Handler {
	return job.NewHandler(func(ctx context.Context, payload deliveryPayload) error {
		return mailer.SendMail(ctx, Mail{ID: payload.ID, ReplyAddress: payload.ReplyAddress, Body: formatBody(payload.Feedback)})
	})
}

// isBareAddress reports whether text is one address without a display name, comment or line break.
func isBareAddress(text string) bool {
	parsed, err := mail.ParseAddress(text)
	return err == nil && parsed.Address == text
}

func formatBody(feedback Feedback) string {
	sections := []string{feedback.Message}
	if feedback.ReplyAddress != "" {
		sections = append(sections, "Reply address: "+feedback.ReplyAddress)
	}
	if feedback.Diagnostics != "" {
		sections = append(sections, "Diagnostics:\n"+feedback.Diagnostics)
	}
	return strings.Join(sections, "\n\n") + "\n"
}
