package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/config"
)

const randomSecret = "9f2c41d7b08e6a35c7d1e94b20f8a6c3"

func loadWithSetting(name, value string) (config.Config, error) {
	environment := map[string]string{
		"DATABASE_URL":         "postgres:///turnout",
		"REDIS_URL":            "redis://127.0.0.1:6379",
		"PUBLIC_URL":           "https://turnout.example.org",
		"ATTACHMENT_DIRECTORY": "attachments",
		"JWT_SECRET":           randomSecret,
	}
	environment[name] = value
	return config.Load(environment)
}

func loadWithSecret(secret string) (config.Config, error) {
	return loadWithSetting("JWT_SECRET", secret)
}

func TestLoad_NamesInvalidSetting(t *testing.T) {
	t.Parallel()
	for name, value := range map[string]string{"PUBLIC_URL": "turnout.example.org", "DATABASE_MAX_CONNECTIONS": "0"} {
		_, err := loadWithSetting(name, value)

		assert.ErrorContains(t, err, name)
	}
}

func TestLoad_RefusesWeakSecret(t *testing.T) {
	t.Parallel()
	for name, secret := range map[string]string{
		"missing":        "",
		"short":          randomSecret[1:],
		"one character":  "aaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaa",
		"repeated word":  "pine-harbor-pine-harbor-pine-harbor-pine-harbor",
		"alphabet":       "abcdefghijklmnopqrstuvwxyz0123456789",
		"repeated range": "0123456789abcdef0123456789abcdef",
		"sample phrase":  "a-string-secret-at-least-256-bits-long",
		"placeholder":    "please-CHANGE-ME-before-going-live-2027",
	} {
		t.Run(name, func(t *testing.T) {
			_, err := loadWithSecret(secret)

			assert.ErrorContains(t, err, "JWT_SECRET")
		})
	}
}

func TestLoad_AcceptsRandomHexSecret(t *testing.T) {
	t.Parallel()
	_, err := loadWithSecret(randomSecret)

	assert.NoError(t, err)
}

func TestLoad_DefaultsToSafeSettings(t *testing.T) {
	t.Parallel()
	settings, err := loadWithSecret(randomSecret)

	require.NoError(t, err)
	assert.Equal(t, "starttls", settings.SMTP.Security)
	assert.Empty(t, settings.OrganizationCreatorAllowlist)
	assert.Empty(t, settings.MetricsAddress)
}
