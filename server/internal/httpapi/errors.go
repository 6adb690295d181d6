package httpapi

import (
	"context"
	"errors"
	"net/http"

	"github.com/labstack/echo/v5"

	"zonebell/server/api"
	"zonebell/server/internal/account"
	"zonebell/server/internal/backup"
	"zonebell/server/internal/feedback"
	"zonebell/server/internal/place"
	"zonebell/server/internal/recordsync"
)

// statusClientClosedRequest keeps a client's disconnection out of the 5xx logs and metrics.
const statusClientClosedRequest = 499

// statusByError lists the errors of other packages whose message is returned to the client.
var statusByError = map[error]int{
	account.ErrMalformedKey:         http.StatusBadRequest,
	account.ErrInvalidToken:         http.StatusUnauthorized,
	account.ErrNotFound:             http.StatusUnauthorized,
	account.ErrDeleted:              http.StatusGone,
	backup.ErrInvalidExport:         http.StatusBadRequest,
	backup.ErrNotFound:              http.StatusNotFound,
	feedback.ErrInvalidReplyAddress: http.StatusBadRequest,
	http.ErrMissingBoundary:         http.StatusBadRequest,
	http.ErrNotMultipart:            http.StatusBadRequest,
	place.ErrInvalidQuery:           http.StatusBadRequest,
	recordsync.ErrTooManyRecords:    http.StatusRequestEntityTooLarge,
}

var codeByStatus = map[int]string{
	http.StatusBadRequest:            "invalid_request",
	http.StatusUnauthorized:          "unauthorized",
	http.StatusNotFound:              "not_found",
	http.StatusMethodNotAllowed:      "method_not_allowed",
	http.StatusGone:                  "account_deleted",
	http.StatusRequestEntityTooLarge: "payload_too_large",
	http.StatusTooManyRequests:       "rate_limited",
	http.StatusInternalServerError:   "internal_error",
	http.StatusNotImplemented:        "not_configured",
	http.StatusServiceUnavailable:    "unavailable",
}

// handleError writes err as an api.Error.
func handleError(c *echo.Context, err error) {
	if response, _ := echo.UnwrapResponse(c.Response()); response != nil && response.Committed {
		return
	}
	status, message := describeError(err)
	code, ok := codeByStatus[status]
	if !ok {
		code = codeByStatus[status/100*100]
	}
	if status == http.StatusUnauthorized {
		c.Response().Header().Set(echo.HeaderWWWAuthenticate, "Bearer")
	}
	_ = c.JSON(status, api.Error{Code: code, Message: message}) // It fails only if the client is gone.
}

// describeError returns the status of err and a message without internal details.
func describeError(err error) (status int, message string) {
	for knownError, status := range statusByError {
		if errors.Is(err, knownError) {
			return status, err.Error()
		}
	}
	if errors.Is(err, context.Canceled) {
		return statusClientClosedRequest, "the client closed the request"
	}
	if httpError, ok := errors.AsType[*echo.HTTPError](err); ok && httpError.Message != "" {
		return httpError.Code, httpError.Message
	}
	status = echo.StatusCode(err)
	if status == 0 {
		status = http.StatusInternalServerError
	}
	return status, http.StatusText(status)
}
