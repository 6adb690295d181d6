package httpapi

import (
	"errors"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/labstack/echo/v5"
	openapimiddleware "github.com/oapi-codegen/echo-v5-middleware"
)

// validateRequests checks the parameters and the body of a request against document.
func validateRequests(document *openapi3.T) echo.MiddlewareFunc {
	return openapimiddleware.OapiRequestValidatorWithOptions(document, &openapimiddleware.Options{
		Options: openapi3filter.Options{
			AuthenticationFunc: openapi3filter.NoopAuthenticationFunc,
			// Only MultiErrorHandler receives the structured errors.
			MultiError: true,
		},
		MultiErrorHandler: func(violations openapi3.MultiError) *echo.HTTPError {
			return echo.NewHTTPError(http.StatusBadRequest, describeViolation(violations))
		},
	})
}

// describeViolation names the first invalid field and its rule. kin-openapi's own message also
// contains the whole schema and the user's text.
func describeViolation(err error) string {
	requestError, ok := errors.AsType[*openapi3filter.RequestError](err)
	if !ok {
		return "the request is invalid"
	}
	path := []string{"body"}
	if requestError.Parameter != nil {
		path = []string{requestError.Parameter.Name}
	}
	reason := "missing or malformed"
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](requestError); ok {
		path = append(path, schemaError.JSONPointer()...)
		reason = "violates the schema rule " + schemaError.SchemaField
	}
	return strings.Join(path, ".") + ": " + reason
}
