package httpapi

import (
	"encoding/json"
	"errors"
	"io"
	"net/http"

	"github.com/labstack/echo/v5"
)

// strictJSONBinder decodes a body as exactly one JSON value without unknown fields. Echo's default
// binder ignores an empty body, a form and unknown fields, so a push would succeed without storing them.
type strictJSONBinder struct{}

// Bind implements echo.Binder.
func (strictJSONBinder) Bind(c *echo.Context, target any) error {
	err := decodeSingleValue(c.Request().Body, target)
	if err == nil || errors.Is(err, echo.ErrStatusRequestEntityTooLarge) {
		return err
	}
	return echo.NewHTTPError(http.StatusBadRequest, "invalid JSON body: "+err.Error())
}

func decodeSingleValue(body io.Reader, target any) error {
	decoder := json.NewDecoder(body)
	decoder.DisallowUnknownFields()
	if err := decoder.Decode(target); err != nil {
		return err
	}
	if _, err := decoder.Token(); !errors.Is(err, io.EOF) {
		return errors.Join(errors.New("unexpected data after the first value"), err)
	}
	return nil
}
