package httpapi

import (
	"context"

	"zonebell/server/api"
	"zonebell/server/internal/feedback"
)

func (h *handlers) SendFeedback(ctx context.Context, request api.SendFeedbackRequestObject) (api.SendFeedbackResponseObject, error) {
	err := feedback.Submit(ctx, h.db, feedback.Feedback{
		Message:      request.Body.Message,
		ReplyAddress: request.Body.ReplyAddress,
		Diagnostics:  request.Body.Diagnostics,
	})
	if err != nil {
		return nil, err
	}
	return api.SendFeedback202Response{}, nil
}
