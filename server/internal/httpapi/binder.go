package httpapi

import (
	jsonv1 "encoding/json"
	"errors"
	"net/http"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/labstack/echo/v5"

	"zonebell/server/internal/recordsync"
)

var bodyOptions = json.JoinOptions(
	json.RejectUnknownMembers(true),
	json.WithUnmarshalers(json.UnmarshalFromFunc(checkRecordArrayLength)),
	// These defects in one pushed record must not fail the whole request.
	jsontext.AllowInvalidUTF8(true),
	jsontext.AllowDuplicateNames(true),
)

// strictJSONBinder decodes a body as exactly one JSON value without unknown fields. Echo's default
// binder ignores an empty body, a form and unknown fields, so a push would succeed without storing them.
type strictJSONBinder struct{}

// Bind implements echo.Binder.
func (strictJSONBinder) Bind(c *echo.Context, target any) error {
	err := json.UnmarshalRead(c.Request().Body, target, bodyOptions)
	if errors.Is(err, recordsync.ErrTooManyRecords) {
		return recordsync.ErrTooManyRecords
	}
	if err == nil || errors.Is(err, echo.ErrStatusRequestEntityTooLarge) {
		return err
	}
	return echo.NewHTTPError(http.StatusBadRequest, "invalid JSON body: "+err.Error())
}

// checkRecordArrayLength runs before each record of a push is decoded. It stops at the first one over
// the limit, since a body within the size limit can contain millions of array elements.
func checkRecordArrayLength(decoder *jsontext.Decoder, _ *jsonv1.RawMessage) error {
	if _, decodedCount := decoder.StackIndex(decoder.StackDepth()); decodedCount >= recordsync.MaxPushRecordCount {
		return recordsync.ErrTooManyRecords
	}
	return errors.ErrUnsupported // The json package then decodes the record as usual.
}
