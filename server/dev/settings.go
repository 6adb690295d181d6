package main

import (
	"cmp"
	"os"

	"github.com/caarlos0/env/v11"

	"zonebell/server/internal/config"
	"zonebell/server/internal/database/databaseadmin"
)

// loadSettings reads the production server's environment variables, with defaults for development.
func loadSettings() (config.Config, error) {
	defaults := map[string]string{
		"DATABASE_URL":      databaseadmin.GetDevelopmentURL(),
		"TOKEN_SIGNING_KEY": "zonebell-development-key-not-a-secret",
		"HTTP_ADDRESS":      "127.0.0.1:8080",
		"LOG_LEVEL":         "warn",
		// A test suite sends all its requests from one address.
		"AUTH_REQUESTS_PER_MINUTE":   "1000000",
		"SYNC_REQUESTS_PER_MINUTE":   "1000000",
		"SEARCH_REQUESTS_PER_MINUTE": "1000000",
		"BACKUP_TRANSFERS_PER_HOUR":  "1000000",
		"FEEDBACK_REQUESTS_PER_HOUR": "1000000",
	}
	environment := env.ToMap(os.Environ())
	for name, defaultValue := range defaults {
		environment[name] = cmp.Or(environment[name], defaultValue)
	}
	return config.Load(environment)
}
