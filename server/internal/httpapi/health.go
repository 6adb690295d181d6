package httpapi

import (
	"context"
	"time"

	"github.com/labstack/echo/v5"

	"zonebell/server/api"
	"zonebell/server/internal/database"
)

const readinessTimeout = 2 * time.Second

func (h *handlers) CheckLiveness(context.Context, api.CheckLivenessRequestObject) (api.CheckLivenessResponseObject, error) {
	return api.CheckLiveness200JSONResponse{Status: "ok"}, nil
}

func (h *handlers) CheckReadiness(ctx context.Context, _ api.CheckReadinessRequestObject) (api.CheckReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := database.Ping(ctx, h.db); err != nil {
		return nil, echo.ErrServiceUnavailable.Wrap(err)
	}
	return api.CheckReadiness200JSONResponse{Status: "ok"}, nil
}
