package importer

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"github.com/samber/lo"
	"golang.org/x/text/unicode/norm"

	"turnout/server/internal/organization"
	"turnout/server/internal/spreadsheet"
)

const maxExcerptLength = 100

// placeholderKeys are the keys of what people type into a cell that has no value. "-" has the empty key.
var placeholderKeys = []string{"", "na", "none", "null"}

// nameSuffixPattern matches what follows a comma in a name that is not written "Last, First".
var nameSuffixPattern = regexp.MustCompile(`^(jr|sr|ii|iii|iv|md|phd|rn|lpn|lvn|np|pac|cna|bsn|msn|aprn|crna|nrp|a?emt[bip]?|esq)$`)

var punctuationReplacer = strings.NewReplacer("‘", "'", "’", "'", "“", `"`, "”", `"`, "–", "-", "—", "-")

// foldText removes case, accents and character width.
func foldText(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Mn, character) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFKD.String(text))
}

func splitWords(text string) []string {
	return strings.FieldsFunc(foldText(text), func(character rune) bool { return !unicode.IsLetter(character) && !unicode.IsDigit(character) })
}

// toKey keeps the folded letters and digits of text, so that "E-mail " and "email" are equal.
func toKey(text string) string { return strings.Join(splitWords(text), "") }

func isPlaceholder(text string) bool { return slices.Contains(placeholderKeys, toKey(text)) }

// normalizeText removes what an export or an editor can change in a text: escapes, spacing and typographic punctuation.
func normalizeText(text string) string {
	return punctuationReplacer.Replace(organization.NormalizeName(spreadsheet.NormalizeCell(text)))
}

func truncateText(text string) string { return lo.Substring(text, 0, maxExcerptLength) }

// reorderName turns "Whitlock, Dana" into "Dana Whitlock". A suffix such as ", Jr." stays at the end.
func reorderName(name string) string {
	parts := lo.Compact(lo.Map(strings.Split(name, ","), func(part string, _ int) string { return strings.TrimSpace(part) }))
	suffixes, names := lo.FilterReject(parts, func(part string, index int) bool { return index > 0 && nameSuffixPattern.MatchString(toKey(part)) })
	if len(names) != 2 {
		return name
	}
	return strings.Join(append([]string{names[1] + " " + names[0]}, suffixes...), ", ")
}
