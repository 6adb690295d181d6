// Package config reads and validates the server's environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/netip"
	"time"

	"github.com/caarlos0/env/v11"
)

const minSigningKeyByteCount = 32

// Database contains the settings of the commands that only need PostgreSQL.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Config contains the settings of the HTTP server. docs/deployment.md describes each one.
type Config struct {
	Database
	Services

	TokenSigningKey string         `env:"TOKEN_SIGNING_KEY,notEmpty"`
	TokenLifetime   time.Duration  `env:"TOKEN_LIFETIME" envDefault:"1h"`
	HTTPAddress     string         `env:"HTTP_ADDRESS" envDefault:":8080"`
	MetricsAddress  string         `env:"METRICS_ADDRESS"`
	TrustedProxies  []netip.Prefix `env:"TRUSTED_PROXIES"`
	LogLevel        slog.Level     `env:"LOG_LEVEL" envDefault:"info"`

	SyncEpoch             string        `env:"SYNC_EPOCH" envDefault:"1"`
	RecordQuota           int           `env:"RECORD_QUOTA" envDefault:"100000"`
	WebSocketPingInterval time.Duration `env:"WEBSOCKET_PING_INTERVAL" envDefault:"30s"`

	AuthRequestsPerMinute   int `env:"AUTH_REQUESTS_PER_MINUTE" envDefault:"60"`
	SyncRequestsPerMinute   int `env:"SYNC_REQUESTS_PER_MINUTE" envDefault:"1200"`
	SearchRequestsPerMinute int `env:"SEARCH_REQUESTS_PER_MINUTE" envDefault:"300"`
	BackupTransfersPerHour  int `env:"BACKUP_TRANSFERS_PER_HOUR" envDefault:"120"`
	FeedbackRequestsPerHour int `env:"FEEDBACK_REQUESTS_PER_HOUR" envDefault:"10"`
}

// Worker contains the settings of the job worker.
type Worker struct {
	Database
	Services

	RedisURL string     `env:"REDIS_URL,notEmpty"`
	LogLevel slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

// LoadDatabase reads Database from environment.
func LoadDatabase(environment map[string]string) (Database, error) {
	return env.ParseAsWithOptions[Database](env.Options{Environment: environment})
}

// Load reads Config from environment and validates it.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	return config, errors.Join(config.validate(), config.Services.validate(environment))
}

// LoadWorker reads Worker from environment and validates it.
func LoadWorker(environment map[string]string) (Worker, error) {
	worker, err := env.ParseAsWithOptions[Worker](env.Options{Environment: environment})
	if err != nil {
		return Worker{}, err
	}
	if err := worker.Services.validate(environment); err != nil {
		return Worker{}, err
	}
	if !worker.S3.IsConfigured() && !worker.Mail.IsConfigured() {
		return Worker{}, errors.New("the worker requires S3_ENDPOINT or SMTP_HOST")
	}
	return worker, nil
}

func (c Config) validate() error {
	return errors.Join(
		checkSigningKey(c.TokenSigningKey),
		checkPositive("TOKEN_LIFETIME", c.TokenLifetime),
		checkPositive("RECORD_QUOTA", c.RecordQuota),
		checkPositive("WEBSOCKET_PING_INTERVAL", c.WebSocketPingInterval),
		checkPositive("AUTH_REQUESTS_PER_MINUTE", c.AuthRequestsPerMinute),
		checkPositive("SYNC_REQUESTS_PER_MINUTE", c.SyncRequestsPerMinute),
		checkPositive("SEARCH_REQUESTS_PER_MINUTE", c.SearchRequestsPerMinute),
		checkPositive("BACKUP_TRANSFERS_PER_HOUR", c.BackupTransfersPerHour),
		checkPositive("FEEDBACK_REQUESTS_PER_HOUR", c.FeedbackRequestsPerHour),
	)
}

func checkSigningKey(key string) error {
	if len(key) < minSigningKeyByteCount {
		return fmt.Errorf("TOKEN_SIGNING_KEY has %d bytes, expected at least %d", len(key), minSigningKeyByteCount)
	}
	return nil
}

func checkPositive[T int | time.Duration](name string, value T) error {
	if value <= 0 {
		return fmt.Errorf("%s is %v, expected a positive value", name, value)
	}
	return nil
}
