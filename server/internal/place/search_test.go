package place

import (
	"math"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func TestSearchRanksIntendedPlaceFirst(t *testing.T) {
	store := newStoreWithDump(t, readFixture(t))

	for _, test := range []struct{ name, text, expected string }{
		{"station", "Tokyo Station", "Tokyo Station: Tokyo, Japan"},
		{"IATA code", "NRT", "Narita International Airport: Narita, Chiba, Japan"},
		{"IATA code that its city also lists", "muc", "Munich International Airport: Munich, Bavaria, Germany"},
		{"uppercase IATA code before a prefix", "SAN", "San Diego International Airport: California, United States"},
		{"airport without its city", "heathrow", "London Heathrow Airport: London, England, United Kingdom"},
		{"omitted diacritics", "sao paulo", "São Paulo: Brazil"},
		{"local name of a city stored in English", "munchen", "Munich: Bavaria, Germany"},
		{"English name of a city stored in French", "geneva", "Genève: Geneva, Switzerland"},
		{"prefix of a primary name before an alternate name", "san fran", "San Francisco: California, United States"},
		{"whole name before a word of a larger city", "york", "York: England, United Kingdom"},
		{"omitted space", "newyork", "New York City: New York, United States"},
		{"larger of two namesakes", "paris", "Paris: Île-de-France, France"},
		{"region", "bali", "Bali: Indonesia"},
		{"Japanese", "東京", "Tokyo: Japan"},
		{"Korean", "서울", "Seoul: South Korea"},
		{"uppercase Cyrillic", "МОСКВА", "Moscow: Russia"},
		{"transposition in one word of a name", "frankfrut", "Frankfurt am Main: Hesse, Germany"},
		{"transposition in a short name", "lodnon", "London: England, United Kingdom"},
		{"typo in an alternate name", "munchne", "Munich: Bavaria, Germany"},
		{"typo in one of two tokens", "tokoy station", "Tokyo Station: Tokyo, Japan"},
		{"two typos in one token", "cincinatti", "Cincinnati: Ohio, United States"},
		{"typo in a village", "zermmatt", "Zermatt: Valais, Switzerland"},
		{"Saint for St.", "saint louis", "St. Louis: Missouri, United States"},
		{"St for Saint", "st petersburg", "Saint Petersburg: St.-Petersburg, Russia"},
		{"Ft for Fort", "ft worth", "Fort Worth: Texas, United States"},
		{"St as a prefix", "tokyo st", "Tokyo Station: Tokyo, Japan"},
		{"with a region", "paris texas", "Paris: Texas, United States"},
		{"with a region abbreviation", "Paris, TX", "Paris: Texas, United States"},
		{"with a country", "london canada", "London: Ontario, Canada"},
		{"with the prefix of a country", "cambridge united sta", "Cambridge: Massachusetts, United States"},
		{"with a country code", "cambridge usa", "Cambridge: Massachusetts, United States"},
		{"with a country in another language", "kanada london", "London: Ontario, Canada"},
		{"with a city", "shinjuku tokyo", "Shinjuku Station: Tokyo, Japan"},
	} {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, test.expected, searchFirstLabel(t, store, Query{Text: test.text}))
		})
	}
}

func TestSearchReturnsEveryField(t *testing.T) {
	store := newStoreWithDump(t, buildLine(nil))

	assert.Equal(t, []Place{{
		ID:         uuid.MustParse("328cc375-aea9-5850-b73e-d4e262c6d78f"),
		Name:       "Paris",
		Address:    "United States",
		Lat:        33.66094,
		Lon:        -95.55551,
		ProviderID: "geonames:4717560",
		TimeZone:   "America/Chicago",
	}}, searchPlaces(t, store, Query{Text: "paris"}))
}

func TestSearchWeighsProximityAgainstImportance(t *testing.T) {
	store := newStoreWithDump(t, readFixture(t))

	for _, test := range []struct {
		name     string
		near     Coordinates
		expected string
	}{
		{"at the smaller place", Coordinates{Lat: 33.66094, Lon: -95.55551}, "Paris: Texas, United States"},
		{"150 km from it", Coordinates{Lat: 32.8, Lon: -96.8}, "Paris: Texas, United States"},
		{"2000 km from it", Coordinates{Lat: 40.7, Lon: -74}, "Paris: Île-de-France, France"},
		{"at its antipode", Coordinates{Lat: -33.66094, Lon: 84.44449}, "Paris: Île-de-France, France"},
		{"at the smallest latitude", Coordinates{Lat: math.SmallestNonzeroFloat64}, "Paris: Île-de-France, France"},
	} {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, test.expected, searchFirstLabel(t, store, Query{Text: "paris", Near: &test.near}))
		})
	}
}

func TestSearchTranslatesCountry(t *testing.T) {
	store := newStoreWithDump(t, readFixture(t))

	for language, expectedCountry := range map[string]string{
		"de": "Deutschland", "en": "Germany", "es": "Alemania", "ja": "ドイツ", "ko": "독일",
		"zh-Hans": "德国", "zh-Hant": "德國", "unsupported": "Germany",
	} {
		t.Run(language, func(t *testing.T) {
			label := searchFirstLabel(t, store, Query{Text: "munich", Language: language})

			assert.Equal(t, "Munich: Bavaria, "+expectedCountry, label)
		})
	}
}

