package importer

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestReorderName(t *testing.T) {
	for name, expectedName := range map[string]string{
		"Dana Whitlock":     "Dana Whitlock",
		"Whitlock,Dana":     "Dana Whitlock",
		"de la Cruz, Ana M": "Ana M de la Cruz",
		"Omar Reyes, Jr.":   "Omar Reyes, Jr.",
		"Reyes, Jr., Omar":  "Omar Reyes, Jr.",
		"Lund, Priya, RN":   "Priya Lund, RN",
	} {
		assert.Equal(t, expectedName, reorderName(name))
	}
}
