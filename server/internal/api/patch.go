package api

import "github.com/oapi-codegen/nullable"

// PatchField sets *field when the PATCH body has a value for it.
func PatchField[T any](field, value *T) {
	if value != nil {
		*field = *value
	}
}

// PatchNullableField sets *field when the PATCH body has a value for it, and clears it for null.
func PatchNullableField[T any](field **T, value nullable.Nullable[T]) {
	if value.IsNull() {
		*field = nil
	} else if value.IsSpecified() {
		*field = new(value.MustGet())
	}
}