func TestSearchUsesCurrentNameOfRenamedCountry(t *testing.T) {
	store := newStoreWithDump(t, readFixture(t))

	assert.Equal(t, "Skopje: Grad Skopje, North Macedonia", searchFirstLabel(t, store, Query{Text: "skopje"}))
}

func TestSearchTreatsOperatorsAsSeparators(t *testing.T) {
	store := newStoreWithDump(t, readFixture(t))

	for _, text := range []string{
		"paris%texas", "paris_texas", `"paris" 'texas'`, `paris\ texas\`, "paris | texas", "paris & !texas",
		"(paris <-> texas:*", "paris'; -- texas", "paris ? @texas $", "paris\x00texas", "paris\xfftexas",
	} {
		t.Run(text, func(t *testing.T) {
			assert.Equal(t, []string{"Paris: Texas, United States"}, searchLabels(t, store, Query{Text: text}))
		})
	}
}

func TestSearchReturnsEmptySliceWithoutMatch(t *testing.T) {
	store := newStoreWithDump(t, readFixture(t))

	for name, text := range map[string]string{
		"unknown name":                  "xqzzyvw",
		"wildcard":                      "%",
		"emoji":                         "🗼",
		"longest token":                 strings.Repeat("a", maxQueryLength),
		"most tokens":                   strings.Repeat("a ", maxQueryLength/2),
		"text that normalization grows": strings.Repeat("㌖", maxQueryLength),
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, []Place{}, searchPlaces(t, store, Query{Text: text}))
		})
	}
}

func TestSearchRanksCorrectedCapitalAboveAccidentalPrefixMatch(t *testing.T) {
	capital := buildLine(columnValues{
		columnID: "1", columnName: "Beirut", columnCountryCode: "LB", columnPopulation: "1916100", columnFeatureCode: "PPLC",
	})
	village := buildLine(columnValues{
		columnID: "2", columnName: "Bierutów", columnCountryCode: "PL", columnPopulation: "5000",
	})
	store := newStoreWithDump(t, capital+village)

	labels := searchLabels(t, store, Query{Text: "bierut"})

	assert.Equal(t, []string{"Beirut: Lebanon", "Bierutów: Poland"}, labels)
}

func TestSearchPrefersTypedAbbreviationAmongSimilarPlaces(t *testing.T) {
	abbreviated := buildLine(columnValues{columnID: "1", columnName: "St. Louis", columnPopulation: "300000"})
	spelledOut := buildLine(columnValues{
		columnID: "2", columnName: "Saint-Louis", columnCountryCode: "SN", columnPopulation: "400000",
	})
	store := newStoreWithDump(t, abbreviated+spelledOut)

	labels := searchLabels(t, store, Query{Text: "st louis"})

	assert.Equal(t, []string{"St. Louis: United States", "Saint-Louis: Senegal"}, labels)
}

func TestSearchOmitsRegionNamedAfterItsDominantCity(t *testing.T) {
	region := buildLine(columnValues{
		columnID: "1", columnName: "State of Paris", columnAlternateNames: "Paris",
		columnFeatureClass: "A", columnFeatureCode: "ADM1", columnPopulation: "100000",
	})
	store := newStoreWithDump(t, buildLine(nil)+region)

	assert.Equal(t, []string{"Paris: State of Paris, United States"}, searchLabels(t, store, Query{Text: "paris"}))
}

func TestSearchLimitsResultCount(t *testing.T) {
	store := newStoreWithDump(t, buildTownLines(30))

	assert.Len(t, searchPlaces(t, store, Query{Text: "town"}), 10)
}

func TestSearchOmitsIndistinguishableResults(t *testing.T) {
	store := newStoreWithDump(t, buildLine(nil)+buildLine(columnValues{columnID: "1"}))

	assert.Equal(t, []string{"Paris: United States"}, searchLabels(t, store, Query{Text: "paris"}))
}

func TestSearchFindsVillageByItsWholeShortName(t *testing.T) {
	store := newStoreWithDump(t, buildLine(columnValues{columnName: "Å", columnPopulation: "100"}))

	assert.Equal(t, []string{"Å: United States"}, searchLabels(t, store, Query{Text: "a"}))
}

func TestSearchRejectsInvalidQuery(t *testing.T) {
	store := newEmptyStore(t)

	for name, query := range map[string]Query{
		"empty text":            {Text: ""},
		"blank text":            {Text: " \t\u3000"},
		"overlong text":         {Text: strings.Repeat("a", maxQueryLength+1)},
		"latitude out of range": {Text: "paris", Near: &Coordinates{Lat: 91}},
		"NaN longitude":         {Text: "paris", Near: &Coordinates{Lon: math.NaN()}},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := store.Search(t.Context(), query)

			assert.ErrorIs(t, err, ErrInvalidQuery)
		})
	}
}
