package recordsync

import (
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/google/uuid"

	"zonebell/server/internal/instant"
)

// validateFormats adds `uuid`, which kin-openapi ignores, and replaces its regular expressions for
// dates and instants with the parsers that read them.
var validateFormats = openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
	"uuid":      openapi3.NewCallbackValidator(validateUUID),
	"date":      openapi3.NewCallbackValidator(validateDate),
	"date-time": openapi3.NewCallbackValidator(validateInstant),
})

// replaceInvalidUnicode decodes half an emoji, which a truncated JavaScript string can end in, as U+FFFD.
var replaceInvalidUnicode = jsontext.AllowInvalidUTF8(true)

// minimizeEncoding makes the size of a payload depend only on its validated values.
var minimizeEncoding = json.JoinOptions(
	replaceInvalidUnicode,
	jsontext.CanonicalizeRawInts(true),
	jsontext.CanonicalizeRawFloats(true),
	jsontext.AllowDuplicateNames(true), // Decoding has already checked the names.
)

// recordSchema contains the rules for one kind of record.
type recordSchema struct {
	kind   Kind
	schema *openapi3.Schema
	// textFields are emptied in a tombstone.
	textFields []string
	// requiredTextFields must not be blank in a live record.
	requiredTextFields []string
}

// decodeRecord validates and normalizes rawRecord. Its errors name a field and a rule, never a value.
func (s recordSchema) decodeRecord(rawRecord []byte) (Record, error) {
	// The json package has a fast path for *any, but not for a pointer to a map.
	var value any
	err := json.Unmarshal(rawRecord, &value, replaceInvalidUnicode)
	fields, isObject := value.(map[string]any)
	if err != nil || !isObject {
		return Record{}, errors.New("the record is not a JSON object with unique names and finite numbers")
	}
	isTombstone := fields["deleted"] == true
	if isTombstone {
		for _, name := range s.textFields {
			fields[name] = ""
		}
	} else if err := s.checkRequiredText(fields); err != nil {
		return Record{}, err
	}
	if err := s.schema.VisitJSON(fields, validateFormats); err != nil {
		return Record{}, describeSchemaError(err)
	}
	isChanged, err := s.normalizeStrings(fields)
	if err != nil {
		return Record{}, err
	}

	// The schema has validated id and updatedAt. Only a place may lack updatedAt.
	record := Record{
		Key:       Key{Kind: s.kind, ID: uuid.MustParse(fields["id"].(string))},
		UpdatedAt: time.Unix(0, 0).UTC(),
		Deleted:   isTombstone,
	}
	if text, ok := fields["updatedAt"].(string); ok {
		record.UpdatedAt, _ = instant.Parse(text)
	}
	// Reformatting rawRecord is several times faster than encoding fields.
	if isTombstone || isChanged {
		record.Payload, err = json.Marshal(&value, json.Deterministic(true))
	} else {
		record.Payload, err = jsontext.AppendFormat(nil, rawRecord, minimizeEncoding)
	}
	if err != nil {
		return Record{}, fmt.Errorf("encode record: %w", err)
	}
	return record, nil
}

func (s recordSchema) checkRequiredText(fields map[string]any) error {
	for _, name := range s.requiredTextFields {
		if text, ok := fields[name].(string); ok && strings.TrimSpace(text) == "" {
			return fmt.Errorf("%s: must not be blank", name)
		}
	}
	return nil
}

// normalizeStrings rewrites the ids and instants of validated fields in canonical form, and reports
// whether any changed. It rejects NUL, which PostgreSQL's text types cannot represent.
func (s recordSchema) normalizeStrings(fields map[string]any) (isChanged bool, err error) {
	for name, value := range fields {
		text, isString := value.(string)
		if !isString {
			continue
		}
		if strings.ContainsRune(text, 0) {
			return false, fmt.Errorf("%s: must not contain NUL", name)
		}
		if canonical := normalizeString(text, s.schema.Properties[name].Value.Format); canonical != text {
			fields[name] = canonical
			isChanged = true
		}
	}
	return isChanged, nil
}

func normalizeString(text, format string) string {
	switch format {
	case "uuid":
		return strings.ToLower(text)
	case "date-time":
		return instant.Normalize(text)
	default:
		return text
	}
}

// describeSchemaError omits the value and the schema that kin-openapi's own message contains.
func describeSchemaError(err error) error {
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return errors.New("the record does not match its schema")
	}
	if path := schemaError.JSONPointer(); len(path) > 0 {
		return fmt.Errorf("%s: %s", strings.Join(path, "."), schemaError.Reason)
	}
	return errors.New(schemaError.Reason)
}

func validateUUID(text string) error {
	// uuid.Validate also accepts the URN, braced and unhyphenated forms, which have other lengths.
	const hyphenatedLength = 36
	if len(text) != hyphenatedLength || uuid.Validate(text) != nil {
		return errors.New("not a hyphenated UUID")
	}
	return nil
}

func validateDate(text string) error {
	if _, err := time.Parse(time.DateOnly, text); err != nil {
		return errors.New("not a calendar date in the form YYYY-MM-DD")
	}
	return nil
}

func validateInstant(text string) error {
	_, err := instant.Parse(text)
	return err
}
