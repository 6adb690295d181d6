package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zonebell/server/internal/config"
)

func newMinimalEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL":      "postgres:///zonebell",
		"TOKEN_SIGNING_KEY": "0123456789abcdef0123456789abcdef",
	}
}

func TestLoadAppliesDefaults(t *testing.T) {
	settings, err := config.Load(newMinimalEnvironment())

	require.NoError(t, err)
	assert.Equal(t, ":8080", settings.HTTPAddress)
	assert.Equal(t, "1", settings.SyncEpoch)
	assert.Equal(t, 100_000, settings.RecordQuota)
	assert.Empty(t, settings.TrustedProxies)
}

func TestLoadRejectsInvalidSetting(t *testing.T) {
	tests := []struct{ name, value, expectedMessage string }{
		{"DATABASE_URL", "", "DATABASE_URL"},
		{"TOKEN_SIGNING_KEY", "", "TOKEN_SIGNING_KEY"},
		{"TOKEN_SIGNING_KEY", "short", "TOKEN_SIGNING_KEY has 5 bytes, expected at least 32"},
		{"TOKEN_LIFETIME", "-1h", "TOKEN_LIFETIME is -1h0m0s"},
		{"RECORD_QUOTA", "0", "RECORD_QUOTA is 0"},
		{"SYNC_REQUESTS_PER_MINUTE", "many", `"many"`},
		{"TRUSTED_PROXIES", "192.0.2.0/24,proxy", `"proxy"`},
		{"LOG_LEVEL", "verbose", `"verbose"`},
		{"BACKUP_TRANSFERS_PER_HOUR", "0", "BACKUP_TRANSFERS_PER_HOUR is 0"},
		{"FEEDBACK_REQUESTS_PER_HOUR", "0", "FEEDBACK_REQUESTS_PER_HOUR is 0"},
		{"S3_ENDPOINT", "s3.example.com", "S3_ENDPOINT must have the form"},
		{"SMTP_PORT", "70000", "SMTP_PORT is 70000"},
		{"SMTP_TLS", "ssl", `SMTP_TLS is "ssl", expected starttls, implicit or none`},
		{"SMTP_TLS", "none", "SMTP_USERNAME requires TLS"},
		{"FEEDBACK_SENDER", "app", `FEEDBACK_SENDER is "app"`},
		{"FEEDBACK_RECIPIENT", "a@example.com, b@example.com", "expected one mail address"},
	}
	for _, test := range tests {
		t.Run(test.name+"="+test.value, func(t *testing.T) {
			environment := newCompleteEnvironment()
			environment[test.name] = test.value

			_, err := config.Load(environment)

			assert.ErrorContains(t, err, test.expectedMessage)
		})
	}
}

func TestLoadDatabaseNeedsNoSigningKey(t *testing.T) {
	settings, err := config.LoadDatabase(map[string]string{"DATABASE_URL": "postgres:///zonebell"})

	require.NoError(t, err)
	assert.Equal(t, "postgres:///zonebell", settings.DatabaseURL)
}
