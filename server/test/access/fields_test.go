package access_test

import (
	"maps"
	"slices"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"

	"turnout/server"
)

// getOperations returns the operations of openapi.yaml by route, each with the parameters of its path item.
var getOperations = sync.OnceValue(func() map[string]*openapi3.Operation {
	operations := map[string]*openapi3.Operation{}
	for path, pathItem := range lo.Must(openapi3.NewLoader().LoadFromData(server.OpenAPIDocument)).Paths.Map() {
		for method, operation := range pathItem.Operations() {
			operation.Parameters = slices.Concat(pathItem.Parameters, operation.Parameters)
			operations[method+" "+path] = operation
		}
	}
	return operations
})

// field is a parameter, a body, or a value nested in one of them.
type field struct {
	// pointer locates the value in request.input.
	pointer []string
	// location is "path", "query", or the content type of the body.
	location   string
	schema     *openapi3.Schema
	isRequired bool
	isNullable bool
}

func (f field) String() string { return strings.Join(f.pointer, ".") }

func (f field) getName() string { return lo.LastOrEmpty(f.pointer) }

func (f field) getParentPointer() []string { return lo.DropRight(f.pointer, 1) }

func (f field) getType() string { return lo.FirstOrEmpty(f.schema.Type.Slice()) }

func isUpload(operation *openapi3.Operation) bool {
	return operation.RequestBody != nil && operation.RequestBody.Value.Content[multipartContentType] != nil
}

// listFields returns every input of operation in a fixed order.
func listFields(operation *openapi3.Operation) []field {
	var fields []field
	for _, reference := range operation.Parameters {
		parameter := reference.Value
		fields = append(fields, expandField(field{
			pointer: []string{"params", parameter.Name}, location: parameter.In, schema: parameter.Schema.Value, isRequired: parameter.Required,
		})...)
	}
	if body := operation.RequestBody; body != nil {
		contentType := lo.Ternary(isUpload(operation), multipartContentType, jsonContentType)
		fields = append(fields, expandField(field{
			pointer: []string{"body"}, location: contentType, schema: body.Value.Content[contentType].Schema.Value, isRequired: body.Value.Required,
		})...)
	}
	return fields
}

// expandField returns parent and the fields nested in it.
func expandField(parent field) []field {
	parent.isNullable = parent.isNullable || parent.schema.Nullable
	if parts := parent.schema.AllOf; len(parts) > 0 {
		return lo.FlatMap(parts, func(part *openapi3.SchemaRef, _ int) []field {
			parent.schema = part.Value
			return expandField(parent)
		})
	}
	fields := []field{parent}
	addChild := func(key string, schema *openapi3.SchemaRef, isRequired bool) {
		pointer := slices.Concat(parent.pointer, []string{key})
		fields = append(fields, expandField(field{pointer: pointer, location: parent.location, schema: schema.Value, isRequired: isRequired})...)
	}
	if parent.schema.Items != nil {
		addChild("0", parent.schema.Items, true)
	}
	for _, name := range slices.Sorted(maps.Keys(parent.schema.Properties)) {
		addChild(name, parent.schema.Properties[name], slices.Contains(parent.schema.Required, name))
	}
	return fields
}

// listReplaceableFields returns the fields whose parent object or array is in the request.
func (r request) listReplaceableFields() []field {
	return lo.Filter(listFields(getOperations()[r.route]), func(candidate field, _ int) bool {
		return r.getValue(candidate.getParentPointer()...) != nil
	})
}
