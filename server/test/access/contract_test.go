package access_test

import (
	"regexp"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
)

// boundedFormats have a fixed length, except binary, which the limit on uploads bounds.
var boundedFormats = []string{"uuid", "date", "date-time", "binary"}

// fixedLengthPattern matches a regular expression that is anchored and has no repetition.
var fixedLengthPattern = regexp.MustCompile(`^\^[^*+{]+\$$`)

func hasStatedBounds(input field) bool {
	schema := input.schema
	if len(schema.Enum) > 0 {
		return true
	}
	switch input.getType() {
	case openapi3.TypeString:
		return schema.MaxLength != nil || slices.Contains(boundedFormats, schema.Format) || fixedLengthPattern.MatchString(schema.Pattern)
	case openapi3.TypeInteger, openapi3.TypeNumber:
		return schema.Min != nil && schema.Max != nil
	case openapi3.TypeArray:
		return schema.MaxItems != nil
	case openapi3.TypeObject:
		isMap := len(schema.Properties) == 0 || schema.AdditionalProperties.Schema != nil
		return !isMap || schema.MaxProps != nil
	default:
		return input.getType() == openapi3.TypeBoolean
	}
}

func TestContract_StatesBoundsOfEveryInput(t *testing.T) {
	t.Parallel()
	for route, operation := range getOperations() {
		for _, input := range listFields(operation) {
			assert.True(t, hasStatedBounds(input), "%s: %s has no bounds", route, input)
		}
	}
}
