package access_test

import (
	"math"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/database"
)

const (
	minDate, maxDate       = "1900-01-01", "2199-12-31"
	minInstant, maxInstant = "1900-01-01T00:00:00+23:59", "2199-12-31T23:59:59.999999999-23:59"
)

// fieldValues are the values to try in one field. A nil value leaves the field out.
type fieldValues struct {
	// malformed values violate the contract.
	malformed []any
	// boundary values are extreme or unusual. The server may accept or refuse each one.
	boundary []any
}

var valuesByFormat = map[string]fieldValues{
	"uuid": {
		malformed: []any{"1", newRecordID + "0", uuid.Nil.String()},
		boundary:  []any{"urn:uuid:" + uuid.Max.String()},
	},
	"date": {
		malformed: []any{"", "0000-00-00", "1899-12-31", "9999-12-31", "2027-02-30", "2027-01-11T00:00:00Z"},
		boundary:  []any{minDate, maxDate, "2027-03-14"},
	},
	"date-time": {
		malformed: []any{"", "0001-01-01T00:00:00Z", "9999-12-31T23:59:59Z", "2027-01-11", "2027-01-11T07:00:00", "2027-01-11T07:00:00+24:00"},
		boundary:  []any{minInstant, maxInstant},
	},
	"binary": {
		boundary: []any{"", "\x00\xff\xfe", "%PDF-", "PK\x03\x04", "a,b\n\"", "\xff\xfea", strings.Repeat(",", 100_000), strings.Repeat("\n", 100_000)},
	},
}

var examplesByType = []lo.Entry[string, any]{
	{Key: openapi3.TypeString, Value: "text"},
	{Key: openapi3.TypeNumber, Value: 1.5},
	{Key: openapi3.TypeBoolean, Value: true},
	{Key: openapi3.TypeArray, Value: []any{[]any{}}},
	{Key: openapi3.TypeObject, Value: JSON{"key": JSON{}}},
}

// listValues derives the values of input from its schema and from validValue, which is nil when the row has none.
func listValues(input field, validValue any) fieldValues {
	values := listTypeValues(input, validValue)
	addValue := func(value any, isAllowed bool) {
		target := lo.Ternary(isAllowed, &values.boundary, &values.malformed)
		*target = append(slices.Clone(*target), value)
	}
	if validValue != nil {
		addValue(nil, !input.isRequired)
	}
	switch input.location {
	case jsonContentType:
		addValue(rawJSON("null"), input.isNullable)
		for _, example := range examplesByType {
			if example.Key != input.getType() {
				addValue(example.Value, false)
			}
		}
	case openapi3.ParameterInPath:
		values.boundary = lo.Without(values.boundary, "") // An empty segment is another route.
		values.malformed = lo.Without(values.malformed, "", nil)
	}
	return values
}

func listTypeValues(input field, validValue any) fieldValues {
	schema := input.schema
	if len(schema.Enum) > 0 {
		return fieldValues{malformed: []any{"", "unknown", -1}, boundary: lo.Without(schema.Enum, validValue)}
	}
	switch input.getType() {
	case openapi3.TypeString:
		return listStringValues(input)
	case openapi3.TypeInteger, openapi3.TypeNumber:
		minimum, maximum := lo.FromPtr(schema.Min), lo.FromPtr(schema.Max)
		return fieldValues{
			malformed: []any{minimum - 1, maximum + 1, "NaN", rawJSON("9223372036854775808"), rawJSON("-1e999999999")},
			boundary:  []any{minimum, maximum, math.Nextafter(minimum, maximum)},
		}
	case openapi3.TypeBoolean:
		return fieldValues{malformed: []any{"maybe"}, boundary: []any{validValue != true}}
	case openapi3.TypeArray:
		validItems, _ := validValue.([]any)
		firstItem, maxItems := []any{lo.FirstOrEmpty(validItems)}, int(lo.FromPtr(schema.MaxItems))
		return fieldValues{malformed: []any{slices.Repeat(firstItem, maxItems+1)}, boundary: []any{[]any{}, slices.Repeat(firstItem, maxItems)}}
	default:
		return fieldValues{boundary: []any{JSON{"unknown\x00": true}}}
	}
}

func listStringValues(input field) fieldValues {
	if values, hasFormat := valuesByFormat[input.schema.Format]; hasFormat {
		return values
	}
	maxLength := int(lo.FromPtr(input.schema.MaxLength))
	values := fieldValues{
		malformed: []any{strings.Repeat("x", maxLength+1)},
		boundary:  []any{"", "\u00a0", "a\x00b", strings.Repeat("🚒", maxLength), "\xff='\"\\%_?@a{{.}}<b>\r\n"},
	}
	switch {
	case input.getName() == "cursor":
		values.boundary = listForgedCursors()
	case input.schema.Pattern == `\S`:
		values.malformed = append(values.malformed, " \u00a0")
	case fixedLengthPattern.MatchString(input.schema.Pattern):
		values.boundary = []any{"00:00", "23:59", "24:00"}
	}
	return values
}

func listForgedCursors() []any {
	keys := []any{nil, "\x00", math.MinInt64, math.MaxInt64, "0000-01-01T00:00:00+24:00", JSON{"updatedAt": "9999-12-31T23:59:59Z"}}
	return append(lo.Map(keys, func(key any, _ int) any { return *database.Cursor[any]{Key: key}.Encode() }), "", "!")
}
