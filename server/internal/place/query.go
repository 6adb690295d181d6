package place

import (
	"errors"
	"fmt"
	"strings"
	"unicode/utf8"
)

// maxQueryLength is the maximum length of Query.Text in code points.
const maxQueryLength = 200

// ErrInvalidQuery means that the text of a query is blank or too long, or that its coordinates are
// out of range. The error message never contains the text or the coordinates.
var ErrInvalidQuery = errors.New("invalid query")

// Query is the input of a search.
type Query struct {
	// Text is what the user typed. It has no operators.
	Text string
	// Language selects the language of country names: de, en, es, ja, ko, zh-Hans or zh-Hant. Any
	// other value means en.
	Language string
	// Near, unless nil, raises the rank of nearby places.
	Near *Coordinates
}

func (q Query) validate() error {
	if length := utf8.RuneCountInString(q.Text); length > maxQueryLength {
		return fmt.Errorf("%w: text has %d characters, expected at most %d", ErrInvalidQuery, length, maxQueryLength)
	}
	if strings.TrimSpace(q.Text) == "" {
		return fmt.Errorf("%w: text is blank", ErrInvalidQuery)
	}
	if q.Near != nil && !q.Near.isValid() {
		return fmt.Errorf("%w: lat must be within ±90 and lon within ±180", ErrInvalidQuery)
	}
	return nil
}
