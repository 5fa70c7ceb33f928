package importer

import (
	"regexp"
	"slices"
	"strings"

	"github.com/samber/lo"
	"golang.org/x/text/cases"
	"golang.org/x/text/language"

	"turnout/server/internal/api"
	"turnout/server/internal/model"
	"turnout/server/internal/organization"
)

var (
	hoursTitlePattern = regexp.MustCompile(`(?i)\b(hours|hrs?|h|horas)\b`)
	daysTitlePattern  = regexp.MustCompile(`(?i)\b(days|d[ií]as)\b`)
	// balanceWordPattern matches the parts of a title such as "Sick Balance (hrs)" that do not name the PTO type.
	balanceWordPattern = regexp.MustCompile(`(?i)\b(opening|balance|bal|available|remaining|saldo( de)?|hours|hrs?|h|horas( de)?|days|d[ií]as( de)?)\b\.?|[()\[\]]`)
)

// ptoTypeSynonyms groups the keys of the common PTO types. A column with such a title is a balance in any organization.
var ptoTypeSynonyms = [][]string{
	{"vacation", "vac", "annual", "vacaciones"},
	{"sick", "enfermedad"},
	{"comp", "compensatory", "compensatorio"},
	{"personal"}, {"holiday"}, {"bereavement"}, {"pto"},
}

// findPtoType returns the stored PTO type that a column title names.
func findPtoType(ptoTypes []model.PtoType, title string) (model.PtoType, bool) {
	if ptoType, found := lo.Find(ptoTypes, func(ptoType model.PtoType) bool { return strings.EqualFold(formatBalanceTitle(ptoType), title) }); found {
		return ptoType, true
	}
	key := toPtoTypeKey(title)
	matches := lo.Filter(ptoTypes, func(ptoType model.PtoType, _ int) bool { return key != "" && toPtoTypeKey(ptoType.Name) == key })
	return lo.FirstOrEmpty(matches), len(matches) == 1
}

// buildPtoType returns the PTO type that a column title names. Its ID is zero when the import has to create it.
func buildPtoType(ptoTypes []model.PtoType, title string) model.PtoType {
	if ptoType, found := findPtoType(ptoTypes, title); found {
		return ptoType
	}
	unit, _ := findTitleUnit(title)
	return model.PtoType{Name: capitalizeName(removeBalanceWords(title)), Unit: unit}
}

// capitalizeName turns "SICK" and "sick" into "Sick". An abbreviation such as "FMLA" stays as it is.
func capitalizeName(name string) string {
	if key := toPtoTypeKey(name); key == "pto" || !isCommonPtoTypeKey(key) {
		return name
	}
	return cases.Title(language.Und).String(name)
}

func isCommonPtoTypeKey(key string) bool { return slices.Contains(lo.Flatten(ptoTypeSynonyms), key) }

func isBalanceTitle(ptoTypes []model.PtoType, title string) bool {
	_, isStored := findPtoType(ptoTypes, title)
	return isStored || isCommonPtoTypeKey(toPtoTypeKey(title))
}

// formatBalanceTitle returns the column title of ptoType, which differs from the title of every other field.
func formatBalanceTitle(ptoType model.PtoType) string {
	if field, _ := parseTitle(api.ImportKindMembers, ptoType.Name); field != api.ImportFieldIgnored {
		return ptoType.Name + " Balance"
	}
	return ptoType.Name
}

// findTitleUnit returns the unit that title states, or hours and false.
func findTitleUnit(title string) (unit api.PtoUnit, isStated bool) {
	words := strings.Join(splitWords(title), " ")
	if daysTitlePattern.MatchString(words) && !hoursTitlePattern.MatchString(words) {
		return api.PtoUnitDays, true
	}
	return api.PtoUnitHours, hoursTitlePattern.MatchString(words)
}

func removeBalanceWords(title string) string {
	return organization.NormalizeName(balanceWordPattern.ReplaceAllString(strings.ReplaceAll(title, "_", " "), " "))
}

func toPtoTypeKey(title string) string {
	key := strings.Join(lo.Without(splitWords(removeBalanceWords(title)), "leave", "time", "tiempo"), "")
	if synonyms, found := lo.Find(ptoTypeSynonyms, func(synonyms []string) bool { return slices.Contains(synonyms, key) }); found {
		return synonyms[0]
	}
	return key
}
