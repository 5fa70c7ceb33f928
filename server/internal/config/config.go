// Package config reads the server's settings from the environment.
package config

import (
	"fmt"

	"github.com/caarlos0/env/v11"
)

const minSecretBytes = 32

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
}

// Load parses and validates the settings in environment.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	if len(config.JWTSecret) < minSecretBytes {
		return Config{}, fmt.Errorf("JWT_SECRET has %d bytes, minimum is %d", len(config.JWTSecret), minSecretBytes)
	}
	return config, nil
}
