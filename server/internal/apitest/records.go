// Package apitest contains the API client, record builders and server process control that tests
// and benchmarks share.
package apitest

import (
	"maps"
	"strings"
	"time"

	"github.com/google/uuid"

	"zonebell/server/internal/instant"
)

// Record is a record in the form that encoding/json decodes, so numbers are float64.
type Record map[string]any

// Batch contains the records of a push or a pull.
type Batch struct {
	Reminders   []Record `json:"reminders,omitempty"`
	Occurrences []Record `json:"occurrences,omitempty"`
	Places      []Record `json:"places,omitempty"`
}

// With returns a copy of r in which the field name has value.
func (r Record) With(name string, value any) Record {
	changed := maps.Clone(r)
	changed[name] = value
	return changed
}

// Without returns a copy of r that lacks the field name.
func (r Record) Without(name string) Record {
	changed := maps.Clone(r)
	delete(changed, name)
	return changed
}

// WithVersion returns a copy of r whose updatedAt is version milliseconds after that of a new record.
func (r Record) WithVersion(version int) Record {
	createdAt := time.Date(2027, time.January, 10, 12, 0, 0, 0, time.UTC)
	return r.With("updatedAt", instant.Format(createdAt.Add(time.Duration(version)*time.Millisecond)))
}

// NewReminder returns a valid weekly reminder with a random id.
func NewReminder() Record {
	return Record{
		"id":              uuid.NewString(),
		"title":           "Call with the Tokyo office",
		"notes":           "Quarterly planning",
		"tz":              "Asia/Tokyo",
		"floating":        false,
		"wallDate":        "2027-01-11",
		"wallTime":        "09:00",
		"nextWallDate":    "2027-01-11",
		"nextDueUtc":      "2027-01-11T00:00:00.000Z",
		"earlyOffsetsMin": []any{5.0, 60.0},
		"recurrence": map[string]any{
			"freq":           "weekly",
			"interval":       1.0,
			"weekdays":       []any{1.0, 3.0},
			"monthDay":       nil,
			"lastDayOfMonth": false,
			"endDate":        nil,
		},
		"placeId":     nil,
		"autoDismiss": false,
		"paused":      false,
		"skipCount":   0.0,
		"createdAt":   "2027-01-10T12:00:00.000Z",
		"deleted":     false,
	}.WithVersion(0)
}

// NewOccurrence returns a valid pending occurrence with a random id.
func NewOccurrence() Record {
	return Record{
		"id":            uuid.NewString(),
		"reminderId":    uuid.NewString(),
		"dueUtc":        "2027-01-11T00:00:00.000Z",
		"tz":            "Asia/Tokyo",
		"floating":      false,
		"wallDate":      "2027-01-11",
		"wallTime":      "09:00",
		"titleSnapshot": "Call with the Tokyo office",
		"status":        "pending",
		"snoozedUntil":  nil,
		"resolvedAt":    nil,
		"deleted":       false,
	}.WithVersion(0)
}

// NewPlace returns a valid place with a random id.
func NewPlace() Record {
	return Record{
		"id":         uuid.NewString(),
		"name":       "Tokyo Station",
		"address":    "1 Chome Marunouchi, Tokyo",
		"lat":        35.68123456789,
		"lon":        139.76712345678,
		"providerId": nil,
		"tz":         "Asia/Tokyo",
		"deleted":    false,
	}.WithVersion(0)
}

// BuildRecords returns count results of newRecord.
func BuildRecords(count int, newRecord func() Record) []Record {
	records := make([]Record, count)
	for index := range records {
		records[index] = newRecord()
	}
	return records
}

// IndexByID maps each id in records to its last record.
func IndexByID(records []Record) map[string]Record {
	recordsByID := make(map[string]Record, len(records))
	for _, record := range records {
		recordsByID[record["id"].(string)] = record
	}
	return recordsByID
}

// NewSyncKey returns a random sync key. Hexadecimal digits are a subset of Crockford base32.
func NewSyncKey() string {
	return strings.ToUpper(strings.ReplaceAll(uuid.NewString(), "-", ""))[:26]
}

// GeoNamesDump contains two cities with the same name, in the format that the place import reads.
const GeoNamesDump = "" +
	"3625549\tValencia\tValencia\t\t10.16202\t-68.00765\tP\tPPLA\tVE\t\t07\t\t\t\t1619470\t\t\tAmerica/Caracas\t2024-01-01\n" +
	"2509954\tValencia\tValencia\t\t39.47391\t-0.37966\tP\tPPLA\tES\t\t60\t\t\t\t792492\t\t\tEurope/Madrid\t2024-01-01\n"
