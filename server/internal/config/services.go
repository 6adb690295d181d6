package config

import (
	"errors"
	"fmt"
	"math"
	"net/mail"
	"net/url"
	"slices"
	"strings"
)

// The values of SMTP_TLS.
const (
	TLSModeSTARTTLS = "starttls"
	TLSModeImplicit = "implicit"
	TLSModeNone     = "none"
)

// Services contains the settings of the optional features, which `serve` and `worker` share.
type Services struct {
	S3   S3
	Mail Mail
}

// S3 contains the settings of cloud backups.
type S3 struct {
	Endpoint        string `env:"S3_ENDPOINT"`
	Region          string `env:"S3_REGION"`
	Bucket          string `env:"S3_BUCKET"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY"`
}

// Mail contains the settings of feedback.
type Mail struct {
	Host      string `env:"SMTP_HOST"`
	Port      int    `env:"SMTP_PORT" envDefault:"587"`
	TLSMode   string `env:"SMTP_TLS" envDefault:"starttls"`
	Username  string `env:"SMTP_USERNAME"`
	Password  string `env:"SMTP_PASSWORD"`
	Sender    string `env:"FEEDBACK_SENDER"`
	Recipient string `env:"FEEDBACK_RECIPIENT"`
}

// requirements lists the variables that must all be set if any of triggerNames is.
// `serve` does not connect to Redis, but without a worker it would accept jobs that never run.
var requirements = []struct{ triggerNames, requiredNames []string }{
	{
		triggerNames:  []string{"S3_ENDPOINT", "S3_REGION", "S3_BUCKET", "S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY"},
		requiredNames: []string{"S3_ENDPOINT", "S3_REGION", "S3_BUCKET", "S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY", "REDIS_URL"},
	},
	{
		triggerNames:  []string{"SMTP_HOST", "SMTP_PORT", "SMTP_TLS", "SMTP_USERNAME", "FEEDBACK_SENDER", "FEEDBACK_RECIPIENT"},
		requiredNames: []string{"SMTP_HOST", "FEEDBACK_SENDER", "FEEDBACK_RECIPIENT", "REDIS_URL"},
	},
	{
		triggerNames:  []string{"SMTP_USERNAME", "SMTP_PASSWORD"},
		requiredNames: []string{"SMTP_USERNAME", "SMTP_PASSWORD"},
	},
}

// IsConfigured reports whether cloud backups are enabled.
func (s S3) IsConfigured() bool {
	return s.Endpoint != ""
}

// IsConfigured reports whether feedback is enabled.
func (m Mail) IsConfigured() bool {
	return m.Host != ""
}

func (s Services) validate(environment map[string]string) error {
	if err := checkRequirements(environment); err != nil {
		return err
	}
	return errors.Join(s.S3.validate(), s.Mail.validate())
}

func checkRequirements(environment map[string]string) error {
	isSet := func(name string) bool { return environment[name] != "" }
	var failures []error
	for _, requirement := range requirements {
		triggerIndex := slices.IndexFunc(requirement.triggerNames, isSet)
		missingNames := slices.DeleteFunc(slices.Clone(requirement.requiredNames), isSet)
		if triggerIndex >= 0 && len(missingNames) > 0 {
			failures = append(failures,
				fmt.Errorf("%s also requires %s", requirement.triggerNames[triggerIndex], strings.Join(missingNames, ", ")))
		}
	}
	return errors.Join(failures...)
}

func (s S3) validate() error {
	if !s.IsConfigured() {
		return nil
	}
	endpoint, err := url.Parse(s.Endpoint)
	if err != nil || endpoint.Host == "" || (endpoint.Scheme != "http" && endpoint.Scheme != "https") {
		return errors.New("S3_ENDPOINT must have the form http[s]://host[:port]")
	}
	return nil
}

func (m Mail) validate() error {
	switch {
	case !m.IsConfigured():
		return nil
	case m.Port < 1 || m.Port > math.MaxUint16:
		return fmt.Errorf("SMTP_PORT is %d, expected 1 to %d", m.Port, math.MaxUint16)
	case !slices.Contains([]string{TLSModeSTARTTLS, TLSModeImplicit, TLSModeNone}, m.TLSMode):
		return fmt.Errorf("SMTP_TLS is %q, expected %s, %s or %s", m.TLSMode, TLSModeSTARTTLS, TLSModeImplicit, TLSModeNone)
	case m.TLSMode == TLSModeNone && m.Username != "":
		return errors.New("SMTP_USERNAME requires TLS, but SMTP_TLS is none")
	}
	return errors.Join(checkMailAddress("FEEDBACK_SENDER", m.Sender), checkMailAddress("FEEDBACK_RECIPIENT", m.Recipient))
}

func checkMailAddress(name, value string) error {
	if _, err := mail.ParseAddress(value); err != nil {
		return fmt.Errorf("%s is %q, expected one mail address", name, value)
	}
	return nil
}
