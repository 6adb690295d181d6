package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/labstack/echo/v5"

	"zonebell/server/api"
	"zonebell/server/internal/recordsync"
)

// cursorLayout keeps the microseconds that order the records of one push.
const cursorLayout = "2006-01-02T15:04:05.000000Z"

func (h *handlers) PushRecords(ctx context.Context, request api.PushRecordsRequestObject) (api.PushRecordsResponseObject, error) {
	records, rejections, err := h.decoder.Decode(*request.Body)
	if err != nil {
		return nil, err
	}
	quotaRejections, err := h.records.Push(ctx, getAccountID(ctx), records)
	if err != nil {
		return nil, err
	}
	rejections = append(rejections, quotaRejections...)
	for _, rejection := range rejections {
		h.rejectionCount.WithLabelValues(string(rejection.Code)).Inc()
	}
	return api.PushRecords200JSONResponse{RejectedRecords: rejections}, nil
}

func (h *handlers) PullRecords(ctx context.Context, request api.PullRecordsRequestObject) (api.PullRecordsResponseObject, error) {
	since := time.Unix(0, 0)
	if request.Params.Since != nil {
		since = *request.Params.Since
	}
	page, err := h.records.Pull(ctx, getAccountID(ctx), since)
	if err != nil {
		return nil, err
	}
	return pullResponse{
		Reminders:   page.Payloads[recordsync.KindReminder],
		Occurrences: page.Payloads[recordsync.KindOccurrence],
		Places:      page.Payloads[recordsync.KindPlace],
		NextSince:   page.NextSince.UTC().Format(cursorLayout),
		HasMore:     page.HasMore,
		SyncEpoch:   h.syncEpoch,
	}, nil
}

// pullResponse replaces the generated 200 response, which scans the payloads with the
// much slower encoding/json.
type pullResponse api.PullResponse

func (r pullResponse) VisitPullRecordsResponse(writer http.ResponseWriter) error {
	writer.Header().Set(echo.HeaderContentType, echo.MIMEApplicationJSON)
	body, err := json.Marshal(r)
	if err != nil {
		return err
	}
	_, err = writer.Write(body)
	return err
}
