package notification

import (
	"fmt"
	"os"
	"path/filepath"
	"regexp"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.yaml.in/yaml/v3"

	"turnout/server/internal/api"
	"turnout/server/internal/model"
)

var placeholderPattern = regexp.MustCompile(`\.[A-Z]\w+`)

// loadMessageSources returns the text of each notification kind's messages, as written in the locale files.
func loadMessageSources(t *testing.T, language api.Language) map[string]string {
	sources := map[string]string{}
	for _, path := range lo.Must(filepath.Glob(fmt.Sprintf("../localization/locales/*.%s.yaml", language))) {
		var file struct{ Notification map[string]any }
		require.NoError(t, yaml.Unmarshal(lo.Must(os.ReadFile(path)), &file))
		for kind, messages := range file.Notification {
			require.NotContains(t, sources, kind, "kind is defined again in %s", path)
			sources[kind] = fmt.Sprint(messages)
		}
	}
	require.NotEmpty(t, sources)
	return sources
}

func TestMessages_HaveSameKindsAndPlaceholdersInBothLanguages(t *testing.T) {
	collectPlaceholders := func(source, _ string) map[string]struct{} {
		return lo.Keyify(placeholderPattern.FindAllString(source, -1))
	}

	assert.Equal(t,
		lo.MapValues(loadMessageSources(t, api.LanguageEn), collectPlaceholders),
		lo.MapValues(loadMessageSources(t, api.LanguageEs), collectPlaceholders))
}

func TestRenderText_RendersEveryKindInBothLanguages(t *testing.T) {
	for kind, source := range loadMessageSources(t, api.LanguageEn) {
		counts := []int{0}
		if lo.Contains(placeholderPattern.FindAllString(source, -1), ".Count") {
			counts = []int{1, 2}
		}
		for _, variant := range lo.CrossJoin2([]api.Language{api.LanguageEn, api.LanguageEs}, counts) {
			language, count := variant.Unpack()
			t.Run(fmt.Sprintf("%s/%s/count=%d", kind, language, count), func(t *testing.T) {
				params := model.NotificationParams{MemberName: "Dana", UnitName: "Station 1", PositionName: "Paramedic", Title: "Drill", Count: count}

				text, err := renderText(kind, params, model.NotificationPreference{Language: language}, time.UTC)

				require.NoError(t, err)
				assert.NotEmpty(t, text.title)
				assert.NotEmpty(t, text.body)
				assert.NotContains(t, text.title+text.body, "<no value>")
			})
		}
	}
}
