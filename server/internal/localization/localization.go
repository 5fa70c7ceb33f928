// Package localization renders the server's user-facing text in English or Spanish.
// Each feature keeps its messages in locales/<feature>.<language>.yaml.
package localization

import (
	"embed"
	"fmt"
	"io/fs"
	"time"

	"github.com/goodsign/monday"
	"github.com/nicksnyder/go-i18n/v2/i18n"
	"github.com/samber/lo"
	"go.yaml.in/yaml/v3"
	"golang.org/x/text/language"

	"turnout/server/internal/api"
	"turnout/server/internal/orgtime"
)

//go:embed locales/*.yaml
var localeFiles embed.FS

var bundle = loadBundle()

type dateFormat struct {
	locale     monday.Locale
	dateLayout string
}

var dateFormats = map[api.Language]dateFormat{
	api.LanguageEn: {locale: monday.LocaleEnUS, dateLayout: "Mon, Jan 2"},
	api.LanguageEs: {locale: monday.LocaleEsES, dateLayout: "Mon 2 Jan"},
}

func loadBundle() *i18n.Bundle {
	loaded := i18n.NewBundle(language.English)
	loaded.RegisterUnmarshalFunc("yaml", yaml.Unmarshal)
	for _, path := range lo.Must(fs.Glob(localeFiles, "locales/*.yaml")) {
		lo.Must(loaded.LoadMessageFileFS(localeFiles, path))
	}
	return loaded
}

// Translate renders a message as plain text. A "Count" entry in data selects the plural form.
func Translate(userLanguage api.Language, messageID string, data map[string]any) (string, error) {
	localizer := i18n.NewLocalizer(bundle, string(userLanguage))
	text, err := localizer.Localize(&i18n.LocalizeConfig{MessageID: messageID, TemplateData: data, PluralCount: data["Count"]})
	if err != nil {
		return "", fmt.Errorf("translate message id=%s language=%s: %w", messageID, userLanguage, err)
	}
	return text, nil
}

// FormatDate returns a date with its weekday, such as "Mon, Jan 11".
func FormatDate(userLanguage api.Language, date orgtime.Date) string {
	format := dateFormats[userLanguage]
	return monday.Format(date.UTCMidnight(), format.dateLayout, format.locale)
}

// FormatInstant returns the date and wall-clock time of instant in location.
func FormatInstant(userLanguage api.Language, uses24HourClock bool, instant time.Time, location *time.Location) string {
	format := dateFormats[userLanguage]
	timeLayout := lo.Ternary(uses24HourClock, "15:04", "3:04 PM")
	return monday.Format(instant.In(location), format.dateLayout+", "+timeLayout, format.locale)
}
