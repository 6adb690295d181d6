// Package instant reads and writes points in time in the form of JavaScript's toISOString.
package instant

import (
	"errors"
	"strings"
	"time"
)

const layout = "2006-01-02T15:04:05.000Z"

// ErrInvalid does not quote the input, which may be user text.
var ErrInvalid = errors.New("not an RFC 3339 instant in the UTC years 0000 to 9999")

// Instant is a time that is encoded in UTC with exactly three fractional digits.
type Instant time.Time

// Parse reads an RFC 3339 instant with any offset and truncates it to milliseconds.
func Parse(text string) (time.Time, error) {
	parsed, err := time.Parse(time.RFC3339, text)
	if err != nil {
		return time.Time{}, ErrInvalid
	}
	utc := parsed.UTC()
	if utc.Year() < 0 || utc.Year() > 9999 {
		return time.Time{}, ErrInvalid
	}
	return utc.Truncate(time.Millisecond), nil
}

// Format writes value as toISOString does.
func Format(value time.Time) string {
	return value.UTC().Format(layout)
}

// Normalize returns text, which Parse must accept, in the form that Format writes.
func Normalize(text string) string {
	// At this length, valid text with three fractional digits can only end in Z.
	if len(text) == len(layout) && strings.IndexByte(text, '.') == strings.IndexByte(layout, '.') {
		return text
	}
	parsed, _ := Parse(text)
	return Format(parsed)
}

// MarshalText implements encoding.TextMarshaler.
func (i Instant) MarshalText() ([]byte, error) {
	return []byte(Format(time.Time(i))), nil
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (i *Instant) UnmarshalText(text []byte) error {
	parsed, err := Parse(string(text))
	*i = Instant(parsed)
	return err
}
