package access_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
)

const (
	socketReadTimeout        = 30 * time.Second
	closeCodeUnauthenticated = 4401
)

func TestAccess(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.foreign = f.addOrganization("CEDAR-FALLS")
	f.clients[foreignAdmin] = f.foreign.Admin

	t.Run("an operation succeeds only for its allowed callers", f.testCallers)
	t.Run("a socket opens only for its allowed callers", f.testSocketCallers)
	t.Run("each id of another organization is refused", f.testForeignIDs)
	t.Run("a create neither returns nor replaces a foreign record with its id", f.testClientIDOfForeignRecord)
}

// findExpectedRefusal returns the status with which sender is refused, or false when sender succeeds.
func (o *organization) findExpectedRefusal(tableRow row, sender caller) (status int, isRefused bool) {
	switch {
	case slices.Contains(tableRow.allowed, sender):
		return 0, false
	case sender == nobody || sender == deactivatedMember:
		return http.StatusUnauthorized, true
	case sender == nonMember || sender == deactivatedWithNewSession:
		return lo.Ternary(tableRow.route == "GET /me", http.StatusNotFound, http.StatusForbidden), true
	case sender == foreignAdmin:
		// A request that names no record applies to the sender's own organization.
		return http.StatusNotFound, len(findSubstrings(tableRow.buildRequest().String(), o.identifiers)) > 0
	default:
		return lo.Ternary(tableRow.isHidden, http.StatusNotFound, http.StatusForbidden), true
	}
}

func (f *fixture) testCallers(t *testing.T) {
	privateValues := lo.Keys(f.getReadersByMarker())

	f.runForEachRow(t, includeEveryRow, func(t *testing.T, tableRow row) {
		for _, sender := range everyone {
			t.Run(string(sender), func(t *testing.T) {
				actual := f.sendAndRevert(f.clients[sender], tableRow.buildRequest())

				if expectedStatus, isRefused := f.findExpectedRefusal(tableRow, sender); isRefused {
					assertRefusal(t, expectedStatus, actual)
					assert.Empty(t, actual.findDisclosedValues(privateValues), "%s", actual)
				} else {
					assert.True(t, actual.isSuccess(), "%s", actual)
				}
				if tableRow.requiresSession() && !slices.Contains(members, sender) {
					assertIsolatedFrom(t, f.organization, actual)
				}
			})
		}
	})
}

func (f *fixture) testSocketCallers(t *testing.T) {
	socketRow, found := lo.Find(f.rows, row.isSocket)
	require.True(t, found)
	_, target := socketRow.buildRequest().encodeTarget()

	for _, sender := range everyone {
		t.Run(string(sender), func(t *testing.T) {
			message, err := readFirstSocketMessage(t, strings.Replace(f.server.URL, "http", "ws", 1)+target, f.clients[sender].GetToken())

			if _, isRefused := f.findExpectedRefusal(socketRow, sender); isRefused {
				assert.True(t, websocket.IsCloseError(err, closeCodeUnauthenticated), "error: %v", err)
			} else {
				assert.Equal(t, api.LiveMessageTypeReady, message.Type, "error: %v", err)
			}
		})
	}
}

func readFirstSocketMessage(t *testing.T, socketURL, token string) (message api.LiveMessage, err error) {
	connection, _, err := (&websocket.Dialer{}).DialContext(t.Context(), socketURL, nil)
	require.NoError(t, err)
	defer connection.Close()
	require.NoError(t, connection.WriteJSON(api.LiveAuthentication{Token: token}))
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(socketReadTimeout)))
	err = connection.ReadJSON(&message)
	return message, err
}
