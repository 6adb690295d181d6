package backup

import (
	"errors"
	"fmt"
	"io"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"golang.org/x/text/encoding/unicode"
)

const (
	// MaxByteCount is the size of the largest file that the app can import.
	MaxByteCount = 50 << 20

	exportFormat  = "reminders-export"
	exportVersion = 1
	// The decoder buffers one record or other value at a time, so this bounds its memory.
	maxValueByteCount = 1 << 20
)

// ErrInvalidExport means that a file is not in the format of docs/backup-format.md.
var ErrInvalidExport = errors.New("the file is not an export")

// RecordCounts contains the number of records in an export, without tombstones.
type RecordCounts struct {
	ReminderCount   int
	OccurrenceCount int
	PlaceCount      int
}

// CountRecords reads an export in constant memory. It checks the JSON syntax and the top-level
// structure; the app validates the fields of the records when it restores them.
func CountRecords(file io.Reader) (RecordCounts, error) {
	input := &io.LimitedReader{R: unicode.UTF8BOM.NewDecoder().Reader(file), N: maxValueByteCount}
	scanner := exportScanner{
		input: input,
		// JSON.parse also accepts unpaired surrogates and repeated names.
		decoder:      jsontext.NewDecoder(input, jsontext.AllowInvalidUTF8(true), jsontext.AllowDuplicateNames(true)),
		countsByName: map[string]int{},
	}
	if err := scanner.scanFile(); err != nil {
		return RecordCounts{}, fmt.Errorf("%w: %w", ErrInvalidExport, err)
	}
	return RecordCounts{
		ReminderCount:   scanner.countsByName["reminders"],
		OccurrenceCount: scanner.countsByName["occurrences"],
		PlaceCount:      scanner.countsByName["places"],
	}, nil
}

type exportScanner struct {
	input   *io.LimitedReader
	decoder *jsontext.Decoder

	format       string
	version      int
	countsByName map[string]int
}

func (s *exportScanner) scanFile() error {
	if err := s.scanContainer('{', '}', s.scanMember); err != nil {
		return err
	}
	switch _, err := s.decoder.ReadToken(); {
	case !errors.Is(err, io.EOF) || s.input.N == 0:
		return errors.New("unexpected data after the top-level object")
	case s.format != exportFormat:
		return fmt.Errorf("format is not %q", exportFormat)
	case s.version != exportVersion:
		return fmt.Errorf("version is %d, expected %d", s.version, exportVersion)
	case len(s.countsByName) < 3:
		return errors.New("reminders, occurrences or places is missing")
	}
	return nil
}

func (s *exportScanner) scanMember() error {
	var name string
	if err := s.decodeValue(&name); err != nil {
		return err
	}
	switch name {
	case "format":
		return s.decodeValue(&s.format)
	case "version":
		return s.decodeValue(&s.version)
	case "reminders", "occurrences", "places":
		s.countsByName[name] = 0
		return s.scanContainer('[', ']', func() error { return s.countRecord(name) })
	default:
		return s.decodeValue(new(jsontext.Value))
	}
}

func (s *exportScanner) countRecord(arrayName string) error {
	var record *struct {
		Deleted bool `json:"deleted"`
	}
	if err := s.decodeValue(&record); err != nil {
		return err
	}
	if record == nil {
		return fmt.Errorf("%s contains null", arrayName)
	}
	if !record.Deleted {
		s.countsByName[arrayName]++
	}
	return nil
}

// scanContainer calls scanItem for each member of an object or element of an array.
func (s *exportScanner) scanContainer(startKind, endKind jsontext.Kind, scanItem func() error) error {
	token, err := s.decoder.ReadToken()
	if err != nil {
		return err
	}
	if token.Kind() != startKind {
		return fmt.Errorf("found %s before offset %d, expected %s", token.Kind(), s.decoder.InputOffset(), startKind)
	}
	for s.decoder.PeekKind() != endKind {
		if err := scanItem(); err != nil {
			return err
		}
	}
	_, err = s.decoder.ReadToken()
	return err
}

func (s *exportScanner) decodeValue(target any) error {
	err := json.UnmarshalDecode(s.decoder, target)
	if err != nil && s.input.N == 0 {
		return fmt.Errorf("a value has more than %d bytes", maxValueByteCount)
	}
	s.input.N = maxValueByteCount
	return err
}
