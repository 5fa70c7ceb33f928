// Package config reads the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"net/url"

	"github.com/caarlos0/env/v11"
)

// Config holds every setting. docs/operations.md describes each one.
type Config struct {
	DatabaseURL                  string   `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections       int      `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
	RedisURL                     string   `env:"REDIS_URL,notEmpty"`
	RedisNamespace               string   `env:"REDIS_NAMESPACE" envDefault:"turnout"`
	ListenAddress                string   `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	PublicURL                    string   `env:"PUBLIC_URL,notEmpty"`
	TrustedProxies               []string `env:"TRUSTED_PROXIES"`
	JWTSecret                    string   `env:"JWT_SECRET,notEmpty"`
	RedirectURIs                 []string `env:"REDIRECT_URIS" envDefault:"turnout://auth"`
	OrganizationCreatorAllowlist []string `env:"ORGANIZATION_CREATOR_ALLOWLIST"`
	AttachmentDirectory          string   `env:"ATTACHMENT_DIRECTORY,notEmpty"`
	SMTP                         SMTP     `envPrefix:"SMTP_"`
	// PushRelayURL is empty when push is off.
	PushRelayURL string `env:"PUSH_RELAY_URL"`
	PushIOSTopic string `env:"PUSH_IOS_TOPIC" envDefault:"org.turnout.app"`
	// MetricsAddress is empty when metrics are off.
	MetricsAddress string `env:"METRICS_ADDRESS"`
}

// SMTP holds the mail server's settings. mail.NewSMTPMailer validates them.
type SMTP struct {
	Host string `env:"HOST"`
	Port int    `env:"PORT" envDefault:"587"`
	// Security is starttls, tls or none.
	Security string `env:"SECURITY" envDefault:"starttls"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM"`
}

// Load parses and validates the settings in environment.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	if err := validateSecret(config.JWTSecret); err != nil {
		return Config{}, err
	}
	if config.DatabaseMaxConnections < 1 {
		return Config{}, fmt.Errorf("DATABASE_MAX_CONNECTIONS is %d, minimum is 1", config.DatabaseMaxConnections)
	}
	if address, err := url.Parse(config.PublicURL); err != nil || (address.Scheme != "http" && address.Scheme != "https") {
		return Config{}, errors.New("PUBLIC_URL is not an http:// or https:// URL")
	}
	return config, nil
}
