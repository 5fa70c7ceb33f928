package organization

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"turnout/server/internal/apperror"
)

const maxNameLength = 80

// NormalizeName trims name and replaces each run of whitespace, line breaks included, with one space.
func NormalizeName(name string) string { return strings.Join(strings.Fields(name), " ") }

// ValidateName fails with 400 when a normalized name has no visible character or is too long.
func ValidateName(name string) error {
	isVisible := func(character rune) bool { return unicode.IsGraphic(character) && !unicode.IsSpace(character) }
	if !strings.ContainsFunc(name, isVisible) {
		return apperror.Invalid("blank_name", "name has no visible character")
	}
	return ValidateLength(name, maxNameLength)
}

// ValidateLength fails with 400 when text has more than maxLength characters.
func ValidateLength(text string, maxLength int) error {
	if length := utf8.RuneCountInString(text); length > maxLength {
		return apperror.Invalid("text_too_long", "text has %d characters, maximum is %d", length, maxLength).
			WithParams(apperror.Params{"maxLength": maxLength})
	}
	return nil
}
