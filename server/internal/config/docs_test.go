package config_test

import (
	"os"
	"regexp"
	"strings"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/config"
)

func formatDefault(field env.FieldParams) string {
	switch {
	case field.HasDefaultValue:
		return "`" + field.DefaultValue + "`"
	// mail.NewSMTPMailer requires these two, because the dev server runs without them.
	case field.NotEmpty, field.Key == "SMTP_HOST", field.Key == "SMTP_FROM":
		return "required"
	default:
		return "empty"
	}
}

func TestOperationsPage_ListsEverySettingWithItsDefault(t *testing.T) {
	t.Parallel()
	expectedDefaults := lo.SliceToMap(lo.Must(env.GetFieldParams(&config.Config{})), func(field env.FieldParams) (string, string) {
		return field.Key, formatDefault(field)
	})
	_, section, _ := strings.Cut(string(lo.Must(os.ReadFile("../../../docs/operations.md"))), "\n## Settings\n")
	section, _, _ = strings.Cut(section, "\n## ")

	rows := regexp.MustCompile("(?m)^\\| `(\\w+)` +\\| (\\S+)").FindAllStringSubmatch(section, -1)

	assert.Equal(t, expectedDefaults, lo.SliceToMap(rows, func(row []string) (string, string) { return row[1], row[2] }))
}
