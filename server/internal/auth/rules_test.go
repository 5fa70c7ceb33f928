package auth

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestIsAllowlisted_MatchesWholeAddressOrDomain(t *testing.T) {
	t.Parallel()
	for entry, expected := range map[string]bool{
		"*":                      true,
		" Sam@Fire.Example.org ": true,
		"fire.example.org":       true,
		"@fire.example.org":      true,
		"example.org":            false,
		"am@fire.example.org":    false,
		"":                       false,
	} {
		assert.Equal(t, expected, isAllowlisted([]string{entry}, "sam@fire.example.org"), "entry %q", entry)
	}
}

func TestGetClientNetwork_GroupsIPv6ByPrefix(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "2001:db8:1:2::/64", getClientNetwork("2001:db8:1:2:a:b:c:d"))
	assert.Equal(t, "192.0.2.7", getClientNetwork("192.0.2.7"))
}
