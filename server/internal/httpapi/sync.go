package httpapi

import (
	"context"
	"time"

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
	return api.PullRecords200JSONResponse{
		Reminders:   page.Payloads[recordsync.KindReminder],
		Occurrences: page.Payloads[recordsync.KindOccurrence],
		Places:      page.Payloads[recordsync.KindPlace],
		NextSince:   page.NextSince.UTC().Format(cursorLayout),
		HasMore:     page.HasMore,
		SyncEpoch:   h.syncEpoch,
	}, nil
}
