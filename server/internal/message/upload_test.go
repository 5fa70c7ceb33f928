package message

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestNormalizeFileName(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct{ fileName, contentType, expectedName string }{
		"keeps a matching name":          {"Guía de turnos.PDF", "application/pdf", "Guía de turnos.PDF"},
		"keeps the second extension":     {"bay.jpeg", "image/jpeg", "bay.jpeg"},
		"adds the content's extension":   {"map.html", "image/png", "map.html.png"},
		"drops directories":              {`C:\docs/../map.png`, "image/png", "map.png"},
		"drops invisible characters":     {"ma\x00p\u202e.png", "image/png", "map.png"},
		"names a file that has no name":  {"", "application/pdf", "attachment.pdf"},
		"cuts a long name by characters": {strings.Repeat("ñ", 300) + ".pdf", "application/pdf", strings.Repeat("ñ", 60) + ".pdf"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expectedName, normalizeFileName(testCase.fileName, testCase.contentType))
		})
	}
}
