package place

import (
	"bufio"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"
)

func decodeDump(dump string) (rows []geoNamesRow, errorMessages []string) {
	for row, err := range decodeGeoNames(strings.NewReader(dump)) {
		if err != nil {
			errorMessages = append(errorMessages, err.Error())
		} else {
			rows = append(rows, row)
		}
	}
	return rows, errorMessages
}

func TestDecodeGeoNamesReadsEveryUsedColumn(t *testing.T) {
	rows, _ := decodeDump("2886242\tKöln\tKoeln\tCologne,ケルン\t50.93333\t6.95\tP\tPPLA2\tDE\t\t07\t053\t05315\t" +
		"05315000\t963395\t\t58\tEurope/Berlin\t2020-11-12\n")

	assert.Equal(t, []geoNamesRow{{
		id:             2886242,
		name:           "Köln",
		alternateNames: []string{"Cologne", "ケルン", "Koeln"},
		coordinates:    Coordinates{Lat: 50.93333, Lon: 6.95},
		featureClass:   "P",
		featureCode:    "PPLA2",
		countryCode:    "DE",
		regionCode:     "07",
		population:     963395,
		timeZone:       "Europe/Berlin",
	}}, rows)
}

func TestDecodeGeoNamesReadsResavedFileLikeOriginal(t *testing.T) {
	original := readFixture(t)
	expectedRows, _ := decodeDump(original)
	utf16, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(original)
	require.NoError(t, err)

	for name, dump := range map[string]string{
		"UTF-8 byte order mark": "\ufeff" + original,
		"UTF-16":                utf16,
		"CRLF":                  strings.ReplaceAll(original, "\n", "\r\n"),
		"blank lines":           strings.ReplaceAll(original, "\n", "\n\t\t\n\n"),
		"no final newline":      strings.TrimSuffix(original, "\n"),
		"padded columns":        strings.ReplaceAll(original, "\t", " \t "),
	} {
		t.Run(name, func(t *testing.T) {
			rows, errorMessages := decodeDump(dump)

			assert.Empty(t, errorMessages)
			assert.Equal(t, expectedRows, rows)
		})
	}
}

func TestDecodeGeoNamesDescribesInvalidRow(t *testing.T) {
	for expected, overrides := range map[string]columnValues{
		`id is "x", expected a non-negative integer`:                          {columnID: "x"},
		`population is "-1", expected a non-negative integer`:                 {columnPopulation: "-1"},
		`name has 0 characters, expected 1 to 200`:                            {columnName: " "},
		`name has 201 characters, expected 1 to 200`:                          {columnName: strings.Repeat("東", 201)},
		`latitude and longitude are "NaN" and "0", expected decimal degrees`:  {columnLatitude: "NaN", columnLongitude: "0"},
		`latitude and longitude are "0" and "181", expected decimal degrees`:  {columnLatitude: "0", columnLongitude: "181"},
		`latitude and longitude are "33,6" and "0", expected decimal degrees`: {columnLatitude: "33,6", columnLongitude: "0"},
		`country code is "USA", expected two uppercase letters`:               {columnCountryCode: "USA"},
		`admin1 code has 21 bytes, expected at most 20`:                       {columnRegionCode: strings.Repeat("1", 21)},
		`20 tab-separated columns, expected 19`:                               {columnName: "Par\tis"},
		`invalid UTF-8 or a NUL byte`:                                         {columnName: "K\xf6ln"},
	} {
		t.Run(expected, func(t *testing.T) {
			_, errorMessages := decodeDump(buildLine(nil) + buildLine(overrides))

			assert.Equal(t, []string{"line 2: invalid row: " + expected}, errorMessages)
		})
	}
}

func TestDecodeGeoNamesDropsOnlyMalformedTimeZone(t *testing.T) {
	for _, timeZone := range []string{"Asia/ Bangkok", "Asia/", "Asia//Bangkok", strings.Repeat("A", 65)} {
		t.Run(timeZone, func(t *testing.T) {
			rows, _ := decodeDump(buildLine(columnValues{columnTimeZone: timeZone}))

			require.Len(t, rows, 1)
			assert.Empty(t, rows[0].timeZone)
		})
	}
}

func TestDecodeGeoNamesStopsAtOverlongLine(t *testing.T) {
	rows, errorMessages := decodeDump(strings.Repeat("a", bufio.MaxScanTokenSize+1) + "\n" + buildLine(nil))

	assert.Empty(t, rows)
	assert.Equal(t, []string{"read line 1: bufio.Scanner: token too long"}, errorMessages)
}

func FuzzDecodeGeoNamesYieldsStorableFeatures(f *testing.F) {
	const vectorPattern = `^('[wnac]/[^'\\\s\x00]*' ?)*$`
	f.Add(buildLine(nil))
	f.Add("\ufeff" + buildLine(columnValues{columnName: "St. O'Hare", columnAlternateNames: "ORD,東京,\\"}))
	f.Add("\xff\xfe1\x00\t\x00")

	f.Fuzz(func(t *testing.T, dump string) {
		rows, _ := decodeDump(dump)
		for _, row := range rows {
			feature := newFeature(row, kindAirport)
			text := feature.Name + feature.NormalizedName + feature.RegionCode + feature.Lexemes

			require.True(t, utf8.ValidString(text))
			require.NotContains(t, text, "\x00")
			require.Regexp(t, vectorPattern, feature.Lexemes)
			require.InDelta(t, 0, feature.Lat, 90)
			require.InDelta(t, 0, feature.Lon, 180)
			require.Positive(t, feature.Importance)
		}
	})
}
