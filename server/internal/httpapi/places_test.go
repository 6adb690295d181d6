package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zonebell/server/internal/apitest"
	"zonebell/server/internal/place"
)

func startServerWithPlaces(t *testing.T) *testServer {
	t.Helper()
	server := startServer(t)
	_, err := place.NewStore(server.db).Import(t.Context(), strings.NewReader(apitest.GeoNamesDump), nil)
	require.NoError(t, err)
	return server
}

func (c testClient) searchPlaces(query string) []apitest.Record {
	c.t.Helper()
	response := c.send(http.MethodGet, "/places/search?"+query, nil)
	require.Equal(c.t, http.StatusOK, response.Status, "body: %s", response.Body)
	return decodeBody[[]apitest.Record](c.t, response)
}

func TestSearchReturnsPlacesWithoutToken(t *testing.T) {
	places := startServerWithPlaces(t).searchPlaces("q=valencia")

	require.Len(t, places, 2)
	assert.Subset(t, places[0], apitest.Record{"name": "Valencia", "lat": 10.16202, "lon": -68.00765, "tz": "America/Caracas"})
}

func TestSearchRanksNearbyPlaceFirst(t *testing.T) {
	places := startServerWithPlaces(t).searchPlaces("q=valencia&lat=39.5&lon=-0.4")

	assert.Equal(t, "Europe/Madrid", places[0]["tz"])
}

func TestSearchWritesAddressInRequestedLanguage(t *testing.T) {
	places := startServerWithPlaces(t).searchPlaces("q=valencia&language=de")

	assert.Contains(t, places[1]["address"], "Spanien")
}

func TestSearchWithoutMatchReturnsEmptyArray(t *testing.T) {
	assert.Equal(t, []apitest.Record{}, startServerWithPlaces(t).searchPlaces("q=tokyo"))
}

func TestSearchResultIsValidInPush(t *testing.T) {
	server := startServerWithPlaces(t)

	rejections := server.newDevice().push(apitest.Batch{Places: server.searchPlaces("q=valencia")})

	assert.Empty(t, rejections)
}

func TestSearchRejectsInvalidParameters(t *testing.T) {
	server := startServer(t)

	for _, query := range []string{
		"",
		"q=",
		"q=" + strings.Repeat("a", 201),
		"q=tokyo&lat=35",
		"q=tokyo&lat=91&lon=0",
		"q=tokyo&lat=NaN&lon=0",
	} {
		response := server.send(http.MethodGet, "/places/search?"+query, nil)

		assertErrorResponse(t, response, http.StatusBadRequest, "invalid_request")
	}
}
