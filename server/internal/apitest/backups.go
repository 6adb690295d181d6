package apitest

import (
	"bytes"
	"encoding/json"
	"errors"
	"mime/multipart"
	"net/http"
)

// EncodeExport returns an export file with the records of batch.
func EncodeExport(batch Batch) string {
	encoded, err := json.Marshal(map[string]any{
		"format":      "reminders-export",
		"version":     1,
		"exportedAt":  "2027-01-10T12:00:00.000Z",
		"reminders":   append([]Record{}, batch.Reminders...),
		"occurrences": append([]Record{}, batch.Occurrences...),
		"places":      append([]Record{}, batch.Places...),
	})
	if err != nil {
		panic(err) // A Record contains only JSON values.
	}
	return string(encoded)
}

// NewExport returns an export file with one new reminder.
func NewExport() string {
	return EncodeExport(Batch{Reminders: []Record{NewReminder()}})
}

// UploadBackup sends export as React Native does: in a part without a file name or content type.
func (c Client) UploadBackup(export string) (Response, error) {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	if err := errors.Join(form.WriteField("file", export), form.Close()); err != nil {
		return Response{}, err
	}
	request, err := c.NewRequest(http.MethodPost, "/backups", &body)
	if err != nil {
		return Response{}, err
	}
	request.Header.Set("Content-Type", form.FormDataContentType())
	return c.Do(request)
}
