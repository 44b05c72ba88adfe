// Package config reads the server's settings from the environment.
package config

import (
	"errors"
	"fmt"

	"github.com/caarlos0/env/v11"
)

const (
	minimumSecretBytes         = 32
	minimumSecretDistinctBytes = 10
)

// Config holds every setting. docs/configuration.md describes them.
type Config struct {
	ListenAddress    string   `env:"LISTEN_ADDRESS" envDefault:":8080"`
	DatabaseURL      string   `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize int      `env:"DATABASE_POOL_SIZE" envDefault:"20"`
	RedisURL         string   `env:"REDIS_URL,notEmpty"`
	RedisNamespace   string   `env:"REDIS_NAMESPACE" envDefault:"dutyline"`
	JWTSecret        string   `env:"JWT_SECRET"`
	PasswordHashCost int      `env:"PASSWORD_HASH_COST" envDefault:"12"`
	AuthRateLimit    int      `env:"AUTH_RATE_LIMIT" envDefault:"20"`
	TLSCertFile      string   `env:"TLS_CERT_FILE"`
	TLSKeyFile       string   `env:"TLS_KEY_FILE"`
	TLSProxies       []string `env:"TLS_PROXIES"`
	SMTP             SMTP     `envPrefix:"SMTP_"`
	Storage          Storage
}

// SMTP holds the mail server's settings.
type SMTP struct {
	Host     string `env:"HOST"`
	Port     int    `env:"PORT" envDefault:"587"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM"`
	UseTLS   bool   `env:"TLS" envDefault:"true"`
}

// Parse reads the settings from a map of environment variables.
func Parse(environment map[string]string) (Config, error) {
	settings, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, fmt.Errorf("read settings: %w", err)
	}
	return settings, nil
}

// ValidateForProduction reports every setting that would make a public server unsafe or unusable.
func (settings Config) ValidateForProduction() error {
	var problems []error
	distinctBytes := map[byte]bool{}
	for _, character := range []byte(settings.JWTSecret) {
		distinctBytes[character] = true
	}
	if len(settings.JWTSecret) < minimumSecretBytes || len(distinctBytes) < minimumSecretDistinctBytes {
		problems = append(problems, fmt.Errorf(
			"JWT_SECRET must be at least %d random bytes; generate one with `openssl rand -base64 48`", minimumSecretBytes))
	}
	if (settings.TLSCertFile == "") != (settings.TLSKeyFile == "") {
		problems = append(problems, errors.New("TLS_CERT_FILE and TLS_KEY_FILE must be set together"))
	} else if settings.TLSCertFile == "" && len(settings.TLSProxies) == 0 {
		problems = append(problems, errors.New(
			"set TLS_CERT_FILE and TLS_KEY_FILE, or list the addresses of a TLS proxy in TLS_PROXIES"))
	}
	if settings.SMTP.Host == "" || settings.SMTP.From == "" {
		problems = append(problems, errors.New("SMTP_HOST and SMTP_FROM must be set"))
	}
	return errors.Join(problems...)
}
