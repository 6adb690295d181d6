package config_test

import (
	"maps"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zonebell/server/internal/config"
)

var serviceVariables = map[string]string{
	"REDIS_URL":            "redis://redis.example.com",
	"S3_ENDPOINT":          "https://s3.example.com",
	"S3_REGION":            "region",
	"S3_BUCKET":            "bucket",
	"S3_ACCESS_KEY_ID":     "access-key",
	"S3_SECRET_ACCESS_KEY": "secret-key",
	"SMTP_HOST":            "smtp.example.com",
	"SMTP_USERNAME":        "user",
	"SMTP_PASSWORD":        "password",
	"FEEDBACK_SENDER":      "Zonebell <app@example.com>",
	"FEEDBACK_RECIPIENT":   "operator@example.com",
}

func newCompleteEnvironment() map[string]string {
	environment := newMinimalEnvironment()
	maps.Copy(environment, serviceVariables)
	return environment
}

func TestFeaturesAreDisabledWithoutSettings(t *testing.T) {
	settings, err := config.Load(newMinimalEnvironment())

	require.NoError(t, err)
	assert.False(t, settings.S3.IsConfigured())
	assert.False(t, settings.Mail.IsConfigured())
}

func TestMailDefaultsToSubmissionPortWithSTARTTLS(t *testing.T) {
	settings, err := config.Load(newCompleteEnvironment())

	require.NoError(t, err)
	assert.Equal(t, 587, settings.Mail.Port)
	assert.Equal(t, config.TLSModeSTARTTLS, settings.Mail.TLSMode)
}

func TestPartialSettingsNameMissingVariable(t *testing.T) {
	for name := range serviceVariables {
		t.Run(name, func(t *testing.T) {
			environment := newCompleteEnvironment()
			delete(environment, name)

			_, err := config.Load(environment)

			assert.ErrorContains(t, err, "also requires "+name)
		})
	}
}

func TestLoadWorkerRejectsPartialSettings(t *testing.T) {
	environment := newCompleteEnvironment()
	delete(environment, "S3_BUCKET")

	_, err := config.LoadWorker(environment)

	assert.EqualError(t, err, "S3_ENDPOINT also requires S3_BUCKET")
}

func TestOptionalMailVariableAloneIsPartialSetting(t *testing.T) {
	environment := newMinimalEnvironment()
	environment["SMTP_PORT"] = "465"

	_, err := config.Load(environment)

	assert.EqualError(t, err, "SMTP_PORT also requires SMTP_HOST, FEEDBACK_SENDER, FEEDBACK_RECIPIENT, REDIS_URL")
}

func TestLoadWorkerNeedsNoSigningKey(t *testing.T) {
	environment := newCompleteEnvironment()
	delete(environment, "TOKEN_SIGNING_KEY")

	_, err := config.LoadWorker(environment)

	assert.NoError(t, err)
}

func TestLoadWorkerRequiresOneFeature(t *testing.T) {
	environment := newMinimalEnvironment()
	environment["REDIS_URL"] = serviceVariables["REDIS_URL"]

	_, err := config.LoadWorker(environment)

	assert.EqualError(t, err, "the worker requires S3_ENDPOINT or SMTP_HOST")
}
