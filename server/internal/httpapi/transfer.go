package httpapi

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"mime/multipart"
	"net/http"
	"os"
	"time"

	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"
)

// replaceTimeouts overrides the server's timeouts, which are too short for a large file on a
// mobile connection.
func replaceTimeouts(timeout time.Duration) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return middleware.ContextTimeout(timeout)(func(c *echo.Context) error {
			controller := http.NewResponseController(c.Response())
			deadline := time.Now().Add(timeout)
			err := errors.Join(controller.SetReadDeadline(deadline), controller.SetWriteDeadline(deadline.Add(writeTimeout)))
			if err != nil {
				return fmt.Errorf("extend connection deadlines: %w", err)
			}
			return next(c)
		})
	}
}

// copyFormPart streams the part called name into destination and returns its size. React Native
// sends a string as a part without a file name, which Context.MultipartForm would keep in memory.
func copyFormPart(destination *os.File, form *multipart.Reader, name string, maxByteCount int64) (int64, error) {
	for {
		part, err := form.NextPart()
		if errors.Is(err, io.EOF) {
			return 0, echo.NewHTTPError(http.StatusBadRequest, fmt.Sprintf("the form has no part named %q", name))
		}
		if err != nil {
			return 0, convertCopyError(err)
		}
		if part.FormName() != name {
			continue
		}
		byteCount, err := io.Copy(destination, io.LimitReader(part, maxByteCount+1))
		if err != nil {
			return 0, convertCopyError(err)
		}
		if byteCount > maxByteCount {
			return 0, echo.ErrStatusRequestEntityTooLarge
		}
		return byteCount, nil
	}
}

// convertCopyError makes a failure to read the request a 400.
func convertCopyError(err error) error {
	_, isWriteError := errors.AsType[*fs.PathError](err)
	if isWriteError || errors.Is(err, echo.ErrStatusRequestEntityTooLarge) {
		return err
	}
	return echo.NewHTTPError(http.StatusBadRequest, "the multipart body is malformed or incomplete")
}
