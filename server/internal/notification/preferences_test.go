package notification_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func disableCategory(member *testserver.Client, category string) *testserver.Response {
	return member.Put("/prefs", testserver.JSON{"categories": testserver.JSON{category: false}})
}

func TestGetPreferences_ReturnsDefaults(t *testing.T) {
	t.Parallel()
	_, dana := startWithMember(t)

	assert.Equal(t, api.Preferences{
		MemberID:          dana.ID,
		Categories:        map[string]bool{"open_shift": true, "swap": true, "bid": true, "event": true, "pto": true, "message": true, "reminder": true},
		ReminderOffsetMin: 60,
		Language:          api.LanguageEn,
		Uses24HourClock:   true,
		PushTokens:        []string{},
	}, getPreferences(dana))
}

func TestUpdatePreferences_KeepsFieldsThatBodyOmits(t *testing.T) {
	t.Parallel()
	_, dana := startWithMember(t)
	dana.Put("/prefs", testserver.JSON{"reminderOffsetMin": 0}).RequireSuccess()

	disableCategory(dana, "event").RequireSuccess()

	assert.Equal(t, api.ReminderOffsetN0, getPreferences(dana).ReminderOffsetMin)
}

func TestUpdatePreferences_KeepsConcurrentChanges(t *testing.T) {
	t.Parallel()
	_, dana := startWithMember(t)

	testserver.RunConcurrently(
		func() *testserver.Response { return disableCategory(dana, "event") },
		func() *testserver.Response { return disableCategory(dana, "bid") },
	)

	assert.Equal(t, map[string]bool{"event": false, "bid": false}, lo.PickByValues(getPreferences(dana).Categories, []bool{false}))
}

func TestUpdatePreferences_RefusesInvalidValues(t *testing.T) {
	t.Parallel()
	_, dana := startWithMember(t)
	expectedPreferences := getPreferences(dana)

	for _, body := range []testserver.JSON{
		{"categories": testserver.JSON{"bid": false, "weather": false}},
		{"reminderOffsetMin": 45},
		{"language": "fr"},
	} {
		dana.Put("/prefs", body).RequireError(http.StatusBadRequest, "invalid_request")
	}

	assert.Equal(t, expectedPreferences, getPreferences(dana))
}

func TestUpdatePreferences_AuditsChangeOnce(t *testing.T) {
	t.Parallel()
	server, dana := startWithMember(t)

	disableCategory(dana, "event").RequireSuccess()
	disableCategory(dana, "event").RequireSuccess()

	assert.Equal(t, 1, lo.Count(server.ListAuditActions(dana.ID), "member.preferences_updated"))
}
