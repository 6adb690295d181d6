package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zonebell/server/internal/apitest"
	"zonebell/server/internal/backup"
)

const (
	formContentType = "multipart/form-data; boundary=BOUNDARY"
	formEnd         = "--BOUNDARY--\r\n"
)

func buildFormPart(dispositionParameters, content string) string {
	return "--BOUNDARY\r\nContent-Disposition: form-data; " + dispositionParameters + "\r\n\r\n" + content + "\r\n"
}

func (c testClient) sendForm(contentType, body string) apitest.Response {
	c.t.Helper()
	request, err := c.NewRequest(http.MethodPost, "/backups", strings.NewReader(body))
	require.NoError(c.t, err)
	request.Header.Set("Content-Type", contentType)
	response, err := c.Do(request)
	require.NoError(c.t, err)
	return response
}

// buildExportOfSize returns a valid export of exactly byteCount bytes.
func buildExportOfSize(byteCount int) string {
	const prefix, suffix = `{"format":"reminders-export","version":1,"places":[],"occurrences":[],"reminders":[`, "{}]}"
	record := `{"notes":"` + strings.Repeat("x", 2000) + `"},`
	fillByteCount := byteCount - len(prefix) - len(suffix)
	return prefix + strings.Repeat(record, fillByteCount/len(record)) + strings.Repeat(" ", fillByteCount%len(record)) + suffix
}

func TestUploadAcceptsFormVariants(t *testing.T) {
	device := startServerWithServices(t).newDevice()
	export := apitest.NewExport()

	for name, parts := range map[string]string{
		"part with a file name": buildFormPart(`name="file"; filename="backup.json"`, export),
		"preceding other part":  buildFormPart(`name="note"`, "text") + buildFormPart(`name="file"`, export),
	} {
		assert.Equal(t, http.StatusCreated, device.sendForm(formContentType, parts+formEnd).Status, name)
	}
}

func TestInvalidUploadAnswers400AndStoresNothing(t *testing.T) {
	server := startServerWithServices(t)
	device := server.newDevice()
	export := apitest.NewExport()

	for _, test := range []struct{ name, contentType, body string }{
		{"JSON body", "application/json", export},
		{"no boundary", "multipart/form-data", buildFormPart(`name="file"`, export) + formEnd},
		{"no file part", formContentType, buildFormPart(`name="other"`, export) + formEnd},
		{"interrupted form", formContentType, buildFormPart(`name="file"`, export)},
		{"truncated export", formContentType, buildFormPart(`name="file"`, export[:len(export)-1]) + formEnd},
		{"text file", formContentType, buildFormPart(`name="file"`, "Shopping list") + formEnd},
	} {
		assert.Equal(t, http.StatusBadRequest, device.sendForm(test.contentType, test.body).Status, test.name)
	}

	assert.Empty(t, device.listBackups())
	assert.Zero(t, server.s3.RequestCount.Load())
}

func TestUploadAcceptsFileOfMaximumSize(t *testing.T) {
	device := startServerWithServices(t).newDevice()

	created := device.createBackup(buildExportOfSize(backup.MaxByteCount))

	assert.EqualValues(t, 50<<20, created.ByteCount)
}

func TestUploadBeyondMaximumSizeAnswers413(t *testing.T) {
	device := startServerWithServices(t).newDevice()

	response := device.sendUpload(buildExportOfSize(backup.MaxByteCount + 1))

	assertErrorResponse(t, response, http.StatusRequestEntityTooLarge, "payload_too_large")
}
