package httpapi

import (
	"context"
	"net/http"

	"github.com/labstack/echo/v5"

	"zonebell/server/api"
	"zonebell/server/internal/place"
)

func (h *handlers) SearchPlaces(ctx context.Context, request api.SearchPlacesRequestObject) (api.SearchPlacesResponseObject, error) {
	params := request.Params
	if (params.Lat == nil) != (params.Lon == nil) {
		return nil, echo.NewHTTPError(http.StatusBadRequest, "lat and lon must be given together")
	}
	query := place.Query{Text: params.Q}
	if params.Language != nil {
		query.Language = *params.Language
	}
	if params.Lat != nil {
		query.Near = &place.Coordinates{Lat: *params.Lat, Lon: *params.Lon}
	}

	matches, err := h.places.Search(ctx, query)
	if err != nil {
		return nil, err
	}
	response := make(api.SearchPlaces200JSONResponse, len(matches))
	for index, match := range matches {
		response[index] = api.Place{
			ID:         match.ID,
			Name:       match.Name,
			Address:    match.Address,
			Lat:        &match.Lat,
			Lon:        &match.Lon,
			ProviderID: &match.ProviderID,
		}
		if match.TimeZone != "" {
			response[index].Tz = &match.TimeZone
		}
	}
	return response, nil
}
