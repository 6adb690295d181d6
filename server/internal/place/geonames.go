package place

import (
	"bufio"
	"cmp"
	"errors"
	"fmt"
	"io"
	"iter"
	"regexp"
	"strconv"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// The column indexes of a GeoNames dump: https://download.geonames.org/export/dump/readme.txt
const (
	columnID             = 0
	columnName           = 1
	columnASCIIName      = 2
	columnAlternateNames = 3
	columnLatitude       = 4
	columnLongitude      = 5
	columnFeatureClass   = 6
	columnFeatureCode    = 7
	columnCountryCode    = 8
	columnRegionCode     = 10
	columnPopulation     = 14
	columnTimeZone       = 17
	columnCount          = 19
)

const (
	maxNameLength       = 200
	maxRegionCodeLength = 20
	maxTimeZoneLength   = 64
)

var (
	countryCodePattern = regexp.MustCompile(`^([A-Z]{2})?$`)
	timeZonePattern    = regexp.MustCompile(`^[A-Za-z][\w+-]*(/[\w+-]+)*$`)
)

// errInvalidRow marks an error that affects one row only.
var errInvalidRow = errors.New("invalid row")

// geoNamesRow is a valid row of a GeoNames dump.
type geoNamesRow struct {
	id             int64
	name           string
	alternateNames []string
	coordinates    Coordinates
	featureClass   string
	featureCode    string
	countryCode    string
	regionCode     string
	population     int64
	timeZone       string
}

// decodeGeoNames yields a row or an error for each line of dump that is not blank. The sequence
// continues after an error that wraps errInvalidRow and ends after any other.
//
// It does not use encoding/csv, because GeoNames has no quoting and names can start with a quote.
func decodeGeoNames(dump io.Reader) iter.Seq2[geoNamesRow, error] {
	return func(yield func(geoNamesRow, error) bool) {
		scanner := bufio.NewScanner(transform.NewReader(dump, unicode.BOMOverride(transform.Nop)))
		lineNumber := 1
		for ; scanner.Scan(); lineNumber++ {
			line := scanner.Text()
			if strings.TrimSpace(line) == "" {
				continue
			}
			row, err := parseGeoNamesLine(line)
			if err != nil {
				err = fmt.Errorf("line %d: %w: %w", lineNumber, errInvalidRow, err)
			}
			if !yield(row, err) {
				return
			}
		}
		if err := scanner.Err(); err != nil {
			yield(geoNamesRow{}, fmt.Errorf("read line %d: %w", lineNumber, err))
		}
	}
}

func parseGeoNamesLine(line string) (geoNamesRow, error) {
	columns, err := splitColumns(line)
	if err != nil {
		return geoNamesRow{}, err
	}
	id, err := parseNonNegativeInteger("id", columns[columnID])
	if err != nil {
		return geoNamesRow{}, err
	}
	population, err := parseNonNegativeInteger("population", cmp.Or(columns[columnPopulation], "0"))
	if err != nil {
		return geoNamesRow{}, err
	}
	coordinates, err := parseCoordinates(columns[columnLatitude], columns[columnLongitude])
	if err != nil {
		return geoNamesRow{}, err
	}
	row := geoNamesRow{
		id:             id,
		name:           columns[columnName],
		alternateNames: parseAlternateNames(columns),
		coordinates:    coordinates,
		featureClass:   columns[columnFeatureClass],
		featureCode:    columns[columnFeatureCode],
		countryCode:    columns[columnCountryCode],
		regionCode:     columns[columnRegionCode],
		population:     population,
	}
	// The zone is optional, so a malformed one does not invalidate the row.
	if timeZone := columns[columnTimeZone]; len(timeZone) <= maxTimeZoneLength && timeZonePattern.MatchString(timeZone) {
		row.timeZone = timeZone
	}
	return row, row.validate()
}

func (r geoNamesRow) validate() error {
	if length := utf8.RuneCountInString(r.name); length == 0 || length > maxNameLength {
		return fmt.Errorf("name has %d characters, expected 1 to %d", length, maxNameLength)
	}
	if !countryCodePattern.MatchString(r.countryCode) {
		return fmt.Errorf("country code is %.40q, expected two uppercase letters", r.countryCode)
	}
	if len(r.regionCode) > maxRegionCodeLength {
		return fmt.Errorf("admin1 code has %d bytes, expected at most %d", len(r.regionCode), maxRegionCodeLength)
	}
	return nil
}

func splitColumns(line string) ([]string, error) {
	if !utf8.ValidString(line) || strings.ContainsRune(line, 0) {
		return nil, errors.New("invalid UTF-8 or a NUL byte")
	}
	columns := strings.Split(line, "\t")
	if len(columns) != columnCount {
		return nil, fmt.Errorf("%d tab-separated columns, expected %d", len(columns), columnCount)
	}
	for index, column := range columns {
		columns[index] = strings.TrimSpace(column)
	}
	return columns, nil
}

func parseNonNegativeInteger(columnLabel, text string) (int64, error) {
	value, err := strconv.ParseInt(text, 10, 64)
	if err != nil || value < 0 {
		return 0, fmt.Errorf("%s is %.40q, expected a non-negative integer", columnLabel, text)
	}
	return value, nil
}

func parseCoordinates(latText, lonText string) (Coordinates, error) {
	lat, latErr := strconv.ParseFloat(latText, 64)
	lon, lonErr := strconv.ParseFloat(lonText, 64)
	coordinates := Coordinates{Lat: lat, Lon: lon}
	if latErr != nil || lonErr != nil || !coordinates.isValid() {
		return Coordinates{}, fmt.Errorf(
			"latitude and longitude are %.40q and %.40q, expected decimal degrees", latText, lonText)
	}
	return coordinates.round(), nil
}

// parseAlternateNames includes the ASCII name, which can be another spelling ("Koeln" for "Köln").
func parseAlternateNames(columns []string) []string {
	names := strings.FieldsFunc(columns[columnAlternateNames], func(r rune) bool { return r == ',' })
	if asciiName := columns[columnASCIIName]; asciiName != "" && asciiName != columns[columnName] {
		names = append(names, asciiName)
	}
	return names
}
