package httpapi

import (
	"errors"
	"net/http"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/labstack/echo/v5"
)

var bodyOptions = json.JoinOptions(
	json.RejectUnknownMembers(true),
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
	if err == nil || errors.Is(err, echo.ErrStatusRequestEntityTooLarge) {
		return err
	}
	return echo.NewHTTPError(http.StatusBadRequest, "invalid JSON body: "+err.Error())
}
