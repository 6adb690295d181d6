package recordsync

import (
	"encoding/json"
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"zonebell/server/api"
)

// MaxPushRecordCount is the largest number of records in one push.
const MaxPushRecordCount = 500

// ErrTooManyRecords means that a push has more than MaxPushRecordCount records.
var ErrTooManyRecords = fmt.Errorf("a push may contain at most %d records", MaxPushRecordCount)

// Decoder validates pushed records against their schemas in the OpenAPI document.
type Decoder struct {
	reminder, occurrence, place recordSchema
}

// NewDecoder returns a Decoder for the schemas of document.
func NewDecoder(document *openapi3.T) *Decoder {
	schemas := document.Components.Schemas
	return &Decoder{
		reminder: recordSchema{
			kind:               KindReminder,
			schema:             schemas["Reminder"].Value,
			textFields:         []string{"title", "notes"},
			requiredTextFields: []string{"title"},
		},
		occurrence: recordSchema{
			kind:       KindOccurrence,
			schema:     schemas["Occurrence"].Value,
			textFields: []string{"titleSnapshot"},
		},
		place: recordSchema{
			kind:               KindPlace,
			schema:             schemas["Place"].Value,
			textFields:         []string{"name", "address"},
			requiredTextFields: []string{"name"},
		},
	}
}

// Decode returns the latest version of each valid record in request, and a rejection for each
// invalid one.
func (d *Decoder) Decode(request api.PushRequest) ([]Record, []api.RejectedRecord, error) {
	recordCount := len(request.Reminders) + len(request.Occurrences) + len(request.Places)
	if recordCount > MaxPushRecordCount {
		return nil, nil, ErrTooManyRecords
	}

	records := make([]Record, 0, recordCount)
	rejections := []api.RejectedRecord{}
	decodeAll := func(schema recordSchema, rawRecords []json.RawMessage) {
		for _, rawRecord := range rawRecords {
			record, err := schema.decodeRecord(rawRecord)
			if err != nil {
				rejections = append(rejections, rejectInvalidRecord(rawRecord, err))
				continue
			}
			records = append(records, record)
		}
	}
	decodeAll(d.occurrence, request.Occurrences)
	decodeAll(d.reminder, request.Reminders)
	decodeAll(d.place, request.Places)
	return keepLatestVersions(records), rejections, nil
}

func rejectInvalidRecord(rawRecord json.RawMessage, cause error) api.RejectedRecord {
	var record struct {
		ID string `json:"id"`
	}
	_ = json.Unmarshal(rawRecord, &record) // Without a string id, the rejection has an empty one.
	return api.RejectedRecord{
		ID:      strings.ToLower(record.ID),
		Code:    api.RejectedRecordCodeInvalidRecord,
		Message: cause.Error(),
	}
}

// keepLatestVersions removes duplicate keys, which one upsert statement does not accept.
func keepLatestVersions(records []Record) []Record {
	latest := make([]Record, 0, len(records))
	indexByKey := make(map[Key]int, len(records))
	for _, record := range records {
		index, isDuplicate := indexByKey[record.Key]
		if !isDuplicate {
			indexByKey[record.Key] = len(latest)
			latest = append(latest, record)
		} else if record.UpdatedAt.After(latest[index].UpdatedAt) {
			latest[index] = record
		}
	}
	return latest
}
