package importer

import (
	"math"
	"regexp"
	"strconv"
	"strings"

	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"turnout/server/internal/apperror"
	"turnout/server/internal/model"
)

// maxAmount is the limit of a balance adjustment in openapi.yaml.
const maxAmount = 100_000

var (
	decimalPointPattern = regexp.MustCompile(`^[+-]?(\d*|[1-9]\d{0,2}([, ']\d{3})+)(\.\d*)?(e[+-]?\d+)?$`)
	decimalCommaPattern = regexp.MustCompile(`^[+-]?(\d*|[1-9]\d{0,2}([. ']\d{3})+)(,\d*)?(e[+-]?\d+)?$`)
	hoursMinutesPattern = regexp.MustCompile(`^(\d{1,5}):([0-5]\d)(:00)?$`)

	decimalPointReplacer = strings.NewReplacer(",", "", " ", "", "'", "")
	decimalCommaReplacer = strings.NewReplacer(",", ".", ".", "", " ", "", "'", "")
)

// amountParser holds the decimal separators that the unambiguous amounts of one file use.
type amountParser struct {
	hasDecimalPoint bool
	hasDecimalComma bool
}

func newAmountParser(texts []string) amountParser {
	var parser amountParser
	for _, text := range lo.Uniq(texts) {
		fitsPoint, fitsComma := decimalPointPattern.MatchString(text), decimalCommaPattern.MatchString(text)
		parser.hasDecimalPoint = parser.hasDecimalPoint || (fitsPoint && !fitsComma)
		parser.hasDecimalComma = parser.hasDecimalComma || (fitsComma && !fitsPoint)
	}
	return parser
}

// parseAmount reads a number with either decimal separator, or hours and minutes such as 120:30.
func (p amountParser) parseAmount(text string) (decimal.Decimal, error) {
	text = foldText(text)
	if match := hoursMinutesPattern.FindStringSubmatch(text); match != nil {
		return model.NewPtoAmount(float64(parseDigits(match[1])) + float64(parseDigits(match[2]))/minutesPerHour), nil
	}

	fitsPoint, fitsComma := decimalPointPattern.MatchString(text), decimalCommaPattern.MatchString(text)
	if fitsPoint && fitsComma && p.isAmbiguous(text) {
		return decimal.Zero, apperror.Invalid("ambiguous_number", "separator can mark decimals or thousands; write the value without a thousands separator")
	}
	replacer := lo.Ternary(fitsComma && (!fitsPoint || p.hasDecimalComma), decimalCommaReplacer, decimalPointReplacer)
	amount, err := strconv.ParseFloat(replacer.Replace(text), 64)
	if err != nil || (!fitsPoint && !fitsComma) || math.Abs(amount) > maxAmount {
		return decimal.Zero, apperror.Invalid("unreadable_number", "value is not a number up to %d", maxAmount).WithParams(apperror.Params{"maxAmount": maxAmount})
	}
	return model.NewPtoAmount(amount), nil
}

// isAmbiguous reports whether the file leaves the meaning of text such as "1,250" or "1.250" open.
func (p amountParser) isAmbiguous(text string) bool {
	if strings.Contains(text, ",") {
		return p.hasDecimalPoint == p.hasDecimalComma
	}
	return strings.Contains(text, ".") && p.hasDecimalComma
}
