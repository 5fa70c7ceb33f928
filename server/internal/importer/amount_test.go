package importer

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestParseAmount_ReadsUsualSpellings(t *testing.T) {
	for _, text := range []string{"1120.5", "1120,5", "1,120.50", "1.120,50", "1 120,5", "1.1205E+3", "1120:30", "１１２０.５", "1120.4999999999998"} {
		amount, _ := newAmountParser([]string{text}).parseAmount(text)
		assert.Equal(t, "1120.5", amount.String(), text)
	}
}

func TestParseAmount_RefusesOtherText(t *testing.T) {
	for _, text := range []string{"NaN", "inf", "#DIV/0!", "about 120", "1,2,3", "0x10", "100001", "1e999"} {
		_, err := amountParser{}.parseAmount(text)
		assert.ErrorContains(t, err, "unreadable_number", text)
	}
}

func TestParseAmount_SettlesSeparatorFromOtherAmounts(t *testing.T) {
	for otherText, expectedAmount := range map[string]string{"12.5": "1250", "12,5": "1.25"} {
		amount, _ := newAmountParser([]string{otherText}).parseAmount("1,250")
		assert.Equal(t, expectedAmount, amount.String())
	}
}

func TestParseAmount_RefusesUnsettledSeparator(t *testing.T) {
	_, err := newAmountParser([]string{"96"}).parseAmount("1,250")

	assert.ErrorContains(t, err, "ambiguous_number")
}
