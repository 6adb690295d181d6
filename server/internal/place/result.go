package place

import (
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
)

const (
	maxResultCount = 10
	// maxCandidateCount leaves room for the duplicates that buildResults removes.
	maxCandidateCount = 2 * maxResultCount
)

// candidate is a row of the places table that matches a query.
type candidate struct {
	GeonameID   int64
	Name        string
	CityName    string
	RegionName  string
	CountryCode string
	Lat         float64
	Lon         float64
	TimeZone    string
	Score       float64
}

// buildResults keeps the order of candidates. Of several with the same name and address, which a
// user cannot distinguish, it keeps the first.
func buildResults(candidates []candidate, languageTag string) []Place {
	results := []Place{}
	for _, candidate := range candidates {
		result := candidate.toPlace(languageTag)
		isDuplicate := slices.ContainsFunc(results, func(other Place) bool {
			return other.Name == result.Name && other.Address == result.Address
		})
		if !isDuplicate && len(results) < maxResultCount {
			results = append(results, result)
		}
	}
	return results
}

func (c candidate) toPlace(languageTag string) Place {
	return Place{
		ID:         uuid.NewSHA1(uuid.NameSpaceURL, fmt.Appendf(nil, "https://sws.geonames.org/%d/", c.GeonameID)),
		Name:       c.Name,
		Address:    c.formatAddress(languageTag),
		Lat:        c.Lat,
		Lon:        c.Lon,
		ProviderID: fmt.Sprintf("geonames:%d", c.GeonameID),
		TimeZone:   c.TimeZone,
	}
}

// formatAddress joins city, region and country, and omits a part that repeats the preceding one
// or, except for the country, the name of the place.
func (c candidate) formatAddress(languageTag string) string {
	var parts []string
	for _, part := range []string{c.CityName, c.RegionName} {
		if part != "" && part != c.Name {
			parts = append(parts, part)
		}
	}
	if countryName := getCountryName(c.CountryCode, languageTag); countryName != "" {
		parts = append(parts, countryName)
	}
	return strings.Join(slices.Compact(parts), ", ")
}
